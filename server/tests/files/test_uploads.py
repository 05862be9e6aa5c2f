import asyncio
import errno
import os
import tempfile

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database_outages import DatabaseUnavailableError
from porchlight.services.files import uploads
from tests.support.files import PDF_CONTENT, encode_image, post_file, upload_file
from tests.support.records import generate_id, get_error

MEBIBYTE = 1024 * 1024
HEIC_CONTENT = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(64)
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=x"}


async def stream_pdf(*, mebibyte_count, on_chunk):
    yield f'--x\r\nContent-Disposition: form-data; name="id"\r\n\r\n{generate_id()}\r\n'.encode()
    yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n' + PDF_CONTENT
    for index in range(mebibyte_count):
        on_chunk(index)
        yield bytes(MEBIBYTE)
    yield b"\r\n--x--\r\n"


def raise_disk_full(*_arguments, **_keywords):
    raise OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def two_file_limit(monkeypatch, settings):
    monkeypatch.setattr(settings, "family_storage_limit", 2 * len(PDF_CONTENT))


async def test_upload_is_named_by_the_clients_id(owner_client):
    file_id = generate_id()

    response = await post_file(owner_client, PDF_CONTENT, file_id=file_id)

    assert (response.status_code, response.json()["url"]) == (201, f"/files/{file_id}")
    assert (await owner_client.get(f"/files/{file_id}")).content == PDF_CONTENT


@pytest.mark.parametrize(
    ("content", "filename", "content_type", "expected_type"),
    [
        (HEIC_CONTENT, "a.jpg", "image/jpeg", "image/heic"),
        (PDF_CONTENT, "SCAN.PDF", "application/octet-stream", "application/pdf"),
        (encode_image("PNG"), "a.pdf", "application/pdf", "image/png"),
    ],
    ids=["heic", "pdf", "png"],
)
async def test_type_comes_from_the_bytes(owner_client, content, filename, content_type, expected_type):
    response = await post_file(owner_client, content, filename=filename, content_type=content_type)

    assert response.json()["mimeType"] == expected_type


@pytest.mark.parametrize("content", [b"", b"<html></html>", encode_image("GIF")], ids=["empty", "html", "gif"])
async def test_other_types_are_unsupported(owner_client, content):
    response = await post_file(owner_client, content, filename="a.jpg", content_type="image/jpeg")

    assert get_error(response) == (415, "unsupported_file_type")


@pytest.mark.parametrize(
    ("size_bytes", "expected"),
    [
        (20 * MEBIBYTE, (201, None)),
        (20 * MEBIBYTE + 1, (413, "file_too_large")),
        (25 * MEBIBYTE, (413, "file_too_large")),
    ],
)
async def test_limit_is_20_mebibytes(owner_client, size_bytes, expected):
    assert get_error(await post_file(owner_client, PDF_CONTENT.ljust(size_bytes))) == expected


@pytest.mark.usefixtures("two_file_limit")
async def test_storage_limit_counts_the_files_of_every_member(owner_client, coparent_client):
    for client in (owner_client, coparent_client):
        await upload_file(client, PDF_CONTENT)

    assert get_error(await post_file(owner_client, PDF_CONTENT)) == (409, "storage_limit_reached")


@pytest.mark.usefixtures("two_file_limit")
async def test_storage_limit_ignores_other_families(owner_client, other_family_client):
    await upload_file(other_family_client)

    assert (await post_file(owner_client, PDF_CONTENT)).status_code == 201


