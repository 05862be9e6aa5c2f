import re
from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, model_validator

from porchlight.clock import get_current_time
from porchlight.models.invites import InviteStatus
from porchlight.permissions import Role
from porchlight.schemas.base import Schema
from porchlight.schemas.fields import constrain_text


def normalize_invite_code(value: str) -> str:
    """Remove spaces, dashes of any kind and invisible formatting characters."""
    return re.sub(r"\W", "", value).upper()


class InviteCreate(Schema):
    role: Literal[Role.COPARENT, Role.GUARDIAN]


class InviteRead(Schema):
    id: UUID
    family_id: UUID
    code: str
    role: Role
    status: InviteStatus
    created_by: UUID
    created_at: datetime
    expires_at: datetime
    used_by: UUID | None

    @model_validator(mode="after")
    def apply_expiry(self) -> Self:
        if self.status is InviteStatus.OPEN and self.expires_at <= get_current_time():
            self.status = InviteStatus.EXPIRED
        return self


class JoinRequest(Schema):
    code: Annotated[str, constrain_text(max_length=100), AfterValidator(normalize_invite_code)]
