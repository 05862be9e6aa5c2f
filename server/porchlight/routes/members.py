from uuid import UUID

from fastapi import APIRouter

from porchlight.permissions import Area, Level
from porchlight.routes.access import CurrentOwner
from porchlight.routes.dependencies import AppDatabase, AppGateways, WriteSession
from porchlight.schemas.family import PermissionsRead
from porchlight.services.family import departures, guardian_permissions

router = APIRouter(prefix="/members", tags=["family"])


@router.patch("/{user_id}/permissions")
async def update_permissions(
    user_id: UUID, levels: dict[Area, Level], member: CurrentOwner, session: WriteSession
) -> PermissionsRead:
    return await guardian_permissions.update_permissions(session, member, user_id=user_id, levels=levels)


@router.delete("/{user_id}", status_code=204)
async def remove_member(
    user_id: UUID, member: CurrentOwner, session: WriteSession, database: AppDatabase, gateways: AppGateways
) -> None:
    await departures.remove_member(session, database, gateways.file_storage, member, user_id=user_id)
