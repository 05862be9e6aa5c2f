"""What holiday requests and schedule requests have in common."""

from datetime import date, datetime
from uuid import UUID

from pydantic import AliasChoices, Field

from porchlight.models.family import Home
from porchlight.models.requests import RequestStatus
from porchlight.schemas.base import RecordCreate, RecordRead, Schema
from porchlight.schemas.fields import ChildIds, LongText

MAX_REQUEST_DAYS = 366


class RequestCreate(RecordCreate):
    child_ids: ChildIds
    note: LongText | None = None


class RequestDecision(Schema):
    note: LongText | None = None


WITHOUT_NOTE = RequestDecision()


class RequestRead(RecordRead):
    requester_id: UUID = Field(validation_alias=AliasChoices("requesterId", "created_by"))
    requester_home: Home
    child_ids: list[UUID]
    start_date: date
    note: str | None
    status: RequestStatus
    responder_id: UUID | None
    response_note: str | None
    responded_at: datetime | None
