import asyncio
from collections import deque
from contextlib import suppress
from enum import IntEnum
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect

from porchlight.errors import ApiError
from porchlight.permissions import Member
from porchlight.schemas.frames import ErrorFrame, ServerFrame

MAX_QUEUED_FRAMES = 256


class CloseCode(IntEnum):
    """Codes from 4000 are 4000 plus the HTTP status of the same refusal."""

    TRY_AGAIN_LATER = 1013
    UNAUTHENTICATED = 4401
    MEMBERSHIP_REQUIRED = 4403


CLOSE_CODE_BY_STATUS = {401: CloseCode.UNAUTHENTICATED, 403: CloseCode.MEMBERSHIP_REQUIRED}


def get_close_code(error: ApiError) -> CloseCode:
    return CLOSE_CODE_BY_STATUS.get(error.status_code, CloseCode.TRY_AGAIN_LATER)


def serialize_frame(frame: ServerFrame) -> str:
    return frame.model_dump_json(by_alias=True)


def build_error_frame(error: ApiError, *, message_id: UUID | None = None) -> ErrorFrame:
    return ErrorFrame(id=message_id, code=error.code, status=error.status_code, detail=error.detail)


class SocketClient:
    """An authenticated socket. Its methods never wait, so a slow peer delays nobody else.

    It holds identifiers and no permissions: every delivery and every received frame loads them again.
    """

    def __init__(self, websocket: WebSocket, *, auth_session_id: UUID, member: Member) -> None:
        self.auth_session_id = auth_session_id
        self.user_id = member.user_id
        self.family_id = member.family_id
        self.membership_id = member.membership_id
        self._websocket = websocket
        self._queued_frames: deque[str] = deque()
        self._close_code: CloseCode | None = None
        # Exists only while there is something to write, which keeps an idle socket small.
        self._writer: asyncio.Task[None] | None = None

    def send(self, frame: ServerFrame) -> None:
        if self._close_code is not None:
            return
        if len(self._queued_frames) >= MAX_QUEUED_FRAMES:
            # The app fetches what it missed after it reconnects.
            self._queued_frames.clear()
            self.close(CloseCode.TRY_AGAIN_LATER)
            return
        self._queued_frames.append(serialize_frame(frame))
        self._start_writer()

    def close(self, code: CloseCode) -> None:
        """Close after the queued frames."""
        if self._close_code is None:
            self._close_code = code
            self._start_writer()

    def refuse(self, error: ApiError) -> None:
        """Report an UnauthenticatedError or MembershipRequiredError and close."""
        self.send(build_error_frame(error))
        self.close(get_close_code(error))

    def _start_writer(self) -> None:
        if self._writer is None:
            self._writer = asyncio.create_task(self._write_frames())

    async def _write_frames(self) -> None:
        # Starlette raises RuntimeError for a write after the peer has closed.
        with suppress(WebSocketDisconnect, RuntimeError):
            while self._queued_frames:
                await self._websocket.send_text(self._queued_frames.popleft())
            if self._close_code is not None:
                await self._websocket.close(self._close_code)
        self._writer = None
