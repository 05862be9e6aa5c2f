from fastapi import APIRouter

from porchlight.routes.access import CurrentCaller
from porchlight.routes.dependencies import ReadConnection
from porchlight.schemas.accounts import UserRead
from porchlight.services import accounts

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_profile(caller: CurrentCaller, connection: ReadConnection) -> UserRead:
    return await accounts.get_user(connection, user_id=caller.user_id)
