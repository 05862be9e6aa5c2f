from porchlight.jobs import complete_deletions
from porchlight.jobs.runner import run_job
from tests.support.clock import advance_clock


async def run_deletions_after(job_context, *, days):
    with advance_clock(days=days, minutes=1):
        await run_job(complete_deletions.job, job_context)
