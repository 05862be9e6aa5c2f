"""Reads expenses, with their running balance and the state of their monthly repeat."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Uuid, and_, any_, bindparam, or_, select, true
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.database import Executor
from porchlight.models.expenses import Expense, ExpenseSeries
from porchlight.permissions import Member
from porchlight.schemas.base import Page
from porchlight.schemas.expenses import ExpenseFilter, ExpensePageRequest, ExpenseRead, ExpenseStatus
from porchlight.services import records
from porchlight.services.expenses.balance import compute_running_balances
from porchlight.services.filters import build_optional_condition
from porchlight.services.pagination import Paginator
from porchlight.services.query_plans import force_custom_plans

CHILD_ID = bindparam("child_id", type_=Uuid())
MATCHES_FILTER = and_(
    or_(CHILD_ID.is_(None), any_(Expense.child_ids) == CHILD_ID),
    build_optional_condition("category", Expense.category),
    build_optional_condition("payer_id", Expense.payer_id),
    build_optional_condition("settlement_id", Expense.settlement_id),
)

NEXT_REPEAT_DATE = (
    select(ExpenseSeries.next_date)
    .where(ExpenseSeries.id == Expense.series_id)
    .correlate(Expense)
    .scalar_subquery()
    .label("next_repeat_date")
)
EXPENSES_QUERY = records.select_records(Expense).add_columns(NEXT_REPEAT_DATE)

# The status is part of each statement, not a parameter, so that the partial index of unsettled rows applies.
PAGINATOR_BY_STATUS = {
    status: Paginator(
        EXPENSES_QUERY.where(MATCHES_FILTER, condition),
        ExpenseRead,
        sort_keys=("date", "created_at", "id"),
        descending=True,
    )
    for status, condition in {
        None: true(),
        ExpenseStatus.UNSETTLED: Expense.settlement_id.is_(None) & ~Expense.paid_by_guardian,
        ExpenseStatus.SETTLED: Expense.settlement_id.is_not(None),
    }.items()
}


def build_filter_parameters(member: Member, expense_filter: ExpenseFilter) -> dict[str, Any]:
    """Return the parameters of a family's query with MATCHES_FILTER."""
    return {"family_id": member.family_id, **expense_filter.model_dump(exclude={"status"})}


async def list_expenses(connection: AsyncConnection, member: Member, *, page: ExpensePageRequest) -> Page[ExpenseRead]:
    paginator = PAGINATOR_BY_STATUS[page.status]
    # The generic plan of the optional filters sorts all of a family's expenses.
    async with force_custom_plans(connection):
        result = await paginator.fetch_page(connection, page, build_filter_parameters(member, page))
    await add_running_balances(connection, member, result.items)
    return result


async def get_expense(connection: AsyncConnection, member: Member, *, expense_id: UUID) -> ExpenseRead:
    expense = await records.read_record(connection, member, EXPENSES_QUERY, ExpenseRead, record_id=expense_id)
    await add_running_balances(connection, member, [expense])
    return expense


async def read_written_expense(session: AsyncSession, member: Member, *, expense_id: UUID) -> ExpenseRead:
    """Return the response to a write. The replay of a POST can name a deleted expense."""
    await session.flush()
    query = select(*Expense.list_data_columns(), NEXT_REPEAT_DATE).where(
        Expense.family_id == member.family_id, Expense.id == expense_id
    )
    expense = ExpenseRead.model_validate(dict((await session.execute(query)).mappings().one()))
    await add_running_balances(session, member, [expense])
    return expense


async def add_running_balances(executor: Executor, member: Member, expenses: Sequence[ExpenseRead]) -> None:
    balances = await compute_running_balances(executor, member, expense_ids=[expense.id for expense in expenses])
    for expense in expenses:
        expense.running_balance = balances.get(expense.id)
