"""Creates users and families directly in the database."""

from datetime import UTC, datetime
from uuid import uuid4

from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from porchlight.models.accounts import User
from porchlight.models.family import Family, GuardianPermission, Membership, MembershipStatus
from porchlight.permissions import Role
from porchlight.services.accounts.auth_sessions import issue_token


class ApiClient(AsyncClient):
    """An HTTP client for one user. The id attributes are strings, as in JSON."""

    user_id = email = token = family_id = membership_id = None

    def __init__(self, app):
        super().__init__(transport=ASGITransport(app), base_url="http://testserver")

    def authenticate(self, token):
        self.token = token
        self.headers["Authorization"] = f"Bearer {token}"


class UserFactory:
    def __init__(self, app):
        self.app = app
        self.database = app.state.database

    async def create_user(self, display_name="Robin"):
        user = User(id=uuid4(), email=f"{uuid4().hex}@example.com", display_name=display_name)
        async with self.database.begin() as session:
            session.add(user)
        client = await self.sign_in(user.id)
        client.email = user.email
        return client

    async def sign_in(self, user_id):
        client = ApiClient(self.app)
        client.user_id = str(user_id)
        async with self.database.begin() as session:
            client.authenticate(await issue_token(session, self.app.state.settings, user_id=user_id))
        return client

    async def create_owner(self, display_name="Alex", **family_values):
        client = await self.create_user(display_name)
        default_values = {
            "id": uuid4(),
            "name": "The Harpers",
            "home_a_label": "Maple Road",
            "home_b_label": "Harbour View",
            "owner_id": client.user_id,
            "unlocked": True,
            "country_code": "GB",
            "currency": "GBP",
            "time_zone": "Europe/London",
        }
        family = Family(**default_values | family_values)
        async with self.database.begin() as session:
            session.add(family)
        return await self.add_membership(client, family.id, Role.OWNER)

    async def create_coparent(self, owner_client, display_name="Sam"):
        return await self.add_membership(await self.create_user(display_name), owner_client.family_id, Role.COPARENT)

    async def create_guardian(self, owner_client, display_name="June", **levels):
        """`levels` overrides the defaults, for example `calendar="edit"`."""
        client = await self.add_membership(await self.create_user(display_name), owner_client.family_id, Role.GUARDIAN)
        await self.set_levels(client, **levels)
        return client

    async def add_membership(self, client, family_id, role):
        membership = Membership(id=uuid4(), family_id=family_id, user_id=client.user_id, role=role)
        async with self.database.begin() as session:
            session.add(membership)
        client.family_id = str(family_id)
        client.membership_id = str(membership.id)
        return client

    async def set_levels(self, client, **levels):
        async with self.database.begin() as session:
            for area, level in levels.items():
                await session.execute(
                    insert(GuardianPermission)
                    .values(membership_id=client.membership_id, area=area, level=level)
                    .on_conflict_do_update(index_elements=["membership_id", "area"], set_={"level": level})
                )

    async def end_membership(self, client):
        async with self.database.begin() as session:
            await session.execute(
                update(Membership)
                .where(Membership.id == client.membership_id)
                .values(status=MembershipStatus.REMOVED, left_at=datetime.now(UTC))
            )
