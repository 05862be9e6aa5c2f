from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import is_currency
from pydantic import AfterValidator, Field, StringConstraints

from porchlight.models.family import Home, MembershipStatus
from porchlight.permissions import Level, Role
from porchlight.schemas.base import Schema, allow_omission
from porchlight.schemas.fields import Name

TIME_ZONES = frozenset(available_timezones() - {"localtime", "Factory"})
TERRITORY_CODES = frozenset(Locale("en").territories)


def validate_time_zone(value: str) -> str:
    if value not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name")
    return value


def validate_country_code(value: str) -> str:
    if value not in TERRITORY_CODES:
        raise ValueError("must be an ISO 3166-1 alpha-2 code")
    return value


def validate_currency(value: str) -> str:
    if not is_currency(value):
        raise ValueError("must be an ISO 4217 code")
    return value


TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
CountryCode = Annotated[
    str, StringConstraints(to_upper=True, pattern=r"^[A-Za-z]{2}$"), AfterValidator(validate_country_code)
]
RegionCode = Annotated[str, StringConstraints(pattern=r"^[\w .'-]{1,40}$")]
Currency = Annotated[str, StringConstraints(to_upper=True, max_length=3), AfterValidator(validate_currency)]


class FamilyCreate(Schema):
    name: Name
    home_a_label: Name
    home_b_label: Name
    country_code: CountryCode
    region_code: RegionCode | None = None
    currency: Currency
    time_zone: TimeZone


class FamilyPatch(Schema):
    name: Name = allow_omission()
    home_a_label: Name = allow_omission()
    home_b_label: Name = allow_omission()
    country_code: CountryCode = allow_omission()
    region_code: RegionCode | None = None
    currency: Currency = allow_omission()
    time_zone: TimeZone = allow_omission()


class PermissionsRead(Schema):
    calendar: Level
    children: Level
    timeline: Level
    messages: Level
    contacts: Level
    documents: Level
    wishlist: Level
    expenses: Level


class MemberRead(Schema):
    """A former member has no `displayName`, `phone` or `home`. Only parents get a guardian's `permissions`."""

    user_id: UUID
    display_name: str | None
    phone: str | None
    role: Role
    status: MembershipStatus
    home: Home | None
    joined_at: datetime
    permissions: PermissionsRead | None
    needs_permission_review: bool = Field(description="The owner has not yet saved this guardian's levels.")


class ChildSummary(Schema):
    id: UUID
    name: str


class FamilyRead(Schema):
    id: UUID
    name: str
    home_a_label: str
    home_b_label: str
    owner_id: UUID
    unlocked: bool
    unlocked_at: datetime | None
    country_code: str
    region_code: str | None
    currency: str
    time_zone: str
    created_at: datetime
    deletion_due_at: datetime | None
    members: list[MemberRead]
    children: list[ChildSummary]
    membership_id: UUID
    role: Role
    permissions: PermissionsRead
