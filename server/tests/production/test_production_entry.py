import asyncio
import json
import re
from urllib.parse import urlsplit

import pytest
from sqlalchemy import make_url

from dev.databases import recreate_test_database
from dev.settings import DevSettings
from tests.support.certificates import AppStoreSigner
from tests.support.polling import wait_until
from tests.support.production import run_production_server, run_smtp_server
from tests.support.purchases import submit_receipt
from tests.support.records import create_record, generate_id, get_error

FAMILY = {
    "name": "The Harpers",
    "homeALabel": "Maple Road",
    "homeBLabel": "Harbour View",
    "countryCode": "GB",
    "currency": "GBP",
    "timeZone": "Europe/London",
}
FORWARDED_ADDRESS = "203.0.113.7"


@pytest.fixture(scope="module")
async def smtp_server(certificate_directory):
    async with run_smtp_server(certificate_directory) as server:
        yield server


@pytest.fixture(scope="module")
async def environment(required_environment, certificate_directory, smtp_server, worker_id):
    # The server's jobs would act on other tests' rows in the shared database.
    database_url = await recreate_test_database(DevSettings().database_url, suffix=f"production_{worker_id}")
    return required_environment | {
        "DATABASE_URL": make_url(database_url).update_query_dict({"sslmode": "prefer"}).render_as_string(False),
        "SMTP_PORT": str(smtp_server.port),
        "SSL_CERT_FILE": str(certificate_directory / "root.pem"),
        "APPLE_ROOT_CERTIFICATE_FILE": str(certificate_directory / "root.pem"),
    }


@pytest.fixture(scope="module")
async def server(environment, tmp_path_factory):
    async with run_production_server(environment, tmp_path_factory.mktemp("logs") / "server.log") as server:
        yield server


@pytest.fixture
async def client(server):
    async with server.create_client() as client:
        yield client


async def sign_up(client, smtp_server):
    """Sign `client` in to a new account, and return the credentials that this involved."""
    email = f"{generate_id()}@example.com"
    await client.post("/auth/request-code", json={"email": email})
    code = re.search(r"\d{6}", (await smtp_server.receive_message()).get_content()).group()
    response = await client.post("/auth/sign-up", json={"email": email, "code": code, "displayName": "Alex"})
    client.headers["Authorization"] = f"Bearer {response.json()['token']}"
    return [email, code, response.json()["token"]]


@pytest.fixture
async def owner_credentials(client, smtp_server):
    credentials = await sign_up(client, smtp_server)
    await client.post("/family", json=FAMILY)
    return credentials


@pytest.mark.usefixtures("owner_credentials")
async def test_owner_unlocks_with_a_signed_receipt_and_invites_a_coparent(client, smtp_server, root):
    await submit_receipt(client, AppStoreSigner(root).sign_transaction(generate_id()))
    invite = (await client.post("/invites", json={"role": "coparent"})).json()

    await sign_up(client, smtp_server)
    await client.post("/family/join", json={"code": invite["code"]})

    assert (await client.get("/family")).json()["role"] == "coparent"


@pytest.mark.usefixtures("owner_credentials")
@pytest.mark.parametrize("platform", ["ios", "android"])
async def test_fake_receipt_is_refused(client, platform):
    assert get_error(await submit_receipt(client, "fake:paid:1", platform)) == (400, "invalid_receipt")


@pytest.mark.parametrize("path", ["/dev/mail?to=alex@example.com", "/dev/push", "/docs", "/openapi.json"])
async def test_development_route_is_absent(client, path):
    assert (await client.get(path)).status_code == 404


async def test_log_entry_has_the_request_id_and_route_template(server, client):
    response = await client.get(f"/children/{generate_id()}")

    entry = await wait_until(lambda: server.find_log_entry(response))

    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/children/{child_id}", 401)


async def test_log_holds_no_credential_or_family_content(server, client, owner_credentials):
    await create_record(client, "/children", name="Mia")
    await client.post("/auth/request-code", json={"email": "busy@example.com"})
    feed_path = urlsplit((await client.post("/calendar-feed")).json()["url"]).path
    await client.get(feed_path)
    response = await client.get(f"{feed_path}/unknown", params={"query": "Mia"})
    await wait_until(lambda: server.find_log_entry(response))

    log = server.log_path.read_text()

    feed_token = max(feed_path.removesuffix(".ics").split("/"), key=len)
    private_values = [*owner_credentials, feed_token, "busy@example.com", "Mia", FAMILY["name"]]
    assert [value for value in private_values if re.search(rf"(?<![\w.]){re.escape(value)}\b", log)] == []


async def test_forwarded_address_counts_from_the_trusted_proxy(server, client):
    response = await client.get("/health", headers={"X-Forwarded-For": FORWARDED_ADDRESS})

    assert (await wait_until(lambda: server.find_log_entry(response)))["client"] == FORWARDED_ADDRESS


async def test_forwarded_address_is_ignored_from_another_peer(environment, tmp_path):
    environment = environment | {"FORWARDED_ALLOW_IPS": "172.28.0.2"}
    async with run_production_server(environment, tmp_path / "server.log") as server, server.create_client() as client:
        response = await client.get("/health", headers={"X-Forwarded-For": FORWARDED_ADDRESS})

        assert (await wait_until(lambda: server.find_log_entry(response)))["client"] == "127.0.0.1"


async def test_shutdown_completes_the_request_in_progress(environment, tmp_path):
    body = json.dumps({"email": f"{generate_id()}@example.com", "password": "not the password"}).encode()
    headers = (
        f"Host: localhost\r\nContent-Type: application/json\r\nContent-Length: {len(body)}\r\nExpect: 100-continue"
    )
    async with run_production_server(environment, tmp_path / "server.log") as server:
        reader, writer = await asyncio.open_connection("127.0.0.1", server.port)
        writer.write(f"POST /auth/sign-in HTTP/1.1\r\n{headers}\r\n\r\n".encode())
        await reader.readuntil(b"100 Continue\r\n\r\n")

        server.process.terminate()
        await wait_until(server.is_stopped)
        writer.write(body)

        assert b"invalid_credentials" in await reader.read()
        writer.close()
