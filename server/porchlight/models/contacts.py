from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from porchlight.models.record import Record, build_deletion_index
from porchlight.permissions import Area


class Contact(Record):
    __tablename__ = "contacts"
    __table_args__ = (Index(None, "family_id", "name", "id"), build_deletion_index())

    record_type = "contact"
    area = Area.CONTACTS

    name: Mapped[str]
    role: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    child_ids: Mapped[list[UUID]]
    notes: Mapped[str | None]

    def get_label(self) -> str:
        return self.name
