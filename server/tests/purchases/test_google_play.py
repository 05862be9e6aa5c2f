import pytest

from porchlight.gateways.receipts import StoreUnavailableError
from porchlight.gateways.stores.google_play import GooglePlay
from tests.support.google_play import build_error
from tests.support.purchases import submit_receipt
from tests.support.records import get_error

INVALID_RECEIPT = (400, "invalid_receipt")
STORE_UNAVAILABLE = (503, "store_unavailable")


@pytest.mark.parametrize(("purchase_state", "status"), [(0, "paid"), (1, "failed"), (2, "pending")])
async def test_purchase_state_gives_the_status(buyer_client, google_play, transaction_id, purchase_state, status):
    google_play.add_purchase(transaction_id, purchase_state=purchase_state)

    assert (await submit_receipt(buyer_client, transaction_id, "android")).json()["status"] == status


async def test_token_of_another_product_is_refused(buyer_client, google_play, transaction_id):
    google_play.add_purchase(transaction_id, product_id="other_product")

    assert get_error(await submit_receipt(buyer_client, transaction_id, "android")) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "token", ["fake:paid:1", "..", "../../voidedpurchases", "a?b", "a" * 2001], ids=lambda t: t[:20]
)
async def test_malformed_token_is_refused_without_a_request(buyer_client, google_play, token):
    google_play.api_failure = build_error(500, "backendError")

    assert get_error(await submit_receipt(buyer_client, token, "android")) == INVALID_RECEIPT


@pytest.mark.parametrize(
    ("failure", "expected_error"),
    [
        (build_error(400, "invalid"), INVALID_RECEIPT),
        (build_error(404, "purchaseTokenNotFound"), INVALID_RECEIPT),
        (build_error(410, "purchaseTokenNoLongerValid"), INVALID_RECEIPT),
        (build_error(401, "permissionDenied"), STORE_UNAVAILABLE),
        (build_error(403, "rateLimitExceeded"), STORE_UNAVAILABLE),
        (build_error(404, "applicationNotFound"), STORE_UNAVAILABLE),
        (build_error(429, "rateLimitExceeded"), STORE_UNAVAILABLE),
        (build_error(503, "backendError"), STORE_UNAVAILABLE),
        ((200, {}), STORE_UNAVAILABLE),
    ],
)
async def test_only_a_verdict_on_the_token_refuses_it(buyer_client, google_play, failure, expected_error):
    google_play.api_failure = failure

    assert get_error(await submit_receipt(buyer_client, "token", "android")) == expected_error


async def test_refused_service_account_is_retryable(buyer_client, google_play):
    google_play.token_failure = (400, {"error": "invalid_grant"})

    assert get_error(await submit_receipt(buyer_client, "token", "android")) == STORE_UNAVAILABLE


async def test_unreachable_store_is_retryable(buyer_client, google_play):
    google_play.shutdown()
    google_play.server_close()

    assert get_error(await submit_receipt(buyer_client, "token", "android")) == STORE_UNAVAILABLE


async def test_missing_service_account_is_retryable(store_settings):
    store = GooglePlay(store_settings.model_copy(update={"google_service_account": None}))

    with pytest.raises(StoreUnavailableError, match="GOOGLE_SERVICE_ACCOUNT"):
        await store.verify_purchase_token("token")


async def test_purchase_completes_after_an_outage(buyer_client, google_play, transaction_id):
    google_play.add_purchase(transaction_id)
    google_play.api_failure = build_error(503, "backendError")
    await submit_receipt(buyer_client, transaction_id, "android")

    google_play.api_failure = None

    assert (await submit_receipt(buyer_client, transaction_id, "android")).json()["status"] == "paid"
