from fastapi import APIRouter

from porchlight.routes.access import CurrentOwner
from porchlight.routes.dependencies import (
    AnonymousWriteSession,
    AppDatabase,
    AppGateways,
    PageParameters,
    ReadConnection,
    WriteSession,
)
from porchlight.schemas.base import Page
from porchlight.schemas.purchases import AppStoreNotification, PurchaseCreate, PurchaseRead
from porchlight.services.billing import purchases, refunds

router = APIRouter(prefix="/purchases", tags=["purchases"])


@router.get("")
async def list_purchases(connection: ReadConnection, member: CurrentOwner, page: PageParameters) -> Page[PurchaseRead]:
    return await purchases.list_purchases(connection, member, page=page)


@router.post("", status_code=201)
async def create_purchase(
    body: PurchaseCreate, member: CurrentOwner, session: WriteSession, database: AppDatabase, gateways: AppGateways
) -> PurchaseRead:
    return await purchases.create_purchase(
        session, member, database=database, verifier=gateways.receipt_verifier, body=body
    )


@router.post("/app-store-notifications", status_code=204)
async def receive_app_store_notification(
    body: AppStoreNotification, session: AnonymousWriteSession, gateways: AppGateways
) -> None:
    """App Store Server Notifications V2. Apple's signature authenticates the request."""
    await refunds.apply_app_store_notification(
        session, verifier=gateways.receipt_verifier, signed_payload=body.signed_payload
    )
