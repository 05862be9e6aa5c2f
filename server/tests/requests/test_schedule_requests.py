import pytest

from tests.support.calendar import get_calendar
from tests.support.records import generate_id, get_error, list_items
from tests.support.requests import (
    TWO_TWO_THREE,
    agree_request,
    build_pattern_body,
    build_swap_body,
    get_home_letters,
    submit_request,
)


async def list_handovers(client, start_date, end_date):
    handovers = (await get_calendar(client, start_date, end_date))["handovers"]
    return [(handover["handoverAt"], handover["location"], handover["toHome"]) for handover in handovers]


async def test_week_on_week_off_alternates_across_iso_week_53(owner_client, child):
    await submit_request(owner_client, build_pattern_body(child, startDate="2026-12-28"))

    assert await get_home_letters(owner_client, child, "2027-01-03", "2027-01-04") == "AB"


async def test_pattern_that_starts_on_a_wednesday_is_aligned_to_monday(owner_client, child):
    await submit_request(owner_client, build_pattern_body(child, homeSequence=TWO_TWO_THREE, startDate="2027-03-03"))

    calendar = await get_calendar(owner_client, "2027-03-01", "2027-03-03")

    assert calendar["nights"] == [{"date": "2027-03-03", "home": "B", "childIds": [child["id"]]}]


async def test_handover_keeps_its_wall_clock_time_across_daylight_saving(owner_client, child):
    await submit_request(owner_client, build_pattern_body(child, homeSequence="AAAABBB", handoverTime="17:00"))

    assert await list_handovers(owner_client, "2027-03-26", "2027-04-02") == [
        ("2027-03-26T17:00:00Z", None, "B"),
        ("2027-03-29T16:00:00Z", None, "A"),
        ("2027-04-02T16:00:00Z", None, "B"),
    ]


async def test_pending_pattern_changes_no_night(owner_client, coparent_client, child):
    await submit_request(owner_client, build_pattern_body(child))

    assert await get_home_letters(owner_client, child, "2027-03-01", "2027-03-14") == ""


async def test_new_pattern_leaves_earlier_nights_unchanged(owner_client, child):
    await submit_request(owner_client, build_pattern_body(child, homeSequence="AAAAAAA"))
    await submit_request(owner_client, build_pattern_body(child, homeSequence="BBBBBBB", startDate="2027-03-04"))

    assert await get_home_letters(owner_client, child, "2027-03-01", "2027-03-05") == "AAABB"


async def test_deleted_child_has_no_nights(owner_client, child):
    await submit_request(owner_client, build_pattern_body(child))

    await owner_client.delete(f"/children/{child['id']}")

    assert await get_home_letters(owner_client, child, "2027-03-01", "2027-03-14") == ""


async def test_swap_of_the_night_before_the_range_causes_a_handover_on_its_first_date(owner_client, child):
    await submit_request(owner_client, build_pattern_body(child))
    await submit_request(owner_client, build_swap_body(child, nights=[{"date": "2027-03-03", "home": "B"}]))

    assert await list_handovers(owner_client, "2027-03-04", "2027-03-04") == [("2027-03-04T17:30:00Z", None, "A")]


async def test_approved_swap_stores_the_nights_that_it_replaced(owner_client, coparent_client, child):
    await agree_request(owner_client, coparent_client, build_pattern_body(child))

    swap = await agree_request(coparent_client, owner_client, build_swap_body(child))

    assert swap["previousNights"] == [{"date": "2027-03-03", "home": "A", "childIds": [child["id"]]}]


async def test_swap_changes_the_time_of_one_handover_and_keeps_its_location(owner_client, child):
    overrides = [{"dayIndex": 4, "time": "15:30", "location": "School"}]
    await submit_request(owner_client, build_pattern_body(child, homeSequence="AAAABBB", handoverOverrides=overrides))

    body = build_swap_body(child, nights=[], handoverOverrides=[{"date": "2027-03-05", "time": "16:45"}])
    await submit_request(owner_client, body)

    assert await list_handovers(owner_client, "2027-03-05", "2027-03-12") == [
        ("2027-03-05T16:45:00Z", "School", "B"),
        ("2027-03-08T17:30:00Z", None, "A"),
        ("2027-03-12T15:30:00Z", "School", "B"),
    ]


@pytest.mark.parametrize(
    ("build_body", "fields"),
    [
        (build_pattern_body, {"homeSequence": ""}),
        (build_pattern_body, {"homeSequence": "AABBAAAB"}),
        (build_pattern_body, {"homeSequence": "AABBAAC"}),
        (build_pattern_body, {"homeSequence": "AABBAAA" * 9}),
        (build_pattern_body, {"handoverTime": "24:00"}),
        (build_pattern_body, {"handoverOverrides": [{"dayIndex": 14, "time": "09:00"}]}),
        (build_pattern_body, {"handoverOverrides": [{"dayIndex": 0, "time": "09:00"}] * 2}),
        (build_pattern_body, {"handoverOverrides": [{"dayIndex": 0}]}),
        (build_swap_body, {"nights": []}),
        (build_swap_body, {"nights": [{"date": "2027-03-03", "home": "A"}, {"date": "2027-03-03", "home": "B"}]}),
        (build_swap_body, {"handoverOverrides": [{"date": "2029-03-03", "time": "09:00"}]}),
        (build_swap_body, {"kind": "holiday"}),
    ],
)
async def test_malformed_request_is_invalid(owner_client, child, build_body, fields):
    response = await owner_client.post("/schedule-requests", json=build_body(child, id=generate_id(), **fields))

    assert get_error(response) == (422, "invalid_input")


async def test_joining_coparent_sees_the_patterns_in_force(users, owner_client, child, sibling):
    child_ids = [child["id"], sibling["id"]]
    await submit_request(owner_client, build_pattern_body(child, startDate="2020-01-06"))
    shared = await submit_request(owner_client, build_pattern_body(child, childIds=child_ids, startDate="2021-01-04"))
    current = await submit_request(owner_client, build_pattern_body(child, startDate="2022-01-03"))
    future = await submit_request(owner_client, build_pattern_body(child, startDate="2150-01-05"))

    items = await list_items(await users.create_coparent(owner_client), "/schedule/patterns")

    assert [(item["request"]["id"], item["childIds"]) for item in items] == [
        (shared["id"], [sibling["id"]]),
        (current["id"], [child["id"]]),
        (future["id"], [child["id"]]),
    ]


async def test_nights_of_a_leap_year_are_counted_per_home(owner_client, child, sibling):
    body = build_pattern_body(child, childIds=[child["id"], sibling["id"]], homeSequence="AAAABBB")
    await submit_request(owner_client, body)

    [counts] = await list_items(owner_client, "/schedule/night-counts", year=2028)

    assert counts["childIds"] == [child["id"], sibling["id"]]
    assert counts["total"] == {"homeA": 208, "homeB": 158}
    assert counts["months"][1] == {"homeA": 17, "homeB": 12}
