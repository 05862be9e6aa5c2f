"""Expands events into the occurrences of a date range."""

from collections import defaultdict
from collections.abc import Iterator, Mapping
from datetime import date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel
from sqlalchemy import Date, Uuid, and_, bindparam, func, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from porchlight.database import Executor
from porchlight.models.events import Event, OccurrenceException, Repeat
from porchlight.permissions import Member
from porchlight.schemas.events import OccurrenceOverrides, OccurrenceRead
from porchlight.services.calendar.recurrence import DAY, Timing, WeeklySeries
from porchlight.services.records import select_records

# Both queries compare UTC dates with a range widened by one day on each side, and so return a superset.
RANGE_START = bindparam("range_start", type_=Date)
RANGE_END = bindparam("range_end", type_=Date)
REGULAR_DATE = Event.first_date + OccurrenceException.week_index * 7
IS_EVENT_IN_RANGE = and_(Event.last_date >= RANGE_START, Event.first_date <= RANGE_END)

EXCEPTION_VALUES = select(
    OccurrenceException.event_id,
    OccurrenceException.week_index,
    OccurrenceException.is_deleted,
    OccurrenceException.overrides,
)
# The exceptions of the weeks in the range, and those moved into it. With OR, this would join every exception's event.
EXCEPTIONS_QUERY = union_all(
    EXCEPTION_VALUES.join(Event, Event.id == OccurrenceException.event_id).where(
        Event.family_id == bindparam("family_id"),
        Event.repeat == Repeat.WEEKLY,
        IS_EVENT_IN_RANGE,
        REGULAR_DATE + 8 >= RANGE_START,
        REGULAR_DATE <= RANGE_END,
    ),
    EXCEPTION_VALUES.where(
        OccurrenceException.family_id == bindparam("family_id"),
        OccurrenceException.moved_last_date >= RANGE_START,
        OccurrenceException.moved_first_date <= RANGE_END,
    ),
)
EVENTS_QUERY = select_records(Event).where(IS_EVENT_IN_RANGE)
EVENTS_BY_ID_QUERY = select_records(Event).where(Event.id == func.any(bindparam("event_ids", type_=ARRAY(Uuid))))

# Attribute values by name. The overrides of a deleted occurrence are None.
Values = Mapping[Any, Any]
OverridesByWeek = Mapping[int, Values | None]


async def list_occurrences(
    executor: Executor, member: Member, *, start_date: date, end_date: date
) -> list[OccurrenceRead]:
    """Return the occurrences that overlap the inclusive range in the family's time zone, ordered by start."""
    parameters = {"family_id": member.family_id, "range_start": start_date - DAY, "range_end": end_date + DAY}
    overrides_by_event: defaultdict[UUID, dict[int, Values | None]] = defaultdict(dict)
    for row in await executor.execute(EXCEPTIONS_QUERY, parameters):
        overrides_by_event[row.event_id][row.week_index] = None if row.is_deleted else parse_overrides(row.overrides)
    events = list((await executor.execute(EVENTS_QUERY, parameters)).mappings())
    # An occurrence can be moved outside its series' range. As one statement, this would read all of a family's events.
    if missing_ids := overrides_by_event.keys() - {event["id"] for event in events}:
        events += (
            await executor.execute(EVENTS_BY_ID_QUERY, {**parameters, "event_ids": list(missing_ids)})
        ).mappings()

    period = Timing.from_dates(start_date, end_date, ZoneInfo(member.time_zone))
    entries = [
        entry for event in events for entry in expand_event(dict(event), overrides_by_event[event["id"]], period)
    ]
    entries.sort(key=lambda entry: (entry[0], not entry[1].all_day, entry[1].created_at))
    return [occurrence for _, occurrence in entries]


def expand_event(
    event: Values, overrides_by_week: OverridesByWeek, period: Timing
) -> Iterator[tuple[datetime, OccurrenceRead]]:
    """Yield each occurrence that overlaps `period`, with its wall-clock start."""
    first = Timing.from_values(event, period.zone)
    series = WeeklySeries(first, event["repeat_until"])
    if event["repeat"] is Repeat.NONE:
        if first.overlaps(period):
            yield first.start, build_occurrence(event, series, week_index=0, overrides={})
        return

    for week_index in {*series.list_week_indexes(period), *filter(series.has_week, overrides_by_week)}:
        overrides = overrides_by_week.get(week_index, {})
        if overrides is not None:
            timing = get_occurrence_timing(series, week_index=week_index, overrides=overrides)
            if timing.overlaps(period):
                yield timing.start, build_occurrence(event, series, week_index=week_index, overrides=overrides)


def get_occurrence_timing(series: WeeklySeries, *, week_index: int, overrides: Values) -> Timing:
    return Timing.from_values(overrides, series.first.zone) if "all_day" in overrides else series.get_timing(week_index)


def build_occurrence(event: Values, series: WeeklySeries, *, week_index: int, overrides: Values) -> OccurrenceRead:
    return OccurrenceRead.model_validate(
        {
            **event,
            **(series.get_timing(week_index).to_values() if week_index else {}),
            **overrides,
            "event_id": event["id"],
            "occurrence_date": series.get_date(week_index),
            "week_index": week_index,
            "overridden_fields": sorted(map(to_camel, overrides)),
        }
    )


def parse_overrides(stored_overrides: Values) -> dict[str, Any]:
    """Convert the JSON values of `OccurrenceException.overrides` to attribute values."""
    return OccurrenceOverrides.model_validate(stored_overrides).model_dump(exclude_unset=True)
