"""Settings read from the environment and from `server/.env`."""

import sys
from pathlib import Path
from typing import TypeVar

from pydantic import (
    Field,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).parent.parent


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        """Accept the `postgres://` and `postgresql://` URLs that hosting providers issue."""
        try:
            url = make_url(database_url)
        except ArgumentError:
            raise ValueError("must be a URL such as postgresql://user@host/database") from None
        if url.get_backend_name() not in {"postgres", "postgresql"} or not url.database:
            raise ValueError("must be a PostgreSQL URL that names a database")
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    """The settings that `create_app` needs."""

    secret_key: SecretStr
    # Each of the two scheduled jobs holds one connection for its lock and needs another to work.
    database_pool_size: int = Field(default=10, ge=3)
    client_codes_per_hour: PositiveInt = 30
    client_verifications_per_hour: PositiveInt = 100
    ocr_concurrency: PositiveInt = 2
    ocr_queue_size: NonNegativeInt = 8
    ocr_timeout_seconds: PositiveFloat = 25
    ocr_requests_per_hour: PositiveInt = 30


SettingsType = TypeVar("SettingsType", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Return the settings, or exit with the name, never the value, of each invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = ["Invalid settings:"]
        for item in error.errors():
            prefix = settings_type.model_config["env_prefix"]
            name = f"{prefix}{item['loc'][0]}: ".upper() if item["loc"] else ""
            lines.append(f"  {name}{item['msg']}")
        sys.exit("\n".join(lines))
