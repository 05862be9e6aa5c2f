from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base


class IdempotencyKey(Base):
    """Kept as long as the membership, because a phone can retry a write after any length of time offline."""

    __tablename__ = "idempotency_keys"

    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
