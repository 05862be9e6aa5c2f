import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import Text, cast, delete, func, select

from porchlight.models.base import Base
from porchlight.models.family import Family
from tests.support.clock import advance_clock
from tests.support.deletions import run_deletions_after
from tests.support.files import upload_file
from tests.support.locks import wait_for_blocked_backend
from tests.support.records import generate_id, get_error


async def get_due_time(client):
    return (await client.get("/family")).json()["deletionDueAt"]


async def list_family_ids(database, family_id):
    """Return the ids of the family and of all its rows."""
    tables = [table for table in Base.metadata.tables.values() if "family_id" in table.c and "id" in table.c]
    row_ids = [family_id]
    async with database.connect() as connection:
        for table in tables:
            row_ids += await connection.scalars(select(table.c.id).where(table.c.family_id == family_id))
    return row_ids


async def list_referencing_tables(database, row_ids):
    """Return the names of the tables that hold one of `row_ids` in any column."""
    patterns = [f"%{row_id}%" for row_id in row_ids]
    async with database.connect() as connection:
        return [
            name
            for name, table in Base.metadata.tables.items()
            if await connection.scalar(
                select(func.count()).select_from(table).where(cast(table.table_valued(), Text).like(func.any(patterns)))
            )
        ]


async def test_every_member_sees_a_notice_of_14_days(owner_client, guardian_client, list_subjects):
    assert (await owner_client.delete("/family")).status_code == 204

    notice_period = datetime.fromisoformat(await get_due_time(guardian_client)) - datetime.now(UTC)

    assert round(notice_period / timedelta(days=1)) == 14
    assert "will be deleted on" in list_subjects(guardian_client)[0]


async def test_repeated_request_keeps_the_due_time(owner_client, coparent_client):
    await owner_client.delete("/family")
    due_time = await get_due_time(owner_client)

    with advance_clock(days=1):
        await owner_client.delete("/family")

    assert await get_due_time(coparent_client) == due_time


@pytest.mark.parametrize(("days", "status_code"), [(13, 200), (14, 403)])
async def test_family_is_deleted_when_the_notice_ends(job_context, owner_client, coparent_client, days, status_code):
    await owner_client.delete("/family")

    await run_deletions_after(job_context, days=days)

    assert (await coparent_client.get("/family")).status_code == status_code


async def test_owner_can_cancel(job_context, owner_client, coparent_client, list_subjects):
    await owner_client.delete("/family")

    assert (await owner_client.post("/family/cancel-deletion")).status_code == 204
    await run_deletions_after(job_context, days=15)

    assert await get_due_time(coparent_client) is None
    assert list_subjects(coparent_client)[0] == "Your family in Porchlight will not be deleted"


async def test_no_row_or_file_remains(settings, database, job_context, users, demo):
    family_id = demo.owner.family_id
    owner_client = await users.sign_in(demo.owner.user_id)
    await owner_client.post("/calendar-feed", headers={"Idempotency-Key": generate_id()})
    await owner_client.patch(f"/members/{demo.guardian.user_id}/permissions", json={})
    await owner_client.delete(f"/members/{demo.coparent.user_id}")
    await owner_client.delete("/family")
    row_ids = await list_family_ids(database, family_id)
    assert len(await list_referencing_tables(database, row_ids)) > 20

    await run_deletions_after(job_context, days=14)

    # The demo's store transaction id contains the family's id.
    assert await list_referencing_tables(database, row_ids) == ["store_transactions"]
    assert not (settings.media_directory / str(family_id)).exists()


@pytest.mark.parametrize(
    ("path", "has_idempotency_key", "expected_error"),
    [
        ("/contacts", False, (403, "membership_required")),
        ("/contacts", True, (403, "membership_required")),
        ("/calendar-feed", False, (403, "membership_required")),
        ("/timeline-entries", False, (404, "not_found")),
    ],
)
async def test_write_that_waited_for_the_deletion_is_refused(
    database, owner_client, child, path, has_idempotency_key, expected_error
):
    body = {"id": generate_id(), "name": "Dentist", "childId": child["id"], "body": "Lost a tooth"}
    headers = {"Idempotency-Key": generate_id()} if has_idempotency_key else {}

    async with database.begin() as session:
        await session.execute(delete(Family).where(Family.id == owner_client.family_id))
        request = asyncio.create_task(owner_client.post(path, json=body, headers=headers))
        await wait_for_blocked_backend(database)

    assert get_error(await request) == expected_error


async def test_files_are_deleted_after_a_storage_failure(monkeypatch, settings, gateways, job_context, owner_client):
    async def refuse_deletion(_prefix):
        raise OSError("The volume is unavailable.")

    await upload_file(owner_client)
    with monkeypatch.context() as patch:
        patch.setattr(gateways.file_storage, "delete_directory", refuse_deletion)
        await owner_client.delete("/family")

    await run_deletions_after(job_context, days=0)

    assert not (settings.media_directory / owner_client.family_id).exists()
