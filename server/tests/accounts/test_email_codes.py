import asyncio

import pytest
from sqlalchemy import select

from porchlight.jobs import purge_credentials
from porchlight.jobs.runner import run_job
from porchlight.models.sign_in import AttemptCounter, EmailCode
from tests.support.clock import advance_clock
from tests.support.records import get_error
from tests.support.sign_in import get_incorrect_code

INVALID_CREDENTIALS = (400, "invalid_credentials")
RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
def email(user_client):
    return user_client.email


@pytest.fixture
async def code(auth, email):
    return await auth.request_code(email)


async def fail_verification(auth, email, code, *, count):
    for _ in range(count):
        assert get_error(await auth.verify_code(email, get_incorrect_code(code))) == INVALID_CREDENTIALS


async def test_code_returns_a_token_for_the_account(auth, anonymous_client, user_client, email, code):
    anonymous_client.authenticate((await auth.verify_code(email, code)).json()["token"])

    assert (await anonymous_client.get("/me")).json()["id"] == user_client.user_id


async def test_code_request_is_identical_for_known_and_unknown_addresses(anonymous_client, email, new_email):
    known, unknown = [
        await anonymous_client.post("/auth/request-code", json={"email": address}) for address in (email, new_email)
    ]

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_incorrect_code_does_not_reveal_that_an_account_is_missing(auth, new_email):
    assert get_error(await auth.verify_code(new_email, "123456")) == INVALID_CREDENTIALS


async def test_address_is_trimmed_and_case_insensitive(auth, email, code):
    assert (await auth.verify_code(f" {email.upper()} ", code)).status_code == 200


async def test_code_works_once(auth, email, code):
    responses = await asyncio.gather(*(auth.verify_code(email, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
async def test_code_expires_after_10_minutes(auth, email, code, minutes, expected_status):
    with advance_clock(minutes=minutes):
        assert (await auth.verify_code(email, code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(auth, email, code):
    await auth.request_code(email)

    assert get_error(await auth.verify_code(email, code)) == INVALID_CREDENTIALS


async def test_code_of_another_address_is_refused(auth, email, new_email):
    assert get_error(await auth.verify_code(email, await auth.request_code(new_email))) == INVALID_CREDENTIALS


async def test_code_is_stored_hashed(database, email, code):
    async with database.connect() as connection:
        code_hash = await connection.scalar(select(EmailCode.code_hash).where(EmailCode.email == email))

    assert len(code_hash) == 64


async def test_correct_code_works_after_four_failures(auth, email, code):
    await fail_verification(auth, email, code, count=4)

    assert (await auth.verify_code(email, code)).status_code == 200


async def test_five_failures_lock_the_address(auth, email, code):
    await fail_verification(auth, email, code, count=5)

    response = await auth.verify_code(email, code)

    assert get_error(response) == RATE_LIMITED
    assert 840 < int(response.headers["Retry-After"]) <= 900


@pytest.mark.parametrize(("minutes", "expected_status"), [(24, 429), (26, 200)])
async def test_lock_lasts_15_minutes_from_the_fifth_failure(auth, email, code, minutes, expected_status):
    await fail_verification(auth, email, code, count=4)
    with advance_clock(minutes=10):
        await fail_verification(auth, email, code, count=1)

    with advance_clock(minutes=minutes):
        assert (await auth.verify_code(email, await auth.request_code(email))).status_code == expected_status


async def test_failures_older_than_15_minutes_do_not_count(auth, email, code):
    await fail_verification(auth, email, code, count=4)

    with advance_clock(minutes=16):
        await fail_verification(auth, email, code, count=4)
        assert (await auth.verify_code(email, await auth.request_code(email))).status_code == 200


async def test_successful_verifications_do_not_count(auth, email):
    statuses = [(await auth.verify_code(email, await auth.request_code(email))).status_code for _ in range(6)]

    assert statuses == [200] * 6


async def test_parallel_attempts_cannot_exceed_the_limit(auth, email, code):
    responses = await asyncio.gather(*(auth.verify_code(email, get_incorrect_code(code)) for _ in range(30)))

    assert sorted(response.status_code for response in responses) == [400] * 5 + [429] * 25


async def test_code_requests_are_limited_per_address(anonymous_client, gateways, new_email):
    responses = await asyncio.gather(
        *(anonymous_client.post("/auth/request-code", json={"email": new_email}) for _ in range(12))
    )

    assert sorted(response.status_code for response in responses) == [202] * 10 + [429] * 2
    assert len(gateways.mailer.list_mails(new_email)) == 10


@pytest.mark.parametrize("address", ["", "robin", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com"])
async def test_malformed_address_is_refused(anonymous_client, address):
    response = await anonymous_client.post("/auth/request-code", json={"email": address})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(("minutes", "is_stored"), [(5, True), (16, False)])
@pytest.mark.parametrize("column", [EmailCode.email, AttemptCounter.subject])
async def test_purge_removes_only_expired_rows(auth, database, job_context, new_email, column, minutes, is_stored):
    await auth.request_code(new_email)

    with advance_clock(minutes=minutes):
        await run_job(purge_credentials.job, job_context)

    async with database.connect() as connection:
        assert (await connection.scalar(select(column).where(column == new_email)) is not None) == is_stored
