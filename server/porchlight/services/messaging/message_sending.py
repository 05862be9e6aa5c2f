"""Stores a message, for both REST and the socket.

One statement does all of it and commits by itself, so the thread's row lock is never held across a round trip.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Text, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Database, Executor
from porchlight.errors import ConflictError
from porchlight.gateways.push import PushGateway
from porchlight.models.audit import AuditAction
from porchlight.models.family import Membership
from porchlight.models.idempotency import IdempotencyKey
from porchlight.models.messages import IS_READABLE_THREAD, READER_ID, Message, Thread, build_reader_parameters
from porchlight.models.notifications import Notification, NotificationKind
from porchlight.permissions import Area, Member
from porchlight.schemas.messages import MessageCreate, MessageRead
from porchlight.schemas.notifications import NotificationSubject
from porchlight.services.files.file_attachments import attach_files
from porchlight.services.messaging.message_access import (
    find_readable_message,
    require_readable_thread,
)
from porchlight.services.notifications import delivery
from porchlight.services.realtime_notices import NOTIFY, MessageNotice
from porchlight.services.records import CreateResult

NEXT_SENT_AT = func.greatest(
    bindparam("now", type_=DateTime(timezone=True)), Thread.last_sent_at + timedelta(microseconds=1)
)
IS_OPEN = Thread.pair_user_ids.contained_by(bindparam("active_user_ids", type_=ARRAY(Uuid())))
IDEMPOTENCY_KEY = bindparam("idempotency_key", type_=Text())

# The other parts select from this one, so they do nothing for a thread that is unreadable or closed.
ADVANCED_THREAD = (
    update(Thread)
    .where(Thread.id == bindparam("target_thread_id"), IS_READABLE_THREAD, IS_OPEN)
    .values(last_sequence=Thread.last_sequence + 1, last_sent_at=NEXT_SENT_AT)
    .returning(Thread.id, Thread.family_id, Thread.pair_user_ids, Thread.last_sequence, Thread.last_sent_at)
    .cte("advanced_thread")
)
MESSAGE_VALUES = {
    "id": bindparam("message_id", type_=Uuid()),
    "family_id": ADVANCED_THREAD.c.family_id,
    "thread_id": ADVANCED_THREAD.c.id,
    "sequence": ADVANCED_THREAD.c.last_sequence,
    "sender_id": READER_ID,
    "text": bindparam("message_text", type_=Text()),
    "attachment_url": bindparam("message_attachment_url", type_=Text()),
    "sent_at": ADVANCED_THREAD.c.last_sent_at,
}
STORED_MESSAGE = insert(Message).from_select(list(MESSAGE_VALUES), select(*MESSAGE_VALUES.values())).cte("message")
STORED_KEY = (
    insert(IdempotencyKey)
    .from_select(
        ["membership_id", "key"],
        select(bindparam("sender_membership_id", type_=Uuid()), IDEMPOTENCY_KEY)
        .select_from(ADVANCED_THREAD)
        .where(IDEMPOTENCY_KEY.is_not(None)),
    )
    .on_conflict_do_nothing()
    .cte("stored_key")
)
STORED_NOTIFICATIONS = (
    delivery.build_upsert(
        ADVANCED_THREAD.c.last_sent_at,
        (func.cardinality(ADVANCED_THREAD.c.pair_user_ids) == 0)
        | (any_(ADVANCED_THREAD.c.pair_user_ids) == Membership.user_id),
    )
    .returning(Notification.membership_id)
    .cte("stored_notifications")
)
SEND_STATEMENT = select(
    ADVANCED_THREAD.c.last_sequence,
    ADVANCED_THREAD.c.last_sent_at,
    func.array(select(STORED_NOTIFICATIONS.c.membership_id).scalar_subquery()).label("notified_membership_ids"),
    NOTIFY,
).add_cte(STORED_MESSAGE, STORED_KEY)


@dataclass(frozen=True, slots=True)
class StoredMessage:
    message: MessageRead
    pending_push: delivery.PendingPush


async def send_message(
    database: Database,
    push: PushGateway,
    member: Member,
    *,
    thread_id: UUID,
    body: MessageCreate,
    idempotency_key: str | None = None,
) -> CreateResult[MessageRead]:
    try:
        # An attachment takes further statements, and so needs a transaction.
        async with database.begin() if body.attachment_url else database.connect_for_write() as executor:
            stored = await store_message(
                executor, member, thread_id=thread_id, body=body, now=get_current_time(), key=idempotency_key
            )
    except IntegrityError:
        # `body.id` exists. The failed statement has left no gap in the thread's sequence.
        stored = None
    if stored is None:
        async with database.connect() as connection:
            message = await find_replayed_message(connection, member, thread_id=thread_id, message_id=body.id)
        return CreateResult(message, is_created=False)
    await delivery.send_push(push, stored.pending_push)
    return CreateResult(stored.message, is_created=True)


async def store_message(
    executor: Executor,
    member: Member,
    *,
    thread_id: UUID,
    body: MessageCreate,
    now: datetime,
    key: str | None = None,
) -> StoredMessage | None:
    """Return None if the thread is closed or `member` may not read it.

    `key` is the Idempotency-Key. With an attachment, `executor` must be a session.
    """
    subscribers = await delivery.list_subscribers(executor, family_id=member.family_id)
    subject = describe_message(member, thread_id=thread_id, text=body.text)
    candidates = delivery.select_recipients(subscribers, subject)
    parameters = {
        **build_reader_parameters(member),
        **delivery.build_upsert_parameters(subject, candidates),
        "target_thread_id": thread_id,
        "active_user_ids": [subscriber.member.user_id for subscriber in subscribers],
        "now": now,
        "message_id": body.id,
        "message_text": body.text,
        "message_attachment_url": body.attachment_url,
        "sender_membership_id": member.membership_id,
        "idempotency_key": key,
        "notice": MessageNotice(family_id=member.family_id, message_id=body.id).model_dump_json(),
    }
    row = (await executor.execute(SEND_STATEMENT, parameters)).first()
    if row is None:
        return None
    if isinstance(executor, AsyncSession):
        await attach_files(executor, member, Message(id=body.id, attachment_url=body.attachment_url))
    message = MessageRead(
        id=body.id,
        thread_id=thread_id,
        sequence=row.last_sequence,
        sender_id=member.user_id,
        text=body.text,
        attachment_url=body.attachment_url,
        sent_at=row.last_sent_at,
        read_times={},
    )
    recipients = [other for other in candidates if other.member.membership_id in row.notified_membership_ids]
    sender = delivery.find_subscriber(subscribers, member.user_id)
    return StoredMessage(message, delivery.PendingPush(subject, sender, recipients, message.sent_at))


def describe_message(sender: Member, *, thread_id: UUID, text: str) -> NotificationSubject:
    return NotificationSubject(
        kind=NotificationKind.MESSAGES,
        area=Area.MESSAGES,
        record_type="thread",
        record_id=thread_id,
        action=AuditAction.CREATED,
        actor_id=sender.user_id,
        label=delivery.shorten_label(text),
    )


async def find_replayed_message(
    connection: AsyncConnection, member: Member, *, thread_id: UUID, message_id: UUID
) -> MessageRead:
    """Return the sender's stored message with `message_id`, or raise the reason why a new one was refused."""
    message = await find_readable_message(connection, member, message_id=message_id)
    if message is not None and (message.sender_id, message.thread_id) == (member.user_id, thread_id):
        return message
    await require_readable_thread(connection, member, thread_id=thread_id)
    if await connection.scalar(select(Message.id).where(Message.id == message_id)):
        raise ConflictError("id_in_use", f"id {message_id} belongs to another message.")
    raise ConflictError("thread_closed", f"Thread {thread_id} is closed because a participant has left the family.")
