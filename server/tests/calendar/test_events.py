from datetime import date
from uuid import uuid4

import pytest

from porchlight.models.family import Home
from porchlight.services.calendar.holiday_events import create_holiday_event
from porchlight.services.family.members import list_active_members
from tests.support.calendar import SWIMMING, create_event, list_occurrence_values
from tests.support.records import format_instant, generate_id, get_error, list_items, patch_record


@pytest.fixture
async def event_path(owner_client):
    return f"/events/{(await create_event(owner_client))['id']}"


@pytest.fixture
async def holiday_path(database, owner_client):
    async with database.begin() as session:
        [owner] = await list_active_members(session, family_id=owner_client.family_id)
        event = await create_holiday_event(
            session,
            owner,
            request_id=uuid4(),
            start_date=date(2027, 8, 1),
            end_date=date(2027, 8, 7),
            child_ids=[],
            home=Home.A,
            destination="Cornwall",
        )
    return f"/events/{event.id}"


async def test_coparent_sees_every_field(owner_client, coparent_client, child):
    fields = {
        "home": "B",
        "childIds": [child["id"]],
        "notes": "Goggles",
        "repeat": "weekly",
        "repeatUntil": "2027-06-01",
    }
    await create_event(owner_client, **fields)

    [event] = await list_items(coparent_client, "/events")

    assert (SWIMMING | fields).items() <= event.items()


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"endAt": SWIMMING["startAt"]}, "endAt"),
        ({"startAt": None}, "startAt"),
        ({"startAt": "2027-03-02T16:00:00"}, "startAt"),
        ({"allDay": True, "startDate": "2027-03-02"}, "endDate"),
        ({"allDay": True, "startDate": "2027-03-02", "endDate": "2027-03-01"}, "endDate"),
        ({"repeat": "weekly", "repeatUntil": "2027-03-01"}, "repeatUntil"),
        ({"repeat": "weekly", "endAt": "2027-03-09T16:01:00Z"}, "endAt"),
        ({"childIds": [generate_id()]}, "childIds"),
        ({"title": " "}, "title"),
    ],
)
async def test_invalid_field_is_named_in_the_error(owner_client, fields, expected_field):
    response = await owner_client.post("/events", json={"id": generate_id(), **SWIMMING, **fields})

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == [expected_field]


async def test_patch_is_validated_against_the_stored_fields(owner_client, event_path):
    response = await patch_record(owner_client, event_path, startAt="2027-03-02T18:00:00Z")

    assert list(response.json()["fields"]) == ["endAt"]


async def test_change_to_all_day_clears_the_instants(owner_client, event_path):
    response = await patch_record(owner_client, event_path, allDay=True, startDate="2027-03-02", endDate="2027-03-03")

    assert (response.json()["startAt"], response.json()["endAt"]) == (None, None)


async def test_timing_fields_conflict_as_one(owner_client, coparent_client, event_path):
    await patch_record(owner_client, event_path, endAt="2027-03-02T17:00:00Z")

    response = await patch_record(
        coparent_client, event_path, startAt="2027-03-02T15:00:00Z", updatedAt=format_instant(hours=-1)
    )

    assert get_error(response) == (409, "stale_write")
    assert response.json()["currentValues"].keys() == {"allDay", "startAt", "endAt", "startDate", "endDate"}


async def test_guardian_cannot_change_a_parents_event(users, owner_client, event_path):
    guardian_client = await users.create_guardian(owner_client, calendar="edit")

    assert get_error(await patch_record(guardian_client, event_path, title="Changed")) == (403, "action_forbidden")


async def test_deleted_event_leaves_the_calendar(owner_client, event_path):
    await owner_client.delete(event_path)

    assert await list_occurrence_values(owner_client, "title") == []


@pytest.mark.parametrize("fields", [{"endDate": "2027-08-08"}, {"repeat": "weekly"}, {"childIds": [generate_id()]}])
async def test_holiday_dates_and_children_are_read_only(owner_client, holiday_path, fields):
    assert get_error(await patch_record(owner_client, holiday_path, **fields)) == (403, "action_forbidden")


async def test_holiday_title_is_editable(owner_client, holiday_path):
    assert (await patch_record(owner_client, holiday_path, title="Seaside")).json()["title"] == "Seaside"
