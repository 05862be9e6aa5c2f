"""Stores a notification with the write that causes it, and sends it to the push gateway after the commit."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import ARRAY, ColumnElement, DateTime, Uuid, any_, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Executor
from porchlight.gateways.push import PushGateway
from porchlight.models.accounts import User
from porchlight.models.family import Membership
from porchlight.models.notifications import Notification, NotificationSettings
from porchlight.permissions import Audience, Member
from porchlight.schemas.notifications import NotificationPreferences, NotificationSubject, NotificationTarget
from porchlight.services.family.members import ACTIVE_MEMBERS_QUERY, build_member
from porchlight.services.notifications.preferences import PREFERENCE_COLUMNS, build_preferences, is_in_quiet_hours
from porchlight.services.notifications.rules import EMAILED_KINDS
from porchlight.services.notifications.text import compose_alert_text

MAX_LABEL_LENGTH = 140
PENDING_PUSHES = "pending_pushes"

SUBSCRIBERS_QUERY = (
    ACTIVE_MEMBERS_QUERY.add_columns(User.display_name, *PREFERENCE_COLUMNS)
    .join(User, User.id == Membership.user_id)
    .outerjoin(NotificationSettings, NotificationSettings.user_id == Membership.user_id)
)

logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class Subscriber:
    member: Member
    display_name: str
    preferences: NotificationPreferences


@dataclass(frozen=True, slots=True)
class PendingPush:
    subject: NotificationSubject
    # None for a former member, and for a change that has no actor.
    actor: Subscriber | None
    recipients: list[Subscriber]
    created_at: datetime


def shorten_label(label: str) -> str:
    return label if len(label) <= MAX_LABEL_LENGTH else f"{label[: MAX_LABEL_LENGTH - 1]}…"


def build_upsert(created_at: ColumnElement[datetime], *conditions: ColumnElement[bool]) -> Insert:
    """Return the statement that stores a notification for each recipient whose membership meets `conditions`.

    It takes the parameters of `build_upsert_parameters`.
    """
    columns = Notification.__table__.c
    bound_names = (*NotificationSubject.model_fields, "needs_email")
    replaced_values = {name: bindparam(f"new_{name}", type_=columns[name].type) for name in bound_names}
    values: dict[str, Any] = replaced_values | {
        "id": func.gen_random_uuid(),
        "family_id": Membership.family_id,
        "membership_id": Membership.id,
        "created_at": created_at,
        "unseen_since": created_at,
    }
    is_recipient = Membership.id == any_(bindparam("recipient_membership_ids", type_=ARRAY(Uuid())))
    # A fixed order of row locks prevents a deadlock between concurrent writes.
    rows = select(*values.values()).where(is_recipient, *conditions).order_by(Membership.id)
    statement = insert(Notification).from_select(list(values), rows)
    return statement.on_conflict_do_update(
        index_elements=["membership_id", "record_id"],
        set_={name: statement.excluded[name] for name in (*bound_names, "created_at")}
        | {"unseen_since": func.coalesce(Notification.unseen_since, statement.excluded.unseen_since)},
    )


def build_upsert_parameters(subject: NotificationSubject, recipients: Iterable[Subscriber]) -> dict[str, Any]:
    return {f"new_{name}": value for name, value in subject} | {
        "new_needs_email": subject.kind in EMAILED_KINDS,
        "recipient_membership_ids": [recipient.member.membership_id for recipient in recipients],
    }


UPSERT_STATEMENT = build_upsert(bindparam("now", type_=DateTime(timezone=True)))


async def list_subscribers(executor: Executor, *, family_id: UUID) -> list[Subscriber]:
    """Return the family's active members with their preferences."""
    rows = await executor.execute(SUBSCRIBERS_QUERY, {"family_id": family_id})
    return [Subscriber(build_member(row), row.display_name, build_preferences(row)) for row in rows]


def select_recipients(
    subscribers: Iterable[Subscriber], subject: NotificationSubject, audience: Audience = Audience.MEMBERS
) -> list[Subscriber]:
    return [
        subscriber
        for subscriber in subscribers
        if subscriber.member.user_id != subject.actor_id
        and (subscriber.member.can_view(subject.area, audience) or is_own_membership(subject, subscriber.member))
        and subject.kind not in subscriber.preferences.muted_kinds
    ]


def is_own_membership(subject: NotificationSubject, member: Member) -> bool:
    return subject.record_type == "membership" and subject.record_id == member.user_id


def find_subscriber(subscribers: Iterable[Subscriber], user_id: UUID | None) -> Subscriber | None:
    return next((subscriber for subscriber in subscribers if subscriber.member.user_id == user_id), None)


async def notify_members(
    session: AsyncSession, subject: NotificationSubject, *, family_id: UUID, audience: Audience
) -> None:
    subscribers = await list_subscribers(session, family_id=family_id)
    recipients = select_recipients(subscribers, subject, audience)
    actor = find_subscriber(subscribers, subject.actor_id)
    now = get_current_time()
    connection = await session.connection()
    if actor is not None:
        # Whoever acts on a record has seen it.
        await mark_seen(connection, actor.member, record_id=subject.record_id, through=now)
    if recipients:
        await connection.execute(UPSERT_STATEMENT, build_upsert_parameters(subject, recipients) | {"now": now})
        session.info.setdefault(PENDING_PUSHES, []).append(PendingPush(subject, actor, recipients, now))


async def mark_seen(executor: Executor, member: Member, *, record_id: UUID | None, through: datetime) -> None:
    """Cover one record, or all if `record_id` is None. A notification later than `through` stays unseen."""
    conditions = [Notification.record_id == record_id] if record_id else []
    await executor.execute(
        update(Notification)
        .where(Notification.membership_id == member.membership_id, Notification.unseen_since.is_not(None))
        .where(Notification.created_at <= through, *conditions)
        .values(unseen_since=None, needs_email=False)
    )


async def send_pending_pushes(push: PushGateway, session: AsyncSession) -> None:
    """A commit listener: `session` has committed."""
    for pending_push in session.info.pop(PENDING_PUSHES, []):
        await send_push(push, pending_push)


async def send_push(push: PushGateway, pending_push: PendingPush) -> None:
    """A failure is logged and not raised, because the write is committed and the notification is stored."""
    subject, created_at = pending_push.subject, pending_push.created_at
    target = NotificationTarget(record_type=subject.record_type, record_id=subject.record_id, action=subject.action)
    actor_name = pending_push.actor.display_name if pending_push.actor else None
    for recipient in pending_push.recipients:
        if is_in_quiet_hours(recipient.preferences, created_at, time_zone=recipient.member.time_zone):
            continue
        title, body = compose_alert_text(
            subject, actor_name=actor_name, shows_previews=recipient.preferences.shows_previews
        )
        try:
            await push.send(recipient.member.user_id, title, body, target=target, created_at=created_at)
        except Exception:
            logger.exception("push_failed", user_id=recipient.member.user_id)
