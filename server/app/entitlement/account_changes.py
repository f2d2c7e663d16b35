"""Tells every server process, through LISTEN/NOTIFY, that an account's state has changed."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from app.database import CONNECT_ARGUMENTS

logger = logging.getLogger(__name__)

CHANNEL = "account_changes"
RECONNECT_DELAY_SECONDS = 1


async def publish_account_change(connection: AsyncConnection, account_id: UUID) -> None:
    """Notify all listeners when the transaction on `connection` commits."""
    await connection.execute(select(func.pg_notify(CHANNEL, str(account_id))))


class AccountChangeListener:
    def __init__(self, engine: AsyncEngine) -> None:
        _, url_arguments = engine.dialect.create_connect_args(engine.url)
        self._connect_arguments = {**url_arguments, **CONNECT_ARGUMENTS, "autocommit": True}
        self._events_by_account_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the account may have changed."""
        event = asyncio.Event()
        events = self._events_by_account_id.setdefault(str(account_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account_id[str(account_id)]

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("LISTEN connection failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        connection = await psycopg.AsyncConnection.connect(**self._connect_arguments)
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # PostgreSQL does not replay the notifications sent while there was no connection.
            for account_id in self._events_by_account_id:
                self._notify_subscribers(account_id)
            async for notification in connection.notifies():
                self._notify_subscribers(notification.payload)

    def _notify_subscribers(self, account_id: str) -> None:
        for event in self._events_by_account_id.get(account_id, ()):
            event.set()
