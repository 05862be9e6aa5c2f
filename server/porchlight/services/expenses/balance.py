"""Balances, per currency and pair of parents."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Uuid, any_, bindparam, case, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from porchlight.database import Executor
from porchlight.models.expenses import Expense
from porchlight.permissions import Member
from porchlight.schemas.money import Balance, BalanceList
from porchlight.services.records import RowQuery

EXPENSE_IDS = bindparam("expense_ids", type_=ARRAY(Uuid()))
CHRONOLOGICAL_ORDER = (Expense.date, Expense.created_at, Expense.id)
IS_IN_BALANCE = (
    (Expense.family_id == bindparam("family_id"))
    & Expense.deleted_at.is_(None)
    & Expense.settlement_id.is_(None)
    & Expense.counterparty_id.is_not(None)
)

# A pair is ordered by id, and a positive amount is owed to its first user.
BALANCE_KEY = (
    Expense.currency,
    func.least(Expense.payer_id, Expense.counterparty_id).label("first_user_id"),
    func.greatest(Expense.payer_id, Expense.counterparty_id).label("second_user_id"),
)
NET_AMOUNT = func.sum(
    case((Expense.payer_id < Expense.counterparty_id, Expense.owed_amount), else_=-Expense.owed_amount)
)


def select_balances(*conditions: ColumnElement[bool]) -> RowQuery:
    return (
        select(*BALANCE_KEY, NET_AMOUNT.label("net_amount"))
        .where(IS_IN_BALANCE, *conditions)
        .group_by(*BALANCE_KEY)
        .having(NET_AMOUNT != 0)
        .order_by(*BALANCE_KEY)
    )


BALANCES_QUERY = select_balances()
SUBSET_BALANCES_QUERY = select_balances(Expense.id == any_(EXPENSE_IDS))

RUNNING_AMOUNT = NET_AMOUNT.over(partition_by=BALANCE_KEY, order_by=CHRONOLOGICAL_ORDER).label("net_amount")
RUNNING_BALANCES = select(Expense.id, *BALANCE_KEY, RUNNING_AMOUNT).where(IS_IN_BALANCE).subquery()
RUNNING_BALANCES_QUERY = select(RUNNING_BALANCES).where(RUNNING_BALANCES.c.id == any_(EXPENSE_IDS))


def build_balance(row: Row[*tuple[Any, ...]]) -> Balance:
    pair = (row.first_user_id, row.second_user_id)
    creditor_id, debtor_id = pair if row.net_amount > 0 else reversed(pair)
    return Balance(currency=row.currency, debtor_id=debtor_id, creditor_id=creditor_id, amount=abs(row.net_amount))


async def get_balance(executor: Executor, member: Member) -> BalanceList:
    """Return the family's non-zero balances. The caller checks access to the expenses area."""
    rows = await executor.execute(BALANCES_QUERY, {"family_id": member.family_id})
    return BalanceList(items=[build_balance(row) for row in rows])


async def compute_subset_balances(executor: Executor, member: Member, *, expense_ids: Sequence[UUID]) -> list[Balance]:
    rows = await executor.execute(SUBSET_BALANCES_QUERY, {"family_id": member.family_id, "expense_ids": expense_ids})
    return [build_balance(row) for row in rows]


async def compute_running_balances(
    executor: Executor, member: Member, *, expense_ids: Sequence[UUID]
) -> dict[UUID, Balance]:
    """Return the balance after each of `expense_ids` that is in the balance."""
    rows = await executor.execute(RUNNING_BALANCES_QUERY, {"family_id": member.family_id, "expense_ids": expense_ids})
    return {row.id: build_balance(row) for row in rows}
