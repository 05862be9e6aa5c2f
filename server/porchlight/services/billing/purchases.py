"""The Family Setup Unlock. Every transaction locks the store transaction first and the family second."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.errors import ConflictError
from porchlight.gateways.receipts import (
    InvalidReceiptError,
    PurchaseStatus,
    ReceiptVerifier,
    StorePlatform,
    VerifiedReceipt,
)
from porchlight.models.audit import AuditAction
from porchlight.models.family import Family
from porchlight.models.purchases import Purchase, StoreTransaction
from porchlight.permissions import Member
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.purchases import PurchaseCreate, PurchaseRead
from porchlight.services.accounts.rate_limits import RateLimit, limit_failures
from porchlight.services.family.details import describe_family
from porchlight.services.family.members import lock_family
from porchlight.services.history.audit import append_audit_entry, compute_changes
from porchlight.services.pagination import Paginator

# Each verification of an Android receipt uses the Google Play API quota that all families share.
VERIFICATION_LIMIT = RateLimit(scope="receipt", max_attempts=30)

PURCHASES_PAGINATOR = Paginator(
    select(Purchase.__table__).where(Purchase.family_id == bindparam("family_id")),
    PurchaseRead,
    sort_keys=("created_at", "id"),
    descending=True,
)


async def list_purchases(connection: AsyncConnection, member: Member, *, page: PageRequest) -> Page[PurchaseRead]:
    return await PURCHASES_PAGINATOR.fetch_page(connection, page, {"family_id": member.family_id})


async def create_purchase(
    session: AsyncSession, member: Member, *, database: Database, verifier: ReceiptVerifier, body: PurchaseCreate
) -> PurchaseRead:
    # Verification comes first, so no lock is held while the store answers.
    async with limit_failures(database, VERIFICATION_LIMIT, subject=str(member.user_id)):
        receipt = await verifier.verify(body.platform, body.receipt)
    purchase = await record_receipt(session, member, platform=body.platform, receipt=receipt)
    return PurchaseRead.model_validate(purchase)


async def record_receipt(
    session: AsyncSession, member: Member, *, platform: StorePlatform, receipt: VerifiedReceipt
) -> Purchase:
    transaction = await lock_store_transaction(session, receipt.provider_ref, initial_time=receipt.purchased_at)
    family = await lock_family(session, family_id=member.family_id)
    if family.unlocked:
        raise ConflictError("already_unlocked", "The family is already unlocked.")
    if receipt.purchased_at > transaction.changed_at:
        transaction.is_refunded = False
        transaction.changed_at = receipt.purchased_at
    if transaction.is_refunded:
        raise InvalidReceiptError("The store refunded the transaction in receipt.")

    purchase = await session.scalar(select(Purchase).where(Purchase.provider_ref == receipt.provider_ref))
    if purchase is None:
        purchase = Purchase(
            family_id=family.id, buyer_id=member.user_id, platform=platform, provider_ref=receipt.provider_ref
        )
        session.add(purchase)
    elif purchase.family_id != family.id:
        raise ConflictError("receipt_in_use", "Another family holds the transaction in receipt.")
    purchase.status = receipt.status
    purchase.amount = receipt.amount
    purchase.currency = receipt.currency
    await session.flush()

    if purchase.status is PurchaseStatus.PAID:
        await set_family_unlocked(session, family, is_unlocked=True, actor_id=member.user_id)
    return purchase


async def lock_store_transaction(
    session: AsyncSession, provider_ref: str, *, initial_time: datetime
) -> StoreTransaction:
    """A transaction that is not stored yet is inserted as not refunded at `initial_time`."""
    statement = insert(StoreTransaction).values(provider_ref=provider_ref, is_refunded=False, changed_at=initial_time)
    await session.execute(statement.on_conflict_do_nothing())
    return await session.get_one(StoreTransaction, provider_ref, with_for_update=True, populate_existing=True)


async def set_family_unlocked(
    session: AsyncSession, family: Family, *, is_unlocked: bool, actor_id: UUID | None
) -> None:
    changes = compute_changes({"unlocked": family.unlocked}, {"unlocked": is_unlocked})
    family.unlocked = is_unlocked
    family.unlocked_at = get_current_time() if is_unlocked else None
    await append_audit_entry(
        session, describe_family(family), actor_id=actor_id, action=AuditAction.UPDATED, changes=changes
    )
