"""Builds the API with its real mailer, store verifiers and report reader."""

import httpx
from fastapi import FastAPI
from pydantic import PositiveInt, SecretStr, ValidationError, field_validator

from app.auth.mailer import SmtpMailer, SmtpSettings
from app.entitlement.stores.app_store import AppStoreSettings, AppStoreVerifier
from app.entitlement.stores.play_store import PlayStoreSettings, PlayStoreVerifier
from app.entitlement.stores.verifier import Store, StoreVerifier
from app.main import create_app
from app.ocr.service import read_report_in_worker
from app.settings import Settings, SettingsType, load_settings

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 12
# A token request and an API request together stay below the app's 8 s timeout.
STORE_TIMEOUT_SECONDS = 3.5


class ProductionSettings(Settings):
    host: str = "127.0.0.1"
    port: int = 8000
    worker_count: PositiveInt = 1
    forwarded_allow_ips: str = "127.0.0.1"

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"must be at least {MIN_SECRET_KEY_LENGTH} random characters, "
                "such as the output of `openssl rand -base64 48`"
            )
        return secret_key


def create_production_app() -> FastAPI:
    return create_app(
        load_settings(ProductionSettings),
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        store_verifiers=create_store_verifiers(),
        report_reader=read_report_in_worker,
    )


def create_store_verifiers() -> dict[Store, StoreVerifier]:
    verifiers: dict[Store, StoreVerifier] = {}
    if app_store_settings := load_optional_settings(AppStoreSettings):
        verifiers[Store.APP_STORE] = AppStoreVerifier(app_store_settings)
    if play_store_settings := load_optional_settings(PlayStoreSettings):
        http_client = httpx.AsyncClient(timeout=STORE_TIMEOUT_SECONDS)
        verifiers[Store.PLAY_STORE] = PlayStoreVerifier(play_store_settings, http_client)
    return verifiers


def load_optional_settings(settings_type: type[SettingsType]) -> SettingsType | None:
    """Return None if none of the required variables is set. Setting only some is an error."""
    try:
        return settings_type()
    except ValidationError as error:
        missing_count = sum(item["type"] == "missing" for item in error.errors())
    required_count = sum(field.is_required() for field in settings_type.model_fields.values())
    return None if missing_count == required_count else load_settings(settings_type)
