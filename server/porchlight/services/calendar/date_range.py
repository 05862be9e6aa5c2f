from datetime import date

from porchlight.database import Executor
from porchlight.errors import InvalidInputError
from porchlight.permissions import Member
from porchlight.schemas.calendar import CalendarRead
from porchlight.services.calendar.birthdays import list_birthdays
from porchlight.services.calendar.occurrences import list_occurrences
from porchlight.services.calendar.public_holidays import list_public_holidays
from porchlight.services.schedule.resolver import resolve_schedule

MAX_RANGE_DAYS = 400


async def get_calendar(executor: Executor, member: Member, *, start_date: date, end_date: date) -> CalendarRead:
    """Return everything in the inclusive range. The caller has checked that `member` may view the calendar."""
    if end_date < start_date:
        raise InvalidInputError({"endDate": "must not be before startDate"})
    if (end_date - start_date).days >= MAX_RANGE_DAYS:
        raise InvalidInputError({"endDate": f"must give a range of at most {MAX_RANGE_DAYS} days"})

    family_id = member.family_id
    schedule = await resolve_schedule(
        executor, family_id=family_id, time_zone=member.time_zone, start_date=start_date, end_date=end_date
    )
    return CalendarRead(
        nights=schedule.nights,
        handovers=schedule.handovers,
        occurrences=await list_occurrences(executor, member, start_date=start_date, end_date=end_date),
        birthdays=await list_birthdays(executor, member, start_date=start_date, end_date=end_date),
        public_holidays=await list_public_holidays(
            executor, family_id=family_id, start_date=start_date, end_date=end_date
        ),
    )
