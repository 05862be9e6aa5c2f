import asyncio
from contextlib import suppress
from datetime import timedelta

from porchlight.jobs.runner import Job, schedule_jobs
from tests.support.polling import TIMEOUT_SECONDS


async def test_shutdown_ends_a_job_that_discards_one_cancellation(job_context):
    started = asyncio.Event()
    tasks = []

    async def discard_cancellation(_context):
        tasks.append(asyncio.current_task())
        started.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Future()

    job = Job(name="discarding", interval=timedelta(hours=1), run=discard_cancellation)
    async with asyncio.timeout(TIMEOUT_SECONDS), schedule_jobs([job], job_context):
        await started.wait()

    assert tasks[0].cancelled()
