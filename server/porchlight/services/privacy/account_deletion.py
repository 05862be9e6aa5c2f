"""Records a request to delete an account, and completes it once it is due."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Database, Executor
from porchlight.gateways.file_storage import FileStorage
from porchlight.models.accounts import User
from porchlight.models.calendar_feeds import CalendarFeed
from porchlight.models.family import Membership
from porchlight.models.files import File
from porchlight.models.idempotency import IdempotencyKey
from porchlight.models.notifications import Notification, NotificationSettings
from porchlight.models.privacy import DeletionRequest, DeletionStatus, PendingExport, StoredExport
from porchlight.models.sign_in import AttemptCounter, EmailCode
from porchlight.permissions import Caller, Member, Role
from porchlight.schemas.accounts import IdentityProof
from porchlight.schemas.privacy import DeletionRequestRead
from porchlight.services.accounts.credentials import confirm_identity
from porchlight.services.accounts.devices import revoke_tokens
from porchlight.services.accounts.profile import get_user
from porchlight.services.export.stored import get_storage_prefix
from porchlight.services.family.departures import end_membership
from porchlight.services.family.members import IS_ACTIVE, list_active_members, lock_family
from porchlight.services.family.memberships import has_other_members
from porchlight.services.files.directory_deletions import schedule_directory_deletion
from porchlight.services.mail_queue import queue_mail
from porchlight.services.privacy import family_deletion, mails
from porchlight.settings import Settings

# A family that is created during this period adds its notice, and the sum must stay within 30 days.
CANCELLATION_PERIOD = family_deletion.NOTICE_PERIOD

IS_RECEIVED = DeletionRequest.status == DeletionStatus.RECEIVED


async def find_request(executor: Executor, *, user_id: UUID) -> DeletionRequestRead | None:
    row = (await executor.execute(select(DeletionRequest.__table__).where(DeletionRequest.user_id == user_id))).first()
    return DeletionRequestRead.model_validate(row) if row else None


async def request_deletion(
    session: AsyncSession, database: Database, settings: Settings, caller: Caller, *, proof: IdentityProof
) -> DeletionRequestRead:
    """A repeated request keeps the first one's due time."""
    await confirm_identity(session, database, settings, user_id=caller.user_id, proof=proof)
    member = await lock_membership(session, user_id=caller.user_id)
    if member is not None and member.role is Role.OWNER and await has_other_members(session, member):
        await family_deletion.start_notice(session, await lock_family(session, family_id=member.family_id))

    due_at = get_current_time() + CANCELLATION_PERIOD
    statement = insert(DeletionRequest).values(user_id=caller.user_id, due_at=due_at).on_conflict_do_nothing()
    if await session.scalar(statement.returning(DeletionRequest.id)) is not None:
        email = (await get_user(session, user_id=caller.user_id)).email
        due_date = mails.format_local_date(due_at, member.time_zone if member else "UTC")
        queue_mail(session, mails.build_deletion_received_mail(email, due_date=due_date))
    request = await find_request(session, user_id=caller.user_id)
    assert request is not None
    return request


async def cancel_request(session: AsyncSession, caller: Caller) -> None:
    """An owner's cancellation also ends the family's notice. Without a request, nothing changes."""
    member = await lock_membership(session, user_id=caller.user_id)
    statement = delete(DeletionRequest).where(DeletionRequest.user_id == caller.user_id, IS_RECEIVED)
    is_cancelled = await session.scalar(statement.returning(DeletionRequest.id)) is not None
    if is_cancelled and member is not None and member.role is Role.OWNER:
        await family_deletion.cancel_notice(session, member)


async def complete_request(session: AsyncSession, database: Database, storage: FileStorage, *, user_id: UUID) -> None:
    """Do nothing if the request was cancelled or is not due. An owner's request waits for the family's notice."""
    member = await lock_membership(session, user_id=user_id)
    now = get_current_time()
    query = select(DeletionRequest).where(DeletionRequest.user_id == user_id, IS_RECEIVED)
    request = await session.scalar(query.where(DeletionRequest.due_at <= now).with_for_update())
    if request is None:
        return

    if member is not None and member.role is Role.OWNER:
        family = await lock_family(session, family_id=member.family_id)
        if await has_other_members(session, member):
            request.due_at = await family_deletion.start_notice(session, family)
            if request.due_at > now:
                return
        await family_deletion.erase_family(session, database, storage, family)
    elif member is not None:
        await end_membership(session, member, actor_id=user_id)

    await erase_account(session, user_id=user_id)
    schedule_directory_deletion(session, database, storage, prefix=get_storage_prefix(user_id))
    request.status = DeletionStatus.DONE


async def lock_membership(session: AsyncSession, *, user_id: UUID) -> Member | None:
    """Lock the user's family, if any, and return their membership as it is under that lock."""
    family_id = await session.scalar(select(Membership.family_id).where(Membership.user_id == user_id, IS_ACTIVE))
    if family_id is None:
        return None
    await lock_family(session, family_id=family_id)
    members = await list_active_members(session, family_id=family_id)
    return next((member for member in members if member.user_id == user_id), None)


async def erase_account(session: AsyncSession, *, user_id: UUID) -> None:
    email = (await get_user(session, user_id=user_id)).email
    membership_ids = select(Membership.id).where(Membership.user_id == user_id)
    for statement in (
        # This waits for an export that is being written, so it precedes the changes to User and StoredExport.
        delete(PendingExport).where(PendingExport.user_id == user_id),
        update(User).where(User.id == user_id).values(email=None, display_name="", phone=None, password_hash=None),
        # Uploads that no record names; the job `purge_files` removes them.
        update(File)
        .where(File.uploaded_by == user_id, File.expires_at.is_not(None))
        .values(expires_at=get_current_time()),
        delete(NotificationSettings).where(NotificationSettings.user_id == user_id),
        delete(StoredExport).where(StoredExport.user_id == user_id),
        delete(Notification).where(Notification.membership_id.in_(membership_ids)),
        delete(CalendarFeed).where(CalendarFeed.membership_id.in_(membership_ids)),
        delete(IdempotencyKey).where(IdempotencyKey.membership_id.in_(membership_ids)),
        delete(EmailCode).where(EmailCode.email == email),
        delete(AttemptCounter).where(AttemptCounter.subject.in_([email, str(user_id)])),
    ):
        await session.execute(statement)
    await revoke_tokens(session, user_id=user_id)
    queue_mail(session, mails.build_account_deleted_mail(email))
