import pytest

from tests.support.files import PDF_CONTENT, upload_file
from tests.support.records import create_record, generate_id, get_error, list_items, patch_record


@pytest.fixture
async def document(owner_client, child):
    file_url = await upload_file(owner_client, PDF_CONTENT)
    return await create_record(owner_client, "/documents", title="Passport", childId=child["id"], fileUrl=file_url)


async def test_document_describes_its_file(owner_client, document):
    expected_fields = {"mimeType": "application/pdf", "sizeBytes": len(PDF_CONTENT), "uploadedBy": owner_client.user_id}

    assert expected_fields.items() <= document.items()


async def test_other_parent_can_rename_a_document(owner_client, coparent_client, document):
    await patch_record(coparent_client, f"/documents/{document['id']}", title="Old passport")

    assert [item["title"] for item in await list_items(owner_client, "/documents")] == ["Old passport"]


async def test_guardian_cannot_delete_a_parents_document(users, owner_client, document):
    guardian_client = await users.create_guardian(owner_client, documents="edit")

    assert get_error(await guardian_client.delete(f"/documents/{document['id']}")) == (403, "action_forbidden")


async def test_replay_of_a_deleted_document_succeeds(owner_client, document):
    await owner_client.delete(f"/documents/{document['id']}")

    assert (await owner_client.post("/documents", json=document)).status_code == 200


@pytest.mark.parametrize("client_name", ["coparent", "other_family"])
async def test_another_uploaders_file_is_invalid(coparent_client, other_family_client, photo_url, client_name):
    client = coparent_client if client_name == "coparent" else other_family_client

    response = await client.post("/documents", json={"id": generate_id(), "title": "Copy", "fileUrl": photo_url})

    assert get_error(response) == (422, "invalid_input")
