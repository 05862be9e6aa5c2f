from contextlib import nullcontext
from itertools import product
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import InvalidInputError
from porchlight.models.children import Child
from porchlight.models.timeline import TimelineEntry
from porchlight.permissions import Member
from porchlight.schemas.base import Page
from porchlight.schemas.timeline import TimelineEntryCreate, TimelineEntryPatch, TimelineEntryRead, TimelinePageRequest
from porchlight.services import records
from porchlight.services.pagination import Paginator
from porchlight.services.query_plans import force_custom_plans
from porchlight.services.records import CreateResult

DELETED_CHILD_IDS = select(Child.id).where(Child.family_id == bindparam("family_id"), Child.deleted_at.is_not(None))
ENTRIES_QUERY = records.select_records(TimelineEntry).where(TimelineEntry.child_id.not_in(DELETED_CHILD_IDS))


def build_paginator(*, has_child: bool, has_category: bool) -> Paginator[TimelineEntryRead]:
    query = ENTRIES_QUERY
    if has_child:
        query = query.where(TimelineEntry.child_id == bindparam("child_id"))
    if has_category:
        query = query.where(TimelineEntry.category == bindparam("category"))
    return Paginator(query, TimelineEntryRead, sort_keys=("created_at", "id"), descending=True)


# One statement for each combination of filters, so that each is planned with its own index.
PAGINATORS = {
    (has_child, has_category): build_paginator(has_child=has_child, has_category=has_category)
    for has_child, has_category in product((False, True), repeat=2)
}


async def list_entries(
    connection: AsyncConnection, member: Member, *, page: TimelinePageRequest
) -> Page[TimelineEntryRead]:
    paginator = PAGINATORS[page.child_id is not None, page.category is not None]
    parameters = {"family_id": member.family_id, "child_id": page.child_id, "category": page.category}
    # The generic plan expects few entries in a category, and so sorts all of them.
    async with force_custom_plans(connection) if page.category else nullcontext():
        return await paginator.fetch_page(connection, page, parameters)


async def get_entry(connection: AsyncConnection, member: Member, *, entry_id: UUID) -> TimelineEntryRead:
    return await records.read_record(connection, member, ENTRIES_QUERY, TimelineEntryRead, record_id=entry_id)


async def create_entry(
    session: AsyncSession, member: Member, *, body: TimelineEntryCreate
) -> CreateResult[TimelineEntryRead]:
    entry, is_created = await records.create_record(session, member, TimelineEntry, values=body.model_dump())
    require_content(entry)
    return CreateResult(TimelineEntryRead.model_validate(entry), is_created)


async def update_entry(
    session: AsyncSession, member: Member, *, entry_id: UUID, body: TimelineEntryPatch
) -> TimelineEntryRead:
    entry = await records.lock_editable_record(session, member, TimelineEntry, record_id=entry_id)
    values = body.get_changed_values()
    if any(value != getattr(entry, name) for name, value in values.items()):
        entry.edited_at = get_current_time()
    await records.update_record(session, member, entry, values=values, edited_at=body.updated_at)
    require_content(entry)
    return TimelineEntryRead.model_validate(entry)


async def delete_entry(session: AsyncSession, member: Member, *, entry_id: UUID) -> None:
    await records.delete_record(session, member, TimelineEntry, record_id=entry_id)


def require_content(entry: TimelineEntry) -> None:
    if not entry.body and not entry.photo_urls:
        raise InvalidInputError({"body": "must not be empty when photoUrls is empty"})
