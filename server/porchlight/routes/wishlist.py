from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from porchlight.permissions import Area, Level, Member
from porchlight.routes.access import MemberAccess
from porchlight.routes.dependencies import ReadConnection, WriteSession
from porchlight.routes.responses import send_create_result
from porchlight.schemas.base import Page
from porchlight.schemas.wishlist import (
    WishlistItemCreate,
    WishlistItemPatch,
    WishlistItemRead,
    WishlistPageRequest,
    WishlistPurchase,
    WishlistPurchaseUndo,
)
from porchlight.services import wishlist

router = APIRouter(prefix="/wishlist-items", tags=["wishlist"])

Viewer = Annotated[Member, Depends(MemberAccess(Area.WISHLIST))]
Editor = Annotated[Member, Depends(MemberAccess(Area.WISHLIST, Level.EDIT))]


@router.get("")
async def list_wishlist_items(
    connection: ReadConnection, member: Viewer, page: Annotated[WishlistPageRequest, Query()]
) -> Page[WishlistItemRead]:
    return await wishlist.list_items(connection, member, page=page)


@router.post("", status_code=201)
async def create_wishlist_item(
    body: WishlistItemCreate, member: Editor, session: WriteSession, response: Response
) -> WishlistItemRead:
    return send_create_result(response, await wishlist.create_item(session, member, body=body))


@router.get("/{item_id}")
async def get_wishlist_item(item_id: UUID, connection: ReadConnection, member: Viewer) -> WishlistItemRead:
    return await wishlist.get_item(connection, member, item_id=item_id)


@router.patch("/{item_id}")
async def update_wishlist_item(
    item_id: UUID, body: WishlistItemPatch, member: Editor, session: WriteSession
) -> WishlistItemRead:
    return await wishlist.update_item(session, member, item_id=item_id, body=body)


@router.delete("/{item_id}", status_code=204)
async def delete_wishlist_item(item_id: UUID, member: Editor, session: WriteSession) -> None:
    await wishlist.delete_item(session, member, item_id=item_id)


@router.post("/{item_id}/mark-bought")
async def mark_wishlist_item_bought(
    item_id: UUID, member: Editor, session: WriteSession, body: WishlistPurchase | None = None
) -> WishlistItemRead:
    return await wishlist.mark_bought(session, member, item_id=item_id, expense_id=body.expense_id if body else None)


@router.post("/{item_id}/mark-wanted")
async def mark_wishlist_item_wanted(
    item_id: UUID, member: Editor, session: WriteSession, body: WishlistPurchaseUndo | None = None
) -> WishlistItemRead:
    expected_buyer_id = body.expected_buyer_id if body else None
    return await wishlist.mark_wanted(session, member, item_id=item_id, expected_buyer_id=expected_buyer_id)
