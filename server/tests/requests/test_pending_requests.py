from uuid import UUID

import pytest

from porchlight.services.family.members import list_active_members
from porchlight.services.schedule.pending_requests import list_pending_requests
from tests.support.requests import (
    agree_request,
    build_holiday_body,
    build_pattern_body,
    build_swap_body,
    submit_request,
)


@pytest.fixture(autouse=True)
async def requests(owner_client, coparent_client, child):
    await agree_request(owner_client, coparent_client, build_swap_body(child))
    for build_body in (build_holiday_body, build_pattern_body, build_swap_body):
        await submit_request(coparent_client, build_body(child))


async def list_pending_kinds(database, client):
    async with database.connect() as connection:
        members = await list_active_members(connection, family_id=UUID(client.family_id))
        [member] = [member for member in members if str(member.user_id) == client.user_id]
        return [request.kind for request in await list_pending_requests(connection, member)]


async def test_parent_gets_pending_requests_of_all_kinds_by_start_date(database, owner_client):
    assert await list_pending_kinds(database, owner_client) == ["pattern", "swap", "holiday"]


async def test_guardian_gets_no_request(database, guardian_client):
    assert await list_pending_kinds(database, guardian_client) == []
