from fastapi import APIRouter

from porchlight.routes.access import CurrentCaller
from porchlight.schemas.base import Page
from porchlight.schemas.countries import CountryRead
from porchlight.services.family import countries

router = APIRouter(prefix="/countries", tags=["countries"])


@router.get("")
async def list_countries(_caller: CurrentCaller) -> Page[CountryRead]:
    return countries.list_countries()
