import pytest

from tests.support.records import create_record, generate_id, get_error, list_items, patch_record

PATH = "/timeline-entries"


async def list_bodies(client, **parameters):
    return [item["body"] for item in await list_items(client, PATH, **parameters)]


@pytest.fixture
async def child_ids(owner_client, child):
    leo = await create_record(owner_client, "/children", name="Leo")
    for record, category in [(child, "health"), (leo, "health"), (child, "school")]:
        await create_record(
            owner_client, PATH, childId=record["id"], category=category, body=f"{record['name']} {category}"
        )
    return {"Mia": child["id"], "Leo": leo["id"]}


@pytest.mark.parametrize(
    ("child_name", "category", "expected_bodies"),
    [
        (None, None, ["Mia school", "Leo health", "Mia health"]),
        ("Mia", None, ["Mia school", "Mia health"]),
        (None, "health", ["Leo health", "Mia health"]),
        ("Mia", "health", ["Mia health"]),
    ],
)
async def test_list_is_filtered_and_newest_first(owner_client, child_ids, child_name, category, expected_bodies):
    filters = {"childId": child_ids.get(child_name), "category": category}

    assert (
        await list_bodies(owner_client, **{name: value for name, value in filters.items() if value}) == expected_bodies
    )


@pytest.mark.usefixtures("child_ids")
async def test_next_page_continues_with_older_entries(owner_client):
    first_page = (await owner_client.get(PATH, params={"limit": 2})).json()

    assert await list_bodies(owner_client, cursor=first_page["nextCursor"]) == ["Mia health"]


async def test_deleted_childs_entries_are_hidden(owner_client, child_ids):
    await owner_client.delete(f"/children/{child_ids['Mia']}")

    assert await list_bodies(owner_client) == ["Leo health"]


async def test_new_entry_names_its_author_and_is_not_edited(owner_client, entry):
    assert (entry["authorId"], entry["editedAt"]) == (owner_client.user_id, None)


@pytest.mark.parametrize(("body", "is_edited"), [("Lost two teeth", True), ("Lost a tooth", False)])
async def test_only_a_change_marks_an_entry_as_edited(owner_client, entry_path, body, is_edited):
    response = await patch_record(owner_client, entry_path, body=body)

    assert (response.json()["editedAt"] is not None) == is_edited


async def test_other_parent_cannot_edit_or_delete_an_entry(coparent_client, entry_path):
    responses = [await patch_record(coparent_client, entry_path, body="No"), await coparent_client.delete(entry_path)]

    assert {get_error(response) for response in responses} == {(403, "action_forbidden")}


async def test_entry_needs_text_or_a_photo(owner_client, entry_path):
    assert (await patch_record(owner_client, entry_path, body="")).status_code == 200
    assert get_error(await patch_record(owner_client, entry_path, photoUrls=[])) == (422, "invalid_input")


async def test_fifth_photo_is_invalid(owner_client, entry_path, photo_url):
    assert get_error(await patch_record(owner_client, entry_path, photoUrls=[photo_url] * 5)) == (422, "invalid_input")


async def test_another_familys_child_is_invalid(other_family_client, child):
    response = await other_family_client.post(PATH, json={"id": generate_id(), "childId": child["id"], "body": "Hi"})

    assert get_error(response) == (422, "invalid_input")
