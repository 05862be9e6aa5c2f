"""Issues and revokes invite codes. Every change to an invite holds its family's lock."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import ConflictError, NotFoundError
from porchlight.models.audit import AuditAction
from porchlight.models.invites import Invite, InviteStatus
from porchlight.permissions import Audience, Member, Role
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.invites import InviteRead
from porchlight.services.family.members import lock_family
from porchlight.services.family.memberships import require_role_below_limit
from porchlight.services.history.audit import AuditSubject, append_audit_entry
from porchlight.services.pagination import Paginator

# Without 0, O, 1 and I.
CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)
MAX_OPEN_INVITES = 20

INVITES_QUERY = select(Invite.__table__).where(Invite.family_id == bindparam("family_id"))
INVITES_PAGINATOR = Paginator(INVITES_QUERY, InviteRead, sort_keys=("created_at", "id"), descending=True)


def build_open_condition() -> ColumnElement[bool]:
    return (Invite.status == InviteStatus.OPEN) & (Invite.expires_at > get_current_time())


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def describe_invite(invite: Invite) -> AuditSubject:
    return AuditSubject(
        family_id=invite.family_id,
        record_type="invite",
        record_id=invite.id,
        label=invite.role,
        area=None,
        audience=Audience.OWNER,
    )


async def list_invites(connection: AsyncConnection, member: Member, *, page: PageRequest) -> Page[InviteRead]:
    return await INVITES_PAGINATOR.fetch_page(connection, page, {"family_id": member.family_id})


async def create_invite(session: AsyncSession, member: Member, *, role: Role) -> InviteRead:
    family = await lock_family(session, family_id=member.family_id)
    if not family.unlocked:
        raise ConflictError("family_locked", "Invites require a paid purchase.")
    await require_role_below_limit(session, family_id=family.id, role=role)
    open_roles = list(
        await session.scalars(select(Invite.role).where(Invite.family_id == family.id, build_open_condition()))
    )
    if role is Role.COPARENT and role in open_roles:
        raise ConflictError("coparent_exists", "The family has an open co-parent invite.")
    if len(open_roles) >= MAX_OPEN_INVITES:
        raise ConflictError("invite_limit_reached", f"The family has {MAX_OPEN_INVITES} open invites.")

    invite = await insert_invite(session, member, role=role)
    await append_audit_entry(session, describe_invite(invite), actor_id=member.user_id, action=AuditAction.CREATED)
    return InviteRead.model_validate(invite)


async def insert_invite(session: AsyncSession, member: Member, *, role: Role) -> Invite:
    """Generate codes until one is not in use."""
    statement = (
        insert(Invite)
        .values(
            family_id=member.family_id,
            role=role,
            created_by=member.user_id,
            expires_at=get_current_time() + INVITE_LIFETIME,
        )
        .on_conflict_do_nothing(index_elements=["code"])
        .returning(Invite)
    )
    while True:
        if invite := await session.scalar(statement.values(code=generate_code())):
            return invite


async def revoke_invite(session: AsyncSession, member: Member, *, invite_id: UUID) -> None:
    """Revoking an invite again changes nothing."""
    await lock_family(session, family_id=member.family_id)
    invite = await session.scalar(select(Invite).where(Invite.id == invite_id, Invite.family_id == member.family_id))
    if invite is None:
        raise NotFoundError(f"Invite {invite_id} does not exist.")
    if invite.status is InviteStatus.USED:
        raise ConflictError("invite_used", f"Invite {invite_id} has been used.")
    if invite.status is InviteStatus.OPEN:
        await mark_revoked(session, invite, actor_id=member.user_id)


async def revoke_open_invites(session: AsyncSession, *, family_id: UUID, actor_id: UUID | None) -> None:
    """`session` must hold the family's lock."""
    for invite in await session.scalars(select(Invite).where(Invite.family_id == family_id, build_open_condition())):
        await mark_revoked(session, invite, actor_id=actor_id)


async def mark_revoked(session: AsyncSession, invite: Invite, *, actor_id: UUID | None) -> None:
    invite.status = InviteStatus.REVOKED
    await append_audit_entry(session, describe_invite(invite), actor_id=actor_id, action=AuditAction.WITHDRAWN)
