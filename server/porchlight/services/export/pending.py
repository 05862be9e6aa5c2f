"""Writes a former co-parent's archive once their departure has committed, also after a crash in between."""

from uuid import UUID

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


async def schedule_export(
    session: AsyncSession, database: Database, storage: FileStorage, coparent: Member, *, is_removed: bool
) -> None:
    """The membership of `coparent` must still be active in `session`."""
    export = PendingExport(user_id=coparent.user_id, family_id=coparent.family_id, is_removed=is_removed)
    session.add(export)
    await session.flush()
    await save_snapshot(session, export)
    run_after_commit(session, lambda: complete_export(database, storage, export_id=export.id))


async def complete_export(database: Database, storage: FileStorage, *, export_id: UUID) -> None:
    """Do nothing if the export is complete, or if another transaction is writing it."""
    async with database.begin() as session:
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
