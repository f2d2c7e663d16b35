"""Scheduled jobs. Every process schedules them, and an advisory lock lets one run at a time."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, func, select

from app.context import AppContext
from app.entitlement.recheck import recheck_due_subscriptions
from app.errors import DATABASE_OUTAGE_ERRORS
from app.models import AccountSession, RateLimitCounter, SignInCode

logger = logging.getLogger(__name__)

Job = Callable[[AppContext], Awaitable[None]]


async def delete_expired_rows(context: AppContext) -> None:
    """Skip locked rows: a request locks several counters, so waiting for one could deadlock."""
    async with context.database.connect() as connection:
        for model, key_column in (
            (SignInCode, SignInCode.request_id),
            (RateLimitCounter, RateLimitCounter.key_digest),
            (AccountSession, AccountSession.id),
        ):
            expired_keys = (
                select(key_column)
                .where(model.expires_at <= func.now())
                .with_for_update(skip_locked=True)
            )
            await connection.execute(delete(model).where(key_column.in_(expired_keys)))


async def run_job_exclusively(job: Job, context: AppContext) -> None:
    """Run `job` unless another process is running it."""
    try:
        async with context.database.begin() as connection:
            lock_query = select(func.pg_try_advisory_xact_lock(func.hashtext(job.__name__)))
            if await connection.scalar(lock_query):
                await job(context)
    except DATABASE_OUTAGE_ERRORS as error:
        logger.warning("Job %s failed on the database: %s", job.__name__, error)


def create_scheduler(context: AppContext) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job, minute in ((delete_expired_rows, "*/10"), (recheck_due_subscriptions, "*")):
        scheduler.add_job(
            run_job_exclusively, "cron", minute=minute, args=(job, context), name=job.__name__
        )
    return scheduler


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    scheduler = create_scheduler(context)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
