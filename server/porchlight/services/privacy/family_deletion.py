"""Deletes a family, after a notice period if it has other members."""

from collections.abc import Callable
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.gateways.file_storage import FileStorage
from porchlight.gateways.mailer import Mail
from porchlight.models.accounts import User
from porchlight.models.audit import AuditAction
from porchlight.models.family import Family, Membership
from porchlight.models.privacy import DeletionRequest
from porchlight.permissions import Member
from porchlight.services.family.details import describe_family
from porchlight.services.family.members import IS_ACTIVE, lock_family
from porchlight.services.family.memberships import has_other_members
from porchlight.services.files.directory_deletions import schedule_directory_deletion
from porchlight.services.history.audit import announce_change, append_audit_entry, compute_changes
from porchlight.services.mail_queue import queue_mail
from porchlight.services.privacy import mails

NOTICE_PERIOD = timedelta(days=14)


async def delete_family(session: AsyncSession, database: Database, storage: FileStorage, owner: Member) -> None:
    family = await lock_family(session, family_id=owner.family_id)
    if await has_other_members(session, owner):
        await start_notice(session, family)
    else:
        await erase_family(session, database, storage, family)


async def start_notice(session: AsyncSession, family: Family) -> datetime:
    """Return the time of the deletion. A running notice keeps its time. `family` must be locked."""
    if family.deletion_due_at is not None:
        return family.deletion_due_at
    due_at = get_current_time() + NOTICE_PERIOD
    await set_due_time(session, family, due_at=due_at)
    due_date = mails.format_local_date(due_at, family.time_zone)
    await email_other_members(session, family, partial(mails.build_family_notice_mail, due_date=due_date))
    return due_at


async def cancel_notice(session: AsyncSession, owner: Member) -> None:
    """The owner's deletion request is cancelled too, because it cannot complete while the family exists."""
    family = await lock_family(session, family_id=owner.family_id)
    if family.deletion_due_at is not None:
        await session.execute(delete(DeletionRequest).where(DeletionRequest.user_id == owner.user_id))
        await set_due_time(session, family, due_at=None)
        await email_other_members(session, family, mails.build_family_kept_mail)


async def erase_family_if_due(
    session: AsyncSession, database: Database, storage: FileStorage, *, family_id: UUID
) -> None:
    """The due time is read under the family's lock, so a concurrent cancellation is seen."""
    query = select(Family).where(Family.id == family_id, Family.deletion_due_at <= get_current_time())
    if family := await session.scalar(query.with_for_update(key_share=True)):
        await erase_family(session, database, storage, family)


async def erase_family(session: AsyncSession, database: Database, storage: FileStorage, family: Family) -> None:
    """`family` must be locked. Foreign keys cascade to all its rows."""
    await email_other_members(session, family, mails.build_family_deleted_mail)
    await announce_change(session, describe_family(family))
    await session.delete(family)
    await session.flush()
    schedule_directory_deletion(session, database, storage, prefix=str(family.id))


async def set_due_time(session: AsyncSession, family: Family, *, due_at: datetime | None) -> None:
    changes = compute_changes({"deletion_due_at": family.deletion_due_at}, {"deletion_due_at": due_at})
    family.deletion_due_at = due_at
    await append_audit_entry(
        session, describe_family(family), actor_id=family.owner_id, action=AuditAction.UPDATED, changes=changes
    )


async def email_other_members(session: AsyncSession, family: Family, build_mail: Callable[[str], Mail]) -> None:
    """These mails ignore notification preferences, because a member who misses them can lose their records."""
    query = (
        select(User.email)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.family_id == family.id, IS_ACTIVE, User.id != family.owner_id)
    )
    for email in filter(None, await session.scalars(query)):
        queue_mail(session, build_mail(email))
