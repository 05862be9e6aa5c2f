from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.family import DemoFamily
from porchlight.models.audit import AuditAction
from porchlight.models.notifications import Notification, NotificationKind


async def mark_demo_history_seen(session: AsyncSession, demo: DemoFamily) -> None:
    """Seeding notifies every record at once. Only unread messages and open requests stay unseen."""
    is_open_request = (Notification.kind == NotificationKind.REQUESTS) & (Notification.action == AuditAction.CREATED)
    await session.execute(
        update(Notification)
        .where(Notification.family_id == demo.owner.family_id)
        .where(Notification.kind != NotificationKind.MESSAGES, ~is_open_request)
        .values(unseen_since=None, needs_email=False)
    )
