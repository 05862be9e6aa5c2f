from datetime import date

from porchlight.schemas.base import Schema
from porchlight.schemas.calendar import CalendarRead
from porchlight.schemas.holiday_requests import HolidayRequestRead
from porchlight.schemas.money import Balance
from porchlight.schemas.schedule_requests import PatternRequestRead, SwapRequestRead
from porchlight.schemas.timeline import TimelineEntryRead


class DashboardRead(Schema):
    """A part that the caller may not see is null or empty."""

    today: date
    calendar: CalendarRead | None = None
    pending_requests: list[HolidayRequestRead | PatternRequestRead | SwapRequestRead]
    latest_timeline_entries: list[TimelineEntryRead] | None = None
    unread_message_count: int
    balances: list[Balance] | None = None
