"""Reads a member's notifications."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from porchlight.clock import get_current_time
from porchlight.models.accounts import User
from porchlight.models.family import Membership
from porchlight.models.notifications import Notification, NotificationKind
from porchlight.permissions import Member
from porchlight.schemas.base import Page, PageRequest
from porchlight.schemas.notifications import (
    Alert,
    NotificationRead,
    NotificationsSeen,
    NotificationSubject,
    NotificationTarget,
    UnseenSummary,
)
from porchlight.services.family.members import IS_ACTIVE
from porchlight.services.filters import VISIBLE_AREAS
from porchlight.services.history.purge import RESTORE_PERIOD
from porchlight.services.messaging.threads import count_unread_messages
from porchlight.services.notifications.delivery import mark_seen
from porchlight.services.notifications.preferences import get_preferences, is_in_quiet_hours
from porchlight.services.notifications.text import compose_alert_text, compose_text
from porchlight.services.pagination import Paginator

MAX_ALERT_COUNT = 5
# Shorter than the restore period, so that a label never outlives the purge of its record.
RETENTION_PERIOD = RESTORE_PERIOD - timedelta(days=1)


class NotificationRow(NotificationSubject):
    id: UUID
    actor_name: str | None
    created_at: datetime
    unseen_since: datetime | None


IS_LISTED = (Notification.membership_id == bindparam("membership_id")) & or_(
    Notification.area.is_(None), Notification.area == any_(VISIBLE_AREAS)
)
IS_UNSEEN = Notification.unseen_since.is_not(None)

ACTIVE_ACTOR_NAME = (
    select(User.display_name)
    .join(Membership, Membership.user_id == User.id)
    .where(User.id == Notification.actor_id, Membership.family_id == Notification.family_id, IS_ACTIVE)
    .scalar_subquery()
)
NOTIFICATIONS_QUERY = select(Notification.__table__, ACTIVE_ACTOR_NAME.label("actor_name")).where(IS_LISTED)
SORT_KEYS = ("created_at", "id")
NOTIFICATIONS_PAGINATOR = Paginator(NOTIFICATIONS_QUERY, NotificationRow, sort_keys=SORT_KEYS, descending=True)
UNSEEN_PAGINATOR = Paginator(
    NOTIFICATIONS_QUERY.where(IS_UNSEEN), NotificationRow, sort_keys=SORT_KEYS, descending=True
)
UNSEEN_COUNTS_QUERY = select(func.count(), func.count().filter(Notification.kind != NotificationKind.MESSAGES)).where(
    IS_LISTED, IS_UNSEEN
)


def build_listing_parameters(member: Member) -> dict[str, Any]:
    """Return the parameters of IS_LISTED. The current permissions apply, not those at the time of the change."""
    return {"membership_id": member.membership_id, "visible_areas": member.list_visible_areas()}


async def list_notifications(
    connection: AsyncConnection, member: Member, *, page: PageRequest
) -> Page[NotificationRead]:
    rows = await NOTIFICATIONS_PAGINATOR.fetch_page(connection, page, build_listing_parameters(member))
    return Page(items=[build_notification(row) for row in rows.items], next_cursor=rows.next_cursor)


def build_notification(row: NotificationRow) -> NotificationRead:
    title, body = compose_text(row, actor_name=row.actor_name)
    return NotificationRead.model_validate(dict(row, title=title, body=body, is_seen=row.unseen_since is None))


async def summarize_unseen(connection: AsyncConnection, member: Member) -> UnseenSummary:
    result = await connection.execute(UNSEEN_COUNTS_QUERY, build_listing_parameters(member))
    unseen_count, non_message_count = result.one()
    return UnseenSummary(
        unseen_count=unseen_count,
        badge_count=non_message_count + await count_unread_messages(connection, member),
        alerts=await list_alerts(connection, member) if unseen_count else [],
    )


async def list_alerts(connection: AsyncConnection, member: Member) -> list[Alert]:
    preferences = await get_preferences(connection, user_id=member.user_id)
    if is_in_quiet_hours(preferences, get_current_time(), time_zone=member.time_zone):
        return []
    page = PageRequest(limit=MAX_ALERT_COUNT)
    rows = await UNSEEN_PAGINATOR.fetch_page(connection, page, build_listing_parameters(member))
    return [build_alert(row, shows_previews=preferences.shows_previews) for row in rows.items]


def build_alert(row: NotificationRow, *, shows_previews: bool) -> Alert:
    title, body = compose_alert_text(row, actor_name=row.actor_name, shows_previews=shows_previews)
    return Alert(title=title, body=body, target=NotificationTarget.model_validate(row), created_at=row.created_at)


async def mark_notifications_seen(session: AsyncSession, member: Member, *, body: NotificationsSeen) -> None:
    await mark_seen(session, member, record_id=body.record_id, through=body.through or get_current_time())


async def delete_expired_notifications(session: AsyncSession) -> None:
    await session.execute(delete(Notification).where(Notification.created_at < get_current_time() - RETENTION_PERIOD))
