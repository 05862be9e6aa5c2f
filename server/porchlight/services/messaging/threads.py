"""Lists threads. A thread is created when a member who can read it first lists their threads."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.database import Executor
from porchlight.models.messages import (
    BEFORE_ANY_MESSAGE,
    IS_FAMILY_THREAD,
    IS_READABLE_THREAD,
    READABLE_SINCE,
    READER_ID,
    Message,
    ReadPosition,
    Thread,
    ThreadKind,
    build_reader_parameters,
)
from porchlight.permissions import Area, Member
from porchlight.schemas.base import Page
from porchlight.schemas.messages import MessageRead, ThreadRead
from porchlight.services.family.members import list_active_members

ThreadRow = Row[*tuple[Any, ...]]

READER_THREADS = Thread.__table__.outerjoin(
    ReadPosition.__table__, (ReadPosition.thread_id == Thread.id) & (ReadPosition.user_id == READER_ID)
)
IS_READABLE_IN_THREAD = (Message.thread_id == Thread.id) & (Message.sent_at >= READABLE_SINCE)

UNREAD_COUNT = (
    select(func.count())
    .select_from(Message)
    .where(
        IS_READABLE_IN_THREAD,
        Message.sent_at > func.coalesce(ReadPosition.read_through, BEFORE_ANY_MESSAGE),
        Message.sender_id != READER_ID,
    )
    .scalar_subquery()
)
LAST_MESSAGE = (
    select(*Message.list_data_columns())
    .where(IS_READABLE_IN_THREAD)
    .order_by(Message.sent_at.desc())
    .limit(1)
    .lateral()
)

THREADS_QUERY = (
    select(
        Thread.id.label("listed_thread_id"),
        Thread.kind,
        Thread.pair_user_ids,
        UNREAD_COUNT.label("unread_count"),
        LAST_MESSAGE,
    )
    .select_from(READER_THREADS.outerjoin(LAST_MESSAGE, true()))
    .where(IS_READABLE_THREAD)
    .order_by(IS_FAMILY_THREAD.desc(), LAST_MESSAGE.c.sent_at.desc().nulls_last(), Thread.id)
)
UNREAD_TOTAL_QUERY = select(func.sum(UNREAD_COUNT)).select_from(READER_THREADS).where(IS_READABLE_THREAD)


async def list_threads(executor: Executor, member: Member) -> Page[ThreadRead]:
    """Return every thread in one page: the family thread, then pairs by their latest message."""
    members = await list_active_members(executor, family_id=member.family_id)
    rows = await fetch_thread_rows(executor, member)
    missing_pairs = list_expected_pairs(member, members) - {tuple(row.pair_user_ids) for row in rows}
    if missing_pairs:
        await create_threads(executor, family_id=member.family_id, pairs=missing_pairs)
        rows = await fetch_thread_rows(executor, member)
    threads = [build_thread(row, members, family_id=member.family_id) for row in rows]
    return Page(items=[thread for thread in threads if thread.last_message or not thread.is_closed], next_cursor=None)


async def count_unread_messages(connection: AsyncConnection, member: Member) -> int:
    """Return 0 for a member without access to messages."""
    if not member.can_view(Area.MESSAGES):
        return 0
    return int(await connection.scalar(UNREAD_TOTAL_QUERY, build_reader_parameters(member)) or 0)


async def fetch_thread_rows(executor: Executor, member: Member) -> Sequence[ThreadRow]:
    return (await executor.execute(THREADS_QUERY, build_reader_parameters(member))).all()


def list_expected_pairs(member: Member, members: Iterable[Member]) -> set[tuple[UUID, ...]]:
    """Return the `pair_user_ids` of each open thread of `member`, including the empty one of the family thread."""
    other_user_ids = {other.user_id for other in members} - {member.user_id}
    return {(), *(tuple(sorted((member.user_id, user_id))) for user_id in other_user_ids)}


async def create_threads(executor: Executor, *, family_id: UUID, pairs: Iterable[tuple[UUID, ...]]) -> None:
    values = [
        {"family_id": family_id, "kind": ThreadKind.PAIR if pair else ThreadKind.FAMILY, "pair_user_ids": list(pair)}
        for pair in sorted(pairs)
    ]
    await executor.execute(insert(Thread).values(values).on_conflict_do_nothing())


def build_thread(row: ThreadRow, members: Iterable[Member], *, family_id: UUID) -> ThreadRead:
    participants = [
        member for member in members if row.kind is ThreadKind.FAMILY or member.user_id in row.pair_user_ids
    ]
    return ThreadRead(
        id=row.listed_thread_id,
        family_id=family_id,
        kind=row.kind,
        member_ids=row.pair_user_ids or [member.user_id for member in participants],
        reader_ids=[member.user_id for member in participants if member.can_view(Area.MESSAGES)],
        is_closed=len(participants) < len(row.pair_user_ids),
        unread_count=row.unread_count,
        last_message=MessageRead.model_validate(row) if row.id else None,
    )
