import pytest

from porchlight.jobs import load_public_holidays
from porchlight.jobs.runner import run_job
from porchlight.services.calendar.public_holiday_files import read_country_files
from tests.support.calendar import get_calendar
from tests.support.records import list_items


@pytest.fixture(scope="module", autouse=True)
async def loaded_cache(job_context):
    await run_job(load_public_holidays.job, job_context)


async def list_holidays(client, start_date="2027-01-01", end_date="2027-12-31"):
    return (await get_calendar(client, start_date, end_date))["publicHolidays"]


async def test_great_britain_has_christmas_day(owner_client):
    expected_holiday = {"date": "2027-12-25", "name": "Christmas Day", "localName": "Christmas Day"}

    assert await list_holidays(owner_client, "2027-12-25", "2027-12-25") == [expected_holiday]


@pytest.mark.parametrize(("region_code", "is_observed"), [("ENG", True), ("SCT", False), (None, False)])
@pytest.mark.parametrize("date", ["2027-03-29", "2027-08-30"])
async def test_regional_holiday_appears_only_in_its_regions(users, region_code, is_observed, date):
    client = await users.create_owner(region_code=region_code)

    assert bool(await list_holidays(client, date, date)) is is_observed


async def test_holiday_has_an_english_and_a_local_name(users):
    [holiday] = await list_holidays(await users.create_owner(country_code="DE"), "2027-10-03", "2027-10-03")

    assert (holiday["name"], holiday["localName"]) == ("German Unity Day", "Tag der Deutschen Einheit")


async def test_country_without_data_has_no_holidays(users):
    assert await list_holidays(await users.create_owner(country_code="MN")) == []


async def test_reload_does_not_duplicate_holidays(job_context, owner_client):
    expected_holidays = await list_holidays(owner_client)

    await run_job(load_public_holidays.job, job_context)

    assert await list_holidays(owner_client) == expected_holidays


def test_data_covers_30_countries_through_2035():
    last_years = [
        max(day.year for group in country.holidays for day in group.dates) for country in read_country_files().values()
    ]

    assert last_years.count(2035) >= 30


async def test_countries_list_currency_and_regions_to_a_user_without_a_family(users):
    countries = {country["code"]: country for country in await list_items(await users.create_user(), "/countries")}

    assert (countries["GB"]["currency"], countries["GB"]["regions"][0]) == ("GBP", {"code": "ENG", "name": "England"})
    assert (countries["MN"]["currency"], countries["MN"]["hasPublicHolidays"]) == ("MNT", False)


async def test_countries_list_their_time_zones(users):
    countries = {country["code"]: country for country in await list_items(await users.create_user(), "/countries")}

    assert countries["ES"]["timeZones"] == ["Europe/Madrid", "Africa/Ceuta", "Atlantic/Canary"]


async def test_countries_name_their_currency(users):
    countries = await list_items(await users.create_user(), "/countries")

    assert {country["currencyName"] for country in countries if country["currency"] == "GBP"} == {"British Pound"}
