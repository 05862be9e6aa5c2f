from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.models.requests import RequestKind, RequestStatus
from porchlight.permissions import Member
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.schedule_requests import ScheduleRequestCreate, ScheduleRequestRead, SwapRequestCreate
from porchlight.services import records
from porchlight.services.pagination import Paginator
from porchlight.services.records import CreateResult
from porchlight.services.schedule import request_transitions
from porchlight.services.schedule.request_queries import REQUEST_SORT_KEYS, select_requests

KINDS = (RequestKind.PATTERN, RequestKind.SWAP)
REQUESTS_QUERY = select_requests(KINDS)
REQUESTS_PAGINATOR = Paginator(REQUESTS_QUERY, ScheduleRequestRead, sort_keys=REQUEST_SORT_KEYS, descending=True)


async def list_requests(connection: AsyncConnection, member: Member, *, page: PageRequest) -> Page[ScheduleRequestRead]:
    return await REQUESTS_PAGINATOR.fetch_page(connection, page, {"family_id": member.family_id})


async def get_request(connection: AsyncConnection, member: Member, *, request_id: UUID) -> ScheduleRequestRead:
    return await records.read_record(connection, member, REQUESTS_QUERY, ScheduleRequestRead, record_id=request_id)


async def create_request(
    session: AsyncSession, member: Member, *, body: ScheduleRequestCreate
) -> CreateResult[ScheduleRequestRead]:
    values = body.model_dump()
    if isinstance(body, SwapRequestCreate):
        values["nights"].sort(key=lambda night: night["date"])
        values |= {"start_date": min(body.list_dates()), "end_date": max(body.list_dates())}
    is_created = await request_transitions.submit_request(session, member, values=values)
    return CreateResult(await get_request(await session.connection(), member, request_id=body.id), is_created)


async def change_status(
    session: AsyncSession, member: Member, *, request_id: UUID, status: RequestStatus, note: str | None = None
) -> ScheduleRequestRead:
    await request_transitions.change_status(
        session, member, request_id=request_id, kinds=KINDS, status=status, note=note
    )
    return await get_request(await session.connection(), member, request_id=request_id)
