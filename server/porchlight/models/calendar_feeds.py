from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, CreationTime, FamilyId


class CalendarFeed(Base):
    """A member's ICS subscription. It works only while the membership is active."""

    __tablename__ = "calendar_feeds"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True)
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime | None]
