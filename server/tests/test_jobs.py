import asyncio

import pytest
from sqlalchemy import func, select

from app.entitlement.recheck import recheck_due_subscriptions
from app.jobs import create_scheduler, delete_expired_rows, run_job_exclusively
from app.models import AccountSession, RateLimitCounter, SignInCode
from tests.support.api import expire_rows


@pytest.mark.parametrize("expired_model", [SignInCode, RateLimitCounter, AccountSession])
async def test_cleanup_deletes_only_expired_rows(
    client, user_headers, context, database, expired_model
):
    await client.post("/auth/code", json={"email": "user@example.com"})
    expire_rows(database, expired_model)

    await run_job_exclusively(delete_expired_rows, context)

    empty_models = [
        model
        for model in (SignInCode, RateLimitCounter, AccountSession)
        if database.scalar(select(func.count()).select_from(model)) == 0
    ]
    assert empty_models == [expired_model]


async def test_cleanup_does_not_wait_for_a_counter_that_a_request_has_locked(
    client, context, database
):
    await client.post("/auth/code", json={"email": "user@example.com"})
    expire_rows(database, RateLimitCounter)

    async with context.database.begin() as connection:
        await connection.execute(select(RateLimitCounter).limit(1).with_for_update())
        await asyncio.wait_for(delete_expired_rows(context), 10)

    assert database.scalar(select(func.count()).select_from(RateLimitCounter)) == 1


async def test_scheduler_runs_each_job_under_its_lock(context):
    jobs = create_scheduler(context).get_jobs()

    assert [(job.func, job.args[0], str(job.trigger)) for job in jobs] == [
        (run_job_exclusively, delete_expired_rows, "cron[minute='*/10']"),
        (run_job_exclusively, recheck_due_subscriptions, "cron[minute='*']"),
    ]


async def test_job_is_skipped_while_another_run_holds_its_lock(context):
    run_count = 0

    async def start_second_run(context):
        nonlocal run_count
        run_count += 1
        if run_count == 1:
            await asyncio.wait_for(run_job_exclusively(start_second_run, context), 10)

    await run_job_exclusively(start_second_run, context)

    assert run_count == 1
