import asyncio

import pytest
from sqlalchemy import func, select

from app.jobs import delete_expired_rows, run_job_exclusively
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


async def test_job_is_skipped_while_another_run_holds_its_lock(context):
    run_count = 0

    async def start_second_run(context):
        nonlocal run_count
        run_count += 1
        if run_count == 1:
            await asyncio.wait_for(run_job_exclusively(start_second_run, context), 10)

    await run_job_exclusively(start_second_run, context)

    assert run_count == 1
