"""Summaries of the home schedule: the patterns in force and the nights per home."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.clock import get_current_date
from porchlight.models.family import Home
from porchlight.models.requests import ParentRequest, RequestKind, RequestStatus
from porchlight.permissions import Member
from porchlight.schemas.schedule import NightCount, NightCountsList, NightCountsRead
from porchlight.schemas.schedule_requests import ActivePatternList, ActivePatternRead, PatternRequestRead
from porchlight.services import records
from porchlight.services.schedule.resolver import CHILD_IDS_QUERY, load_schedules
from porchlight.services.schedule.rules import list_dates

APPROVED_PATTERNS_QUERY = (
    records.select_records(ParentRequest)
    .where(ParentRequest.kind == RequestKind.PATTERN, ParentRequest.status == RequestStatus.APPROVED)
    .order_by(ParentRequest.responded_at.desc(), ParentRequest.id.desc())
)


async def list_active_patterns(connection: AsyncConnection, member: Member) -> ActivePatternList:
    """Return the patterns that decide some night from today on, earliest start date first."""
    parameters = {"family_id": member.family_id}
    today = get_current_date(member.time_zone)
    # For each child, the first date from today on that the patterns visited so far, all approved later, cover.
    covered_from = dict.fromkeys(await connection.scalars(CHILD_IDS_QUERY, parameters), date.max)
    items = []
    for row in (await connection.execute(APPROVED_PATTERNS_QUERY, parameters)).mappings():
        pattern = PatternRequestRead.model_validate(dict(row))
        first_date = max(pattern.start_date, today)
        child_ids = [key for key, day in covered_from.items() if key in pattern.child_ids and first_date < day]
        if child_ids:
            items.append(ActivePatternRead(child_ids=child_ids, request=pattern))
            covered_from |= dict.fromkeys(child_ids, first_date)
    return ActivePatternList(items=sorted(items, key=lambda item: item.request.start_date))


async def count_nights(connection: AsyncConnection, member: Member, *, year: int) -> NightCountsList:
    dates = list_dates(date(year, 1, 1), date(year, 12, 31))
    schedules = await load_schedules(connection, family_id=member.family_id, start_date=dates[0], end_date=dates[-1])
    child_ids_by_homes: dict[tuple[Home | None, ...], list[UUID]] = defaultdict(list)
    for child_id, schedule in schedules.items():
        child_ids_by_homes[tuple(map(schedule.get_home, dates))].append(child_id)
    return NightCountsList(
        items=[
            NightCountsRead(
                child_ids=child_ids,
                total=count_homes(homes),
                months=[
                    count_homes([home for day, home in zip(dates, homes, strict=True) if day.month == month])
                    for month in range(1, 13)
                ],
            )
            for homes, child_ids in child_ids_by_homes.items()
            if any(homes)
        ]
    )


def count_homes(homes: Sequence[Home | None]) -> NightCount:
    return NightCount(home_a=homes.count(Home.A), home_b=homes.count(Home.B))
