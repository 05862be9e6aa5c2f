import pytest

from tests.support.records import generate_id, get_error


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b'{"id": "%s", "name": "\\ud800"}' % generate_id().encode()],
    ids=["truncated", "not_utf8", "deep_nesting", "lone_surrogate"],
)
async def test_malformed_body_is_invalid(owner_client, content):
    response = await owner_client.post("/children", content=content, headers={"Content-Type": "application/json"})

    assert get_error(response) == (422, "invalid_input")


async def test_syntax_error_is_reported_for_the_body(owner_client):
    response = await owner_client.post("/children", content=b"{", headers={"Content-Type": "application/json"})

    assert list(response.json()["fields"]) == ["body"]


async def test_body_over_one_megabyte_is_refused(owner_client):
    response = await owner_client.post("/children", json={"notes": "x" * 1024 * 1024})

    assert get_error(response) == (413, "body_too_large")


async def test_unknown_path_uses_the_error_format(owner_client):
    assert get_error(await owner_client.get("/unknown")) == (404, "not_found")
