from datetime import UTC, datetime, timedelta
from pathlib import Path

import jwt
import pytest
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256

from porchlight.gateways.stores.apple_signatures import verify_chain
from porchlight.gateways.stores.settings import APPLE_ROOT_CA_G3_FILE
from tests.support.certificates import AppStoreSigner, create_identity, format_milliseconds
from tests.support.purchases import submit_receipt
from tests.support.records import get_error

INVALID_RECEIPT = (400, "invalid_receipt")
BUNDLED_ROOT = x509.load_pem_x509_certificate(APPLE_ROOT_CA_G3_FILE.read_bytes())


def test_bundled_root_has_the_fingerprint_of_apple_root_ca_g3():
    assert BUNDLED_ROOT.fingerprint(SHA256()).hex() == (
        "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
    )


def test_certificates_that_apple_issued_satisfy_the_chain_policy():
    leaf, intermediate = x509.load_pem_x509_certificates(
        Path(__file__).with_name("apple_public_chain.pem").read_bytes()
    )

    public_key = verify_chain(leaf, intermediate, root=BUNDLED_ROOT, valid_at=datetime(2023, 4, 1, tzinfo=UTC))

    assert public_key == leaf.public_key()


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
async def test_signed_transaction_is_paid(buyer_client, app_store, transaction_id, environment):
    receipt = app_store.sign_transaction(transaction_id, transactionId="restored", environment=environment)

    purchase = (await submit_receipt(buyer_client, receipt)).json()

    assert (purchase["status"], purchase["amount"], purchase["providerRef"]) == ("paid", "9.99", transaction_id)


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other_product"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"revocationDate": 1_767_225_700_000},
        {"originalTransactionId": None},
        {"signedDate": 10**30},
        {"signedDate": "0001-01-01T00:00:00+23:00"},
    ],
    ids=str,
)
async def test_transaction_with_an_unacceptable_field_is_refused(buyer_client, app_store, transaction_id, overrides):
    receipt = app_store.sign_transaction(transaction_id, **overrides)

    assert get_error(await submit_receipt(buyer_client, receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "defect",
    [
        {"leaf_oid": "1.2.3"},
        {"intermediate_oid": "1.2.3"},
        {"is_intermediate_ca": False},
        {"leaf_expires_in": timedelta(days=-1)},
    ],
    ids=str,
)
async def test_defective_chain_is_refused(buyer_client, apple_root, transaction_id, defect):
    receipt = AppStoreSigner(apple_root, **defect).sign_transaction(transaction_id)

    assert get_error(await submit_receipt(buyer_client, receipt)) == INVALID_RECEIPT


async def test_transaction_signed_before_the_certificate_expired_is_paid(buyer_client, apple_root, transaction_id):
    signer = AppStoreSigner(apple_root, leaf_expires_in=timedelta(days=-1))
    receipt = signer.sign_transaction(transaction_id, signedDate=format_milliseconds(days=-2))

    assert (await submit_receipt(buyer_client, receipt)).json()["status"] == "paid"


async def test_root_in_the_header_is_not_trusted(buyer_client, transaction_id):
    receipt = AppStoreSigner(create_identity("Root", is_ca=True)).sign_transaction(transaction_id)

    assert get_error(await submit_receipt(buyer_client, receipt)) == INVALID_RECEIPT


async def test_signature_of_another_key_is_refused(buyer_client, apple_root, app_store, transaction_id):
    signer = AppStoreSigner(apple_root)
    signer.x5c = app_store.x5c

    assert get_error(await submit_receipt(buyer_client, signer.sign_transaction(transaction_id))) == INVALID_RECEIPT


async def test_unsigned_transaction_is_refused(buyer_client, app_store, transaction_id):
    payload = jwt.decode(app_store.sign_transaction(transaction_id), options={"verify_signature": False})
    receipt = jwt.encode(payload, None, "none", {"x5c": app_store.x5c})

    assert get_error(await submit_receipt(buyer_client, receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize("x5c", [None, [], ["a", "b"], ["é", "b", "c"], ["AAAA"] * 3, [1, 2, 3]], ids=str)
async def test_malformed_certificate_list_is_refused(buyer_client, apple_root, transaction_id, x5c):
    signer = AppStoreSigner(apple_root)
    signer.x5c = x5c

    assert get_error(await submit_receipt(buyer_client, signer.sign_transaction(transaction_id))) == INVALID_RECEIPT


@pytest.mark.parametrize("receipt", ["fake:paid:1", "a.b.c", "W1tb" * 4000 + ".e30.e30"], ids=lambda text: text[:12])
async def test_text_that_is_no_jws_is_refused(buyer_client, receipt):
    assert get_error(await submit_receipt(buyer_client, receipt)) == INVALID_RECEIPT
