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


async def test_connections_are_granted_in_request_order(context):
    task_names = []

    async def connect_twice(task_name):
        for _ in range(2):
            async with context.database.connect() as connection:
                await connection.execute(select(1))
                task_names.append(task_name)

    await asyncio.gather(connect_twice("a"), connect_twice("b"), connect_twice("c"))

    assert task_names == ["a", "b", "c", "a", "b", "c"]


async def test_exhausted_pool_returns_503(client, context, monkeypatch):
    monkeypatch.setattr("app.database.POOL_TIMEOUT_SECONDS", 0.01)

    async with context.database.connect():
        response = await client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
