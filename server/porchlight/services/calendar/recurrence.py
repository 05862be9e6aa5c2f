"""Date arithmetic for events and weekly series. Nothing here reads the database."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Any, Self
from zoneinfo import ZoneInfo

from porchlight.errors import InvalidInputError
from porchlight.schemas.fields import MAX_DATE, MIN_DATE

DAY = timedelta(days=1)
WEEK = timedelta(weeks=1)


@dataclass(frozen=True, slots=True)
class Timing:
    """When an event takes place, as naive wall-clock times in `zone`. `end` is exclusive."""

    all_day: bool
    start: datetime
    end: datetime
    zone: ZoneInfo

    @classmethod
    def from_values(cls, values: Mapping[Any, Any], zone: ZoneInfo) -> Self:
        """`values` holds the timing attributes of a valid event."""
        if values["all_day"]:
            return cls.from_dates(values["start_date"], values["end_date"], zone)
        start, end = (values[name].astimezone(zone).replace(tzinfo=None) for name in ("start_at", "end_at"))
        return cls(False, start, end, zone)

    @classmethod
    def from_dates(cls, start_date: date, end_date: date, zone: ZoneInfo) -> Self:
        return cls(True, datetime.combine(start_date, time()), datetime.combine(end_date + DAY, time()), zone)

    def to_values(self) -> dict[str, Any]:
        if self.all_day:
            dates = {"start_date": self.start.date(), "end_date": (self.end - DAY).date()}
            return {"all_day": True, "start_at": None, "end_at": None, **dates}
        start_at = self.start.replace(tzinfo=self.zone).astimezone(UTC)
        end_at = self.end.replace(tzinfo=self.zone).astimezone(UTC)
        if end_at <= start_at:
            # A clock change between the two wall-clock times has removed the whole interval.
            end_at = start_at + (abs(self.end - self.start) or timedelta(hours=1))
        return {"all_day": False, "start_at": start_at, "end_at": end_at, "start_date": None, "end_date": None}

    def shift(self, offset: timedelta) -> "Timing":
        return Timing(self.all_day, self.start + offset, self.end + offset, self.zone) if offset else self

    def overlaps(self, other: "Timing") -> bool:
        return self.start < other.end and other.start < self.end


def parse_timing(values: Mapping[str, Any], zone: ZoneInfo) -> Timing:
    """Validate the pair of attributes that `values["all_day"]` selects. The other pair is ignored."""
    if values["all_day"]:
        require_fields({"startDate": values["start_date"], "endDate": values["end_date"]}, all_day=True)
        if values["end_date"] < values["start_date"]:
            raise InvalidInputError({"endDate": "must not be before startDate"})
    else:
        require_fields({"startAt": values["start_at"], "endAt": values["end_at"]}, all_day=False)
        if values["end_at"] <= values["start_at"]:
            raise InvalidInputError({"endAt": "must be after startAt"})
    return Timing.from_values(values, zone)


def require_fields(fields: Mapping[str, object], *, all_day: bool) -> None:
    reason = f"is required when allDay is {str(all_day).lower()}"
    missing_fields = {name: reason for name, value in fields.items() if value is None}
    if missing_fields:
        raise InvalidInputError(missing_fields)


@dataclass(frozen=True, slots=True)
class WeeklySeries:
    """Every occurrence has the weekday and wall-clock times of `first`. None starts after `repeat_until`."""

    first: Timing
    repeat_until: date | None

    def validate(self) -> None:
        start_field, end_field = ("startDate", "endDate") if self.first.all_day else ("startAt", "endAt")
        if not MIN_DATE <= self.first.start.date() <= MAX_DATE:
            raise InvalidInputError({start_field: f"must put the first occurrence between {MIN_DATE} and {MAX_DATE}"})
        last_time = self.first.end - DAY if self.first.all_day else self.first.end
        if last_time - self.first.start > WEEK:
            raise InvalidInputError({end_field: f"must be at most 7 days after {start_field} in a weekly series"})
        if self.repeat_until is not None and self.repeat_until < self.first.start.date():
            raise InvalidInputError({"repeatUntil": "must not be before the first occurrence"})

    def get_timing(self, week_index: int) -> Timing:
        return self.first.shift(week_index * WEEK)

    def get_date(self, week_index: int) -> date:
        return self.first.start.date() + week_index * WEEK

    def has_week(self, week_index: int) -> bool:
        return week_index >= 0 and self.get_date(week_index) <= (self.repeat_until or MAX_DATE)

    def find_week_index(self, occurrence_date: date) -> int | None:
        week_index, remaining_days = divmod((occurrence_date - self.first.start.date()).days, 7)
        return week_index if remaining_days == 0 and self.has_week(week_index) else None

    def list_week_indexes(self, period: Timing) -> range:
        """Return the weeks whose regular occurrence overlaps `period`, which consists of whole days."""
        first_index = (period.start - self.first.end) // WEEK + 1
        last_date = min((period.end - DAY).date(), self.repeat_until or MAX_DATE)
        return range(max(first_index, 0), (last_date - self.first.start.date()).days // 7 + 1)
