import asyncio

import pytest
from sqlalchemy import func, make_url, select, text

from porchlight.application import create_app
from porchlight.database import CONNECTION_TIMEOUTS, Database
from porchlight.errors import ServiceUnavailableError
from porchlight.models.children import Child
from tests.support.locks import wait_for_blocked_backend
from tests.support.polling import TIMEOUT_SECONDS
from tests.support.records import generate_id, get_error, list_items
from tests.support.tcp_proxy import TcpProxy
from tests.support.users import ApiClient


@pytest.fixture
async def proxy(settings):
    url = make_url(settings.database_url)
    proxy = TcpProxy(url.host, url.port or 5432)
    await proxy.start()
    yield proxy
    proxy.stop()


@pytest.fixture
async def client(settings, gateways, proxy, owner_client, monkeypatch, request):
    """The owner's client, on an application whose two pools are connected through `proxy`.

    The optional parameter is the statement timeout in seconds.
    """
    monkeypatch.setitem(CONNECTION_TIMEOUTS, "command_timeout", getattr(request, "param", TIMEOUT_SECONDS))
    url = make_url(settings.database_url).set(host="127.0.0.1", port=proxy.port)
    database = Database(url.render_as_string(hide_password=False))
    client = ApiClient(create_app(settings, database, gateways))
    client.authenticate(owner_client.token)
    await create_child(client)
    yield client
    await database.close()


async def create_child(client):
    return await client.post("/children", json={"id": generate_id(), "name": "Mia"})


@pytest.fixture
async def blocked_write(database, client, child):
    """Yields a request that waits for a row lock, and the process id of its backend."""
    async with database.begin() as session:
        await session.get(Child, child["id"], with_for_update=True)
        request = asyncio.create_task(client.delete(f"/children/{child['id']}"))
        yield request, await wait_for_blocked_backend(database)


@pytest.mark.parametrize("path", ["/children", "/health/ready"])
async def test_request_is_retryable_while_the_database_is_unreachable(client, proxy, path):
    proxy.stop()

    assert [get_error(await client.get(path)) for _ in range(2)] == [(503, "database_unavailable")] * 2


async def test_liveness_does_not_depend_on_the_database(client, proxy):
    proxy.stop()

    assert (await client.get("/health")).status_code == 200


async def test_write_is_retryable_when_its_connection_drops(blocked_write, proxy):
    request, _ = blocked_write

    proxy.drop_connections()

    assert get_error(await request) == (503, "database_unavailable")


async def test_write_is_retryable_when_the_database_terminates_its_backend(blocked_write, database):
    request, backend_id = blocked_write

    async with database.connect() as connection:
        await connection.execute(select(func.pg_terminate_backend(backend_id)))

    assert get_error(await request) == (503, "database_unavailable")


@pytest.mark.parametrize("path", ["/expenses", "/search?query=swim", "/timeline-entries?category=health"])
async def test_read_with_custom_plans_is_retryable_when_its_connection_drops(database, client, proxy, path):
    async with database.begin() as session:
        await session.execute(text("LOCK TABLE expenses, timeline_entries"))
        request = asyncio.create_task(client.get(path))
        await wait_for_blocked_backend(database)

        proxy.drop_connections()

        assert get_error(await request) == (503, "database_unavailable")


@pytest.mark.parametrize("client", [2], indirect=True)
async def test_request_is_retryable_when_its_connection_stalls(client, proxy):
    proxy.stall_connections()

    completed_requests, _ = await asyncio.wait([asyncio.create_task(client.get("/children"))], timeout=TIMEOUT_SECONDS)

    assert [get_error(request.result()) for request in completed_requests] == [(503, "database_unavailable")]


async def test_both_pools_recover_after_a_restart(client, proxy):
    proxy.stop()
    await client.get("/children")

    await proxy.start()

    assert (await create_child(client)).status_code == 201


async def test_connections_dropped_under_load_lose_no_acknowledged_write(client, proxy):
    responses = []
    for drop_delay_ms in range(0, 40, 4):
        requests = asyncio.gather(*(create_child(client) for _ in range(4)))
        await asyncio.sleep(drop_delay_ms / 1000)
        proxy.drop_connections()
        responses += await requests
    await client.get("/health/ready")

    stored_ids = {child["id"] for child in await list_items(client, "/children", limit=100)}

    assert {response.status_code for response in responses} <= {201, 503}
    assert {response.json()["id"] for response in responses if response.status_code == 201} <= stored_ids


async def test_deadlock_is_a_retryable_error(database):
    with pytest.raises(ServiceUnavailableError, match="deadlock"):
        async with database.begin() as session:
            await session.execute(text("DO $$ BEGIN RAISE deadlock_detected; END $$"))
