from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator

from porchlight.models.messages import ThreadKind
from porchlight.schemas.base import PageRequest, RecordCreate, Schema
from porchlight.schemas.fields import LongText
from porchlight.schemas.files import FileUrl


class MessageCreate(RecordCreate):
    text: LongText = ""
    attachment_url: FileUrl | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.attachment_url is None:
            raise ValueError("text must not be empty without attachmentUrl")
        return self


class MessageRead(Schema):
    id: UUID
    thread_id: UUID
    sequence: int
    sender_id: UUID
    text: str
    attachment_url: str | None
    sent_at: datetime
    read_times: Annotated[dict[str, str], Field(description="When each reader first saw the message, by user id.")]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def read_by(self) -> list[str]:
        return list(self.read_times)


class MessageContextRead(Schema):
    messages: Annotated[list[MessageRead], Field(description="The message and its nearest neighbours, oldest first.")]
    has_earlier: bool
    has_later: bool


class MessagePageRequest(PageRequest):
    after_message_id: UUID | None = None


class ThreadRead(Schema):
    id: UUID
    family_id: UUID
    kind: ThreadKind
    member_ids: list[UUID]
    reader_ids: Annotated[list[UUID], Field(description="The members whose permissions let them read the thread now.")]
    is_closed: Annotated[bool, Field(description="True for a pair thread with a former member.")]
    unread_count: int
    last_message: MessageRead | None
