from fastapi import APIRouter
from sqlalchemy import select

from porchlight.routes.dependencies import ReadConnection
from porchlight.schemas.health import HealthRead

router = APIRouter(prefix="/health", tags=["health"])


@router.get("")
async def check_liveness() -> HealthRead:
    return HealthRead()


@router.get("/ready")
async def check_readiness(connection: ReadConnection) -> HealthRead:
    await connection.execute(select(1))
    return HealthRead()
