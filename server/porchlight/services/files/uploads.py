"""Stores uploaded files."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager
from typing import BinaryIO
from uuid import UUID, uuid4

import filetype
import structlog
from filetype.types.archive import Pdf
from filetype.types.image import Heic, Jpeg, Png
from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Database, Executor
from porchlight.errors import (
    ActionForbiddenError,
    ConflictError,
    FileTooLargeError,
    ServiceUnavailableError,
    UnsupportedFileTypeError,
)
from porchlight.gateways.file_storage import FileStorage
from porchlight.models.files import File, MimeType, get_file_owner_models
from porchlight.permissions import Level, Member
from porchlight.schemas.files import FileRead
from porchlight.services.family.members import lock_family_as_member
from porchlight.services.files.file_attachments import UNATTACHED_FILE_LIFETIME
from porchlight.services.files.heic import erase_heic_metadata
from porchlight.services.files.images import PILLOW_FORMATS, sanitize_image
from porchlight.services.records import CreateResult
from porchlight.settings import Settings

MAX_FILE_BYTES = 20 * 1024 * 1024
SIGNATURE_BYTES = 512
SIGNATURE_MATCHERS = (Jpeg(), Png(), Heic(), Pdf())
USAGE_QUERY = select(
    select(func.coalesce(func.sum(File.size_bytes), 0))
    .where(File.family_id == bindparam("family_id"))
    .scalar_subquery(),
    exists().where(File.id == bindparam("file_id")),
)

logger = structlog.get_logger()


async def upload_file(
    database: Database, settings: Settings, storage: FileStorage, member: Member, *, file_id: UUID, content: BinaryIO
) -> CreateResult[FileRead]:
    """The content is durable before the transaction starts, so no connection is held for decoding or saving."""
    require_editable_file_area(member)
    async with database.connect() as connection:
        await require_free_storage(connection, settings, member, file_id=file_id)
    file = await store_content(storage, member, file_id=file_id, content=content)
    async with database.begin() as session:
        # This excludes the commit: one that raises may still have been applied, so its content must remain.
        try:
            # Concurrent uploads can all pass the first check, which only saves the work of a refused one.
            await lock_family_as_member(session, member)
            await require_free_storage(session, settings, member, file_id=file_id)
            stored_file = await insert_file(session, member, file)
        except Exception:
            await delete_content(storage, file)
            raise
    is_created = stored_file.storage_key == file.storage_key
    if not is_created:
        await delete_content(storage, file)
    return CreateResult(FileRead.model_validate(stored_file), is_created)


def require_editable_file_area(member: Member) -> None:
    """A member who can attach a file nowhere must not use up the family's storage."""
    if not any(member.permissions[model.area] is Level.EDIT for model in get_file_owner_models()):
        raise ActionForbiddenError("The operation requires level 'edit' for an area whose records have files.")


async def require_free_storage(executor: Executor, settings: Settings, member: Member, *, file_id: UUID) -> None:
    """The file that reaches the limit is accepted, and so is the replay of a stored `file_id`."""
    result = await executor.execute(USAGE_QUERY, {"family_id": member.family_id, "file_id": file_id})
    used_bytes, is_stored = result.one()
    if used_bytes >= settings.family_storage_limit and not is_stored:
        detail = f"The family's files have {used_bytes} bytes; the limit is {settings.family_storage_limit}."
        raise ConflictError("storage_limit_reached", detail)


async def store_content(storage: FileStorage, member: Member, *, file_id: UUID, content: BinaryIO) -> File:
    """Return a row that is not yet inserted. Its keys are random, so a replay never overwrites stored content."""
    if measure_size(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"file exceeds {MAX_FILE_BYTES} bytes.")
    now = get_current_time()
    file = File(
        id=file_id,
        family_id=member.family_id,
        uploaded_by=member.user_id,
        mime_type=detect_mime_type(content),
        storage_key=f"{member.family_id}/{uuid4()}",
        created_at=now,
        expires_at=now + UNATTACHED_FILE_LIFETIME,
    )
    with translate_storage_errors():
        try:
            if file.mime_type in PILLOW_FORMATS:
                image = await sanitize_image(content, file.mime_type)
                content, file.width, file.height = image.content, image.width, image.height
                file.thumbnail_key = f"{file.storage_key}.thumbnail"
                await storage.save(file.thumbnail_key, image.thumbnail)
            elif file.mime_type is MimeType.HEIC:
                await asyncio.to_thread(erase_heic_metadata, content)
            await storage.save(file.storage_key, content)
        except OSError:
            await delete_content(storage, file)
            raise
    file.size_bytes = measure_size(content)
    return file


async def insert_file(session: AsyncSession, member: Member, file: File) -> File:
    """Return the stored row, which for the uploader's replay of an id is the earlier one."""
    values = {column.key: getattr(file, column.key) for column in File.__table__.columns}
    await session.execute(insert(File).values(values).on_conflict_do_nothing())
    stored_file = await session.get_one(File, file.id)
    if (stored_file.family_id, stored_file.uploaded_by) != (member.family_id, member.user_id):
        raise ConflictError("id_in_use", f"id {file.id} belongs to another uploader's file.")
    return stored_file


async def delete_content(storage: FileStorage, file: File) -> None:
    await storage.delete(file.storage_key)
    if file.thumbnail_key is not None:
        await storage.delete(file.thumbnail_key)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    """A full or unwritable disk is a 503, which the app retries."""
    try:
        yield
    except OSError as error:
        logger.exception("file_storage_failed")
        raise ServiceUnavailableError("storage_unavailable", "The server could not write the file.") from error


def measure_size(content: BinaryIO) -> int:
    return content.seek(0, os.SEEK_END)


def detect_mime_type(content: BinaryIO) -> MimeType:
    content.seek(0)
    file_type = filetype.match(content.read(SIGNATURE_BYTES), SIGNATURE_MATCHERS)
    if file_type is None:
        raise UnsupportedFileTypeError("The content of file is not PDF, JPEG, PNG or HEIC.")
    return MimeType(file_type.mime)
