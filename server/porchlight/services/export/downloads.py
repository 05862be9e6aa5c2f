from pathlib import Path

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.database import Database
from porchlight.gateways.file_storage import FileStorage
from porchlight.models.files import File
from porchlight.permissions import Caller, Member
from porchlight.schemas.privacy import ExportFilesRead
from porchlight.services.export.archive import Archive
from porchlight.services.export.builder import build_archive
from porchlight.services.export.stored import find_latest_storage_key
from porchlight.services.file_access import build_readable_file_condition
from porchlight.services.rate_limits import RateLimit, count_attempt

EXPORT_LIMIT = RateLimit("export", max_attempts=20)


async def prepare_download(database: Database, storage: FileStorage, caller: Caller) -> Archive | Path:
    """Return the path of a former co-parent's stored archive, or else a new archive of one consistent snapshot."""
    if caller.member is None:
        async with database.connect() as connection:
            if storage_key := await find_latest_storage_key(connection, user_id=caller.user_id):
                return storage.get_path(storage_key)
    await count_attempt(database, EXPORT_LIMIT, subject=str(caller.user_id))
    async with database.begin() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        return await build_archive(session, storage, user_id=caller.user_id, member=caller.member)


async def measure_files(connection: AsyncConnection, member: Member) -> ExportFilesRead:
    query = select(func.count().label("file_count"), func.coalesce(func.sum(File.size_bytes), 0).label("size_bytes"))
    result = await connection.execute(query.where(build_readable_file_condition(member)))
    return ExportFilesRead.model_validate(result.one())
