import json

import pytest

from tests.support.records import get_error


async def test_sign_up_returns_the_new_user(auth, new_email):
    response = await auth.sign_up(new_email, displayName=" Robin ")

    assert response.status_code == 201
    assert {"email": new_email, "displayName": "Robin", "hasPassword": False}.items() <= response.json()["user"].items()


async def test_code_stays_valid_for_sign_up_when_the_account_is_missing(auth, new_email):
    code = await auth.request_code(new_email)

    assert get_error(await auth.verify_code(new_email, code)) == (404, "account_not_found")
    assert (await auth.sign_up(new_email, code=code)).status_code == 201


async def test_sign_up_uses_up_the_code(auth, new_email):
    code = await auth.request_code(new_email)
    await auth.sign_up(new_email, code=code)

    assert get_error(await auth.verify_code(new_email, code)) == (400, "invalid_credentials")


async def test_sign_up_without_a_valid_code_does_not_reveal_the_account(auth, user_client):
    assert get_error(await auth.sign_up(user_client.email, code="123456")) == (400, "invalid_credentials")


async def test_sign_up_does_not_replace_an_existing_account(auth, user_client):
    assert get_error(await auth.sign_up(user_client.email, displayName="Other")) == (409, "account_exists")


@pytest.mark.parametrize("password", ["x" * 7, "x" * 129, "unpaired \ud800"], ids=["short", "long", "surrogate"])
async def test_invalid_password_is_refused(anonymous_client, new_email, password):
    body = {"email": new_email, "code": "123456", "displayName": "Robin", "password": password}

    response = await anonymous_client.post(
        "/auth/sign-up", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_input")
    assert list(response.json()["fields"]) == ["password"]
