import pytest

from tests.support.files import PDF_CONTENT, upload_file
from tests.support.records import UNKNOWN_ID, create_record, generate_id, get_error, patch_record


async def get_statuses(client, url):
    """Return the distinct status codes of all ways to download `url`."""
    return {(await client.get(url, params={"size": size})).status_code for size in ("original", "thumbnail")}


async def post_entry(client, child, photo_url):
    return await client.post(
        "/timeline-entries", json={"id": generate_id(), "childId": child["id"], "photoUrls": [photo_url]}
    )


@pytest.fixture(params=["timeline", "documents", "children"])
async def attachment_area(request, owner_client, child, photo_url):
    if request.param == "timeline":
        await post_entry(owner_client, child, photo_url)
    elif request.param == "documents":
        await create_record(owner_client, "/documents", title="Passport", fileUrl=photo_url)
    else:
        await patch_record(owner_client, f"/children/{child['id']}", photoUrl=photo_url)
    return request.param


async def test_unattached_file_is_readable_only_by_its_uploader(owner_client, coparent_client, photo_url):
    assert await get_statuses(owner_client, photo_url) == {200}
    assert await get_statuses(coparent_client, photo_url) == {404}


@pytest.mark.parametrize(("level", "other_level", "expected_status"), [("view", "none", 200), ("none", "view", 404)])
async def test_guardian_reads_a_file_with_its_area(
    users, owner_client, photo_url, attachment_area, level, other_level, expected_status
):
    levels = dict.fromkeys(["timeline", "documents", "children"], other_level) | {attachment_area: level}
    guardian_client = await users.create_guardian(owner_client, **levels)

    assert await get_statuses(guardian_client, photo_url) == {expected_status}


@pytest.mark.usefixtures("attachment_area")
async def test_file_is_unreadable_to_another_family(other_family_client, photo_url):
    assert await get_statuses(other_family_client, photo_url) == {404}


async def test_former_member_cannot_read_their_own_upload(users, coparent_client):
    url = await upload_file(coparent_client)

    await users.end_membership(coparent_client)

    assert await get_statuses(coparent_client, url) == {403}


async def test_uploader_loses_a_file_with_its_area_and_cannot_attach_it_elsewhere(users, owner_client, child):
    guardian_client = await users.create_guardian(owner_client, documents="edit", timeline="edit")
    url = await upload_file(guardian_client)
    await create_record(guardian_client, "/documents", title="Passport", fileUrl=url)
    await users.set_levels(guardian_client, documents="none")

    assert get_error(await post_entry(guardian_client, child, url)) == (422, "invalid_input")
    assert await get_statuses(guardian_client, url) == {404}


@pytest.mark.usefixtures("entry")
async def test_only_the_uploader_attaches_a_file(coparent_client, child, photo_url):
    response = await post_entry(coparent_client, child, photo_url)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["photoUrls"])


@pytest.mark.parametrize("url", ["https://example.com/a.jpg", "/files/../health", f"/files/{UNKNOWN_ID}"])
async def test_url_that_names_no_file_is_invalid(owner_client, child, url):
    assert get_error(await post_entry(owner_client, child, url)) == (422, "invalid_input")


async def test_pdf_is_not_a_photo(owner_client, child):
    response = await post_entry(owner_client, child, await upload_file(owner_client, PDF_CONTENT))

    assert get_error(response) == (422, "invalid_input")


async def test_file_of_a_deleted_record_is_unreadable(owner_client, entry_path, photo_url):
    await owner_client.delete(entry_path)

    assert await get_statuses(owner_client, photo_url) == {404}


@pytest.mark.usefixtures("entry")
async def test_timeline_photo_of_a_deleted_child_is_unreadable(owner_client, child, photo_url):
    await owner_client.delete(f"/children/{child['id']}")

    assert await get_statuses(owner_client, photo_url) == {404}


async def test_removed_photo_is_unreadable_to_others(owner_client, coparent_client, entry_path, photo_url):
    await patch_record(owner_client, entry_path, photoUrls=[])

    assert await get_statuses(coparent_client, photo_url) == {404}


async def test_download_is_not_cacheable(owner_client, photo_url):
    assert (await owner_client.get(photo_url)).headers["Cache-Control"] == "no-store"
