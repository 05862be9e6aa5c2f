"""Mails that must survive an SMTP outage. They are stored with the change that causes them."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.gateways.mailer import Mail, Mailer
from porchlight.models.queued_mails import QueuedMail

QUEUED_MAIL_IDS = "queued_mail_ids"
# A queued mail can hold the address of a deleted account.
MAX_QUEUE_TIME = timedelta(days=7)


def queue_mail(session: AsyncSession, mail: Mail) -> None:
    row = QueuedMail(id=uuid4(), recipient=mail.to, subject=mail.subject, body=mail.body)
    session.add(row)
    session.info.setdefault(QUEUED_MAIL_IDS, []).append(row.id)


async def send_committed_mails(database: Database, mailer: Mailer, session: AsyncSession) -> None:
    """A commit listener. After a failure, the remaining mails wait for `retry_queued_mails`."""
    for mail_id in session.info.pop(QUEUED_MAIL_IDS, []):
        await send_queued_mail(database, mailer, mail_id=mail_id)


async def retry_queued_mails(database: Database, mailer: Mailer) -> None:
    async with database.begin() as session:
        await session.execute(delete(QueuedMail).where(QueuedMail.created_at < get_current_time() - MAX_QUEUE_TIME))
        # A run ends at its first failure. In a random order, a mail that always fails cannot block the others.
        mail_ids = list(await session.scalars(select(QueuedMail.id).order_by(func.random())))
    for mail_id in mail_ids:
        await send_queued_mail(database, mailer, mail_id=mail_id)


async def send_queued_mail(database: Database, mailer: Mailer, *, mail_id: UUID) -> None:
    """The row lock keeps two processes from sending the same mail."""
    async with database.begin() as session:
        row = await session.get(QueuedMail, mail_id, with_for_update={"skip_locked": True})
        if row is not None:
            await mailer.send(Mail(to=row.recipient, subject=row.subject, body=row.body))
            await session.delete(row)
