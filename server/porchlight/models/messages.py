from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    DateTime,
    ForeignKey,
    Index,
    UniqueConstraint,
    Uuid,
    any_,
    bindparam,
    case,
    literal_column,
    select,
)
from sqlalchemy.orm import Mapped, mapped_column

from porchlight.models.base import Base, FamilyId, PrimaryKey, UserId
from porchlight.models.files import IMAGE_MIME_TYPES, FileField, FileOwner
from porchlight.permissions import Area, Member


class ThreadKind(StrEnum):
    FAMILY = "family"
    PAIR = "pair"


class Thread(Base):
    __tablename__ = "threads"
    __table_args__ = (
        UniqueConstraint("family_id", "pair_user_ids"),
        CheckConstraint("cardinality(pair_user_ids) = CASE kind WHEN 'pair' THEN 2 ELSE 0 END", name="pair_size"),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    kind: Mapped[ThreadKind]
    # Ascending for a pair, and empty for the family thread.
    pair_user_ids: Mapped[list[UUID]]
    last_sequence: Mapped[int] = mapped_column(default=0)
    last_sent_at: Mapped[datetime | None]


# Read conditions for a member with access to the area. They take the parameters of `build_reader_parameters`.
READER_ID = bindparam("reader_id", type_=Uuid())
BEFORE_ANY_MESSAGE = literal_column("'-infinity'::timestamptz", DateTime(timezone=True))
IS_FAMILY_THREAD = Thread.kind == ThreadKind.FAMILY
IS_READABLE_THREAD = (Thread.family_id == bindparam("reader_family_id")) & (
    IS_FAMILY_THREAD | (any_(Thread.pair_user_ids) == READER_ID)
)
# A member sees the family thread from the start of their membership, and the whole of a pair thread.
READABLE_SINCE = case(
    (IS_FAMILY_THREAD, bindparam("reader_joined_at", type_=DateTime(timezone=True))), else_=BEFORE_ANY_MESSAGE
)


def build_reader_parameters(member: Member) -> dict[str, Any]:
    return {"reader_id": member.user_id, "reader_family_id": member.family_id, "reader_joined_at": member.joined_at}


class Message(FileOwner):
    """`sequence` and `sent_at` are assigned under the thread's row lock, and both increase strictly within a thread.

    One index on `sent_at` therefore serves paging, read positions and the start of a membership.
    """

    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("thread_id", "sent_at"), Index(None, "family_id", "sent_at", "id"))

    record_type = "message"
    area = Area.MESSAGES
    file_fields = (FileField("attachment_url", IMAGE_MIME_TYPES),)

    family_id: Mapped[FamilyId]
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"))
    sequence: Mapped[int]
    sender_id: Mapped[UserId]
    text: Mapped[str]
    attachment_url: Mapped[str | None]
    sent_at: Mapped[datetime]
    # {reader's user id: RFC 3339 instant}. It never holds the sender.
    read_times: Mapped[dict[str, Any]] = mapped_column(server_default="{}")

    @classmethod
    def build_read_condition(cls, member: Member) -> ColumnElement[bool]:
        is_readable = (Thread.id == cls.thread_id) & IS_READABLE_THREAD & (cls.sent_at >= READABLE_SINCE)
        return select(Thread.id).where(is_readable).correlate(cls).params(build_reader_parameters(member)).exists()


class ReadPosition(Base):
    __tablename__ = "read_positions"

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("threads.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # The `sent_at` of the latest message that the user has read.
    read_through: Mapped[datetime]
