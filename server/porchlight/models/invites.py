from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, CreationTime, FamilyId, PrimaryKey, UserId
from porchlight.permissions import Role


class InviteStatus(StrEnum):
    """EXPIRED is never stored: it describes an open invite whose `expires_at` has passed."""

    OPEN = "open"
    USED = "used"
    REVOKED = "revoked"
    EXPIRED = "expired"


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (Index(None, "family_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    code: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.OPEN)
    created_by: Mapped[UserId]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
    used_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
