from datetime import datetime, time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from porchlight.models.audit import AuditAction
from porchlight.models.notifications import NotificationKind
from porchlight.permissions import Area
from porchlight.schemas.base import Schema
from porchlight.schemas.fields import Instant, constrain_text


def reject_utc_offset(value: time) -> time:
    if value.tzinfo is not None:
        raise ValueError("must have no UTC offset")
    return value


WallClockTime = Annotated[time, AfterValidator(reject_utc_offset)]


class NotificationPreferences(Schema):
    """Quiet hours are wall-clock times in the family's time zone, and can span midnight."""

    shows_previews: bool = False
    sends_email: bool = True
    muted_kinds: list[NotificationKind] = Field(default=[], max_length=len(NotificationKind))
    has_quiet_hours: bool = False
    quiet_start: WallClockTime = time(21, 30)
    quiet_end: WallClockTime = time(7, 0)


class NotificationTarget(Schema):
    """What a tap on a notification opens. A message's target has `recordType` "thread"."""

    record_type: str
    record_id: UUID
    action: AuditAction


class NotificationSubject(NotificationTarget):
    kind: NotificationKind
    area: Area | None
    actor_id: UUID | None
    label: str | None


class NotificationRead(NotificationTarget):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    created_at: datetime
    is_seen: bool


class Alert(Schema):
    """The text that the lock screen shows. It is neutral unless the user has turned previews on."""

    title: str
    body: str
    target: NotificationTarget
    created_at: datetime


class UnseenSummary(Schema):
    unseen_count: int
    badge_count: Annotated[int, Field(description="Unread messages plus the unseen notifications of other kinds.")]
    alerts: Annotated[list[Alert], Field(description="The latest unseen notifications. Empty during quiet hours.")]


class NotificationsSeen(Schema):
    through: Instant | None = Field(default=None, description="The latest `createdAt` shown. By default, now.")
    record_id: UUID | None = Field(default=None, description="Limits the request to this record's notification.")


class PushTokenCreate(Schema):
    token: Annotated[str, constrain_text(min_length=1, max_length=4096)]
