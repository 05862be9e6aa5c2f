from functools import cache

from babel import Locale
from babel.numbers import get_territory_currencies

from porchlight.schemas.base import Page
from porchlight.schemas.countries import CountryRead
from porchlight.services.calendar.public_holiday_files import read_country_files

# CLDR territories with a currency that are not ISO 3166-1 countries.
EXCLUDED_TERRITORY_CODES = frozenset({"AC", "DG", "EA", "EU", "IC", "TA"})


@cache
def list_countries() -> Page[CountryRead]:
    """Return every country, ordered by name, on one page."""
    files = read_country_files()
    locale = Locale("en", "GB")
    countries = [
        CountryRead(
            code=code,
            name=name,
            currency=currencies[-1],
            currency_name=locale.currencies[currencies[-1]],
            has_public_holidays=code in files,
            regions=files[code].regions if code in files else [],
        )
        for code, name in locale.territories.items()
        if code not in EXCLUDED_TERRITORY_CODES and (currencies := get_territory_currencies(code))
    ]
    return Page(items=sorted(countries, key=lambda country: country.name), next_cursor=None)
