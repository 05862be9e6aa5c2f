"""Changes to one occurrence of a weekly series. The series' row lock serializes them."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import NotFoundError, StaleWriteError
from porchlight.models.audit import AuditAction
from porchlight.models.events import TIMING_FIELDS, Event, OccurrenceException, Repeat
from porchlight.permissions import Member
from porchlight.schemas.events import EventRead, OccurrencePatch, OccurrenceRead
from porchlight.services import records
from porchlight.services.calendar.occurrences import build_occurrence, parse_overrides
from porchlight.services.calendar.recurrence import Timing, WeeklySeries, parse_timing
from porchlight.services.child_references import require_added_children
from porchlight.services.history.audit import append_audit_entry, compute_changes, describe_record


@dataclass(frozen=True)
class LockedOccurrence:
    """`exception` is transient while the occurrence has no stored exception."""

    event: Event
    series: WeeklySeries
    exception: OccurrenceException

    def read(self) -> OccurrenceRead:
        return build_occurrence(
            EventRead.model_validate(self.event).model_dump(),
            self.series,
            week_index=self.exception.week_index,
            overrides=parse_overrides(self.exception.overrides),
        )

    def merge_timing(self, values: Mapping[str, Any]) -> Timing:
        return parse_timing(self.read().model_dump() | dict(values), self.series.first.zone)

    def override(self, values: Mapping[str, Any], *, edited_at: datetime) -> None:
        """`values` holds either all of TIMING_FIELDS or none."""
        exception = self.exception
        exception.overrides = exception.overrides | to_jsonable_python(values)
        exception.edit_times = exception.edit_times | dict.fromkeys(values, edited_at.isoformat())
        if "all_day" in values:
            exception.moved_first_date = values["start_date"] or values["start_at"].date()
            exception.moved_last_date = values["end_date"] or values["end_at"].date()

    def remove_overrides(self, names: Collection[str]) -> None:
        """`names` holds either all of TIMING_FIELDS or none."""
        exception = self.exception
        exception.overrides = {name: value for name, value in exception.overrides.items() if name not in names}
        exception.edit_times = {name: value for name, value in exception.edit_times.items() if name not in names}
        if "all_day" in names:
            exception.moved_first_date = exception.moved_last_date = None


async def update_occurrence(
    session: AsyncSession, member: Member, *, event_id: UUID, occurrence_date: date, body: OccurrencePatch
) -> OccurrenceRead:
    occurrence = await lock_occurrence(session, member, event_id=event_id, occurrence_date=occurrence_date)
    if occurrence.exception.is_deleted:
        raise NotFoundError(f"The occurrence of event {event_id} on {occurrence_date} is deleted.")

    old_values = occurrence.read().model_dump()
    values = body.get_changed_values()
    if TIMING_FIELDS & values.keys():
        values |= occurrence.merge_timing(values).to_values()
    changed_names = {name for name, value in values.items() if value != old_values[name]}
    if changed_names & TIMING_FIELDS:
        changed_names |= TIMING_FIELDS
    if not changed_names:
        return occurrence.read()

    changed_values = {name: values[name] for name in changed_names}
    edited_at = min(body.updated_at, get_current_time())
    reject_stale_overrides(occurrence.exception, names=changed_names, edited_at=edited_at)
    await require_added_children(session, family_id=member.family_id, old_values=old_values, new_values=changed_values)

    occurrence.override(changed_values, edited_at=edited_at)
    occurrence.event.updated_at = max(occurrence.event.updated_at, edited_at)
    await save_exception(session, member, occurrence, changes=compute_changes(old_values, changed_values))
    return occurrence.read()


async def reset_overrides(
    session: AsyncSession, member: Member, occurrence: LockedOccurrence, *, names: set[str], edited_at: datetime
) -> None:
    """Make the attributes in `names` follow the series again. Like an edit, this can be stale and is audited."""
    old_values = parse_overrides(occurrence.exception.overrides)
    overridden_names = names & old_values.keys()
    reject_stale_overrides(occurrence.exception, names=overridden_names, edited_at=edited_at)
    occurrence.remove_overrides(overridden_names)
    if changes := compute_changes(old_values, occurrence.read().model_dump(include=overridden_names)):
        await save_exception(session, member, occurrence, changes=changes)


async def set_occurrence_deleted(
    session: AsyncSession, member: Member, *, event_id: UUID, occurrence_date: date, is_deleted: bool
) -> None:
    """Delete or restore one occurrence. Repeating the call changes nothing."""
    occurrence = await lock_occurrence(session, member, event_id=event_id, occurrence_date=occurrence_date)
    await save_deletion_state(session, member, occurrence, is_deleted=is_deleted)


async def restore_week(session: AsyncSession, member: Member, *, event_id: UUID, week_index: int) -> None:
    """Unlike a date, `week_index` names the same occurrence after the series has moved."""
    event = await records.lock_editable_record(session, member, Event, record_id=event_id)
    series = build_series(event, ZoneInfo(member.time_zone))
    if event.repeat is not Repeat.WEEKLY or not series.has_week(week_index):
        raise NotFoundError(f"Event {event_id} is not a series with an occurrence in week {week_index}.")
    occurrence = await load_occurrence(session, event, series, week_index=week_index)
    await save_deletion_state(session, member, occurrence, is_deleted=False)


async def save_deletion_state(
    session: AsyncSession, member: Member, occurrence: LockedOccurrence, *, is_deleted: bool
) -> None:
    """The audit entry has `weekIndex`, so that the occurrence can be restored from it."""
    exception = occurrence.exception
    if exception.is_deleted == is_deleted:
        return
    exception.is_deleted = is_deleted
    exception.deleted_at = get_current_time() if is_deleted else None
    exception.deleted_by = member.user_id if is_deleted else None
    changes = compute_changes({"is_deleted": not is_deleted}, {"is_deleted": is_deleted})
    changes["weekIndex"] = {"from": exception.week_index, "to": exception.week_index}
    await save_exception(session, member, occurrence, changes=changes)


async def lock_occurrence(
    session: AsyncSession, member: Member, *, event_id: UUID, occurrence_date: date
) -> LockedOccurrence:
    event = await records.lock_editable_record(session, member, Event, record_id=event_id)
    series = build_series(event, ZoneInfo(member.time_zone))
    week_index = series.find_week_index(occurrence_date) if event.repeat is Repeat.WEEKLY else None
    if week_index is None:
        raise NotFoundError(f"Event {event_id} is not a series with an occurrence on {occurrence_date}.")
    return await load_occurrence(session, event, series, week_index=week_index)


async def load_occurrence(
    session: AsyncSession, event: Event, series: WeeklySeries, *, week_index: int
) -> LockedOccurrence:
    exception = await session.get(OccurrenceException, (event.id, week_index)) or OccurrenceException(
        event_id=event.id,
        week_index=week_index,
        family_id=event.family_id,
        is_deleted=False,
        overrides={},
        edit_times={},
    )
    return LockedOccurrence(event, series, exception)


def build_series(event: Event, zone: ZoneInfo) -> WeeklySeries:
    timing_values = {name: getattr(event, name) for name in TIMING_FIELDS}
    return WeeklySeries(Timing.from_values(timing_values, zone), event.repeat_until)


def reject_stale_overrides(exception: OccurrenceException, *, names: set[str], edited_at: datetime) -> None:
    conflicts = {
        to_camel(name): exception.overrides[name]
        for name, edit_time in exception.edit_times.items()
        if name in names and datetime.fromisoformat(edit_time) > edited_at
    }
    if conflicts:
        raise StaleWriteError(conflicts, updated_at=max(map(datetime.fromisoformat, exception.edit_times.values())))


async def save_exception(
    session: AsyncSession, member: Member, occurrence: LockedOccurrence, *, changes: dict[str, Any]
) -> None:
    """The audit entry belongs to the series, and its `occurrenceDate` names the occurrence.

    It has no `edited_at`, so it never makes an edit of the series stale.
    """
    session.add(occurrence.exception)
    occurrence_date = occurrence.series.get_date(occurrence.exception.week_index)
    await append_audit_entry(
        session,
        describe_record(occurrence.event),
        actor_id=member.user_id,
        action=AuditAction.UPDATED,
        changes={"occurrenceDate": {"from": occurrence_date, "to": occurrence_date}, **changes},
    )
