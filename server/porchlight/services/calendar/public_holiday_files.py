"""Reads the files that scripts/write_public_holidays.py generates."""

from datetime import date
from pathlib import Path

from porchlight.schemas.base import Schema
from porchlight.schemas.countries import RegionRead

DATA_DIRECTORY = Path(__file__).resolve().parents[2] / "data" / "public_holidays"


class HolidayGroup(Schema):
    name: str
    local_name: str
    region_codes: list[str] | None
    dates: list[date]


class CountryFile(Schema):
    regions: list[RegionRead]
    holidays: list[HolidayGroup]


def read_country_files() -> dict[str, CountryFile]:
    """Return the files by country code."""
    return {path.stem: CountryFile.model_validate_json(path.read_bytes()) for path in DATA_DIRECTORY.glob("*.json")}
