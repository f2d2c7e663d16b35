from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from app.auth.mailer import Mailer
from app.auth.router import router as auth_router
from app.body_limit import BodyLimitMiddleware
from app.context import AppContext
from app.database import Database
from app.entitlement.account_changes import AccountChangeListener
from app.entitlement.router import router as entitlement_router
from app.entitlement.stores.verifier import Store, StoreVerifier
from app.errors import register_error_handler
from app.health.router import router as health_router
from app.jobs import run_scheduler
from app.ocr.router import router as ocr_router
from app.ocr.service import ReadingQueue, ReportReader
from app.ocr.upload import MAX_BODY_BYTES as MAX_OCR_BODY_BYTES
from app.rate_limit import RateLimiter
from app.settings import Settings


def create_app(
    settings: Settings,
    *,
    mailer: Mailer,
    store_verifiers: Mapping[Store, StoreVerifier],
    report_reader: ReportReader,
) -> FastAPI:
    """Build the API. A store that is absent from `store_verifiers` refuses every purchase."""
    database = Database(settings)
    context = AppContext(
        settings=settings,
        database=database,
        rate_limiter=RateLimiter(database, settings.secret_key),
        account_changes=AccountChangeListener(database.engine),
        mailer=mailer,
        store_verifiers=store_verifiers,
        reading_queue=ReadingQueue(report_reader, settings),
    )

    @asynccontextmanager
    async def run_background_tasks(_app: FastAPI) -> AsyncIterator[None]:
        async with context.account_changes.run(), run_scheduler(context):
            yield
        await database.engine.dispose()

    app = FastAPI(
        title="Tendril",
        version="1.0.0",
        lifespan=run_background_tasks,
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The documentation pages load scripts from a CDN; openapi.json is in the repository.
        openapi_url=None,
        telemetry={"auto_configure": False},
    )
    app.state.context = context
    register_error_handler(app)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path={"/ocr": MAX_OCR_BODY_BYTES})
    app.include_router(entitlement_router)
    app.include_router(auth_router)
    app.include_router(ocr_router)
    app.include_router(health_router)
    return app
