"""What server processes tell each other through NOTIFY. PostgreSQL delivers notices at commit, in commit order."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Executor
from porchlight.permissions import Area, Audience
from porchlight.schemas.base import Schema
from porchlight.schemas.notifications import Alert

NOTICE_CHANNEL = "realtime_notices"

# Takes the JSON of a notice in the parameter `notice`.
NOTIFY = func.pg_notify(NOTICE_CHANNEL, bindparam("notice"))
NOTIFY_STATEMENT = select(NOTIFY)


class ChangeNotice(Schema):
    type: Literal["change"] = "change"
    family_id: UUID
    area: Area | None
    audience: Audience
    # The change also alters GET /family, which members without access to `area` read too.
    affects_family: bool = False


class MessageNotice(Schema):
    type: Literal["message"] = "message"
    family_id: UUID
    message_id: UUID


class ReadNotice(Schema):
    type: Literal["read"] = "read"
    family_id: UUID
    message_id: UUID
    user_id: UUID
    read_at: datetime


class AlertNotice(Schema):
    """The only notice with text in it."""

    type: Literal["alert"] = "alert"
    user_id: UUID
    alert: Alert


class RevocationNotice(Schema):
    type: Literal["revocation"] = "revocation"
    user_id: UUID


FamilyNotice = ChangeNotice | MessageNotice | ReadNotice
Notice = Annotated[FamilyNotice | AlertNotice | RevocationNotice, Field(discriminator="type")]


async def publish_notice(executor: Executor, notice: Notice) -> None:
    await executor.execute(NOTIFY_STATEMENT, {"notice": notice.model_dump_json()})


async def announce_revoked_tokens(session: AsyncSession, *, user_id: UUID) -> None:
    """When `session` commits, every process closes the user's sockets whose auth session no longer exists."""
    await publish_notice(session, RevocationNotice(user_id=user_id))
