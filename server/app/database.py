import select

from sqlalchemy import event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from app.settings import Settings

# Both timeouts are below the app's 8 s request timeout, so an outage reaches it as a 503.
POOL_TIMEOUT_SECONDS = 5
CONNECT_ARGUMENTS = {
    "connect_timeout": 3,
    # Without these, a connection to a host that vanished stays open for hours.
    "keepalives_idle": 30,
    "tcp_user_timeout": 10_000,
}


def create_database_engine(settings: Settings) -> AsyncEngine:
    engine = create_async_engine(
        settings.database_url,
        connect_args=CONNECT_ARGUMENTS,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Keeps email addresses and purchase tokens out of logged exceptions.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def reject_closed_connection(connection: DBAPIConnection, *_pool_arguments: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, as on a restart.

    An idle connection's socket is readable only once it is closed. `pool_pre_ping` would detect
    the same with a round trip, which costs as much as the query of `GET /entitlement`.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError
