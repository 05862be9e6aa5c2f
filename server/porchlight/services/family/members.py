"""Loads active members with their permissions."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.database import Executor
from porchlight.errors import MembershipRequiredError
from porchlight.models.family import Family, GuardianPermission, Membership, MembershipStatus
from porchlight.permissions import Member, resolve_permissions

# A literal, not a parameter: a prepared statement can use a partial index only with a constant predicate.
IS_ACTIVE = Membership.status == literal_column(f"'{MembershipStatus.ACTIVE}'")

MEMBER_COLUMNS = (
    Membership.id.label("membership_id"),
    Membership.user_id,
    Membership.family_id,
    Membership.role,
    Membership.joined_at,
    Family.time_zone,
    select(func.jsonb_object_agg(GuardianPermission.area, GuardianPermission.level, type_=JSONB))
    .where(GuardianPermission.membership_id == Membership.id)
    .scalar_subquery()
    .label("stored_levels"),
)

ACTIVE_MEMBERS_QUERY = (
    select(*MEMBER_COLUMNS)
    .join(Family, Family.id == Membership.family_id)
    .where(Membership.family_id == bindparam("family_id"), IS_ACTIVE)
    .order_by(Membership.joined_at)
)


def build_member(row: Row[*tuple[Any, ...]]) -> Member:
    """`row` has the columns of MEMBER_COLUMNS."""
    return Member(
        user_id=row.user_id,
        membership_id=row.membership_id,
        family_id=row.family_id,
        role=row.role,
        permissions=resolve_permissions(row.role, row.stored_levels),
        joined_at=row.joined_at,
        time_zone=row.time_zone,
    )


async def list_active_members(executor: Executor, *, family_id: UUID) -> list[Member]:
    return [build_member(row) for row in await executor.execute(ACTIVE_MEMBERS_QUERY, {"family_id": family_id})]


async def lock_family(session: AsyncSession, *, family_id: UUID) -> Family:
    """Serialize the transactions that check a counted limit or change who belongs to the family.

    FOR NO KEY UPDATE does not block inserts that reference the family.
    """
    family = await session.get(Family, family_id, with_for_update={"key_share": True}, populate_existing=True)
    if family is None:
        raise MembershipRequiredError(f"Family {family_id} does not exist.")
    return family


async def lock_family_as_member(session: AsyncSession, member: Member) -> Family:
    """Like `lock_family`. `member` was resolved before the lock, whose previous holder may have removed them."""
    family = await lock_family(session, family_id=member.family_id)
    if await session.scalar(select(Membership.id).where(Membership.id == member.membership_id, IS_ACTIVE)) is None:
        raise MembershipRequiredError(f"Membership {member.membership_id} has ended.")
    return family