@pytest.mark.usefixtures("two_file_limit")
async def test_concurrent_uploads_cannot_exceed_the_storage_limit(owner_client, list_stored_paths):
    responses = await asyncio.gather(*(post_file(owner_client, PDF_CONTENT) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409, 409]
    assert len(list_stored_paths()) == 2


@pytest.mark.usefixtures("two_file_limit")
async def test_replay_succeeds_at_the_storage_limit(owner_client):
    file_id = generate_id()
    await post_file(owner_client, 2 * PDF_CONTENT, file_id=file_id)

    assert (await post_file(owner_client, 2 * PDF_CONTENT, file_id=file_id)).status_code == 200


async def test_reading_stops_at_the_limit(owner_client):
    read_chunks = []

    await owner_client.post(
        "/files", content=stream_pdf(mebibyte_count=100, on_chunk=read_chunks.append), headers=MULTIPART_HEADERS
    )

    assert len(read_chunks) == 21


async def test_body_of_an_anonymous_upload_is_not_read(anonymous_client):
    read_chunks = []

    response = await anonymous_client.post(
        "/files", content=stream_pdf(mebibyte_count=2, on_chunk=read_chunks.append), headers=MULTIPART_HEADERS
    )

    assert (response.status_code, read_chunks) == (401, [])


async def test_no_connection_is_held_while_the_body_streams(database, owner_client):
    pools = [database._read_engine.pool, database._write_engine.pool]
    connection_counts = []
    content = stream_pdf(
        mebibyte_count=2, on_chunk=lambda _index: connection_counts.append(sum(pool.checkedout() for pool in pools))
    )

    response = await owner_client.post("/files", content=content, headers=MULTIPART_HEADERS)

    assert (response.status_code, connection_counts) == (201, [0, 0])


async def test_replay_keeps_the_first_content(owner_client):
    file_id = generate_id()
    await post_file(owner_client, PDF_CONTENT, file_id=file_id)

    response = await post_file(owner_client, encode_image(), file_id=file_id)

    assert response.status_code == 200
    assert (await owner_client.get(f"/files/{file_id}")).content == PDF_CONTENT


async def test_concurrent_uploads_of_one_id_store_one_file(owner_client, list_stored_paths):
    file_id = generate_id()

    responses = await asyncio.gather(*(post_file(owner_client, PDF_CONTENT, file_id=file_id) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 200, 201]
    assert len(list_stored_paths()) == 1


async def test_another_uploaders_id_is_refused(owner_client, coparent_client, list_stored_paths):
    file_id = generate_id()
    await post_file(owner_client, PDF_CONTENT, file_id=file_id)

    response = await post_file(coparent_client, PDF_CONTENT, file_id=file_id)

    assert get_error(response) == (409, "id_in_use")
    assert len(list_stored_paths()) == 1


@pytest.mark.parametrize(
    ("module", "function_name"), [(os, "fsync"), (tempfile, "TemporaryFile")], ids=["media_volume", "spool_volume"]
)
async def test_full_disk_fails_the_upload_and_leaves_nothing(
    monkeypatch, owner_client, list_stored_paths, module, function_name
):
    file_id = generate_id()
    monkeypatch.setattr(module, function_name, raise_disk_full)

    response = await post_file(owner_client, PDF_CONTENT.ljust(2 * MEBIBYTE), file_id=file_id)

    assert get_error(response) == (503, "storage_unavailable")
    assert list_stored_paths() == []
    assert (await owner_client.get(f"/files/{file_id}")).status_code == 404


async def test_content_survives_a_commit_whose_acknowledgement_is_lost(monkeypatch, owner_client):
    file_id, commit = generate_id(), AsyncSession.commit

    async def commit_and_disconnect(session):
        await commit(session)
        raise DatabaseUnavailableError

    with monkeypatch.context() as patch:
        patch.setattr(AsyncSession, "commit", commit_and_disconnect)
        assert (await post_file(owner_client, PDF_CONTENT, file_id=file_id)).status_code == 503

    assert (await post_file(owner_client, PDF_CONTENT, file_id=file_id)).status_code == 200
    assert (await owner_client.get(f"/files/{file_id}")).content == PDF_CONTENT


async def test_exhausted_write_pool_leaves_no_content(monkeypatch, owner_client, list_stored_paths):
    async def raise_pool_timeout(*_arguments):
        raise PoolTimeoutError

    monkeypatch.setattr(uploads, "lock_family_as_member", raise_pool_timeout)

    assert get_error(await post_file(owner_client, PDF_CONTENT)) == (503, "database_unavailable")
    assert list_stored_paths() == []


@pytest.mark.parametrize(
    "request_options",
    [
        {"data": {"id": "x"}, "files": {"file": PDF_CONTENT}},
        {"data": {"id": generate_id()}, "files": {"other": PDF_CONTENT}},
        {"data": {"id": generate_id()}, "files": [("file", PDF_CONTENT), ("file", PDF_CONTENT)]},
        {"content": b"\x00garbage", "headers": MULTIPART_HEADERS},
        {"content": b"--x\r\nContent-Disposition: form-data\r\n\r\n", "headers": MULTIPART_HEADERS},
        {"content": b"", "headers": {"Content-Type": "multipart/form-data"}},
    ],
    ids=["bad_id", "no_file", "two_files", "garbage", "unnamed_part", "no_boundary"],
)
async def test_malformed_form_is_invalid(owner_client, request_options):
    assert get_error(await owner_client.post("/files", **request_options)) == (422, "invalid_input")


async def test_body_that_ends_inside_the_file_is_invalid(owner_client):
    chunks = [chunk async for chunk in stream_pdf(mebibyte_count=1, on_chunk=lambda _index: None)]

    response = await owner_client.post("/files", content=b"".join(chunks[:-1]), headers=MULTIPART_HEADERS)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("levels", [{}, {"calendar": "edit", "documents": "view"}])
async def test_guardian_who_can_attach_no_file_cannot_upload(users, owner_client, levels):
    guardian_client = await users.create_guardian(owner_client, **levels)

    assert get_error(await post_file(guardian_client, PDF_CONTENT)) == (403, "action_forbidden")
