"""Reads the messages around one message, however old it is."""

from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.errors import NotFoundError
from porchlight.models.messages import Message, build_reader_parameters
from porchlight.permissions import Member
from porchlight.schemas.base import PageRequest
from porchlight.schemas.messages import MessageContextRead, MessageRead
from porchlight.services.messaging.message_access import find_readable_message
from porchlight.services.messaging.messages import CATCH_UP_PAGINATOR, MESSAGES_QUERY
from porchlight.services.pagination import Paginator

NEIGHBOUR_COUNT = 20

EARLIER_PAGINATOR = Paginator(
    MESSAGES_QUERY.where(Message.sent_at < bindparam("sent_before")),
    MessageRead,
    sort_keys=("sent_at",),
    descending=True,
)


async def get_message_context(connection: AsyncConnection, member: Member, *, message_id: UUID) -> MessageContextRead:
    anchor = await find_readable_message(connection, member, message_id=message_id)
    if anchor is None:
        raise NotFoundError(f"Message {message_id} does not exist.")
    page = PageRequest(limit=NEIGHBOUR_COUNT)
    parameters = build_reader_parameters(member) | {"readable_thread_id": anchor.thread_id}
    earlier = await EARLIER_PAGINATOR.fetch_page(connection, page, parameters | {"sent_before": anchor.sent_at})
    later = await CATCH_UP_PAGINATOR.fetch_page(connection, page, parameters | {"sent_after": anchor.sent_at})
    return MessageContextRead(
        messages=[*reversed(earlier.items), anchor, *later.items],
        has_earlier=earlier.next_cursor is not None,
        has_later=later.next_cursor is not None,
    )
