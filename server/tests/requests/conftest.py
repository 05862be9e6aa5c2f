import pytest

from tests.support.records import create_record


@pytest.fixture
async def sibling(owner_client, child):
    return await create_record(owner_client, "/children", name="Leo")
