from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, delete, func, insert, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Executor
from porchlight.models.family import Family
from porchlight.models.public_holidays import NO_REGION, PublicHolidayCache
from porchlight.schemas.calendar import PublicHolidayRead
from porchlight.services.calendar.public_holiday_files import read_country_files

PUBLIC_HOLIDAYS_QUERY = (
    select(PublicHolidayCache.date, PublicHolidayCache.name, PublicHolidayCache.local_name)
    .join(Family, Family.country_code == PublicHolidayCache.country_code)
    .where(
        Family.id == bindparam("family_id"),
        PublicHolidayCache.date.between(bindparam("start_date"), bindparam("end_date")),
        or_(
            PublicHolidayCache.region_codes.is_(None),
            func.coalesce(Family.region_code, NO_REGION) == func.any(PublicHolidayCache.region_codes),
        ),
    )
    .order_by(PublicHolidayCache.date)
)


async def list_public_holidays(
    executor: Executor, *, family_id: UUID, start_date: date, end_date: date
) -> list[PublicHolidayRead]:
    parameters = {"family_id": family_id, "start_date": start_date, "end_date": end_date}
    return [PublicHolidayRead.model_validate(row) for row in await executor.execute(PUBLIC_HOLIDAYS_QUERY, parameters)]


async def replace_cached_holidays(session: AsyncSession) -> None:
    """Readers see the previous rows until `session` commits."""
    rows = [
        {"country_code": country_code, "year": day.year, "date": day, **group.model_dump(exclude={"dates"})}
        for country_code, country in read_country_files().items()
        for group in country.holidays
        for day in group.dates
    ]
    await session.execute(delete(PublicHolidayCache))
    await session.execute(insert(PublicHolidayCache).execution_options(render_nulls=True), rows)
