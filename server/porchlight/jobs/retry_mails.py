from datetime import timedelta

from porchlight.jobs.runner import Job, JobContext
from porchlight.services.mail_queue import retry_queued_mails


async def run_retry(context: JobContext) -> None:
    await retry_queued_mails(context.database, context.gateways.mailer)


job = Job(name="retry_mails", interval=timedelta(minutes=5), run=run_retry)
