import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from app.models import Base
from dev.database import create_alembic_config, create_temporary_database


@pytest.fixture
def downgraded_database_url():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")
        yield database_url


def test_downgrade_drops_every_table(downgraded_database_url):
    engine = create_engine(downgraded_database_url, poolclass=NullPool)

    assert inspect(engine).get_table_names() == ["alembic_version"]


def test_upgrade_produces_the_schema_of_the_models(downgraded_database_url):
    command.upgrade(create_alembic_config(downgraded_database_url), "head")

    with create_engine(downgraded_database_url, poolclass=NullPool).connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        assert compare_metadata(context, Base.metadata) == []
