"""Turns outages and conflicts with concurrent transactions into API errors, and drops closed pooled connections."""

from typing import Any

from asyncpg import DeadlockDetectedError, ForeignKeyViolationError
from sqlalchemy import Dialect, ExceptionContext, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

from porchlight.errors import MembershipRequiredError, NotFoundError, ServiceUnavailableError

# Connection exception, insufficient resources and operator intervention (which includes a shutdown).
OUTAGE_SQLSTATE_CLASSES = ("08", "53", "57")


class DatabaseUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("database_unavailable", "PostgreSQL is unreachable or overloaded.")


def handle_outages(engine: AsyncEngine) -> None:
    event.listen(engine.sync_engine, "do_connect", open_connection)
    event.listen(engine.sync_engine.pool, "checkout", discard_closed_connection)
    event.listen(engine.sync_engine.pool, "invalidate", abort_connection)
    event.listen(engine.sync_engine, "handle_error", translate_outage)
    event.listen(engine.sync_engine, "handle_error", translate_conflict)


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
    if context.is_disconnect or isinstance(error, OSError) or sqlstate.startswith(OUTAGE_SQLSTATE_CLASSES):
        # SQLAlchemy documents this assignment as the way to invalidate the pool.
        context.is_disconnect = True  # type: ignore[misc]
        raise DatabaseUnavailableError


def translate_conflict(context: ExceptionContext) -> None:
    # The cause is asyncpg's exception, which has the details of the failure.
    match context.original_exception.__cause__:
        case DeadlockDetectedError():
            # A family's deletion cascades to rows in an order that no concurrent write can follow.
            raise ServiceUnavailableError(
                "transaction_conflict", "PostgreSQL rolled the transaction back in a deadlock."
            )
        # Services validate every reference before they store it, so its row was deleted in between.
        case ForeignKeyViolationError(constraint_name=name) if name.endswith(("_family_id", "_membership_id")):
            raise MembershipRequiredError("The caller's family was deleted during the request.")
        case ForeignKeyViolationError(constraint_name=name):
            raise NotFoundError(f"The row that {name} references was deleted during the request.")
