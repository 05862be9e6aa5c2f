from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from porchlight.permissions import Area, Level, Member
from porchlight.routes.access import MemberAccess
from porchlight.routes.dependencies import PageParameters, ReadConnection, WriteSession
from porchlight.routes.responses import send_create_result
from porchlight.schemas.base import Page
from porchlight.schemas.documents import DocumentCreate, DocumentPatch, DocumentRead
from porchlight.services import documents

router = APIRouter(prefix="/documents", tags=["documents"])

Viewer = Annotated[Member, Depends(MemberAccess(Area.DOCUMENTS))]
Editor = Annotated[Member, Depends(MemberAccess(Area.DOCUMENTS, Level.EDIT))]


@router.get("")
async def list_documents(connection: ReadConnection, member: Viewer, page: PageParameters) -> Page[DocumentRead]:
    return await documents.list_documents(connection, member, page=page)


@router.post("", status_code=201)
async def create_document(
    body: DocumentCreate, member: Editor, session: WriteSession, response: Response
) -> DocumentRead:
    return send_create_result(response, await documents.create_document(session, member, body=body))


@router.get("/{document_id}")
async def get_document(document_id: UUID, connection: ReadConnection, member: Viewer) -> DocumentRead:
    return await documents.get_document(connection, member, document_id=document_id)


@router.patch("/{document_id}")
async def update_document(
    document_id: UUID, body: DocumentPatch, member: Editor, session: WriteSession
) -> DocumentRead:
    return await documents.update_document(session, member, document_id=document_id, body=body)


@router.delete("/{document_id}", status_code=204)
async def delete_document(document_id: UUID, member: Editor, session: WriteSession) -> None:
    await documents.delete_document(session, member, document_id=document_id)
