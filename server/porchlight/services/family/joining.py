"""Turns an invite code into a membership."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Database
from porchlight.errors import BadRequestError
from porchlight.models.audit import AuditAction
from porchlight.models.family import Family
from porchlight.models.invites import Invite, InviteStatus
from porchlight.schemas.family import FamilyRead
from porchlight.services.accounts.rate_limits import RateLimit, limit_failures
from porchlight.services.expenses.parties import assign_first_counterparty
from porchlight.services.family.details import get_family
from porchlight.services.family.invites import build_open_condition
from porchlight.services.family.memberships import add_member, describe_membership, require_role_below_limit
from porchlight.services.history.audit import append_audit_entry, compute_changes

JOIN_FAILURE_LIMIT = RateLimit("join_failure", max_attempts=5)


async def join_family(session: AsyncSession, database: Database, *, user_id: UUID, code: str) -> FamilyRead:
    """`membership_exists` is the last check, so it tells the app that the code works once that membership ends."""
    async with limit_failures(database, JOIN_FAILURE_LIMIT, subject=str(user_id)):
        invite = await lock_open_invite(session, code=code)
    await require_role_below_limit(session, family_id=invite.family_id, role=invite.role)
    member = await add_member(session, family_id=invite.family_id, user_id=user_id, role=invite.role)
    if member.is_parent:
        await assign_first_counterparty(session, family_id=member.family_id, coparent_id=user_id)
    invite.status = InviteStatus.USED
    invite.used_by = user_id
    await append_audit_entry(
        session,
        describe_membership(member),
        actor_id=user_id,
        action=AuditAction.JOINED,
        changes=compute_changes({}, {"role": member.role}),
    )
    return await get_family(session, member)


async def lock_open_invite(session: AsyncSession, *, code: str) -> Invite:
    """The invite is read after its family is locked, so a concurrent use or revocation is seen."""
    family_query = (
        select(Family.id).join(Invite, Invite.family_id == Family.id).where(Invite.code == code, Family.unlocked)
    )
    family_id = await session.scalar(family_query.with_for_update(of=Family, key_share=True))
    invite = await session.scalar(
        select(Invite).where(Invite.family_id == family_id, Invite.code == code, build_open_condition())
    )
    if invite is None:
        raise BadRequestError("invalid_invite", "code is not an open invite.")
    return invite
