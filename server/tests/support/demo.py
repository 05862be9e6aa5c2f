from uuid import uuid4

from dev.demo import seed_demo_family


async def seed_new_demo_family(job_context):
    async with job_context.database.begin() as session:
        return await seed_demo_family(session, job_context, email_domain=f"{uuid4().hex}.example.com")
