"""Derives nights and handovers from approved requests. Nothing here queries the database."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from porchlight.models.family import Home
from porchlight.schemas.schedule import HandoverRead, NightRead
from porchlight.schemas.schedule_requests import HandoverOverride

DEFAULT_HANDOVER_TIME = "17:00"
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True, kw_only=True)
class Pattern:
    child_ids: Sequence[UUID]
    start_date: date
    homes: Sequence[Home]
    handover_time: str
    handover_overrides: Mapping[int, HandoverOverride]

    def get_day_index(self, day: date) -> int:
        """Index 0 is the Monday on or before `start_date`."""
        return ((day - self.start_date).days + self.start_date.weekday()) % len(self.homes)


@dataclass(frozen=True, kw_only=True)
class Adjustment:
    """A swap or a holiday. It takes precedence over every pattern, whichever was approved first."""

    child_ids: Sequence[UUID]
    homes: Mapping[date, Home]
    handover_overrides: Mapping[date, HandoverOverride] = field(default_factory=dict)


class Handover(NamedTuple):
    date: date
    time: str
    location: str | None
    from_home: Home
    to_home: Home


class ChildSchedule:
    def __init__(self, child_id: UUID, rules: Iterable[Pattern | Adjustment]) -> None:
        """`rules` is ordered by approval, earliest first."""
        self._patterns: list[Pattern] = []
        self._adjusted_homes: dict[date, Home] = {}
        self._handover_overrides: dict[date, list[HandoverOverride]] = defaultdict(list)
        for rule in rules:
            if child_id not in rule.child_ids:
                continue
            if isinstance(rule, Pattern):
                self._patterns.append(rule)
            else:
                self._adjusted_homes.update(rule.homes)
                for day, override in rule.handover_overrides.items():
                    self._handover_overrides[day].append(override)

    def get_pattern(self, day: date) -> Pattern | None:
        for pattern in reversed(self._patterns):
            if pattern.start_date <= day:
                return pattern
        return None

    def get_home(self, day: date) -> Home | None:
        if day in self._adjusted_homes:
            return self._adjusted_homes[day]
        pattern = self.get_pattern(day)
        return pattern.homes[pattern.get_day_index(day)] if pattern else None

    def get_handover(self, day: date) -> Handover | None:
        """A night without a home, such as the one before the first pattern, causes no handover."""
        from_home, to_home = self.get_home(day - ONE_DAY), self.get_home(day)
        if from_home is None or to_home is None or from_home == to_home:
            return None
        pattern = self.get_pattern(day)
        pattern_override = pattern.handover_overrides.get(pattern.get_day_index(day)) if pattern else None
        handover_time = pattern.handover_time if pattern else DEFAULT_HANDOVER_TIME
        location = None
        for override in filter(None, [pattern_override, *self._handover_overrides.get(day, [])]):
            handover_time = override.time or handover_time
            location = location if override.location is None else override.location
        return Handover(day, handover_time, location or None, from_home, to_home)


def list_dates(start_date: date, end_date: date) -> list[date]:
    """Both bounds are inclusive."""
    return [start_date + timedelta(days=offset) for offset in range((end_date - start_date).days + 1)]


def list_nights(schedules: Mapping[UUID, ChildSchedule], dates: Iterable[date]) -> list[NightRead]:
    child_ids_by_night: dict[tuple[date, Home], list[UUID]] = defaultdict(list)
    for day in dates:
        for child_id, schedule in schedules.items():
            if home := schedule.get_home(day):
                child_ids_by_night[day, home].append(child_id)
    return [
        NightRead(date=day, home=home, child_ids=child_ids)
        for (day, home), child_ids in sorted(child_ids_by_night.items())
    ]


def list_handovers(
    schedules: Mapping[UUID, ChildSchedule], dates: Iterable[date], *, time_zone: str
) -> list[HandoverRead]:
    """Siblings share a handover if its time, location and direction are equal. The result is in time order."""
    child_ids_by_handover: dict[Handover, list[UUID]] = defaultdict(list)
    for day in dates:
        for child_id, schedule in schedules.items():
            if handover := schedule.get_handover(day):
                child_ids_by_handover[handover].append(child_id)
    zone = ZoneInfo(time_zone)
    handovers = [
        HandoverRead(
            handover_at=datetime.combine(handover.date, time.fromisoformat(handover.time), zone).astimezone(UTC),
            child_ids=child_ids,
            **handover._asdict(),
        )
        for handover, child_ids in child_ids_by_handover.items()
    ]
    return sorted(handovers, key=lambda handover: handover.handover_at)
