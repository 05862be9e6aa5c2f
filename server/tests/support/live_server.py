"""Fixtures for tests that need a real socket."""

import asyncio
import socket
from contextlib import AsyncExitStack
from dataclasses import replace

import pytest
import uvicorn
from websockets.asyncio.client import connect

from porchlight.application import create_app
from porchlight.database import Database
from porchlight.gateways.push import InAppPushGateway
from porchlight.routes.socket import provide_socket_context
from tests.support.sockets import Socket


@pytest.fixture(scope="module")
async def live_app(settings, gateways):
    """A second app on the same database, with the real push gateway and without scheduled jobs."""
    database = Database(settings.database_url)
    app = create_app(settings, database, replace(gateways, push=InAppPushGateway(database)))
    async with provide_socket_context(app):
        yield app
    await database.close()


@pytest.fixture(scope="module")
async def live_port(live_app):
    server = uvicorn.Server(uvicorn.Config(live_app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        yield listener.getsockname()[1]
        server.should_exit = True
        await task


@pytest.fixture
async def open_socket(live_port):
    """`await open_socket(client)` returns an authenticated Socket, and `await open_socket()` a new connection."""
    async with AsyncExitStack() as stack:

        async def open_socket(client=None, *, port=live_port):
            connection = connect(f"ws://127.0.0.1:{port}/ws", proxy=None, open_timeout=60, max_queue=None)
            opened_socket = Socket(await stack.enter_async_context(connection))
            if client is not None:
                await opened_socket.send("auth", token=client.token)
                assert await opened_socket.receive() == {"type": "ready"}
            return opened_socket

        yield open_socket
