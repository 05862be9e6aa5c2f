import pytest

from tests.support.calendar import create_event, get_calendar, list_occurrence_values
from tests.support.records import create_record, get_error


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Pacific/Auckland"])
async def test_all_day_event_keeps_its_date_in_every_time_zone(users, time_zone):
    client = await users.create_owner(time_zone=time_zone)
    await create_event(client, allDay=True, startDate="2027-03-01", endDate="2027-03-01")

    assert await list_occurrence_values(client, "startDate", "2027-03-01", "2027-03-01") == ["2027-03-01"]
    assert await list_occurrence_values(client, "startDate", "2027-02-28", "2027-02-28") == []


async def test_timed_event_falls_on_its_date_in_the_familys_time_zone(users):
    client = await users.create_owner(time_zone="Pacific/Auckland")
    await create_event(client, startAt="2027-03-02T16:00:00Z", endAt="2027-03-02T17:00:00Z")

    assert await list_occurrence_values(client, "occurrenceDate", "2027-03-03", "2027-03-03") == ["2027-03-03"]


async def test_event_that_spans_the_range_is_included(owner_client):
    await create_event(owner_client, allDay=True, startDate="2027-01-01", endDate="2027-06-01")

    assert await list_occurrence_values(owner_client, "startDate") == ["2027-01-01"]


async def test_event_ending_at_midnight_is_absent_from_the_next_day(owner_client):
    await create_event(owner_client, endAt="2027-03-03T00:00:00Z")

    assert await list_occurrence_values(owner_client, "title", "2027-03-03", "2027-03-03") == []


async def test_occurrences_are_ordered_by_start(owner_client):
    await create_event(owner_client, title="Afternoon")
    await create_event(owner_client, title="Morning", startAt="2027-03-02T09:00:00Z")
    await create_event(owner_client, title="All day", allDay=True, startDate="2027-03-02", endDate="2027-03-02")

    assert await list_occurrence_values(owner_client, "title") == ["All day", "Morning", "Afternoon"]


async def test_range_of_400_days_is_accepted(owner_client):
    await create_event(owner_client, repeat="weekly")

    assert len(await list_occurrence_values(owner_client, "title", "2027-03-02", "2028-04-04")) == 58


@pytest.mark.parametrize("end_date", ["2028-04-05", "2027-03-01", "9999-12-31", "soon"])
async def test_invalid_range_is_refused(owner_client, end_date):
    response = await owner_client.get("/calendar", params={"startDate": "2027-03-02", "endDate": end_date})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(("year", "expected_date", "expected_age"), [(2027, "2027-02-28", 7), (2028, "2028-02-29", 8)])
async def test_leap_day_birthday(owner_client, year, expected_date, expected_age):
    child = await create_record(owner_client, "/children", name="Mia", birthDate="2020-02-29")

    calendar = await get_calendar(owner_client, f"{year}-01-01", f"{year}-12-31")

    assert calendar["birthdays"] == [{"date": expected_date, "childId": child["id"], "age": expected_age}]


async def test_birthdays_need_access_to_children(users, owner_client):
    await create_record(owner_client, "/children", name="Mia", birthDate="2020-03-10")
    guardian_client = await users.create_guardian(owner_client, children="none")

    assert (await get_calendar(guardian_client))["birthdays"] == []
