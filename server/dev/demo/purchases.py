"""The purchase with which the owner unlocked the demo family when creating it."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from dev.fakes import FAKE_PRICE
from porchlight.gateways.receipts import PurchaseStatus, StorePlatform
from porchlight.models.purchases import Purchase
from porchlight.services.billing.purchases import lock_store_transaction


async def add_demo_data(session: AsyncSession, demo: DemoFamily) -> None:
    owner = demo.owner
    transaction = await lock_store_transaction(session, f"fake:{owner.family_id}", initial_time=owner.joined_at)
    session.add(
        Purchase(
            family_id=owner.family_id,
            buyer_id=owner.user_id,
            platform=StorePlatform.IOS,
            provider_ref=transaction.provider_ref,
            amount=FAKE_PRICE,
            currency="GBP",
            status=PurchaseStatus.PAID,
            created_at=owner.joined_at,
        )
    )
