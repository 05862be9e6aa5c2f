import pytest

from tests.support.records import generate_id


@pytest.fixture
async def locked_owner_client(users):
    return await users.create_owner(unlocked=False)


@pytest.fixture
def transaction_id():
    return generate_id()
