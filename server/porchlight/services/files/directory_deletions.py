"""Deletes a storage directory once the deletion of its rows has committed, also after a crash in between."""

from sqlalchemy import Text, cast, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Database, run_after_commit
from porchlight.gateways.file_storage import FileStorage
from porchlight.models.privacy import DirectoryDeletion, PendingExport


def schedule_directory_deletion(
    session: AsyncSession, database: Database, storage: FileStorage, *, prefix: str
) -> None:
    deletion = DirectoryDeletion(prefix=prefix)
    session.add(deletion)
    run_after_commit(session, lambda: complete_deletion(database, storage, deletion))


async def retry_directory_deletions(database: Database, storage: FileStorage) -> None:
    async with database.begin() as session:
        deletions = list(await session.scalars(select(DirectoryDeletion)))
    for deletion in deletions:
        await complete_deletion(database, storage, deletion)


async def complete_deletion(database: Database, storage: FileStorage, deletion: DirectoryDeletion) -> None:
    """A family's directory waits for a later retry while a pending export needs its files."""
    async with database.connect() as connection:
        if await connection.scalar(select(exists().where(cast(PendingExport.family_id, Text) == deletion.prefix))):
            return
    await storage.delete_directory(deletion.prefix)
    async with database.connect_for_write() as connection:
        await connection.execute(delete(DirectoryDeletion).where(DirectoryDeletion.id == deletion.id))
