from tests.support.calendar import create_event
from tests.support.invites import create_invite
from tests.support.records import create_record, list_items, patch_record


async def list_record_types(client):
    return [entry["recordType"] for entry in await list_items(client, "/activity")]


async def test_entry_states_who_changed_which_field(owner_client, coparent_client, child):
    await patch_record(coparent_client, f"/children/{child['id']}", school="Oakfield")

    entry = (await list_items(owner_client, "/activity"))[0]

    assert (entry["actorId"], entry["action"], entry["label"]) == (coparent_client.user_id, "updated", "Mia")
    assert entry["changes"] == {"school": {"from": None, "to": "Oakfield"}}


async def test_history_of_one_record_is_newest_first(owner_client, child):
    await create_event(owner_client)
    await owner_client.delete(f"/children/{child['id']}")

    entries = await list_items(owner_client, "/activity", recordId=child["id"])

    assert [entry["action"] for entry in entries] == ["deleted", "created"]


async def test_current_levels_decide_which_entries_a_guardian_sees(users, owner_client, guardian_client, child):
    await create_record(owner_client, "/contacts", name="Dentist")

    await users.set_levels(guardian_client, children="none", contacts="view")

    assert await list_record_types(guardian_client) == ["contact"]


async def test_only_the_owner_sees_invites(owner_client, coparent_client):
    await create_invite(owner_client, "guardian")

    assert (await list_record_types(owner_client), await list_record_types(coparent_client)) == (["invite"], [])


async def test_another_familys_record_has_no_history(other_family_client, child):
    assert await list_items(other_family_client, "/activity", recordId=child["id"]) == []
