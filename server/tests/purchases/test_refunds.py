from dataclasses import replace

import pytest
from sqlalchemy import delete

from porchlight.jobs import apply_google_play_refunds
from porchlight.jobs.runner import run_job
from porchlight.models.family import Family
from tests.support.certificates import AppStoreSigner, create_identity, format_milliseconds
from tests.support.purchases import is_family_unlocked, submit_receipt
from tests.support.records import create_record, generate_id, get_error, list_items
from tests.support.users import ApiClient


@pytest.fixture
def receipt(app_store, transaction_id):
    return app_store.sign_transaction(transaction_id)


@pytest.fixture
async def paid_client(buyer_client, receipt):
    await submit_receipt(buyer_client, receipt)
    return buyer_client


@pytest.fixture
def refund(app_store, transaction_id):
    return app_store.sign_notification("REFUND", transaction_id, revocationDate=format_milliseconds(hours=-1))


@pytest.fixture
def post_notification(store_users):
    client = ApiClient(store_users.app)
    return lambda payload: client.post("/purchases/app-store-notifications", json={"signedPayload": payload})


async def list_statuses(client):
    return [purchase["status"] for purchase in await list_items(client, "/purchases")]


@pytest.mark.parametrize("notification_type", ["REFUND", "REVOKE"])
async def test_refund_marks_the_purchase(paid_client, post_notification, app_store, transaction_id, notification_type):
    response = await post_notification(app_store.sign_notification(notification_type, transaction_id))

    assert (response.status_code, await list_statuses(paid_client)) == (204, ["refunded"])


async def test_refund_revokes_open_invites(store_users, paid_client, post_notification, refund):
    invite = (await paid_client.post("/invites", json={"role": "coparent"})).json()
    invited_client = await store_users.create_user()

    await post_notification(refund)

    assert get_error(await invited_client.post("/family/join", json={"code": invite["code"]})) == (
        400,
        "invalid_invite",
    )


async def test_refund_closes_new_invites(paid_client, post_notification, refund):
    await post_notification(refund)

    assert get_error(await paid_client.post("/invites", json={"role": "guardian"})) == (409, "family_locked")


async def test_members_keep_access_after_a_refund(store_users, paid_client, post_notification, refund):
    coparent_client = await store_users.create_coparent(paid_client)
    child = await create_record(paid_client, "/children", name="Mia")

    await post_notification(refund)

    assert await list_items(coparent_client, "/children") == [child]


async def test_refund_that_precedes_the_receipt_refuses_it(buyer_client, post_notification, refund, receipt):
    await post_notification(refund)

    assert get_error(await submit_receipt(buyer_client, receipt)) == (400, "invalid_receipt")


async def test_refund_outlives_the_family(database, store_users, paid_client, post_notification, refund, receipt):
    await post_notification(refund)
    async with database.begin() as session:
        await session.execute(delete(Family).where(Family.id == paid_client.family_id))

    response = await submit_receipt(await store_users.create_owner(unlocked=False), receipt)

    assert get_error(response) == (400, "invalid_receipt")


@pytest.mark.parametrize("is_refund_first", [True, False])
async def test_reversal_unlocks_in_either_order_of_delivery(
    database, paid_client, post_notification, app_store, transaction_id, refund, is_refund_first
):
    reversal = app_store.sign_notification("REFUND_REVERSED", transaction_id)

    for notification in (refund, reversal) if is_refund_first else (reversal, refund):
        await post_notification(notification)

    assert (await is_family_unlocked(database, paid_client), await list_statuses(paid_client)) == (True, ["paid"])


@pytest.mark.parametrize("is_id_reused", [True, False])
async def test_repeated_refund_spares_a_later_purchase(
    database, paid_client, post_notification, app_store, transaction_id, refund, is_id_reused
):
    await post_notification(refund)
    later_id = transaction_id if is_id_reused else generate_id()
    await submit_receipt(paid_client, app_store.sign_transaction(later_id, purchaseDate=format_milliseconds()))

    await post_notification(refund)

    assert await is_family_unlocked(database, paid_client)


async def test_notification_of_another_signer_is_refused(paid_client, post_notification, transaction_id):
    notification = AppStoreSigner(create_identity("Root", is_ca=True)).sign_notification("REFUND", transaction_id)

    response = await post_notification(notification)

    assert (response.status_code, await list_statuses(paid_client)) == (400, ["paid"])


async def test_other_notification_type_is_acknowledged(post_notification, app_store):
    assert (await post_notification(app_store.sign_payload({"notificationType": "TEST"}))).status_code == 204


@pytest.mark.parametrize(("is_voided", "expected_status"), [(True, "refunded"), (False, "paid")])
async def test_job_applies_the_last_page_of_voided_purchases(
    job_context, store_gateways, buyer_client, google_play, transaction_id, is_voided, expected_status
):
    google_play.add_purchase(transaction_id)
    await submit_receipt(buyer_client, transaction_id, "android")
    for token in [*(generate_id() for _ in range(4)), transaction_id if is_voided else generate_id()]:
        google_play.void_purchase(token)

    await run_job(apply_google_play_refunds.job, replace(job_context, gateways=store_gateways))

    assert await list_statuses(buyer_client) == [expected_status]
