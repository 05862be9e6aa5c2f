from pydantic import Field

from porchlight.schemas.base import Schema


class RegionRead(Schema):
    code: str
    name: str


class CountryRead(Schema):
    code: str
    name: str
    currency: str
    currency_name: str
    time_zones: list[str] = Field(description="IANA names.")
    has_public_holidays: bool
    regions: list[RegionRead] = Field(description="Empty unless public holidays differ between regions.")
