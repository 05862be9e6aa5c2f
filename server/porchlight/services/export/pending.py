"""Writes a former co-parent's archive once their departure has committed, also after a crash in between."""

import asyncio
from uuid import UUID

import structlog
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Database, run_after_commit
from porchlight.gateways.file_storage import FileStorage
from porchlight.models.children import Child
from porchlight.models.documents import Document
from porchlight.models.privacy import PendingExport
from porchlight.permissions import Member
from porchlight.services.export.archive import Archive
from porchlight.services.export.builder import fill_archive
from porchlight.services.export.snapshots import open_snapshot, save_snapshot
from porchlight.services.export.stored import store_export
from porchlight.services.family.members import list_active_members

MAX_WAIT_SECONDS = 8
# Each export holds a connection of the write pool.
EXPORT_SEMAPHORE = asyncio.Semaphore(2)
# The event loop keeps only weak references to its tasks.
RUNNING_EXPORTS: set[asyncio.Task[None]] = set()

logger = structlog.get_logger()


async def schedule_export(
    session: AsyncSession, database: Database, storage: FileStorage, coparent: Member, *, is_removed: bool
) -> None:
    """The membership of `coparent` must still be active in `session`."""
    export = PendingExport(user_id=coparent.user_id, family_id=coparent.family_id, is_removed=is_removed)
    session.add(export)
    await session.flush()
    await save_snapshot(session, export)
    run_after_commit(session, lambda: start_export(database, storage, export_id=export.id))


async def start_export(database: Database, storage: FileStorage, *, export_id: UUID) -> None:
    """A large family's archive takes tens of seconds, so it continues after the response."""
    task = asyncio.create_task(attempt_export(database, storage, export_id=export_id))
    RUNNING_EXPORTS.add(task)
    task.add_done_callback(RUNNING_EXPORTS.discard)
    await asyncio.wait([task], timeout=MAX_WAIT_SECONDS)


async def attempt_export(database: Database, storage: FileStorage, *, export_id: UUID) -> None:
    """A failure is logged, and the export stays pending for the job `complete_exports`."""
    try:
        await complete_export(database, storage, export_id=export_id)
    except Exception:
        logger.exception("export_failed", export_id=str(export_id))


async def complete_export(database: Database, storage: FileStorage, *, export_id: UUID) -> None:
    """Do nothing if the export is complete, or if another transaction is writing it."""
    async with EXPORT_SEMAPHORE, database.begin() as session:
        export = await session.get(PendingExport, export_id, with_for_update={"skip_locked": True})
        if export is None:
            return
        archive = Archive()
        async with open_snapshot(session, export):
            members = await list_active_members(session, family_id=export.family_id)
            [coparent] = [member for member in members if member.user_id == export.user_id]
            await include_restorable_records(session, coparent)
            await fill_archive(archive, session, storage, user_id=coparent.user_id, member=coparent)
        await store_export(session, storage, export, archive, time_zone=coparent.time_zone)
        await session.delete(export)


async def include_restorable_records(session: AsyncSession, coparent: Member) -> None:
    """Restore, in the open snapshot, the children and documents that another member deleted.

    Otherwise deleting them just before the removal would withhold their files and the children's timelines.
    """
    for model in (Child, Document):
        await session.execute(
            update(model)
            .where(model.family_id == coparent.family_id, model.deleted_by != coparent.user_id)
            .values(deleted_at=None)
        )
