from collections import defaultdict
from functools import cache
from importlib import resources

from babel import Locale
from babel.numbers import get_territory_currencies

from porchlight.schemas.base import Page
from porchlight.schemas.countries import CountryRead
from porchlight.services.calendar.public_holiday_files import read_country_files

# CLDR territories with a currency that are not ISO 3166-1 countries.
EXCLUDED_TERRITORY_CODES = frozenset({"AC", "DG", "EA", "EU", "IC", "TA"})


def read_time_zones_by_country() -> dict[str, list[str]]:
    """Return an empty list for a country code that the time zone database lacks."""
    time_zones: dict[str, list[str]] = defaultdict(list)
    for line in resources.files("tzdata").joinpath("zoneinfo/zone.tab").read_text(encoding="utf-8").splitlines():
        if not line.startswith("#"):
            country_code, _coordinates, time_zone, *_comments = line.split("\t")
            time_zones[country_code].append(time_zone)
    return time_zones


@cache
def list_countries() -> Page[CountryRead]:
    """Return every country, ordered by name, on one page."""
    files = read_country_files()
    time_zones = read_time_zones_by_country()
    locale = Locale("en", "GB")
    countries = [
        CountryRead(
            code=code,
            name=name,
            currency=currencies[-1],
            currency_name=locale.currencies[currencies[-1]],
            time_zones=time_zones[code],
            has_public_holidays=code in files,
            regions=files[code].regions if code in files else [],
        )
        for code, name in locale.territories.items()
        if code not in EXCLUDED_TERRITORY_CODES and (currencies := get_territory_currencies(code))
    ]
    return Page(items=sorted(countries, key=lambda country: country.name), next_cursor=None)
