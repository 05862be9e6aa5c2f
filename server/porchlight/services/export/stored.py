"""The archive that is kept for a co-parent whose membership has ended."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import NotFoundError
from porchlight.gateways.file_storage import FileStorage
from porchlight.models.privacy import PendingExport, StoredExport
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.privacy import StoredExportRead
from porchlight.services.accounts.profile import get_user
from porchlight.services.export.archive import Archive
from porchlight.services.mail_queue import queue_mail
from porchlight.services.pagination import Paginator
from porchlight.services.privacy import mails

RETENTION_PERIOD = timedelta(days=30)

EXPORTS_QUERY = select(StoredExport.__table__).where(
    StoredExport.user_id == bindparam("user_id"), StoredExport.expires_at > bindparam("now")
)
EXPORTS_PAGINATOR = Paginator(EXPORTS_QUERY, StoredExportRead, sort_keys=("created_at", "id"), descending=True)
KEYS_QUERY = EXPORTS_QUERY.with_only_columns(StoredExport.storage_key)


def get_storage_prefix(user_id: UUID) -> str:
    return f"exports/{user_id}"


async def store_export(
    session: AsyncSession, storage: FileStorage, export: PendingExport, archive: Archive, *, time_zone: str
) -> None:
    """The key derives from `export.id`, so a retry replaces the file of an attempt that did not commit."""
    storage_key = f"{get_storage_prefix(export.user_id)}/{export.id}.zip"
    size_bytes = await storage.save_chunks(storage_key, archive.iterate_chunks())
    expires_at = get_current_time() + RETENTION_PERIOD
    session.add(
        StoredExport(user_id=export.user_id, storage_key=storage_key, size_bytes=size_bytes, expires_at=expires_at)
    )
    email = (await get_user(session, user_id=export.user_id)).email
    expiry_date = mails.format_local_date(expires_at, time_zone)
    queue_mail(session, mails.build_departure_mail(email, is_removed=export.is_removed, expiry_date=expiry_date))


async def list_exports(connection: AsyncConnection, *, user_id: UUID, page: PageRequest) -> Page[StoredExportRead]:
    return await EXPORTS_PAGINATOR.fetch_page(connection, page, {"user_id": user_id, "now": get_current_time()})


async def get_storage_key(connection: AsyncConnection, *, user_id: UUID, export_id: UUID) -> str:
    query = KEYS_QUERY.where(StoredExport.id == export_id)
    storage_key: str | None = await connection.scalar(query, {"user_id": user_id, "now": get_current_time()})
    if storage_key is None:
        raise NotFoundError(f"Stored export {export_id} does not exist or has expired.")
    return storage_key


async def find_latest_storage_key(connection: AsyncConnection, *, user_id: UUID) -> str | None:
    query = KEYS_QUERY.order_by(StoredExport.created_at.desc()).limit(1)
    storage_key: str | None = await connection.scalar(query, {"user_id": user_id, "now": get_current_time()})
    return storage_key


async def purge_expired_exports(session: AsyncSession, storage: FileStorage) -> None:
    """Content goes first, so an interrupted run leaves a row for the next."""
    for export in await session.scalars(select(StoredExport).where(StoredExport.expires_at <= get_current_time())):
        await storage.delete(export.storage_key)
        await session.delete(export)
