import pytest

from porchlight.jobs import purge_records
from porchlight.jobs.runner import run_job
from tests.support.calendar import create_event
from tests.support.clock import advance_clock
from tests.support.expenses import create_expense, get_balances
from tests.support.files import upload_file
from tests.support.notifications import share_update
from tests.support.records import create_record, get_error, list_items


async def restore_record(client, record_type, record):
    return await client.post(f"/deleted-records/{record_type}/{record['id']}/restore")


@pytest.fixture
async def deleted_contact(owner_client):
    contact = await create_record(owner_client, "/contacts", name="Dentist")
    await owner_client.delete(f"/contacts/{contact['id']}")
    return contact


async def test_other_parent_restores_from_the_activity_entry(coparent_client, deleted_contact):
    entry = (await list_items(coparent_client, "/activity"))[0]

    assert (await coparent_client.post(f"/activity/{entry['id']}/restore")).status_code == 204

    assert await list_items(coparent_client, "/contacts") == [deleted_contact]


async def test_entry_that_is_no_deletion_is_not_restorable(owner_client, child):
    entry = (await list_items(owner_client, "/activity"))[0]

    assert get_error(await owner_client.post(f"/activity/{entry['id']}/restore")) == (409, "not_restorable")


async def test_repeated_restore_adds_one_entry(owner_client, deleted_contact):
    for _ in range(2):
        assert (await restore_record(owner_client, "contact", deleted_contact)).status_code == 204

    entries = await list_items(owner_client, "/activity")

    assert [entry["action"] for entry in entries] == ["restored", "deleted", "created"]


async def test_restoring_needs_the_right_to_delete(owner_client, coparent_client, child):
    entry = await share_update(owner_client, child)
    await owner_client.delete(f"/timeline-entries/{entry['id']}")

    assert get_error(await restore_record(coparent_client, "timeline_entry", entry)) == (403, "action_forbidden")
    assert [item["canRestore"] for item in await list_items(coparent_client, "/deleted-records")] == [False]


async def test_child_is_restored_with_timeline_wishlist_and_photos(owner_client, child):
    photo_url = await upload_file(owner_client)
    entry = await create_record(owner_client, "/timeline-entries", childId=child["id"], photoUrls=[photo_url])
    wish = await create_record(owner_client, "/wishlist-items", childId=child["id"], title="Bike")
    await owner_client.delete(f"/children/{child['id']}")

    await restore_record(owner_client, "child", child)

    assert await list_items(owner_client, "/timeline-entries") == [entry]
    assert await list_items(owner_client, "/wishlist-items") == [wish]
    assert (await owner_client.get(photo_url)).status_code == 200


async def test_deleting_a_child_keeps_the_balance(owner_client, coparent_client, child):
    await create_expense(owner_client, childIds=[child["id"]])

    await owner_client.delete(f"/children/{child['id']}")

    assert [balance["amount"] for balance in await get_balances(coparent_client)] == ["50.00"]


async def test_update_of_a_deleted_child_waits_for_the_child(owner_client, child):
    entry = await share_update(owner_client, child)
    await owner_client.delete(f"/timeline-entries/{entry['id']}")
    await owner_client.delete(f"/children/{child['id']}")

    assert get_error(await restore_record(owner_client, "timeline_entry", entry)) == (409, "child_deleted")


async def test_restored_expense_returns_to_the_balance(owner_client, coparent_client):
    expense = await create_expense(owner_client)
    await owner_client.delete(f"/expenses/{expense['id']}")

    await restore_record(owner_client, "expense", expense)

    assert [balance["amount"] for balance in await get_balances(coparent_client)] == ["50.00"]


async def test_purged_record_cannot_be_restored(job_context, owner_client, deleted_contact):
    with advance_clock(days=31):
        await run_job(purge_records.job, job_context)

    assert get_error(await restore_record(owner_client, "contact", deleted_contact)) == (404, "not_found")


async def test_deleted_records_are_paged_across_types(owner_client, deleted_contact, child):
    event = await create_event(owner_client)
    await owner_client.delete(f"/events/{event['id']}")
    await owner_client.delete(f"/children/{child['id']}")

    first_page = (await owner_client.get("/deleted-records", params={"limit": 2})).json()
    later_items = await list_items(owner_client, "/deleted-records", cursor=first_page["nextCursor"])

    assert [item["label"] for item in first_page["items"] + later_items] == ["Mia", "Swimming", "Dentist"]
