"""Generated families for the benchmarks."""

from collections import defaultdict
from dataclasses import dataclass
from random import Random
from typing import Any
from uuid import UUID

from sqlalchemy import insert, text

from dev.benchmark_data.family_rows import FamilyRows, FamilySize
from dev.demo.family import DEMO_PASSWORD
from porchlight.database import Database
from porchlight.models.base import Base
from porchlight.permissions import Member
from porchlight.services.accounts.auth_sessions import issue_token
from porchlight.services.accounts.passwords import hash_password
from porchlight.services.family.memberships import get_active_member
from porchlight.settings import Settings

SMALL_FAMILY_COUNT = 2000
SMALL = FamilySize(day_count=30, message_count=20, record_count=5, series_count=1)
ONE_YEAR = FamilySize(day_count=365, message_count=5000, record_count=500, series_count=10)
TEN_YEARS = FamilySize(day_count=3650, message_count=50_000, record_count=5000, series_count=100)


@dataclass(frozen=True)
class BenchmarkFamily:
    family_id: UUID
    owner_email: str
    owner_token: str
    coparent_token: str
    owner_id: str
    thread_id: str
    child_id: str


@dataclass(frozen=True)
class BenchmarkFamilies:
    one_year: BenchmarkFamily
    ten_years: BenchmarkFamily
    small: list[BenchmarkFamily]


async def seed_benchmark_families(database: Database, settings: Settings, *, seed: int) -> BenchmarkFamilies:
    sizes = [ONE_YEAR, TEN_YEARS, *[SMALL] * SMALL_FAMILY_COUNT]
    one_year, ten_years, *small = await seed_families(database, settings, sizes=sizes, seed=seed)
    return BenchmarkFamilies(one_year, ten_years, small)


async def seed_families(
    database: Database, settings: Settings, *, sizes: list[FamilySize], seed: int
) -> list[BenchmarkFamily]:
    random, password_hash = Random(seed), await hash_password(DEMO_PASSWORD)
    generated_families = [FamilyRows(random, size, password_hash=password_hash) for size in sizes]

    rows_by_table: defaultdict[str, list[dict[str, Any]]] = defaultdict(list)
    for family in generated_families:
        for model, row in family.generate_rows():
            rows_by_table[model.__tablename__].append(row)

    families = []
    async with database.begin() as session:
        for table in Base.metadata.sorted_tables:
            if rows := rows_by_table[table.name]:
                # Real families write at the same time, so one family's rows are not adjacent on disk.
                random.shuffle(rows)
                await session.execute(insert(table), rows)
        for family in generated_families:
            owner_id, coparent_id = family.parent_ids
            families.append(
                BenchmarkFamily(
                    family_id=family.family_id,
                    owner_email=f"{owner_id}@example.com",
                    owner_token=await issue_token(session, settings, user_id=owner_id),
                    coparent_token=await issue_token(session, settings, user_id=coparent_id),
                    owner_id=str(owner_id),
                    thread_id=str(family.thread_id),
                    child_id=str(family.child_ids[0]),
                )
            )
    async with database.connect() as connection:
        await connection.execute(text("VACUUM ANALYZE"))
    return families


async def load_owner(database: Database, family: BenchmarkFamily) -> Member:
    async with database.connect() as connection:
        return await get_active_member(connection, family_id=family.family_id, user_id=UUID(family.owner_id))
