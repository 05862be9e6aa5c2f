"""Loads a family's approved requests and resolves them for a date range."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, or_, select

from porchlight.database import Executor
from porchlight.models.children import Child
from porchlight.models.family import Home
from porchlight.models.requests import ParentRequest, RequestKind, RequestStatus
from porchlight.schemas.schedule import ScheduleRead
from porchlight.schemas.schedule_requests import PatternHandoverOverride, SwapHandoverOverride, SwapNight
from porchlight.services.schedule.rules import (
    ONE_DAY,
    Adjustment,
    ChildSchedule,
    Pattern,
    list_dates,
    list_handovers,
    list_nights,
)

CHILD_IDS_QUERY = (
    select(Child.id)
    .where(Child.family_id == bindparam("family_id"), Child.deleted_at.is_(None))
    .order_by(Child.created_at, Child.id)
)

APPROVED_REQUESTS_QUERY = (
    select(
        ParentRequest.id,
        ParentRequest.kind,
        ParentRequest.requester_home,
        ParentRequest.child_ids,
        ParentRequest.start_date,
        ParentRequest.end_date,
        ParentRequest.home_sequence,
        ParentRequest.handover_time,
        ParentRequest.nights,
        ParentRequest.handover_overrides,
        # The same on every row. It saves the calendar and the dashboard a statement.
        func.array(CHILD_IDS_QUERY.scalar_subquery()).label("family_child_ids"),
    )
    .where(
        ParentRequest.family_id == bindparam("family_id"),
        ParentRequest.status == RequestStatus.APPROVED,
        ParentRequest.start_date <= bindparam("end_date"),
        or_(ParentRequest.end_date.is_(None), ParentRequest.end_date >= bindparam("start_date")),
    )
    .order_by(ParentRequest.responded_at, ParentRequest.id)
)


async def resolve_schedule(
    executor: Executor, *, family_id: UUID, time_zone: str, start_date: date, end_date: date
) -> ScheduleRead:
    """Return the nights and handovers from `start_date` to `end_date`, both inclusive."""
    # A handover on `start_date` depends on the night before.
    schedules = await load_schedules(executor, family_id=family_id, start_date=start_date - ONE_DAY, end_date=end_date)
    dates = list_dates(start_date, end_date)
    return ScheduleRead(
        nights=list_nights(schedules, dates), handovers=list_handovers(schedules, dates, time_zone=time_zone)
    )


async def load_schedules(
    executor: Executor, *, family_id: UUID, start_date: date, end_date: date, excluded_request_id: UUID | None = None
) -> dict[UUID, ChildSchedule]:
    """Return schedules by child id, valid within the date range. The result is empty if no request affects it."""
    parameters = {"family_id": family_id, "start_date": start_date, "end_date": end_date}
    rows = (await executor.execute(APPROVED_REQUESTS_QUERY, parameters)).all()
    rules = [build_rule(row) for row in rows if row.id != excluded_request_id]
    return {child_id: ChildSchedule(child_id, rules) for child_id in rows[0].family_child_ids} if rows else {}


def build_rule(row: Row[*tuple[Any, ...]]) -> Pattern | Adjustment:
    if row.kind is RequestKind.HOLIDAY:
        # The children come back on the end date, so its night is not part of the holiday.
        dates = list_dates(row.start_date, row.end_date - ONE_DAY)
        return Adjustment(child_ids=row.child_ids, homes=dict.fromkeys(dates, row.requester_home))
    if row.kind is RequestKind.SWAP:
        return Adjustment(
            child_ids=row.child_ids,
            homes={night.date: night.home for night in map(SwapNight.model_validate, row.nights)},
            handover_overrides={
                override.date: override for override in map(SwapHandoverOverride.model_validate, row.handover_overrides)
            },
        )
    return Pattern(
        child_ids=row.child_ids,
        start_date=row.start_date,
        homes=[Home(letter) for letter in row.home_sequence],
        handover_time=row.handover_time,
        handover_overrides={
            override.day_index: override
            for override in map(PatternHandoverOverride.model_validate, row.handover_overrides)
        },
    )
