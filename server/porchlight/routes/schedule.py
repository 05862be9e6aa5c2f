from typing import Annotated

from fastapi import APIRouter, Query

from porchlight.routes.calendar_access import CalendarParent, CalendarViewer
from porchlight.routes.dependencies import ReadConnection
from porchlight.schemas.fields import MAX_DATE, MIN_DATE
from porchlight.schemas.schedule import NightCountsList
from porchlight.schemas.schedule_requests import ActivePatternList
from porchlight.services.schedule import overview

router = APIRouter(prefix="/schedule", tags=["schedule"])


@router.get("/patterns")
async def list_active_patterns(connection: ReadConnection, member: CalendarParent) -> ActivePatternList:
    return await overview.list_active_patterns(connection, member)


@router.get("/night-counts")
async def count_nights(
    year: Annotated[int, Query(ge=MIN_DATE.year, le=MAX_DATE.year)], connection: ReadConnection, member: CalendarViewer
) -> NightCountsList:
    return await overview.count_nights(connection, member, year=year)
