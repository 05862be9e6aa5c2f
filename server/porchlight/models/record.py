from datetime import datetime
from typing import ClassVar
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import CreationTime, FamilyId, UserId
from porchlight.models.files import FileOwner
from porchlight.permissions import Audience, Member


class Record(FileOwner):
    """A family's record with the behaviour of `services.records`: replay, last write wins and soft delete."""

    __abstract__ = True

    audience: ClassVar[Audience] = Audience.MEMBERS
    # Each set of attribute names counts as one field in conflict detection.
    field_groups: ClassVar[tuple[frozenset[str], ...]] = ()

    family_id: Mapped[FamilyId] = mapped_column(sort_order=-1)
    created_by: Mapped[UserId]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    deleted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))

    @classmethod
    def build_read_condition(cls, member: Member) -> ColumnElement[bool]:
        return and_(cls.family_id == member.family_id, cls.deleted_at.is_(None))

    def get_label(self) -> str:
        """Return the text that names this record in the change history."""
        raise NotImplementedError

    def is_editable_by(self, member: Member) -> bool:
        """Whether `member`, given level `edit` for the area, may change, delete and restore this record."""
        return member.is_parent or self.created_by == member.user_id


def build_deletion_index() -> Index:
    """Return the index with which the list of deleted records and the purge skip all other rows."""
    return Index(None, "family_id", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL"))


def get_record_models() -> list[type[Record]]:
    return Record.__subclasses__()
