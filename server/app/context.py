from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from app.auth.mailer import Mailer
from app.database import Database
from app.entitlement.account_changes import AccountChangeListener
from app.entitlement.stores.verifier import Store, StoreVerifier
from app.ocr.service import ReadingQueue
from app.rate_limit import RateLimiter
from app.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The resources that one server process shares between requests."""

    settings: Settings
    database: Database
    rate_limiter: RateLimiter
    account_changes: AccountChangeListener
    mailer: Mailer
    store_verifiers: Mapping[Store, StoreVerifier]
    reading_queue: ReadingQueue


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
