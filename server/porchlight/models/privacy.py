from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Column, ForeignKey, Index, Table, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, CreationTime, PrimaryKey, UserId


class DeletionStatus(StrEnum):
    RECEIVED = "received"
    DONE = "done"


class DeletionRequest(Base):
    """Cancelling a request deletes its row."""

    __tablename__ = "deletion_requests"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("status = 'received'")),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(unique=True)
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.RECEIVED)
    requested_at: Mapped[CreationTime]
    due_at: Mapped[datetime]


class StoredExport(Base):
    """A former co-parent's ZIP. It has no reference to the family, whose deletion it outlives."""

    __tablename__ = "stored_exports"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    storage_key: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PendingExport(Base):
    """A former co-parent's ZIP that is not written yet. While it exists, no stored file of the family is deleted."""

    __tablename__ = "pending_exports"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    # Not a foreign key, because the row outlives the family's deletion.
    family_id: Mapped[UUID]
    is_removed: Mapped[bool]


# The rows that a pending export is built from, as they were when the membership ended.
SNAPSHOT_ROWS = Table(
    "snapshot_rows",
    Base.metadata,
    Column("export_id", ForeignKey("pending_exports.id", ondelete="CASCADE"), nullable=False),
    Column("table_name", Text, nullable=False),
    Column("content", JSON, nullable=False),
    Index(None, "export_id", "table_name"),
)


class DirectoryDeletion(Base):
    """A storage directory whose rows are deleted. The row remains until the directory is gone too."""

    __tablename__ = "directory_deletions"

    id: Mapped[PrimaryKey]
    prefix: Mapped[str]
