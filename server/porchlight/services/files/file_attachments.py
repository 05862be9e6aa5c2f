"""Keeps `file_attachments` equal to the file URLs that records hold."""

from collections.abc import Collection, Mapping
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ARRAY, Select, Uuid, any_, delete, exists, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import InvalidInputError
from porchlight.models.files import File, FileAttachment, FileOwner
from porchlight.permissions import Member
from porchlight.schemas.files import parse_file_id
from porchlight.services.files.file_access import build_readable_file_condition

UNATTACHED_FILE_LIFETIME = timedelta(days=30)


class UnknownFileError(InvalidInputError):
    def __init__(self, *, field: str, file_id: UUID) -> None:
        super().__init__({to_camel(field): f"{file_id} is not a file that the caller uploaded"})


async def attach_files(
    session: AsyncSession, member: Member, record: FileOwner, *, old_values: Mapping[str, Any] | None = None
) -> None:
    """Attach the files that `record` names. For an update, `old_values` holds the changed attributes' old values.

    Raises InvalidInputError unless each added file is an upload of `member` with a type that its field accepts.
    """
    for field, mime_types in record.file_fields:
        if old_values is not None and field not in old_values:
            continue
        new_ids = parse_file_ids(getattr(record, field))
        old_ids = parse_file_ids(old_values[field]) if old_values else set()
        for file in await lock_attachable_files(session, member, file_ids=new_ids - old_ids, field=field):
            if file.mime_type not in mime_types:
                raise InvalidInputError({to_camel(field): f"{file.url} has the unsupported type {file.mime_type}"})
            file.expires_at = None
            await session.execute(
                insert(FileAttachment)
                .values(file_id=file.id, record_type=record.record_type, record_id=record.id, family_id=file.family_id)
                .on_conflict_do_nothing()
            )
        if removed_ids := old_ids - new_ids:
            await session.execute(
                delete(FileAttachment).where(
                    FileAttachment.file_id.in_(removed_ids),
                    FileAttachment.record_type == record.record_type,
                    FileAttachment.record_id == record.id,
                )
            )
            await expire_unattached_files(
                session, removed_ids, expires_at=get_current_time() + UNATTACHED_FILE_LIFETIME
            )


async def release_files(session: AsyncSession, model: type[FileOwner], *, record_ids: Select[UUID]) -> None:
    """Detach the files of rows that are being purged. Those that no other row names expire at once."""
    statement = delete(FileAttachment).where(
        FileAttachment.record_type == model.record_type, FileAttachment.record_id.in_(record_ids)
    )
    file_ids = list(await session.scalars(statement.returning(FileAttachment.file_id)))
    await expire_unattached_files(session, file_ids, expires_at=get_current_time())


async def lock_attachable_files(
    session: AsyncSession, member: Member, *, file_ids: set[UUID], field: str
) -> list[File]:
    """The uploader must still be able to read the file, or attaching it elsewhere would restore lost access."""
    if not file_ids:
        return []
    query = select(File).where(
        File.id.in_(file_ids), File.uploaded_by == member.user_id, build_readable_file_condition(member)
    )
    files = list(await session.scalars(query.order_by(File.id).with_for_update(of=File, key_share=True)))
    if unknown_ids := file_ids - {file.id for file in files}:
        raise UnknownFileError(field=field, file_id=min(unknown_ids))
    return files


async def expire_unattached_files(session: AsyncSession, file_ids: Collection[UUID], *, expires_at: datetime) -> None:
    is_listed = File.id == any_(literal(list(file_ids), ARRAY(Uuid)))
    # The lock is a separate statement, so that the update sees the attachments of a transaction it waited for.
    await session.execute(select(File.id).where(is_listed).order_by(File.id).with_for_update(key_share=True))
    await session.execute(
        update(File).where(is_listed, ~exists().where(FileAttachment.file_id == File.id)).values(expires_at=expires_at)
    )


def parse_file_ids(value: str | list[str] | None) -> set[UUID]:
    urls = [value] if isinstance(value, str) else value or []
    return {parse_file_id(url) for url in urls}
