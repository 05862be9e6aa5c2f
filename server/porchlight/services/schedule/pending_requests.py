from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.models.requests import ParentRequest, RequestKind, RequestStatus
from porchlight.permissions import Member
from porchlight.schemas.base import DEFAULT_PAGE_SIZE
from porchlight.schemas.holiday_requests import HolidayRequestRead
from porchlight.schemas.schedule_requests import PatternRequestRead, SwapRequestRead
from porchlight.services.schedule.request_queries import select_requests

AnyRequestRead = HolidayRequestRead | PatternRequestRead | SwapRequestRead

REQUESTS_ADAPTER = TypeAdapter(list[AnyRequestRead])
PENDING_REQUESTS_QUERY = (
    select_requests(tuple(RequestKind))
    .where(ParentRequest.status == RequestStatus.PENDING)
    .order_by(ParentRequest.start_date, ParentRequest.id)
    .limit(DEFAULT_PAGE_SIZE)
)


async def list_pending_requests(connection: AsyncConnection, member: Member) -> list[AnyRequestRead]:
    """Return the pending requests of all kinds that start soonest. The result is empty for a guardian."""
    if not member.can_view(ParentRequest.area, ParentRequest.audience):
        return []
    result = await connection.execute(PENDING_REQUESTS_QUERY, {"family_id": member.family_id})
    return REQUESTS_ADAPTER.validate_python([dict(row) for row in result.mappings()])
