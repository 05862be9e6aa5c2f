"""Lists and signs out a user's devices."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import NotFoundError
from porchlight.models.accounts import AuthSession
from porchlight.permissions import Caller
from porchlight.schemas.accounts import AuthSessionRead
from porchlight.schemas.base import Page, PageRequest
from porchlight.services.accounts.auth_sessions import IDLE_TIMEOUT
from porchlight.services.pagination import Paginator
from porchlight.services.realtime_notices import announce_revoked_tokens

DEVICES_QUERY = select(AuthSession.__table__, (AuthSession.id == bindparam("current_id")).label("is_current")).where(
    AuthSession.user_id == bindparam("user_id"), AuthSession.last_used_at >= bindparam("idle_cutoff")
)
DEVICES_PAGINATOR = Paginator(DEVICES_QUERY, AuthSessionRead, sort_keys=("created_at", "id"), descending=True)


async def list_devices(connection: AsyncConnection, caller: Caller, *, page: PageRequest) -> Page[AuthSessionRead]:
    parameters = {
        "user_id": caller.user_id,
        "current_id": caller.auth_session_id,
        "idle_cutoff": get_current_time() - IDLE_TIMEOUT,
    }
    return await DEVICES_PAGINATOR.fetch_page(connection, page, parameters)


async def revoke_token(session: AsyncSession, *, user_id: UUID, auth_session_id: UUID) -> None:
    statement = delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id == auth_session_id)
    if await session.scalar(statement.returning(AuthSession.id)) is None:
        raise NotFoundError(f"Session {auth_session_id} does not exist.")
    await announce_revoked_tokens(session, user_id=user_id)


async def revoke_tokens(session: AsyncSession, *, user_id: UUID, kept_auth_session_id: UUID | None = None) -> None:
    await session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id.is_distinct_from(kept_auth_session_id))
    )
    await announce_revoked_tokens(session, user_id=user_id)


async def purge_expired_tokens(session: AsyncSession) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.last_used_at < get_current_time() - IDLE_TIMEOUT))
