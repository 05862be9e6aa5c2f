from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.files import ALL_MIME_TYPES, FileField, MimeType
from porchlight.models.record import Record, build_deletion_index
from porchlight.permissions import Area


class DocumentCategory(StrEnum):
    MEDICAL = "medical"
    SCHOOL = "school"
    ID = "id"
    OTHER = "other"


class Document(Record):
    __tablename__ = "documents"
    __table_args__ = (Index(None, "family_id", "created_at", "id"), build_deletion_index())

    record_type = "document"
    area = Area.DOCUMENTS
    file_fields = (FileField("file_url", ALL_MIME_TYPES),)

    child_id: Mapped[UUID | None] = mapped_column(ForeignKey("children.id", ondelete="SET NULL"), index=True)
    title: Mapped[str]
    category: Mapped[DocumentCategory]
    # A document's file never changes, so its type and size are copied from the file's row.
    file_url: Mapped[str]
    mime_type: Mapped[MimeType]
    size_bytes: Mapped[int]

    def get_label(self) -> str:
        return self.title
