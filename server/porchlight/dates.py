from calendar import monthrange
from datetime import date


def add_months(start_date: date, month_count: int) -> date:
    """A day that the resulting month lacks becomes that month's last day."""
    year, month_index = divmod(start_date.year * 12 + start_date.month - 1 + month_count, 12)
    return date(year, month_index + 1, min(start_date.day, monthrange(year, month_index + 1)[1]))


def format_date(value: date) -> str:
    """The server does not know a reader's locale. With the month's name, no order of day and month is ambiguous."""
    return f"{value.day} {value:%B %Y}"
