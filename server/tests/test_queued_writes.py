import asyncio

from tests.support.records import format_instant, generate_id, get_error, list_items, patch_record


async def test_known_idempotency_key_succeeds_without_overwriting_a_later_edit(owner_client, coparent_client, child):
    path = f"/children/{child['id']}"
    request = {
        "json": {"school": "Oakfield", "updatedAt": format_instant(days=1)},
        "headers": {"Idempotency-Key": generate_id()},
    }
    await owner_client.patch(path, **request)
    await patch_record(coparent_client, path, school="Hillside")

    response = await owner_client.patch(path, **request)

    assert response.status_code == 200
    assert (await owner_client.get(path)).json()["school"] == "Hillside"


async def test_concurrent_requests_with_one_idempotency_key_apply_once(owner_client):
    headers = {"Idempotency-Key": generate_id()}

    await asyncio.gather(
        *(owner_client.post("/children", json={"id": generate_id(), "name": "Leo"}, headers=headers) for _ in range(4))
    )

    assert len(await list_items(owner_client, "/children")) == 1


async def test_failed_write_does_not_store_its_idempotency_key(owner_client):
    headers = {"Idempotency-Key": generate_id()}
    await owner_client.post("/children", json={"id": generate_id(), "name": ""}, headers=headers)

    response = await owner_client.post("/children", json={"id": generate_id(), "name": "Leo"}, headers=headers)

    assert response.status_code == 201


async def test_write_for_another_membership_is_refused(owner_client):
    response = await owner_client.post(
        "/children", json={"id": generate_id(), "name": "Leo"}, headers={"X-Membership-Id": generate_id()}
    )

    assert get_error(response) == (403, "membership_required")
