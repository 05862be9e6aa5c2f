"""Adds one generated family to a running test server and prints its owner's session as JSON.

Usage: python -m dev.benchmark_data PORT one_year|ten_years
"""

import asyncio
import json
import sys

from dev.benchmark_data import ONE_YEAR, TEN_YEARS, seed_families
from dev.databases import build_test_database_url
from dev.settings import DevSettings
from porchlight.database import Database

SIZES = {"one_year": ONE_YEAR, "ten_years": TEN_YEARS}


async def add_family(port: str, size_name: str) -> None:
    settings, size = DevSettings(), SIZES[size_name]
    database = Database(build_test_database_url(settings.database_url, suffix=f"port_{port}"))
    [family] = await seed_families(database, settings, sizes=[size], seed=size.day_count)
    await database.close()
    print(json.dumps({"userId": family.owner_id, "token": family.owner_token}))


if __name__ == "__main__":
    asyncio.run(add_family(*sys.argv[1:]))
