from datetime import date, datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from porchlight.models.events import EventHome, Repeat
from porchlight.schemas.base import RecordCreate, RecordPatch, RecordRead, Schema, allow_omission
from porchlight.schemas.fields import CalendarDate, ChildIds, Instant, LongText, Title

# More than the number of weeks between the earliest and the latest accepted date.
MAX_WEEK_INDEX = 16_000


class EventOptionalFields(Schema):
    start_at: Instant | None = None
    end_at: Instant | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    notes: LongText | None = None


class EventCreate(RecordCreate, EventOptionalFields):
    title: Title
    all_day: bool = False
    home: EventHome = EventHome.NONE
    child_ids: ChildIds = Field(default_factory=list)
    repeat: Repeat = Repeat.NONE
    repeat_until: CalendarDate | None = None


class OccurrenceOverrides(EventOptionalFields):
    title: Title = allow_omission()
    all_day: bool = allow_omission()
    home: EventHome = allow_omission()
    child_ids: ChildIds = allow_omission()


class OccurrencePatch(RecordPatch, OccurrenceOverrides):
    pass


class EventPatch(OccurrencePatch):
    repeat: Repeat = allow_omission()
    repeat_until: CalendarDate | None = None
    week_index: int | None = Field(
        default=None,
        ge=0,
        le=MAX_WEEK_INDEX,
        description="The occurrence from which a series is edited. The timing fields then describe that occurrence, "
        "and every other week follows it.",
    )

    def get_changed_values(self) -> dict[str, Any]:
        return {name: value for name, value in super().get_changed_values().items() if name != "week_index"}


class EventRead(RecordRead):
    title: str
    all_day: bool
    start_at: datetime | None
    end_at: datetime | None
    start_date: date | None
    end_date: date | None
    home: EventHome
    child_ids: list[UUID]
    notes: str | None
    repeat: Repeat
    repeat_until: date | None
    source_request_id: UUID | None


class OccurrenceRead(EventRead):
    event_id: UUID
    occurrence_date: date = Field(description="The date in the family's time zone on which the series puts it.")
    week_index: int
    overridden_fields: list[str] = Field(description="The fields that differ from the series.")
