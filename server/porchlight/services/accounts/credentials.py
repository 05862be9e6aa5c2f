"""Checks and replaces an account's credentials."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Database
from porchlight.errors import BadRequestError, InvalidInputError
from porchlight.models.accounts import User
from porchlight.permissions import Caller
from porchlight.schemas.accounts import IdentityProof, PasswordUpdate
from porchlight.services.accounts.devices import revoke_tokens
from porchlight.services.accounts.email_codes import consume_code
from porchlight.services.accounts.passwords import hash_password, verify_password
from porchlight.services.accounts.profile import get_user
from porchlight.services.accounts.rate_limits import RateLimit, limit_failures
from porchlight.settings import Settings

PASSWORD_FAILURE_LIMIT = RateLimit("password_failure", max_attempts=10)


async def authenticate_password(session: AsyncSession, database: Database, *, email: str, password: str) -> User:
    """Return the locked user, or raise `invalid_credentials`. No connection is held while the hash is computed."""
    async with limit_failures(database, PASSWORD_FAILURE_LIMIT, subject=email):
        async with database.connect() as connection:
            password_hash = await connection.scalar(select(User.password_hash).where(User.email == email))
        if password_hash is None:
            # The same work as a verification, so the response time does not reveal whether the account exists.
            await hash_password(password)
        elif await verify_password(password, password_hash):
            # Matching the hash again refuses a password that was replaced during the verification.
            query = select(User).where(User.email == email, User.password_hash == password_hash)
            if user := await session.scalar(query.with_for_update(key_share=True)):
                return user
        raise BadRequestError("invalid_credentials", "email or password is incorrect.")


async def confirm_identity(
    session: AsyncSession, database: Database, settings: Settings, *, user_id: UUID, proof: IdentityProof
) -> None:
    """Require the user's password or a fresh code. Failures count towards the same limits as signing in."""
    async with database.connect() as connection:
        email = (await get_user(connection, user_id=user_id)).email
    if proof.code is not None:
        await consume_code(session, database, settings, email=email, code=proof.code)
    elif proof.current_password is not None:
        await authenticate_password(session, database, email=email, password=proof.current_password)
    else:
        raise InvalidInputError({"currentPassword": "is required unless code is given"})


async def replace_password(
    session: AsyncSession, *, user_id: UUID, password: str, kept_auth_session_id: UUID | None = None
) -> None:
    password_hash = await hash_password(password)
    user = await session.get_one(User, user_id, with_for_update={"key_share": True})
    user.password_hash = password_hash
    await revoke_tokens(session, user_id=user_id, kept_auth_session_id=kept_auth_session_id)


async def change_password(
    session: AsyncSession, database: Database, settings: Settings, caller: Caller, *, body: PasswordUpdate
) -> None:
    await confirm_identity(session, database, settings, user_id=caller.user_id, proof=body)
    await replace_password(
        session, user_id=caller.user_id, password=body.password, kept_auth_session_id=caller.auth_session_id
    )
