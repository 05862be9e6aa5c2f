async def test_json_response_forbids_caching(owner_client):
    response = await owner_client.get("/children")

    assert response.headers["Cache-Control"] == "no-store"
