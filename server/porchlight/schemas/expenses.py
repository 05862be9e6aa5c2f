import datetime as dt
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, computed_field, model_validator

from porchlight.models.expenses import ExpenseCategory
from porchlight.schemas.base import PageRequest, RecordCreate, RecordPatch, RecordRead, Schema, allow_omission
from porchlight.schemas.family import Currency
from porchlight.schemas.fields import CalendarDate, ChildIds, constrain_text
from porchlight.schemas.files import FileUrl
from porchlight.schemas.money import Amount, Balance, Total

Percentage = Annotated[int, Field(ge=0, le=100, strict=True)]
QuestionText = Annotated[str, constrain_text(min_length=1, max_length=280)]


class ExpenseRepeat(StrEnum):
    NONE = "none"
    MONTHLY = "monthly"


class ExpenseStatus(StrEnum):
    UNSETTLED = "unsettled"
    SETTLED = "settled"


class ExpenseFilter(Schema):
    child_id: UUID | None = None
    category: ExpenseCategory | None = None
    payer_id: UUID | None = None
    status: ExpenseStatus | None = None
    settlement_id: UUID | None = None


class ExpensePageRequest(ExpenseFilter, PageRequest):
    pass


class DateRange(Schema):
    """Both dates are inclusive."""

    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError("endDate must not be before startDate")
        return self


class ExpenseOptionalFields(Schema):
    title: Annotated[str, constrain_text(max_length=200)] | None = None
    receipt_url: FileUrl | None = None


class ExpenseCreate(RecordCreate, ExpenseOptionalFields):
    amount: Amount
    currency: Currency
    date: CalendarDate
    category: ExpenseCategory = ExpenseCategory.OTHER
    child_ids: ChildIds = Field(default_factory=list)
    payer_id: UUID
    payer_share_pct: Percentage = 50
    repeat: ExpenseRepeat = ExpenseRepeat.NONE


class ExpensePatch(RecordPatch, ExpenseOptionalFields):
    amount: Amount = allow_omission()
    currency: Currency = allow_omission()
    date: CalendarDate = allow_omission()
    category: ExpenseCategory = allow_omission()
    child_ids: ChildIds = allow_omission()
    payer_id: UUID = allow_omission()
    payer_share_pct: Percentage = allow_omission()


class QuestionCreate(Schema):
    id: UUID
    text: QuestionText


class AnswerCreate(Schema):
    text: QuestionText


class QuestionRead(Schema):
    id: UUID
    text: str
    asked_by: UUID
    asked_at: dt.datetime
    answer: str | None = None
    answered_by: UUID | None = None
    answered_at: dt.datetime | None = None


class ExpenseRead(RecordRead):
    title: str | None
    amount: Total
    currency: str
    date: dt.date
    category: ExpenseCategory
    child_ids: list[UUID]
    receipt_url: str | None
    payer_id: UUID
    payer_share_pct: int
    paid_by_guardian: bool
    counterparty_id: UUID | None
    owed_amount: Total
    settlement_id: UUID | None
    settled_at: dt.datetime | None
    series_id: UUID | None
    next_repeat_date: dt.date | None = Field(description="Null unless the expense's monthly repeat is running.")
    question: QuestionRead | None
    running_balance: Balance | None = Field(
        default=None,
        description="The balance of this expense and all earlier ones, whatever the filter. "
        "Null if the expense is outside the balance.",
    )

    @computed_field  # type: ignore[prop-decorator]
    @property
    def settled(self) -> bool:
        return self.settlement_id is not None


class CategorySpending(Schema):
    category: ExpenseCategory
    amount: Total


class ChildSpending(Schema):
    child_id: UUID | None = Field(description="Null for expenses that name no child.")
    amount: Total


class MonthSpending(Schema):
    month: str = Field(examples=["2027-01"])
    currency: str
    amount: Total
    categories: list[CategorySpending]
    children: list[ChildSpending]


class SpendingSummary(Schema):
    items: list[MonthSpending]
