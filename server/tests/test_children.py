import pytest

from tests.support.records import create_record, generate_id, get_error, list_items


async def test_coparent_sees_the_whole_profile(owner_client, coparent_client):
    fields = {
        "name": "Mia",
        "birthDate": "2020-02-29",
        "primaryHome": "A",
        "allergies": "Peanuts",
        "medication": "Inhaler",
        "school": "Oakfield",
        "clothingSizes": "Age 7",
        "notes": "'); DROP TABLE children; --",
    }
    await create_record(owner_client, "/children", **fields)

    [child] = await list_items(coparent_client, "/children")

    assert fields.items() <= child.items()


async def test_new_guardian_can_view_children(guardian_client, child):
    assert await list_items(guardian_client, "/children") == [child]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "  "), ("name", "x" * 81), ("notes", "a\x00b"), ("birthDate", "0001-01-01"), ("birthDate", "2199-01-01")],
)
async def test_invalid_field_is_named_in_the_error(owner_client, field, value):
    response = await owner_client.post("/children", json={"id": generate_id(), "name": "Mia", field: value})

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == [field]
