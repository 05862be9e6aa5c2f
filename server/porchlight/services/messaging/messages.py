"""Reads a thread's messages and records who has read them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Uuid, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.errors import NotFoundError
from porchlight.models.messages import (
    IS_READABLE_THREAD,
    READABLE_SINCE,
    Message,
    ReadPosition,
    Thread,
    build_reader_parameters,
)
from porchlight.permissions import Member
from porchlight.schemas.base import Page
from porchlight.schemas.messages import MessagePageRequest, MessageRead
from porchlight.services.messaging.message_access import (
    find_readable_message,
    require_readable_thread,
)
from porchlight.services.notifications.delivery import mark_seen
from porchlight.services.pagination import Paginator
from porchlight.services.realtime_notices import ReadNotice, publish_notice

THREAD_ID = bindparam("readable_thread_id", type_=Uuid())

# The bound is null for a thread that the reader may not read. As a subquery it also limits the index scan.
IS_READABLE_IN_THREAD = (Message.thread_id == THREAD_ID) & (
    Message.sent_at >= select(READABLE_SINCE).where(Thread.id == THREAD_ID, IS_READABLE_THREAD).scalar_subquery()
)
MESSAGES_QUERY = select(*(Message.__table__.c[name] for name in MessageRead.model_fields)).where(IS_READABLE_IN_THREAD)

NEWEST_FIRST_PAGINATOR = Paginator(MESSAGES_QUERY, MessageRead, sort_keys=("sent_at",), descending=True)
CATCH_UP_PAGINATOR = Paginator(
    MESSAGES_QUERY.where(Message.sent_at > bindparam("sent_after")), MessageRead, sort_keys=("sent_at",)
)


async def list_messages(
    connection: AsyncConnection, member: Member, *, thread_id: UUID, page: MessagePageRequest
) -> Page[MessageRead]:
    """Return messages newest first, or with `page.after_message_id` the later ones, oldest first."""
    parameters = build_reader_parameters(member) | {"readable_thread_id": thread_id}
    if page.after_message_id is not None:
        message = await find_readable_message(connection, member, message_id=page.after_message_id)
        if message is None or message.thread_id != thread_id:
            raise NotFoundError(f"Message {page.after_message_id} does not exist in thread {thread_id}.")
        return await CATCH_UP_PAGINATOR.fetch_page(connection, page, parameters | {"sent_after": message.sent_at})
    messages = await NEWEST_FIRST_PAGINATOR.fetch_page(connection, page, parameters)
    if not messages.items:
        await require_readable_thread(connection, member, thread_id=thread_id)
    return messages


async def mark_read(session: AsyncSession, member: Member, *, message_id: UUID, now: datetime) -> None:
    """Mark the message and all earlier ones of its thread as read. A message keeps its first read time."""
    message = await find_readable_message(session, member, message_id=message_id)
    if message is None:
        raise NotFoundError(f"Message {message_id} does not exist.")
    # The thread's lock orders the updates of concurrent readers, which could otherwise deadlock.
    await session.execute(select(Thread.id).where(Thread.id == message.thread_id).with_for_update(key_share=True))
    position = await session.get(ReadPosition, (message.thread_id, member.user_id))
    if position is not None and position.read_through >= message.sent_at:
        return

    is_newly_read = IS_READABLE_IN_THREAD & (Message.sent_at <= message.sent_at) & (Message.sender_id != member.user_id)
    if position is not None:
        is_newly_read &= Message.sent_at > position.read_through
    await session.execute(
        update(Message)
        .execution_options(synchronize_session=False)
        .where(is_newly_read)
        .values(read_times=Message.read_times.concat({str(member.user_id): now})),
        build_reader_parameters(member) | {"readable_thread_id": message.thread_id},
    )
    position = position or ReadPosition(thread_id=message.thread_id, user_id=member.user_id)
    position.read_through = message.sent_at
    session.add(position)

    await mark_seen(session, member, record_id=message.thread_id, through=message.sent_at)
    notice = ReadNotice(family_id=member.family_id, message_id=message_id, user_id=member.user_id, read_at=now)
    await publish_notice(session, notice)
