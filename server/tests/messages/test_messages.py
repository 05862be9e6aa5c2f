import asyncio

import pytest

from tests.support.clock import advance_clock
from tests.support.files import upload_file
from tests.support.messages import get_messages_path, list_pushes, list_texts, mark_read, send_message
from tests.support.records import generate_id, get_error, list_items


async def send_messages(client, thread, *texts):
    return [await send_message(client, thread, text) for text in texts]


async def list_sequences(client, thread):
    return [message["sequence"] for message in await list_items(client, get_messages_path(thread), limit=100)]


async def test_pages_run_from_newest_to_oldest(owner_client, pair_thread):
    await send_messages(owner_client, pair_thread, "1", "2", "3")

    first_page = (await owner_client.get(get_messages_path(pair_thread), params={"limit": 2})).json()

    assert [message["text"] for message in first_page["items"]] == ["3", "2"]
    assert await list_texts(owner_client, pair_thread, cursor=first_page["nextCursor"]) == ["1"]


async def test_catch_up_returns_later_messages_oldest_first(owner_client, pair_thread):
    first_message, *_ = await send_messages(owner_client, pair_thread, "1", "2", "3")

    assert await list_texts(owner_client, pair_thread, afterMessageId=first_message["id"]) == ["2", "3"]


async def test_concurrent_sends_get_consecutive_sequences(owner_client, coparent_client, pair_thread):
    await asyncio.gather(*(send_message(client, pair_thread) for client in [owner_client, coparent_client] * 10))

    assert await list_sequences(owner_client, pair_thread) == list(range(20, 0, -1))


async def test_order_survives_a_server_clock_that_is_behind(owner_client, pair_thread):
    with advance_clock(minutes=10):
        await send_message(owner_client, pair_thread, "1")

    await send_message(owner_client, pair_thread, "2")

    assert await list_texts(owner_client, pair_thread) == ["2", "1"]


async def test_concurrent_replays_store_one_message_and_leave_no_gap(
    gateways, owner_client, coparent_client, pair_thread
):
    body = {"id": generate_id(), "text": "Once"}

    responses = await asyncio.gather(*(owner_client.post(get_messages_path(pair_thread), json=body) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 200, 201]
    assert len(list_pushes(gateways, coparent_client)) == 1
    assert (await send_message(owner_client, pair_thread))["sequence"] == 2


async def test_queued_retry_succeeds_after_the_permission_is_lost(users, editor_client, family_thread):
    request = {"json": {"id": generate_id(), "text": "Once"}, "headers": {"Idempotency-Key": generate_id()}}
    await editor_client.post(get_messages_path(family_thread), **request)
    await users.set_levels(editor_client, messages="none")

    assert (await editor_client.post(get_messages_path(family_thread), **request)).status_code == 200


async def test_id_of_another_senders_message_is_refused(owner_client, coparent_client, pair_thread):
    message = await send_message(owner_client, pair_thread)

    response = await coparent_client.post(get_messages_path(pair_thread), json={"id": message["id"], "text": "Mine"})

    assert get_error(response) == (409, "id_in_use")


@pytest.mark.parametrize("text", ["", "   ", "a\x00b", "a" * 5001])
async def test_invalid_text_is_refused(owner_client, pair_thread, text):
    response = await owner_client.post(get_messages_path(pair_thread), json={"id": generate_id(), "text": text})

    assert get_error(response) == (422, "invalid_input")


async def test_photo_needs_no_text(owner_client, pair_thread):
    url = await upload_file(owner_client)

    assert (await send_message(owner_client, pair_thread, "", attachmentUrl=url))["attachmentUrl"] == url


async def test_message_with_another_members_upload_is_not_stored(owner_client, coparent_client, pair_thread):
    body = {"id": generate_id(), "text": "Look", "attachmentUrl": await upload_file(coparent_client)}

    response = await owner_client.post(get_messages_path(pair_thread), json=body)

    assert get_error(response) == (422, "invalid_input")
    assert await list_texts(owner_client, pair_thread) == []


async def test_reading_covers_earlier_messages_of_others(owner_client, coparent_client, pair_thread):
    await send_message(coparent_client, pair_thread, "Own")
    _, read_message, _ = await send_messages(owner_client, pair_thread, "Earlier", "Read", "Later")

    await mark_read(coparent_client, read_message)

    messages = await list_items(owner_client, get_messages_path(pair_thread))
    assert [message["text"] for message in messages if message["readBy"] == [coparent_client.user_id]] == [
        "Read",
        "Earlier",
    ]


async def test_message_keeps_its_first_read_time(owner_client, coparent_client, pair_thread):
    first_message, second_message = await send_messages(owner_client, pair_thread, "1", "2")
    await mark_read(coparent_client, first_message)
    _, expected_message = await list_items(owner_client, get_messages_path(pair_thread))

    await mark_read(coparent_client, second_message)
    await mark_read(coparent_client, first_message)

    assert (await list_items(owner_client, get_messages_path(pair_thread)))[1] == expected_message


async def test_concurrent_readers_are_all_recorded(owner_client, coparent_client, editor_client, family_thread):
    message = await send_message(owner_client, family_thread)

    await asyncio.gather(*(mark_read(client, message) for client in [coparent_client, editor_client] * 2))

    [stored_message] = await list_items(owner_client, get_messages_path(family_thread))
    assert set(stored_message["readBy"]) == {coparent_client.user_id, editor_client.user_id}
