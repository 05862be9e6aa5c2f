from uuid import UUID

from fastapi import APIRouter

from porchlight.routes.access import CurrentCaller
from porchlight.routes.dependencies import AppDatabase, AppSettings, PageParameters, ReadConnection, WriteSession
from porchlight.schemas.accounts import AuthSessionRead, PasswordUpdate, UserPatch, UserRead
from porchlight.schemas.base import Page
from porchlight.services.accounts import credentials, devices, profile

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_profile(connection: ReadConnection, caller: CurrentCaller) -> UserRead:
    return await profile.get_user(connection, user_id=caller.user_id)


@router.patch("")
async def update_profile(body: UserPatch, caller: CurrentCaller, session: WriteSession) -> UserRead:
    return await profile.update_user(session, caller, body=body)


@router.put("/password", status_code=204)
async def change_password(
    body: PasswordUpdate, caller: CurrentCaller, session: WriteSession, database: AppDatabase, settings: AppSettings
) -> None:
    await credentials.change_password(session, database, settings, caller, body=body)


@router.get("/sessions")
async def list_devices(
    connection: ReadConnection, caller: CurrentCaller, page: PageParameters
) -> Page[AuthSessionRead]:
    return await devices.list_devices(connection, caller, page=page)


@router.delete("/sessions/{session_id}", status_code=204)
async def sign_out_device(session_id: UUID, caller: CurrentCaller, session: WriteSession) -> None:
    await devices.revoke_token(session, user_id=caller.user_id, auth_session_id=session_id)
