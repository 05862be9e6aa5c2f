"""Creates holiday and schedule requests through the API."""

from tests.support.calendar import get_calendar
from tests.support.records import create_record

WEEK_ON_WEEK_OFF = "AAAAAAABBBBBBB"
TWO_TWO_THREE = "AABBAAABBAABBB"


def build_holiday_body(child, **fields):
    return {"childIds": [child["id"]], "startDate": "2027-08-01", "endDate": "2027-08-07"} | fields


def build_pattern_body(child, **fields):
    return {
        "kind": "pattern",
        "childIds": [child["id"]],
        "homeSequence": WEEK_ON_WEEK_OFF,
        "startDate": "2027-03-01",
        "handoverTime": "17:30",
    } | fields


def build_swap_body(child, **fields):
    return {"kind": "swap", "childIds": [child["id"]], "nights": [{"date": "2027-03-03", "home": "B"}]} | fields


def get_collection_path(body):
    return "/holiday-requests" if body.get("kind", "holiday") == "holiday" else "/schedule-requests"


def get_request_path(request):
    return f"{get_collection_path(request)}/{request['id']}"


async def submit_request(client, body):
    return await create_record(client, get_collection_path(body), **body)


async def change_status(client, request, action, **body):
    return await client.post(f"{get_request_path(request)}/{action}", json=body)


async def agree_request(requester_client, responder_client, body):
    response = await change_status(responder_client, await submit_request(requester_client, body), "approve")
    assert response.status_code == 200, response.text
    return response.json()


async def get_home_letters(client, child, start_date, end_date):
    """Return the home of each night that has one, for example "AAB"."""
    nights = (await get_calendar(client, start_date, end_date))["nights"]
    return "".join(night["home"] for night in nights if child["id"] in night["childIds"])
