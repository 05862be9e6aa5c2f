from tests.support.invites import create_invite
from tests.support.records import get_error


async def test_page_links_to_the_app(anonymous_client):
    assert 'href="porchlight://join/ABCDEFGH"' in (await anonymous_client.get("/join/ABCDEFGH")).text


async def test_page_does_not_reveal_whether_a_code_exists(anonymous_client, owner_client):
    code = (await create_invite(owner_client, "guardian"))["code"]

    page, unknown_page = [(await anonymous_client.get(f"/join/{each}")).text for each in (code, "ABCDEFGH")]

    assert page.replace(code, "ABCDEFGH").replace(f"{code[:4]}-{code[4:]}", "ABCD-EFGH") == unknown_page


async def test_markup_in_place_of_a_code_is_refused(anonymous_client):
    assert get_error(await anonymous_client.get("/join/<script>")) == (422, "invalid_input")
