from datetime import UTC, datetime, time

import pytest

from porchlight.jobs import purge_notifications
from porchlight.jobs.runner import run_job
from porchlight.schemas.notifications import NotificationPreferences
from porchlight.services.notifications.preferences import is_in_quiet_hours
from tests.support.clock import advance_clock
from tests.support.expenses import create_expense
from tests.support.messages import list_pushes, send_message
from tests.support.notifications import ALWAYS_QUIET, get_summary, list_titles, set_preferences, share_update
from tests.support.records import create_record, generate_id, get_error, list_items, patch_record
from tests.support.requests import agree_request, build_holiday_body, submit_request


async def test_lock_screen_text_is_neutral_by_default(gateways, owner_client, coparent_client, pair_thread):
    await send_message(owner_client, pair_thread, "Private")

    assert list_pushes(gateways, coparent_client) == [("Porchlight", "New message in Porchlight")]


async def test_previews_show_the_sender_and_text(gateways, owner_client, coparent_client, pair_thread):
    await set_preferences(coparent_client, showsPreviews=True)

    await send_message(owner_client, pair_thread, "Running late")

    assert list_pushes(gateways, coparent_client) == [("Alex", "Running late")]


async def test_change_is_pushed_to_others_and_not_to_its_author(gateways, owner_client, coparent_client, child):
    await share_update(owner_client, child)

    assert [len(list_pushes(gateways, client)) for client in (coparent_client, owner_client)] == [1, 0]


@pytest.mark.parametrize(
    ("field", "expected_titles"),
    [
        ("allergies", ["Alex updated allergies or medication"]),
        ("medication", ["Alex updated allergies or medication"]),
        ("school", []),
    ],
)
async def test_only_health_fields_of_a_child_notify(owner_client, coparent_client, child, field, expected_titles):
    await patch_record(owner_client, f"/children/{child['id']}", **{field: "Changed"})

    assert await list_titles(coparent_client) == expected_titles


async def test_deletion_replaces_the_records_earlier_notification(owner_client, coparent_client, child):
    entry = await share_update(owner_client, child)

    await owner_client.delete(f"/timeline-entries/{entry['id']}")

    assert await list_titles(coparent_client) == ["Alex deleted an update"]


async def test_permission_change_notifies_parents_and_that_guardian_only(
    owner_client, coparent_client, guardian_client, editor_client
):
    await owner_client.patch(f"/members/{guardian_client.user_id}/permissions", json={"documents": "view"})

    assert [len(await list_titles(client)) for client in (coparent_client, guardian_client, editor_client)] == [1, 1, 0]


async def test_refused_write_pushes_nothing(gateways, owner_client, coparent_client, child):
    body = {"id": generate_id(), "childId": child["id"], "body": "Look", "photoUrls": [f"/files/{generate_id()}"]}

    response = await owner_client.post("/timeline-entries", json=body | {"category": "general"})

    assert (response.status_code, list_pushes(gateways, coparent_client)) == (422, [])


async def test_gateway_failure_does_not_fail_the_write(
    monkeypatch, gateways, owner_client, coparent_client, pair_thread
):
    async def fail_to_send(*_arguments, **_options):
        raise OSError

    monkeypatch.setattr(gateways.push, "send", fail_to_send)

    await send_message(owner_client, pair_thread)

    assert await list_titles(coparent_client) == ["Alex"]


async def test_notification_of_a_lost_area_is_not_listed(users, owner_client, guardian_client, child):
    await share_update(owner_client, child)
    assert await list_titles(guardian_client) == ["Alex shared an update"]

    await users.set_levels(guardian_client, timeline="none")

    assert await list_titles(guardian_client) == []
    assert await get_summary(guardian_client) == {"unseenCount": 0, "badgeCount": 0, "alerts": []}


async def test_former_member_is_not_named(users, owner_client, coparent_client, child):
    await share_update(coparent_client, child)

    await users.end_membership(coparent_client)

    assert await list_titles(owner_client) == ["A former member shared an update"]


async def test_muted_kind_is_not_pushed(gateways, owner_client, coparent_client, child):
    await set_preferences(coparent_client, mutedKinds=["timeline"])

    await share_update(owner_client, child)

    assert list_pushes(gateways, coparent_client) == []


