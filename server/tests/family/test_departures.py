import asyncio
from uuid import UUID

import pytest

from porchlight.services.family.members import lock_family
from tests.support.expenses import post_expense
from tests.support.invites import create_invite, join_family
from tests.support.locks import wait_for_blocked_backend
from tests.support.records import create_record, generate_id, get_error, list_items
from tests.support.requests import build_holiday_body

MEMBERSHIP_REQUIRED = (403, "membership_required")


async def test_removed_member_loses_access_at_once(owner_client, coparent_client):
    assert (await owner_client.delete(f"/members/{coparent_client.user_id}")).status_code == 204

    assert get_error(await coparent_client.get("/children")) == MEMBERSHIP_REQUIRED


async def test_former_members_records_stay(owner_client, coparent_client):
    child = await create_record(coparent_client, "/children", name="Leo")

    assert (await coparent_client.post("/family/leave")).status_code == 204

    assert await list_items(owner_client, "/children") == [child]


async def test_former_member_has_no_name_or_phone(owner_client, coparent_client):
    await coparent_client.patch("/me", json={"phone": "07700 900456"})
    await coparent_client.post("/family/leave")

    former_member = (await owner_client.get("/family")).json()["members"][1]

    assert (former_member["status"], former_member["displayName"], former_member["phone"]) == ("removed", None, None)


@pytest.mark.parametrize(("method", "path"), [("POST", "/family/leave"), ("DELETE", "/members/{user_id}")])
async def test_owner_cannot_leave_while_others_remain(owner_client, guardian_client, method, path):
    response = await owner_client.request(method, path.format(user_id=owner_client.user_id))

    assert get_error(response) == (409, "owner_cannot_leave")


async def test_owner_can_leave_as_the_only_member(owner_client):
    assert (await owner_client.post("/family/leave")).status_code == 204

    assert get_error(await owner_client.get("/family")) == MEMBERSHIP_REQUIRED


async def test_rejoining_starts_a_new_membership_with_default_levels(users, owner_client):
    guardian_client = await users.create_guardian(owner_client, documents="edit")
    await guardian_client.post("/family/leave")

    family = (await join_family(guardian_client, (await create_invite(owner_client, "guardian"))["code"])).json()

    assert family["membershipId"] != guardian_client.membership_id
    assert family["permissions"]["documents"] == "none"
    assert [member["status"] for member in family["members"]] == ["active", "active"]


@pytest.fixture
def send_during_removal(database, users, coparent_client):
    """Ends the co-parent's membership while `request` waits for the family's lock."""

    async def send_during_removal(request):
        async with database.begin() as session:
            await lock_family(session, family_id=UUID(coparent_client.family_id))
            task = asyncio.create_task(request)
            await wait_for_blocked_backend(database)
            await users.end_membership(coparent_client)
        return await task

    return send_during_removal


async def test_request_that_waited_for_the_removal_is_refused(coparent_client, child, send_during_removal):
    request = coparent_client.post("/holiday-requests", json=build_holiday_body(child, id=generate_id()))

    assert get_error(await send_during_removal(request)) == MEMBERSHIP_REQUIRED


async def test_expense_that_waited_for_the_removal_is_refused(owner_client, coparent_client, send_during_removal):
    request = post_expense(coparent_client, payerId=owner_client.user_id)

    assert get_error(await send_during_removal(request)) == MEMBERSHIP_REQUIRED
