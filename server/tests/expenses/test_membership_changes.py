import pytest

from tests.support.expenses import build_balance, create_expense, get_balances, settle_up
from tests.support.invites import create_invite, join_family
from tests.support.records import get_error, list_items, patch_record


@pytest.fixture
def join_as(users, owner_client):
    async def join_as(role, client=None):
        client = client or await users.create_user()
        (await join_family(client, (await create_invite(owner_client, role))["code"])).raise_for_status()
        return client

    return join_as


async def test_earlier_expenses_count_once_the_first_coparent_joins(owner_client, join_as):
    await create_expense(owner_client)

    coparent_client = await join_as("coparent")

    assert await get_balances(owner_client) == [build_balance(coparent_client, owner_client, "50.00")]


async def test_guardian_does_not_become_a_counterparty(owner_client, join_as):
    await create_expense(owner_client)

    await join_as("guardian")

    assert await get_balances(owner_client) == []


async def test_later_coparent_inherits_nothing(owner_client, coparent_client, join_as):
    await create_expense(owner_client, "100.00")
    await coparent_client.post("/family/leave")
    await create_expense(owner_client, "8.00")

    await join_as("coparent")

    assert await get_balances(owner_client) == [build_balance(coparent_client, owner_client, "50.00")]


async def test_balance_survives_leaving_and_rejoining(owner_client, coparent_client, join_as):
    await create_expense(owner_client, "100.00")
    await coparent_client.post("/family/leave")

    await join_as("coparent", coparent_client)
    await create_expense(coparent_client, "40.00")

    assert await get_balances(owner_client) == [build_balance(coparent_client, owner_client, "30.00")]


async def test_parent_who_returns_as_a_guardian_cannot_change_the_balance(users, coparent_client, join_as):
    expense = await create_expense(coparent_client)
    await coparent_client.post("/family/leave")
    await join_as("guardian", coparent_client)
    coparent_client.membership_id = (await coparent_client.get("/family")).json()["membershipId"]
    await users.set_levels(coparent_client, expenses="edit")

    response = await patch_record(coparent_client, f"/expenses/{expense['id']}", amount="900.00")

    assert get_error(response) == (403, "action_forbidden")


@pytest.mark.parametrize(("role", "expected_count"), [("coparent", 0), ("guardian", 1)])
async def test_only_a_parents_departure_stops_monthly_repeats(owner_client, join_as, role, expected_count):
    client = await join_as(role)
    await create_expense(owner_client, date="2100-01-01", repeat="monthly")

    await client.post("/family/leave")

    assert len(await list_items(owner_client, "/expenses/series")) == expected_count


async def test_family_with_settlements_and_repeats_can_be_deleted(owner_client, coparent_client):
    await create_expense(owner_client, date="2100-01-01", repeat="monthly")
    await settle_up(owner_client)
    await coparent_client.post("/family/leave")

    assert (await owner_client.delete("/family")).status_code == 204
