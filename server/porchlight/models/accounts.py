from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, CreationTime, PrimaryKey


class User(Base):
    """Account deletion clears the personal columns and keeps the row, which authored records reference."""

    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    phone: Mapped[str | None]
    password_hash: Mapped[str | None]
    created_at: Mapped[CreationTime]


class AuthSession(Base):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str | None]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[datetime]
