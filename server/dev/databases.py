"""Creates, drops and migrates databases on the server that DATABASE_URL names."""

import asyncio

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from dev.settings import SERVER_DIRECTORY
from porchlight.database import build_asyncpg_url


def connect_to_maintenance_database(database_url: str) -> AsyncConnection:
    url = build_asyncpg_url(database_url).set(database="postgres")
    return create_async_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect()


async def prepare_database(database_url: str, *, revision: str = "head") -> None:
    """Create the database if it is missing, then migrate it."""
    name = make_url(database_url).database or ""
    async with connect_to_maintenance_database(database_url) as connection:
        if not await connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            await connection.exec_driver_sql(f"CREATE DATABASE {connection.dialect.identifier_preparer.quote(name)}")
    config = Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})
    await asyncio.to_thread(command.upgrade, config, revision)


def build_test_database_url(database_url: str, *, suffix: str) -> str:
    """The name always differs from the one in `database_url`, so tests cannot drop development data."""
    url = make_url(database_url)
    return url.set(database=f"{url.database}_test_{suffix}").render_as_string(hide_password=False)


async def recreate_test_database(database_url: str, *, suffix: str, revision: str = "head") -> str:
    """Return the address of an empty, migrated database named `<database>_test_<suffix>`."""
    test_database_url = build_test_database_url(database_url, suffix=suffix)
    async with connect_to_maintenance_database(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(make_url(test_database_url).database or "")
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name}")
    await prepare_database(test_database_url, revision=revision)
    return test_database_url
