import pytest

from tests.support.calendar import create_event, get_calendar, list_occurrence_values
from tests.support.records import format_instant, generate_id, get_error, list_items, patch_record


@pytest.fixture
async def series_path(owner_client):
    series = await create_event(owner_client, repeat="weekly", notes="Goggles")
    return f"/events/{series['id']}"


def build_timing(date, hour=16):
    return {"startAt": f"{date}T{hour}:00:00Z", "endAt": f"{date}T{hour}:45:00Z"}


async def test_series_keeps_its_wall_clock_time_across_daylight_saving(owner_client):
    await create_event(owner_client, repeat="weekly", **build_timing("2027-03-26", hour=17))

    start_times = await list_occurrence_values(owner_client, "startAt", "2027-03-26", "2027-04-02")

    assert start_times == ["2027-03-26T17:00:00Z", "2027-04-02T16:00:00Z"]


async def test_repeat_until_is_inclusive(owner_client):
    await create_event(owner_client, repeat="weekly", repeatUntil="2027-03-09")

    assert await list_occurrence_values(owner_client, "occurrenceDate") == ["2027-03-02", "2027-03-09"]


async def test_moved_occurrence_appears_once_under_its_original_date(owner_client, series_path):
    await patch_record(owner_client, f"{series_path}/occurrences/2027-03-02", **build_timing("2027-03-03"))

    [occurrence] = (await get_calendar(owner_client, "2027-03-01", "2027-03-07"))["occurrences"]

    assert (occurrence["startAt"], occurrence["occurrenceDate"]) == ("2027-03-03T16:00:00Z", "2027-03-02")


async def test_occurrence_moved_before_the_series_appears_only_there(owner_client, series_path):
    await patch_record(owner_client, f"{series_path}/occurrences/2027-03-09", **build_timing("2027-01-05"))

    assert await list_occurrence_values(owner_client, "weekIndex", "2027-01-01", "2027-01-31") == [1]
    assert await list_occurrence_values(owner_client, "weekIndex") == [0, 2]


async def test_deleted_occurrence_stays_deleted_after_the_series_time_changes(owner_client, series_path):
    await owner_client.delete(f"{series_path}/occurrences/2027-03-09")

    await patch_record(owner_client, series_path, **build_timing("2027-03-02", hour=17))

    assert await list_occurrence_values(owner_client, "startAt") == ["2027-03-02T17:00:00Z", "2027-03-16T17:00:00Z"]


async def test_deleted_occurrence_can_be_restored(owner_client, series_path):
    await owner_client.delete(f"{series_path}/occurrences/2027-03-09")

    await owner_client.post(f"{series_path}/occurrences/2027-03-09/restore")

    assert await list_occurrence_values(owner_client, "weekIndex") == [0, 1, 2]


async def test_replayed_occurrence_delete_returns_204(owner_client, series_path):
    await owner_client.delete(f"{series_path}/occurrences/2027-03-09")

    assert (await owner_client.delete(f"{series_path}/occurrences/2027-03-09")).status_code == 204


async def test_edit_does_not_revive_a_deleted_occurrence(owner_client, series_path):
    await owner_client.delete(f"{series_path}/occurrences/2027-03-09")

    response = await patch_record(owner_client, f"{series_path}/occurrences/2027-03-09", title="Gala")

    assert get_error(response) == (404, "not_found")


async def test_exception_follows_the_series_in_fields_it_does_not_override(owner_client, series_path):
    await patch_record(owner_client, f"{series_path}/occurrences/2027-03-09", notes=None)

    await patch_record(owner_client, series_path, title="Diving", notes="Towel")

    assert await list_occurrence_values(owner_client, "title") == ["Diving"] * 3
    assert await list_occurrence_values(owner_client, "notes") == ["Towel", None, "Towel"]


async def test_shortened_series_drops_later_exceptions(owner_client, series_path):
    await patch_record(owner_client, f"{series_path}/occurrences/2027-03-16", title="Gala")

    await patch_record(owner_client, series_path, repeatUntil="2027-03-09")

    assert await list_occurrence_values(owner_client, "weekIndex") == [0, 1]


