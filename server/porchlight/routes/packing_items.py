from uuid import UUID

from fastapi import APIRouter, Response

from porchlight.routes.calendar_access import CalendarEditor, CalendarViewer
from porchlight.routes.dependencies import PageParameters, ReadConnection, WriteSession
from porchlight.routes.responses import send_create_result
from porchlight.schemas.base import Page
from porchlight.schemas.packing_items import PackingItemCreate, PackingItemPatch, PackingItemRead
from porchlight.services.schedule import packing_items

router = APIRouter(prefix="/packing-items", tags=["packing"])


@router.get("")
async def list_packing_items(
    connection: ReadConnection, member: CalendarViewer, page: PageParameters
) -> Page[PackingItemRead]:
    return await packing_items.list_items(connection, member, page=page)


@router.post("", status_code=201)
async def create_packing_item(
    body: PackingItemCreate, member: CalendarEditor, session: WriteSession, response: Response
) -> PackingItemRead:
    return send_create_result(response, await packing_items.create_item(session, member, body=body))


@router.get("/{item_id}")
async def get_packing_item(item_id: UUID, connection: ReadConnection, member: CalendarViewer) -> PackingItemRead:
    return await packing_items.get_item(connection, member, item_id=item_id)


@router.patch("/{item_id}")
async def update_packing_item(
    item_id: UUID, body: PackingItemPatch, member: CalendarEditor, session: WriteSession
) -> PackingItemRead:
    return await packing_items.update_item(session, member, item_id=item_id, body=body)


@router.delete("/{item_id}", status_code=204)
async def delete_packing_item(item_id: UUID, member: CalendarEditor, session: WriteSession) -> None:
    await packing_items.delete_item(session, member, item_id=item_id)