async def test_quiet_hours_keep_the_notification_without_an_alert(gateways, owner_client, coparent_client, child):
    await set_preferences(coparent_client, **ALWAYS_QUIET)

    await share_update(owner_client, child)

    assert list_pushes(gateways, coparent_client) == []
    assert await get_summary(coparent_client) == {"unseenCount": 1, "badgeCount": 1, "alerts": []}


@pytest.mark.parametrize(("utc_hour", "is_quiet"), [(20, False), (21, True), (2, True), (5, True), (6, False)])
def test_quiet_hours_span_midnight_in_the_familys_time_zone(utc_hour, is_quiet):
    preferences = NotificationPreferences(has_quiet_hours=True, quiet_start=time(22), quiet_end=time(7))
    instant = datetime(2027, 7, 1, utc_hour, tzinfo=UTC)

    assert is_in_quiet_hours(preferences, instant, time_zone="Europe/London") == is_quiet


async def test_quiet_time_with_an_offset_is_refused(owner_client):
    response = await owner_client.put("/me/notification-preferences", json={"quietStart": "22:00Z"})

    assert get_error(response) == (422, "invalid_input")


async def test_badge_counts_each_unread_message_once(owner_client, coparent_client, pair_thread, child):
    await send_message(owner_client, pair_thread)
    await send_message(owner_client, pair_thread)
    await share_update(owner_client, child)

    summary = await get_summary(coparent_client)

    assert (summary["unseenCount"], summary["badgeCount"]) == (2, 3)


async def test_marking_seen_leaves_later_notifications_unseen(owner_client, coparent_client, child):
    await share_update(owner_client, child)
    [shown_notification] = await list_items(coparent_client, "/notifications")
    await share_update(owner_client, child)

    await coparent_client.post("/notifications/mark-seen", json={"through": shown_notification["createdAt"]})

    assert [item["isSeen"] for item in await list_items(coparent_client, "/notifications")] == [False, True]


async def test_push_token_is_registered_with_the_gateway(gateways, owner_client):
    await owner_client.post("/me/push-tokens", json={"token": "device-token"})

    assert "device-token" in gateways.push.registered_tokens


async def test_old_notifications_are_purged(job_context, owner_client, coparent_client, child):
    await share_update(owner_client, child)

    with advance_clock(days=30):
        await run_job(purge_notifications.job, job_context)

    assert await list_titles(coparent_client) == []


async def test_request_notifies_the_other_parent_and_no_guardian(owner_client, coparent_client, guardian_client, child):
    await submit_request(coparent_client, build_holiday_body(child))

    assert [await list_titles(client) for client in (owner_client, guardian_client)] == [["Sam sent a request"], []]


async def test_approval_notifies_once_although_it_creates_an_event(owner_client, coparent_client, child):
    await agree_request(coparent_client, owner_client, build_holiday_body(child))

    assert await list_titles(coparent_client) == ["Alex approved a request"]


async def test_answering_a_request_marks_its_notification_seen(owner_client, coparent_client, child):
    await agree_request(coparent_client, owner_client, build_holiday_body(child))

    assert (await get_summary(owner_client))["unseenCount"] == 0


async def test_expense_notifies_the_other_parent(owner_client, coparent_client):
    await create_expense(owner_client)

    assert await list_titles(coparent_client) == ["Alex added an expense"]


async def test_event_notifies_a_guardian(owner_client, guardian_client):
    await create_record(
        owner_client, "/events", title="Swimming", allDay=True, startDate="2027-03-01", endDate="2027-03-01"
    )

    assert await list_titles(guardian_client) == ["Alex added an event"]


async def test_deleted_occurrence_notifies_as_a_deletion(owner_client, coparent_client):
    dates = {"allDay": True, "startDate": "2027-03-01", "endDate": "2027-03-01"}
    event = await create_record(owner_client, "/events", title="Swimming", repeat="weekly", **dates)

    await owner_client.delete(f"/events/{event['id']}/occurrences/2027-03-08")

    assert await list_titles(coparent_client) == ["Alex deleted an event"]


async def test_notice_to_delete_the_family_notifies_members(owner_client, guardian_client):
    await owner_client.delete("/family")

    assert await list_titles(guardian_client) == ["Alex asked for the family to be deleted"]


async def test_marking_one_record_seen_leaves_the_others(owner_client, coparent_client, child):
    entry = await share_update(owner_client, child)
    await share_update(owner_client, child)

    await coparent_client.post("/notifications/mark-seen", json={"recordId": entry["id"]})

    assert [item["isSeen"] for item in await list_items(coparent_client, "/notifications")] == [False, True]
