from tests.support.records import get_error


async def test_family_sees_the_new_name_and_phone(owner_client, coparent_client):
    await coparent_client.patch("/me", json={"displayName": "Samira", "phone": "07700 900456"})

    coparent = (await owner_client.get("/family")).json()["members"][1]

    assert (coparent["displayName"], coparent["phone"]) == ("Samira", "07700 900456")


async def test_empty_phone_removes_the_number(user_client):
    await user_client.patch("/me", json={"phone": "07700 900456"})

    assert (await user_client.patch("/me", json={"phone": " "})).json()["phone"] is None


async def test_name_cannot_be_removed(user_client):
    assert get_error(await user_client.patch("/me", json={"displayName": None})) == (422, "invalid_input")


async def test_auth_id_is_the_user_id(user_client):
    assert (await user_client.get("/me")).json()["authId"] == user_client.user_id
