import asyncio

import pytest

from tests.support.files import upload_file
from tests.support.records import get_error

FAMILY_FIELDS = {
    "name": "The Harpers",
    "homeALabel": "Maple Road",
    "homeBLabel": "Harbour View",
    "countryCode": "GB",
    "regionCode": "ENG",
    "currency": "GBP",
    "timeZone": "Europe/London",
}


async def test_creator_owns_a_locked_family(users):
    client = await users.create_user()

    response = await client.post("/family", json=FAMILY_FIELDS | {"unlocked": True})

    assert response.status_code == 201
    expected_fields = FAMILY_FIELDS | {"role": "owner", "ownerId": client.user_id, "unlocked": False}
    assert expected_fields.items() <= (await client.get("/family")).json().items()


async def test_simultaneous_creations_make_one_family(users):
    client = await users.create_user()

    responses = await asyncio.gather(*(client.post("/family", json=FAMILY_FIELDS) for _ in range(3)))

    assert sorted(map(get_error, responses)) == [(201, None), (409, "membership_exists"), (409, "membership_exists")]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("homeALabel", None),
        ("countryCode", "XX"),
        ("currency", "ABC"),
        ("timeZone", "../etc/passwd"),
        ("regionCode", "a\x00"),
    ],
)
async def test_invalid_detail_is_named_in_the_error(owner_client, field, value):
    response = await owner_client.patch("/family", json={field: value})

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == [field]


async def test_members_see_the_owners_changes(owner_client, coparent_client):
    await owner_client.patch("/family", json={"homeBLabel": "Mill Lane"})

    family = (await coparent_client.get("/family")).json()

    assert (family["homeALabel"], family["homeBLabel"]) == ("Maple Road", "Mill Lane")


async def test_new_country_clears_the_region(users):
    client = await users.create_owner(region_code="ENG")

    assert (await client.patch("/family", json={"countryCode": "FR"})).json()["regionCode"] is None


async def test_each_parent_has_a_home(owner_client, coparent_client, guardian_client):
    members = (await guardian_client.get("/family")).json()["members"]

    assert [(member["role"], member["home"]) for member in members] == [
        ("owner", "A"),
        ("coparent", "B"),
        ("guardian", None),
    ]


async def test_members_never_see_each_others_email(owner_client, coparent_client):
    assert coparent_client.email not in (await owner_client.get("/family")).text


async def test_child_names_are_visible_without_the_children_area(users, owner_client, child):
    guardian_client = await users.create_guardian(owner_client, children="none")

    assert (await guardian_client.get("/family")).json()["children"] == [{"id": child["id"], "name": "Mia"}]


async def test_only_member_can_delete_the_family_and_create_another(owner_client, child):
    assert (await owner_client.delete("/family")).status_code == 204

    assert (await owner_client.post("/family", json=FAMILY_FIELDS)).json()["children"] == []


async def test_deleting_the_family_deletes_its_files(settings, owner_client):
    await upload_file(owner_client)
    family_directory = settings.media_directory / owner_client.family_id
    assert family_directory.exists()

    await owner_client.delete("/family")

    assert not family_directory.exists()
