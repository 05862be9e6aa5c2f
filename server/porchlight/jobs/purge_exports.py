from datetime import timedelta

from porchlight.jobs.runner import Job, JobContext
from porchlight.services.export.stored import purge_expired_exports


async def run_purge(context: JobContext) -> None:
    async with context.database.begin() as session:
        await purge_expired_exports(session, context.gateways.file_storage)


job = Job(name="purge_exports", interval=timedelta(hours=1), run=run_purge)
