import asyncio

from porchlight.permissions import Role
from porchlight.services.family.members import list_active_members
from porchlight.services.messaging.message_access import select_readable_messages
from tests.support.files import upload_file
from tests.support.messages import (
    get_family_thread,
    get_messages_path,
    get_pair_thread,
    list_pushes,
    list_texts,
    mark_read,
    send_message,
)
from tests.support.records import generate_id, get_error, list_items


async def test_inbox_has_the_family_thread_and_one_thread_per_other_member(
    owner_client, coparent_client, editor_client
):
    threads = await list_items(owner_client, "/threads")

    assert [thread["kind"] for thread in threads] == ["family", "pair", "pair"]


async def test_concurrent_first_listings_create_each_thread_once(owner_client, coparent_client):
    listings = await asyncio.gather(*(list_items(client, "/threads") for client in [owner_client, coparent_client] * 3))

    assert len({thread["id"] for threads in listings for thread in threads}) == 2


async def test_readers_exclude_a_guardian_without_access(owner_client, guardian_client):
    thread = await get_family_thread(owner_client)

    assert thread["readerIds"] == [owner_client.user_id]


async def test_thread_shows_its_last_message(owner_client, pair_thread, coparent_client):
    await send_message(owner_client, pair_thread, "First")
    last_message = await send_message(owner_client, pair_thread, "Second")

    assert (await get_pair_thread(coparent_client, owner_client))["lastMessage"] == last_message


async def test_unread_count_covers_only_others_messages_after_the_read_one(owner_client, coparent_client, pair_thread):
    first_message = await send_message(owner_client, pair_thread)
    await send_message(owner_client, pair_thread)
    await send_message(coparent_client, pair_thread)

    await mark_read(coparent_client, first_message)

    assert (await get_pair_thread(coparent_client, owner_client))["unreadCount"] == 1


async def test_new_member_sees_the_family_thread_from_joining(users, owner_client, family_thread):
    await send_message(owner_client, family_thread, "Before")
    guardian_client = await users.create_guardian(owner_client, messages="view")
    await send_message(owner_client, family_thread, "After")

    assert await list_texts(guardian_client, family_thread) == ["After"]
    assert (await get_family_thread(guardian_client))["unreadCount"] == 1


async def test_last_message_from_before_joining_is_hidden(users, owner_client, family_thread):
    await send_message(owner_client, family_thread)

    guardian_client = await users.create_guardian(owner_client, messages="view")

    assert (await get_family_thread(guardian_client))["lastMessage"] is None


async def test_thread_with_a_former_member_stays_readable(users, owner_client, coparent_client, pair_thread):
    await send_message(coparent_client, pair_thread, "Goodbye")

    await users.end_membership(coparent_client)

    assert await list_texts(owner_client, pair_thread) == ["Goodbye"]
    assert (await get_pair_thread(owner_client, coparent_client))["isClosed"]


async def test_thread_with_a_former_member_takes_no_message(users, owner_client, coparent_client, pair_thread):
    await users.end_membership(coparent_client)

    response = await owner_client.post(get_messages_path(pair_thread), json={"id": generate_id(), "text": "Hello"})

    assert get_error(response) == (409, "thread_closed")


async def test_rejoining_reopens_the_pair_thread_with_its_messages(users, owner_client, coparent_client, pair_thread):
    await send_message(owner_client, pair_thread, "Before")
    await users.end_membership(coparent_client)
    await users.add_membership(coparent_client, owner_client.family_id, Role.COPARENT)

    await send_message(coparent_client, pair_thread, "After")

    assert await list_texts(coparent_client, pair_thread) == ["After", "Before"]


async def test_owner_cannot_reach_the_pair_thread_of_others(owner_client, coparent_client, editor_client):
    thread = await get_pair_thread(coparent_client, editor_client)
    message = await send_message(coparent_client, thread)
    path = get_messages_path(thread)

    responses = [
        await owner_client.get(path),
        await owner_client.get(path, params={"afterMessageId": message["id"]}),
        await owner_client.post(path, json={"id": generate_id(), "text": "Hello"}),
        await owner_client.post(f"/messages/{message['id']}/mark-read"),
    ]

    assert {get_error(response) for response in responses} == {(404, "not_found")}
    assert thread["id"] not in (await owner_client.get("/threads")).text


async def test_pair_attachment_reaches_only_the_pair(owner_client, coparent_client, editor_client):
    url = await upload_file(coparent_client)
    await send_message(coparent_client, await get_pair_thread(coparent_client, editor_client), attachmentUrl=url)

    assert [(await client.get(url)).status_code for client in (editor_client, owner_client)] == [200, 404]


async def test_pair_notification_reaches_only_the_other_participant(
    gateways, owner_client, coparent_client, editor_client
):
    await send_message(coparent_client, await get_pair_thread(coparent_client, editor_client))

    clients = (editor_client, coparent_client, owner_client)
    assert [len(list_pushes(gateways, client)) for client in clients] == [1, 0, 0]
    assert [len(await list_items(client, "/notifications")) for client in clients] == [1, 0, 0]


async def test_readable_messages_query_follows_the_same_rules(
    database, owner_client, coparent_client, editor_client, guardian_client
):
    await send_message(coparent_client, await get_pair_thread(coparent_client, editor_client), "Pair")
    await send_message(coparent_client, await get_family_thread(coparent_client), "Family")

    async with database.connect() as connection:
        texts = [
            sorted(row.text for row in await connection.execute(select_readable_messages(member)))
            for member in await list_active_members(connection, family_id=owner_client.family_id)
        ]

    assert texts == [["Family"], ["Family", "Pair"], ["Family", "Pair"], []]


async def test_thread_names_its_family(owner_client, family_thread):
    assert family_thread["familyId"] == owner_client.family_id
