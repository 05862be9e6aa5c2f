"""What joining, leaving and changing permissions have in common."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Executor
from porchlight.errors import ConflictError, NotFoundError
from porchlight.models.family import Membership
from porchlight.permissions import Audience, Member, Role
from porchlight.services.family.members import list_active_members
from porchlight.services.history.audit import AuditSubject

MAX_GUARDIANS = 4


async def get_active_member(executor: Executor, *, family_id: UUID, user_id: UUID) -> Member:
    for member in await list_active_members(executor, family_id=family_id):
        if member.user_id == user_id:
            return member
    raise NotFoundError(f"User {user_id} is not an active member of this family.")


async def has_other_members(executor: Executor, member: Member) -> bool:
    members = await list_active_members(executor, family_id=member.family_id)
    return any(other.user_id != member.user_id for other in members)


async def require_role_below_limit(session: AsyncSession, *, family_id: UUID, role: Role) -> None:
    """`session` must hold the family's lock."""
    member_count = sum(member.role is role for member in await list_active_members(session, family_id=family_id))
    if role is Role.COPARENT and member_count > 0:
        raise ConflictError("coparent_exists", "The family has an active co-parent.")
    if role is Role.GUARDIAN and member_count >= MAX_GUARDIANS:
        raise ConflictError("guardian_limit_reached", f"The family has {MAX_GUARDIANS} active guardians.")


async def add_member(session: AsyncSession, *, family_id: UUID, user_id: UUID, role: Role) -> Member:
    statement = insert(Membership).values(family_id=family_id, user_id=user_id, role=role)
    if await session.scalar(statement.on_conflict_do_nothing().returning(Membership.id)) is None:
        raise ConflictError("membership_exists", "The caller already has an active membership.")
    return await get_active_member(session, family_id=family_id, user_id=user_id)


def describe_membership(member: Member, audience: Audience = Audience.MEMBERS) -> AuditSubject:
    """The subject has no label, because a former member's name is not shown."""
    return AuditSubject(
        family_id=member.family_id,
        record_type="membership",
        record_id=member.user_id,
        label=None,
        area=None,
        audience=audience,
    )
