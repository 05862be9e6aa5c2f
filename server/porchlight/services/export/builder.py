"""Assembles the archive of one user."""

from collections.abc import AsyncIterator
from uuid import UUID

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.gateways.file_storage import FileStorage
from porchlight.models.files import FILE_EXTENSIONS, FILE_URL_PREFIX, File
from porchlight.permissions import Member
from porchlight.services.accounts.profile import get_user
from porchlight.services.export.archive import Archive
from porchlight.services.export.pages import write_pages
from porchlight.services.export.tables import build_account_queries, build_family_queries, stream_rows
from porchlight.services.family.details import get_family
from porchlight.services.files.file_access import build_readable_file_condition
from porchlight.services.records import RowQuery


async def fill_archive(
    archive: Archive, session: AsyncSession, storage: FileStorage, *, user_id: UUID, member: Member | None
) -> None:
    """Without `member`, the archive holds the account alone."""
    await archive.write_document("data/account.json", serialize_object(await get_user(session, user_id=user_id)))
    queries = build_account_queries(user_id)
    if member is not None:
        family = await get_family(session, member)
        await archive.write_document("data/family.json", serialize_object(family))
        file_names = await add_files(archive, session, storage, member)
        await write_pages(archive, session, member, family=family, file_names=file_names)
        queries |= build_family_queries(member)
    for table_name, query in queries.items():
        await archive.write_document(f"data/{table_name}.json", serialize_rows(session, query))


async def add_files(archive: Archive, session: AsyncSession, storage: FileStorage, member: Member) -> dict[str, str]:
    """Return each file's name within the archive, by its URL."""
    query = select(File.id, File.mime_type, File.storage_key)
    file_names = {}
    async for file in stream_rows(session, query.where(build_readable_file_condition(member))):
        name = f"files/{file.id}.{FILE_EXTENSIONS[file.mime_type]}"
        archive.add_file(name, storage.get_path(file.storage_key))
        file_names[f"{FILE_URL_PREFIX}{file.id}"] = name
    return file_names


async def serialize_object(value: BaseModel) -> AsyncIterator[str]:
    yield value.model_dump_json(by_alias=True, indent=2)


async def serialize_rows(session: AsyncSession, query: RowQuery) -> AsyncIterator[str]:
    """Yield a JSON array with one object a line."""
    keys = [to_camel(column.name) for column in query.selected_columns]
    separator = ""
    yield "["
    async for row in stream_rows(session, query):
        yield f"{separator}\n{to_json(dict(zip(keys, row, strict=True))).decode()}"
        separator = ","
    yield "\n]\n"
