from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.models.contacts import Contact
from porchlight.permissions import Member
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.contacts import ContactCreate, ContactPatch, ContactRead
from porchlight.services import records
from porchlight.services.pagination import Paginator
from porchlight.services.records import CreateResult

CONTACTS_QUERY = records.select_records(Contact)
CONTACTS_PAGINATOR = Paginator(CONTACTS_QUERY, ContactRead, sort_keys=("name", "id"))


async def list_contacts(connection: AsyncConnection, member: Member, *, page: PageRequest) -> Page[ContactRead]:
    return await CONTACTS_PAGINATOR.fetch_page(connection, page, {"family_id": member.family_id})


async def get_contact(connection: AsyncConnection, member: Member, *, contact_id: UUID) -> ContactRead:
    return await records.read_record(connection, member, CONTACTS_QUERY, ContactRead, record_id=contact_id)


async def create_contact(session: AsyncSession, member: Member, *, body: ContactCreate) -> CreateResult[ContactRead]:
    contact, is_created = await records.create_record(session, member, Contact, values=body.model_dump())
    return CreateResult(ContactRead.model_validate(contact), is_created)


async def update_contact(session: AsyncSession, member: Member, *, contact_id: UUID, body: ContactPatch) -> ContactRead:
    contact = await records.lock_editable_record(session, member, Contact, record_id=contact_id)
    await records.update_record(session, member, contact, values=body.get_changed_values(), edited_at=body.updated_at)
    return ContactRead.model_validate(contact)


async def delete_contact(session: AsyncSession, member: Member, *, contact_id: UUID) -> None:
    await records.delete_record(session, member, Contact, record_id=contact_id)
