from datetime import timedelta

from porchlight.clock import get_current_date
from tests.support.records import create_record


def format_date(*, day_offset):
    return (get_current_date("Europe/London") + timedelta(days=day_offset)).isoformat()


async def get_dashboard(client):
    return (await client.get("/dashboard")).json()


async def test_calendar_covers_today_and_the_next_seven_days(owner_client):
    for day_offset in (-1, 0, 7, 8):
        date = format_date(day_offset=day_offset)
        await create_record(owner_client, "/events", title=str(day_offset), allDay=True, startDate=date, endDate=date)

    occurrences = (await get_dashboard(owner_client))["calendar"]["occurrences"]

    assert [occurrence["title"] for occurrence in occurrences] == ["0", "7"]


async def test_timeline_is_limited_to_the_latest_three_entries(owner_client, child):
    for body in "abcd":
        await create_record(owner_client, "/timeline-entries", childId=child["id"], category="general", body=body)

    entries = (await get_dashboard(owner_client))["latestTimelineEntries"]

    assert [entry["body"] for entry in entries] == ["d", "c", "b"]


async def test_pending_request_is_listed_for_the_other_parent(owner_client, coparent_client, child):
    date = format_date(day_offset=30)
    request = await create_record(
        coparent_client, "/holiday-requests", startDate=date, endDate=date, childIds=[child["id"]]
    )

    assert [item["id"] for item in (await get_dashboard(owner_client))["pendingRequests"]] == [request["id"]]


async def test_hidden_areas_are_null(users, owner_client):
    guardian_client = await users.create_guardian(owner_client, calendar="none", timeline="none")

    dashboard = await get_dashboard(guardian_client)

    assert [dashboard[part] for part in ("calendar", "latestTimelineEntries", "balances")] == [None, None, None]
