"""Creates and migrates databases for the dev server, the tests and the benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from app.database import CONNECT_ARGUMENTS
from app.settings import SERVER_DIRECTORY, DatabaseSettings

TERMINATE_CLIENTS_STATEMENT = text("""
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = :name AND backend_type = 'client backend' AND pid <> pg_backend_pid()
""")


class DevDatabaseSettings(DatabaseSettings):
    database_url: str = "postgresql+psycopg:///tendril"


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(str(name))
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated, uniquely named database on the server at `DATABASE_URL`."""
    name = f"tendril_test_{uuid4().hex}"
    url = make_url(DevDatabaseSettings().database_url).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            # WITH (FORCE) fails for an ordinary role while autovacuum is connected.
            connection.execute(TERMINATE_CLIENTS_STATEMENT, {"name": name})
            connection.exec_driver_sql(f"DROP DATABASE {name}")


def connect_to_maintenance_database(database_url: str) -> Connection:
    return create_engine(
        make_url(database_url).set(database="postgres"),
        connect_args=CONNECT_ARGUMENTS,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    ).connect()
