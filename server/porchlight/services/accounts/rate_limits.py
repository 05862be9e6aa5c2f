"""Attempt limits. The counters are written on an autocommit connection, so a request's rollback keeps them."""

import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, delete, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.errors import RateLimitedError
from porchlight.models.sign_in import AttemptCounter

WINDOW = timedelta(minutes=15)
LATEST_ATTEMPT_TIME = AttemptCounter.attempt_times[1]


@dataclass(frozen=True)
class RateLimit:
    """`max_attempts` within WINDOW lock a subject until WINDOW after the last of them."""

    scope: str
    max_attempts: int

    def match_counter(self, subject: str) -> ColumnElement[bool]:
        return (AttemptCounter.scope == self.scope) & (AttemptCounter.subject == subject)


async def count_attempt(database: Database, limit: RateLimit, *, subject: str) -> datetime:
    """Return the attempt's time, or raise RateLimitedError. One statement checks and counts, so it is atomic."""
    now = get_current_time()
    times = AttemptCounter.attempt_times
    is_unlocked = or_(
        func.cardinality(times) < limit.max_attempts,
        LATEST_ATTEMPT_TIME - times[limit.max_attempts] >= WINDOW,
        now - WINDOW >= LATEST_ATTEMPT_TIME,
    )
    statement = insert(AttemptCounter).values(scope=limit.scope, subject=subject, attempt_times=[now])
    statement = statement.on_conflict_do_update(
        index_elements=["scope", "subject"],
        set_={"attempt_times": statement.excluded.attempt_times + times[1 : limit.max_attempts - 1]},
        where=is_unlocked,
    )
    async with database.connect() as connection:
        if await connection.scalar(statement.returning(AttemptCounter.scope)) is not None:
            return now
        locked_at = await connection.scalar(select(LATEST_ATTEMPT_TIME).where(limit.match_counter(subject)))
    raise RateLimitedError(retry_after_seconds=max(1, math.ceil(((locked_at or now) + WINDOW - now).total_seconds())))


@asynccontextmanager
async def limit_failures(database: Database, limit: RateLimit, *, subject: str) -> AsyncIterator[None]:
    """Count the block as a failure if it raises.

    The attempt is counted first and removed on success, so parallel attempts cannot exceed the limit.
    """
    attempted_at = await count_attempt(database, limit, subject=subject)
    yield
    async with database.connect() as connection:
        await connection.execute(
            update(AttemptCounter)
            .where(limit.match_counter(subject))
            .values(attempt_times=func.array_remove(AttemptCounter.attempt_times, attempted_at))
        )


async def purge_expired_counters(session: AsyncSession) -> None:
    cutoff = get_current_time() - WINDOW
    await session.execute(delete(AttemptCounter).where(func.coalesce(LATEST_ATTEMPT_TIME, cutoff) <= cutoff))
