from datetime import UTC, datetime, timedelta
from uuid import uuid4

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def generate_id():
    return str(uuid4())


def format_instant(**offset):
    """Return the current time plus `timedelta(**offset)` in RFC 3339."""
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


async def create_record(client, path, **fields):
    response = await client.post(path, json={"id": generate_id(), **fields})
    assert response.status_code == 201, response.text
    return response.json()


async def patch_record(client, path, **fields):
    return await client.patch(path, json={"updatedAt": format_instant(), **fields})


async def list_items(client, path, **parameters):
    response = await client.get(path, params=parameters)
    assert response.status_code == 200, response.text
    return response.json()["items"]


def get_error(response):
    return response.status_code, response.json().get("code")
