import asyncio
import os
import socket
import sys

import pytest
from sqlalchemy import text

from dev.settings import SERVER_DIRECTORY
from porchlight.database_outages import DatabaseUnavailableError
from porchlight.realtime.listener import APPLICATION_NAME
from tests.support.expenses import create_expense
from tests.support.messages import get_family_thread, get_pair_thread, list_texts, send_message
from tests.support.records import create_record, generate_id, patch_record

FAMILY_CHANGE = {"type": "change", "area": None}


async def collect_frames(opened_socket, owner_client):
    """Return the frames that precede the frame of a family change made now. A family's frames are ordered."""
    await owner_client.patch("/family", json={"name": generate_id()})
    return (await opened_socket.receive_through(lambda frame: frame == FAMILY_CHANGE))[:-1]


@pytest.fixture
async def other_process_port(settings):
    """The dev entry in a process of its own, on the same database."""
    environment = os.environ | {"DATABASE_URL": settings.database_url, "MEDIA_DIRECTORY": str(settings.media_directory)}
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["-m", "uvicorn", "dev.main:app", "--fd", str(listener.fileno())]
        process = await asyncio.create_subprocess_exec(
            sys.executable, *arguments, cwd=SERVER_DIRECTORY, env=environment, pass_fds=[listener.fileno()]
        )
        yield listener.getsockname()[1]
        process.kill()
        await process.wait()


@pytest.mark.parametrize("frame", [{"frame_type": "auth", "token": "forged"}, {"frame_type": "ping"}])
async def test_first_frame_must_authenticate(open_socket, frame):
    opened_socket = await open_socket()

    await opened_socket.send(**frame)

    assert await opened_socket.wait_for_close_code() == 4401


async def test_user_without_a_family_is_refused(open_socket, users):
    opened_socket = await open_socket()

    await opened_socket.send("auth", token=(await users.create_user()).token)

    assert await opened_socket.wait_for_close_code() == 4403


async def test_database_outage_during_authentication_asks_for_a_retry(monkeypatch, open_socket, live_app, owner_client):
    def refuse_connection():
        raise DatabaseUnavailableError

    opened_socket = await open_socket()
    monkeypatch.setattr(live_app.state.database, "connect", refuse_connection)

    await opened_socket.send("auth", token=owner_client.token)

    assert await opened_socket.wait_for_close_code() == 1013


async def test_former_membership_id_is_refused(open_socket, owner_client):
    opened_socket = await open_socket()

    await opened_socket.send("auth", token=owner_client.token, membershipId=generate_id())

    assert await opened_socket.wait_for_close_code() == 4403


async def test_message_frame_reaches_both_participants(open_socket, owner_client, coparent_client, pair_thread):
    sockets = [await open_socket(owner_client), await open_socket(coparent_client)]

    await sockets[0].send("message", id=generate_id(), threadId=pair_thread["id"], text="Hello")

    assert [(await each.receive("message"))["message"]["text"] for each in sockets] == ["Hello", "Hello"]


async def test_replayed_frame_is_acknowledged_and_stored_once(open_socket, owner_client, pair_thread):
    message = await send_message(owner_client, pair_thread, "Once")
    opened_socket = await open_socket(owner_client)

    await opened_socket.send("message", id=message["id"], threadId=pair_thread["id"], text="Once")

    assert (await opened_socket.receive("message"))["message"] == message
    assert await list_texts(owner_client, pair_thread) == ["Once"]


async def test_concurrent_messages_arrive_in_sequence(open_socket, owner_client, coparent_client, pair_thread):
    opened_socket = await open_socket(owner_client)

    await asyncio.gather(*(send_message(client, pair_thread) for client in [owner_client, coparent_client] * 10))

    assert [(await opened_socket.receive("message"))["message"]["sequence"] for _ in range(20)] == list(range(1, 21))


async def test_read_frame_names_the_reader(open_socket, owner_client, coparent_client, pair_thread):
    message = await send_message(owner_client, pair_thread)
    owner_socket, coparent_socket = await open_socket(owner_client), await open_socket(coparent_client)

    await coparent_socket.send("read", messageId=message["id"])

    frame = await owner_socket.receive("read")
    assert (frame["messageId"], frame["userId"]) == (message["id"], coparent_client.user_id)


async def test_pair_frames_do_not_reach_the_owner(open_socket, owner_client, coparent_client, editor_client):
    thread = await get_pair_thread(coparent_client, editor_client)
    owner_socket, editor_socket = await open_socket(owner_client), await open_socket(editor_client)
    message_id = generate_id()

    await editor_socket.send("message", id=message_id, threadId=thread["id"], text="Private")
    await editor_socket.send("read", messageId=message_id)
    await editor_socket.receive("read")

    assert await collect_frames(owner_socket, owner_client) == []


async def test_joining_the_pair_thread_of_others_is_not_found(
    open_socket, owner_client, coparent_client, editor_client
):
    opened_socket = await open_socket(owner_client)

    await opened_socket.send("join", threadId=(await get_pair_thread(coparent_client, editor_client))["id"])

    assert (await opened_socket.receive())["code"] == "not_found"


