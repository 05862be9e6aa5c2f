"""Expenses as CSV for a spreadsheet."""

import csv
from collections.abc import Mapping
from datetime import date
from io import StringIO
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.models.accounts import User
from porchlight.models.children import Child
from porchlight.models.expenses import Expense
from porchlight.models.family import Membership
from porchlight.money import round_down
from porchlight.permissions import Member
from porchlight.services.expenses.balance import CHRONOLOGICAL_ORDER
from porchlight.services.expenses.summary import IS_IN_DATE_RANGE
from porchlight.services.family.members import IS_ACTIVE

COLUMN_TITLES = (
    "Date",
    "Title",
    "Category",
    "Children",
    "Currency",
    "Amount",
    "Paid by",
    "Payer's share (%)",
    "Shared with",
    "Their share",
    "Status",
    "Settled on",
)
FORMER_MEMBER_NAME = "Former member"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n", "\uff1d", "\uff0b", "\uff0d", "\uff20")

EXPENSES_QUERY = select(*Expense.list_data_columns()).where(IS_IN_DATE_RANGE).order_by(*CHRONOLOGICAL_ORDER)
NAMES_QUERY = (
    select(User.id, User.display_name)
    .join(Membership, Membership.user_id == User.id)
    .where(Membership.family_id == bindparam("family_id"), IS_ACTIVE)
    .union_all(
        select(Child.id, Child.name).where(Child.family_id == bindparam("family_id"), Child.deleted_at.is_(None))
    )
)


async def export_expenses(connection: AsyncConnection, member: Member, *, start_date: date, end_date: date) -> bytes:
    """Return RFC 4180 CSV. It starts with a byte order mark, without which Excel does not read UTF-8."""
    parameters = {"family_id": member.family_id, "start_date": start_date, "end_date": end_date}
    names = {row.id: row.display_name for row in await connection.execute(NAMES_QUERY, parameters)}
    output = StringIO()
    # Unquoted, the text after a semicolon would start a cell, and so a formula, in some locales.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(COLUMN_TITLES)
    for row in await connection.execute(EXPENSES_QUERY, parameters):
        writer.writerow(map(escape_formula, format_cells(row, names, time_zone=member.time_zone)))
    return output.getvalue().encode("utf-8-sig")


def format_cells(row: Row[*tuple[Any, ...]], names: Mapping[UUID, str], *, time_zone: str) -> list[str]:
    is_shared = row.counterparty_id is not None
    return [
        row.date.isoformat(),
        row.title or "",
        row.category.capitalize(),
        ", ".join(names[child_id] for child_id in row.child_ids if child_id in names),
        row.currency,
        str(round_down(row.amount, row.currency)),
        names.get(row.payer_id, FORMER_MEMBER_NAME),
        str(row.payer_share_pct) if is_shared else "",
        names.get(row.counterparty_id, FORMER_MEMBER_NAME) if is_shared else "",
        str(round_down(row.owed_amount, row.currency)) if is_shared else "",
        "Settled" if row.settled_at else "Unsettled" if is_shared else "Not in the balance",
        row.settled_at.astimezone(ZoneInfo(time_zone)).date().isoformat() if row.settled_at else "",
    ]


def escape_formula(cell: str) -> str:
    """A leading apostrophe makes a spreadsheet read the cell as text."""
    return f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell
