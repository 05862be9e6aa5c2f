import asyncio
from datetime import UTC, datetime

import pytest
import time_machine

from porchlight.jobs import repeat_expenses
from tests.support.expenses import build_balance, create_expense, get_balances, post_expense
from tests.support.records import get_error, list_items, patch_record


@pytest.fixture(autouse=True)
def traveller():
    with time_machine.travel(datetime(2027, 1, 31, 12, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture
async def first_expense(owner_client, coparent_client, child):
    return await create_expense(owner_client, "60.00", date="2027-01-31", repeat="monthly", childIds=[child["id"]])


@pytest.fixture
def run_job_at(traveller, job_context):
    async def run_job_at(instant, process_count=1):
        traveller.move_to(datetime.fromisoformat(instant).astimezone(UTC))
        # Without the advisory lock, so that the runs overlap.
        await asyncio.gather(*(repeat_expenses.job.run(job_context) for _ in range(process_count)))

    return run_job_at


async def list_dates(client):
    return [expense["date"] for expense in await list_items(client, "/expenses")]


@pytest.mark.usefixtures("first_expense")
async def test_months_missed_during_downtime_keep_the_start_day(owner_client, run_job_at):
    await run_job_at("2027-04-02T09:00Z")

    assert await list_dates(owner_client) == ["2027-03-31", "2027-02-28", "2027-01-31"]


@pytest.mark.usefixtures("first_expense")
async def test_concurrent_processes_create_a_month_once(owner_client, coparent_client, run_job_at):
    await run_job_at("2027-02-28T09:00Z", process_count=4)

    assert await get_balances(owner_client) == [build_balance(coparent_client, owner_client, "60.00")]


@pytest.mark.parametrize(("time_zone", "expected_count"), [("Pacific/Auckland", 2), ("Europe/London", 1)])
async def test_expense_is_due_in_the_familys_time_zone(users, run_job_at, time_zone, expected_count):
    client = await users.create_owner(time_zone=time_zone)
    await create_expense(client, date="2027-01-31", repeat="monthly")

    await run_job_at("2027-02-27T12:00Z")

    assert len(await list_dates(client)) == expected_count


async def test_next_month_copies_the_edited_amount(owner_client, first_expense, run_job_at):
    await patch_record(owner_client, f"/expenses/{first_expense['id']}", amount="66.00")

    await run_job_at("2027-02-28T09:00Z")

    [latest_expense] = await list_items(owner_client, "/expenses/series")
    assert (latest_expense["date"], latest_expense["owedAmount"]) == ("2027-02-28", "33.00")


@pytest.mark.usefixtures("first_expense")
async def test_deleted_month_is_not_created_again(owner_client, run_job_at):
    await run_job_at("2027-02-28T09:00Z")
    await owner_client.delete(f"/expenses/{(await list_items(owner_client, '/expenses'))[0]['id']}")

    await run_job_at("2027-03-31T09:00Z")

    assert await list_dates(owner_client) == ["2027-03-31", "2027-01-31"]


async def test_series_without_a_remaining_expense_ends(owner_client, first_expense, run_job_at):
    await owner_client.delete(f"/expenses/{first_expense['id']}")

    await run_job_at("2027-02-28T09:00Z")

    assert await list_dates(owner_client) == []


async def test_other_parent_can_stop_the_series(coparent_client, first_expense, run_job_at):
    await coparent_client.delete(f"/expenses/series/{first_expense['seriesId']}")

    await run_job_at("2027-02-28T09:00Z")

    assert await list_dates(coparent_client) == ["2027-01-31"]


async def test_start_more_than_a_year_ago_is_refused(owner_client):
    assert get_error(await post_expense(owner_client, date="2025-12-31", repeat="monthly")) == (422, "invalid_input")


async def test_guardian_cannot_start_a_series(users, owner_client):
    guardian_client = await users.create_guardian(owner_client, expenses="edit")

    assert get_error(await post_expense(guardian_client, repeat="monthly")) == (403, "action_forbidden")
