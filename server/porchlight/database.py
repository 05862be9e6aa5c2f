"""Connection pools and transactions."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from functools import partial

import structlog
from pydantic_core import from_json, to_json
from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession, async_sessionmaker, create_async_engine

from porchlight.database_outages import handle_outages

READ_POOL_SIZE = 20
WRITE_POOL_SIZE = 10
# In seconds. Without these, a request waits indefinitely when the network drops packets.
CONNECTION_TIMEOUTS = {"timeout": 5, "command_timeout": 60}
# JIT compilation adds about 50 ms to a statement, more than it saves on one family's rows.
SERVER_SETTINGS = {"jit": "off"}
AFTER_COMMIT_CALLBACKS = "after_commit_callbacks"

# For queries that both reads and writes run.
Executor = AsyncConnection | AsyncSession
CommitListener = Callable[[AsyncSession], Awaitable[None]]

logger = structlog.get_logger()


def build_asyncpg_url(database_url: str) -> URL:
    url = make_url(database_url)
    # SQLAlchemy passes the query as keyword arguments, and asyncpg's name for libpq's `sslmode` is `ssl`.
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


class Database:
    """Reads and writes use separate pools, so transactions that wait for row locks never delay a read."""

    def __init__(self, database_url: str) -> None:
        self.url = make_url(database_url)
        engine_url = build_asyncpg_url(database_url)
        connect_arguments = {**CONNECTION_TIMEOUTS, "server_settings": SERVER_SETTINGS}
        self._read_engine = create_async_engine(
            engine_url,
            pool_size=READ_POOL_SIZE,
            max_overflow=0,
            hide_parameters=True,
            connect_args=connect_arguments,
            isolation_level="AUTOCOMMIT",
            pool_reset_on_return=None,
            json_deserializer=from_json,
        )
        self._write_engine = create_async_engine(
            engine_url,
            pool_size=WRITE_POOL_SIZE,
            max_overflow=0,
            hide_parameters=True,
            connect_args=connect_arguments,
            json_serializer=lambda value: to_json(value).decode(),
        )
        handle_outages(self._read_engine)
        handle_outages(self._write_engine)
        self._create_session = async_sessionmaker(self._write_engine, expire_on_commit=False)
        self._autocommit_write_engine = self._write_engine.execution_options(isolation_level="AUTOCOMMIT")
        self._commit_listeners: list[CommitListener] = []

    def add_commit_listener(self, listener: CommitListener) -> None:
        """Call `listener` with each session of `begin` after its commit. A failure is logged."""
        self._commit_listeners.append(listener)

    def connect(self) -> AsyncConnection:
        """Return an autocommit connection, which `async with` or `await` opens."""
        return self._read_engine.connect()

    def connect_for_write(self) -> AsyncConnection:
        """Return an autocommit connection of the write pool, for a write that is a single statement."""
        return self._autocommit_write_engine.connect()

    @asynccontextmanager
    async def begin(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits on normal exit and rolls back on an exception."""
        async with self._create_session() as session:
            yield session
            await session.commit()
        listener_calls = [partial(listener, session) for listener in self._commit_listeners]
        for callback in [*session.info.get(AFTER_COMMIT_CALLBACKS, []), *listener_calls]:
            try:
                await callback()
            except Exception:
                logger.exception("after_commit_callback_failed")

    async def close(self) -> None:
        await self._read_engine.dispose()
        await self._write_engine.dispose()


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[None]]) -> None:
    """Defer `callback` until `session` commits. Its failure is logged and does not fail the committed write."""
    session.info.setdefault(AFTER_COMMIT_CALLBACKS, []).append(callback)
