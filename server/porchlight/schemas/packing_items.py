from datetime import datetime

from pydantic import Field

from porchlight.schemas.base import RecordCreate, RecordPatch, RecordRead, allow_omission
from porchlight.schemas.fields import Name


class PackingItemCreate(RecordCreate):
    name: Name
    is_regular: bool = False


class PackingItemPatch(RecordPatch):
    name: Name = allow_omission()
    is_regular: bool = allow_omission()
    is_packed: bool = allow_omission()


class PackingItemRead(RecordRead):
    name: str
    is_regular: bool
    is_packed: bool
    packed_until: datetime | None = Field(
        description="When `isPacked` expires, so that an offline app can reset the item. Null with no handover ahead."
    )
