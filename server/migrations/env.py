from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from app.models import Base
from app.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(database_url, poolclass=NullPool).begin() as connection:
    # Replicas that are deployed together migrate one after another.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migrations"))))
    context.configure(connection, target_metadata=Base.metadata, compare_server_default=True)
    context.run_migrations()
