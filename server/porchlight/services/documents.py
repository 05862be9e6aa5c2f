from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.models.documents import Document
from porchlight.models.files import File
from porchlight.permissions import Member
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.documents import DocumentCreate, DocumentPatch, DocumentRead
from porchlight.schemas.files import parse_file_id
from porchlight.services import records
from porchlight.services.files.file_attachments import UnknownFileError
from porchlight.services.pagination import Paginator
from porchlight.services.records import CreateResult

DOCUMENTS_QUERY = records.select_records(Document)
DOCUMENTS_PAGINATOR = Paginator(DOCUMENTS_QUERY, DocumentRead, sort_keys=("created_at", "id"), descending=True)


async def list_documents(connection: AsyncConnection, member: Member, *, page: PageRequest) -> Page[DocumentRead]:
    return await DOCUMENTS_PAGINATOR.fetch_page(connection, page, {"family_id": member.family_id})


async def get_document(connection: AsyncConnection, member: Member, *, document_id: UUID) -> DocumentRead:
    return await records.read_record(connection, member, DOCUMENTS_QUERY, DocumentRead, record_id=document_id)


async def create_document(session: AsyncSession, member: Member, *, body: DocumentCreate) -> CreateResult[DocumentRead]:
    file = await session.scalar(select(File).filter_by(id=parse_file_id(body.file_url), family_id=member.family_id))
    if file is None:
        raise UnknownFileError(field="file_url", file_id=parse_file_id(body.file_url))
    values = body.model_dump() | {"mime_type": file.mime_type, "size_bytes": file.size_bytes}
    document, is_created = await records.create_record(session, member, Document, values=values)
    return CreateResult(DocumentRead.model_validate(document), is_created)


async def update_document(
    session: AsyncSession, member: Member, *, document_id: UUID, body: DocumentPatch
) -> DocumentRead:
    document = await records.lock_editable_record(session, member, Document, record_id=document_id)
    await records.update_record(session, member, document, values=body.get_changed_values(), edited_at=body.updated_at)
    return DocumentRead.model_validate(document)


async def delete_document(session: AsyncSession, member: Member, *, document_id: UUID) -> None:
    await records.delete_record(session, member, Document, record_id=document_id)