async def test_lowered_level_refuses_the_next_send(open_socket, users, editor_client):
    thread = await get_family_thread(editor_client)
    opened_socket = await open_socket(editor_client)
    await users.set_levels(editor_client, messages="view")
    message_id = generate_id()

    await opened_socket.send("message", id=message_id, threadId=thread["id"], text="Hello")

    frame = await opened_socket.receive()
    assert (frame["id"], frame["code"]) == (message_id, "action_forbidden")


async def test_lost_area_stops_its_frames(open_socket, users, owner_client, editor_client, family_thread, child):
    opened_socket = await open_socket(editor_client)
    await users.set_levels(editor_client, messages="none", children="none")

    await send_message(owner_client, family_thread)
    await patch_record(owner_client, f"/children/{child['id']}", school="Oakfield")

    assert await collect_frames(opened_socket, owner_client) == []


async def test_guardian_without_profiles_is_told_that_the_childrens_names_changed(open_socket, users, owner_client):
    opened_socket = await open_socket(await users.create_guardian(owner_client, children="none"))

    await create_record(owner_client, "/children", name="Mia")

    assert await opened_socket.receive() == FAMILY_CHANGE


async def test_change_frame_names_the_area(open_socket, owner_client, guardian_client, child):
    opened_socket = await open_socket(guardian_client)

    await patch_record(owner_client, f"/children/{child['id']}", school="Oakfield")

    assert await opened_socket.receive() == {"type": "change", "area": "children"}


async def test_linking_an_expense_to_a_bought_wish_is_announced(open_socket, owner_client, coparent_client, child):
    item = await create_record(owner_client, "/wishlist-items", childId=child["id"], title="Bike")
    path = f"/wishlist-items/{item['id']}/mark-bought"
    await owner_client.post(path)
    expense = await create_expense(owner_client)
    opened_socket = await open_socket(coparent_client)
    await collect_frames(opened_socket, owner_client)

    await owner_client.post(path, json={"expenseId": expense["id"]})

    assert await collect_frames(opened_socket, owner_client) == [{"type": "change", "area": "expenses"}]


async def test_guardian_is_told_of_their_own_permission_change(open_socket, owner_client, guardian_client):
    opened_socket = await open_socket(guardian_client)

    await owner_client.patch(f"/members/{guardian_client.user_id}/permissions", json={"calendar": "none"})

    assert await opened_socket.receive() == FAMILY_CHANGE


async def test_real_gateway_delivers_a_notification_frame(open_socket, owner_client, coparent_client, pair_thread):
    owner_socket, coparent_socket = await open_socket(owner_client), await open_socket(coparent_client)

    await owner_socket.send("message", id=generate_id(), threadId=pair_thread["id"], text="Private")

    notification = (await coparent_socket.receive("notification"))["notification"]
    assert notification["body"] == "New message in Porchlight"
    assert notification["target"]["recordId"] == pair_thread["id"]


async def test_sign_out_closes_only_that_devices_socket(open_socket, users, owner_client):
    other_device_client = await users.sign_in(owner_client.user_id)
    signed_out_socket, other_socket = await open_socket(owner_client), await open_socket(other_device_client)

    await owner_client.post("/auth/sign-out")

    assert await signed_out_socket.wait_for_close_code() == 4401
    await other_socket.send("ping")
    assert await other_socket.receive() == {"type": "pong"}


async def test_removal_closes_the_socket(open_socket, owner_client, guardian_client):
    opened_socket = await open_socket(guardian_client)

    await owner_client.delete(f"/members/{guardian_client.user_id}")

    assert await opened_socket.wait_for_close_code() == 4403


async def test_idle_sockets_hold_no_database_connection(open_socket, owner_client, pair_thread):
    sockets = [await open_socket(owner_client) for _ in range(25)]

    await send_message(owner_client, pair_thread, "Hello")

    assert [(await each.receive("message"))["message"]["text"] for each in sockets] == ["Hello"] * 25


async def test_fan_out_recovers_after_the_listen_connection_drops(open_socket, database, owner_client, pair_thread):
    first_socket = await open_socket(owner_client)
    async with database.connect() as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND application_name = :name"
            ),
            {"name": APPLICATION_NAME},
        )
    assert await first_socket.wait_for_close_code() == 1013

    second_socket = await open_socket(owner_client)
    await send_message(owner_client, pair_thread, "Back")

    assert (await second_socket.receive("message"))["message"]["text"] == "Back"


async def test_message_crosses_server_processes(
    open_socket, other_process_port, owner_client, coparent_client, pair_thread
):
    sender_socket = await open_socket(owner_client, port=other_process_port)
    recipient_socket = await open_socket(coparent_client)

    await sender_socket.send("message", id=generate_id(), threadId=pair_thread["id"], text="Across")

    assert (await recipient_socket.receive("message"))["message"]["text"] == "Across"
