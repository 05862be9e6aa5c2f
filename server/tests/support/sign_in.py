import re
from uuid import uuid4

PASSWORD = "correct horse battery"


def generate_email():
    return f"{uuid4().hex}@example.com"


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


class AuthApi:
    """Calls /auth as the app does, and reads codes from the fake mailer."""

    def __init__(self, client, mailer):
        self.client = client
        self.mailer = mailer

    async def request_code(self, email):
        response = await self.client.post("/auth/request-code", json={"email": email})
        assert response.status_code == 202, response.text
        return re.search(r"\d{6}", self.mailer.list_mails(email)[0].body).group()

    async def verify_code(self, email, code):
        return await self.client.post("/auth/verify-code", json={"email": email, "code": code})

    async def sign_up(self, email, **fields):
        body = {"email": email, "displayName": "Robin", **fields}
        if "code" not in body:
            body["code"] = await self.request_code(email)
        return await self.client.post("/auth/sign-up", json=body)

    async def sign_in(self, email, password):
        return await self.client.post("/auth/sign-in", json={"email": email, "password": password})
