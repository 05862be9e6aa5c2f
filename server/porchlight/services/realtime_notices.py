"""What server processes tell each other through NOTIFY. A notice holds identifiers and no family content."""

from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.schemas.base import Schema

NOTICE_CHANNEL = "realtime_notices"


class RevocationNotice(Schema):
    type: Literal["revocation"] = "revocation"
    user_id: UUID


async def announce_revoked_tokens(session: AsyncSession, *, user_id: UUID) -> None:
    """When `session` commits, every process closes the user's sockets whose auth session no longer exists."""
    await session.execute(select(func.pg_notify(NOTICE_CHANNEL, RevocationNotice(user_id=user_id).model_dump_json())))
