from datetime import timedelta

import structlog
from sqlalchemy import select

from porchlight.jobs.runner import Job, JobContext
from porchlight.models.privacy import PendingExport
from porchlight.services.export.pending import complete_export

logger = structlog.get_logger()


async def complete_exports(context: JobContext) -> None:
    async with context.database.connect() as connection:
        export_ids = await connection.scalars(select(PendingExport.id))
    for export_id in export_ids:
        # An export that does not fit on the disk must not block smaller ones.
        try:
            await complete_export(context.database, context.gateways.file_storage, export_id=export_id)
        except Exception:
            logger.exception("export_failed", export_id=str(export_id))


job = Job(name="complete_exports", interval=timedelta(minutes=5), run=complete_exports)
