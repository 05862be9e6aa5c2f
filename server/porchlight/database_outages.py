"""Reports a PostgreSQL outage or deadlock as a retryable error, and drops the pooled connections that it closed."""

from typing import Any

from sqlalchemy import Dialect, ExceptionContext, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

from porchlight.errors import ServiceUnavailableError

# Connection exception, insufficient resources and operator intervention (which includes a shutdown).
OUTAGE_SQLSTATE_CLASSES = ("08", "53", "57")
DEADLOCK_SQLSTATE = "40P01"


class DatabaseUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("database_unavailable", "PostgreSQL is unreachable or overloaded.")


def handle_outages(engine: AsyncEngine) -> None:
    event.listen(engine.sync_engine, "do_connect", open_connection)
    event.listen(engine.sync_engine.pool, "checkout", discard_closed_connection)
    event.listen(engine.sync_engine.pool, "invalidate", abort_connection)
    event.listen(engine.sync_engine, "handle_error", translate_outage)


def open_connection(
    dialect: Dialect, _entry: ConnectionPoolEntry, arguments: list[Any], parameters: dict[str, Any]
) -> DBAPIConnection:
    try:
        return dialect.connect(*arguments, **parameters)
    except (OSError, dialect.loaded_dbapi.Error) as error:
        raise DatabaseUnavailableError from error


def discard_closed_connection(
    _connection: DBAPIConnection, _entry: ConnectionPoolEntry, proxy: PoolProxiedConnection
) -> None:
    """The pool replaces the connection. Unlike `pool_pre_ping`, this check costs no round trip."""
    if proxy.driver_connection is not None and proxy.driver_connection.is_closed():
        raise DisconnectionError


def abort_connection(_connection: DBAPIConnection, entry: ConnectionPoolEntry, _error: BaseException | None) -> None:
    """After a statement timeout, asyncpg's graceful close waits for the unresponsive server indefinitely."""
    if entry.driver_connection is not None:
        entry.driver_connection.terminate()


def translate_outage(context: ExceptionContext) -> None:
    error = context.original_exception
    # Task cancellation also counts as a disconnect, and must propagate unchanged.
    if not isinstance(error, Exception):
        return
    sqlstate = getattr(error, "sqlstate", None) or ""
    if sqlstate == DEADLOCK_SQLSTATE:
        # A family's deletion cascades to rows in an order that no concurrent write can follow.
        raise ServiceUnavailableError("transaction_conflict", "PostgreSQL rolled the transaction back in a deadlock.")
    if context.is_disconnect or isinstance(error, OSError) or sqlstate.startswith(OUTAGE_SQLSTATE_CLASSES):
        # SQLAlchemy documents this assignment as the way to invalidate the pool.
        context.is_disconnect = True  # type: ignore[misc]
        raise DatabaseUnavailableError
