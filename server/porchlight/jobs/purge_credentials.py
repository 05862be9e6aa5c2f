from datetime import timedelta

from porchlight.jobs.runner import Job, JobContext
from porchlight.services.accounts.devices import purge_expired_tokens
from porchlight.services.accounts.email_codes import purge_expired_codes
from porchlight.services.accounts.rate_limits import purge_expired_counters


async def run_purge(context: JobContext) -> None:
    for purge in (purge_expired_codes, purge_expired_counters, purge_expired_tokens):
        async with context.database.begin() as session:
            await purge(session)


job = Job(name="purge_credentials", interval=timedelta(hours=1), run=run_purge)
