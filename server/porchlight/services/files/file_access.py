"""Decides who may read a file."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, false, or_, select

from porchlight.clock import get_current_time
from porchlight.database import Executor
from porchlight.errors import NotFoundError
from porchlight.models.files import FILE_EXTENSIONS, File, FileAttachment, MimeType, get_file_owner_models
from porchlight.permissions import Member
from porchlight.schemas.base import Schema
from porchlight.schemas.files import FileSize


class FileDownload(Schema):
    storage_key: str
    mime_type: MimeType
    filename: str


def build_readable_file_condition(member: Member) -> ColumnElement[bool]:
    """Return the condition on `File` for all that `member` may read.

    An attached file follows its records alone, so its uploader loses it together with their area.
    """
    readable_records = [
        and_(
            FileAttachment.record_type == model.record_type,
            exists()
            .where(model.id == FileAttachment.record_id, model.build_read_condition(member))
            .correlate_except(model),
        )
        for model in get_file_owner_models()
        if member.can_view(model.area)
    ]
    is_own_unattached_file = and_(File.uploaded_by == member.user_id, File.expires_at > get_current_time())
    has_readable_record = exists().where(FileAttachment.file_id == File.id, or_(false(), *readable_records))
    return and_(File.family_id == member.family_id, or_(is_own_unattached_file, has_readable_record))


async def get_download(executor: Executor, member: Member, *, file_id: UUID, size: FileSize) -> FileDownload:
    """A file without a thumbnail is served as its original in both sizes."""
    query = select(File.storage_key, File.thumbnail_key, File.mime_type).where(
        File.id == file_id, build_readable_file_condition(member)
    )
    row = (await executor.execute(query)).first()
    if row is None:
        raise NotFoundError(f"File {file_id} does not exist.")
    storage_key, mime_type = row.storage_key, row.mime_type
    if size is FileSize.THUMBNAIL and row.thumbnail_key is not None:
        storage_key, mime_type = row.thumbnail_key, MimeType.JPEG
    return FileDownload(
        storage_key=storage_key, mime_type=mime_type, filename=f"{file_id}.{FILE_EXTENSIONS[mime_type]}"
    )
