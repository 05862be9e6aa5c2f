from datetime import datetime

from sqlalchemy import DateTime
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base


class EmailCode(Base):
    """The latest code sent to an address. Using the code deletes the row."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class AttemptCounter(Base):
    __tablename__ = "attempt_counters"

    scope: Mapped[str] = mapped_column(primary_key=True)
    # An email address or a user id.
    subject: Mapped[str] = mapped_column(primary_key=True)
    # Newest first, and no more than the scope's limit.
    attempt_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
