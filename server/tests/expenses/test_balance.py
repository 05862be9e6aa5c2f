import pytest

from tests.support.expenses import build_balance, create_expense, get_balances, settle_up
from tests.support.records import list_items, patch_record


async def test_both_parents_see_the_net_amount(owner_client, coparent_client):
    await create_expense(owner_client, "100.00")
    await create_expense(coparent_client, "40.00")

    expected_balances = [build_balance(coparent_client, owner_client, "30.00")]
    assert await get_balances(owner_client) == await get_balances(coparent_client) == expected_balances


@pytest.mark.parametrize(
    ("amount", "currency", "payer_share_pct", "expected_amount"),
    [("10.01", "GBP", 50, "5.00"), ("1001", "JPY", 50, "500.00"), ("0.99", "GBP", 33, "0.66"), ("7", "GBP", 0, "7.00")],
)
async def test_share_is_rounded_down(owner_client, coparent_client, amount, currency, payer_share_pct, expected_amount):
    await create_expense(owner_client, amount, currency=currency, payerSharePct=payer_share_pct)

    assert await get_balances(owner_client) == [build_balance(coparent_client, owner_client, expected_amount, currency)]


async def test_rounded_shares_settle_to_exactly_nothing(owner_client, coparent_client):
    for _ in range(3):
        await create_expense(owner_client, "0.05")

    settlement = await settle_up(coparent_client)

    assert settlement["balances"] == [build_balance(coparent_client, owner_client, "0.06")]
    assert await get_balances(owner_client) == []


async def test_currencies_are_never_converted(owner_client, coparent_client):
    await create_expense(owner_client, "10.00")
    await create_expense(coparent_client, "10.00", currency="EUR")

    assert await get_balances(owner_client) == [
        build_balance(owner_client, coparent_client, "5.00", "EUR"),
        build_balance(coparent_client, owner_client, "5.00", "GBP"),
    ]


async def test_equal_shares_leave_no_row(owner_client, coparent_client):
    await create_expense(owner_client)
    await create_expense(coparent_client)

    assert await get_balances(owner_client) == []


@pytest.mark.usefixtures("coparent_client")
async def test_guardians_expense_is_labelled_and_excluded(users, owner_client):
    expense = await create_expense(await users.create_guardian(owner_client, expenses="edit"))

    assert (expense["paidByGuardian"], expense["owedAmount"]) == (True, "0.00")
    assert await get_balances(owner_client) == []


async def test_changing_the_payer_reverses_the_balance(owner_client, coparent_client):
    expense = await create_expense(owner_client)

    await patch_record(owner_client, f"/expenses/{expense['id']}", payerId=coparent_client.user_id)

    assert await get_balances(owner_client) == [build_balance(owner_client, coparent_client, "50.00")]


async def test_deleting_a_child_keeps_the_balance(owner_client, coparent_client, child):
    await create_expense(owner_client, childIds=[child["id"]])

    await owner_client.delete(f"/children/{child['id']}")

    assert await get_balances(owner_client) == [build_balance(coparent_client, owner_client, "50.00")]


async def test_running_balance_follows_the_dates(owner_client, coparent_client):
    await create_expense(coparent_client, "140.00", date="2027-01-08")
    await create_expense(owner_client, "100.00", date="2027-01-03")

    expenses = await list_items(owner_client, "/expenses")

    assert [expense["runningBalance"] for expense in expenses] == [
        build_balance(owner_client, coparent_client, "20.00"),
        build_balance(coparent_client, owner_client, "50.00"),
    ]


async def test_running_balance_includes_rows_outside_the_filter(owner_client, coparent_client):
    await create_expense(owner_client, "100.00", category="school")
    await create_expense(owner_client, "20.00", category="health")

    [expense] = await list_items(owner_client, "/expenses", category="health")

    assert expense["runningBalance"] == build_balance(coparent_client, owner_client, "60.00")
