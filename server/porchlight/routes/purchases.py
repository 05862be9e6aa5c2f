from fastapi import APIRouter

from porchlight.routes.access import CurrentOwner
from porchlight.routes.dependencies import AppGateways, PageParameters, ReadConnection, WriteSession
from porchlight.schemas.base import Page
from porchlight.schemas.purchases import PurchaseCreate, PurchaseRead
from porchlight.services import purchases

router = APIRouter(prefix="/purchases", tags=["purchases"])


@router.get("")
async def list_purchases(member: CurrentOwner, page: PageParameters, connection: ReadConnection) -> Page[PurchaseRead]:
    return await purchases.list_purchases(connection, member, page=page)


@router.post("", status_code=201)
async def create_purchase(
    body: PurchaseCreate, member: CurrentOwner, session: WriteSession, gateways: AppGateways
) -> PurchaseRead:
    return await purchases.create_purchase(session, member, verifier=gateways.receipt_verifier, body=body)
