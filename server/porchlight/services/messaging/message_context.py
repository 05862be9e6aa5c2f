"""Reads the messages around one message, however old it is."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.errors import NotFoundError
from porchlight.models.messages import Message, build_reader_parameters
from porchlight.permissions import Member
from porchlight.schemas.base import PageRequest
from porchlight.schemas.messages import MessageContextRead, MessageRead
from porchlight.services.messaging.message_access import READABLE_MESSAGES_QUERY, find_readable_message
from porchlight.services.pagination import Paginator

NEIGHBOUR_COUNT = 20

THREAD_MESSAGES_QUERY = READABLE_MESSAGES_QUERY.where(Message.thread_id == bindparam("anchor_thread_id"))
EARLIER_PAGINATOR = Paginator(
    THREAD_MESSAGES_QUERY.where(Message.sent_at < bindparam("anchor_sent_at")),
    MessageRead,
    sort_keys=("sent_at",),
    descending=True,
)
LATER_PAGINATOR = Paginator(
    THREAD_MESSAGES_QUERY.where(Message.sent_at > bindparam("anchor_sent_at")), MessageRead, sort_keys=("sent_at",)
)


async def get_message_context(connection: AsyncConnection, member: Member, *, message_id: UUID) -> MessageContextRead:
    anchor = await find_readable_message(connection, member, message_id=message_id)
    if anchor is None:
        raise NotFoundError(f"Message {message_id} does not exist.")
    page = PageRequest(limit=NEIGHBOUR_COUNT)
    anchor_parameters = {"anchor_thread_id": anchor.thread_id, "anchor_sent_at": anchor.sent_at}
    parameters = build_reader_parameters(member) | anchor_parameters
    earlier = await EARLIER_PAGINATOR.fetch_page(connection, page, parameters)
    later = await LATER_PAGINATOR.fetch_page(connection, page, parameters)
    return MessageContextRead(
        messages=[*reversed(earlier.items), anchor, *later.items],
        has_earlier=earlier.next_cursor is not None,
        has_later=later.next_cursor is not None,
    )
