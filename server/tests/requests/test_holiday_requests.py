import asyncio

import pytest

from tests.support.calendar import get_calendar
from tests.support.records import generate_id, get_error, list_items
from tests.support.requests import (
    agree_request,
    build_holiday_body,
    build_pattern_body,
    change_status,
    get_home_letters,
    get_request_path,
    submit_request,
)


@pytest.fixture
async def pending_request(coparent_client, child):
    return await submit_request(coparent_client, build_holiday_body(child, destination="Whitby", note="Private note"))


@pytest.fixture
async def approved_request(owner_client, pending_request):
    return (await change_status(owner_client, pending_request, "approve")).json()


async def test_approval_creates_an_all_day_event_that_guardians_see(guardian_client, approved_request):
    [event] = await list_items(guardian_client, "/events")

    assert (event["allDay"], event["startDate"], event["endDate"]) == (True, "2027-08-01", "2027-08-07")
    assert (event["home"], event["notes"], event["sourceRequestId"]) == ("B", None, approved_request["id"])


async def test_holiday_without_children_gives_an_event_and_no_nights(owner_client, coparent_client, child):
    await agree_request(coparent_client, owner_client, build_holiday_body(child, childIds=[]))

    calendar = await get_calendar(owner_client, "2027-08-01", "2027-08-07")

    assert [(event["title"], event["childIds"]) for event in calendar["occurrences"]] == [("Holiday", [])]
    assert (calendar["nights"], calendar["handovers"]) == ([], [])


async def test_concurrent_approvals_create_one_event(owner_client, pending_request):
    responses = await asyncio.gather(*(change_status(owner_client, pending_request, "approve") for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
    assert len(await list_items(owner_client, "/events")) == 1


async def test_declined_request_creates_no_event(owner_client, pending_request):
    await change_status(owner_client, pending_request, "decline")

    assert await list_items(owner_client, "/events") == []


async def test_deleting_the_event_keeps_the_approval_and_the_nights(owner_client, child, approved_request):
    [event] = await list_items(owner_client, "/events")

    await owner_client.delete(f"/events/{event['id']}")

    assert (await owner_client.get(get_request_path(approved_request))).json()["status"] == "approved"
    assert await get_home_letters(owner_client, child, "2027-08-01", "2027-08-07") == "BBBBBB"


@pytest.mark.parametrize("end_date", ["2027-07-31", "2028-08-01"])
async def test_end_date_outside_the_allowed_range_is_invalid(owner_client, child, end_date):
    body = build_holiday_body(child, id=generate_id(), endDate=end_date)

    response = await owner_client.post("/holiday-requests", json=body)

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == ["endDate"]


async def test_one_day_holiday_has_no_night(owner_client, child):
    await submit_request(owner_client, build_holiday_body(child, endDate="2027-08-01"))

    assert await get_home_letters(owner_client, child, "2027-07-31", "2027-08-02") == ""


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_date"),
    [
        ("2027-07-25", "2027-07-31", None),
        ("2027-07-25", "2027-08-01", "2027-08-01"),
        ("2027-08-07", "2027-08-10", "2027-08-07"),
        ("2027-08-08", "2027-08-10", None),
    ],
)
async def test_overlap_with_an_approved_holiday_is_reported(
    owner_client, child, approved_request, start_date, end_date, expected_date
):
    request = await submit_request(owner_client, build_holiday_body(child, startDate=start_date, endDate=end_date))

    assert request["firstOverlapDate"] == expected_date
    assert request["overlapsApprovedHoliday"] is (expected_date is not None)


async def test_pending_holiday_is_no_overlap(owner_client, child, pending_request):
    assert (await submit_request(owner_client, build_holiday_body(child)))["overlapsApprovedHoliday"] is False


async def test_approved_holiday_does_not_overlap_itself(approved_request):
    assert approved_request["overlapsApprovedHoliday"] is False


async def test_restoring_swaps_bring_back_each_childs_pattern(owner_client, coparent_client, child, sibling):
    await agree_request(owner_client, coparent_client, build_pattern_body(child, homeSequence="AAAABBB"))
    await agree_request(owner_client, coparent_client, build_pattern_body(sibling, homeSequence="BBBBAAA"))
    body = build_holiday_body(
        child, childIds=[child["id"], sibling["id"]], startDate="2027-03-01", endDate="2027-03-08"
    )
    holiday = await agree_request(coparent_client, owner_client, body)

    for draft in await list_items(owner_client, f"{get_request_path(holiday)}/restoring-swaps"):
        await agree_request(owner_client, coparent_client, {"kind": "swap"} | draft)

    assert await get_home_letters(owner_client, child, "2027-03-01", "2027-03-07") == "AAAABBB"
    assert await get_home_letters(owner_client, sibling, "2027-03-01", "2027-03-07") == "BBBBAAA"


async def test_holiday_without_a_pattern_has_no_restoring_swap(owner_client, approved_request):
    assert await list_items(owner_client, f"{get_request_path(approved_request)}/restoring-swaps") == []
