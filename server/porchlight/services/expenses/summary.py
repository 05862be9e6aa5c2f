"""Spending by month, category and child. It includes settled expenses and those of guardians."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.models.expenses import Expense, ExpenseCategory
from porchlight.money import divide_amount
from porchlight.permissions import Member
from porchlight.schemas.expenses import CategorySpending, ChildSpending, MonthSpending, SpendingSummary

IS_IN_DATE_RANGE = (
    (Expense.family_id == bindparam("family_id"))
    & Expense.deleted_at.is_(None)
    & Expense.date.between(bindparam("start_date"), bindparam("end_date"))
)
MONTH = func.to_char(Expense.date, literal_column("'YYYY-MM'")).label("month")
GROUP_KEY = (MONTH, Expense.currency, Expense.category, Expense.child_ids)
SPENDING_QUERY = (
    select(*GROUP_KEY, func.sum(Expense.amount).label("amount"))
    .where(IS_IN_DATE_RANGE)
    .group_by(*GROUP_KEY)
    .order_by(*GROUP_KEY)
)


async def summarize_spending(
    connection: AsyncConnection, member: Member, *, start_date: date, end_date: date
) -> SpendingSummary:
    parameters = {"family_id": member.family_id, "start_date": start_date, "end_date": end_date}
    groups = groupby(await connection.execute(SPENDING_QUERY, parameters), key=lambda row: (row.month, row.currency))
    return SpendingSummary(
        items=[summarize_month(rows, month=month, currency=currency) for (month, currency), rows in groups]
    )


def summarize_month(rows: Iterable[Row[*tuple[Any, ...]]], *, month: str, currency: str) -> MonthSpending:
    """An expense for several children is divided evenly, so both breakdowns sum to the month's amount."""
    amount_by_category: defaultdict[ExpenseCategory, Decimal] = defaultdict(Decimal)
    amount_by_child: defaultdict[UUID | None, Decimal] = defaultdict(Decimal)
    for row in rows:
        amount_by_category[row.category] += row.amount
        child_ids = row.child_ids or [None]
        parts = divide_amount(row.amount, currency=currency, part_count=len(child_ids))
        for child_id, part in zip(child_ids, parts, strict=True):
            amount_by_child[child_id] += part
    return MonthSpending(
        month=month,
        currency=currency,
        amount=sum(amount_by_category.values(), Decimal()),
        categories=[CategorySpending(category=key, amount=amount) for key, amount in amount_by_category.items()],
        children=[ChildSpending(child_id=key, amount=amount) for key, amount in amount_by_child.items()],
    )
