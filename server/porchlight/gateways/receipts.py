"""What the server needs from an app store, independent of the store."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Protocol

from porchlight.errors import BadRequestError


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


class InvalidReceiptError(BadRequestError):
    def __init__(self, detail: str) -> None:
        super().__init__("invalid_receipt", detail)


class ReceiptVerifier(Protocol):
    async def verify(self, platform: StorePlatform, receipt: str) -> VerifiedReceipt:
        """Raises InvalidReceiptError if the store did not issue `receipt` for this app's unlock product."""


class StoreReceiptVerifier:
    async def verify(self, platform: StorePlatform, receipt: str) -> VerifiedReceipt:
        raise InvalidReceiptError(f"No store is configured for platform '{platform}'.")
