"""Builds the archive of a co-parent whose membership is about to end."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.gateways.file_storage import FileStorage
from porchlight.models.children import Child
from porchlight.models.documents import Document
from porchlight.permissions import Member
from porchlight.services.export.archive import Archive
from porchlight.services.export.builder import fill_archive


async def build_departure_archive(session: AsyncSession, storage: FileStorage, coparent: Member) -> Archive:
    """Include the children and documents that another member deleted, which `coparent` could still restore.

    Otherwise deleting them just before the removal would withhold their files and the children's timelines.
    """
    archive = Archive()
    savepoint = await session.begin_nested()
    for model in (Child, Document):
        await session.execute(
            update(model)
            .where(model.family_id == coparent.family_id, model.deleted_by != coparent.user_id)
            .values(deleted_at=None)
        )
    await fill_archive(archive, session, storage, user_id=coparent.user_id, member=coparent)
    await savepoint.rollback()
    return archive
