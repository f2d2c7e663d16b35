import asyncio
from datetime import timedelta

import pytest

from app.models import RateLimitCounter
from app.rate_limit import RateLimit, RateLimitedError
from tests.support.api import expire_rows

MINUTE_LIMIT = RateLimit("minute", 1, timedelta(minutes=1))
HOUR_LIMIT = RateLimit("hour", 1, timedelta(hours=1))


async def try_consume(context, subjects_by_limit):
    try:
        await context.rate_limiter.consume(subjects_by_limit)
    except RateLimitedError:
        return False
    return True


async def test_admits_exactly_max_count_of_concurrent_hits(context):
    limit = RateLimit("seven", 7, timedelta(minutes=1))

    results = await asyncio.gather(*(try_consume(context, {limit: "a"}) for _ in range(30)))

    assert results.count(True) == 7


async def test_counts_subjects_separately(context):
    await try_consume(context, {MINUTE_LIMIT: "a"})

    assert await try_consume(context, {MINUTE_LIMIT: "b"})


async def test_admits_again_after_the_window(context, database):
    await try_consume(context, {MINUTE_LIMIT: "a"})
    expire_rows(database, RateLimitCounter)

    assert await try_consume(context, {MINUTE_LIMIT: "a"})


async def test_refused_hit_does_not_count_against_other_limits(context):
    await try_consume(context, {MINUTE_LIMIT: "a"})
    await try_consume(context, {HOUR_LIMIT: "a", MINUTE_LIMIT: "a"})

    assert await try_consume(context, {HOUR_LIMIT: "a"})


async def test_retry_after_is_the_longest_wait(context):
    subjects_by_limit = {MINUTE_LIMIT: "a", HOUR_LIMIT: "a"}
    await try_consume(context, subjects_by_limit)

    with pytest.raises(RateLimitedError) as error:
        await context.rate_limiter.consume(subjects_by_limit)

    assert 3500 < int(error.value.headers["Retry-After"]) <= 3600
