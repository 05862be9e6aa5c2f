from typing import Literal

from fastapi import APIRouter

from porchlight.schemas.base import Schema

router = APIRouter(prefix="/health", tags=["health"])


class HealthRead(Schema):
    status: Literal["ok"] = "ok"


@router.get("")
async def check_liveness() -> HealthRead:
    return HealthRead()
