import asyncio

import pytest

from porchlight.database import READ_POOL_SIZE


@pytest.fixture
def opened_connections(database, monkeypatch):
    connections, connect = [], database.connect

    def record_connection():
        connections.append(connect())
        return connections[-1]

    monkeypatch.setattr(database, "connect", record_connection)
    return connections


async def test_read_shares_its_connection_with_authentication(owner_client, opened_connections):
    await owner_client.get("/children")

    assert len(opened_connections) == 1


async def test_refused_read_closes_its_connection(anonymous_client, opened_connections):
    await anonymous_client.get("/children")

    assert [connection.closed for connection in opened_connections] == [True]


async def test_more_concurrent_reads_than_connections_all_succeed(owner_client):
    responses = await asyncio.gather(*(owner_client.get("/children") for _ in range(READ_POOL_SIZE * 3)))

    assert {response.status_code for response in responses} == {200}
