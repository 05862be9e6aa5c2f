import pytest

from porchlight.errors import ServiceUnavailableError
from porchlight.jobs import purge_exports, retry_mails
from porchlight.jobs.runner import run_job
from tests.support.clock import advance_clock
from tests.support.exports import download_export, parse_rows
from tests.support.files import PDF_CONTENT, upload_file
from tests.support.records import create_record, get_error, list_items

SUBJECT = "Your copy of your Porchlight records"


@pytest.fixture
async def stored_export(owner_client, coparent_client, child):
    await create_record(owner_client, "/documents", title="ID", fileUrl=await upload_file(owner_client, PDF_CONTENT))
    await owner_client.delete(f"/members/{coparent_client.user_id}")
    [export] = await list_items(coparent_client, "/me/stored-exports")
    return export


@pytest.mark.usefixtures("stored_export")
async def test_export_is_that_of_the_moment_of_removal(owner_client, coparent_client, child):
    await create_record(owner_client, "/children", name="Later")

    assert parse_rows(await download_export(coparent_client), "children") == [child]


@pytest.mark.usefixtures("stored_export")
async def test_export_outlives_the_family(owner_client, coparent_client):
    await owner_client.delete("/family")

    assert PDF_CONTENT in (await download_export(coparent_client)).values()


async def test_export_holds_the_timeline_of_a_child_that_the_owner_deleted(owner_client, coparent_client, child):
    photo_url = await upload_file(coparent_client)
    await create_record(coparent_client, "/timeline-entries", childId=child["id"], body="Swam", photoUrls=[photo_url])
    await owner_client.delete(f"/children/{child['id']}")

    await owner_client.delete(f"/members/{coparent_client.user_id}")

    export = await download_export(coparent_client)
    assert b"Swam" in export["timeline.html"]
    assert f"{photo_url.removeprefix('/')}.jpg" in export


async def test_export_holds_a_document_that_the_owner_deleted(owner_client, coparent_client):
    file_url = await upload_file(coparent_client, PDF_CONTENT)
    document = await create_record(coparent_client, "/documents", title="ID", fileUrl=file_url)
    await owner_client.delete(f"/documents/{document['id']}")

    await owner_client.delete(f"/members/{coparent_client.user_id}")

    assert PDF_CONTENT in (await download_export(coparent_client)).values()


async def test_export_restores_nothing_in_the_family(owner_client, coparent_client, child):
    await owner_client.delete(f"/children/{child['id']}")

    await owner_client.delete(f"/members/{coparent_client.user_id}")

    assert await list_items(owner_client, "/children") == []


async def test_export_stays_available_in_a_new_family(users, coparent_client, other_family_client, stored_export):
    await users.add_membership(coparent_client, other_family_client.family_id, "coparent")

    export = await download_export(coparent_client, f"/me/stored-exports/{stored_export['id']}")

    assert PDF_CONTENT in export.values()


async def test_owner_cannot_download_the_former_coparents_export(owner_client, stored_export):
    assert get_error(await owner_client.get(f"/me/stored-exports/{stored_export['id']}")) == (404, "not_found")


@pytest.mark.usefixtures("stored_export")
@pytest.mark.parametrize(("days", "export_count"), [(29, 1), (31, 0)])
async def test_export_is_kept_for_30_days(settings, job_context, coparent_client, days, export_count):
    with advance_clock(days=days):
        await run_job(purge_exports.job, job_context)

    assert len(await list_items(coparent_client, "/me/stored-exports")) == export_count
    assert len(list((settings.media_directory / "exports" / coparent_client.user_id).iterdir())) == export_count


async def test_coparent_who_leaves_is_emailed(coparent_client, list_subjects):
    await coparent_client.post("/family/leave")

    assert list_subjects(coparent_client) == [SUBJECT]


async def test_guardian_who_leaves_gets_no_export(guardian_client):
    await guardian_client.post("/family/leave")

    assert await list_items(guardian_client, "/me/stored-exports") == []


async def test_mail_is_sent_once_after_an_outage(monkeypatch, gateways, job_context, coparent_client, list_subjects):
    async def refuse_mail(_mail):
        raise ServiceUnavailableError("mail_unavailable", "The SMTP server did not accept the mail.")

    with monkeypatch.context() as patch:
        patch.setattr(gateways.mailer, "send", refuse_mail)
        assert (await coparent_client.post("/family/leave")).status_code == 204

    for _ in range(2):
        await run_job(retry_mails.job, job_context)

    assert list_subjects(coparent_client) == [SUBJECT]
