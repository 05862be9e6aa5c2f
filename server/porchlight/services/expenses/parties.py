"""Decides who owes whom for an expense."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.errors import ActionForbiddenError, InvalidInputError
from porchlight.models.expenses import Expense
from porchlight.models.family import Membership
from porchlight.permissions import Member, Role
from porchlight.services.family.members import list_active_members


def derive_party_values(members: Sequence[Member], *, payer_id: UUID) -> dict[str, Any] | None:
    """Return the columns that follow from the payer, or None if `payer_id` is not in `members`."""
    payer = next((member for member in members if member.user_id == payer_id), None)
    if payer is None:
        return None
    other_parent_id = next((member.user_id for member in members if member.is_parent and member is not payer), None)
    return {"paid_by_guardian": not payer.is_parent, "counterparty_id": other_parent_id if payer.is_parent else None}


async def resolve_party_values(session: AsyncSession, member: Member, *, payer_id: UUID) -> dict[str, Any]:
    """Return `derive_party_values` for a payer whom `member` names."""
    values = derive_party_values(await list_active_members(session, family_id=member.family_id), payer_id=payer_id)
    if values is None:
        raise InvalidInputError({"payerId": f"{payer_id} is not an active member of this family"})
    if not member.is_parent and payer_id != member.user_id:
        raise ActionForbiddenError("A guardian's payerId must be their own user id.")
    return values


async def assign_first_counterparty(session: AsyncSession, *, family_id: UUID, coparent_id: UUID) -> None:
    """Add the owner's earlier expenses to the balance, if the family has had no co-parent before.

    Call it under the family's lock, after adding the membership of `coparent_id`.
    """
    membership_count = await session.scalar(
        select(func.count()).where(Membership.family_id == family_id, Membership.role == Role.COPARENT)
    )
    if membership_count == 1:
        await session.execute(
            update(Expense)
            .where(Expense.family_id == family_id, ~Expense.paid_by_guardian)
            .values(counterparty_id=coparent_id)
        )
