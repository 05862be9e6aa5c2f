import pytest

from tests.support.expenses import create_expense, post_expense, settle_up
from tests.support.files import upload_file
from tests.support.records import UNKNOWN_ID, format_instant, generate_id, get_error, list_items, patch_record


@pytest.mark.parametrize(
    ("field", "value"),
    [
        *[("amount", amount) for amount in ("0", "-1", "100000.01", "1.234", "NaN", "1e999999", "1e-999999", "7,45")],
        ("currency", "ZZZ"),
        ("payerSharePct", 101),
        ("payerSharePct", 50.5),
        ("payerId", UNKNOWN_ID),
        ("childIds", [UNKNOWN_ID]),
        ("receiptUrl", f"/files/{UNKNOWN_ID}"),
        ("date", "0001-01-01"),
    ],
)
async def test_invalid_field_is_named_in_the_error(owner_client, field, value):
    response = await post_expense(owner_client, **{field: value})

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == [field]


async def test_maximum_amount_is_accepted(owner_client):
    assert (await create_expense(owner_client, "100000"))["amount"] == "100000.00"


async def test_fraction_of_a_yen_is_refused(owner_client):
    assert get_error(await post_expense(owner_client, "10.50", currency="JPY")) == (422, "invalid_input")


async def test_currency_change_is_validated_against_the_stored_amount(owner_client):
    expense = await create_expense(owner_client, "10.50")

    response = await patch_record(owner_client, f"/expenses/{expense['id']}", currency="JPY")

    assert get_error(response) == (422, "invalid_input")


async def test_replay_succeeds_after_the_payer_has_left(users, owner_client, coparent_client):
    fields = {"id": generate_id(), "payerId": coparent_client.user_id}
    await create_expense(owner_client, **fields)
    await users.end_membership(coparent_client)

    assert (await post_expense(owner_client, **fields)).status_code == 200


async def test_other_parent_cannot_change_an_expense(owner_client, coparent_client):
    path = f"/expenses/{(await create_expense(owner_client))['id']}"

    assert get_error(await patch_record(coparent_client, path, amount="1.00")) == (403, "action_forbidden")
    assert get_error(await coparent_client.delete(path)) == (403, "action_forbidden")


async def test_payer_can_correct_an_expense_logged_for_them(owner_client, coparent_client):
    expense = await create_expense(owner_client, payerId=coparent_client.user_id)

    response = await patch_record(coparent_client, f"/expenses/{expense['id']}", amount="80.00")

    assert response.json()["owedAmount"] == "40.00"


async def test_amount_and_share_conflict_as_one_field(owner_client, coparent_client):
    path = f"/expenses/{(await create_expense(owner_client, payerId=coparent_client.user_id))['id']}"
    await patch_record(coparent_client, path, amount="80.00")

    response = await patch_record(owner_client, path, payerSharePct=70, updatedAt=format_instant(minutes=-1))

    assert get_error(response) == (409, "stale_write")


async def test_guardian_cannot_name_another_payer(users, owner_client):
    guardian_client = await users.create_guardian(owner_client, expenses="edit")

    assert get_error(await post_expense(guardian_client, payerId=owner_client.user_id)) == (403, "action_forbidden")


async def test_receipt_is_readable_only_with_access_to_expenses(owner_client, coparent_client, guardian_client):
    receipt_url = await upload_file(owner_client)

    await create_expense(owner_client, receiptUrl=receipt_url)

    assert (await coparent_client.get(receipt_url)).status_code == 200
    assert (await guardian_client.get(receipt_url)).status_code in (403, 404)


async def test_each_filter_selects_its_expenses(owner_client, coparent_client, child):
    await create_expense(owner_client, title="Trip", category="school")
    settlement = await settle_up(owner_client)
    await create_expense(coparent_client, title="Boots", childIds=[child["id"]])

    async def list_titles(**filters):
        return [expense["title"] for expense in await list_items(owner_client, "/expenses", **filters)]

    assert await list_titles(childId=child["id"]) == ["Boots"]
    assert await list_titles(category="school") == ["Trip"]
    assert await list_titles(payerId=coparent_client.user_id) == ["Boots"]
    assert await list_titles(status="unsettled") == ["Boots"]
    assert await list_titles(status="settled") == await list_titles(settlementId=settlement["id"]) == ["Trip"]


async def test_next_page_continues_by_date(owner_client):
    for day in (2, 3, 1):
        await create_expense(owner_client, date=f"2027-01-0{day}")
    first_page = (await owner_client.get("/expenses", params={"limit": 2})).json()

    [expense] = await list_items(owner_client, "/expenses", cursor=first_page["nextCursor"])

    assert expense["date"] == "2027-01-01"
