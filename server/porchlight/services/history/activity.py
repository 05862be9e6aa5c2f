"""Reads the change history. No operation changes it."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.database import Executor
from porchlight.errors import NotFoundError
from porchlight.models.audit import AuditEntry
from porchlight.permissions import Audience, Member
from porchlight.schemas.activity import ActivityEntryRead, ActivityPageRequest
from porchlight.schemas.base import Page
from porchlight.services.filters import VISIBLE_AREAS
from porchlight.services.pagination import Paginator

ENTRIES_QUERY = select(*(AuditEntry.__table__.c[name] for name in ActivityEntryRead.model_fields)).where(
    AuditEntry.family_id == bindparam("family_id"),
    or_(AuditEntry.area.is_(None), AuditEntry.area == any_(VISIBLE_AREAS)),
    AuditEntry.audience == any_(bindparam("audiences", type_=ARRAY(Text()))),
)
SORT_KEYS = ("created_at", "id")
FAMILY_PAGINATOR = Paginator(ENTRIES_QUERY, ActivityEntryRead, sort_keys=SORT_KEYS, descending=True)
RECORD_PAGINATOR = Paginator(
    ENTRIES_QUERY.where(AuditEntry.record_id == bindparam("record_id")),
    ActivityEntryRead,
    sort_keys=SORT_KEYS,
    descending=True,
)


def build_entry_parameters(member: Member) -> dict[str, Any]:
    """Return the parameters of ENTRIES_QUERY. The current permissions apply, not those at the time of the change."""
    return {
        "family_id": member.family_id,
        "visible_areas": member.list_visible_areas(),
        "audiences": [audience for audience in Audience if member.can_view(None, audience)],
    }


async def list_entries(
    connection: AsyncConnection, member: Member, *, page: ActivityPageRequest
) -> Page[ActivityEntryRead]:
    paginator = FAMILY_PAGINATOR if page.record_id is None else RECORD_PAGINATOR
    return await paginator.fetch_page(connection, page, build_entry_parameters(member) | {"record_id": page.record_id})


async def get_entry(executor: Executor, member: Member, *, entry_id: UUID) -> ActivityEntryRead:
    result = await executor.execute(ENTRIES_QUERY.where(AuditEntry.id == entry_id), build_entry_parameters(member))
    if (row := result.first()) is None:
        raise NotFoundError(f"Activity entry {entry_id} does not exist.")
    return ActivityEntryRead.model_validate(row)
