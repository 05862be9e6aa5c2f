from datetime import datetime
from decimal import Decimal

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.gateways.receipts import PurchaseStatus, StorePlatform
from porchlight.models.base import Base, CreationTime, FamilyId, PrimaryKey, UserId


class StoreTransaction(Base):
    """A store's transaction id and its refund state, with no reference to a user or family.

    It outlives the family, because Apple's signature on a receipt stays valid after a refund.
    """

    __tablename__ = "store_transactions"

    # Apple's originalTransactionId or Google's purchase token.
    provider_ref: Mapped[str] = mapped_column(primary_key=True)
    is_refunded: Mapped[bool]
    # The store's time of the latest purchase, refund or reversal. Earlier events are ignored.
    changed_at: Mapped[datetime]


class Purchase(Base):
    """Assigns a store transaction to a family. Deleting the family frees the transaction for another one."""

    __tablename__ = "purchases"
    __table_args__ = (
        Index(None, "family_id", "created_at", "id"),
        Index("uq_purchases_paid_family", "family_id", unique=True, postgresql_where=text("status = 'paid'")),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    buyer_id: Mapped[UserId]
    platform: Mapped[StorePlatform]
    provider_ref: Mapped[str] = mapped_column(ForeignKey("store_transactions.provider_ref"), unique=True)
    amount: Mapped[Decimal | None]
    currency: Mapped[str | None]
    status: Mapped[PurchaseStatus]
    created_at: Mapped[CreationTime]
