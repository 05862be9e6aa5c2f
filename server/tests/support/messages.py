from tests.support.records import create_record, list_items


async def get_family_thread(client):
    return next(thread for thread in await list_items(client, "/threads") if thread["kind"] == "family")


async def get_pair_thread(client, other_client):
    threads = await list_items(client, "/threads")
    return next(
        thread for thread in threads if thread["kind"] == "pair" and other_client.user_id in thread["memberIds"]
    )


def get_messages_path(thread):
    return f"/threads/{thread['id']}/messages"


async def send_message(client, thread, text="Hello", **fields):
    return await create_record(client, get_messages_path(thread), text=text, **fields)


async def list_texts(client, thread, **parameters):
    return [message["text"] for message in await list_items(client, get_messages_path(thread), **parameters)]


async def mark_read(client, message):
    response = await client.post(f"/messages/{message['id']}/mark-read")
    assert response.status_code == 204, response.text


def list_pushes(gateways, client):
    """Return the (title, body) of each send to the client's user, oldest first."""
    return [(send.title, send.body) for send in gateways.push.sends if str(send.user_id) == client.user_id]
