import asyncio

import pytest

from tests.support.records import get_error
from tests.support.sign_in import PASSWORD

NEW_PASSWORD = "another long password"


async def test_password_signs_in(auth, password_client):
    response = await auth.sign_in(password_client.email, PASSWORD)

    assert response.json()["user"]["id"] == password_client.user_id


async def test_every_character_of_a_long_password_counts(auth, new_email):
    password = "密" * 128
    await auth.sign_up(new_email, password=password)

    assert (await auth.sign_in(new_email, password)).status_code == 200
    assert (await auth.sign_in(new_email, password[:-1] + "码")).status_code == 400


async def test_refusal_is_identical_whether_or_not_the_account_exists(auth, users, password_client, new_email):
    emails = [password_client.email, (await users.create_user()).email, new_email]

    responses = [await auth.sign_in(email, NEW_PASSWORD) for email in emails]

    assert get_error(responses[0]) == (400, "invalid_credentials")
    assert len({response.text for response in responses}) == 1


async def test_ten_failures_lock_the_password_but_not_the_code(auth, password_client):
    email = password_client.email

    responses = await asyncio.gather(*(auth.sign_in(email, NEW_PASSWORD) for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [400] * 10 + [429] * 2
    assert (await auth.sign_in(email, PASSWORD)).status_code == 429
    assert (await auth.verify_code(email, await auth.request_code(email))).status_code == 200


async def test_current_password_authorizes_a_new_one(auth, password_client):
    await password_client.put("/me/password", json={"currentPassword": PASSWORD, "password": NEW_PASSWORD})

    assert (await auth.sign_in(password_client.email, NEW_PASSWORD)).status_code == 200
    assert (await auth.sign_in(password_client.email, PASSWORD)).status_code == 400


@pytest.mark.parametrize(
    ("proof", "expected_error"),
    [
        ({}, (422, "invalid_input")),
        ({"currentPassword": "incorrect"}, (400, "invalid_credentials")),
        ({"code": "123456"}, (400, "invalid_credentials")),
    ],
)
async def test_token_alone_cannot_set_a_password(user_client, proof, expected_error):
    response = await user_client.put("/me/password", json={"password": NEW_PASSWORD, **proof})

    assert get_error(response) == expected_error


async def test_new_password_revokes_only_the_other_tokens(users, password_client):
    other_device = await users.sign_in(password_client.user_id)

    await password_client.put("/me/password", json={"currentPassword": PASSWORD, "password": NEW_PASSWORD})

    assert [(await client.get("/me")).status_code for client in (password_client, other_device)] == [200, 401]


async def test_reset_sets_the_password_and_revokes_earlier_tokens(auth, anonymous_client, user_client):
    email = user_client.email
    body = {"email": email, "code": await auth.request_code(email), "password": NEW_PASSWORD}

    response = await anonymous_client.post("/auth/reset-password", json=body)

    assert response.json()["user"]["hasPassword"]
    assert (await auth.sign_in(email, NEW_PASSWORD)).status_code == 200
    assert (await user_client.get("/me")).status_code == 401


async def test_reset_requires_a_valid_code(anonymous_client, user_client):
    body = {"email": user_client.email, "code": "123456", "password": NEW_PASSWORD}

    assert get_error(await anonymous_client.post("/auth/reset-password", json=body)) == (400, "invalid_credentials")
