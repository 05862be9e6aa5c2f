from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from porchlight.models.record import Record, build_deletion_index
from porchlight.permissions import Area


class PackingItem(Record):
    """After the handover that follows `packed_at`, a regular item is unpacked again and any other leaves the list."""

    __tablename__ = "packing_items"
    __table_args__ = (Index(None, "family_id", "created_at", "id"), build_deletion_index())

    record_type = "packing_item"
    area = Area.CALENDAR

    name: Mapped[str]
    is_regular: Mapped[bool]
    packed_at: Mapped[datetime | None]

    def get_label(self) -> str:
        return self.name
