from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from porchlight.permissions import Area, Audience, Member
from porchlight.routes.access import MemberAccess
from porchlight.routes.dependencies import PageParameters, ReadConnection, WriteSession
from porchlight.routes.responses import send_create_result
from porchlight.schemas.base import Page
from porchlight.schemas.children import ChildCreate, ChildPatch, ChildRead
from porchlight.services import children

router = APIRouter(prefix="/children", tags=["children"])

Viewer = Annotated[Member, Depends(MemberAccess(Area.CHILDREN))]
Parent = Annotated[Member, Depends(MemberAccess(Area.CHILDREN, audience=Audience.PARENTS))]


@router.get("")
async def list_children(connection: ReadConnection, member: Viewer, page: PageParameters) -> Page[ChildRead]:
    return await children.list_children(connection, member, page=page)


@router.post("", status_code=201)
async def create_child(body: ChildCreate, member: Parent, session: WriteSession, response: Response) -> ChildRead:
    return send_create_result(response, await children.create_child(session, member, body=body))


@router.get("/{child_id}")
async def get_child(child_id: UUID, connection: ReadConnection, member: Viewer) -> ChildRead:
    return await children.get_child(connection, member, child_id=child_id)


@router.patch("/{child_id}")
async def update_child(child_id: UUID, body: ChildPatch, member: Parent, session: WriteSession) -> ChildRead:
    return await children.update_child(session, member, child_id=child_id, body=body)


@router.delete("/{child_id}", status_code=204)
async def delete_child(child_id: UUID, member: Parent, session: WriteSession) -> None:
    await children.delete_child(session, member, child_id=child_id)
