"""A refund closes a family's invites. Its members keep their access and data."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.gateways.receipts import PurchaseStatus, ReceiptVerifier, RefundEvent
from porchlight.models.family import Family
from porchlight.models.purchases import Purchase
from porchlight.services.billing.purchases import lock_store_transaction, set_family_unlocked
from porchlight.services.family.invites import revoke_open_invites


async def apply_app_store_notification(
    session: AsyncSession, *, verifier: ReceiptVerifier, signed_payload: str
) -> None:
    event = verifier.verify_app_store_notification(signed_payload)
    if event is not None:
        await apply_refund_event(session, event)


async def apply_refund_event(session: AsyncSession, event: RefundEvent) -> None:
    """Stores repeat events and deliver them out of order, also before the app has submitted the receipt."""
    transaction = await lock_store_transaction(session, event.provider_ref, initial_time=event.occurred_at)
    if event.occurred_at < transaction.changed_at:
        return
    transaction.is_refunded = event.is_refunded
    transaction.changed_at = event.occurred_at

    query = select(Purchase, Family).join(Family).where(Purchase.provider_ref == event.provider_ref)
    row = (await session.execute(query.with_for_update(key_share=True, of=Family))).first()
    if row is None:
        return
    purchase, family = row
    if event.is_refunded:
        if purchase.status is PurchaseStatus.PAID:
            await set_family_unlocked(session, family, is_unlocked=False, actor_id=None)
            await revoke_open_invites(session, family_id=family.id, actor_id=None)
        purchase.status = PurchaseStatus.REFUNDED
    elif not family.unlocked:
        await set_family_unlocked(session, family, is_unlocked=True, actor_id=None)
        purchase.status = PurchaseStatus.PAID
