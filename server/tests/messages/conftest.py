import pytest

from tests.support.messages import get_family_thread, get_pair_thread


@pytest.fixture
async def family_thread(owner_client, coparent_client):
    return await get_family_thread(owner_client)


@pytest.fixture
async def pair_thread(owner_client, coparent_client):
    return await get_pair_thread(owner_client, coparent_client)


@pytest.fixture
async def editor_client(users, owner_client):
    """A guardian who can send messages."""
    return await users.create_guardian(owner_client, messages="edit")
