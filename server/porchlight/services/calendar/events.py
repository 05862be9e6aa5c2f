from collections.abc import Mapping
from dataclasses import replace
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.errors import ActionForbiddenError
from porchlight.models.events import REPEAT_FIELDS, TIMING_FIELDS, Event, Repeat
from porchlight.permissions import Member
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.events import EventCreate, EventPatch, EventRead
from porchlight.services import records
from porchlight.services.calendar.occurrence_exceptions import (
    LockedOccurrence,
    build_series,
    load_occurrence,
    reset_overrides,
)
from porchlight.services.calendar.recurrence import WEEK, WeeklySeries, parse_timing
from porchlight.services.pagination import Paginator
from porchlight.services.records import CreateResult

EVENTS_QUERY = records.select_records(Event)
EVENTS_PAGINATOR = Paginator(EVENTS_QUERY, EventRead, sort_keys=("created_at", "id"), descending=True)

HOLIDAY_READ_ONLY_FIELDS = TIMING_FIELDS | REPEAT_FIELDS | {"child_ids"}


async def list_events(connection: AsyncConnection, member: Member, *, page: PageRequest) -> Page[EventRead]:
    return await EVENTS_PAGINATOR.fetch_page(connection, page, {"family_id": member.family_id})


async def get_event(connection: AsyncConnection, member: Member, *, event_id: UUID) -> EventRead:
    return await records.read_record(connection, member, EVENTS_QUERY, EventRead, record_id=event_id)


async def create_event(session: AsyncSession, member: Member, *, body: EventCreate) -> CreateResult[EventRead]:
    values = body.model_dump()
    values |= normalize_recurrence(values, ZoneInfo(member.time_zone))
    event, is_created = await records.create_record(session, member, Event, values=values)
    return CreateResult(EventRead.model_validate(event), is_created)


async def update_event(session: AsyncSession, member: Member, *, event_id: UUID, body: EventPatch) -> EventRead:
    event = await records.lock_editable_record(session, member, Event, record_id=event_id)
    zone = ZoneInfo(member.time_zone)
    values = body.get_changed_values()
    origin = None
    if body.week_index is not None and event.repeat is Repeat.WEEKLY:
        origin = await load_occurrence(session, event, build_series(event, zone), week_index=body.week_index)
        values |= shift_series(origin, values)
    edited_names = set(values)
    if (TIMING_FIELDS | REPEAT_FIELDS) & values.keys():
        values |= normalize_recurrence(EventRead.model_validate(event).model_dump() | values, zone)
    reject_holiday_changes(event, values)
    await records.update_record(session, member, event, values=values, edited_at=body.updated_at)
    if origin is not None:
        # An override would hide the edit on the very occurrence from which it was made.
        origin = replace(origin, series=build_series(event, zone))
        await reset_overrides(session, member, origin, names=edited_names, edited_at=body.updated_at)
    return EventRead.model_validate(event)


async def delete_event(session: AsyncSession, member: Member, *, event_id: UUID) -> None:
    await records.delete_record(session, member, Event, record_id=event_id)


def normalize_recurrence(values: Mapping[str, Any], zone: ZoneInfo) -> dict[str, Any]:
    """Validate a whole event's `values` and return its timing and `repeat_until`, with the unused ones cleared."""
    timing = parse_timing(values, zone)
    is_weekly = values["repeat"] is Repeat.WEEKLY
    if is_weekly:
        WeeklySeries(timing, values["repeat_until"]).validate()
    return {**timing.to_values(), "repeat_until": values["repeat_until"] if is_weekly else None}


def shift_series(origin: LockedOccurrence, values: Mapping[str, Any]) -> dict[str, Any]:
    """Translate the timing that `values` gives to `origin` into the timing of the first occurrence."""
    if not TIMING_FIELDS & values.keys():
        return {}
    return origin.merge_timing(values).shift(-origin.exception.week_index * WEEK).to_values()


def reject_holiday_changes(event: Event, values: Mapping[str, Any]) -> None:
    is_changed = any(values[name] != getattr(event, name) for name in HOLIDAY_READ_ONLY_FIELDS & values.keys())
    if event.source_request_id is not None and is_changed:
        raise ActionForbiddenError(f"Event {event.id} has a sourceRequestId; dates and children are read-only.")
