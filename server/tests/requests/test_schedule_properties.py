"""Compares the resolver, including its SQL, with a model that writes every night into a dictionary."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import cycle
from zoneinfo import ZoneInfo

from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.calendar import get_calendar
from tests.support.records import create_record
from tests.support.requests import change_status, submit_request

# The range holds 29 February and the spring daylight saving change of each zone in TIME_ZONES.
DATES = [date(2028, 2, 20) + timedelta(days=offset) for offset in range(45)]
TIME_ZONES = ["Europe/London", "America/Los_Angeles", "Pacific/Auckland"]

dates = st.sampled_from(DATES)
homes = st.sampled_from("AB")
# 01:30 and 02:30 are skipped or repeated on the date of a daylight saving change.
times = st.sampled_from(["00:00", "01:30", "02:30", "15:30", "23:59"])
overrides = st.fixed_dictionaries({"time": times, "location": st.sampled_from([None, "", "School"])}) | st.just(
    {"time": None, "location": "Station"}
)


@st.composite
def patterns(draw):
    night_count = 7 * draw(st.integers(1, 8))
    return {
        "kind": "pattern",
        "startDate": str(draw(dates) - timedelta(days=draw(st.sampled_from([0, 30, 800])))),
        "homeSequence": draw(st.text("AB", min_size=night_count, max_size=night_count)),
        "handoverTime": draw(times),
        "handoverOverrides": [
            {"dayIndex": day_index} | override
            for day_index, override in draw(st.dictionaries(st.integers(0, night_count - 1), overrides)).items()
        ],
    }


@st.composite
def swaps(draw):
    return {
        "kind": "swap",
        "nights": [
            {"date": str(day), "home": home} for day, home in draw(st.dictionaries(dates, homes, min_size=1)).items()
        ],
        "handoverOverrides": [
            {"date": str(day)} | item for day, item in draw(st.dictionaries(dates, overrides)).items()
        ],
    }


@st.composite
def holidays(draw):
    start_date, end_date = sorted([draw(dates), draw(dates)])
    return {"kind": "holiday", "startDate": str(start_date), "endDate": str(end_date)}


proposals = st.fixed_dictionaries(
    {
        "body": patterns() | swaps() | holidays(),
        "child_indexes": st.sampled_from([[0, 1], [0], [1]]),
        "requester_home": homes,
        "action": st.sampled_from(["approve", "approve", "approve", "decline", None]),
    }
)


def apply_override(day_values, override):
    day_values.update({name: override[name] for name in ("time", "location") if override[name] is not None})


def build_model(approved_requests):
    """Return {date: {"home", "time", "location"}} for one child. `approved_requests` is in approval order."""
    model = {day: {"home": None, "time": "17:00", "location": None} for day in DATES}
    for pattern in (request for request in approved_requests if request["kind"] == "pattern"):
        day = start_date = date.fromisoformat(pattern["startDate"])
        while day.strftime("%a") != "Mon":
            day -= timedelta(days=1)
        for day_index, home in cycle(enumerate(pattern["homeSequence"])):
            if day > DATES[-1]:
                break
            if day >= start_date:
                model[day] = {"home": home, "time": pattern["handoverTime"], "location": None}
                for override in pattern["handoverOverrides"]:
                    if override["dayIndex"] == day_index:
                        apply_override(model[day], override)
            day += timedelta(days=1)
    for request in approved_requests:
        if request["kind"] == "holiday":
            for day in DATES:
                if request["startDate"] <= str(day) < request["endDate"]:
                    model[day]["home"] = request["requesterHome"]
        if request["kind"] == "swap":
            for night in request["nights"]:
                model[date.fromisoformat(night["date"])]["home"] = night["home"]
            for override in request["handoverOverrides"]:
                apply_override(model[date.fromisoformat(override["date"])], override)
    return model


def list_expected_handovers(model, days, time_zone):
    handovers = []
    for day in days:
        previous_values, values = model[day - timedelta(days=1)], model[day]
        if {previous_values["home"], values["home"]} == {"A", "B"}:
            instant = datetime.combine(day, time.fromisoformat(values["time"]), ZoneInfo(time_zone)).astimezone(UTC)
            handovers.append((instant, values["location"] or None, previous_values["home"], values["home"]))
    return handovers


@settings(max_examples=40)
@given(
    proposals=st.lists(proposals, min_size=2, max_size=6),
    time_zone=st.sampled_from(TIME_ZONES),
    start_index=st.integers(1, 15),
    end_index=st.integers(1, 10),
    data=st.data(),
)
async def test_calendar_matches_the_naive_model(users, proposals, time_zone, start_index, end_index, data):
    owner_client = await users.create_owner(time_zone=time_zone)
    clients = {"A": owner_client, "B": await users.create_coparent(owner_client)}
    child_ids = [(await create_record(owner_client, "/children", name=name))["id"] for name in ("Mia", "Leo")]
    submissions = []
    for proposal in proposals:
        body = proposal["body"] | {"childIds": [child_ids[index] for index in proposal["child_indexes"]]}
        submissions.append((proposal, body, await submit_request(clients[proposal["requester_home"]], body)))
    approved_requests = []
    for index in data.draw(st.permutations(range(len(submissions)))):
        proposal, body, request = submissions[index]
        if proposal["action"]:
            await change_status(clients["B" if proposal["requester_home"] == "A" else "A"], request, proposal["action"])
        if proposal["action"] == "approve":
            approved_requests.append(body | {"requesterHome": proposal["requester_home"]})
    days = DATES[start_index:-end_index]

    calendar = await get_calendar(owner_client, str(days[0]), str(days[-1]))

    for child_id in child_ids:
        model = build_model([request for request in approved_requests if child_id in request["childIds"]])
        assert [(night["date"], night["home"]) for night in calendar["nights"] if child_id in night["childIds"]] == [
            (str(day), model[day]["home"]) for day in days if model[day]["home"]
        ]
        assert [
            (datetime.fromisoformat(item["handoverAt"]), item["location"], item["fromHome"], item["toHome"])
            for item in calendar["handovers"]
            if child_id in item["childIds"]
        ] == list_expected_handovers(model, days, time_zone)
