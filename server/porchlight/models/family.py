from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, CreationTime, FamilyId, PrimaryKey, UserId
from porchlight.permissions import Area, Level, Role


class Home(StrEnum):
    """The owner's home is A and the co-parent's is B."""

    A = "A"
    B = "B"


HOME_BY_ROLE = {Role.OWNER: Home.A, Role.COPARENT: Home.B}


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"


class Family(Base):
    __tablename__ = "families"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    home_a_label: Mapped[str]
    home_b_label: Mapped[str]
    owner_id: Mapped[UserId]
    unlocked: Mapped[bool] = mapped_column(default=False)
    unlocked_at: Mapped[datetime | None]
    country_code: Mapped[str]
    region_code: Mapped[str | None]
    currency: Mapped[str]
    time_zone: Mapped[str]
    created_at: Mapped[CreationTime]
    # Set during the notice period that precedes the deletion of a family with several members.
    deletion_due_at: Mapped[datetime | None]


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (
        Index("uq_memberships_active_user", "user_id", unique=True, postgresql_where=text("status = 'active'")),
        Index(
            "uq_memberships_active_parent_role",
            "family_id",
            "role",
            unique=True,
            postgresql_where=text("status = 'active' AND role <> 'guardian'"),
        ),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    user_id: Mapped[UserId]
    role: Mapped[Role]
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)
    joined_at: Mapped[CreationTime]
    left_at: Mapped[datetime | None]


class GuardianPermission(Base):
    """A level that the owner has set. An area without a row has its default level."""

    __tablename__ = "guardian_permissions"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True)
    area: Mapped[Area] = mapped_column(primary_key=True)
    level: Mapped[Level]
