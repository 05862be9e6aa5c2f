import pytest

from tests.support.calendar import create_event, list_occurrence_values
from tests.support.clock import advance_clock
from tests.support.records import get_error, list_items, patch_record


@pytest.fixture
async def series_path(owner_client):
    """The series' second occurrence is deleted."""
    path = f"/events/{(await create_event(owner_client, repeat='weekly'))['id']}"
    await owner_client.delete(f"{path}/occurrences/2027-03-09")
    return path


async def get_deletion_entry(client):
    return next(entry for entry in await list_items(client, "/activity") if "isDeleted" in entry["changes"])


async def test_occurrence_is_listed_with_its_date_and_who_deleted_it(owner_client, series_path):
    [item] = await list_items(owner_client, "/deleted-records")

    assert (f"/events/{item['id']}", item["label"], item["canRestore"]) == (series_path, "Swimming", True)
    assert item["occurrence"] == {"occurrenceDate": "2027-03-09", "startDate": "2027-03-09"}
    assert item["deletedBy"] == (await owner_client.get("/me")).json()["id"]


async def test_edited_occurrence_is_listed_with_its_own_title_and_date(owner_client, series_path):
    path = f"{series_path}/occurrences/2027-03-16"
    await patch_record(owner_client, path, title="Gala", startAt="2027-03-17T16:00:00Z", endAt="2027-03-17T17:00:00Z")
    await owner_client.delete(path)

    item = (await list_items(owner_client, "/deleted-records"))[0]

    assert (item["label"], item["occurrence"]) == ("Gala", {"occurrenceDate": "2027-03-16", "startDate": "2027-03-17"})


async def test_occurrences_of_one_series_are_paged(owner_client, series_path):
    await owner_client.delete(f"{series_path}/occurrences/2027-03-16")

    first_page = (await owner_client.get("/deleted-records", params={"limit": 1})).json()
    items = first_page["items"] + await list_items(owner_client, "/deleted-records", cursor=first_page["nextCursor"])

    assert [item["occurrence"]["startDate"] for item in items] == ["2027-03-16", "2027-03-09"]


@pytest.mark.usefixtures("series_path")
@pytest.mark.parametrize(("days", "item_count"), [(29, 1), (31, 0)])
async def test_occurrence_is_listed_for_30_days(owner_client, days, item_count):
    with advance_clock(days=days):
        assert len(await list_items(owner_client, "/deleted-records")) == item_count


@pytest.mark.parametrize("changes", [{"repeat": "none"}, {"repeatUntil": "2027-03-08"}])
async def test_week_that_left_the_series_is_not_listed(owner_client, series_path, changes):
    await patch_record(owner_client, series_path, **changes)

    assert await list_items(owner_client, "/deleted-records") == []


async def test_deleted_series_is_listed_without_its_occurrences(owner_client, series_path):
    await owner_client.delete(series_path)

    assert [item["occurrence"] for item in await list_items(owner_client, "/deleted-records")] == [None]


@pytest.mark.usefixtures("series_path")
async def test_guardian_without_the_calendar_sees_no_occurrence(users, owner_client):
    guardian_client = await users.create_guardian(owner_client, calendar="none")

    assert await list_items(guardian_client, "/deleted-records") == []


async def test_activity_entry_restores_the_same_week_after_the_series_moved(owner_client, series_path):
    await patch_record(owner_client, series_path, startAt="2027-03-03T16:00:00Z", endAt="2027-03-03T17:00:00Z")
    entry = await get_deletion_entry(owner_client)

    assert (await owner_client.post(f"/activity/{entry['id']}/restore")).status_code == 204

    assert await list_occurrence_values(owner_client, "weekIndex") == [0, 1, 2]
    assert await list_items(owner_client, "/deleted-records") == []


@pytest.mark.usefixtures("series_path")
async def test_restoring_an_occurrence_needs_the_right_to_delete(guardian_client):
    entry = await get_deletion_entry(guardian_client)

    assert get_error(await guardian_client.post(f"/activity/{entry['id']}/restore")) == (403, "action_forbidden")
