"""A 2-2-3 home schedule, requests in several states, and the packing list."""

from datetime import date, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from porchlight.clock import get_current_time
from porchlight.models.family import Home
from porchlight.models.requests import RequestKind, RequestStatus
from porchlight.permissions import Member
from porchlight.schemas.holiday_requests import HolidayRequestCreate
from porchlight.schemas.packing_items import PackingItemCreate, PackingItemPatch
from porchlight.schemas.schedule_requests import (
    PatternHandoverOverride,
    PatternRequestCreate,
    SwapNight,
    SwapRequestCreate,
)
from porchlight.services.schedule import holiday_requests, packing_items, schedule_requests

# (name, is_regular, is_packed)
PACKING_ITEMS = (
    ("School bags", True, True),
    ("Leo's inhaler", True, True),
    ("Reading books", True, False),
    ("Rabbit", True, True),
    ("Signed trip form", False, False),
)


async def add_demo_data(session: AsyncSession, demo: DemoFamily) -> None:
    monday = demo.today - timedelta(days=demo.today.weekday())
    await add_pattern_and_swap(session, demo, monday=monday)
    await add_holidays(session, demo, monday=monday)
    for name, is_regular, is_packed in PACKING_ITEMS:
        await demo.backdater.set_days_ago(170 if is_regular else 7)
        body = PackingItemCreate(id=uuid4(), name=name, is_regular=is_regular)
        await packing_items.create_item(session, demo.owner, body=body)
        await demo.backdater.set_age(timedelta(hours=4))
        patch = PackingItemPatch(is_packed=is_packed, updated_at=get_current_time())
        await packing_items.update_item(session, demo.owner, item_id=body.id, body=patch)


async def add_pattern_and_swap(session: AsyncSession, demo: DemoFamily, *, monday: date) -> None:
    child_ids = [demo.mia_id, demo.leo_id]
    pattern = PatternRequestCreate(
        id=uuid4(),
        kind=RequestKind.PATTERN,
        child_ids=child_ids,
        home_sequence="AABBAAABBAABBB",
        start_date=monday - timedelta(weeks=26),
        handover_time="17:30",
        handover_overrides=[
            PatternHandoverOverride(day_index=day_index, time="15:30", location="Oakfield Primary")
            for day_index in (4, 11)
        ],
    )
    await demo.backdater.set_days_ago(192)
    await schedule_requests.create_request(session, demo.owner, body=pattern)
    await demo.backdater.set_days_ago(191)
    await schedule_requests.change_status(session, demo.coparent, request_id=pattern.id, status=RequestStatus.APPROVED)

    saturday = monday - timedelta(weeks=4) + timedelta(days=5)
    swap = SwapRequestCreate(
        id=uuid4(),
        kind=RequestKind.SWAP,
        child_ids=child_ids,
        nights=[SwapNight(date=saturday + timedelta(days=offset), home=Home.B) for offset in (0, 1)],
        note="My sister is visiting and would love to see them.",
    )
    await demo.backdater.set_days_ago(38)
    await schedule_requests.create_request(session, demo.coparent, body=swap)
    await demo.backdater.set_days_ago(37)
    await schedule_requests.change_status(
        session, demo.owner, request_id=swap.id, status=RequestStatus.APPROVED, note="Of course."
    )


async def add_holidays(session: AsyncSession, demo: DemoFamily, *, monday: date) -> None:
    async def request_holiday(
        member: Member, destination: str, *, day_offsets: tuple[int, int], note: str | None = None
    ) -> HolidayRequestCreate:
        body = HolidayRequestCreate(
            id=uuid4(),
            child_ids=[demo.mia_id, demo.leo_id],
            start_date=monday + timedelta(days=day_offsets[0]),
            end_date=monday + timedelta(days=day_offsets[1]),
            destination=destination,
            note=note,
        )
        await holiday_requests.create_request(session, member, body=body)
        return body

    await demo.backdater.set_days_ago(80)
    withdrawn = await request_holiday(demo.owner, "Bath", day_offsets=(-56, -54))
    await demo.backdater.set_days_ago(77)
    await holiday_requests.change_status(session, demo.owner, request_id=withdrawn.id, status=RequestStatus.WITHDRAWN)
    await demo.backdater.set_days_ago(13)
    approved = await request_holiday(demo.owner, "Whitby", day_offsets=(26, 28))
    await demo.backdater.set_days_ago(12)
    await holiday_requests.change_status(
        session, demo.coparent, request_id=approved.id, status=RequestStatus.APPROVED, note="Have a lovely time."
    )
    await demo.backdater.set_days_ago(1)
    await request_holiday(
        demo.coparent,
        "Lake District",
        day_offsets=(28, 32),
        note="We would stay at the cottage and be back on Friday by teatime.",
    )
