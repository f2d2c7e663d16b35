from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncEngine
from starlette.requests import HTTPConnection

from app.auth.mailer import Mailer
from app.entitlement.account_changes import AccountChangeListener
from app.entitlement.stores.verifier import Store, StoreVerifier
from app.ocr.service import ReadingQueue
from app.rate_limit import RateLimiter
from app.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The resources that one server process shares between requests."""

    settings: Settings
    engine: AsyncEngine
    # The same pool without BEGIN and ROLLBACK round trips, for single-statement reads.
    autocommit_engine: AsyncEngine
    rate_limiter: RateLimiter
    account_changes: AccountChangeListener
    mailer: Mailer
    store_verifiers: Mapping[Store, StoreVerifier]
    reading_queue: ReadingQueue


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
