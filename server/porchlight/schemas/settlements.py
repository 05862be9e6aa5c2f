from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from porchlight.schemas.base import Schema
from porchlight.schemas.fields import remove_duplicate_ids
from porchlight.schemas.money import Balance

# The ids of one settlement must fit in a JSON body.
MAX_SETTLEMENT_SIZE = 20_000


class SettlementCreate(Schema):
    id: UUID
    expense_ids: Annotated[
        list[UUID], Field(min_length=1, max_length=MAX_SETTLEMENT_SIZE), AfterValidator(remove_duplicate_ids)
    ]
    expected_balances: Annotated[list[Balance], Field(max_length=500)]


class SettlementPreview(Schema):
    expense_ids: list[UUID]
    balances: list[Balance]


class SettlementRead(SettlementPreview):
    id: UUID
    created_by: UUID
    created_at: datetime
    undone_by: UUID | None
    undone_at: datetime | None
