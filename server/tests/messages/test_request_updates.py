import pytest

from tests.support.requests import build_swap_body, change_status, submit_request


@pytest.mark.parametrize(("action", "expected_areas"), [("approve", ["calendar", None]), ("decline", [None])])
async def test_guardian_is_told_only_of_a_requests_approval(
    open_socket, owner_client, coparent_client, guardian_client, child, action, expected_areas
):
    opened_socket = await open_socket(guardian_client)

    await change_status(owner_client, await submit_request(coparent_client, build_swap_body(child)), action)

    # A family's frames are ordered, so the frame of this change ends the sequence.
    await owner_client.patch("/family", json={"name": "Renamed"})
    frames = await opened_socket.receive_through(lambda frame: frame == {"type": "change", "area": None})
    assert [frame["area"] for frame in frames] == expected_areas
