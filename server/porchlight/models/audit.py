from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, CreationTime, FamilyId, PrimaryKey
from porchlight.permissions import Area, Audience


class AuditAction(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    DELETED = "deleted"
    RESTORED = "restored"
    APPROVED = "approved"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"
    JOINED = "joined"
    LEFT = "left"
    REMOVED = "removed"


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "family_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    # None for a change that a job or a store notification made.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # `Member.can_view(area, audience)` decides who sees the entry.
    area: Mapped[Area | None]
    audience: Mapped[Audience]
    record_type: Mapped[str]
    record_id: Mapped[UUID] = mapped_column(index=True)
    action: Mapped[AuditAction]
    # The purge of a record sets `label` to None and empties `changes`.
    label: Mapped[str | None]
    # {camelCase field name: {"from": value, "to": value}}
    changes: Mapped[dict[str, Any]]
    # The client's `updatedAt` for a PATCH, else None.
    edited_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
