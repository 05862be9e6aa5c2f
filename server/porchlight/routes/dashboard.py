from fastapi import APIRouter

from porchlight.routes.access import CurrentMember
from porchlight.routes.dependencies import ReadConnection
from porchlight.schemas.dashboard import DashboardRead
from porchlight.services import dashboard

router = APIRouter(prefix="/dashboard", tags=["dashboard"])


@router.get("")
async def get_dashboard(connection: ReadConnection, member: CurrentMember) -> DashboardRead:
    return await dashboard.get_dashboard(connection, member)
