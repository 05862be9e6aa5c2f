from datetime import datetime
from enum import StrEnum
from typing import ClassVar, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, CreationTime, FamilyId, PrimaryKey, UserId
from porchlight.permissions import Area, Member

FILE_URL_PREFIX = "/files/"


class MimeType(StrEnum):
    JPEG = "image/jpeg"
    PNG = "image/png"
    HEIC = "image/heic"
    PDF = "application/pdf"


ALL_MIME_TYPES = frozenset(MimeType)
IMAGE_MIME_TYPES = ALL_MIME_TYPES - {MimeType.PDF}
FILE_EXTENSIONS = {MimeType.JPEG: "jpg", MimeType.PNG: "png", MimeType.HEIC: "heic", MimeType.PDF: "pdf"}


class File(Base):
    __tablename__ = "files"
    __table_args__ = (
        Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),
        # Every upload sums its family's sizes.
        Index(None, "family_id", postgresql_include=["size_bytes"]),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    uploaded_by: Mapped[UserId]
    mime_type: Mapped[MimeType]
    size_bytes: Mapped[int]
    # JPEG and PNG have dimensions and a thumbnail; HEIC and PDF are not decoded.
    width: Mapped[int | None]
    height: Mapped[int | None]
    storage_key: Mapped[str]
    thumbnail_key: Mapped[str | None]
    created_at: Mapped[CreationTime]
    # None while the file is attached to a record.
    expires_at: Mapped[datetime | None]

    @property
    def url(self) -> str:
        return f"{FILE_URL_PREFIX}{self.id}"


class FileAttachment(Base):
    """States that a row of the FileOwner with `record_type` names the file in one of its `file_fields`."""

    __tablename__ = "file_attachments"

    file_id: Mapped[UUID] = mapped_column(ForeignKey("files.id", ondelete="CASCADE"), primary_key=True)
    record_type: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    family_id: Mapped[FamilyId] = mapped_column(index=True)


class FileField(NamedTuple):
    """An attribute that holds a file URL or a list of them, and the types that it accepts."""

    name: str
    mime_types: frozenset[MimeType]


class FileOwner(Base):
    """A table whose rows can have files. A file is readable by whoever can read a row that it is attached to."""

    __abstract__ = True

    record_type: ClassVar[str]
    area: ClassVar[Area]
    file_fields: ClassVar[tuple[FileField, ...]] = ()

    id: Mapped[PrimaryKey] = mapped_column(sort_order=-2)

    @classmethod
    def build_read_condition(cls, member: Member) -> ColumnElement[bool]:
        """Return the condition for the rows that `member`, given level `view` for the area, may read."""
        raise NotImplementedError


def get_file_owner_models() -> list[type[FileOwner]]:
    models = [mapper.class_ for mapper in Base.registry.mappers]
    return sorted(
        (model for model in models if issubclass(model, FileOwner) and model.file_fields),
        key=lambda model: model.record_type,
    )
