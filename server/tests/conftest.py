"""Tests share one migrated database per worker. Each test creates its own users, so none needs cleanup."""

import pytest
from hypothesis import settings as hypothesis_settings

from dev.databases import recreate_test_database
from dev.fakes import FakeMailer, FakePushGateway, FakeReceiptVerifier
from dev.settings import DevSettings
from porchlight.application import create_app
from porchlight.database import Database
from porchlight.gateways import Gateways
from porchlight.gateways.file_storage import DiskFileStorage
from porchlight.jobs.runner import JobContext
from tests.support.records import create_record
from tests.support.sign_in import AuthApi
from tests.support.users import ApiClient, UserFactory

pytest_plugins = ["tests.support.live_server"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def settings(worker_id, tmp_path_factory):
    database_url = await recreate_test_database(DevSettings().database_url, suffix=worker_id)
    return DevSettings(database_url=database_url, media_directory=tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
async def database(settings):
    database = Database(settings.database_url)
    yield database
    await database.close()


@pytest.fixture(scope="session")
def gateways(settings):
    return Gateways(
        mailer=FakeMailer(),
        push=FakePushGateway(),
        receipt_verifier=FakeReceiptVerifier(),
        file_storage=DiskFileStorage(settings.media_directory),
    )


@pytest.fixture(scope="session")
def app(settings, database, gateways):
    return create_app(settings, database, gateways)


@pytest.fixture(scope="session")
def job_context(settings, database, gateways):
    return JobContext(settings, database, gateways)


@pytest.fixture(scope="session")
def users(app):
    return UserFactory(app)


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
def auth(anonymous_client, gateways):
    return AuthApi(anonymous_client, gateways.mailer)


@pytest.fixture
async def user_client(users):
    return await users.create_user()


@pytest.fixture
async def owner_client(users):
    return await users.create_owner()


@pytest.fixture
async def coparent_client(users, owner_client):
    return await users.create_coparent(owner_client)


@pytest.fixture
async def guardian_client(users, owner_client):
    return await users.create_guardian(owner_client)


@pytest.fixture
async def other_family_client(users):
    return await users.create_owner("Jordan")


@pytest.fixture
async def child(owner_client):
    return await create_record(owner_client, "/children", name="Mia")
