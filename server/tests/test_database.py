import asyncio
from contextlib import suppress

import pytest
from sqlalchemy import insert, select

from app.models import Account
from dev.database import TERMINATE_CLIENTS_STATEMENT
from tests.support.api import get_error


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"database_pool_size": 1})


async def test_transaction_rolls_back_when_its_block_raises(context, database):
    with suppress(RuntimeError):
        async with context.database.begin() as connection:
            await connection.execute(insert(Account).values(email="user@example.com"))
            raise RuntimeError

    assert database.scalars(select(Account.email)).all() == []


async def test_connection_autocommits_after_it_served_a_transaction(context, database):
    async with context.database.begin() as connection:
        await connection.execute(select(1))

    async with context.database.connect() as connection:
        await connection.execute(insert(Account).values(email="user@example.com"))

    assert database.scalars(select(Account.email)).all() == ["user@example.com"]


async def test_first_request_after_a_disconnect_succeeds(client, database):
    await client.get("/health")
    database.execute(TERMINATE_CLIENTS_STATEMENT, {"name": database.engine.url.database})

    assert (await client.get("/health")).status_code == 200


async def test_connections_are_granted_in_request_order(context, client):
    await client.get("/health")
    granted_indexes = []

    async def request_connection(index):
        async with context.database.connect():
            granted_indexes.append(index)

    # One request on each event loop iteration, so that some arrive just as a connection is freed.
    async with asyncio.TaskGroup() as task_group:
        for index in range(30):
            task_group.create_task(request_connection(index))
            await asyncio.sleep(0)

    assert granted_indexes == list(range(30))


async def test_exhausted_pool_returns_503(client, context, monkeypatch):
    monkeypatch.setattr("app.database.POOL_TIMEOUT_SECONDS", 0.01)

    async with context.database.connect():
        response = await client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
