from datetime import timedelta

from porchlight.jobs.runner import Job, JobContext
from porchlight.services.notifications.emails import email_unseen_notifications


async def send_emails(context: JobContext) -> None:
    await email_unseen_notifications(context.database, context.gateways.mailer)


job = Job(name="email_notifications", interval=timedelta(minutes=1), run=send_emails)
