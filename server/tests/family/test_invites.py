import asyncio
import re

import pytest

from tests.support.clock import advance_clock
from tests.support.invites import create_invite, join_family
from tests.support.records import get_error, list_items


async def post_invite(client, role):
    return await client.post("/invites", json={"role": role})


async def test_locked_family_cannot_invite(users):
    client = await users.create_owner(unlocked=False)

    assert get_error(await post_invite(client, "coparent")) == (409, "family_locked")


async def test_code_has_8_unambiguous_characters(owner_client):
    assert re.fullmatch(r"[A-HJ-NP-Z2-9]{8}", (await create_invite(owner_client, "coparent"))["code"])


async def test_nobody_can_be_invited_as_owner(owner_client):
    assert get_error(await post_invite(owner_client, "owner")) == (422, "invalid_input")


async def test_active_coparent_prevents_a_coparent_invite(owner_client, coparent_client):
    assert get_error(await post_invite(owner_client, "coparent")) == (409, "coparent_exists")


async def test_simultaneous_requests_make_one_coparent_invite(owner_client):
    responses = await asyncio.gather(*(post_invite(owner_client, "coparent") for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_revoked_coparent_invite_can_be_replaced(owner_client):
    await owner_client.delete(f"/invites/{(await create_invite(owner_client, 'coparent'))['id']}")

    assert (await post_invite(owner_client, "coparent")).status_code == 201


async def test_expired_coparent_invite_can_be_replaced(owner_client):
    await create_invite(owner_client, "coparent")

    with advance_clock(days=7):
        assert (await post_invite(owner_client, "coparent")).status_code == 201


async def test_four_guardians_prevent_a_guardian_invite(users, owner_client):
    for _ in range(4):
        await users.create_guardian(owner_client)

    assert get_error(await post_invite(owner_client, "guardian")) == (409, "guardian_limit_reached")


async def test_open_invites_are_limited(owner_client):
    for _ in range(20):
        await create_invite(owner_client, "guardian")

    assert get_error(await post_invite(owner_client, "guardian")) == (409, "invite_limit_reached")


@pytest.mark.parametrize(("days", "expected_status"), [(6, "open"), (7, "expired")])
async def test_list_shows_expiry_after_7_days(owner_client, days, expected_status):
    await create_invite(owner_client, "guardian")

    with advance_clock(days=days):
        assert [invite["status"] for invite in await list_items(owner_client, "/invites")] == [expected_status]


async def test_used_invite_cannot_be_revoked(users, owner_client):
    invite = await create_invite(owner_client, "guardian")
    await join_family(await users.create_user(), invite["code"])

    assert get_error(await owner_client.delete(f"/invites/{invite['id']}")) == (409, "invite_used")
