from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from porchlight.permissions import Area, Level, Member
from porchlight.routes.access import MemberAccess
from porchlight.routes.dependencies import PageParameters, ReadConnection, WriteSession
from porchlight.routes.responses import send_create_result
from porchlight.schemas.base import Page
from porchlight.schemas.contacts import ContactCreate, ContactPatch, ContactRead
from porchlight.services import contacts

router = APIRouter(prefix="/contacts", tags=["contacts"])

Viewer = Annotated[Member, Depends(MemberAccess(Area.CONTACTS))]
Editor = Annotated[Member, Depends(MemberAccess(Area.CONTACTS, Level.EDIT))]


@router.get("")
async def list_contacts(connection: ReadConnection, member: Viewer, page: PageParameters) -> Page[ContactRead]:
    return await contacts.list_contacts(connection, member, page=page)


@router.post("", status_code=201)
async def create_contact(body: ContactCreate, member: Editor, session: WriteSession, response: Response) -> ContactRead:
    return send_create_result(response, await contacts.create_contact(session, member, body=body))


@router.get("/{contact_id}")
async def get_contact(contact_id: UUID, connection: ReadConnection, member: Viewer) -> ContactRead:
    return await contacts.get_contact(connection, member, contact_id=contact_id)


@router.patch("/{contact_id}")
async def update_contact(contact_id: UUID, body: ContactPatch, member: Editor, session: WriteSession) -> ContactRead:
    return await contacts.update_contact(session, member, contact_id=contact_id, body=body)


@router.delete("/{contact_id}", status_code=204)
async def delete_contact(contact_id: UUID, member: Editor, session: WriteSession) -> None:
    await contacts.delete_contact(session, member, contact_id=contact_id)
