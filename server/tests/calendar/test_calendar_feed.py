import re
from datetime import datetime

import pytest
import time_machine
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from porchlight.models.calendar_feeds import CalendarFeed
from porchlight.services.calendar.ics import fold_line
from tests.support.calendar import create_event
from tests.support.records import create_record, get_error, patch_record


@pytest.fixture(autouse=True)
def fixed_date():
    with time_machine.travel(datetime.fromisoformat("2027-03-01T12:00:00Z")):
        yield


async def create_feed_url(client):
    return (await client.post("/calendar-feed")).json()["url"]


async def read_feed(client):
    return (await client.get(await create_feed_url(client))).text


async def test_request_without_accept_header_gets_a_calendar(owner_client, anonymous_client):
    del anonymous_client.headers["Accept"]

    response = await anonymous_client.get(await create_feed_url(owner_client))

    assert (response.status_code, response.headers["Content-Type"]) == (200, "text/calendar; charset=utf-8")


async def test_all_day_end_is_exclusive(owner_client):
    await create_event(owner_client, allDay=True, startDate="2027-08-01", endDate="2027-08-07")

    assert "DTSTART;VALUE=DATE:20270801\r\nDTEND;VALUE=DATE:20270808\r\n" in await read_feed(owner_client)


async def test_title_is_escaped(owner_client):
    await create_event(owner_client, title="Tea, cake; a\\b\r\nEND:VEVENT\x07 🎂")

    assert "\r\nSUMMARY:Tea\\, cake\\; a\\\\b\\nEND:VEVENT 🎂\r\n" in await read_feed(owner_client)


@given(st.text(st.sampled_from("a é€🎂"), min_size=60, max_size=300))
def test_folding_keeps_the_text_within_75_octets_a_line(line):
    folded_line = fold_line(line)

    assert max(len(part.encode()) for part in folded_line.split("\r\n")) <= 75
    assert folded_line.replace("\r\n ", "") == line


async def test_notes_are_left_out(owner_client):
    await create_event(owner_client, notes="Door code 4821")

    assert "Door code" not in await read_feed(owner_client)


async def test_uids_are_unique_and_survive_a_change_of_day(owner_client):
    series = await create_event(owner_client, repeat="weekly", repeatUntil="2027-03-21")
    expected_uids = re.findall("UID:.*", await read_feed(owner_client))

    await patch_record(
        owner_client, f"/events/{series['id']}", startAt="2027-03-03T16:00:00Z", endAt="2027-03-03T17:00:00Z"
    )

    assert len(set(expected_uids)) == 3
    assert re.findall("UID:.*", await read_feed(owner_client)) == expected_uids


async def test_handover_names_the_children_and_the_home(owner_client, child):
    await create_record(
        owner_client,
        "/schedule-requests",
        kind="pattern",
        homeSequence="AAAABBB",
        startDate="2027-03-01",
        handoverTime="17:30",
        childIds=[child["id"]],
    )

    expected_lines = "DTSTART:20270305T173000Z\r\nDTEND:20270305T174500Z\r\nSUMMARY:Handover: Mia to Harbour View\r\n"
    assert expected_lines in await read_feed(owner_client)


async def test_feed_is_empty_while_the_calendar_is_hidden(users, owner_client, guardian_client, anonymous_client):
    await create_event(owner_client)
    url = await create_feed_url(guardian_client)
    assert "Swimming" in (await anonymous_client.get(url)).text

    await users.set_levels(guardian_client, calendar="none")

    assert "VEVENT" not in (await anonymous_client.get(url)).text


async def test_former_members_feed_is_not_found(users, coparent_client, anonymous_client):
    url = await create_feed_url(coparent_client)

    await users.end_membership(coparent_client)

    assert get_error(await anonymous_client.get(url)) == (404, "not_found")


@pytest.mark.parametrize("method", ["DELETE", "POST"])
async def test_revoked_or_replaced_feed_is_not_found(owner_client, anonymous_client, method):
    url = await create_feed_url(owner_client)

    await owner_client.request(method, "/calendar-feed")

    assert get_error(await anonymous_client.get(url)) == (404, "not_found")


async def test_status_is_personal(owner_client, coparent_client):
    await read_feed(owner_client)

    assert (await owner_client.get("/calendar-feed")).json()["lastUsedAt"] is not None
    assert (await coparent_client.get("/calendar-feed")).json() == {"createdAt": None, "lastUsedAt": None}


async def test_token_is_not_stored(database, owner_client):
    url = await create_feed_url(owner_client)

    async with database.connect() as connection:
        query = select(CalendarFeed.token_hash).filter_by(membership_id=owner_client.membership_id)
        assert await connection.scalar(query) not in url
