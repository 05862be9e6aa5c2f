from datetime import timedelta

from porchlight.jobs.runner import Job, JobContext
from porchlight.services.notifications.inbox import delete_expired_notifications


async def purge_notifications(context: JobContext) -> None:
    async with context.database.begin() as session:
        await delete_expired_notifications(session)


job = Job(name="purge_notifications", interval=timedelta(hours=1), run=purge_notifications)
