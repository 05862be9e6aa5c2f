from dataclasses import replace
from threading import Thread

import pytest

from porchlight.application import create_app
from porchlight.gateways.stores import StoreReceiptVerifier
from porchlight.gateways.stores.settings import StoreSettings
from tests.support.certificates import AppStoreSigner, create_identity
from tests.support.google_play import GooglePlayServer
from tests.support.records import generate_id
from tests.support.users import UserFactory


@pytest.fixture
async def locked_owner_client(users):
    return await users.create_owner(unlocked=False)


@pytest.fixture
def transaction_id():
    return generate_id()


@pytest.fixture(scope="session")
def apple_root():
    return create_identity("Root", is_ca=True)


@pytest.fixture(scope="session")
def app_store(apple_root):
    return AppStoreSigner(apple_root)


@pytest.fixture
def google_play():
    with GooglePlayServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def store_settings(apple_root, google_play, tmp_path):
    return StoreSettings(
        apple_root_certificate_file=apple_root.write_certificate(tmp_path / "root.pem"),
        google_service_account=google_play.service_account,
        google_play_api_url=google_play.url,
    )


@pytest.fixture
def store_gateways(gateways, store_settings):
    return replace(gateways, receipt_verifier=StoreReceiptVerifier(store_settings))


@pytest.fixture
def store_users(settings, database, store_gateways):
    """Creates the users of an application that has the production verifier."""
    return UserFactory(create_app(settings, database, store_gateways))


@pytest.fixture
async def buyer_client(store_users):
    return await store_users.create_owner(unlocked=False)
