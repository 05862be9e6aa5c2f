from uuid import UUID

from fastapi import APIRouter

from porchlight.routes.access import CurrentOwner
from porchlight.routes.dependencies import PageParameters, ReadConnection, WriteSession
from porchlight.schemas.base import Page
from porchlight.schemas.invites import InviteCreate, InviteRead
from porchlight.services.family import invites

router = APIRouter(prefix="/invites", tags=["family"])


@router.get("")
async def list_invites(connection: ReadConnection, member: CurrentOwner, page: PageParameters) -> Page[InviteRead]:
    return await invites.list_invites(connection, member, page=page)


@router.post("", status_code=201)
async def create_invite(body: InviteCreate, member: CurrentOwner, session: WriteSession) -> InviteRead:
    return await invites.create_invite(session, member, role=body.role)


@router.delete("/{invite_id}", status_code=204)
async def revoke_invite(invite_id: UUID, member: CurrentOwner, session: WriteSession) -> None:
    await invites.revoke_invite(session, member, invite_id=invite_id)
