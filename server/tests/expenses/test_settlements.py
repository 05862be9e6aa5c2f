import asyncio

import pytest

from tests.support.expenses import build_balance, create_expense, get_balances, post_settlement, settle_up
from tests.support.records import get_error, list_items, patch_record


@pytest.fixture
async def expense(owner_client, coparent_client):
    return await create_expense(owner_client, "100.00")


@pytest.fixture
def balances(owner_client, coparent_client):
    return [build_balance(coparent_client, owner_client, "50.00")]


async def test_settles_only_the_named_expenses(owner_client, coparent_client, expense, balances):
    await create_expense(owner_client, "8.00")

    await post_settlement(coparent_client, [expense], balances)

    assert await get_balances(owner_client) == [build_balance(coparent_client, owner_client, "4.00")]


@pytest.mark.usefixtures("expense")
async def test_preview_follows_the_filter(owner_client, coparent_client):
    health_expense = await create_expense(coparent_client, "8.00", category="health")

    response = await owner_client.get("/settlements/preview", params={"category": "health"})

    assert response.json() == {
        "expenseIds": [health_expense["id"]],
        "balances": [build_balance(owner_client, coparent_client, "4.00")],
    }


async def test_amount_changed_after_confirmation_is_refused(owner_client, coparent_client, expense, balances):
    await patch_record(owner_client, f"/expenses/{expense['id']}", amount="200.00")

    assert get_error(await post_settlement(coparent_client, [expense], balances)) == (409, "settlement_changed")
    assert await list_items(owner_client, "/expenses", status="settled") == []


async def test_reversed_direction_is_refused(owner_client, coparent_client, expense):
    response = await post_settlement(owner_client, [expense], [build_balance(owner_client, coparent_client, "50.00")])

    assert get_error(response) == (409, "settlement_changed")


async def test_deleted_expense_is_refused(owner_client, expense):
    await owner_client.delete(f"/expenses/{expense['id']}")

    assert get_error(await post_settlement(owner_client, [expense], [])) == (409, "settlement_changed")


async def test_another_familys_expense_is_refused(other_family_client, expense, balances):
    assert get_error(await post_settlement(other_family_client, [expense], balances)) == (409, "settlement_changed")


async def test_concurrent_settlements_apply_once(owner_client, coparent_client, expense, balances):
    responses = await asyncio.gather(
        *(post_settlement(client, [expense], balances) for client in (owner_client, coparent_client))
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_settled_expense_cannot_be_changed(owner_client, expense):
    await settle_up(owner_client)
    path = f"/expenses/{expense['id']}"

    assert get_error(await patch_record(owner_client, path, amount="1.00")) == (409, "expense_settled")
    assert get_error(await owner_client.delete(path)) == (409, "expense_settled")


@pytest.mark.usefixtures("expense")
async def test_undo_restores_the_balance(owner_client, coparent_client, balances):
    settlement = await settle_up(coparent_client)

    await owner_client.delete(f"/settlements/{settlement['id']}")

    assert await get_balances(owner_client) == balances


@pytest.mark.usefixtures("expense")
async def test_history_names_who_settled_and_who_undid(owner_client, coparent_client):
    await owner_client.delete(f"/settlements/{(await settle_up(coparent_client))['id']}")

    [settlement] = await list_items(owner_client, "/settlements")

    assert (settlement["createdBy"], settlement["undoneBy"]) == (coparent_client.user_id, owner_client.user_id)


async def test_notification_states_the_amount_in_its_currency(owner_client, coparent_client):
    await create_expense(owner_client, "1001", currency="JPY")

    await settle_up(owner_client)

    assert (await list_items(coparent_client, "/notifications"))[0]["body"] == "500 JPY"


async def test_replay_does_not_revive_an_undone_settlement(owner_client, expense, balances):
    settlement = await settle_up(owner_client)
    await owner_client.delete(f"/settlements/{settlement['id']}")

    response = await post_settlement(owner_client, [expense], balances, id=settlement["id"])

    assert response.status_code == 200
    assert await get_balances(owner_client) == balances


@pytest.mark.usefixtures("expense")
async def test_repeated_undo_leaves_a_later_settlement_intact(owner_client):
    path = f"/settlements/{(await settle_up(owner_client))['id']}"
    await owner_client.delete(path)
    await settle_up(owner_client)

    assert (await owner_client.delete(path)).status_code == 204
    assert await get_balances(owner_client) == []


async def test_later_coparent_cannot_settle_a_former_ones_balance(
    users, owner_client, coparent_client, expense, balances
):
    await users.end_membership(coparent_client)
    later_client = await users.create_coparent(owner_client, "Kim")

    assert get_error(await post_settlement(later_client, [expense], balances)) == (403, "action_forbidden")
