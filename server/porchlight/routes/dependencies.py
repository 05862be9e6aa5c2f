"""Request-scoped resources. With scope "function", a transaction commits before the response starts."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.database import Database
from porchlight.gateways import Gateways
from porchlight.routes.access import CurrentCaller
from porchlight.schemas.base import PageRequest
from porchlight.services.idempotency import store_idempotency_key
from porchlight.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_gateways(connection: HTTPConnection) -> Gateways:
    gateways: Gateways = connection.app.state.gateways
    return gateways


async def open_read_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    # `async with` would close it in a new task, which costs 5% of a list request.
    connection = request.state.read_connection = await request.app.state.database.connect()
    try:
        yield connection
    finally:
        await connection.close()


async def open_anonymous_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.database.begin() as session:
        yield session


async def open_write_session(request: Request, caller: CurrentCaller) -> AsyncIterator[AsyncSession]:
    async with request.app.state.database.begin() as session:
        if caller.member is not None and caller.idempotency_key is not None:
            await store_idempotency_key(session, membership_id=caller.member.membership_id, key=caller.idempotency_key)
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDatabase = Annotated[Database, Depends(get_database)]
AppGateways = Annotated[Gateways, Depends(get_gateways)]
# Declare it before the caller or member, so that authentication shares it instead of taking a second connection.
ReadConnection = Annotated[AsyncConnection, Depends(open_read_connection, scope="function")]
WriteSession = Annotated[AsyncSession, Depends(open_write_session, scope="function")]
AnonymousWriteSession = Annotated[AsyncSession, Depends(open_anonymous_session, scope="function")]
PageParameters = Annotated[PageRequest, Query()]
