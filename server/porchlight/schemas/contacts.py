from typing import Annotated
from uuid import UUID

from pydantic import EmailStr, Field

from porchlight.schemas.base import RecordCreate, RecordPatch, RecordRead, Schema, allow_omission
from porchlight.schemas.fields import ChildIds, LongText, Name, Phone, constrain_text

ContactRole = Annotated[str, constrain_text(max_length=80)]


class ContactOptionalFields(Schema):
    phone: Phone | None = None
    email: EmailStr | None = None
    notes: LongText | None = None


class ContactCreate(RecordCreate, ContactOptionalFields):
    name: Name
    role: ContactRole = ""
    child_ids: ChildIds = Field(default_factory=list)


class ContactPatch(RecordPatch, ContactOptionalFields):
    name: Name = allow_omission()
    role: ContactRole = allow_omission()
    child_ids: ChildIds = allow_omission()


class ContactRead(RecordRead):
    name: str
    role: str
    phone: str | None
    email: str | None
    child_ids: list[UUID]
    notes: str | None
