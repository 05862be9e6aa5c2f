import asyncio

import pytest

from tests.support.clock import advance_clock
from tests.support.invites import create_invite, join_family
from tests.support.records import get_error, list_items

INVALID_INVITE = (400, "invalid_invite")
UNKNOWN_CODE = "00000000"


@pytest.fixture
async def invite(owner_client):
    return await create_invite(owner_client, "coparent")


async def join_simultaneously(clients, invites):
    responses = await asyncio.gather(
        *(join_family(client, invite["code"]) for client, invite in zip(clients, invites, strict=True))
    )
    return sorted(map(get_error, responses))


async def test_code_gives_its_role_and_becomes_used(owner_client, user_client, invite):
    family = (await join_family(user_client, invite["code"])).json()

    [used_invite] = await list_items(owner_client, "/invites")
    assert (family["id"], family["role"]) == (owner_client.family_id, "coparent")
    assert (used_invite["status"], used_invite["usedBy"]) == ("used", user_client.user_id)


@pytest.mark.parametrize("separator", ["-", " ", "\N{EN DASH}"])
async def test_case_spaces_and_dashes_are_ignored(user_client, invite, separator):
    code = invite["code"].lower()

    assert (await join_family(user_client, f" {code[:4]}{separator}{code[4:]} ")).status_code == 200


async def test_unknown_expired_used_and_revoked_codes_get_one_response(users, owner_client, user_client):
    expired, used, revoked = [await create_invite(owner_client, "guardian") for _ in range(3)]
    await join_family(await users.create_user(), used["code"])
    await owner_client.delete(f"/invites/{revoked['id']}")

    responses = [await join_family(user_client, code) for code in (UNKNOWN_CODE, used["code"], revoked["code"])]
    with advance_clock(days=7):
        responses.append(await join_family(user_client, expired["code"]))

    assert get_error(responses[0]) == INVALID_INVITE
    assert len({response.text for response in responses}) == 1


async def test_five_failures_lock_joining_for_15_minutes(user_client, invite):
    responses = await asyncio.gather(*(join_family(user_client, UNKNOWN_CODE) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 3
    assert get_error(await join_family(user_client, invite["code"])) == (429, "rate_limited")
    with advance_clock(minutes=15):
        assert (await join_family(user_client, invite["code"])).status_code == 200


async def test_code_stays_open_for_a_caller_who_first_deletes_their_own_family(other_family_client, invite):
    assert get_error(await join_family(other_family_client, invite["code"])) == (409, "membership_exists")

    await other_family_client.delete("/family")

    assert (await join_family(other_family_client, invite["code"])).status_code == 200


async def test_simultaneous_joins_use_a_code_once(users, owner_client):
    invite = await create_invite(owner_client, "guardian")
    clients = [await users.create_user() for _ in range(4)]

    assert await join_simultaneously(clients, [invite] * 4) == [(200, None)] + [INVALID_INVITE] * 3


async def test_simultaneous_joins_cannot_exceed_four_guardians(users, owner_client):
    invites = [await create_invite(owner_client, "guardian") for _ in range(7)]
    clients = [await users.create_user() for _ in invites]

    assert await join_simultaneously(clients, invites) == [(200, None)] * 4 + [(409, "guardian_limit_reached")] * 3


async def test_simultaneous_joins_give_one_user_one_family(other_family_client, user_client, invite):
    invites = [invite, await create_invite(other_family_client, "coparent")]

    assert await join_simultaneously([user_client] * 2, invites) == [(200, None), (409, "membership_exists")]
