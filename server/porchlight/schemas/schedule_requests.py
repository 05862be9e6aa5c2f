from datetime import date
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, RootModel, StringConstraints, model_validator

from porchlight.models.family import Home
from porchlight.models.requests import RequestKind
from porchlight.schemas.base import Schema
from porchlight.schemas.fields import CalendarDate, ChildIds, constrain_text
from porchlight.schemas.requests import MAX_REQUEST_DAYS, RequestCreate, RequestRead
from porchlight.schemas.schedule import NightRead

MAX_CYCLE_WEEKS = 8

HomeSequence = Annotated[str, StringConstraints(pattern=rf"^([AB]{{7}}){{1,{MAX_CYCLE_WEEKS}}}$")]
WallClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class HandoverOverride(Schema):
    """A null field keeps the value that applies without this override. An empty `location` removes the location."""

    time: WallClockTime | None = None
    location: Annotated[str, constrain_text(max_length=200)] | None = None

    @model_validator(mode="after")
    def require_time_or_location(self) -> Self:
        if self.time is None and self.location is None:
            raise ValueError("must have a time or a location")
        return self


class PatternHandoverOverride(HandoverOverride):
    day_index: Annotated[int, Field(ge=0)]


class SwapHandoverOverride(HandoverOverride):
    date: CalendarDate


class SwapNight(Schema):
    date: CalendarDate
    home: Home


class ScheduleChangeCreate(RequestCreate):
    child_ids: Annotated[ChildIds, Field(min_length=1)]


class PatternRequestCreate(ScheduleChangeCreate):
    kind: Literal[RequestKind.PATTERN]
    home_sequence: HomeSequence = Field(description="Index 0 is the Monday on or before `startDate`.")
    start_date: CalendarDate
    handover_time: WallClockTime
    handover_overrides: list[PatternHandoverOverride] = Field(default_factory=list, max_length=MAX_CYCLE_WEEKS * 7)

    @model_validator(mode="after")
    def validate_day_indexes(self) -> Self:
        day_indexes = [override.day_index for override in self.handover_overrides]
        if len(set(day_indexes)) < len(day_indexes) or max(day_indexes, default=0) >= len(self.home_sequence):
            raise ValueError("each dayIndex of handoverOverrides must be unique and an index of homeSequence")
        return self


class SwapRequestCreate(ScheduleChangeCreate):
    kind: Literal[RequestKind.SWAP]
    nights: list[SwapNight] = Field(default_factory=list, max_length=MAX_REQUEST_DAYS)
    handover_overrides: list[SwapHandoverOverride] = Field(default_factory=list, max_length=MAX_REQUEST_DAYS)

    def list_dates(self) -> list[date]:
        return [night.date for night in self.nights] + [override.date for override in self.handover_overrides]

    @model_validator(mode="after")
    def validate_dates(self) -> Self:
        dates = self.list_dates()
        if not dates:
            raise ValueError("nights and handoverOverrides must not both be empty")
        if (max(dates) - min(dates)).days >= MAX_REQUEST_DAYS:
            raise ValueError(f"all dates must be in a range of at most {MAX_REQUEST_DAYS} days")
        if any(len({item.date for item in items}) < len(items) for items in (self.nights, self.handover_overrides)):
            raise ValueError("a date must occur at most once in nights and once in handoverOverrides")
        return self


class PatternRequestRead(RequestRead):
    kind: Literal[RequestKind.PATTERN]
    home_sequence: str
    handover_time: str
    handover_overrides: list[PatternHandoverOverride]


class SwapRequestRead(RequestRead):
    kind: Literal[RequestKind.SWAP]
    end_date: date
    nights: list[SwapNight]
    handover_overrides: list[SwapHandoverOverride]
    previous_nights: list[NightRead] | None = Field(description="Once approved: the nights that the swap replaced.")


ScheduleRequestCreate = Annotated[PatternRequestCreate | SwapRequestCreate, Field(discriminator="kind")]


class ScheduleRequestRead(RootModel[PatternRequestRead | SwapRequestRead]):
    root: PatternRequestRead | SwapRequestRead = Field(discriminator="kind")


class ActivePatternRead(Schema):
    """A pattern that is in force today or will be later, with the children for whom that holds."""

    child_ids: list[UUID]
    request: PatternRequestRead


class ActivePatternList(Schema):
    items: list[ActivePatternRead]
