from fastapi import APIRouter

from porchlight.routes.access import CurrentCaller
from porchlight.routes.dependencies import AppDatabase, AppSettings, ReadConnection, WriteSession
from porchlight.schemas.privacy import DeletionRequestCreate, DeletionRequestRead
from porchlight.services.privacy import account_deletion

router = APIRouter(prefix="/me/deletion-request", tags=["privacy"])


@router.get("")
async def get_deletion_request(connection: ReadConnection, caller: CurrentCaller) -> DeletionRequestRead | None:
    return await account_deletion.find_request(connection, user_id=caller.user_id)


@router.post("", status_code=202)
async def request_deletion(
    body: DeletionRequestCreate,
    caller: CurrentCaller,
    session: WriteSession,
    database: AppDatabase,
    settings: AppSettings,
) -> DeletionRequestRead:
    return await account_deletion.request_deletion(session, database, settings, caller, proof=body)


@router.delete("", status_code=204)
async def cancel_deletion_request(caller: CurrentCaller, session: WriteSession) -> None:
    await account_deletion.cancel_request(session, caller)
