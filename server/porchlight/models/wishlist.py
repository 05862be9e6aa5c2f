from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.children import build_visible_child_condition
from porchlight.models.expenses import AMOUNT_TYPE
from porchlight.models.record import Record, build_deletion_index
from porchlight.permissions import Area, Member


class WishlistStatus(StrEnum):
    WANTED = "wanted"
    BOUGHT = "bought"


class WishlistItem(Record):
    __tablename__ = "wishlist_items"
    __table_args__ = (Index(None, "family_id", "created_at", "id"), build_deletion_index())

    record_type = "wishlist_item"
    area = Area.WISHLIST

    child_id: Mapped[UUID] = mapped_column(ForeignKey("children.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    url: Mapped[str | None]
    # In the family's currency.
    est_price: Mapped[Decimal | None] = mapped_column(AMOUNT_TYPE)
    status: Mapped[WishlistStatus] = mapped_column(default=WishlistStatus.WANTED)
    bought_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    bought_at: Mapped[datetime | None]
    expense_id: Mapped[UUID | None] = mapped_column(ForeignKey("expenses.id", ondelete="SET NULL"), index=True)

    @classmethod
    def build_read_condition(cls, member: Member) -> ColumnElement[bool]:
        return and_(super().build_read_condition(member), build_visible_child_condition(cls.child_id))

    def get_label(self) -> str:
        return self.title
