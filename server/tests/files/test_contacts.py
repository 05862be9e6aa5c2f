import pytest

from tests.support.records import create_record, generate_id, get_error, list_items


async def test_coparent_sees_the_whole_contact(owner_client, coparent_client, child):
    fields = {
        "name": "Riverside Surgery",
        "role": "Doctor",
        "phone": "020 7946 0321",
        "email": "desk@example.com",
        "childIds": [child["id"]],
        "notes": "Opens at 08:00",
    }
    await create_record(owner_client, "/contacts", **fields)

    [contact] = await list_items(coparent_client, "/contacts")

    assert fields.items() <= contact.items()


async def test_contacts_are_sorted_by_name(owner_client):
    for name in ("Tom", "Ada"):
        await create_record(owner_client, "/contacts", name=name)

    assert [item["name"] for item in await list_items(owner_client, "/contacts")] == ["Ada", "Tom"]


async def test_direction_marks_are_removed_from_a_phone_number(owner_client):
    contact = await create_record(owner_client, "/contacts", name="Tom", phone="\u202a+44 7700 900215\u202c")

    assert contact["phone"] == "+44 7700 900215"


@pytest.mark.parametrize(("field", "value"), [("name", " "), ("email", "tom"), ("childIds", [generate_id()])])
async def test_invalid_field_is_named_in_the_error(owner_client, field, value):
    response = await owner_client.post("/contacts", json={"id": generate_id(), "name": "Tom", field: value})

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == [field]
