from datetime import date

from sqlalchemy import bindparam, select

from porchlight.database import Executor
from porchlight.dates import add_months
from porchlight.models.children import Child
from porchlight.permissions import Area, Member
from porchlight.schemas.calendar import BirthdayRead

BIRTH_DATES_QUERY = (
    select(Child.id, Child.birth_date)
    .where(Child.family_id == bindparam("family_id"), Child.deleted_at.is_(None))
    .order_by(Child.created_at)
)


async def list_birthdays(executor: Executor, member: Member, *, start_date: date, end_date: date) -> list[BirthdayRead]:
    """A birth date is part of the child's profile, so the result is empty without access to that area."""
    if not member.can_view(Area.CHILDREN):
        return []
    birthdays = [
        BirthdayRead(date=birthday, child_id=child_id, age=year - birth_date.year)
        for child_id, birth_date in await executor.execute(BIRTH_DATES_QUERY, {"family_id": member.family_id})
        if birth_date is not None
        for year in range(max(start_date.year, birth_date.year + 1), end_date.year + 1)
        if start_date <= (birthday := add_months(birth_date, 12 * (year - birth_date.year))) <= end_date
    ]
    return sorted(birthdays, key=lambda birthday: birthday.date)
