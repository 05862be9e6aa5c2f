"""Constrained types for request fields."""

import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, StringConstraints

MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2199, 12, 31)

# PostgreSQL text cannot store NUL.
WITHOUT_NUL_PATTERN = r"^[^\x00]*$"


def constrain_text(*, min_length: int = 0, max_length: int) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=WITHOUT_NUL_PATTERN
    )


def normalize_instant(value: datetime) -> datetime:
    if not MIN_DATE <= value.date() <= MAX_DATE:
        raise ValueError(f"must be between {MIN_DATE} and {MAX_DATE}")
    return value.astimezone(UTC)


def remove_duplicate_ids(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


def remove_format_characters(text: str) -> str:
    """Address books wrap phone numbers in invisible direction marks such as U+202A and U+202C."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf").strip()


Name = Annotated[str, constrain_text(min_length=1, max_length=80)]
Title = Annotated[str, constrain_text(min_length=1, max_length=200)]
ShortText = Annotated[str, constrain_text(max_length=500)]
LongText = Annotated[str, constrain_text(max_length=5000)]
Phone = Annotated[str, constrain_text(max_length=40), AfterValidator(remove_format_characters)]
CalendarDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]
Instant = Annotated[AwareDatetime, AfterValidator(normalize_instant)]
ChildIds = Annotated[list[UUID], Field(max_length=100), AfterValidator(remove_duplicate_ids)]
