import asyncio
from datetime import timedelta
from pkgutil import iter_modules

import pytest
from sqlalchemy import select

from porchlight import jobs
from porchlight.jobs import purge_records
from porchlight.jobs.runner import Job, run_job
from porchlight.models.audit import AuditEntry
from porchlight.models.children import Child
from tests.support.clock import advance_clock


@pytest.fixture
async def deleted_child(owner_client, child):
    await owner_client.delete(f"/children/{child['id']}")
    return child


async def run_purge_after(job_context, *, days):
    with advance_clock(days=days):
        await run_job(purge_records.job, job_context)


def test_every_job_is_scheduled():
    module_names = {module.name for module in iter_modules(jobs.__path__)} - {"runner"}

    assert {job.name for job in jobs.JOBS} == module_names


async def test_job_is_skipped_while_another_run_holds_its_lock(job_context):
    started, released = asyncio.Event(), asyncio.Event()

    async def wait_for_release(_context):
        started.set()
        await released.wait()

    job = Job(name="blocking", interval=timedelta(hours=1), run=wait_for_release)
    first_run = asyncio.create_task(run_job(job, job_context))
    await started.wait()

    is_second_run_executed = await run_job(job, job_context)
    released.set()

    assert (await first_run, is_second_run_executed) == (True, False)


@pytest.mark.parametrize(("days", "is_stored"), [(29, True), (31, False)])
async def test_deleted_record_is_kept_for_30_days(database, job_context, deleted_child, days, is_stored):
    await run_purge_after(job_context, days=days)

    async with database.begin() as session:
        assert (await session.get(Child, deleted_child["id"]) is not None) == is_stored


async def test_purge_removes_field_values_from_the_history(database, job_context, deleted_child):
    await run_purge_after(job_context, days=31)

    async with database.connect() as connection:
        query = select(AuditEntry.label, AuditEntry.changes).where(AuditEntry.record_id == deleted_child["id"])
        assert (await connection.execute(query)).all() == [(None, {}), (None, {})]
