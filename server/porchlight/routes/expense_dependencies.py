"""The permissions and query parameters that the routes of the expenses area share."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from porchlight.models.expenses import ExpenseCategory
from porchlight.permissions import Area, Audience, Level, Member
from porchlight.routes.access import MemberAccess
from porchlight.schemas.expenses import ExpenseFilter, ExpenseStatus


async def parse_expense_filter(
    child_id: Annotated[UUID | None, Query(alias="childId")] = None,
    category: ExpenseCategory | None = None,
    payer_id: Annotated[UUID | None, Query(alias="payerId")] = None,
    status: ExpenseStatus | None = None,
    settlement_id: Annotated[UUID | None, Query(alias="settlementId")] = None,
) -> ExpenseFilter:
    return ExpenseFilter(
        child_id=child_id, category=category, payer_id=payer_id, status=status, settlement_id=settlement_id
    )


Viewer = Annotated[Member, Depends(MemberAccess(Area.EXPENSES))]
Editor = Annotated[Member, Depends(MemberAccess(Area.EXPENSES, Level.EDIT))]
Parent = Annotated[Member, Depends(MemberAccess(Area.EXPENSES, audience=Audience.PARENTS))]
FilterParameters = Annotated[ExpenseFilter, Depends(parse_expense_filter)]
