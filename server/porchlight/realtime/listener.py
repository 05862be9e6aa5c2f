"""Keeps this process's one LISTEN connection open."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import asyncpg
import structlog
from pydantic import TypeAdapter

from porchlight.database import Database
from porchlight.realtime.hub import SocketHub
from porchlight.services.realtime_notices import NOTICE_CHANNEL, Notice

APPLICATION_NAME = "porchlight_listener"
RECONNECT_DELAY_SECONDS = 0.5
# A connection that the network drops silently is detected by a query that times out.
PROBE_INTERVAL_SECONDS = 15
CONNECTION_TIMEOUT_SECONDS = 5

NOTICE_ADAPTER: TypeAdapter[Notice] = TypeAdapter(Notice)

logger = structlog.get_logger()


@asynccontextmanager
async def run_hub(database: Database) -> AsyncIterator[SocketHub]:
    hub = SocketHub(database)
    dsn = database.url.set(drivername="postgresql").render_as_string(hide_password=False)
    task = asyncio.create_task(listen_forever(dsn, hub))
    try:
        yield hub
    finally:
        task.cancel()
        await asyncio.gather(task, return_exceptions=True)


async def listen_forever(dsn: str, hub: SocketHub) -> None:
    while True:
        try:
            await listen_until_disconnected(dsn, hub)
        except Exception as error:
            logger.warning("listen_connection_failed", error=repr(error))
        hub.suspend()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def listen_until_disconnected(dsn: str, hub: SocketHub) -> None:
    def dispatch_payload(_connection: object, _process_id: int, _channel: str, payload: str) -> None:
        hub.dispatch(NOTICE_ADAPTER.validate_json(payload))

    connection = await asyncpg.connect(
        dsn,
        timeout=CONNECTION_TIMEOUT_SECONDS,
        command_timeout=CONNECTION_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    try:
        is_terminated = asyncio.Event()
        connection.add_termination_listener(lambda _connection: is_terminated.set())
        await connection.add_listener(NOTICE_CHANNEL, dispatch_payload)
        hub.is_listening.set()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(is_terminated.wait(), PROBE_INTERVAL_SECONDS)
            # Raises on a terminated connection.
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()
