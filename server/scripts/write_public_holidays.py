"""Writes porchlight/data/public_holidays from the `holidays` package: `python -m scripts.write_public_holidays`."""

import json
from collections import defaultdict
from datetime import date
from typing import Any

import holidays

from porchlight.models.public_holidays import NO_REGION
from porchlight.services.calendar.public_holiday_files import DATA_DIRECTORY

YEARS = range(2026, 2036)
COUNTRY_CODES = """
    AT AU BE BG BR CA CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IS IT LT LU LV MT MX NL NO NZ PL PT RO SE SG SI SK US ZA
"""
# The package also lists some cities, which have no ISO 3166-2 code.
MAX_REGION_CODE_LENGTH = 3

# Date, English name and local name.
Holiday = tuple[date, str, str]


def list_holidays(country_code: str, region_code: str) -> set[Holiday]:
    country = getattr(holidays, country_code)
    local_language = country.default_language
    english_language = local_language if (local_language or "en").startswith("en") else "en_US"
    options: dict[str, Any] = {"years": YEARS, "subdiv": region_code or None}
    if country_code == "SE":
        options["include_sundays"] = False
    english_names = country(language=english_language, **options)
    local_names = country(language=local_language, **options)
    return {(day, name, local_names[day]) for day, name in english_names.items()}


def list_regions(country_code: str) -> list[dict[str, str]]:
    regions = [
        # Some regions have an abbreviation as their first alias.
        {"code": code, "name": next(alias for alias in aliases if not alias.isupper())}
        for code, aliases in holidays.country_holidays(country_code).get_subdivision_aliases().items()
        if aliases and len(code) <= MAX_REGION_CODE_LENGTH
    ]
    return sorted(regions, key=lambda region: region["name"])


def build_country(country_code: str) -> dict[str, list[Any]]:
    """Group the dates by name and by the regions that observe them. Regions that all agree are omitted."""
    regions = list_regions(country_code)
    all_region_codes = [NO_REGION, *(region["code"] for region in regions)]
    region_codes_by_holiday: defaultdict[Holiday, list[str]] = defaultdict(list)
    for region_code in all_region_codes:
        for holiday in list_holidays(country_code, region_code):
            region_codes_by_holiday[holiday].append(region_code)

    dates_by_group: defaultdict[tuple[str, str, tuple[str, ...] | None], list[str]] = defaultdict(list)
    for (day, name, local_name), region_codes in sorted(region_codes_by_holiday.items()):
        scope = None if region_codes == all_region_codes else tuple(region_codes)
        dates_by_group[name, local_name, scope].append(day.isoformat())

    groups = [
        {"name": name, "localName": local_name, "regionCodes": scope, "dates": dates}
        for (name, local_name, scope), dates in dates_by_group.items()
    ]
    return {"regions": regions if any(group["regionCodes"] for group in groups) else [], "holidays": groups}


def format_country(country: dict[str, list[Any]]) -> str:
    """One line per item keeps the files small and their diffs readable."""
    sections = [
        f'"{key}":[\n' + ",\n".join(json.dumps(item, ensure_ascii=False, separators=(",", ":")) for item in items) + "]"
        for key, items in country.items()
    ]
    return "{" + ",\n".join(sections) + "}\n"


if __name__ == "__main__":
    for code in COUNTRY_CODES.split():
        (DATA_DIRECTORY / f"{code}.json").write_text(format_country(build_country(code)), encoding="utf-8")
