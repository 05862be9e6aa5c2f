import asyncio
from types import SimpleNamespace
from uuid import uuid4

from porchlight.realtime.client import MAX_QUEUED_FRAMES, CloseCode, SocketClient
from porchlight.schemas.frames import PongFrame


class BlockedWebSocket:
    """A peer that accepts no frame until `is_readable` is set."""

    def __init__(self):
        self.is_readable = asyncio.Event()
        self.close_code = asyncio.get_running_loop().create_future()

    async def send_text(self, _text):
        await self.is_readable.wait()

    async def close(self, code):
        self.close_code.set_result(code)


async def test_slow_peer_is_closed_and_never_blocks_the_sender():
    websocket = BlockedWebSocket()
    member = SimpleNamespace(user_id=uuid4(), family_id=uuid4(), membership_id=uuid4())
    client = SocketClient(websocket, auth_session_id=uuid4(), member=member)

    for _ in range(MAX_QUEUED_FRAMES * 2):
        client.send(PongFrame())
        await asyncio.sleep(0)
    websocket.is_readable.set()

    assert await asyncio.wait_for(websocket.close_code, 10) == CloseCode.TRY_AGAIN_LATER
