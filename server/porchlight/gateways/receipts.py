"""What the server needs from an app store, independent of the store."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Protocol

from porchlight.errors import BadRequestError, ServiceUnavailableError


class StorePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PurchaseStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    REFUNDED = "refunded"


@dataclass(frozen=True, kw_only=True)
class VerifiedReceipt:
    provider_ref: str
    status: PurchaseStatus
    purchased_at: datetime
    # Google's purchase resource has no price.
    amount: Decimal | None = None
    currency: str | None = None


@dataclass(frozen=True, kw_only=True)
class RefundEvent:
    provider_ref: str
    # False when the store reverses a refund.
    is_refunded: bool
    occurred_at: datetime


class InvalidReceiptError(BadRequestError):
    def __init__(self, detail: str) -> None:
        super().__init__("invalid_receipt", detail)


class StoreUnavailableError(ServiceUnavailableError):
    def __init__(self, detail: str) -> None:
        super().__init__("store_unavailable", detail)


class ReceiptVerifier(Protocol):
    async def verify(self, platform: StorePlatform, receipt: str) -> VerifiedReceipt:
        """Raises InvalidReceiptError if the store did not issue `receipt` for this app's unlock product.

        Raises StoreUnavailableError if the store gave no verdict.
        """

    def verify_app_store_notification(self, signed_payload: str) -> RefundEvent | None:
        """Return None for an authentic notification that is not about a refund."""

    async def list_google_play_refunds(self) -> list[RefundEvent]:
        """Return the refunds of the last 30 days."""
