"""The packing list. `isPacked` is derived from `packed_at` and the schedule, so no job has to reset it."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import DateTime, bindparam, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_date, get_current_time
from porchlight.database import Executor
from porchlight.errors import StaleWriteError
from porchlight.models.packing_items import PackingItem
from porchlight.permissions import Member
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.packing_items import PackingItemCreate, PackingItemPatch, PackingItemRead
from porchlight.services import records
from porchlight.services.pagination import Paginator
from porchlight.services.records import CreateResult, RowQuery
from porchlight.services.schedule.resolver import resolve_schedule

# A handover can run late, so packing counts towards it for this long after its time.
HANDOVER_GRACE_PERIOD = timedelta(hours=1)
# Longer than the longest cycle. Without any handover, `isPacked` expires after this period.
HANDOVER_SEARCH_PERIOD = timedelta(weeks=9)


class PackingPeriod(NamedTuple):
    """The interval in which packing counts towards the next handover."""

    start_at: datetime
    end_at: datetime | None


IS_PACKED = func.coalesce(PackingItem.packed_at > bindparam("start_at"), False)
DERIVED_COLUMNS = (
    IS_PACKED.label("is_packed"),
    case((IS_PACKED, bindparam("end_at", type_=DateTime(timezone=True)))).label("packed_until"),
)
ITEMS_QUERY = records.select_records(PackingItem).add_columns(*DERIVED_COLUMNS)
# The replay of a POST returns a deleted item too.
ALL_ITEMS_QUERY = select(PackingItem.__table__, *DERIVED_COLUMNS).where(PackingItem.family_id == bindparam("family_id"))
ITEMS_PAGINATOR = Paginator(
    ITEMS_QUERY.where(or_(PackingItem.is_regular, PackingItem.packed_at.is_(None), IS_PACKED)),
    PackingItemRead,
    sort_keys=("created_at", "id"),
)


async def list_items(connection: AsyncConnection, member: Member, *, page: PageRequest) -> Page[PackingItemRead]:
    period = await find_packing_period(connection, member)
    return await ITEMS_PAGINATOR.fetch_page(connection, page, {"family_id": member.family_id, **period._asdict()})


async def get_item(connection: AsyncConnection, member: Member, *, item_id: UUID) -> PackingItemRead:
    return await read_item(connection, member, item_id=item_id, period=await find_packing_period(connection, member))


async def create_item(
    session: AsyncSession, member: Member, *, body: PackingItemCreate
) -> CreateResult[PackingItemRead]:
    _, is_created = await records.create_record(session, member, PackingItem, values=body.model_dump())
    period = await find_packing_period(session, member)
    item = await read_item(await session.connection(), member, item_id=body.id, period=period, query=ALL_ITEMS_QUERY)
    return CreateResult(item, is_created)


async def update_item(
    session: AsyncSession, member: Member, *, item_id: UUID, body: PackingItemPatch
) -> PackingItemRead:
    values = body.get_changed_values()
    # Every editor may change `is_packed` of every item.
    lock = records.lock_record if values.keys() <= {"is_packed"} else records.lock_editable_record
    item = await lock(session, member, PackingItem, record_id=item_id)
    period = await find_packing_period(session, member)

    was_packed = item.packed_at is not None and item.packed_at > period.start_at
    is_packed = values.pop("is_packed", was_packed)
    if is_packed != was_packed:
        values["packed_at"] = min(body.updated_at, get_current_time()) if is_packed else None
    elif not is_packed and values.get("is_regular") is False:
        # A `packed_at` of an earlier handover would remove the item from the list.
        values["packed_at"] = None
    try:
        await records.update_record(session, member, item, values=values, edited_at=body.updated_at)
    except StaleWriteError as error:
        # Clients know the column `packed_at` as the field `isPacked`.
        if error.current_values is not None and "packedAt" in error.current_values:
            del error.current_values["packedAt"]
            error.current_values["isPacked"] = was_packed
        raise
    await session.flush()
    return await read_item(await session.connection(), member, item_id=item_id, period=period)


async def delete_item(session: AsyncSession, member: Member, *, item_id: UUID) -> None:
    await records.delete_record(session, member, PackingItem, record_id=item_id)


async def read_item(
    connection: AsyncConnection, member: Member, *, item_id: UUID, period: PackingPeriod, query: RowQuery = ITEMS_QUERY
) -> PackingItemRead:
    bound_query = query.params(period._asdict())
    return await records.read_record(connection, member, bound_query, PackingItemRead, record_id=item_id)


async def find_packing_period(executor: Executor, member: Member) -> PackingPeriod:
    now = get_current_time()
    today = get_current_date(member.time_zone)
    schedule = await resolve_schedule(
        executor,
        family_id=member.family_id,
        time_zone=member.time_zone,
        start_date=today - HANDOVER_SEARCH_PERIOD,
        end_date=today + HANDOVER_SEARCH_PERIOD,
    )
    boundaries = [handover.handover_at + HANDOVER_GRACE_PERIOD for handover in schedule.handovers]
    return PackingPeriod(
        start_at=max((instant for instant in boundaries if instant <= now), default=now - HANDOVER_SEARCH_PERIOD),
        end_at=min((instant for instant in boundaries if instant > now), default=None),
    )
