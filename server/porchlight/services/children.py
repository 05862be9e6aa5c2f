from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_date
from porchlight.errors import InvalidInputError
from porchlight.models.children import Child
from porchlight.permissions import Member
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.children import ChildCreate, ChildPatch, ChildRead
from porchlight.services import records
from porchlight.services.pagination import Paginator
from porchlight.services.records import CreateResult

CHILDREN_QUERY = records.select_records(Child)
CHILDREN_PAGINATOR = Paginator(CHILDREN_QUERY, ChildRead, sort_keys=("created_at", "id"))


async def list_children(connection: AsyncConnection, member: Member, *, page: PageRequest) -> Page[ChildRead]:
    return await CHILDREN_PAGINATOR.fetch_page(connection, page, {"family_id": member.family_id})


async def get_child(connection: AsyncConnection, member: Member, *, child_id: UUID) -> ChildRead:
    return await records.read_record(connection, member, CHILDREN_QUERY, ChildRead, record_id=child_id)


async def create_child(session: AsyncSession, member: Member, *, body: ChildCreate) -> CreateResult[ChildRead]:
    validate_birth_date(body.birth_date, time_zone=member.time_zone)
    child, is_created = await records.create_record(session, member, Child, values=body.model_dump())
    return CreateResult(ChildRead.model_validate(child), is_created)


async def update_child(session: AsyncSession, member: Member, *, child_id: UUID, body: ChildPatch) -> ChildRead:
    validate_birth_date(body.birth_date, time_zone=member.time_zone)
    child = await records.lock_editable_record(session, member, Child, record_id=child_id)
    await records.update_record(session, member, child, values=body.get_changed_values(), edited_at=body.updated_at)
    return ChildRead.model_validate(child)


async def delete_child(session: AsyncSession, member: Member, *, child_id: UUID) -> None:
    await records.delete_record(session, member, Child, record_id=child_id)


def validate_birth_date(birth_date: date | None, *, time_zone: str) -> None:
    # The phone's date can be one day ahead of the family's time zone.
    if birth_date is not None and birth_date > get_current_date(time_zone) + timedelta(days=1):
        raise InvalidInputError({"birthDate": "must not be in the future"})
