"""The dependencies with which an operation declares who may call it."""

from contextlib import AbstractAsyncContextManager, nullcontext
from typing import Annotated

from fastapi import Depends, Request
from fastapi.openapi.models import HTTPBearer
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy.ext.asyncio import AsyncConnection

from porchlight.database import Database
from porchlight.errors import InvalidInputError, MembershipRequiredError
from porchlight.permissions import Area, Audience, Caller, Level, Member
from porchlight.services.accounts.auth_sessions import decode_auth_session_id, resolve_caller

MAX_IDEMPOTENCY_KEY_LENGTH = 200


class BearerAuthentication(SecurityBase):
    model = HTTPBearer()
    scheme_name = "bearer"

    async def __call__(self, request: Request) -> Caller:
        _, token = get_authorization_scheme_param(request.headers.get("Authorization"))
        auth_session_id = decode_auth_session_id(request.app.state.settings, token)
        idempotency_key = get_idempotency_key(request)
        async with open_authentication_connection(request) as connection:
            return await resolve_caller(connection, auth_session_id=auth_session_id, idempotency_key=idempotency_key)


def open_authentication_connection(request: Request) -> AbstractAsyncContextManager[AsyncConnection]:
    """Share the operation's `ReadConnection`. Any other operation holds a connection only while it authenticates."""
    if hasattr(request.state, "read_connection"):
        return nullcontext(request.state.read_connection)
    database: Database = request.app.state.database
    return database.connect()


def get_idempotency_key(request: Request) -> str | None:
    key = request.headers.get("Idempotency-Key")
    if request.method == "GET" or not key:
        return None
    if len(key) > MAX_IDEMPOTENCY_KEY_LENGTH:
        raise InvalidInputError({"Idempotency-Key": f"must have at most {MAX_IDEMPOTENCY_KEY_LENGTH} characters"})
    return key


CurrentCaller = Annotated[Caller, Depends(BearerAuthentication())]


class MemberAccess:
    """Requires an active membership with `level` for `area` and a role in `audience`."""

    def __init__(
        self, area: Area | None = None, level: Level = Level.VIEW, *, audience: Audience = Audience.MEMBERS
    ) -> None:
        self.area = area
        self.level = level
        self.audience = audience

    async def __call__(self, request: Request, caller: CurrentCaller) -> Member:
        member = caller.member
        if member is None:
            raise MembershipRequiredError("The caller has no active membership.")
        expected_membership_id = request.headers.get("X-Membership-Id")
        if expected_membership_id and expected_membership_id.lower() != str(member.membership_id):
            raise MembershipRequiredError("X-Membership-Id is not the caller's active membership.")
        member.require_access(self.area, self.level, self.audience)
        return member


CurrentMember = Annotated[Member, Depends(MemberAccess())]
CurrentOwner = Annotated[Member, Depends(MemberAccess(audience=Audience.OWNER))]
