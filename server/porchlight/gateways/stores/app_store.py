"""StoreKit 2 transactions and App Store Server Notifications V2."""

from datetime import datetime
from decimal import Decimal
from typing import Literal, TypeVar

from cryptography import x509
from pydantic import ValidationError

from porchlight.gateways.receipts import InvalidReceiptError, PurchaseStatus, RefundEvent, VerifiedReceipt
from porchlight.gateways.stores.apple_signatures import SignedPayload, decode_signed_payload
from porchlight.gateways.stores.settings import StoreSettings
from porchlight.schemas.base import Schema

PayloadT = TypeVar("PayloadT", bound=SignedPayload)

IS_REFUNDED_BY_NOTIFICATION_TYPE = {"REFUND": True, "REVOKE": True, "REFUND_REVERSED": False}
MILLIUNITS_PER_UNIT = 1000


class Transaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    # App Review buys in Sandbox with the production build.
    environment: Literal["Production", "Sandbox"]
    purchase_date: datetime
    revocation_date: datetime | None = None
    price: int | None = None
    currency: str | None = None


class NotificationData(Schema):
    signed_transaction_info: str = ""


class Notification(SignedPayload):
    notification_type: str
    data: NotificationData = NotificationData()


class AppStore:
    def __init__(self, settings: StoreSettings) -> None:
        self._settings = settings
        self._root = x509.load_pem_x509_certificate(settings.apple_root_certificate_file.read_bytes())

    def verify_transaction(self, jws: str) -> VerifiedReceipt:
        transaction = self._decode_transaction(jws)
        if transaction.revocation_date is not None:
            raise InvalidReceiptError("The transaction has a revocationDate.")
        return VerifiedReceipt(
            provider_ref=transaction.original_transaction_id,
            status=PurchaseStatus.PAID,
            purchased_at=transaction.purchase_date,
            amount=None if transaction.price is None else Decimal(transaction.price) / MILLIUNITS_PER_UNIT,
            currency=transaction.currency,
        )

    def verify_notification(self, jws: str) -> RefundEvent | None:
        notification = self._decode_payload(jws, Notification)
        is_refunded = IS_REFUNDED_BY_NOTIFICATION_TYPE.get(notification.notification_type)
        if is_refunded is None:
            return None
        transaction = self._decode_transaction(notification.data.signed_transaction_info)
        return RefundEvent(
            provider_ref=transaction.original_transaction_id,
            is_refunded=is_refunded,
            occurred_at=transaction.revocation_date or notification.signed_date,
        )

    def _decode_transaction(self, jws: str) -> Transaction:
        transaction = self._decode_payload(jws, Transaction)
        if transaction.bundle_id != self._settings.store_app_id:
            raise InvalidReceiptError("bundleId is not this app's.")
        if transaction.product_id != self._settings.store_product_id:
            raise InvalidReceiptError("productId is not the unlock product.")
        return transaction

    def _decode_payload(self, jws: str, schema: type[PayloadT]) -> PayloadT:
        try:
            return schema.model_validate(decode_signed_payload(jws, root=self._root))
        except ValidationError as error:
            raise InvalidReceiptError(f"The signed payload has no valid {error.errors()[0]['loc'][0]}.") from error
