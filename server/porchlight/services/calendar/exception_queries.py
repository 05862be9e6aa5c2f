"""SQL for lists of single occurrences across series. The expressions take the parameter `time_zone`."""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Date, DateTime, SQLColumnExpression, bindparam, case, cast, func, or_

from porchlight.models.events import Event, OccurrenceException, Repeat
from porchlight.services.records import select_records

OVERRIDES = OccurrenceException.overrides


def build_local_date(start_date: SQLColumnExpression[Any], start_at: SQLColumnExpression[Any]) -> ColumnElement[date]:
    return func.coalesce(start_date, cast(func.timezone(bindparam("time_zone"), start_at), Date))


EVENT_START_DATE = build_local_date(Event.start_date, Event.start_at)
# The date on which the series puts the occurrence. It names the occurrence in paths.
OCCURRENCE_DATE = EVENT_START_DATE + OccurrenceException.week_index * 7
# Differs from OCCURRENCE_DATE if the occurrence was moved.
OCCURRENCE_START_DATE = func.coalesce(
    build_local_date(
        cast(OVERRIDES["start_date"].as_string(), Date),
        cast(OVERRIDES["start_at"].as_string(), DateTime(timezone=True)),
    ),
    OCCURRENCE_DATE,
)
OCCURRENCE_TITLE = func.coalesce(OVERRIDES["title"].as_string(), Event.title)
# An override of null removes the series' notes.
OCCURRENCE_NOTES = case((OVERRIDES.has_key("notes"), OVERRIDES["notes"].as_string()), else_=Event.notes)

# A row for each exception whose week is part of a series that is not deleted. It takes the parameter `family_id`.
SERIES_EXCEPTIONS_QUERY = select_records(Event).where(
    OccurrenceException.family_id == bindparam("family_id"),
    OccurrenceException.event_id == Event.id,
    Event.repeat == Repeat.WEEKLY,
    or_(Event.repeat_until.is_(None), Event.repeat_until >= OCCURRENCE_DATE),
)
