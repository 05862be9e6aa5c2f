from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Index, exists
from sqlalchemy.orm import InstrumentedAttribute, Mapped

from porchlight.models.files import IMAGE_MIME_TYPES, FileField
from porchlight.models.record import Record, build_deletion_index
from porchlight.permissions import Area, Member


class PrimaryHome(StrEnum):
    A = "A"
    B = "B"
    BOTH = "both"


class Child(Record):
    __tablename__ = "children"
    __table_args__ = (Index(None, "family_id", "created_at", "id"), build_deletion_index())

    record_type = "child"
    area = Area.CHILDREN
    file_fields = (FileField("photo_url", IMAGE_MIME_TYPES),)

    name: Mapped[str]
    birth_date: Mapped[date | None]
    primary_home: Mapped[PrimaryHome]
    allergies: Mapped[str | None]
    medication: Mapped[str | None]
    school: Mapped[str | None]
    clothing_sizes: Mapped[str | None]
    notes: Mapped[str | None]
    photo_url: Mapped[str | None]

    def get_label(self) -> str:
        return self.name

    def is_editable_by(self, member: Member) -> bool:
        return member.is_parent


def build_visible_child_condition(child_id: InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    """Return the condition that the child in the enclosing query's column `child_id` is not deleted."""
    return exists().where(Child.id == child_id, Child.deleted_at.is_(None)).correlate(child_id.class_)
