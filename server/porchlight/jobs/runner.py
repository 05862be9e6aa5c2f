"""Runs jobs periodically in every server process, one process at a time."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy import func, select

from porchlight.database import Database
from porchlight.gateways import Gateways
from porchlight.settings import Settings

# Each running job holds one write connection for its lock and needs more for its work.
MAX_CONCURRENT_JOBS = 2

logger = structlog.get_logger()


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    database: Database
    gateways: Gateways


@dataclass(frozen=True)
class Job:
    """`run` must be idempotent: each process calls it at start and then once per `interval`."""

    name: str
    interval: timedelta
    run: Callable[[JobContext], Awaitable[None]]


async def run_job(job: Job, context: JobContext) -> bool:
    """Run `job` under its advisory lock. Return False if another process holds the lock."""
    async with context.database.begin() as lock_session:
        is_acquired = bool(await lock_session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job.name)))))
        if is_acquired:
            await job.run(context)
        return is_acquired


async def repeat_job(job: Job, context: JobContext, semaphore: asyncio.Semaphore) -> None:
    while True:
        try:
            async with semaphore:
                await run_job(job, context)
        except Exception:
            logger.exception("job_failed", job=job.name)
        await asyncio.sleep(job.interval.total_seconds())


@asynccontextmanager
async def schedule_jobs(jobs: Iterable[Job], context: JobContext) -> AsyncIterator[None]:
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_JOBS)
    tasks = {asyncio.create_task(repeat_job(job, context, semaphore)) for job in jobs}
    try:
        yield
    finally:
        # asyncpg discards a cancellation that arrives while executemany is sending rows, so it is repeated.
        while tasks:
            for task in tasks:
                task.cancel()
            _, tasks = await asyncio.wait(tasks, timeout=1)
