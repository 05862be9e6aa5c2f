"""The caller's own profile."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Executor
from porchlight.models.accounts import User
from porchlight.models.audit import AuditAction
from porchlight.permissions import Caller
from porchlight.schemas.accounts import UserPatch, UserRead
from porchlight.services.history.audit import AuditSubject, append_audit_entry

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


async def update_user(session: AsyncSession, caller: Caller, *, body: UserPatch) -> UserRead:
    user = await session.get_one(User, caller.user_id)
    for name, value in body.model_dump(exclude_unset=True).items():
        setattr(user, name, value or None)
    if caller.member is not None and session.is_modified(user):
        # The entry holds no values, because the family's history outlives the membership and the account.
        subject = AuditSubject(
            family_id=caller.member.family_id, record_type="profile", record_id=user.id, label=None, area=None
        )
        await append_audit_entry(session, subject, actor_id=user.id, action=AuditAction.UPDATED)
    await session.flush()
    return await get_user(session, user_id=user.id)
