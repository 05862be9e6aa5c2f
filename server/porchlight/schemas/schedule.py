from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from porchlight.models.family import Home
from porchlight.schemas.base import Schema


class NightRead(Schema):
    """The night that begins on `date`. Siblings in different homes have one item per home."""

    date: date
    home: Home
    child_ids: list[UUID]


class HandoverRead(Schema):
    handover_at: datetime
    date: date
    time: str = Field(description="HH:MM in the family's time zone.")
    location: str | None
    from_home: Home
    to_home: Home
    child_ids: list[UUID]


class ScheduleRead(Schema):
    nights: list[NightRead]
    handovers: list[HandoverRead]


class NightCount(Schema):
    home_a: int
    home_b: int


class NightCountsRead(Schema):
    """The counts of children whose nights are identical throughout the year."""

    child_ids: list[UUID]
    total: NightCount
    months: list[NightCount] = Field(description="Twelve items, January first.")


class NightCountsList(Schema):
    items: list[NightCountsRead]
