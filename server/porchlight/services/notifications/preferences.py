from datetime import datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Executor
from porchlight.models.notifications import NotificationSettings
from porchlight.schemas.notifications import NotificationPreferences

DEFAULT_PREFERENCES = NotificationPreferences()

PREFERENCE_COLUMNS = tuple(NotificationSettings.__table__.c[name] for name in NotificationPreferences.model_fields)
PREFERENCES_QUERY = select(*PREFERENCE_COLUMNS).where(NotificationSettings.user_id == bindparam("user_id"))


def build_preferences(row: Row[*tuple[Any, ...]] | None) -> NotificationPreferences:
    """`row` has PREFERENCE_COLUMNS, which an outer join leaves null for a user with the defaults."""
    if row is None or row.shows_previews is None:
        return DEFAULT_PREFERENCES
    return NotificationPreferences.model_validate(row)


async def get_preferences(executor: Executor, *, user_id: UUID) -> NotificationPreferences:
    return build_preferences((await executor.execute(PREFERENCES_QUERY, {"user_id": user_id})).first())


async def replace_preferences(
    session: AsyncSession, *, user_id: UUID, preferences: NotificationPreferences
) -> NotificationPreferences:
    values = preferences.model_dump()
    statement = insert(NotificationSettings).values(user_id=user_id, **values)
    await session.execute(statement.on_conflict_do_update(index_elements=["user_id"], set_=values))
    return preferences


def is_in_quiet_hours(preferences: NotificationPreferences, instant: datetime, *, time_zone: str) -> bool:
    """The start is inclusive and the end exclusive, so equal times give no quiet hours."""
    if not preferences.has_quiet_hours:
        return False
    local_time = instant.astimezone(ZoneInfo(time_zone)).time()
    start, end = preferences.quiet_start, preferences.quiet_end
    return start <= local_time < end if start <= end else not end <= local_time < start
