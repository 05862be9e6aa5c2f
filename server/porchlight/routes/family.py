from fastapi import APIRouter

from porchlight.routes.access import CurrentMember
from porchlight.routes.dependencies import ReadConnection
from porchlight.schemas.family import FamilyRead
from porchlight.services import family

router = APIRouter(prefix="/family", tags=["family"])


@router.get("")
async def get_family(member: CurrentMember, connection: ReadConnection) -> FamilyRead:
    return await family.get_family(connection, member)
