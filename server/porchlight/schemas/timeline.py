from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.models.timeline import TimelineCategory
from porchlight.schemas.base import PageRequest, RecordCreate, RecordPatch, RecordRead, allow_omission
from porchlight.schemas.fields import LongText
from porchlight.schemas.files import FileUrl

MAX_PHOTO_COUNT = 4

PhotoUrls = Annotated[list[FileUrl], Field(max_length=MAX_PHOTO_COUNT)]


class TimelineEntryCreate(RecordCreate):
    child_id: UUID
    category: TimelineCategory = TimelineCategory.GENERAL
    body: LongText = ""
    photo_urls: PhotoUrls = Field(default_factory=list)


class TimelineEntryPatch(RecordPatch):
    child_id: UUID = allow_omission()
    category: TimelineCategory = allow_omission()
    body: LongText = allow_omission()
    photo_urls: PhotoUrls = allow_omission()


class TimelineEntryRead(RecordRead):
    author_id: UUID = Field(validation_alias="created_by")
    child_id: UUID
    category: TimelineCategory
    body: str
    photo_urls: list[str]
    edited_at: datetime | None


class TimelinePageRequest(PageRequest):
    child_id: UUID | None = None
    category: TimelineCategory | None = None
