from porchlight.models.family import Family


async def submit_receipt(client, receipt, platform="ios"):
    return await client.post("/purchases", json={"platform": platform, "receipt": receipt})


async def is_family_unlocked(database, client):
    async with database.begin() as session:
        return (await session.get_one(Family, client.family_id)).unlocked
