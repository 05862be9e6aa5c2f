import asyncio
from collections.abc import AsyncIterator
from pathlib import Path

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.database import Database
from porchlight.errors import ServiceUnavailableError
from porchlight.gateways.file_storage import FileStorage
from porchlight.models.files import File
from porchlight.models.privacy import PendingExport
from porchlight.permissions import Caller, Member
from porchlight.schemas.privacy import ExportFilesRead
from porchlight.services.accounts.rate_limits import RateLimit, count_attempt
from porchlight.services.export.archive import Archive
from porchlight.services.export.builder import fill_archive
from porchlight.services.export.stored import find_latest_storage_key
from porchlight.services.files.file_access import build_readable_file_condition

EXPORT_LIMIT = RateLimit("export", max_attempts=20)
DRAIN_INTERVAL_SECONDS = 0.5
# Each snapshot holds a connection of the write pool.
SNAPSHOT_SEMAPHORE = asyncio.Semaphore(2)


async def prepare_download(database: Database, storage: FileStorage, caller: Caller) -> AsyncIterator[bytes] | Path:
    """Return the path of a former co-parent's stored archive, or else the chunks of a new one."""
    if caller.member is None:
        async with database.connect() as connection:
            if await connection.scalar(select(exists().where(PendingExport.user_id == caller.user_id))):
                raise ServiceUnavailableError("storage_unavailable", "The caller's stored export is not written yet.")
            if storage_key := await find_latest_storage_key(connection, user_id=caller.user_id):
                return storage.get_path(storage_key)
    await count_attempt(database, EXPORT_LIMIT, subject=str(caller.user_id))
    return stream_archive(database, storage, caller)


async def stream_archive(database: Database, storage: FileStorage, caller: Caller) -> AsyncIterator[bytes]:
    """The documents of a large family take longer than a client's read timeout, so they are sent as they grow."""
    archive = Archive()
    task = asyncio.create_task(write_snapshot(archive, database, storage, caller))
    try:
        while not task.done():
            await asyncio.wait([task], timeout=DRAIN_INTERVAL_SECONDS)
            yield archive.drain_documents()
        await task
    finally:
        task.cancel()
    chunks = archive.iterate_chunks()
    while (chunk := await asyncio.to_thread(next, chunks, None)) is not None:
        yield chunk


async def write_snapshot(archive: Archive, database: Database, storage: FileStorage, caller: Caller) -> None:
    async with SNAPSHOT_SEMAPHORE, database.begin() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        await fill_archive(archive, session, storage, user_id=caller.user_id, member=caller.member)


async def measure_files(connection: AsyncConnection, member: Member) -> ExportFilesRead:
    query = select(func.count().label("file_count"), func.coalesce(func.sum(File.size_bytes), 0).label("size_bytes"))
    result = await connection.execute(query.where(build_readable_file_condition(member)))
    return ExportFilesRead.model_validate(result.one())
