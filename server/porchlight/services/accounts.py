"""The caller's own profile."""

from uuid import UUID

from sqlalchemy import bindparam, select

from porchlight.database import Executor
from porchlight.models.accounts import User
from porchlight.schemas.accounts import UserRead

USER_QUERY = select(
    User.id,
    User.email,
    User.display_name,
    User.phone,
    User.password_hash.is_not(None).label("has_password"),
    User.created_at,
).where(User.id == bindparam("user_id"))


async def get_user(executor: Executor, *, user_id: UUID) -> UserRead:
    return UserRead.model_validate((await executor.execute(USER_QUERY, {"user_id": user_id})).one())
