from datetime import timedelta

from porchlight.jobs.runner import Job, JobContext
from porchlight.services.billing.refunds import apply_refund_event


async def run_refund_import(context: JobContext) -> None:
    for event in await context.gateways.receipt_verifier.list_google_play_refunds():
        async with context.database.begin() as session:
            await apply_refund_event(session, event)


job = Job(name="apply_google_play_refunds", interval=timedelta(hours=1), run=run_refund_import)
