from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from porchlight.routes.dependencies import PageParameters, ReadConnection, WriteSession
from porchlight.routes.expense_dependencies import Editor, Parent, Viewer
from porchlight.routes.responses import send_create_result
from porchlight.schemas.base import Page
from porchlight.schemas.expenses import (
    AnswerCreate,
    DateRange,
    ExpenseCreate,
    ExpensePageRequest,
    ExpensePatch,
    ExpenseRead,
    QuestionCreate,
    SpendingSummary,
)
from porchlight.schemas.money import BalanceList
from porchlight.services.expenses import balance, csv_export, queries, questions, series, summary, writes

router = APIRouter(prefix="/expenses", tags=["expenses"])


class CsvResponse(Response):
    media_type = "text/csv"


@router.get("")
async def list_expenses(
    connection: ReadConnection, member: Viewer, page: Annotated[ExpensePageRequest, Query()]
) -> Page[ExpenseRead]:
    return await queries.list_expenses(connection, member, page=page)


@router.post("", status_code=201)
async def create_expense(body: ExpenseCreate, member: Editor, session: WriteSession, response: Response) -> ExpenseRead:
    return send_create_result(response, await writes.create_expense(session, member, body=body))


@router.get("/balance")
async def get_balance(connection: ReadConnection, member: Viewer) -> BalanceList:
    return await balance.get_balance(connection, member)


@router.get("/summary")
async def summarize_spending(
    connection: ReadConnection, member: Viewer, dates: Annotated[DateRange, Query()]
) -> SpendingSummary:
    return await summary.summarize_spending(connection, member, start_date=dates.start_date, end_date=dates.end_date)


@router.get("/export", response_class=CsvResponse)
async def export_expenses(
    connection: ReadConnection, member: Viewer, dates: Annotated[DateRange, Query()]
) -> CsvResponse:
    content = await csv_export.export_expenses(connection, member, start_date=dates.start_date, end_date=dates.end_date)
    filename = f"expenses-{dates.start_date}-to-{dates.end_date}.csv"
    return CsvResponse(content, headers={"Content-Disposition": f'attachment; filename="{filename}"'})


@router.get("/series")
async def list_expense_series(connection: ReadConnection, member: Viewer, page: PageParameters) -> Page[ExpenseRead]:
    return await series.list_running_series(connection, member, page=page)


@router.delete("/series/{series_id}", status_code=204)
async def stop_expense_series(series_id: UUID, member: Parent, session: WriteSession) -> None:
    await series.stop_series(session, member, series_id=series_id)


@router.get("/{expense_id}")
async def get_expense(expense_id: UUID, connection: ReadConnection, member: Viewer) -> ExpenseRead:
    return await queries.get_expense(connection, member, expense_id=expense_id)


@router.patch("/{expense_id}")
async def update_expense(expense_id: UUID, body: ExpensePatch, member: Editor, session: WriteSession) -> ExpenseRead:
    return await writes.update_expense(session, member, expense_id=expense_id, body=body)


@router.delete("/{expense_id}", status_code=204)
async def delete_expense(expense_id: UUID, member: Editor, session: WriteSession) -> None:
    await writes.delete_expense(session, member, expense_id=expense_id)


@router.post("/{expense_id}/questions", status_code=201)
async def ask_expense_question(
    expense_id: UUID, body: QuestionCreate, member: Parent, session: WriteSession, response: Response
) -> ExpenseRead:
    return send_create_result(response, await questions.ask_question(session, member, expense_id=expense_id, body=body))


@router.post("/{expense_id}/questions/{question_id}/answer")
async def answer_expense_question(
    expense_id: UUID, question_id: UUID, body: AnswerCreate, member: Editor, session: WriteSession
) -> ExpenseRead:
    return await questions.answer_question(
        session, member, expense_id=expense_id, question_id=question_id, text=body.text
    )


@router.post("/{expense_id}/questions/{question_id}/withdraw")
async def withdraw_expense_question(
    expense_id: UUID, question_id: UUID, member: Parent, session: WriteSession
) -> ExpenseRead:
    return await questions.withdraw_question(session, member, expense_id=expense_id, question_id=question_id)
