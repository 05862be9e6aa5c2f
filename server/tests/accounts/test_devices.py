import pytest

from tests.support.clock import advance_clock
from tests.support.records import get_error, list_items


async def test_sign_out_revokes_only_the_callers_token(users, user_client):
    other_device = await users.sign_in(user_client.user_id)

    await user_client.post("/auth/sign-out")

    assert [(await client.get("/me")).status_code for client in (user_client, other_device)] == [401, 200]


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (91, 401)])
async def test_token_expires_after_90_days_without_use(user_client, days, expected_status):
    with advance_clock(days=days):
        assert (await user_client.get("/me")).status_code == expected_status


async def test_use_extends_a_token(user_client):
    with advance_clock(days=60):
        await user_client.get("/me")

    with advance_clock(days=120):
        assert (await user_client.get("/me")).status_code == 200


async def test_list_names_each_device_and_marks_the_current_one(auth, anonymous_client, user_client):
    body = {"email": user_client.email, "code": await auth.request_code(user_client.email), "deviceName": "Pixel 9"}
    await anonymous_client.post("/auth/verify-code", json=body)

    devices = await list_items(user_client, "/me/sessions")

    assert [(device["deviceName"], device["isCurrent"]) for device in devices] == [("Pixel 9", False), (None, True)]


async def test_another_device_can_be_signed_out(users, user_client):
    other_device = await users.sign_in(user_client.user_id)
    newest_device = (await list_items(user_client, "/me/sessions"))[0]

    await user_client.delete(f"/me/sessions/{newest_device['id']}")

    assert get_error(await other_device.get("/me")) == (401, "unauthenticated")


async def test_another_users_device_is_not_found(owner_client, coparent_client):
    [device] = await list_items(coparent_client, "/me/sessions")

    assert get_error(await owner_client.delete(f"/me/sessions/{device['id']}")) == (404, "not_found")
