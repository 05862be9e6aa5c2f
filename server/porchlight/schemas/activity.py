from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from pydantic import Field

from porchlight.models.audit import AuditAction
from porchlight.permissions import Area
from porchlight.schemas.base import PageRequest, Schema


class FieldChange(Schema):
    old_value: Any = Field(alias="from")
    new_value: Any = Field(alias="to")


class ActivityEntryRead(Schema):
    id: UUID
    actor_id: UUID | None = Field(description="Null for a change that a job or a store made.")
    area: Area | None
    record_type: str
    record_id: UUID
    action: AuditAction
    label: str | None = Field(description="Null once the record is purged.")
    changes: dict[str, FieldChange]
    created_at: datetime


class RestorableType(StrEnum):
    CHILD = "child"
    CONTACT = "contact"
    DOCUMENT = "document"
    EVENT = "event"
    EXPENSE = "expense"
    PACKING_ITEM = "packing_item"
    TIMELINE_ENTRY = "timeline_entry"
    WISHLIST_ITEM = "wishlist_item"


class DeletedOccurrence(Schema):
    occurrence_date: date = Field(description="The date in `POST /events/{id}/occurrences/{date}/restore`.")
    start_date: date = Field(description="Differs from `occurrenceDate` if the occurrence was moved.")


class DeletedRecordRead(Schema):
    id: UUID
    record_type: RestorableType
    area: Area
    label: str
    deleted_by: UUID
    deleted_at: datetime
    restorable_until: datetime = Field(description="A child stays longer while another author's records depend on it.")
    can_restore: bool
    occurrence: DeletedOccurrence | None = Field(description="Set if only this occurrence of event `id` is deleted.")


class ActivityPageRequest(PageRequest):
    record_id: UUID | None = None
