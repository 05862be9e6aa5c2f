"""The rows that an export holds as JSON. Each query applies the same conditions as the operation that lists them."""

from collections.abc import AsyncIterator
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.accounts import AuthSession
from porchlight.models.audit import AuditEntry
from porchlight.models.base import Base
from porchlight.models.events import Event, OccurrenceException
from porchlight.models.expenses import ExpenseSeries, Settlement
from porchlight.models.files import File
from porchlight.models.invites import Invite
from porchlight.models.messages import IS_READABLE_THREAD, Message, Thread, build_reader_parameters
from porchlight.models.notifications import Notification, NotificationSettings
from porchlight.models.privacy import DeletionRequest
from porchlight.models.purchases import Purchase
from porchlight.models.record import Record, get_record_models
from porchlight.models.wishlist import WishlistItem
from porchlight.permissions import Area, Audience, Member
from porchlight.services.files.file_access import build_readable_file_condition
from porchlight.services.history import activity
from porchlight.services.messaging.message_access import select_readable_messages
from porchlight.services.notifications import inbox
from porchlight.services.records import RowQuery

BATCH_SIZE = 200
ACCOUNT_MODELS = (AuthSession, NotificationSettings, DeletionRequest)

ExportRow = Row[*tuple[Any, ...]]


async def stream_rows(session: AsyncSession, query: RowQuery) -> AsyncIterator[ExportRow]:
    result = await session.stream(query)
    async for batch in result.partitions(BATCH_SIZE):
        for row in batch:
            yield row


def build_account_queries(user_id: UUID) -> dict[str, RowQuery]:
    """Return queries by table name."""
    return {model.__tablename__: select_all_rows(model).where(model.user_id == user_id) for model in ACCOUNT_MODELS}


def build_family_queries(member: Member) -> dict[str, RowQuery]:
    """Return queries by table name, for the tables that `member` may see."""
    queries = {
        model.__tablename__: select_readable_records(model, member)
        for model in get_record_models()
        if member.can_view(model.area, model.audience)
    }
    entries = activity.ENTRIES_QUERY.params(activity.build_entry_parameters(member))
    queries[AuditEntry.__tablename__] = entries.order_by(AuditEntry.created_at, AuditEntry.id)
    notifications = inbox.NOTIFICATIONS_QUERY.params(inbox.build_listing_parameters(member))
    queries[Notification.__tablename__] = notifications.order_by(Notification.created_at, Notification.id)
    files = select(
        File.id, File.uploaded_by, File.mime_type, File.size_bytes, File.width, File.height, File.created_at
    ).where(build_readable_file_condition(member))
    queries[File.__tablename__] = files.order_by(File.created_at, File.id)

    if member.can_view(Area.CALENDAR):
        exception = OccurrenceException
        queries[exception.__tablename__] = (
            select(exception.event_id, exception.week_index, exception.is_deleted, exception.overrides)
            .join(Event, Event.id == exception.event_id)
            .where(Event.build_read_condition(member))
            .order_by(exception.event_id, exception.week_index)
        )
    if member.can_view(Area.MESSAGES):
        threads = select(Thread.id, Thread.kind, Thread.pair_user_ids).where(IS_READABLE_THREAD).order_by(Thread.id)
        queries[Thread.__tablename__] = threads.params(build_reader_parameters(member))
        queries[Message.__tablename__] = select_readable_messages(member).order_by(Message.thread_id, Message.sent_at)
    if member.can_view(Area.EXPENSES):
        queries |= select_family_rows(member, Settlement, ExpenseSeries)
    if member.can_view(None, Audience.OWNER):
        queries |= select_family_rows(member, Invite, Purchase)
    return queries


def select_readable_records(model: type[Record], member: Member) -> RowQuery:
    omitted_names = {"deleted_at", "deleted_by"}
    if model is WishlistItem and not member.can_view(Area.EXPENSES):
        omitted_names.add("expense_id")
    columns = [column for column in model.list_data_columns() if column.key not in omitted_names]
    return select(*columns).where(model.build_read_condition(member)).order_by(model.created_at, model.id)


def select_all_rows(model: type[Base]) -> RowQuery:
    return select(model.__table__).order_by(*model.__table__.primary_key)


def select_family_rows(
    member: Member, *models: type[Settlement | ExpenseSeries | Invite | Purchase]
) -> dict[str, RowQuery]:
    return {model.__tablename__: select_all_rows(model).where(model.family_id == member.family_id) for model in models}
