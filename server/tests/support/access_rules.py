"""The rules in access_rules/*.toml, whose keys test_access_matrix.py describes."""

import tomllib
from pathlib import Path

from sqlalchemy import select

from porchlight.models.base import Base

RULES = {
    operation: rule
    for path in sorted((Path(__file__).parents[1] / "access_rules").glob("*.toml"))
    for operation, rule in tomllib.loads(path.read_text()).items()
}


async def list_family_values(database, family_id, qualified_column):
    table_name, column_name = qualified_column.split(".")
    table = Base.metadata.tables[table_name]
    async with database.connect() as connection:
        values = await connection.scalars(select(table.c[column_name]).where(table.c.family_id == family_id))
        return [str(value) for value in values]
