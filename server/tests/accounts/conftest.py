import pytest

from tests.support.sign_in import PASSWORD, generate_email


@pytest.fixture
def new_email():
    return generate_email()


@pytest.fixture
async def password_client(auth, user_client):
    """A user whose password is PASSWORD."""
    code = await auth.request_code(user_client.email)
    response = await user_client.put("/me/password", json={"code": code, "password": PASSWORD})
    assert response.status_code == 204
    return user_client