async def test_edit_from_a_later_occurrence_shifts_the_first_by_the_wall_clock_offset(owner_client, series_path):
    # The occurrence of 6 April moves from Tuesday 16:00 to Wednesday 17:00, both in summer time.
    response = await patch_record(owner_client, series_path, weekIndex=5, **build_timing("2027-04-07"))

    assert response.json()["startAt"] == "2027-03-03T17:00:00Z"


async def test_edit_from_a_moved_occurrence_gives_the_series_its_day_and_time(owner_client, series_path):
    await patch_record(owner_client, f"{series_path}/occurrences/2027-03-09", **build_timing("2027-03-10"))

    await patch_record(owner_client, series_path, weekIndex=1, **build_timing("2027-03-10", hour=17))

    expected_times = ["2027-03-03T17:00:00Z", "2027-03-10T17:00:00Z", "2027-03-17T17:00:00Z"]
    assert await list_occurrence_values(owner_client, "startAt") == expected_times


async def test_earlier_series_edit_does_not_erase_a_later_override(owner_client, coparent_client, series_path):
    await patch_record(owner_client, f"{series_path}/occurrences/2027-03-09", notes="Bring a towel")

    response = await patch_record(
        coparent_client, series_path, weekIndex=1, notes="Cap", updatedAt=format_instant(hours=-1)
    )

    assert get_error(response) == (409, "stale_write")
    assert response.json()["currentValues"] == {"notes": "Bring a towel"}


async def test_series_edit_that_only_removes_an_override_is_in_the_history(owner_client, coparent_client, series_path):
    await patch_record(owner_client, f"{series_path}/occurrences/2027-03-09", notes="Bring a towel")

    await patch_record(coparent_client, series_path, weekIndex=1, notes="Goggles")

    latest_entry = (await list_items(owner_client, "/activity"))[0]
    assert latest_entry["changes"]["notes"] == {"from": "Bring a towel", "to": "Goggles"}


async def test_series_can_become_all_day_from_a_later_occurrence(owner_client, series_path):
    await patch_record(
        owner_client, series_path, weekIndex=1, allDay=True, startDate="2027-03-09", endDate="2027-03-10"
    )

    assert await list_occurrence_values(owner_client, "endDate") == ["2027-03-03", "2027-03-10", "2027-03-17"]


@pytest.mark.parametrize("date", ["2027-03-03", "2027-02-23"])
async def test_date_without_an_occurrence_is_not_found(owner_client, series_path, date):
    assert get_error(await owner_client.delete(f"{series_path}/occurrences/{date}")) == (404, "not_found")


async def test_earlier_edit_of_the_same_occurrence_field_is_stale(owner_client, coparent_client, series_path):
    path = f"{series_path}/occurrences/2027-03-09"
    await patch_record(owner_client, path, title="Gala")

    response = await patch_record(coparent_client, path, title="Badge test", updatedAt=format_instant(hours=-1))

    assert get_error(response) == (409, "stale_write")
    assert response.json()["currentValues"] == {"title": "Gala"}


async def test_occurrence_edit_does_not_make_a_series_edit_stale(owner_client, coparent_client, series_path):
    await patch_record(owner_client, f"{series_path}/occurrences/2027-03-09", title="Gala")

    await patch_record(coparent_client, series_path, title="Diving", updatedAt=format_instant(hours=-1))

    assert await list_occurrence_values(owner_client, "title") == ["Diving", "Gala", "Diving"]


async def test_occurrence_cannot_name_an_unknown_child(owner_client, series_path):
    response = await patch_record(owner_client, f"{series_path}/occurrences/2027-03-09", childIds=[generate_id()])

    assert get_error(response) == (422, "invalid_input")


async def test_another_family_cannot_delete_an_occurrence(other_family_client, series_path):
    assert get_error(await other_family_client.delete(f"{series_path}/occurrences/2027-03-09")) == (404, "not_found")


async def test_guardian_cannot_delete_an_occurrence_of_a_parents_series(users, owner_client, series_path):
    guardian_client = await users.create_guardian(owner_client, calendar="edit")

    response = await guardian_client.delete(f"{series_path}/occurrences/2027-03-09")

    assert get_error(response) == (403, "action_forbidden")
