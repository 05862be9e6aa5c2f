from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.dates import format_date
from porchlight.models.family import Home
from porchlight.models.record import Record
from porchlight.permissions import Area, Audience


class RequestKind(StrEnum):
    HOLIDAY = "holiday"
    PATTERN = "pattern"
    SWAP = "swap"


class RequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class ParentRequest(Record):
    """One parent's proposal to the other. `created_by` is the requester. A request is never edited or deleted."""

    __tablename__ = "parent_requests"
    __table_args__ = (Index(None, "family_id", "status", "end_date"),)

    record_type = "request"
    area = Area.CALENDAR
    audience = Audience.PARENTS

    kind: Mapped[RequestKind]
    requester_home: Mapped[Home]
    child_ids: Mapped[list[UUID]]
    # For a swap, the bounds of its nights and handover overrides. A pattern has no end date.
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    note: Mapped[str | None]

    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.PENDING)
    # None after a withdrawal, and after an approval that had no other parent to wait for.
    responder_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    response_note: Mapped[str | None]
    responded_at: Mapped[datetime | None]

    # Holidays only.
    destination: Mapped[str | None]
    # Patterns only.
    home_sequence: Mapped[str | None]
    handover_time: Mapped[str | None]
    # Swaps only. `previous_nights` holds the nights that the approval replaced.
    nights: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB)
    previous_nights: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB)
    # Patterns and swaps.
    handover_overrides: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB)

    def get_label(self) -> str:
        start = format_date(self.start_date)
        match self.kind:
            case RequestKind.HOLIDAY:
                return f"Holiday from {start}: {self.destination}" if self.destination else f"Holiday from {start}"
            case RequestKind.PATTERN:
                return f"Home schedule from {start}"
            case RequestKind.SWAP:
                return f"Swap on {start}" if self.end_date == self.start_date else f"Swap from {start}"
