"""The ways to obtain a token. Whether an account exists is revealed only to a caller with a valid code."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Database
from porchlight.errors import ConflictError, NotFoundError
from porchlight.models.accounts import User
from porchlight.schemas.sign_in import CodeSignIn, PasswordReset, PasswordSignIn, SignInRead, SignUp
from porchlight.services.accounts.auth_sessions import issue_token
from porchlight.services.accounts.credentials import authenticate_password, replace_password
from porchlight.services.accounts.email_codes import consume_code
from porchlight.services.accounts.passwords import hash_password
from porchlight.services.accounts.profile import get_user
from porchlight.settings import Settings


async def sign_up(session: AsyncSession, database: Database, settings: Settings, *, body: SignUp) -> SignInRead:
    await consume_code(session, database, settings, email=body.email, code=body.code)
    password_hash = await hash_password(body.password) if body.password else None
    statement = insert(User).values(email=body.email, display_name=body.display_name, password_hash=password_hash)
    user_id = await session.scalar(statement.on_conflict_do_nothing(index_elements=["email"]).returning(User.id))
    if user_id is None:
        raise ConflictError("account_exists", "email already has an account; code is still valid for signing in.")
    return await complete_sign_in(session, settings, user_id=user_id, device_name=body.device_name)


async def sign_in_with_code(
    session: AsyncSession, database: Database, settings: Settings, *, body: CodeSignIn
) -> SignInRead:
    user_id = await authenticate_code(session, database, settings, body=body)
    return await complete_sign_in(session, settings, user_id=user_id, device_name=body.device_name)


async def sign_in_with_password(
    session: AsyncSession, database: Database, settings: Settings, *, body: PasswordSignIn
) -> SignInRead:
    user = await authenticate_password(session, database, email=body.email, password=body.password)
    return await complete_sign_in(session, settings, user_id=user.id, device_name=body.device_name)


async def reset_password(
    session: AsyncSession, database: Database, settings: Settings, *, body: PasswordReset
) -> SignInRead:
    user_id = await authenticate_code(session, database, settings, body=body)
    await replace_password(session, user_id=user_id, password=body.password)
    return await complete_sign_in(session, settings, user_id=user_id, device_name=body.device_name)


async def authenticate_code(session: AsyncSession, database: Database, settings: Settings, *, body: CodeSignIn) -> UUID:
    await consume_code(session, database, settings, email=body.email, code=body.code)
    user_id = await session.scalar(select(User.id).where(User.email == body.email))
    if user_id is None:
        raise NotFoundError("email has no account; code is still valid for signing up.", code="account_not_found")
    return user_id


async def complete_sign_in(
    session: AsyncSession, settings: Settings, *, user_id: UUID, device_name: str | None
) -> SignInRead:
    token = await issue_token(session, settings, user_id=user_id, device_name=device_name)
    return SignInRead(token=token, user=await get_user(session, user_id=user_id))
