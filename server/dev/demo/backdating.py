"""Services store the current time. This moves the demo family's rows into the past afterwards."""

from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import case, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.models.base import Base

# `packed_at` is omitted, because an item that was packed before the latest handover counts as unpacked.
BACKDATED_COLUMN_NAMES = {"created_at", "updated_at", "responded_at", "settled_at", "bought_at", "unseen_since"}
EARLIEST_TIME = time(8)
DAYTIME_MINUTES = 13 * 60
# Coprime to DAYTIME_MINUTES, so that each day has a different time.
DAILY_SHIFT_MINUTES = 197


class Backdater:
    def __init__(self, session: AsyncSession, *, time_zone: str) -> None:
        self._session = session
        self._start_time = get_current_time().astimezone(ZoneInfo(time_zone))
        # (time from which it applies, age), latest first.
        self._ages: list[tuple[datetime, timedelta]] = []

    async def set_age(self, age: timedelta) -> None:
        """Set the age of the following writes."""
        await self._session.flush()
        self._ages.insert(0, (get_current_time(), age))

    async def set_days_ago(self, day_count: int) -> None:
        """Like `set_age`, for a time between 08:00 and 21:00 of an earlier day."""
        day = self._start_time.date() - timedelta(days=day_count)
        delay = timedelta(minutes=day_count * DAILY_SHIFT_MINUTES % DAYTIME_MINUTES)
        await self.set_age(self._start_time - datetime.combine(day, EARLIEST_TIME, self._start_time.tzinfo) - delay)

    async def apply_ages(self, *, family_id: UUID) -> None:
        await self._session.flush()
        for table in Base.metadata.tables.values():
            values = {
                column: column
                - case(*((column >= start_time, age) for start_time, age in self._ages), else_=timedelta())
                for column in table.columns
                if column.name in BACKDATED_COLUMN_NAMES
            }
            if values and "family_id" in table.columns:
                await self._session.execute(update(table).where(table.c.family_id == family_id).values(values))
