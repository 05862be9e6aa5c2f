"""Settles a set of expenses for a confirmed amount, and reopens them."""

from collections import Counter
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import ActionForbiddenError, ConflictError, NotFoundError
from porchlight.models.audit import AuditAction
from porchlight.models.expenses import Expense, Settlement
from porchlight.money import format_amount
from porchlight.permissions import Area, Member
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.expenses import ExpenseFilter, ExpenseStatus
from porchlight.schemas.money import Balance
from porchlight.schemas.settlements import MAX_SETTLEMENT_SIZE, SettlementCreate, SettlementPreview, SettlementRead
from porchlight.services.expenses.balance import (
    CHRONOLOGICAL_ORDER,
    EXPENSE_IDS,
    IS_IN_BALANCE,
    compute_subset_balances,
)
from porchlight.services.expenses.queries import MATCHES_FILTER, build_filter_parameters
from porchlight.services.family.members import lock_family_as_member
from porchlight.services.history.audit import AuditSubject, append_audit_entry, compute_changes
from porchlight.services.pagination import Paginator
from porchlight.services.records import CreateResult

SETTLEMENTS_PAGINATOR = Paginator(
    select(Settlement.__table__).where(Settlement.family_id == bindparam("family_id")),
    SettlementRead,
    sort_keys=("created_at", "id"),
    descending=True,
)

IS_PARTY = or_(Expense.payer_id == bindparam("user_id"), Expense.counterparty_id == bindparam("user_id"))
SETTLEABLE_IDS_QUERY = (
    select(Expense.id)
    .where(IS_IN_BALANCE, IS_PARTY, MATCHES_FILTER)
    .order_by(*CHRONOLOGICAL_ORDER)
    .limit(MAX_SETTLEMENT_SIZE)
)
SELECTED_COUNT_QUERY = select(func.count()).where(
    Expense.family_id == bindparam("family_id"), Expense.id == any_(EXPENSE_IDS)
)
UNSETTLED_COUNT_QUERY = SELECTED_COUNT_QUERY.where(Expense.settlement_id.is_(None), Expense.deleted_at.is_(None))
OTHER_PAIRS_COUNT_QUERY = SELECTED_COUNT_QUERY.where(Expense.counterparty_id.is_not(None), ~IS_PARTY)


async def list_settlements(connection: AsyncConnection, member: Member, *, page: PageRequest) -> Page[SettlementRead]:
    return await SETTLEMENTS_PAGINATOR.fetch_page(connection, page, {"family_id": member.family_id})


async def preview_settlement(
    connection: AsyncConnection, member: Member, *, expense_filter: ExpenseFilter
) -> SettlementPreview:
    """Return the expenses in `member`'s balance that match the filter, and their net amounts."""
    if expense_filter.status is ExpenseStatus.SETTLED:
        return SettlementPreview(expense_ids=[], balances=[])
    parameters = build_filter_parameters(member, expense_filter) | {"user_id": member.user_id}
    expense_ids = list(await connection.scalars(SETTLEABLE_IDS_QUERY, parameters))
    balances = await compute_subset_balances(connection, member, expense_ids=expense_ids)
    return SettlementPreview(expense_ids=expense_ids, balances=balances)


async def create_settlement(
    session: AsyncSession, member: Member, *, body: SettlementCreate
) -> CreateResult[SettlementRead]:
    await lock_family_as_member(session, member)
    stored_settlement = await session.get(Settlement, body.id)
    if stored_settlement is not None:
        if (stored_settlement.family_id, stored_settlement.created_by) != (member.family_id, member.user_id):
            raise ConflictError("id_in_use", f"id {body.id} belongs to another author's settlement.")
        return CreateResult(SettlementRead.model_validate(stored_settlement), is_created=False)

    await require_party(session, member, expense_ids=body.expense_ids)
    parameters = {"family_id": member.family_id, "expense_ids": body.expense_ids}
    if await session.scalar(UNSETTLED_COUNT_QUERY, parameters) != len(body.expense_ids):
        raise ConflictError("settlement_changed", "An expense in expenseIds is already settled or deleted.")
    balances = await compute_subset_balances(session, member, expense_ids=body.expense_ids)
    if count_nonzero_balances(balances) != count_nonzero_balances(body.expected_balances):
        raise ConflictError("settlement_changed", "expectedBalances differs from the net amounts of expenseIds.")

    settlement = Settlement(
        id=body.id,
        family_id=member.family_id,
        expense_ids=body.expense_ids,
        balances=[balance.model_dump(mode="json", by_alias=True) for balance in balances],
        created_by=member.user_id,
    )
    session.add(settlement)
    await session.flush()
    await assign_expenses(session, settlement, is_settled=True)
    await audit_settlement(session, member, settlement, action=AuditAction.CREATED)
    return CreateResult(SettlementRead.model_validate(settlement), is_created=True)


async def undo_settlement(session: AsyncSession, member: Member, *, settlement_id: UUID) -> None:
    await lock_family_as_member(session, member)
    settlement = await session.get(Settlement, settlement_id)
    if settlement is None or settlement.family_id != member.family_id:
        raise NotFoundError(f"Settlement {settlement_id} does not exist.")
    if settlement.undone_at is None:
        await require_party(session, member, expense_ids=settlement.expense_ids)
        settlement.undone_at, settlement.undone_by = get_current_time(), member.user_id
        await assign_expenses(session, settlement, is_settled=False)
        await audit_settlement(session, member, settlement, action=AuditAction.DELETED)


async def assign_expenses(session: AsyncSession, settlement: Settlement, *, is_settled: bool) -> None:
    await session.execute(
        update(Expense)
        .where(Expense.family_id == settlement.family_id, Expense.id == any_(EXPENSE_IDS))
        .values(
            settlement_id=settlement.id if is_settled else None,
            settled_at=settlement.created_at if is_settled else None,
        )
        .execution_options(synchronize_session=False),
        {"expense_ids": settlement.expense_ids},
    )


async def audit_settlement(
    session: AsyncSession, member: Member, settlement: Settlement, *, action: AuditAction
) -> None:
    balances = map(Balance.model_validate, settlement.balances)
    subject = AuditSubject(
        family_id=settlement.family_id,
        record_type="settlement",
        record_id=settlement.id,
        label=", ".join(format_amount(item.amount, item.currency) for item in balances) or None,
        area=Area.EXPENSES,
    )
    changes = compute_changes({}, {"balances": settlement.balances, "expense_count": len(settlement.expense_ids)})
    await append_audit_entry(session, subject, actor_id=member.user_id, action=action, changes=changes)


def count_nonzero_balances(balances: Iterable[Balance]) -> Counter[tuple[object, ...]]:
    return Counter(tuple(balance.model_dump().values()) for balance in balances if balance.amount)


async def require_party(session: AsyncSession, member: Member, *, expense_ids: Sequence[UUID]) -> None:
    """A later co-parent may not settle or reopen what the owner and a former co-parent owe each other."""
    parameters = {"family_id": member.family_id, "user_id": member.user_id, "expense_ids": expense_ids}
    if await session.scalar(OTHER_PAIRS_COUNT_QUERY, parameters):
        raise ActionForbiddenError("The caller is neither payer nor counterparty of one of the expenses.")
