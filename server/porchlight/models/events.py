from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, CreationTime, FamilyId
from porchlight.models.record import Record, build_deletion_index
from porchlight.permissions import Area

TIMING_FIELDS = frozenset({"all_day", "start_at", "end_at", "start_date", "end_date"})
REPEAT_FIELDS = frozenset({"repeat", "repeat_until"})


class EventHome(StrEnum):
    A = "A"
    B = "B"
    NONE = "none"


class Repeat(StrEnum):
    NONE = "none"
    WEEKLY = "weekly"


class Event(Record):
    """For a weekly series, the timing columns describe the first occurrence."""

    __tablename__ = "events"
    __table_args__ = (
        Index(None, "family_id", "created_at", "id"),
        build_deletion_index(),
        Index(None, "family_id", "last_date", "first_date"),
        Index("ix_events_weekly", "family_id", postgresql_where=text("repeat = 'weekly'")),
    )
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    record_type = "event"
    area = Area.CALENDAR
    field_groups = (TIMING_FIELDS, REPEAT_FIELDS)

    title: Mapped[str]
    all_day: Mapped[bool]
    # A timed event has the two instants; an all-day event has the two dates, both inclusive.
    start_at: Mapped[datetime | None]
    end_at: Mapped[datetime | None]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    home: Mapped[EventHome]
    child_ids: Mapped[list[UUID]]
    notes: Mapped[str | None]
    repeat: Mapped[Repeat]
    repeat_until: Mapped[date | None]
    source_request_id: Mapped[UUID | None] = mapped_column(unique=True)

    # Bounds of all regular occurrences, for range queries. A UTC date is within one day of any local date, and an
    # occurrence of a series lasts at most 7 days.
    first_date: Mapped[date] = mapped_column(
        Computed("COALESCE(start_date, (start_at AT TIME ZONE 'UTC')::date)", persisted=True)
    )
    last_date: Mapped[date] = mapped_column(
        Computed(
            "CASE WHEN repeat = 'weekly' THEN COALESCE(repeat_until + 7, '9999-12-31') "
            "ELSE COALESCE(end_date, (end_at AT TIME ZONE 'UTC')::date) END",
            persisted=True,
        )
    )

    def get_label(self) -> str:
        return self.title


class OccurrenceException(Base):
    """How one occurrence differs from its series. `week_index` is 0 for the first occurrence."""

    __tablename__ = "occurrence_exceptions"
    __table_args__ = (build_deletion_index(),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), primary_key=True)
    week_index: Mapped[int] = mapped_column(primary_key=True)
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    is_deleted: Mapped[bool]
    # Both are null unless `is_deleted`.
    deleted_at: Mapped[datetime | None]
    deleted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # {attribute name: JSON value}. It holds either all of TIMING_FIELDS or none.
    overrides: Mapped[dict[str, Any]]
    # {attribute name: time of its last edit}, for last write wins.
    edit_times: Mapped[dict[str, Any]]
    # Bounds of the overridden timing, for range queries.
    moved_first_date: Mapped[date | None]
    moved_last_date: Mapped[date | None]
