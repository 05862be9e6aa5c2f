from datetime import timedelta

from sqlalchemy import select

from porchlight.jobs.runner import Job, JobContext
from porchlight.models.privacy import PendingExport
from porchlight.services.export.pending import attempt_export


async def complete_exports(context: JobContext) -> None:
    async with context.database.connect() as connection:
        export_ids = await connection.scalars(select(PendingExport.id))
    for export_id in export_ids:
        await attempt_export(context.database, context.gateways.file_storage, export_id=export_id)


job = Job(name="complete_exports", interval=timedelta(minutes=5), run=complete_exports)
