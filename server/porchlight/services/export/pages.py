"""The printable HTML pages of an export. They contain no script and load nothing from a network."""

from collections.abc import Mapping
from datetime import date, datetime
from functools import partial
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.models.documents import Document
from porchlight.models.expenses import Expense
from porchlight.models.messages import Message, Thread
from porchlight.models.timeline import TimelineEntry
from porchlight.money import format_amount
from porchlight.permissions import Area, Member
from porchlight.schemas.family import FamilyRead
from porchlight.services.expenses import csv_export
from porchlight.services.expenses.balance import CHRONOLOGICAL_ORDER, get_balance
from porchlight.services.export.archive import Archive
from porchlight.services.export.calendar_page import build_calendar_values
from porchlight.services.export.tables import select_readable_records, stream_rows
from porchlight.services.messaging.message_access import select_readable_messages
from porchlight.templating import TEMPLATES

PAGE_TITLES = {
    Area.MESSAGES: "Messages",
    Area.TIMELINE: "Timeline",
    Area.CALENDAR: "Calendar",
    Area.EXPENSES: "Expenses",
    Area.DOCUMENTS: "Documents",
}


class PageFormatter:
    """Formats ids and instants for the templates."""

    def __init__(self, family: FamilyRead, file_names: Mapping[str, str]) -> None:
        self.names = {member.user_id: member.display_name for member in family.members if member.display_name}
        self.names |= {child.id: child.name for child in family.children}
        self.home_labels = {"A": family.home_a_label, "B": family.home_b_label}
        # Names within the archive, by file URL.
        self.file_names = file_names
        self._zone = ZoneInfo(family.time_zone)

    def get_member_name(self, user_id: UUID) -> str:
        return self.names.get(user_id, csv_export.FORMER_MEMBER_NAME)

    def format_children(self, child_ids: list[UUID | None]) -> str:
        return ", ".join(self.names[child_id] for child_id in child_ids if child_id in self.names)

    def format_date(self, value: date) -> str:
        return f"{value:%a} {value.day} {value:%b %Y}"

    def format_instant(self, instant: datetime) -> str:
        local_time = instant.astimezone(self._zone)
        return f"{self.format_date(local_time)}, {local_time:%H:%M}"


async def write_pages(
    archive: Archive, session: AsyncSession, member: Member, *, family: FamilyRead, file_names: Mapping[str, str]
) -> None:
    formatter = PageFormatter(family, file_names)
    page_titles = {area: title for area, title in PAGE_TITLES.items() if member.can_view(area)}
    shared_values = {
        "family": family,
        "member": member,
        "formatter": formatter,
        "page_titles": page_titles,
        "exported_at": get_current_time(),
    }

    async def write_page(name: str, **values: Any) -> None:  # noqa: ANN401
        template = TEMPLATES.get_template(f"export/{name}.html")
        await archive.write_document(f"{name}.html", template.generate_async(shared_values | values))

    await write_page("index", title="Your copy")
    for area, title in page_titles.items():
        await write_page(area, title=title, **await build_page_values(session, member, family, area=area))


async def build_page_values(session: AsyncSession, member: Member, family: FamilyRead, *, area: Area) -> dict[str, Any]:
    match area:
        case Area.MESSAGES:
            query = select_readable_messages(member).add_columns(Thread.pair_user_ids)
            return {"messages": stream_rows(session, query.order_by(Thread.pair_user_ids, Message.sent_at))}
        case Area.TIMELINE:
            return {"entries": stream_rows(session, select_readable_records(TimelineEntry, member))}
        case Area.DOCUMENTS:
            return {"documents": stream_rows(session, select_readable_records(Document, member))}
        case Area.EXPENSES:
            query = select_readable_records(Expense, member).order_by(None).order_by(*CHRONOLOGICAL_ORDER)
            return {
                "balances": (await get_balance(await session.connection(), member)).items,
                "expenses": stream_rows(session, query),
                "column_titles": csv_export.COLUMN_TITLES,
                "format_cells": partial(csv_export.format_cells, time_zone=member.time_zone),
                "format_amount": format_amount,
            }
        case _:
            return build_calendar_values(session, member, family)
