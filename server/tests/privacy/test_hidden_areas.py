"""Writes a marker into every text field of one area, and looks for it in all that a guardian receives."""

import pytest

from porchlight.jobs import email_notifications
from porchlight.jobs.runner import run_job
from porchlight.models.base import Base
from porchlight.permissions import Area
from tests.support.access_rules import RULES, list_family_values
from tests.support.clock import advance_clock
from tests.support.exports import download_export
from tests.support.markers import MARKER, MARKER_WRITERS, write_request_markers
from tests.support.messages import list_pushes
from tests.support.notifications import set_preferences
from tests.support.records import format_instant, list_items

QUERY_OVERRIDES = {
    "query": MARKER,
    "startDate": format_instant(days=-100)[:10],
    "endDate": format_instant(days=100)[:10],
}


async def list_paths(database, family_id, operation):
    """Return the operation's path for each of the family's rows."""
    paths = [operation.split()[1]]
    for name, column in RULES[operation].get("ids", {}).items():
        is_family_table = "family_id" in Base.metadata.tables[column.split(".")[0]].c
        values = await list_family_values(database, family_id, column) if is_family_table else []
        paths = [path.replace(f"{{{name}}}", value) for path in paths for value in values]
    return [path for path in paths if "{" not in path]


async def collect_responses(database, client):
    """Return the body of every GET operation, by path."""
    bodies = {}
    for operation in (name for name in RULES if name.startswith("GET ")):
        query = RULES[operation].get("query", {})
        parameters = {name: QUERY_OVERRIDES.get(name, value) for name, value in query.items()} | {"limit": 100}
        for path in await list_paths(database, client.family_id, operation):
            bodies[path] = (await client.get(path, params=parameters)).text
    return bodies


@pytest.fixture
def find_marker(database, gateways, job_context, users, owner_client, coparent_client, child, open_socket):
    async def find_marker(write_marker, levels):
        """Return the channels on which a guardian with `levels` receives the marker."""
        client = await users.create_guardian(owner_client, **dict.fromkeys(Area, "edit"))
        feed_url = (await client.post("/calendar-feed")).json()["url"]
        await users.set_levels(client, **levels)
        await set_preferences(client, showsPreviews=True)
        socket = await open_socket(client)
        for thread in await list_items(owner_client, "/threads"):
            await socket.send("join", threadId=thread["id"])

        await write_marker(owner_client, coparent_client, child)

        # Frames arrive in commit order, so this change ends them.
        await owner_client.patch("/family", json={"name": "Renamed"})
        frames = await socket.receive_through(lambda frame: frame == {"type": "change", "area": None})
        with advance_clock(minutes=10):
            await run_job(email_notifications.job, job_context)
        contents = await collect_responses(database, client) | {
            "frames": frames,
            "pushes": list_pushes(gateways, client),
            "mails": gateways.mailer.list_mails(client.email),
            "feed": (await client.get(feed_url)).text,
            "export": await download_export(client),
        }
        return {channel for channel, content in contents.items() if MARKER in str(content).lower()}

    return find_marker


@pytest.mark.parametrize("area", Area)
async def test_guardian_without_the_area_never_receives_its_marker(find_marker, area):
    assert await find_marker(MARKER_WRITERS[area], {area: "none"}) == set()


@pytest.mark.parametrize("area", Area)
async def test_guardian_with_only_the_area_receives_its_marker(find_marker, area):
    channels = await find_marker(MARKER_WRITERS[area], dict.fromkeys(Area, "none") | {area: "view"})

    assert {"export", "/threads" if area is Area.MESSAGES else "/activity"} <= channels


async def test_guardian_never_receives_the_notes_of_requests(find_marker):
    assert await find_marker(write_request_markers, {}) == set()
