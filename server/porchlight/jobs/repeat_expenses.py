from datetime import timedelta

from porchlight.jobs.runner import Job, JobContext
from porchlight.services.expenses.series import create_due_expenses


async def run_repeats(context: JobContext) -> None:
    await create_due_expenses(context.database)


job = Job(name="repeat_expenses", interval=timedelta(minutes=15), run=run_repeats)
