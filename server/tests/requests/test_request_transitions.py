"""The state machine, for each kind of request."""

import asyncio

import pytest
from sqlalchemy import select

from porchlight.models.audit import AuditEntry
from tests.support.records import generate_id, get_error, list_items
from tests.support.requests import (
    build_holiday_body,
    build_pattern_body,
    build_swap_body,
    change_status,
    get_collection_path,
    get_request_path,
    submit_request,
)


@pytest.fixture(params=[build_holiday_body, build_pattern_body, build_swap_body])
def body(request, child):
    return request.param(child)


@pytest.fixture
async def pending_request(coparent_client, body):
    return await submit_request(coparent_client, body)


async def test_new_request_is_pending(coparent_client, pending_request):
    assert (pending_request["status"], pending_request["requesterId"]) == ("pending", coparent_client.user_id)


@pytest.mark.parametrize(("action", "expected_status"), [("approve", "approved"), ("decline", "declined")])
async def test_other_parent_responds_with_a_note(owner_client, pending_request, action, expected_status):
    request = (await change_status(owner_client, pending_request, action, note="Thanks for asking")).json()

    assert request["status"] == expected_status
    assert request["responderId"] == owner_client.user_id
    assert request["responseNote"] == "Thanks for asking"
    assert request["respondedAt"] is not None


async def test_response_body_is_optional(owner_client, pending_request):
    response = await owner_client.post(f"{get_request_path(pending_request)}/approve")

    assert response.json()["status"] == "approved"


@pytest.mark.parametrize("action", ["approve", "decline"])
async def test_requester_cannot_respond(coparent_client, pending_request, action):
    assert get_error(await change_status(coparent_client, pending_request, action)) == (403, "action_forbidden")


async def test_requester_withdraws(coparent_client, pending_request):
    request = (await change_status(coparent_client, pending_request, "withdraw")).json()

    assert (request["status"], request["responderId"]) == ("withdrawn", None)


async def test_other_parent_cannot_withdraw(owner_client, pending_request):
    assert get_error(await change_status(owner_client, pending_request, "withdraw")) == (403, "action_forbidden")


async def test_withdrawn_request_cannot_be_approved(owner_client, coparent_client, pending_request):
    await change_status(coparent_client, pending_request, "withdraw")

    assert get_error(await change_status(owner_client, pending_request, "approve")) == (409, "status_changed")


async def test_approved_request_cannot_be_withdrawn(owner_client, coparent_client, pending_request):
    await change_status(owner_client, pending_request, "approve")

    assert get_error(await change_status(coparent_client, pending_request, "withdraw")) == (409, "status_changed")


async def test_one_of_several_concurrent_transitions_succeeds(owner_client, coparent_client, pending_request):
    responses = await asyncio.gather(
        change_status(owner_client, pending_request, "approve"),
        change_status(owner_client, pending_request, "decline"),
        change_status(coparent_client, pending_request, "withdraw"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_replayed_id_changes_nothing(coparent_client, body, pending_request):
    replay_body = body | {"id": pending_request["id"], "note": "Changed"}

    response = await coparent_client.post(get_collection_path(body), json=replay_body)

    assert (response.status_code, response.json()) == (200, pending_request)


async def test_request_is_approved_at_once_without_a_coparent(owner_client, guardian_client, body):
    request = await submit_request(owner_client, body)

    assert (request["status"], request["responderId"]) == ("approved", None)


@pytest.mark.parametrize("build_body", [build_pattern_body, build_swap_body])
async def test_schedule_request_without_children_is_invalid(owner_client, child, build_body):
    body = build_body(child)

    response = await owner_client.post(get_collection_path(body), json=body | {"id": generate_id(), "childIds": []})

    assert get_error(response) == (422, "invalid_input")


async def test_child_of_another_family_is_invalid(other_family_client, body):
    response = await other_family_client.post(get_collection_path(body), json=body | {"id": generate_id()})

    assert get_error(response) == (422, "invalid_input")


async def test_audit_entries_are_for_parents_only(database, owner_client, pending_request):
    await change_status(owner_client, pending_request, "approve")

    query = select(AuditEntry.action, AuditEntry.audience).where(AuditEntry.record_id == pending_request["id"])
    async with database.connect() as connection:
        assert set(await connection.execute(query)) == {("created", "parents"), ("approved", "parents")}


async def test_pending_request_precedes_later_decided_requests(owner_client, coparent_client, child):
    earlier_body = build_holiday_body(child, startDate="2027-02-01", endDate="2027-02-02")
    pending_request = await submit_request(coparent_client, earlier_body)
    declined_request = await submit_request(coparent_client, build_holiday_body(child))
    await change_status(owner_client, declined_request, "decline")

    first_page = (await owner_client.get("/holiday-requests", params={"limit": 1})).json()
    next_items = await list_items(owner_client, "/holiday-requests", cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + next_items] == [pending_request["id"], declined_request["id"]]


async def test_schedule_request_is_not_found_as_a_holiday_request(owner_client, coparent_client, child):
    swap = await submit_request(coparent_client, build_swap_body(child))

    assert get_error(await owner_client.post(f"/holiday-requests/{swap['id']}/approve")) == (404, "not_found")


async def test_departure_withdraws_only_the_members_own_pending_requests(
    owner_client, coparent_client, body, pending_request
):
    owners_request = await submit_request(owner_client, body)

    await coparent_client.post("/family/leave")

    items = await list_items(owner_client, get_collection_path(body))
    assert {item["id"]: item["status"] for item in items} == {
        pending_request["id"]: "withdrawn",
        owners_request["id"]: "pending",
    }
