from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.children import build_visible_child_condition
from porchlight.models.files import IMAGE_MIME_TYPES, FileField
from porchlight.models.record import Record, build_deletion_index
from porchlight.permissions import Area, Member

MAX_LABEL_LENGTH = 80


class TimelineCategory(StrEnum):
    HEALTH = "health"
    SCHOOL = "school"
    MILESTONE = "milestone"
    GENERAL = "general"


class TimelineEntry(Record):
    __tablename__ = "timeline_entries"
    __table_args__ = (
        Index(None, "family_id", "created_at", "id"),
        build_deletion_index(),
        Index(None, "family_id", "category", "created_at", "id"),
        Index(None, "child_id", "created_at", "id"),
    )

    record_type = "timeline_entry"
    area = Area.TIMELINE
    file_fields = (FileField("photo_urls", IMAGE_MIME_TYPES),)

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"))
    category: Mapped[TimelineCategory]
    body: Mapped[str]
    photo_urls: Mapped[list[str]]
    edited_at: Mapped[datetime | None]

    @classmethod
    def build_read_condition(cls, member: Member) -> ColumnElement[bool]:
        return and_(super().build_read_condition(member), build_visible_child_condition(cls.child_id))

    def get_label(self) -> str:
        return self.body if len(self.body) <= MAX_LABEL_LENGTH else f"{self.body[:MAX_LABEL_LENGTH].rstrip()}…"

    def is_editable_by(self, member: Member) -> bool:
        return self.created_by == member.user_id
