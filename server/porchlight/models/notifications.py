from datetime import datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.audit import AuditAction
from porchlight.models.base import Base, FamilyId, PrimaryKey
from porchlight.permissions import Area


class NotificationKind(StrEnum):
    """A user can mute each kind."""

    MESSAGES = "messages"
    REQUESTS = "requests"
    CALENDAR = "calendar"
    TIMELINE = "timeline"
    EXPENSES = "expenses"
    HEALTH = "health"
    DELETIONS = "deletions"
    MEMBERS = "members"


class Notification(Base):
    """A member has at most one for each record or thread. A later change replaces its values."""

    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("membership_id", "record_id"),
        Index(None, "membership_id", "created_at", "id"),
        Index(None, "unseen_since", postgresql_where=text("needs_email")),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    area: Mapped[Area | None]
    record_type: Mapped[str]
    record_id: Mapped[UUID]
    action: Mapped[AuditAction]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    label: Mapped[str | None]
    created_at: Mapped[datetime]
    # The time of the earliest change that the member has not seen, or None once seen.
    unseen_since: Mapped[datetime | None]
    needs_email: Mapped[bool]


class NotificationSettings(Base):
    """A user without a row has the defaults of `schemas.notifications.NotificationPreferences`."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    shows_previews: Mapped[bool]
    sends_email: Mapped[bool]
    muted_kinds: Mapped[list[str]]
    has_quiet_hours: Mapped[bool]
    quiet_start: Mapped[time]
    quiet_end: Mapped[time]
    last_emailed_at: Mapped[datetime | None]
