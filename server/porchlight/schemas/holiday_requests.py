from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, computed_field, field_validator

from porchlight.models.requests import RequestKind
from porchlight.schemas.base import Schema
from porchlight.schemas.fields import CalendarDate, constrain_text
from porchlight.schemas.requests import MAX_REQUEST_DAYS, RequestCreate, RequestRead
from porchlight.schemas.schedule_requests import SwapNight


class HolidayRequestCreate(RequestCreate):
    start_date: CalendarDate
    end_date: CalendarDate
    destination: Annotated[str, constrain_text(max_length=200)] | None = None

    @field_validator("end_date")
    @classmethod
    def validate_end_date(cls, end_date: date, info: ValidationInfo) -> date:
        start_date = info.data.get("start_date", end_date)
        if not 0 <= (end_date - start_date).days < MAX_REQUEST_DAYS:
            raise ValueError(f"must be on or after startDate, in a range of at most {MAX_REQUEST_DAYS} days")
        return end_date


class HolidayRequestRead(RequestRead):
    kind: Literal[RequestKind.HOLIDAY]
    end_date: date
    destination: str | None
    first_overlap_date: date | None = Field(description="The first date shared with another approved holiday.")

    @computed_field  # type: ignore[prop-decorator]
    @property
    def overlaps_approved_holiday(self) -> bool:
        return self.first_overlap_date is not None


class SwapDraft(Schema):
    child_ids: list[UUID]
    nights: list[SwapNight]


class SwapDraftList(Schema):
    items: list[SwapDraft]
