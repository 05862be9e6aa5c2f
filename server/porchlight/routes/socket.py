from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from porchlight.realtime.listener import run_hub
from porchlight.realtime.session import SocketContext, serve_socket


@asynccontextmanager
async def provide_socket_context(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    async with run_hub(state.database) as hub:
        state.socket_context = SocketContext(state.settings, state.database, state.gateways.push, hub)
        yield


router = APIRouter(lifespan=provide_socket_context)


@router.websocket("/ws")
async def open_socket(websocket: WebSocket) -> None:
    await serve_socket(websocket, websocket.app.state.socket_context)
