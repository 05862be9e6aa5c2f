from datetime import timedelta

from porchlight.jobs.runner import Job, JobContext
from porchlight.services.calendar.public_holidays import replace_cached_holidays


async def run_load(context: JobContext) -> None:
    async with context.database.begin() as session:
        await replace_cached_holidays(session)


# The files change only with a deployment, and every job also runs at start.
job = Job(name="load_public_holidays", interval=timedelta(days=7), run=run_load)
