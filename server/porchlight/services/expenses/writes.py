"""Creates, changes and deletes expenses."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.errors import ConflictError, InvalidInputError
from porchlight.models.expenses import SPLIT_FIELDS, Expense
from porchlight.money import compute_owed_amount, round_down
from porchlight.permissions import Member
from porchlight.schemas.expenses import ExpenseCreate, ExpensePatch, ExpenseRead, ExpenseRepeat
from porchlight.services import records
from porchlight.services.expenses.parties import resolve_party_values
from porchlight.services.expenses.queries import read_written_expense
from porchlight.services.expenses.series import start_series
from porchlight.services.family.members import lock_family_as_member
from porchlight.services.records import CreateResult


async def create_expense(session: AsyncSession, member: Member, *, body: ExpenseCreate) -> CreateResult[ExpenseRead]:
    await lock_family_as_member(session, member)
    values = body.model_dump(exclude={"repeat"})
    # A replay must succeed even if the payer has since left.
    if await session.get(Expense, body.id) is None:
        values |= await resolve_party_values(session, member, payer_id=body.payer_id)
        values["owed_amount"] = derive_owed_amount(values)
    expense, is_created = await records.create_record(session, member, Expense, values=values)
    if is_created and body.repeat is ExpenseRepeat.MONTHLY:
        await start_series(session, member, first_expense=expense)
    return CreateResult(await read_written_expense(session, member, expense_id=expense.id), is_created)


async def update_expense(session: AsyncSession, member: Member, *, expense_id: UUID, body: ExpensePatch) -> ExpenseRead:
    expense = await lock_unsettled_expense(session, member, expense_id=expense_id)
    values = body.get_changed_values()
    if values.get("payer_id", expense.payer_id) != expense.payer_id:
        values |= await resolve_party_values(session, member, payer_id=body.payer_id)
    stored_values = {name: getattr(expense, name) for name in (*SPLIT_FIELDS, "paid_by_guardian")}
    values["owed_amount"] = derive_owed_amount(stored_values | values)
    await records.update_record(session, member, expense, values=values, edited_at=body.updated_at)
    return await read_written_expense(session, member, expense_id=expense_id)


async def delete_expense(session: AsyncSession, member: Member, *, expense_id: UUID) -> None:
    await lock_unsettled_expense(session, member, expense_id=expense_id, include_deleted=True)
    await records.delete_record(session, member, Expense, record_id=expense_id)


async def lock_unsettled_expense(
    session: AsyncSession, member: Member, *, expense_id: UUID, include_deleted: bool = False
) -> Expense:
    await lock_family_as_member(session, member)
    expense = await records.lock_editable_record(
        session, member, Expense, record_id=expense_id, include_deleted=include_deleted
    )
    if expense.settlement_id is not None:
        raise ConflictError("expense_settled", f"Expense {expense_id} belongs to settlement {expense.settlement_id}.")
    return expense


def derive_owed_amount(values: Mapping[str, Any]) -> Decimal:
    """Validate the amount against its currency and return the counterparty's share."""
    amount, currency = values["amount"], values["currency"]
    if round_down(amount, currency) != amount:
        raise InvalidInputError({"amount": f"must be a whole number in currency {currency}"})
    if values["paid_by_guardian"]:
        return Decimal("0.00")
    return compute_owed_amount(amount, currency=currency, payer_share_pct=values["payer_share_pct"])
