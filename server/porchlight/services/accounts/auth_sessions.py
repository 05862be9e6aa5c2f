"""Issues bearer tokens and resolves them to callers."""

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import UnauthenticatedError, WriteAlreadyAppliedError
from porchlight.models.accounts import AuthSession
from porchlight.models.family import Family, Membership
from porchlight.models.idempotency import IdempotencyKey
from porchlight.permissions import Caller
from porchlight.services.family.members import IS_ACTIVE, MEMBER_COLUMNS, build_member
from porchlight.settings import Settings

TOKEN_ALGORITHM = "HS256"
IDLE_TIMEOUT = timedelta(days=90)
# `last_used_at` is written at most this often, so that a read is one statement.
LAST_USED_RESOLUTION = timedelta(hours=1)

CALLER_QUERY = (
    select(
        AuthSession.user_id.label("caller_id"),
        AuthSession.last_used_at,
        exists()
        .where(IdempotencyKey.membership_id == Membership.id, IdempotencyKey.key == bindparam("idempotency_key"))
        .label("is_already_applied"),
        *MEMBER_COLUMNS,
    )
    .select_from(AuthSession)
    .outerjoin(Membership, (Membership.user_id == AuthSession.user_id) & IS_ACTIVE)
    .outerjoin(Family, Family.id == Membership.family_id)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


async def issue_token(
    session: AsyncSession, settings: Settings, *, user_id: UUID, device_name: str | None = None
) -> str:
    auth_session = AuthSession(user_id=user_id, device_name=device_name, last_used_at=get_current_time())
    session.add(auth_session)
    await session.flush()
    return jwt.encode({"sid": str(auth_session.id)}, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_auth_session_id(settings: Settings, token: str) -> UUID:
    return verify_token(token, settings.secret_key.get_secret_value())


# Only the signature check is cached. Expiry, revocation and permissions are read on every request.
@lru_cache(maxsize=10_000)
def verify_token(token: str, secret_key: str) -> UUID:
    try:
        claims = jwt.decode(token, secret_key, [TOKEN_ALGORITHM], {"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The bearer token is missing or its signature is invalid.") from error
    return UUID(claims["sid"])


async def resolve_caller(
    connection: AsyncConnection, *, auth_session_id: UUID, idempotency_key: str | None = None
) -> Caller:
    """Load the session, the membership and its permissions in one query.

    A stored `idempotency_key` raises WriteAlreadyAppliedError here, before any permission check, because the
    retry of a committed write must succeed even if the caller has since lost the permission.
    """
    parameters = {"auth_session_id": auth_session_id, "idempotency_key": idempotency_key}
    row = (await connection.execute(CALLER_QUERY, parameters)).first()
    now = get_current_time()
    if row is None or now - row.last_used_at > IDLE_TIMEOUT:
        raise UnauthenticatedError("The bearer token is expired or revoked.")
    if now - row.last_used_at > LAST_USED_RESOLUTION:
        await connection.execute(update(AuthSession).where(AuthSession.id == auth_session_id).values(last_used_at=now))
    if row.is_already_applied:
        raise WriteAlreadyAppliedError
    member = build_member(row) if row.membership_id else None
    return Caller(row.caller_id, auth_session_id, member, idempotency_key)
