async def create_invite(owner_client, role):
    response = await owner_client.post("/invites", json={"role": role})
    assert response.status_code == 201, response.text
    return response.json()


async def join_family(client, code):
    return await client.post("/family/join", json={"code": code})
