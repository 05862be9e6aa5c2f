import pytest

from tests.support.files import upload_file
from tests.support.records import create_record


@pytest.fixture
async def photo_url(owner_client):
    return await upload_file(owner_client)


@pytest.fixture
async def entry(owner_client, child, photo_url):
    return await create_record(
        owner_client, "/timeline-entries", childId=child["id"], body="Lost a tooth", photoUrls=[photo_url]
    )


@pytest.fixture
def entry_path(entry):
    return f"/timeline-entries/{entry['id']}"


@pytest.fixture
def list_stored_paths(settings, owner_client):
    """Return a function that lists the family's content and all partial files."""
    directories = [settings.media_directory / name for name in (owner_client.family_id, "partial")]
    return lambda: [path for directory in directories for path in directory.glob("*")]
