from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from porchlight.routes.dependencies import PageParameters, ReadConnection, WriteSession
from porchlight.routes.expense_dependencies import Parent, Viewer
from porchlight.routes.responses import send_create_result
from porchlight.schemas.base import Page
from porchlight.schemas.expenses import ExpenseFilter
from porchlight.schemas.settlements import SettlementCreate, SettlementPreview, SettlementRead
from porchlight.services.expenses import settlements

router = APIRouter(prefix="/settlements", tags=["expenses"])


@router.get("")
async def list_settlements(connection: ReadConnection, member: Viewer, page: PageParameters) -> Page[SettlementRead]:
    return await settlements.list_settlements(connection, member, page=page)


@router.get("/preview")
async def preview_settlement(
    connection: ReadConnection, member: Parent, expense_filter: Annotated[ExpenseFilter, Query()]
) -> SettlementPreview:
    return await settlements.preview_settlement(connection, member, expense_filter=expense_filter)


@router.post("", status_code=201)
async def create_settlement(
    body: SettlementCreate, member: Parent, session: WriteSession, response: Response
) -> SettlementRead:
    return send_create_result(response, await settlements.create_settlement(session, member, body=body))


@router.delete("/{settlement_id}", status_code=204)
async def undo_settlement(settlement_id: UUID, member: Parent, session: WriteSession) -> None:
    await settlements.undo_settlement(session, member, settlement_id=settlement_id)
