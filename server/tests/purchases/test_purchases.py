import asyncio

import pytest
from sqlalchemy import delete

from porchlight.models.family import Family
from tests.support.purchases import is_family_unlocked, submit_receipt
from tests.support.records import generate_id, get_error, list_items


@pytest.mark.parametrize(("status", "is_unlocked"), [("paid", True), ("pending", False), ("failed", False)])
async def test_only_a_paid_receipt_unlocks(database, locked_owner_client, transaction_id, status, is_unlocked):
    response = await submit_receipt(locked_owner_client, f"fake:{status}:{transaction_id}")

    assert (response.status_code, response.json()["status"]) == (201, status)
    assert await is_family_unlocked(database, locked_owner_client) == is_unlocked


async def test_pending_purchase_becomes_paid_in_the_same_record(locked_owner_client, transaction_id):
    await submit_receipt(locked_owner_client, f"fake:pending:{transaction_id}")
    await submit_receipt(locked_owner_client, f"fake:paid:{transaction_id}")

    purchases = await list_items(locked_owner_client, "/purchases")

    assert [(purchase["status"], purchase["amount"]) for purchase in purchases] == [("paid", "9.99")]


async def test_duplicate_purchase_is_refused(locked_owner_client, transaction_id):
    await submit_receipt(locked_owner_client, f"fake:paid:{transaction_id}")

    response = await submit_receipt(locked_owner_client, f"fake:paid:{transaction_id}")

    assert get_error(response) == (409, "already_unlocked")


async def test_unverified_receipt_is_refused(locked_owner_client):
    assert get_error(await submit_receipt(locked_owner_client, "not a receipt")) == (400, "invalid_receipt")


async def test_failed_verifications_are_limited(locked_owner_client):
    responses = [await submit_receipt(locked_owner_client, "not a receipt") for _ in range(31)]

    assert [response.status_code for response in responses[-2:]] == [400, 429]


async def test_simultaneous_purchases_unlock_a_family_once(locked_owner_client):
    receipts = [f"fake:paid:{generate_id()}" for _ in range(4)]

    responses = await asyncio.gather(*(submit_receipt(locked_owner_client, receipt) for receipt in receipts))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_one_receipt_unlocks_one_family(users, transaction_id):
    clients = [await users.create_owner(unlocked=False) for _ in range(3)]

    responses = await asyncio.gather(*(submit_receipt(client, f"fake:paid:{transaction_id}") for client in clients))

    assert sorted(map(get_error, responses)) == [(201, None), (409, "receipt_in_use"), (409, "receipt_in_use")]


async def test_receipt_of_a_deleted_family_unlocks_a_new_one(database, users, locked_owner_client, transaction_id):
    await submit_receipt(locked_owner_client, f"fake:paid:{transaction_id}")
    async with database.begin() as session:
        await session.execute(delete(Family).where(Family.id == locked_owner_client.family_id))
    new_owner_client = await users.create_owner(unlocked=False)

    await submit_receipt(new_owner_client, f"fake:paid:{transaction_id}")

    assert await is_family_unlocked(database, new_owner_client)
