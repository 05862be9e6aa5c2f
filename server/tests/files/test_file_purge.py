import pytest

from porchlight.jobs import purge_files, purge_records
from porchlight.jobs.runner import run_job
from tests.support.clock import advance_clock
from tests.support.records import create_record, patch_record

# An image is stored with its thumbnail.
PATHS_PER_PHOTO = 2


async def run_purges_after(job_context, *, days):
    with advance_clock(days=days):
        await run_job(purge_records.job, job_context)
        await run_job(purge_files.job, job_context)


@pytest.mark.usefixtures("photo_url")
@pytest.mark.parametrize(("days", "path_count"), [(29, PATHS_PER_PHOTO), (31, 0)])
async def test_unattached_file_is_kept_for_30_days(job_context, list_stored_paths, days, path_count):
    await run_purges_after(job_context, days=days)

    assert len(list_stored_paths()) == path_count


@pytest.mark.usefixtures("entry")
async def test_attached_file_is_kept(job_context, owner_client, photo_url):
    await run_purges_after(job_context, days=31)

    assert (await owner_client.get(photo_url)).status_code == 200


@pytest.mark.parametrize(("days", "path_count"), [(29, PATHS_PER_PHOTO), (31, 0)])
async def test_file_is_purged_with_its_record(
    job_context, owner_client, entry_path, list_stored_paths, days, path_count
):
    await owner_client.delete(entry_path)

    await run_purges_after(job_context, days=days)

    assert len(list_stored_paths()) == path_count


@pytest.mark.usefixtures("entry")
async def test_timeline_photo_is_purged_with_its_child(job_context, owner_client, child, list_stored_paths):
    await owner_client.delete(f"/children/{child['id']}")

    await run_purges_after(job_context, days=31)

    assert list_stored_paths() == []


async def test_file_that_another_record_names_is_kept(job_context, owner_client, entry_path, photo_url):
    await create_record(owner_client, "/documents", title="Certificate", fileUrl=photo_url)
    await owner_client.delete(entry_path)

    await run_purges_after(job_context, days=31)

    assert (await owner_client.get(photo_url)).status_code == 200


async def test_photo_removed_by_an_edit_is_purged(job_context, owner_client, entry_path, list_stored_paths):
    await patch_record(owner_client, entry_path, photoUrls=[])

    await run_purges_after(job_context, days=31)

    assert list_stored_paths() == []


@pytest.mark.usefixtures("entry")
async def test_partial_file_of_a_killed_process_is_purged(settings, job_context):
    partial_path = settings.media_directory / "partial" / "interrupted"
    partial_path.write_bytes(b"%PDF")

    await run_purges_after(job_context, days=2)

    assert not partial_path.exists()
