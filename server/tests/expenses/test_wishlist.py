import asyncio

import pytest

from tests.support.expenses import create_expense
from tests.support.records import create_record, generate_id, get_error, list_items, patch_record


@pytest.fixture
async def item_path(owner_client, child):
    item = await create_record(owner_client, "/wishlist-items", childId=child["id"], title="Bike", estPrice="160")
    return f"/wishlist-items/{item['id']}"


@pytest.fixture
async def editor_client(users, owner_client):
    return await users.create_guardian(owner_client, wishlist="edit")


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("example.com/bike", "https://example.com/bike"),
        (" HTTP://example.com:8080/a ", "http://example.com:8080/a"),
        ("example.com/?next=http://a.example", "https://example.com/?next=http://a.example"),
    ],
)
async def test_link_is_normalized(owner_client, item_path, url, expected_url):
    assert (await patch_record(owner_client, item_path, url=url)).json()["url"] == expected_url


@pytest.mark.parametrize(
    "url",
    ["javascript:alert(1)", "javascript://example.com/%0Aalert(1)", "mailto:a@example.com", "file:///a", "a b", ""],
)
async def test_link_that_is_not_a_web_address_is_refused(owner_client, item_path, url):
    assert get_error(await patch_record(owner_client, item_path, url=url)) == (422, "invalid_input")


async def test_child_is_required(owner_client):
    response = await owner_client.post("/wishlist-items", json={"id": generate_id(), "title": "Bike"})

    assert list(response.json()["fields"]) == ["childId"]


async def test_list_is_filtered_by_child_and_status(owner_client, item_path):
    sibling = await create_record(owner_client, "/children", name="Leo")
    item = await create_record(owner_client, "/wishlist-items", childId=sibling["id"], title="Book")
    await owner_client.post(f"{item_path}/mark-bought")

    assert await list_items(owner_client, "/wishlist-items", childId=sibling["id"]) == [item]
    assert await list_items(owner_client, "/wishlist-items", status="wanted") == [item]


async def test_deleted_childs_items_are_hidden(owner_client, child, item_path):
    await owner_client.delete(f"/children/{child['id']}")

    assert await list_items(owner_client, "/wishlist-items") == []
    assert get_error(await owner_client.post(f"{item_path}/mark-bought")) == (404, "not_found")


async def test_guardian_can_mark_anothers_item_bought(editor_client, item_path):
    item = (await editor_client.post(f"{item_path}/mark-bought", json={})).json()

    assert (item["status"], item["boughtBy"]) == ("bought", editor_client.user_id)


async def test_second_buyer_is_told_who_bought_it(owner_client, coparent_client, item_path):
    responses = await asyncio.gather(
        *(client.post(f"{item_path}/mark-bought") for client in (owner_client, coparent_client))
    )

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert get_error(refused) == (409, "already_bought")
    assert refused.json()["currentValues"] == {"boughtBy": accepted.json()["boughtBy"]}


async def test_buyer_can_link_an_expense_afterwards(owner_client, item_path):
    await owner_client.post(f"{item_path}/mark-bought")
    expense = await create_expense(owner_client)

    response = await owner_client.post(f"{item_path}/mark-bought", json={"expenseId": expense["id"]})

    assert response.json()["expenseId"] == expense["id"]


async def test_another_familys_expense_cannot_be_linked(owner_client, other_family_client, item_path):
    expense = await create_expense(other_family_client)

    response = await owner_client.post(f"{item_path}/mark-bought", json={"expenseId": expense["id"]})

    assert get_error(response) == (422, "invalid_input")


async def test_link_is_hidden_from_a_guardian_without_expenses(owner_client, editor_client, item_path):
    await owner_client.post(f"{item_path}/mark-bought", json={"expenseId": (await create_expense(owner_client))["id"]})

    assert (await editor_client.get(item_path)).json()["expenseId"] is None
    assert (await list_items(editor_client, "/wishlist-items"))[0]["expenseId"] is None


async def test_guardian_without_expenses_cannot_link_one(owner_client, editor_client, item_path):
    expense = await create_expense(owner_client)

    response = await editor_client.post(f"{item_path}/mark-bought", json={"expenseId": expense["id"]})

    assert get_error(response) == (403, "action_forbidden")


async def test_undo_unlinks_and_keeps_the_expense(owner_client, item_path):
    await owner_client.post(f"{item_path}/mark-bought", json={"expenseId": (await create_expense(owner_client))["id"]})

    item = (await owner_client.post(f"{item_path}/mark-wanted")).json()

    assert (item["status"], item["boughtBy"], item["expenseId"]) == ("wanted", None, None)
    assert len(await list_items(owner_client, "/expenses")) == 1


async def test_guardian_cannot_undo_anothers_purchase(owner_client, editor_client, item_path):
    await owner_client.post(f"{item_path}/mark-bought")

    assert get_error(await editor_client.post(f"{item_path}/mark-wanted")) == (403, "action_forbidden")


async def test_undo_of_a_refused_purchase_keeps_the_first_buyer(owner_client, coparent_client, item_path):
    await coparent_client.post(f"{item_path}/mark-bought")

    response = await owner_client.post(f"{item_path}/mark-wanted", json={"expectedBuyerId": owner_client.user_id})

    assert get_error(response) == (409, "already_bought")
