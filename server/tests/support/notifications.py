from tests.support.records import create_record, list_items

ALWAYS_QUIET = {"hasQuietHours": True, "quietStart": "00:00", "quietEnd": "23:59:59.999999"}


async def set_preferences(client, **preferences):
    response = await client.put("/me/notification-preferences", json=preferences)
    assert response.status_code == 200, response.text


async def list_titles(client):
    return [notification["title"] for notification in await list_items(client, "/notifications")]


async def get_summary(client):
    return (await client.get("/notifications/unseen")).json()


async def share_update(client, child):
    return await create_record(
        client, "/timeline-entries", childId=child["id"], category="general", body="Lost a tooth"
    )
