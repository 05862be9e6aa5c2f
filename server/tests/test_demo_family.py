from tests.support.demo import seed_new_demo_family
from tests.support.records import list_items


async def test_activity_is_spread_over_many_days(job_context, users):
    demo = await seed_new_demo_family(job_context)

    entries = await list_items(await users.sign_in(demo.owner.user_id), "/activity", limit=100)

    assert len({entry["createdAt"][:10] for entry in entries}) > 30
