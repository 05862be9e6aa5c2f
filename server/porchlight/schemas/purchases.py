from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from porchlight.gateways.receipts import PurchaseStatus, StorePlatform
from porchlight.schemas.base import Schema
from porchlight.schemas.fields import constrain_text

# Apple's signed transaction, with its three certificates, has about 6,000 characters.
MAX_RECEIPT_LENGTH = 20_000
MAX_NOTIFICATION_LENGTH = 100_000


class PurchaseCreate(Schema):
    platform: StorePlatform
    receipt: Annotated[str, constrain_text(min_length=1, max_length=MAX_RECEIPT_LENGTH)]


class AppStoreNotification(Schema):
    signed_payload: Annotated[str, constrain_text(min_length=1, max_length=MAX_NOTIFICATION_LENGTH)]


class PurchaseRead(Schema):
    id: UUID
    family_id: UUID
    buyer_id: UUID
    platform: StorePlatform
    provider_ref: str
    amount: Decimal | None
    currency: str | None
    status: PurchaseStatus
    created_at: datetime
