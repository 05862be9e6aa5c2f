"""Stand-ins for the gateways that reach outside this machine."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from decimal import Decimal
from uuid import UUID

import structlog

from porchlight.gateways.mailer import Mail
from porchlight.gateways.push import PushGateway
from porchlight.gateways.receipts import (
    InvalidReceiptError,
    PurchaseStatus,
    RefundEvent,
    StorePlatform,
    VerifiedReceipt,
)
from porchlight.schemas.notifications import NotificationTarget

FAKE_PRICE = Decimal("9.99")
FAKE_PURCHASE_TIME = datetime(2026, 1, 1, tzinfo=UTC)
FAKE_STATUSES = (PurchaseStatus.PAID, PurchaseStatus.PENDING, PurchaseStatus.FAILED)

logger = structlog.get_logger()


@dataclass
class FakeMailer:
    sent_mails: list[Mail] = field(default_factory=list)

    async def send(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        logger.info("fake_mail_sent", to=mail.to, subject=mail.subject, body=mail.body)

    def list_mails(self, to: str) -> list[Mail]:
        """Return the mails for `to`, newest first."""
        return [mail for mail in reversed(self.sent_mails) if mail.to == to.strip().lower()]


@dataclass(frozen=True)
class PushSend:
    user_id: UUID
    title: str
    body: str


@dataclass
class FakePushGateway:
    """Records each call. With a `delegate`, it also passes each send on."""

    delegate: PushGateway | None = None
    registered_tokens: list[str] = field(default_factory=list)
    sends: list[PushSend] = field(default_factory=list)

    async def register(self, token: str) -> None:
        self.registered_tokens.append(token)

    async def send(
        self, user_id: UUID, title: str, body: str, *, target: NotificationTarget, created_at: datetime
    ) -> None:
        self.sends.append(PushSend(user_id, title, body))
        if self.delegate is not None:
            await self.delegate.send(user_id, title, body, target=target, created_at=created_at)


class FakeReceiptVerifier:
    """Accepts `fake:paid:<id>`, `fake:pending:<id>` and `fake:failed:<id>`."""

    async def verify(self, platform: StorePlatform, receipt: str) -> VerifiedReceipt:
        match receipt.split(":", 2):
            case ["fake", status, transaction_id] if status in FAKE_STATUSES and transaction_id:
                return VerifiedReceipt(
                    provider_ref=f"fake:{transaction_id}",
                    status=PurchaseStatus(status),
                    purchased_at=FAKE_PURCHASE_TIME,
                    amount=FAKE_PRICE,
                    currency="GBP",
                )
        raise InvalidReceiptError("receipt must have the form fake:<paid|pending|failed>:<id>.")

    def verify_app_store_notification(self, signed_payload: str) -> RefundEvent | None:
        raise InvalidReceiptError("The fake store sends no notifications.")

    async def list_google_play_refunds(self) -> list[RefundEvent]:
        return []
