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
    return create_async_engine(
        settings.database_url,
        connect_args=CONNECT_ARGUMENTS,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Keeps email addresses and purchase tokens out of logged exceptions.
        hide_parameters=True,
    )
