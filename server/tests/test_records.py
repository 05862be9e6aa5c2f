"""The shared record behaviour, exercised through /children."""

import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from porchlight.models.audit import AuditEntry
from tests.support.records import create_record, format_instant, generate_id, get_error, list_items, patch_record


@pytest.fixture
def child_path(child):
    return f"/children/{child['id']}"


async def test_replayed_create_returns_200_and_changes_nothing(owner_client, child):
    response = await owner_client.post("/children", json={"id": child["id"], "name": "Changed"})

    assert (response.status_code, response.json()) == (200, child)


async def test_concurrent_creates_of_one_id_store_one_record(owner_client):
    body = {"id": generate_id(), "name": "Leo"}

    responses = await asyncio.gather(*(owner_client.post("/children", json=body) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


async def test_replayed_create_does_not_revive_a_deleted_record(owner_client, child, child_path):
    await owner_client.delete(child_path)

    await owner_client.post("/children", json={"id": child["id"], "name": "Mia"})

    assert await list_items(owner_client, "/children") == []


async def test_create_with_another_familys_id_reveals_no_content(other_family_client, child):
    response = await other_family_client.post("/children", json={"id": child["id"], "name": "Leo"})

    assert get_error(response) == (409, "id_in_use")
    assert "Mia" not in response.text


async def test_earlier_edit_of_another_field_is_applied(owner_client, coparent_client, child_path):
    await patch_record(owner_client, child_path, allergies="Peanuts")

    response = await patch_record(coparent_client, child_path, school="Oakfield", updatedAt=format_instant(hours=-1))

    assert (response.json()["allergies"], response.json()["school"]) == ("Peanuts", "Oakfield")


async def test_earlier_edit_of_the_same_field_returns_the_current_value(owner_client, coparent_client, child_path):
    await patch_record(owner_client, child_path, school="Oakfield")

    response = await patch_record(coparent_client, child_path, school="Hillside", updatedAt=format_instant(hours=-1))

    assert get_error(response) == (409, "stale_write")
    assert response.json()["currentValues"] == {"school": "Oakfield"}


async def test_edit_in_another_family_never_causes_a_conflict(owner_client, other_family_client, child, child_path):
    await create_record(other_family_client, "/contacts", id=child["id"], name="Dentist")
    await patch_record(owner_client, child_path, notes="Naps at one")

    response = await patch_record(
        other_family_client, f"/contacts/{child['id']}", notes="Closed on Fridays", updatedAt=format_instant(hours=-1)
    )

    assert response.status_code == 200


async def test_future_edit_time_does_not_block_later_edits(owner_client, coparent_client, child_path):
    await patch_record(owner_client, child_path, school="Oakfield", updatedAt=format_instant(days=365))

    response = await patch_record(coparent_client, child_path, school="Hillside")

    assert response.json()["school"] == "Hillside"
    assert datetime.fromisoformat(response.json()["updatedAt"]) <= datetime.now(UTC)


async def test_updated_at_never_decreases(owner_client, child, child_path):
    response = await patch_record(owner_client, child_path, school="Oakfield", updatedAt=format_instant(days=-1))

    assert response.json()["updatedAt"] == child["updatedAt"]


async def test_null_clears_an_optional_field(owner_client, child_path):
    await patch_record(owner_client, child_path, school="Oakfield")

    assert (await patch_record(owner_client, child_path, school=None)).json()["school"] is None


async def test_null_for_a_required_field_is_invalid(owner_client, child_path):
    assert get_error(await patch_record(owner_client, child_path, name=None)) == (422, "invalid_input")


async def test_replayed_delete_returns_204(owner_client, child_path):
    await owner_client.delete(child_path)

    assert (await owner_client.delete(child_path)).status_code == 204


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_deleted_record_is_not_found(owner_client, child_path, method):
    await owner_client.delete(child_path)

    response = await owner_client.request(method, child_path, json={"updatedAt": format_instant()})

    assert get_error(response) == (404, "not_found")


async def test_edit_is_stored_in_the_history(database, coparent_client, child, child_path):
    await patch_record(coparent_client, child_path, name="Mia", birthDate="2019-03-14")

    async with database.begin() as session:
        entry = await session.scalar(select(AuditEntry).filter_by(record_id=child["id"], action="updated"))
    assert str(entry.actor_id) == coparent_client.user_id
    assert entry.changes == {"birthDate": {"from": None, "to": "2019-03-14"}}


async def test_pages_hold_each_record_once(owner_client):
    names = ["Ada", "Ben", "Cy"]
    for name in names:
        await create_record(owner_client, "/children", name=name)

    first_page = (await owner_client.get("/children", params={"limit": 2})).json()
    second_page = (await owner_client.get("/children", params={"limit": 2, "cursor": first_page["nextCursor"]})).json()

    assert [item["name"] for item in first_page["items"] + second_page["items"]] == names
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["x", "é", "W10=", "WzEsMl0=", "e30="])
async def test_forged_cursor_is_invalid(owner_client, cursor):
    assert get_error(await owner_client.get("/children", params={"cursor": cursor})) == (422, "invalid_input")
