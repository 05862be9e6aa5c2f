"""A short question on an expense and its answer. Neither affects the balance."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.errors import ActionForbiddenError, ConflictError
from porchlight.models.audit import AuditAction
from porchlight.models.expenses import Expense
from porchlight.permissions import Member
from porchlight.schemas.expenses import ExpenseRead, QuestionCreate, QuestionRead
from porchlight.services import records
from porchlight.services.expenses.queries import read_written_expense
from porchlight.services.history.audit import append_audit_entry, compute_changes, describe_record
from porchlight.services.records import CreateResult


async def ask_question(
    session: AsyncSession, member: Member, *, expense_id: UUID, body: QuestionCreate
) -> CreateResult[ExpenseRead]:
    expense = await records.lock_record(session, member, Expense, record_id=expense_id)
    if expense.created_by == member.user_id:
        raise ActionForbiddenError(f"The author of expense {expense_id} may not ask about it.")
    stored_question = parse_question(expense)
    is_created = stored_question is None or stored_question.id != body.id
    if is_created:
        if stored_question is not None and stored_question.answer is None:
            raise ConflictError("question_exists", f"Question {stored_question.id} is still unanswered.")
        question = QuestionRead(id=body.id, text=body.text, asked_by=member.user_id, asked_at=get_current_time())
        await store_question(session, member, expense, question, change=("question", None, body.text))
    return CreateResult(await read_written_expense(session, member, expense_id=expense_id), is_created)


async def answer_question(
    session: AsyncSession, member: Member, *, expense_id: UUID, question_id: UUID, text: str
) -> ExpenseRead:
    expense = await records.lock_editable_record(session, member, Expense, record_id=expense_id)
    question = require_open_question(expense, question_id)
    if question.asked_by == member.user_id:
        raise ActionForbiddenError(f"The asker of question {question_id} may not answer it.")
    question.answer, question.answered_by, question.answered_at = text, member.user_id, get_current_time()
    await store_question(session, member, expense, question, change=("answer", None, text))
    return await read_written_expense(session, member, expense_id=expense_id)


async def withdraw_question(
    session: AsyncSession, member: Member, *, expense_id: UUID, question_id: UUID
) -> ExpenseRead:
    expense = await records.lock_record(session, member, Expense, record_id=expense_id)
    question = require_open_question(expense, question_id)
    if question.asked_by != member.user_id:
        raise ActionForbiddenError(f"Only the asker may withdraw question {question_id}.")
    await store_question(session, member, expense, None, change=("question", question.text, None))
    return await read_written_expense(session, member, expense_id=expense_id)


def parse_question(expense: Expense) -> QuestionRead | None:
    return QuestionRead.model_validate(expense.question) if expense.question else None


def require_open_question(expense: Expense, question_id: UUID) -> QuestionRead:
    question = parse_question(expense)
    if question is None or question.id != question_id or question.answer is not None:
        raise ConflictError("status_changed", f"Question {question_id} is not open on expense {expense.id}.")
    return question


async def store_question(
    session: AsyncSession,
    member: Member,
    expense: Expense,
    question: QuestionRead | None,
    *,
    change: tuple[str, str | None, str | None],
) -> None:
    """`change` is the audit entry's field name, old text and new text."""
    expense.question = question.model_dump(mode="json") if question else None
    name, old_text, new_text = change
    await append_audit_entry(
        session,
        describe_record(expense),
        actor_id=member.user_id,
        action=AuditAction.UPDATED,
        changes=compute_changes({name: old_text}, {name: new_text}),
    )
