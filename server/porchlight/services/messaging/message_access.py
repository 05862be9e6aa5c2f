"""Finds the threads and messages that a member may read."""

from uuid import UUID

from sqlalchemy import bindparam, false, select

from porchlight.database import Executor
from porchlight.errors import NotFoundError
from porchlight.models.messages import IS_READABLE_THREAD, READABLE_SINCE, Message, Thread, build_reader_parameters
from porchlight.permissions import Area, Member
from porchlight.schemas.messages import MessageRead
from porchlight.services.records import RowQuery

READABLE_MESSAGES_QUERY = (
    select(*Message.list_data_columns())
    .join(Thread, Thread.id == Message.thread_id)
    .where(IS_READABLE_THREAD, Message.sent_at >= READABLE_SINCE)
)
READABLE_MESSAGE_QUERY = READABLE_MESSAGES_QUERY.where(Message.id == bindparam("message_id"))
READABLE_THREAD_QUERY = select(Thread.id).where(IS_READABLE_THREAD, Thread.id == bindparam("thread_id"))


def select_readable_messages(member: Member) -> RowQuery:
    """Return a query, with its parameters bound, for every message that `member` may read. It joins `Thread`."""
    query = READABLE_MESSAGES_QUERY.params(build_reader_parameters(member))
    return query if member.can_view(Area.MESSAGES) else query.where(false())


async def find_readable_message(executor: Executor, member: Member, *, message_id: UUID) -> MessageRead | None:
    """Return None if the message does not exist or `member` may not read it."""
    if not member.can_view(Area.MESSAGES):
        return None
    parameters = build_reader_parameters(member) | {"message_id": message_id}
    row = (await executor.execute(READABLE_MESSAGE_QUERY, parameters)).first()
    return MessageRead.model_validate(row) if row else None


async def require_readable_thread(executor: Executor, member: Member, *, thread_id: UUID) -> None:
    if await executor.scalar(READABLE_THREAD_QUERY, build_reader_parameters(member) | {"thread_id": thread_id}) is None:
        raise NotFoundError(f"Thread {thread_id} does not exist.")
