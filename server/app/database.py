import asyncio
import select
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import event, exc
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from app.settings import Settings

# Both timeouts are below the app's 8 s request timeout, so an outage reaches it as a 503.
POOL_TIMEOUT_SECONDS = 5
CONNECT_ARGUMENTS = {
    "connect_timeout": 3,
    # Without these, a connection to a host that vanished stays open for hours.
    "keepalives_idle": 30,
    "tcp_user_timeout": 10_000,
}


class Database:
    def __init__(self, settings: Settings) -> None:
        self.engine = create_async_engine(
            settings.database_url,
            connect_args=CONNECT_ARGUMENTS,
            isolation_level="AUTOCOMMIT",
            skip_autocommit_rollback=True,
            pool_size=settings.database_pool_size,
            max_overflow=0,
            # Keeps email addresses and purchase tokens out of logged exceptions.
            hide_parameters=True,
        )
        event.listen(self.engine.sync_engine, "checkout", reject_closed_connection)
        # The pool lets new requests overtake waiting ones, which then time out under load.
        # A semaphore admits them in order.
        self._pool_semaphore = asyncio.Semaphore(settings.database_pool_size)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[AsyncConnection]:
        """Yield a connection on which each statement commits by itself."""
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                await self._pool_semaphore.acquire()
        except TimeoutError:
            raise exc.TimeoutError(f"No free connection in {POOL_TIMEOUT_SECONDS} s") from None
        try:
            async with self.engine.connect() as connection:
                yield connection
        finally:
            self._pool_semaphore.release()

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncConnection]:
        """Yield a connection in a transaction, which commits unless the block raises."""
        async with self.connect() as connection:
            await connection.execution_options(isolation_level="READ COMMITTED")
            async with connection.begin():
                yield connection


def reject_closed_connection(connection: DBAPIConnection, *_pool_arguments: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, as on a restart.

    An idle connection's socket is readable only once it is closed. `pool_pre_ping` would detect
    the same with a round trip, which costs as much as the query of `GET /entitlement`.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise exc.DisconnectionError
