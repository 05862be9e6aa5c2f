"""Leaving a family and being removed from it."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.errors import ConflictError
from porchlight.gateways.file_storage import FileStorage
from porchlight.models.audit import AuditAction
from porchlight.models.family import Membership, MembershipStatus
from porchlight.permissions import Member, Role
from porchlight.services.expenses.series import stop_family_series
from porchlight.services.export.pending import schedule_export
from porchlight.services.family.members import lock_family
from porchlight.services.family.memberships import describe_membership, get_active_member, has_other_members
from porchlight.services.history.audit import append_audit_entry
from porchlight.services.privacy.family_deletion import erase_family
from porchlight.services.schedule.request_transitions import withdraw_pending_requests


async def remove_member(
    session: AsyncSession, database: Database, storage: FileStorage, actor: Member, *, user_id: UUID
) -> None:
    """`user_id` is the actor's own id when they leave. An owner who leaves as the only member deletes the family."""
    family = await lock_family(session, family_id=actor.family_id)
    member = await get_active_member(session, family_id=actor.family_id, user_id=user_id)
    match member.role:
        case Role.GUARDIAN:
            await end_membership(session, member, actor_id=actor.user_id)
        case Role.COPARENT:
            await schedule_export(session, database, storage, member, is_removed=user_id != actor.user_id)
            await end_membership(session, member, actor_id=actor.user_id)
        case Role.OWNER:
            if await has_other_members(session, member):
                raise ConflictError("owner_cannot_leave", "The owner cannot leave while other members are active.")
            await erase_family(session, database, storage, family)


async def end_membership(session: AsyncSession, member: Member, *, actor_id: UUID) -> None:
    """Apply every consequence of a departure. `session` must hold the family's lock. The member's records stay."""
    await session.execute(
        update(Membership)
        .where(Membership.id == member.membership_id)
        .values(status=MembershipStatus.REMOVED, left_at=get_current_time())
    )
    if member.is_parent:
        await stop_family_series(session, family_id=member.family_id)
        await withdraw_pending_requests(session, member, actor_id=actor_id)
    action = AuditAction.LEFT if actor_id == member.user_id else AuditAction.REMOVED
    await append_audit_entry(session, describe_membership(member), actor_id=actor_id, action=action)
