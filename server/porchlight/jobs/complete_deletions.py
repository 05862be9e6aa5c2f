from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial

import structlog
from sqlalchemy import select

from porchlight.clock import get_current_time
from porchlight.jobs.runner import Job, JobContext
from porchlight.models.family import Family
from porchlight.models.privacy import DeletionRequest
from porchlight.services.files.directory_deletions import retry_directory_deletions
from porchlight.services.privacy.account_deletion import IS_RECEIVED, complete_request
from porchlight.services.privacy.family_deletion import erase_family_if_due

logger = structlog.get_logger()


async def complete_deletions(context: JobContext) -> None:
    database, storage, now = context.database, context.gateways.file_storage, get_current_time()
    async with database.connect() as connection:
        family_ids = await connection.scalars(select(Family.id).where(Family.deletion_due_at <= now))
        user_ids = await connection.scalars(
            select(DeletionRequest.user_id).where(IS_RECEIVED, DeletionRequest.due_at <= now)
        )
    deletions: list[Callable[..., Awaitable[None]]] = [
        *(partial(erase_family_if_due, family_id=family_id) for family_id in family_ids),
        *(partial(complete_request, user_id=user_id) for user_id in user_ids),
    ]
    for run_deletion in deletions:
        # One failure must not keep the other deletions past their deadline.
        try:
            async with database.begin() as session:
                await run_deletion(session, database, storage)
        except Exception:
            logger.exception("deletion_failed")
    await retry_directory_deletions(database, storage)


job = Job(name="complete_deletions", interval=timedelta(minutes=15), run=complete_deletions)
