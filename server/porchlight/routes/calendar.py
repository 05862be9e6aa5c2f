from typing import Annotated

from fastapi import APIRouter, Query

from porchlight.routes.calendar_access import CalendarViewer
from porchlight.routes.dependencies import ReadConnection
from porchlight.schemas.calendar import CalendarRead
from porchlight.schemas.fields import CalendarDate
from porchlight.services.calendar import date_range

router = APIRouter(prefix="/calendar", tags=["calendar"])


@router.get("")
async def get_calendar(
    start_date: Annotated[CalendarDate, Query(alias="startDate")],
    end_date: Annotated[CalendarDate, Query(alias="endDate")],
    connection: ReadConnection,
    member: CalendarViewer,
) -> CalendarRead:
    return await date_range.get_calendar(connection, member, start_date=start_date, end_date=end_date)
