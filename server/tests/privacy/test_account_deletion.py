import pytest
from sqlalchemy import select

from porchlight.models.accounts import User
from porchlight.models.base import Base
from porchlight.models.privacy import DeletionRequest
from tests.support.deletions import run_deletions_after
from tests.support.notifications import set_preferences
from tests.support.records import create_record, get_error, list_items
from tests.support.sign_in import PASSWORD

PATH = "/me/deletion-request"


@pytest.fixture
def request_deletion(auth):
    async def request_deletion(client):
        response = await client.post(PATH, json={"code": await auth.request_code(client.email)})
        assert response.status_code == 202, response.text
        return response.json()

    return request_deletion


@pytest.mark.parametrize(
    ("body", "error"), [({}, (422, "invalid_input")), ({"code": "000000"}, (400, "invalid_credentials"))]
)
async def test_request_needs_proof_of_identity(owner_client, body, error):
    assert get_error(await owner_client.post(PATH, json=body)) == error
    assert (await owner_client.get(PATH)).json() is None


@pytest.mark.parametrize("field", ["currentPassword", "password"])
async def test_password_confirms_a_request(auth, owner_client, field):
    await owner_client.put(
        "/me/password", json={"code": await auth.request_code(owner_client.email), "password": PASSWORD}
    )

    response = await owner_client.post(PATH, json={field: PASSWORD})

    assert (response.status_code, response.json()["status"]) == (202, "received")


async def test_repeated_request_returns_the_first(owner_client, request_deletion):
    assert await request_deletion(owner_client) == await request_deletion(owner_client)


async def test_completion_erases_personal_data(database, job_context, coparent_client, request_deletion):
    await coparent_client.patch("/me", json={"phone": "07700 900456"})
    await set_preferences(coparent_client, showsPreviews=False)
    await coparent_client.post("/family/leave")
    request = await request_deletion(coparent_client)

    await run_deletions_after(job_context, days=14)

    async with database.begin() as session:
        user = await session.get(User, coparent_client.user_id)
        assert (user.email, user.display_name, user.phone, user.password_hash) == (None, "", None, None)
        assert (await session.get(DeletionRequest, request["id"])).status == "done"
        for name in ("auth_sessions", "notification_settings", "stored_exports"):
            table = Base.metadata.tables[name]
            assert (await session.execute(select(table).where(table.c.user_id == user.id))).all() == []
    assert not (job_context.settings.media_directory / "exports" / coparent_client.user_id).exists()


async def test_completion_is_confirmed_by_mail(job_context, guardian_client, request_deletion, list_subjects):
    await request_deletion(guardian_client)

    await run_deletions_after(job_context, days=14)

    assert list_subjects(guardian_client)[0] == "Your Porchlight account has been deleted"


async def test_members_records_stay_with_the_family(job_context, owner_client, coparent_client, request_deletion):
    child = await create_record(coparent_client, "/children", name="Leo")
    await request_deletion(coparent_client)

    await run_deletions_after(job_context, days=14)

    assert await list_items(owner_client, "/children") == [child]
    assert (await owner_client.get("/family")).json()["members"][1]["status"] == "removed"


async def test_address_can_sign_up_again(job_context, auth, owner_client, request_deletion):
    await request_deletion(owner_client)
    await run_deletions_after(job_context, days=14)

    assert (await auth.sign_up(owner_client.email)).json()["user"]["id"] != owner_client.user_id


async def test_owners_request_includes_the_family(job_context, owner_client, coparent_client, request_deletion):
    await request_deletion(owner_client)
    assert (await coparent_client.get("/family")).json()["deletionDueAt"] is not None

    await run_deletions_after(job_context, days=14)

    assert get_error(await coparent_client.get("/family")) == (403, "membership_required")
    assert get_error(await owner_client.get("/me")) == (401, "unauthenticated")


async def test_member_who_joins_later_gets_a_whole_notice(job_context, users, owner_client, request_deletion):
    await request_deletion(owner_client)
    coparent_client = await users.create_coparent(owner_client)

    await run_deletions_after(job_context, days=14)
    assert (await coparent_client.get("/family")).json()["deletionDueAt"] is not None

    await run_deletions_after(job_context, days=29)
    assert get_error(await owner_client.get("/me")) == (401, "unauthenticated")


@pytest.mark.parametrize(("method", "path"), [("DELETE", PATH), ("POST", "/family/cancel-deletion")])
async def test_owners_cancellation_keeps_account_and_family(
    job_context, owner_client, coparent_client, request_deletion, method, path
):
    await request_deletion(owner_client)

    await owner_client.request(method, path)
    await run_deletions_after(job_context, days=15)

    assert (await owner_client.get(PATH)).json() is None
    assert (await coparent_client.get("/family")).json()["deletionDueAt"] is None
