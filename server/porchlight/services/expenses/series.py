"""Monthly repeats."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_date, get_current_time
from porchlight.database import Database
from porchlight.dates import add_months
from porchlight.errors import ActionForbiddenError, InvalidInputError, NotFoundError
from porchlight.models.audit import AuditAction
from porchlight.models.expenses import SPLIT_FIELDS, Expense, ExpenseSeries
from porchlight.permissions import Member
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.expenses import ExpenseRead
from porchlight.services.child_references import filter_current_child_ids
from porchlight.services.expenses.parties import derive_party_values
from porchlight.services.expenses.queries import EXPENSES_QUERY
from porchlight.services.family.members import list_active_members, lock_family, lock_family_as_member
from porchlight.services.history.audit import append_audit_entry, compute_changes, describe_record
from porchlight.services.pagination import Paginator

# A series creates every month since its start, so the start's age bounds the size of that backlog.
MAX_START_AGE = timedelta(days=366)
COPIED_FIELDS = (*sorted(SPLIT_FIELDS), "owed_amount", "title", "category")

LATEST_EXPENSES = (
    EXPENSES_QUERY.join(ExpenseSeries, ExpenseSeries.id == Expense.series_id)
    .where(ExpenseSeries.family_id == Expense.family_id, ExpenseSeries.next_date.is_not(None))
    .add_columns(func.rank().over(partition_by=Expense.series_id, order_by=Expense.month_index.desc()).label("rank"))
    .subquery()
)
SERIES_PAGINATOR = Paginator(
    select(LATEST_EXPENSES).where(LATEST_EXPENSES.c.rank == 1), ExpenseRead, sort_keys=("next_repeat_date", "id")
)


async def list_running_series(connection: AsyncConnection, member: Member, *, page: PageRequest) -> Page[ExpenseRead]:
    """Return the expense that each running series copies next."""
    return await SERIES_PAGINATOR.fetch_page(connection, page, {"family_id": member.family_id})


async def start_series(session: AsyncSession, member: Member, *, first_expense: Expense) -> None:
    if not member.is_parent:
        raise ActionForbiddenError("Only a parent may set repeat to 'monthly'.")
    start_date = first_expense.date
    if start_date < get_current_date(member.time_zone) - MAX_START_AGE:
        raise InvalidInputError({"date": f"must be at most {MAX_START_AGE.days} days ago if repeat is 'monthly'"})
    # The series outlives the purge of its first expense, whose id a client could then send again.
    if await session.get(ExpenseSeries, first_expense.id) is not None:
        raise InvalidInputError({"id": "is the id of an existing series"})
    series = ExpenseSeries(
        id=first_expense.id, family_id=member.family_id, start_date=start_date, next_date=add_months(start_date, 1)
    )
    session.add(series)
    await session.flush()
    first_expense.series_id, first_expense.month_index = series.id, 0


async def stop_series(session: AsyncSession, member: Member, *, series_id: UUID) -> None:
    await lock_family_as_member(session, member)
    series = await session.get(ExpenseSeries, series_id)
    if series is None or series.family_id != member.family_id:
        raise NotFoundError(f"Expense series {series_id} does not exist.")
    if series.next_date is not None:
        await mark_series_stopped(session, series, actor_id=member.user_id)


async def stop_family_series(session: AsyncSession, *, family_id: UUID) -> None:
    """Stop every monthly repeat, because a parent has left. Call it under the family's lock."""
    query = select(ExpenseSeries).where(ExpenseSeries.family_id == family_id, ExpenseSeries.next_date.is_not(None))
    for series in await session.scalars(query):
        await mark_series_stopped(session, series, actor_id=None)


async def mark_series_stopped(session: AsyncSession, series: ExpenseSeries, *, actor_id: UUID | None) -> None:
    series.next_date = None
    latest_expense = await find_latest_expense(session, series)
    if latest_expense is not None:
        changes = compute_changes({"repeat": "monthly"}, {"repeat": "none"})
        await append_audit_entry(
            session, describe_record(latest_expense), actor_id=actor_id, action=AuditAction.UPDATED, changes=changes
        )


async def find_latest_expense(session: AsyncSession, series: ExpenseSeries) -> Expense | None:
    query = select(Expense).where(
        Expense.family_id == series.family_id, Expense.series_id == series.id, Expense.deleted_at.is_(None)
    )
    return await session.scalar(query.order_by(Expense.month_index.desc()).limit(1))


async def create_due_expenses(database: Database) -> None:
    """Create the expenses whose date has come in their family's time zone, one transaction per series."""
    now = get_current_time()
    # No time zone is more than one day ahead of UTC.
    query = select(ExpenseSeries.id, ExpenseSeries.family_id).where(
        ExpenseSeries.next_date <= now.date() + timedelta(days=1)
    )
    async with database.connect() as connection:
        rows = (await connection.execute(query)).all()
    for series_id, family_id in rows:
        async with database.begin() as session:
            await advance_series(session, family_id=family_id, series_id=series_id)


async def advance_series(session: AsyncSession, *, family_id: UUID, series_id: UUID) -> None:
    """`next_date` advances in the transaction that inserts the expense, so each month is created once."""
    family = await lock_family(session, family_id=family_id)
    series = await session.get_one(ExpenseSeries, series_id)
    while (due_date := series.next_date) is not None and due_date <= get_current_date(family.time_zone):
        month_index = (due_date.year - series.start_date.year) * 12 + due_date.month - series.start_date.month
        if await copy_latest_expense(session, series, month_index=month_index):
            series.next_date = add_months(series.start_date, month_index + 1)
        else:
            await mark_series_stopped(session, series, actor_id=None)


async def copy_latest_expense(session: AsyncSession, series: ExpenseSeries, *, month_index: int) -> bool:
    """Return False if every expense of the series is deleted or the payer has left."""
    source = await find_latest_expense(session, series)
    if source is None:
        return False
    members = await list_active_members(session, family_id=series.family_id)
    party_values = derive_party_values(members, payer_id=source.payer_id)
    if party_values is None or party_values["paid_by_guardian"] != source.paid_by_guardian:
        return False
    values = {name: getattr(source, name) for name in COPIED_FIELDS} | party_values
    values["date"] = add_months(series.start_date, month_index)
    values["child_ids"] = await filter_current_child_ids(
        session, family_id=series.family_id, child_ids=source.child_ids
    )
    expense = Expense(
        **values,
        id=uuid4(),
        family_id=series.family_id,
        series_id=series.id,
        month_index=month_index,
        created_by=source.created_by,
        updated_at=get_current_time(),
    )
    session.add(expense)
    await append_audit_entry(
        session,
        describe_record(expense),
        actor_id=None,
        action=AuditAction.CREATED,
        changes=compute_changes({}, values),
    )
    return True
