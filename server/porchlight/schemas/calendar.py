from datetime import date, datetime
from uuid import UUID

from porchlight.schemas.base import Schema
from porchlight.schemas.events import OccurrenceRead
from porchlight.schemas.schedule import ScheduleRead


class PublicHolidayRead(Schema):
    date: date
    name: str
    local_name: str


class BirthdayRead(Schema):
    date: date
    child_id: UUID
    age: int


class CalendarRead(ScheduleRead):
    occurrences: list[OccurrenceRead]
    birthdays: list[BirthdayRead]
    public_holidays: list[PublicHolidayRead]


class CalendarFeedCreated(Schema):
    url: str


class CalendarFeedStatus(Schema):
    """`created_at` is None while the member has no feed."""

    created_at: datetime | None = None
    last_used_at: datetime | None = None
