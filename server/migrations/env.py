"""Alembic environment. The address comes from the `database_url` attribute, else from DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from porchlight.database import build_asyncpg_url
from porchlight.models.base import Base
from porchlight.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    async with create_async_engine(build_asyncpg_url(database_url), poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate(context.config.attributes.get("database_url") or DatabaseSettings().database_url))
