import pytest

from tests.support.sign_in import PASSWORD, AuthApi, generate_email


@pytest.fixture
def auth(anonymous_client, gateways):
    return AuthApi(anonymous_client, gateways.mailer)


@pytest.fixture
def new_email():
    return generate_email()


@pytest.fixture
async def user_client(users):
    return await users.create_user()


@pytest.fixture
async def password_client(auth, user_client):
    """A user whose password is PASSWORD."""
    code = await auth.request_code(user_client.email)
    response = await user_client.put("/me/password", json={"code": code, "password": PASSWORD})
    assert response.status_code == 204
    return user_client
