from datetime import timedelta

from sqlalchemy import select

from porchlight.clock import get_current_time
from porchlight.jobs.runner import Job, JobContext
from porchlight.models.files import File
from porchlight.models.privacy import PendingExport
from porchlight.services.files.uploads import delete_content

BATCH_SIZE = 200
PARTIAL_FILE_LIFETIME = timedelta(days=1)


async def purge_expired_files(context: JobContext) -> None:
    while await purge_batch(context) == BATCH_SIZE:
        pass
    await context.gateways.file_storage.delete_partial_files(modified_before=get_current_time() - PARTIAL_FILE_LIFETIME)


async def purge_batch(context: JobContext) -> int:
    """Return the number of purged files. Content goes first, so an interrupted run leaves a row for the next."""
    has_no_pending_export = File.family_id.not_in(select(PendingExport.family_id))
    query = select(File).where(File.expires_at <= get_current_time(), has_no_pending_export).limit(BATCH_SIZE)
    async with context.database.begin() as session:
        files = list(await session.scalars(query.with_for_update(skip_locked=True)))
        for file in files:
            await delete_content(context.gateways.file_storage, file)
            await session.delete(file)
    return len(files)


job = Job(name="purge_files", interval=timedelta(hours=1), run=purge_expired_files)
