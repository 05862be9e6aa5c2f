from fastapi import APIRouter, Request, Response

from porchlight.routes.access import CurrentMember
from porchlight.routes.calendar_access import CalendarViewer
from porchlight.routes.dependencies import ReadConnection, WriteSession
from porchlight.schemas.calendar import CalendarFeedCreated, CalendarFeedStatus
from porchlight.services.calendar import feed_content, feeds

router = APIRouter(prefix="/calendar-feed", tags=["calendar"])


class IcsResponse(Response):
    media_type = "text/calendar"


@router.get("")
async def get_calendar_feed_status(connection: ReadConnection, member: CalendarViewer) -> CalendarFeedStatus:
    return await feeds.get_feed_status(connection, member)


@router.post("", status_code=201)
async def create_calendar_feed(member: CalendarViewer, session: WriteSession, request: Request) -> CalendarFeedCreated:
    token = await feeds.issue_feed_token(session, member)
    return CalendarFeedCreated(url=str(request.url_for("render_calendar_feed", token=token)))


@router.delete("", status_code=204)
async def revoke_calendar_feed(member: CurrentMember, session: WriteSession) -> None:
    await feeds.revoke_feed_token(session, member)


@router.get("/{token}.ics", response_class=IcsResponse)
async def render_calendar_feed(token: str, connection: ReadConnection) -> IcsResponse:
    content = await feed_content.render_feed(connection, token=token)
    return IcsResponse(content, headers={"X-Robots-Tag": "noindex"})
