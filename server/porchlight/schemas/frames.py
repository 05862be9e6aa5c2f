"""The JSON frames of /ws."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight.permissions import Area
from porchlight.schemas.base import Schema
from porchlight.schemas.messages import MessageCreate, MessageRead
from porchlight.schemas.notifications import Alert


class AuthFrame(Schema):
    type: Literal["auth"]
    token: str
    # The counterpart of the X-Membership-Id header.
    membership_id: UUID | None = None


class JoinFrame(Schema):
    type: Literal["join"]
    thread_id: UUID


class SendMessageFrame(MessageCreate):
    type: Literal["message"]
    thread_id: UUID


class MarkReadFrame(Schema):
    type: Literal["read"]
    message_id: UUID


class PingFrame(Schema):
    type: Literal["ping"]


ClientFrame = Annotated[JoinFrame | SendMessageFrame | MarkReadFrame | PingFrame, Field(discriminator="type")]


class ReadyFrame(Schema):
    type: Literal["ready"] = "ready"


class PongFrame(Schema):
    type: Literal["pong"] = "pong"


class MessageFrame(Schema):
    type: Literal["message"] = "message"
    message: MessageRead


class ReadFrame(Schema):
    """`user_id` has read every message of the thread that they can see, up to and including `message_id`."""

    type: Literal["read"] = "read"
    thread_id: UUID
    message_id: UUID
    sequence: int
    user_id: UUID
    read_at: datetime


class ChangeFrame(Schema):
    """An `area` of None stands for the family, its members and their permissions."""

    type: Literal["change"] = "change"
    area: Area | None


class NotificationFrame(Schema):
    type: Literal["notification"] = "notification"
    notification: Alert


class ErrorFrame(Schema):
    """`id` is that of the refused message. `status` is the HTTP status of the same error."""

    type: Literal["error"] = "error"
    id: UUID | None
    code: str
    status: int
    detail: str


ServerFrame = ReadyFrame | PongFrame | MessageFrame | ReadFrame | ChangeFrame | NotificationFrame | ErrorFrame
