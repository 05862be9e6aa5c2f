import asyncio
import json

import pytest
from websockets.exceptions import ConnectionClosed

RECEIVE_TIMEOUT_SECONDS = 10


class Socket:
    def __init__(self, connection):
        self.connection = connection

    async def send(self, frame_type, **fields):
        await self.connection.send(json.dumps({"type": frame_type, **fields}))

    async def receive(self, frame_type=None):
        """Return the next frame, or with `frame_type` the next one of that type."""
        return (await self.receive_through(lambda frame: frame_type in (None, frame["type"])))[-1]

    async def receive_through(self, is_last_frame):
        frames = []
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while not frames or not is_last_frame(frames[-1]):
                frames.append(json.loads(await self.connection.recv()))
        return frames

    async def wait_for_close_code(self):
        with pytest.raises(ConnectionClosed) as raised:
            await self.receive_through(lambda _frame: False)
        return raised.value.rcvd.code
