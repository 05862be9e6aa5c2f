"""Emails a member whose app has not shown an important notification, because a closed app may not wake."""

from datetime import timedelta
from typing import Any
from uuid import UUID

import structlog
from sqlalchemy import Row, bindparam, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.errors import ServiceUnavailableError
from porchlight.gateways.mailer import Mail, Mailer
from porchlight.models.accounts import User
from porchlight.models.family import Family, Membership
from porchlight.models.notifications import Notification, NotificationSettings
from porchlight.services.family.members import IS_ACTIVE, MEMBER_COLUMNS, build_member
from porchlight.services.notifications.preferences import (
    DEFAULT_PREFERENCES,
    PREFERENCE_COLUMNS,
    build_preferences,
    is_in_quiet_hours,
)

UNSEEN_DELAY = timedelta(minutes=5)
MIN_EMAIL_INTERVAL = timedelta(hours=1)

SUBJECT = "Something new in Porchlight"
BODY = (
    "There is something new for you in Porchlight. Open the app to see it.\n\n"
    "You can turn these emails off in the app, under Account, then Notifications."
)

IS_DUE = Notification.needs_email & (Notification.unseen_since <= bindparam("unseen_before"))

DUE_MEMBERS_QUERY = (
    select(*MEMBER_COLUMNS, *PREFERENCE_COLUMNS, User.email)
    .join(Family, Family.id == Membership.family_id)
    .join(User, User.id == Membership.user_id)
    .outerjoin(NotificationSettings, NotificationSettings.user_id == Membership.user_id)
    .where(
        Membership.id.in_(select(Notification.membership_id).where(IS_DUE)),
        IS_ACTIVE,
        or_(
            NotificationSettings.last_emailed_at.is_(None),
            NotificationSettings.last_emailed_at <= bindparam("emailed_before"),
        ),
    )
)

logger = structlog.get_logger()


async def email_unseen_notifications(database: Database, mailer: Mailer) -> None:
    now = get_current_time()
    parameters = {"unseen_before": now - UNSEEN_DELAY, "emailed_before": now - MIN_EMAIL_INTERVAL}
    async with database.connect() as connection:
        rows = (await connection.execute(DUE_MEMBERS_QUERY, parameters)).all()
    for row in rows:
        if is_in_quiet_hours(build_preferences(row), now, time_zone=row.time_zone):
            continue
        try:
            await email_member(database, mailer, row)
        except ServiceUnavailableError:
            logger.exception("notification_email_failed", user_id=row.user_id)


async def email_member(database: Database, mailer: Mailer, row: Row[*tuple[Any, ...]]) -> None:
    """`row` comes from DUE_MEMBERS_QUERY. If the mailer fails, the notifications stay due for the next run."""
    member = build_member(row)
    started_at = get_current_time()
    is_covered = (
        (Notification.membership_id == member.membership_id)
        & Notification.needs_email
        & (Notification.created_at <= started_at)
    )
    async with database.connect() as connection:
        areas = list(await connection.scalars(select(Notification.area).where(is_covered).distinct()))
    should_send = build_preferences(row).sends_email and any(member.can_view(area) for area in areas)
    # No row lock is held during the SMTP exchange, because a lock on a notification delays its thread.
    if should_send:
        await mailer.send(Mail(to=row.email, subject=SUBJECT, body=BODY))
    async with database.begin() as session:
        await session.execute(update(Notification).where(is_covered).values(needs_email=False))
        if should_send:
            await record_email_time(session, user_id=member.user_id)


async def record_email_time(session: AsyncSession, *, user_id: UUID) -> None:
    values = {"last_emailed_at": get_current_time()}
    statement = insert(NotificationSettings).values(user_id=user_id, **DEFAULT_PREFERENCES.model_dump(), **values)
    await session.execute(statement.on_conflict_do_update(index_elements=["user_id"], set_=values))
