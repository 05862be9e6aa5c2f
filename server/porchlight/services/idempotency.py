from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.errors import WriteAlreadyAppliedError
from porchlight.models.idempotency import IdempotencyKey

INSERT_KEY = (
    insert(IdempotencyKey)
    .values(membership_id=bindparam("membership_id"), key=bindparam("key"))
    .on_conflict_do_nothing()
    .returning(IdempotencyKey.key)
)


async def store_idempotency_key(session: AsyncSession, *, membership_id: UUID, key: str) -> None:
    """Store `key` in the write's transaction. A concurrent duplicate waits here until the first one ends."""
    connection = await session.connection()
    if await connection.scalar(INSERT_KEY, {"membership_id": membership_id, "key": key}) is None:
        raise WriteAlreadyAppliedError
