"""Serves one socket: authentication, then one frame at a time."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import TypeAdapter, ValidationError

from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.errors import ApiError, InvalidInputError, MembershipRequiredError, UnauthenticatedError
from porchlight.gateways.push import PushGateway
from porchlight.permissions import Area, Level, Member
from porchlight.realtime.client import SocketClient, build_error_frame, get_close_code, serialize_frame
from porchlight.realtime.hub import SocketHub
from porchlight.schemas.base import RecordCreate
from porchlight.schemas.frames import (
    AuthFrame,
    ClientFrame,
    JoinFrame,
    MarkReadFrame,
    MessageFrame,
    PingFrame,
    PongFrame,
    ReadyFrame,
)
from porchlight.services.accounts.auth_sessions import decode_auth_session_id, resolve_caller
from porchlight.services.messaging.message_access import require_readable_thread
from porchlight.services.messaging.message_sending import send_message
from porchlight.services.messaging.messages import mark_read
from porchlight.settings import Settings

FrameT = TypeVar("FrameT")

AUTHENTICATION_TIMEOUT_SECONDS = 10
LISTENER_TIMEOUT_SECONDS = 2
# Room for the longest message text with every character escaped.
MAX_FRAME_LENGTH = 64 * 1024

AUTH_FRAME_ADAPTER = TypeAdapter(AuthFrame)
CLIENT_FRAME_ADAPTER: TypeAdapter[ClientFrame] = TypeAdapter(ClientFrame)


@dataclass(frozen=True, slots=True)
class SocketContext:
    settings: Settings
    database: Database
    push: PushGateway
    hub: SocketHub


async def serve_socket(websocket: WebSocket, context: SocketContext) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            client = await authenticate(websocket, context)
        except ApiError as error:
            await websocket.send_text(serialize_frame(build_error_frame(error)))
            await websocket.close(get_close_code(error))
            return

        with suppress(TimeoutError):
            await asyncio.wait_for(context.hub.is_listening.wait(), LISTENER_TIMEOUT_SECONDS)
        context.hub.add_client(client)
        try:
            client.send(ReadyFrame())
            # The hub did not know this client when a revocation since `authenticate` was announced.
            context.hub.recheck_token(client)
            while True:
                await handle_payload(await receive_payload(websocket), client, context)
        finally:
            context.hub.remove_client(client)


async def authenticate(websocket: WebSocket, context: SocketContext) -> SocketClient:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = parse_frame(AUTH_FRAME_ADAPTER, await receive_payload(websocket))
    except (TimeoutError, InvalidInputError) as error:
        detail = f"The first frame must have type 'auth' and arrive within {AUTHENTICATION_TIMEOUT_SECONDS} seconds."
        raise UnauthenticatedError(detail) from error
    auth_session_id = decode_auth_session_id(context.settings, frame.token)
    member = await resolve_member(context.database, auth_session_id=auth_session_id, membership_id=frame.membership_id)
    return SocketClient(websocket, auth_session_id=auth_session_id, member=member)


async def resolve_member(database: Database, *, auth_session_id: UUID, membership_id: UUID | None) -> Member:
    async with database.connect() as connection:
        caller = await resolve_caller(connection, auth_session_id=auth_session_id)
    if caller.member is None or membership_id not in (None, caller.member.membership_id):
        raise MembershipRequiredError("The caller has no active membership, or not the one of this socket.")
    return caller.member


async def receive_payload(websocket: WebSocket) -> str | bytes:
    event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    return event.get("text") or event.get("bytes") or ""


def parse_frame(adapter: TypeAdapter[FrameT], payload: str | bytes) -> FrameT:
    if len(payload) > MAX_FRAME_LENGTH:
        raise InvalidInputError({"frame": f"must have at most {MAX_FRAME_LENGTH} characters"})
    try:
        return adapter.validate_json(payload)
    except ValidationError as error:
        # A location starts with the frame's type. The rejected input is never echoed.
        fields = {".".join(map(str, item["loc"][1:])) or "frame": item["type"] for item in error.errors()}
        raise InvalidInputError(fields) from error


def find_message_id(payload: str | bytes) -> UUID | None:
    try:
        return RecordCreate.model_validate_json(payload).id
    except ValidationError:
        return None


async def handle_payload(payload: str | bytes, client: SocketClient, context: SocketContext) -> None:
    try:
        await handle_frame(parse_frame(CLIENT_FRAME_ADAPTER, payload), client, context)
    except (UnauthenticatedError, MembershipRequiredError) as error:
        client.refuse(error)
    except ApiError as error:
        client.send(build_error_frame(error, message_id=find_message_id(payload)))


async def handle_frame(frame: ClientFrame, client: SocketClient, context: SocketContext) -> None:
    if isinstance(frame, PingFrame):
        client.send(PongFrame())
        return
    database = context.database
    member = await resolve_member(database, auth_session_id=client.auth_session_id, membership_id=client.membership_id)
    member.require_access(Area.MESSAGES)

    if isinstance(frame, JoinFrame):
        # A socket receives all of its member's threads, which keeps the inbox current, so joining only checks access.
        async with database.connect() as connection:
            await require_readable_thread(connection, member, thread_id=frame.thread_id)
    elif isinstance(frame, MarkReadFrame):
        async with database.begin() as session:
            await mark_read(session, member, message_id=frame.message_id, now=get_current_time())
    else:
        member.require_access(Area.MESSAGES, Level.EDIT)
        message, is_created = await send_message(database, context.push, member, thread_id=frame.thread_id, body=frame)
        # The hub delivers a new message to its sender too, in order with the thread's other messages.
        if not is_created:
            client.send(MessageFrame(message=message))
