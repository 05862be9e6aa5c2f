"""Builds the ICS document of a subscription. It omits notes, because a third party stores it."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from babel.lists import format_list
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.clock import get_current_date, get_current_time
from porchlight.models.family import Home
from porchlight.permissions import Area, Member
from porchlight.schemas.events import OccurrenceRead
from porchlight.schemas.schedule import HandoverRead
from porchlight.services.calendar.date_range import MAX_RANGE_DAYS, get_calendar
from porchlight.services.calendar.feeds import resolve_subscriber
from porchlight.services.calendar.ics import IcsEvent, serialize_calendar
from porchlight.services.family.details import get_family

CALENDAR_NAME = "Porchlight"
PAST_DAYS = 34
HANDOVER_DURATION = timedelta(minutes=15)


@dataclass(frozen=True)
class FamilyLabels:
    homes: Mapping[str, str]
    children: Mapping[UUID, str]

    def format_children(self, child_ids: list[UUID]) -> str:
        return format_list([name for child_id, name in self.children.items() if child_id in child_ids], locale="en_GB")


async def render_feed(connection: AsyncConnection, *, token: str) -> str:
    member = await resolve_subscriber(connection, token=token)
    # A calendar app keeps its copy after an error response, whereas an empty document clears it.
    events = await list_feed_events(connection, member) if member.can_view(Area.CALENDAR) else []
    return serialize_calendar(events, name=CALENDAR_NAME, generated_at=get_current_time())


async def list_feed_events(connection: AsyncConnection, member: Member) -> list[IcsEvent]:
    start_date = get_current_date(member.time_zone) - timedelta(days=PAST_DAYS)
    end_date = start_date + timedelta(days=MAX_RANGE_DAYS - 1)
    calendar = await get_calendar(connection, member, start_date=start_date, end_date=end_date)
    labels = await load_labels(connection, member)
    return [
        *(convert_occurrence(occurrence, labels) for occurrence in calendar.occurrences),
        *(convert_handover(handover, labels) for handover in calendar.handovers),
    ]


async def load_labels(connection: AsyncConnection, member: Member) -> FamilyLabels:
    family = await get_family(connection, member)
    return FamilyLabels(
        homes={Home.A: family.home_a_label, Home.B: family.home_b_label},
        children={child.id: child.name for child in family.children},
    )


def convert_occurrence(occurrence: OccurrenceRead, labels: FamilyLabels) -> IcsEvent:
    start = occurrence.start_at or occurrence.start_date
    end = occurrence.end_date + timedelta(days=1) if occurrence.end_date else occurrence.end_at
    assert start is not None
    assert end is not None
    details = [labels.format_children(occurrence.child_ids), labels.homes.get(occurrence.home)]
    return IcsEvent(
        uid=f"{occurrence.event_id}-{occurrence.week_index}@porchlight",
        start=start,
        end=end,
        summary=occurrence.title,
        description=" · ".join(filter(None, details)),
    )


def convert_handover(handover: HandoverRead, labels: FamilyLabels) -> IcsEvent:
    # A child has at most one handover a day, so the date and any one of its children identify it.
    return IcsEvent(
        uid=f"handover-{handover.date}-{min(handover.child_ids)}@porchlight",
        start=handover.handover_at,
        end=handover.handover_at + HANDOVER_DURATION,
        summary=f"Handover: {labels.format_children(handover.child_ids)} to {labels.homes[handover.to_home]}",
        location=handover.location,
    )
