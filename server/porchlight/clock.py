from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_date(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()
