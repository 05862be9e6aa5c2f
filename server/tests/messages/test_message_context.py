from porchlight.services.messaging.message_context import NEIGHBOUR_COUNT
from tests.support.messages import get_pair_thread, send_message
from tests.support.records import get_error


async def request_context(client, message):
    return await client.get(f"/messages/{message['id']}/context")


async def list_context_texts(client, message):
    return [neighbour["text"] for neighbour in (await request_context(client, message)).json()["messages"]]


async def test_context_holds_its_own_thread_oldest_first(owner_client, pair_thread, family_thread):
    await send_message(owner_client, pair_thread, "Before")
    await send_message(owner_client, family_thread, "Another thread")
    message = await send_message(owner_client, pair_thread, "Match")
    await send_message(owner_client, pair_thread, "After")

    assert await list_context_texts(owner_client, message) == ["Before", "Match", "After"]


async def test_context_reports_the_side_that_it_truncates(owner_client, pair_thread):
    messages = [await send_message(owner_client, pair_thread) for _ in range(NEIGHBOUR_COUNT + 2)]

    first_context = (await request_context(owner_client, messages[0])).json()
    last_context = (await request_context(owner_client, messages[-1])).json()

    assert first_context == {"messages": messages[:-1], "hasEarlier": False, "hasLater": True}
    assert last_context == {"messages": messages[1:], "hasEarlier": True, "hasLater": False}


async def test_context_omits_messages_from_before_joining(users, owner_client, family_thread):
    await send_message(owner_client, family_thread, "Before")
    guardian_client = await users.create_guardian(owner_client, messages="view")
    message = await send_message(owner_client, family_thread, "After")

    assert await list_context_texts(guardian_client, message) == ["After"]


async def test_context_in_the_pair_thread_of_others_is_not_found(owner_client, coparent_client, editor_client):
    message = await send_message(coparent_client, await get_pair_thread(coparent_client, editor_client))

    assert get_error(await request_context(owner_client, message)) == (404, "not_found")
