"""Saves a family's rows at one instant, and later runs the export's ordinary queries against that copy."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import ColumnElement, Table, func, insert, literal, select, text, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.base import Base
from porchlight.models.family import Membership
from porchlight.models.messages import Thread
from porchlight.models.privacy import SNAPSHOT_ROWS, PendingExport
from porchlight.services.export.tables import ACCOUNT_MODELS


def build_row_conditions(export: PendingExport) -> dict[Table, ColumnElement[bool]]:
    """Return the condition for the snapshot's rows, by table. Read permissions apply later, when they are queried."""
    tables = Base.metadata.tables
    families = tables["families"]
    memberships = select(Membership).where(Membership.family_id == export.family_id).subquery()
    thread_ids = select(Thread.id).where(Thread.family_id == export.family_id)
    conditions = {
        table: table.c.family_id == export.family_id
        for table in tables.values()
        if any(key.references(families) for key in table.foreign_keys)
    }
    for column in (tables[model.__tablename__].c.user_id for model in ACCOUNT_MODELS):
        conditions[column.table] = column == export.user_id
    for column, values in (
        (families.c.id, [export.family_id]),
        (tables["users"].c.id, select(memberships.c.user_id)),
        (tables["guardian_permissions"].c.membership_id, select(memberships.c.id)),
        (tables["read_positions"].c.thread_id, thread_ids),
    ):
        conditions[column.table] = column.in_(values)
    return conditions


async def save_snapshot(session: AsyncSession, export: PendingExport) -> None:
    """A single statement reads every table at the same instant, also under READ COMMITTED."""
    queries = [
        select(literal(export.id), literal(table.name), func.to_json(table.table_valued())).where(condition)
        for table, condition in build_row_conditions(export).items()
    ]
    await session.execute(insert(SNAPSHOT_ROWS).from_select(SNAPSHOT_ROWS.columns.keys(), union_all(*queries)))


@asynccontextmanager
async def open_snapshot(session: AsyncSession, export: PendingExport) -> AsyncIterator[None]:
    """Within the block, the statements of `session` address temporary tables that hold the snapshot's rows.

    A statement on a table that the snapshot lacks fails; it never reads the current rows.
    """
    for table in build_row_conditions(export):
        await create_temporary_table(session, table, export)
    connection = await session.connection()
    await connection.execution_options(schema_translate_map={None: "pg_temp"})
    try:
        yield
    finally:
        await connection.execution_options(schema_translate_map=None)


async def create_temporary_table(session: AsyncSession, table: Table, export: PendingExport) -> None:
    statement = text(
        f"CREATE TEMPORARY TABLE {table.name} ON COMMIT DROP AS "
        f"SELECT saved.* FROM {SNAPSHOT_ROWS.name}, json_populate_record(NULL::{table.name}, content) AS saved "
        f"WHERE {SNAPSHOT_ROWS.c.export_id} = :export_id AND {SNAPSHOT_ROWS.c.table_name} = :table_name"
    )
    await session.execute(statement, {"export_id": export.id, "table_name": table.name})
    key_names = ", ".join(column.name for column in table.primary_key)
    await session.execute(text(f"ALTER TABLE pg_temp.{table.name} ADD PRIMARY KEY ({key_names})"))
    # Autovacuum does not analyze temporary tables.
    await session.execute(text(f"ANALYZE pg_temp.{table.name}"))
