from uuid import uuid4

from dev.demo import seed_demo_family
from tests.support.records import list_items


async def test_activity_is_spread_over_many_days(database, job_context, users):
    async with database.begin() as session:
        demo = await seed_demo_family(session, job_context, email_domain=f"{uuid4().hex}.example.com")

    entries = await list_items(await users.sign_in(demo.owner.user_id), "/activity", limit=100)

    assert len({entry["createdAt"][:10] for entry in entries}) > 30
