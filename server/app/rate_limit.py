"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from pydantic import SecretStr
from sqlalchemy import case, func, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.database import Database
from app.digest import compute_digest
from app.errors import ApiError
from app.models import RateLimitCounter


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"
    description = "A rate limit is exhausted. `Retry-After` gives the wait in seconds."


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` hits per subject in a `window` that starts at the first hit."""

    name: str
    max_count: int
    window: timedelta


class RateLimiter:
    """Subjects (email addresses, IP addresses, account ids) are stored only as HMACs."""

    def __init__(self, database: Database, secret_key: SecretStr) -> None:
        self._database = database
        self._secret_key = secret_key

    async def consume(self, subjects_by_limit: Mapping[RateLimit, str]) -> None:
        """Count one hit against every limit, or raise `RateLimitedError` and count none."""
        async with self._database.begin() as connection:
            exceeded_limits = []
            for limit, subject in subjects_by_limit.items():
                hit_count, remaining_time = await self._count_hit(connection, limit, subject)
                if hit_count > limit.max_count:
                    exceeded_limits.append((remaining_time, limit.name))
            if exceeded_limits:
                remaining_time, name = max(exceeded_limits)
                raise RateLimitedError(
                    f"The rate limit {name} is exhausted.",
                    retry_after_seconds=math.ceil(remaining_time.total_seconds()),
                )

    async def refund(self, subjects_by_limit: Mapping[RateLimit, str]) -> None:
        """Undo one `consume`."""
        async with self._database.begin() as connection:
            for limit, subject in subjects_by_limit.items():
                await connection.execute(
                    update(RateLimitCounter)
                    .where(RateLimitCounter.key_digest == self._compute_key(limit, subject))
                    .values(hit_count=func.greatest(RateLimitCounter.hit_count - 1, 0))
                )

    async def _count_hit(
        self, connection: AsyncConnection, limit: RateLimit, subject: str
    ) -> tuple[int, timedelta]:
        # Unlike now(), clock_timestamp() includes the wait for the row lock.
        now = func.clock_timestamp()
        is_window_open = (RateLimitCounter.expires_at > now) & (RateLimitCounter.hit_count > 0)
        result = await connection.execute(
            insert(RateLimitCounter)
            .values(
                key_digest=self._compute_key(limit, subject),
                hit_count=1,
                expires_at=now + limit.window,
            )
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_digest],
                set_={
                    "hit_count": case((is_window_open, RateLimitCounter.hit_count + 1), else_=1),
                    "expires_at": case(
                        (is_window_open, RateLimitCounter.expires_at), else_=now + limit.window
                    ),
                },
            )
            .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at, now)
        )
        hit_count, expires_at, counted_at = result.one()
        return hit_count, max(expires_at - counted_at, timedelta(seconds=1))

    def _compute_key(self, limit: RateLimit, subject: str) -> bytes:
        return compute_digest(self._secret_key, "rate_limit", limit.name, subject)
