from datetime import date
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.events import Event, EventHome, Repeat
from porchlight.models.family import Home
from porchlight.permissions import Member
from porchlight.services import records
from porchlight.services.child_references import filter_current_child_ids

MAX_TITLE_LENGTH = 200


async def create_holiday_event(
    session: AsyncSession,
    member: Member,
    *,
    request_id: UUID,
    start_date: date,
    end_date: date,
    child_ids: list[UUID],
    home: Home,
    destination: str | None,
) -> Event:
    """Create the all-day event of an approved holiday request. `home` is the requester's.

    Guardians see the event, so it holds none of the request's notes. Children deleted since the request are omitted.
    """
    values = {
        "id": uuid4(),
        "title": f"Holiday: {destination}"[:MAX_TITLE_LENGTH] if destination else "Holiday",
        "all_day": True,
        "start_date": start_date,
        "end_date": end_date,
        "home": EventHome(home),
        "child_ids": await filter_current_child_ids(session, family_id=member.family_id, child_ids=child_ids),
        "repeat": Repeat.NONE,
        "source_request_id": request_id,
    }
    return (await records.create_record(session, member, Event, values=values)).value
