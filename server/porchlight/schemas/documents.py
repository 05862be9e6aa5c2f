from datetime import datetime
from uuid import UUID

from pydantic import Field

from porchlight.models.documents import DocumentCategory
from porchlight.models.files import MimeType
from porchlight.schemas.base import RecordCreate, RecordPatch, RecordRead, allow_omission
from porchlight.schemas.fields import Title
from porchlight.schemas.files import FileUrl


class DocumentCreate(RecordCreate):
    title: Title
    category: DocumentCategory = DocumentCategory.OTHER
    child_id: UUID | None = None
    file_url: FileUrl


class DocumentPatch(RecordPatch):
    title: Title = allow_omission()
    category: DocumentCategory = allow_omission()
    child_id: UUID | None = None


class DocumentRead(RecordRead):
    title: str
    category: DocumentCategory
    child_id: UUID | None
    file_url: str
    mime_type: MimeType
    size_bytes: int
    uploaded_by: UUID = Field(validation_alias="created_by")
    uploaded_at: datetime = Field(validation_alias="created_at")
