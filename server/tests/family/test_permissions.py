import pytest

from tests.support.records import get_error


async def patch_levels(owner_client, member_client, **levels):
    return await owner_client.patch(f"/members/{member_client.user_id}/permissions", json=levels)


async def get_guardian(client):
    return next(member for member in (await client.get("/family")).json()["members"] if member["role"] == "guardian")


async def test_new_guardian_views_calendar_children_and_timeline_only(guardian_client):
    permissions = (await guardian_client.get("/family")).json()["permissions"]

    granted_levels = {area: level for area, level in permissions.items() if level != "none"}
    assert granted_levels == {"calendar": "view", "children": "view", "timeline": "view"}


async def test_change_applies_to_the_next_request(owner_client, guardian_client):
    await patch_levels(owner_client, guardian_client, children="none")

    assert get_error(await guardian_client.get("/children")) == (403, "area_access_denied")


async def test_change_keeps_the_other_levels(owner_client, guardian_client):
    await patch_levels(owner_client, guardian_client, documents="edit")

    permissions = (await patch_levels(owner_client, guardian_client, calendar="none")).json()

    assert (permissions["documents"], permissions["calendar"], permissions["timeline"]) == ("edit", "none", "view")


@pytest.mark.parametrize("levels", [{"children": "edit"}, {"calendar": "all"}, {"unknown": "view"}, {"calendar": None}])
async def test_invalid_level_is_refused(owner_client, guardian_client, levels):
    assert get_error(await patch_levels(owner_client, guardian_client, **levels)) == (422, "invalid_input")


async def test_coparents_access_cannot_be_limited(owner_client, coparent_client):
    assert get_error(await patch_levels(owner_client, coparent_client, expenses="none")) == (409, "not_a_guardian")


async def test_coparent_sees_a_guardians_levels(coparent_client, guardian_client):
    assert (await get_guardian(coparent_client))["permissions"]["calendar"] == "view"


async def test_guardian_does_not_see_another_guardians_levels(users, owner_client, guardian_client):
    assert (await get_guardian(await users.create_guardian(owner_client)))["permissions"] is None


async def test_saving_unchanged_levels_completes_the_review(owner_client, guardian_client):
    assert (await get_guardian(owner_client))["needsPermissionReview"]

    await patch_levels(owner_client, guardian_client)

    assert not (await get_guardian(owner_client))["needsPermissionReview"]
