import pytest
import time_machine

from tests.support.records import create_record, format_instant, get_error, list_items, patch_record
from tests.support.requests import build_pattern_body, submit_request


@pytest.fixture
def clock():
    """Starts on a Thursday. The handovers of `pattern` are on Friday and Monday at 17:30 UTC."""
    with time_machine.travel("2027-03-04T12:00:00Z") as traveller:
        yield traveller


@pytest.fixture(autouse=True)
async def pattern(clock, owner_client, child):
    await submit_request(owner_client, build_pattern_body(child, homeSequence="AAAABBB"))


async def create_packed_item(client, **fields):
    item = await create_record(client, "/packing-items", name="Rabbit", **fields)
    return (await patch_item(client, item, isPacked=True)).json()


async def patch_item(client, item, **fields):
    return await patch_record(client, f"/packing-items/{item['id']}", **fields)


async def list_packed_flags(client):
    return [item["isPacked"] for item in await list_items(client, "/packing-items")]


async def test_item_is_packed_until_an_hour_after_the_next_handover(owner_client):
    item = await create_packed_item(owner_client)

    assert (item["isPacked"], item["packedUntil"]) == (True, "2027-03-05T18:30:00Z")


async def test_item_can_be_unpacked(owner_client):
    await patch_item(owner_client, await create_packed_item(owner_client), isPacked=False)

    assert await list_packed_flags(owner_client) == [False]


async def test_regular_item_is_unpacked_after_the_handover(clock, owner_client):
    await create_packed_item(owner_client, isRegular=True)

    clock.move_to("2027-03-05T19:00:00Z")

    assert await list_packed_flags(owner_client) == [False]


async def test_regular_item_can_be_packed_for_the_following_handover(clock, owner_client):
    item = await create_packed_item(owner_client, isRegular=True)
    clock.move_to("2027-03-05T19:00:00Z")

    response = await patch_item(owner_client, item, isPacked=True)

    assert response.json()["packedUntil"] == "2027-03-08T18:30:00Z"


async def test_only_packed_one_off_items_leave_the_list_after_the_handover(clock, owner_client):
    await create_packed_item(owner_client)
    await create_record(owner_client, "/packing-items", name="Trip form")

    clock.move_to("2027-03-05T19:00:00Z")

    assert [item["name"] for item in await list_items(owner_client, "/packing-items")] == ["Trip form"]


async def test_regular_item_stays_listed_when_it_becomes_a_one_off(clock, owner_client):
    item = await create_packed_item(owner_client, isRegular=True)
    clock.move_to("2027-03-05T19:00:00Z")

    await patch_item(owner_client, item, isRegular=False)

    assert await list_packed_flags(owner_client) == [False]


async def test_write_queued_before_a_handover_does_not_count_for_the_next(clock, owner_client):
    item = await create_record(owner_client, "/packing-items", name="Rabbit", isRegular=True)
    clock.move_to("2027-03-06T09:00:00Z")

    await patch_item(owner_client, item, isPacked=True, updatedAt="2027-03-05T08:00:00Z")

    assert await list_packed_flags(owner_client) == [False]


async def test_packing_an_item_twice_is_no_conflict(owner_client, coparent_client):
    item = await create_packed_item(owner_client)

    response = await patch_item(coparent_client, item, isPacked=True, updatedAt=format_instant(minutes=-5))

    assert response.status_code == 200


async def test_stale_write_reports_the_current_packed_flag(owner_client, coparent_client):
    item = await create_packed_item(owner_client)

    response = await patch_item(coparent_client, item, isPacked=False, updatedAt=format_instant(minutes=-5))

    assert (response.status_code, response.json()["currentValues"]) == (409, {"isPacked": True})


async def test_guardian_with_edit_level_packs_another_authors_item(users, owner_client):
    item = await create_record(owner_client, "/packing-items", name="Rabbit")

    await patch_item(await users.create_guardian(owner_client, calendar="edit"), item, isPacked=True)

    assert await list_packed_flags(owner_client) == [True]


async def test_guardian_cannot_rename_another_authors_item(users, owner_client):
    item = await create_record(owner_client, "/packing-items", name="Rabbit")

    response = await patch_item(await users.create_guardian(owner_client, calendar="edit"), item, name="Bear")

    assert get_error(response) == (403, "action_forbidden")


async def test_replay_does_not_revive_a_deleted_item(owner_client):
    item = await create_record(owner_client, "/packing-items", name="Rabbit")
    await owner_client.delete(f"/packing-items/{item['id']}")

    response = await owner_client.post("/packing-items", json={"id": item["id"], "name": "Rabbit"})

    assert response.status_code == 200
    assert await list_packed_flags(owner_client) == []
