"""No frame causes a server error. An unhandled exception closes the socket, which fails the test."""

import json

import pytest

from porchlight.realtime.session import AUTH_FRAME_ADAPTER, CLIENT_FRAME_ADAPTER
from tests.support.generated_input import build_valid_value, list_bad_variants
from tests.support.messages import send_message
from tests.support.records import UNKNOWN_ID

CLIENT_FRAME_SCHEMA = CLIENT_FRAME_ADAPTER.json_schema()
REFERENCE_BY_FRAME_TYPE = CLIENT_FRAME_SCHEMA["discriminator"]["mapping"]


async def list_error_statuses(opened_socket, frame):
    """A socket handles its frames in order, so the error for the final invalid frame follows all others."""
    await opened_socket.connection.send(json.dumps(frame))
    await opened_socket.send("end", id=UNKNOWN_ID)
    frames = await opened_socket.receive_through(lambda received: received.get("id") == UNKNOWN_ID)
    return [received["status"] for received in frames[:-1] if received["type"] == "error"]


@pytest.mark.parametrize("frame_type", REFERENCE_BY_FRAME_TYPE)
async def test_bad_field_causes_no_server_error(open_socket, owner_client, coparent_client, pair_thread, frame_type):
    message = await send_message(coparent_client, pair_thread)
    known_values = {"threadId": pair_thread["id"], "messageId": message["id"], "text": "Text"}
    frame = build_valid_value({"$ref": REFERENCE_BY_FRAME_TYPE[frame_type]}, CLIENT_FRAME_SCHEMA["$defs"], known_values)
    opened_socket = await open_socket(owner_client)
    assert await list_error_statuses(opened_socket, frame) == []

    statuses = {status for bad in list_bad_variants(frame) for status in await list_error_statuses(opened_socket, bad)}

    assert statuses - {404} == {422}


async def test_bad_auth_frame_is_refused(open_socket, owner_client):
    frame = build_valid_value(AUTH_FRAME_ADAPTER.json_schema(), {}, {"token": owner_client.token})
    close_codes = set()

    for variant in list_bad_variants(frame):
        if variant != frame:
            opened_socket = await open_socket()
            await opened_socket.connection.send(json.dumps(variant))
            close_codes.add(await opened_socket.wait_for_close_code())

    assert close_codes == {4401, 4403}


@pytest.mark.parametrize(
    "payload",
    ["", "not json", b"\xff\x00", "[" * 5000, '{"type": "ping"' + " " * 70_000 + "}"],
    ids=["empty", "text", "binary", "deeply_nested", "oversized"],
)
async def test_unparsable_frame_gets_an_error_and_keeps_the_socket_open(open_socket, owner_client, payload):
    opened_socket = await open_socket(owner_client)

    await opened_socket.connection.send(payload)
    await opened_socket.send("ping")

    assert (await opened_socket.receive())["code"] == "invalid_input"
    assert await opened_socket.receive() == {"type": "pong"}
