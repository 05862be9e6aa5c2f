import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, CreationTime, FamilyId, PrimaryKey, UserId
from porchlight.models.files import IMAGE_MIME_TYPES, FileField
from porchlight.models.record import Record, build_deletion_index
from porchlight.permissions import Area, Member

AMOUNT_TYPE = Numeric(10, 2)
SPLIT_FIELDS = frozenset({"amount", "currency", "payer_id", "payer_share_pct"})


class ExpenseCategory(StrEnum):
    SCHOOL = "school"
    CLOTHING = "clothing"
    HEALTH = "health"
    ACTIVITIES = "activities"
    OTHER = "other"


class Settlement(Base):
    """An undone settlement keeps its row, so that the history shows who settled and who reopened."""

    __tablename__ = "settlements"
    __table_args__ = (Index(None, "family_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    expense_ids: Mapped[list[UUID]]
    # The net amounts that were settled, in the format of schemas.money.Balance.
    balances: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_by: Mapped[UserId]
    created_at: Mapped[CreationTime]
    undone_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    undone_at: Mapped[dt.datetime | None]


class ExpenseSeries(Base):
    """A monthly repeat. Its id is that of its first expense, and each month copies its latest expense."""

    __tablename__ = "expense_series"

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    start_date: Mapped[dt.date]
    # None once the series is stopped.
    next_date: Mapped[dt.date | None] = mapped_column(index=True)


class Expense(Record):
    __tablename__ = "expenses"
    __table_args__ = (
        Index(None, "family_id", "date", "created_at", "id"),
        build_deletion_index(),
        Index(
            "ix_expenses_unsettled",
            "family_id",
            "date",
            "created_at",
            "id",
            postgresql_include=["currency", "payer_id", "counterparty_id", "owed_amount"],
            postgresql_where=text("deleted_at IS NULL AND settlement_id IS NULL"),
        ),
        UniqueConstraint("series_id", "month_index"),
        CheckConstraint("amount > 0 AND owed_amount BETWEEN 0 AND amount", name="amount_range"),
        CheckConstraint("counterparty_id <> payer_id", name="distinct_parties"),
    )

    record_type = "expense"
    area = Area.EXPENSES
    field_groups = (SPLIT_FIELDS,)
    file_fields = (FileField("receipt_url", IMAGE_MIME_TYPES),)

    title: Mapped[str | None]
    amount: Mapped[Decimal] = mapped_column(AMOUNT_TYPE)
    currency: Mapped[str]
    date: Mapped[dt.date]
    category: Mapped[ExpenseCategory]
    child_ids: Mapped[list[UUID]]
    receipt_url: Mapped[str | None]

    payer_id: Mapped[UserId]
    payer_share_pct: Mapped[int]
    # The payer's role when the payer was set; a later change of role does not alter the balance.
    paid_by_guardian: Mapped[bool]
    # The parent who owes `owed_amount`. An expense without one is outside every balance.
    counterparty_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    owed_amount: Mapped[Decimal] = mapped_column(AMOUNT_TYPE)

    settlement_id: Mapped[UUID | None] = mapped_column(ForeignKey("settlements.id"), index=True)
    settled_at: Mapped[dt.datetime | None]

    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("expense_series.id"))
    # Months since the series' `start_date`.
    month_index: Mapped[int | None]

    # The latest question, in the format of schemas.expenses.QuestionRead. Earlier ones remain in the audit entries.
    question: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    def get_label(self) -> str:
        return self.title or self.category.capitalize()

    def is_editable_by(self, member: Member) -> bool:
        # A former parent who returns as a guardian must not change the parents' balance.
        return member.user_id in (self.created_by, self.payer_id) and (member.is_parent or self.paid_by_guardian)
