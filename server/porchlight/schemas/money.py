"""Amounts and balances. An amount is a decimal string with two decimal places."""

from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, WithJsonSchema

from porchlight.schemas.base import Schema
from porchlight.schemas.family import Currency

MAX_AMOUNT = 100_000
MAX_BALANCE = 10**12


def normalize_amount(value: Decimal) -> Decimal:
    normalized_value = value.quantize(Decimal("0.01"))
    if normalized_value != value:
        raise ValueError("must have at most 2 decimal places")
    return normalized_value


DECIMAL_STRING = WithJsonSchema({"type": "string", "examples": ["30.00"]})

Amount = Annotated[Decimal, Field(gt=0, le=MAX_AMOUNT), AfterValidator(normalize_amount), DECIMAL_STRING]
Total = Annotated[Decimal, Field(ge=0, le=MAX_BALANCE), AfterValidator(normalize_amount), DECIMAL_STRING]


class Balance(Schema):
    currency: Currency
    debtor_id: UUID
    creditor_id: UUID
    amount: Total


class BalanceList(Schema):
    items: list[Balance]
