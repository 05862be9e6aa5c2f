"""The calendar of an export, month by month. A series can be endless, so it ends with next year."""

from collections.abc import AsyncIterator
from datetime import date, datetime
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import Date, cast, func
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_date
from porchlight.dates import add_months
from porchlight.models.events import Event
from porchlight.permissions import Member
from porchlight.schemas.events import OccurrenceRead
from porchlight.schemas.family import FamilyRead
from porchlight.schemas.schedule import HandoverRead
from porchlight.services.calendar.occurrences import list_occurrences
from porchlight.services.calendar.recurrence import DAY, Timing
from porchlight.services.export.tables import select_readable_records, stream_rows
from porchlight.services.schedule.resolver import resolve_schedule


class CalendarItem(NamedTuple):
    """It has either an occurrence or a handover."""

    start: datetime
    occurrence: OccurrenceRead | None = None
    handover: HandoverRead | None = None


def build_calendar_values(session: AsyncSession, member: Member, family: FamilyRead) -> dict[str, Any]:
    first_date = date(family.created_at.year, 1, 1)
    last_date = date(get_current_date(member.time_zone).year + 1, 12, 31)
    start_date = func.coalesce(Event.start_date, cast(func.timezone(member.time_zone, Event.start_at), Date))
    other_events = select_readable_records(Event, member).where(~start_date.between(first_date, last_date))
    return {
        "months": iterate_months(session, member, first_date=first_date, last_date=last_date),
        "other_events": stream_rows(session, other_events.order_by(None).order_by(start_date)),
    }


async def iterate_months(
    session: AsyncSession, member: Member, *, first_date: date, last_date: date
) -> AsyncIterator[tuple[date, list[CalendarItem]]]:
    """Yield the first date and the items of each month that has any."""
    zone = ZoneInfo(member.time_zone)
    month = first_date
    while month <= last_date:
        next_month = add_months(month, 1)
        dates = {"start_date": month, "end_date": next_month - DAY}
        schedule = await resolve_schedule(session, family_id=member.family_id, time_zone=member.time_zone, **dates)
        items = [
            CalendarItem(Timing.from_values(dict(occurrence), zone).start, occurrence=occurrence)
            for occurrence in await list_occurrences(session, member, **dates)
        ] + [
            CalendarItem(handover.handover_at.astimezone(zone).replace(tzinfo=None), handover=handover)
            for handover in schedule.handovers
        ]
        if items:
            yield month, sorted(items, key=lambda item: item.start)
        month = next_month
