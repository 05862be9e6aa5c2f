from datetime import timedelta

from porchlight.jobs.runner import Job, JobContext
from porchlight.services.history.purge import purge_expired_records


async def run_purge(context: JobContext) -> None:
    async with context.database.begin() as session:
        await purge_expired_records(session)


job = Job(name="purge_records", interval=timedelta(hours=1), run=run_purge)
