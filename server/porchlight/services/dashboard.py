from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.clock import get_current_date
from porchlight.permissions import Area, Member
from porchlight.schemas.dashboard import DashboardRead
from porchlight.schemas.timeline import TimelinePageRequest
from porchlight.services import timeline
from porchlight.services.calendar.date_range import get_calendar
from porchlight.services.expenses.balance import get_balance
from porchlight.services.messaging.threads import count_unread_messages
from porchlight.services.schedule.pending_requests import list_pending_requests

UPCOMING_PERIOD = timedelta(days=7)
LATEST_ENTRIES_PAGE = TimelinePageRequest(limit=3)


async def get_dashboard(connection: AsyncConnection, member: Member) -> DashboardRead:
    today = get_current_date(member.time_zone)
    dashboard = DashboardRead(
        today=today,
        pending_requests=await list_pending_requests(connection, member),
        unread_message_count=await count_unread_messages(connection, member),
    )
    if member.can_view(Area.CALENDAR):
        dashboard.calendar = await get_calendar(connection, member, start_date=today, end_date=today + UPCOMING_PERIOD)
    if member.can_view(Area.TIMELINE):
        page = await timeline.list_entries(connection, member, page=LATEST_ENTRIES_PAGE)
        dashboard.latest_timeline_entries = page.items
    if member.can_view(Area.EXPENSES):
        dashboard.balances = (await get_balance(connection, member)).items
    return dashboard
