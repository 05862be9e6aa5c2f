from fastapi import APIRouter

from porchlight.routes.access import CurrentCaller, CurrentMember, CurrentOwner
from porchlight.routes.dependencies import AppDatabase, AppGateways, ReadConnection, WriteSession
from porchlight.schemas.family import FamilyCreate, FamilyPatch, FamilyRead
from porchlight.schemas.invites import JoinRequest
from porchlight.services.family import departures, details, joining
from porchlight.services.privacy import family_deletion

router = APIRouter(prefix="/family", tags=["family"])


@router.post("", status_code=201)
async def create_family(body: FamilyCreate, caller: CurrentCaller, session: WriteSession) -> FamilyRead:
    return await details.create_family(session, user_id=caller.user_id, body=body)


@router.get("")
async def get_family(connection: ReadConnection, member: CurrentMember) -> FamilyRead:
    return await details.get_family(connection, member)


@router.patch("")
async def update_family(body: FamilyPatch, member: CurrentOwner, session: WriteSession) -> FamilyRead:
    return await details.update_family(session, member, body=body)


@router.delete("", status_code=204)
async def delete_family(
    member: CurrentOwner, session: WriteSession, database: AppDatabase, gateways: AppGateways
) -> None:
    await family_deletion.delete_family(session, database, gateways.file_storage, member)


@router.post("/cancel-deletion", status_code=204)
async def cancel_family_deletion(member: CurrentOwner, session: WriteSession) -> None:
    await family_deletion.cancel_notice(session, member)


@router.post("/join")
async def join_family(
    body: JoinRequest, caller: CurrentCaller, session: WriteSession, database: AppDatabase
) -> FamilyRead:
    return await joining.join_family(session, database, user_id=caller.user_id, code=body.code)


@router.post("/leave", status_code=204)
async def leave_family(
    member: CurrentMember, session: WriteSession, database: AppDatabase, gateways: AppGateways
) -> None:
    await departures.remove_member(session, database, gateways.file_storage, member, user_id=member.user_id)
