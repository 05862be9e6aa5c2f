"""The family's details, with its members and the names of its children."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Executor
from porchlight.errors import MembershipRequiredError
from porchlight.models.accounts import User
from porchlight.models.audit import AuditAction
from porchlight.models.children import Child
from porchlight.models.family import HOME_BY_ROLE, Family, Membership, MembershipStatus
from porchlight.permissions import Member, Role
from porchlight.schemas.family import FamilyCreate, FamilyPatch, FamilyRead, MemberRead, PermissionsRead
from porchlight.services.family.members import MEMBER_COLUMNS, build_member, lock_family
from porchlight.services.family.memberships import add_member
from porchlight.services.history.audit import AuditSubject, append_audit_entry, compute_changes

FAMILY_QUERY = select(Family.__table__).where(Family.id == bindparam("family_id"))

MEMBERSHIPS_QUERY = (
    select(*MEMBER_COLUMNS, Membership.status, User.display_name, User.phone)
    .join(Family, Family.id == Membership.family_id)
    .join(User, User.id == Membership.user_id)
    .where(Membership.family_id == bindparam("family_id"))
    .order_by(Membership.joined_at)
)

CHILD_NAMES_QUERY = (
    select(Child.id, Child.name)
    .where(Child.family_id == bindparam("family_id"), Child.deleted_at.is_(None))
    .order_by(Child.created_at, Child.id)
)


async def get_family(executor: Executor, member: Member) -> FamilyRead:
    parameters = {"family_id": member.family_id}
    family = (await executor.execute(FAMILY_QUERY, parameters)).mappings().first()
    if family is None:
        raise MembershipRequiredError(f"Family {member.family_id} does not exist.")
    # A user who rejoined has several memberships; the latest one replaces the earlier ones.
    latest_memberships = {row.user_id: row for row in await executor.execute(MEMBERSHIPS_QUERY, parameters)}
    return FamilyRead.model_validate(
        {
            **family,
            "members": [build_member_read(row, viewer=member) for row in latest_memberships.values()],
            "children": (await executor.execute(CHILD_NAMES_QUERY, parameters)).all(),
            "membership_id": member.membership_id,
            "role": member.role,
            "permissions": member.permissions,
        }
    )


async def create_family(session: AsyncSession, *, user_id: UUID, body: FamilyCreate) -> FamilyRead:
    family = Family(**body.model_dump(), owner_id=user_id)
    session.add(family)
    await session.flush()
    owner = await add_member(session, family_id=family.id, user_id=user_id, role=Role.OWNER)
    await append_audit_entry(session, describe_family(family), actor_id=user_id, action=AuditAction.CREATED)
    return await get_family(session, owner)


async def update_family(session: AsyncSession, member: Member, *, body: FamilyPatch) -> FamilyRead:
    family = await lock_family(session, family_id=member.family_id)
    values = body.model_dump(exclude_unset=True)
    if values.get("country_code", family.country_code) != family.country_code:
        # A region code is meaningful only within its country.
        values.setdefault("region_code", None)
    changes = compute_changes({name: getattr(family, name) for name in values}, values)
    for name, value in values.items():
        setattr(family, name, value)
    if changes:
        await append_audit_entry(
            session, describe_family(family), actor_id=member.user_id, action=AuditAction.UPDATED, changes=changes
        )
    return await get_family(session, member)


def describe_family(family: Family) -> AuditSubject:
    return AuditSubject(family_id=family.id, record_type="family", record_id=family.id, label=family.name, area=None)


def build_member_read(row: Row[*tuple[Any, ...]], *, viewer: Member) -> MemberRead:
    """`row` is a row of MEMBERSHIPS_QUERY."""
    is_active = row.status is MembershipStatus.ACTIVE
    has_visible_levels = is_active and row.role is Role.GUARDIAN and viewer.is_parent
    return MemberRead(
        user_id=row.user_id,
        display_name=row.display_name if is_active else None,
        phone=row.phone if is_active else None,
        role=row.role,
        status=row.status,
        home=HOME_BY_ROLE.get(row.role) if is_active else None,
        joined_at=row.joined_at,
        permissions=PermissionsRead.model_validate(build_member(row).permissions) if has_visible_levels else None,
        needs_permission_review=has_visible_levels and row.stored_levels is None,
    )
