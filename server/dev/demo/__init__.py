"""The demo family. Each module's `add_demo_data(session, demo)` adds its records to it."""

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import contacts, documents, events, expenses, invites, messages, purchases, schedule, timeline
from dev.demo.family import DEMO_ACCOUNTS, DemoFamily, create_demo_family
from dev.demo.notifications import mark_demo_history_seen
from porchlight.jobs.runner import JobContext
from porchlight.models.accounts import User


async def seed_demo_family(session: AsyncSession, context: JobContext, *, email_domain: str) -> DemoFamily:
    demo = await create_demo_family(session, context, email_domain=email_domain)
    for module in (contacts, documents, events, expenses, invites, messages, purchases, schedule, timeline):
        await module.add_demo_data(session, demo)
    await demo.backdater.apply_ages(family_id=demo.owner.family_id)
    await mark_demo_history_seen(session, demo)
    return demo


async def seed_demo_family_once(context: JobContext) -> None:
    async with context.database.begin() as session:
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("seed_demo_family"))))
        if not await session.scalar(select(exists().where(User.email == DEMO_ACCOUNTS[0].get_email()))):
            await seed_demo_family(session, context, email_domain="example.com")
