from datetime import date

from porchlight.models.children import PrimaryHome
from porchlight.schemas.base import RecordCreate, RecordPatch, RecordRead, Schema, allow_omission
from porchlight.schemas.fields import CalendarDate, LongText, Name, ShortText
from porchlight.schemas.files import FileUrl


class ChildOptionalFields(Schema):
    birth_date: CalendarDate | None = None
    allergies: ShortText | None = None
    medication: ShortText | None = None
    school: ShortText | None = None
    clothing_sizes: ShortText | None = None
    notes: LongText | None = None
    photo_url: FileUrl | None = None


class ChildCreate(RecordCreate, ChildOptionalFields):
    name: Name
    primary_home: PrimaryHome = PrimaryHome.BOTH


class ChildPatch(RecordPatch, ChildOptionalFields):
    name: Name = allow_omission()
    primary_home: PrimaryHome = allow_omission()


class ChildRead(RecordRead):
    name: str
    birth_date: date | None
    primary_home: PrimaryHome
    allergies: str | None
    medication: str | None
    school: str | None
    clothing_sizes: str | None
    notes: str | None
    photo_url: str | None
