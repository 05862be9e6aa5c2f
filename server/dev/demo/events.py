from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DEMO_TIME_ZONE, DemoFamily
from porchlight.models.events import EventHome, Repeat
from porchlight.schemas.events import EventCreate
from porchlight.services.calendar.events import create_event

TUESDAY, SATURDAY = 1, 5


def build_timing(day: date, start_time: time, *, minutes: int) -> dict[str, Any]:
    start_at = datetime.combine(day, start_time, ZoneInfo(DEMO_TIME_ZONE))
    return {"start_at": start_at, "end_at": start_at + timedelta(minutes=minutes)}


async def add_demo_data(session: AsyncSession, demo: DemoFamily) -> None:
    term_start = demo.today - timedelta(weeks=6, days=demo.today.weekday())
    next_monday = term_start + timedelta(weeks=7)
    swimming = EventCreate(
        id=uuid4(),
        title="Swimming lesson",
        **build_timing(term_start + timedelta(days=TUESDAY), time(16), minutes=45),
        home=EventHome.A,
        child_ids=[demo.mia_id],
        repeat=Repeat.WEEKLY,
        notes="Riverside pool. Goggles and a £1 coin for the locker.",
    )
    football = EventCreate(
        id=uuid4(),
        title="Football",
        **build_timing(term_start + timedelta(days=SATURDAY), time(10), minutes=60),
        home=EventHome.B,
        child_ids=[demo.leo_id],
        repeat=Repeat.WEEKLY,
        repeat_until=demo.today + timedelta(weeks=14),
        notes="Shin pads, water bottle and inhaler.",
    )
    dentist = EventCreate(
        id=uuid4(),
        title="Dentist check-up",
        **build_timing(next_monday + timedelta(days=9), time(9, 20), minutes=30),
        home=EventHome.B,
        child_ids=[demo.mia_id, demo.leo_id],
    )
    library = EventCreate(
        id=uuid4(),
        title="Library story time",
        **build_timing(demo.today, time(15, 45), minutes=45),
        child_ids=[demo.leo_id],
    )
    training_day = next_monday + timedelta(days=18)
    school_closure = EventCreate(
        id=uuid4(), title="School closed for training", all_day=True, start_date=training_day, end_date=training_day
    )
    for days_ago, author, body in (
        (55, demo.owner, swimming),
        (52, demo.coparent, football),
        (16, demo.owner, school_closure),
        (6, demo.coparent, dentist),
        (3, demo.owner, library),
    ):
        await demo.backdater.set_days_ago(days_ago)
        await create_event(session, author, body=body)
