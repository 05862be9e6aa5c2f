"""Each `rows_<revision>.jsonl` holds a family as that released revision stored it, one `[table, row]` a line."""

import json
from pathlib import Path

import pytest
from sqlalchemy import text

from dev.databases import prepare_database, recreate_test_database
from dev.settings import DevSettings
from porchlight.application import create_app
from porchlight.database import Database
from tests.support.records import list_items
from tests.support.users import UserFactory

ROW_FILES = sorted(Path(__file__).parent.glob("rows_*.jsonl"))


@pytest.fixture(scope="module", params=ROW_FILES, ids=lambda path: path.stem)
def row_file(request):
    return request.param


@pytest.fixture(scope="module")
def stored_rows(row_file):
    return [json.loads(line) for line in row_file.read_text().splitlines()]


@pytest.fixture(scope="module")
async def upgraded_database(row_file, stored_rows, worker_id):
    revision = row_file.stem.removeprefix("rows_")
    url = await recreate_test_database(DevSettings().database_url, suffix=f"{worker_id}_upgrade", revision=revision)
    database = Database(url)
    async with database.begin() as session:
        for table, row in stored_rows:
            columns = ", ".join(f'"{name}"' for name in row)
            values = f"SELECT {columns} FROM json_populate_record(NULL::{table}, :row)"
            await session.execute(text(f"INSERT INTO {table} ({columns}) {values}"), {"row": json.dumps(row)})
    await prepare_database(url)
    yield database
    await database.close()


async def test_upgrade_keeps_every_stored_value(upgraded_database, stored_rows):
    async with upgraded_database.connect() as connection:
        for table, row in stored_rows:
            typed_row = f"to_jsonb(json_populate_record(NULL::{table}, :row))"
            stored_values = f"(SELECT jsonb_object_agg(key, {typed_row} -> key) FROM json_object_keys(:row) AS key)"
            query = text(f"SELECT count(*) FROM {table} WHERE to_jsonb({table}) @> {stored_values}")

            assert await connection.scalar(query, {"row": json.dumps(row)}) == 1, (table, row)


async def test_records_from_before_the_upgrade_are_searchable(upgraded_database, stored_rows, settings, gateways):
    [owner_id] = [row["owner_id"] for table, row in stored_rows if table == "families"]
    owner_client = await UserFactory(create_app(settings, upgraded_database, gateways)).sign_in(owner_id)

    results = await list_items(owner_client, "/search", query="crepes")

    expected_types = {"message", "timeline_entry", "event", "document", "contact", "expense"}
    assert {result["recordType"] for result in results} == expected_types
