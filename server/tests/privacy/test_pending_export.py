"""Behaviour between the end of a co-parent's membership and the writing of their export."""

import asyncio
from errno import ENOSPC

import pytest
from sqlalchemy import func, select

from porchlight.database import WRITE_POOL_SIZE
from porchlight.jobs import complete_deletions, complete_exports, purge_files, purge_records
from porchlight.jobs.runner import run_job
from porchlight.models.privacy import SNAPSHOT_ROWS
from porchlight.services.export import pending
from tests.support.clock import advance_clock
from tests.support.deletions import run_deletions_after
from tests.support.exports import download_export, parse_rows
from tests.support.files import PDF_CONTENT, upload_file
from tests.support.messages import get_family_thread, send_message
from tests.support.records import create_record, get_error, list_items, patch_record


@pytest.fixture
async def document(owner_client):
    file_url = await upload_file(owner_client, PDF_CONTENT)
    return await create_record(owner_client, "/documents", title="ID", fileUrl=file_url)


@pytest.fixture
async def pending_export(monkeypatch, gateways, job_context, owner_client, coparent_client, child, document):
    """Remove the co-parent while the disk is full."""

    async def refuse_chunks(_key, _chunks):
        raise OSError(ENOSPC, "No space left on device")

    with monkeypatch.context() as patch:
        patch.setattr(gateways.file_storage, "save_chunks", refuse_chunks)
        assert (await owner_client.delete(f"/members/{coparent_client.user_id}")).status_code == 204
    yield
    await run_job(complete_exports.job, job_context)


@pytest.fixture
async def blocked_exports(monkeypatch):
    """No export is built until the test has ended."""
    can_build = asyncio.Event()

    async def block_export(*_arguments, **_options):
        await can_build.wait()

    monkeypatch.setattr(pending, "fill_archive", block_export)
    monkeypatch.setattr(pending, "MAX_WAIT_SECONDS", 0)
    yield
    can_build.set()
    await asyncio.gather(*pending.RUNNING_EXPORTS)


@pytest.fixture
def complete_and_download(job_context, coparent_client):
    async def complete_and_download():
        await run_job(complete_exports.job, job_context)
        return await download_export(coparent_client)

    return complete_and_download


@pytest.mark.usefixtures("blocked_exports")
async def test_access_ends_before_the_export_is_built(open_socket, owner_client, coparent_client):
    opened_socket = await open_socket(coparent_client)

    await owner_client.delete(f"/members/{coparent_client.user_id}")

    assert await opened_socket.wait_for_close_code() == 4403
    assert (await coparent_client.get("/children")).status_code == 403


@pytest.mark.usefixtures("blocked_exports")
async def test_slow_exports_leave_connections_for_other_writes(users, owner_client):
    for _ in range(WRITE_POOL_SIZE):
        coparent_client = await users.create_coparent(owner_client)
        await owner_client.delete(f"/members/{coparent_client.user_id}")

    assert (await owner_client.patch("/family", json={"name": "The Harpers"})).status_code == 200


async def test_slow_export_continues_after_the_response(monkeypatch, owner_client, coparent_client):
    monkeypatch.setattr(pending, "MAX_WAIT_SECONDS", 0)

    await owner_client.delete(f"/members/{coparent_client.user_id}")
    [running_export] = pending.RUNNING_EXPORTS
    await running_export

    assert len(await list_items(coparent_client, "/me/stored-exports")) == 1


@pytest.mark.usefixtures("pending_export")
async def test_full_disk_does_not_prevent_the_removal(coparent_client):
    assert (await coparent_client.get("/children")).status_code == 403


@pytest.mark.usefixtures("pending_export")
async def test_download_is_refused_until_the_export_is_written(coparent_client):
    assert get_error(await coparent_client.get("/me/export")) == (503, "storage_unavailable")


@pytest.mark.usefixtures("pending_export")
async def test_job_stores_and_announces_the_export_once(job_context, coparent_client, list_subjects):
    assert list_subjects(coparent_client) == []

    for _ in range(2):
        await run_job(complete_exports.job, job_context)

    assert len(await list_items(coparent_client, "/me/stored-exports")) == 1
    assert list_subjects(coparent_client) == ["Your copy of your Porchlight records"]


async def test_export_survives_a_crash_after_the_commit(monkeypatch, coparent_client, child, complete_and_download):
    monkeypatch.setattr(pending, "run_after_commit", lambda _session, _callback: None)

    await coparent_client.post("/family/leave")

    assert parse_rows(await complete_and_download(), "children") == [child]


@pytest.mark.usefixtures("pending_export")
async def test_export_holds_no_later_write_or_edit(owner_client, child, complete_and_download):
    marker = "Afterwards"
    await create_record(owner_client, "/children", name=marker)
    await send_message(owner_client, await get_family_thread(owner_client), marker)
    await patch_record(owner_client, f"/children/{child['id']}", name=marker)
    await patch_record(owner_client, "/family", name=marker)
    await patch_record(owner_client, "/me", displayName=marker)

    export = await complete_and_download()

    assert [name for name, content in export.items() if marker.encode() in content] == []


@pytest.mark.usefixtures("pending_export")
async def test_export_holds_a_document_that_was_purged(job_context, owner_client, document, complete_and_download):
    await owner_client.delete(f"/documents/{document['id']}")
    with advance_clock(days=31):
        await run_job(purge_records.job, job_context)
        await run_job(purge_files.job, job_context)

    export = await complete_and_download()

    assert [row["id"] for row in parse_rows(export, "documents")] == [document["id"]]
    assert PDF_CONTENT in export.values()


@pytest.mark.usefixtures("pending_export")
async def test_export_survives_the_deletion_of_the_family(job_context, owner_client, child, complete_and_download):
    assert (await owner_client.delete("/family")).is_success
    await run_job(complete_deletions.job, job_context)

    export = await complete_and_download()

    assert parse_rows(export, "children") == [child]
    assert PDF_CONTENT in export.values()


@pytest.mark.usefixtures("pending_export")
async def test_deleted_family_leaves_nothing_once_the_export_is_written(settings, database, job_context, owner_client):
    await owner_client.delete("/family")

    await run_job(complete_exports.job, job_context)
    await run_job(complete_deletions.job, job_context)

    assert not (settings.media_directory / owner_client.family_id).exists()
    async with database.connect() as connection:
        assert await connection.scalar(select(func.count()).select_from(SNAPSHOT_ROWS)) == 0


@pytest.mark.usefixtures("pending_export")
async def test_account_deletion_discards_the_export(auth, database, job_context, coparent_client):
    code = await auth.request_code(coparent_client.email)
    await coparent_client.post("/me/deletion-request", json={"code": code})

    await run_deletions_after(job_context, days=15)

    async with database.connect() as connection:
        assert await connection.scalar(select(func.count()).select_from(SNAPSHOT_ROWS)) == 0


async def test_stored_export_equals_a_download_just_before_the_departure(users, demo):
    client = await users.sign_in(demo.coparent.user_id)
    expected_export = await download_export(client)

    await client.post("/family/leave")

    export = await download_export(client)
    assert export.keys() == expected_export.keys()
    # The pages state the time of the export.
    for name in (name for name in export if not name.endswith(".html")):
        assert export[name] == expected_export[name], name
