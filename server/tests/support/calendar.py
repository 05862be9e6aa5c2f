from tests.support.records import create_record

# Tuesdays at 16:00 in Europe/London, which is on UTC until 28 March.
SWIMMING = {"title": "Swimming", "startAt": "2027-03-02T16:00:00Z", "endAt": "2027-03-02T16:45:00Z"}


async def create_event(client, **fields):
    return await create_record(client, "/events", **SWIMMING | fields)


async def get_calendar(client, start_date="2027-03-01", end_date="2027-03-21"):
    response = await client.get("/calendar", params={"startDate": start_date, "endDate": end_date})
    assert response.status_code == 200, response.text
    return response.json()


async def list_occurrence_values(client, field, *dates):
    return [occurrence[field] for occurrence in (await get_calendar(client, *dates))["occurrences"]]
