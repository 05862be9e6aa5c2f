from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StringConstraints, computed_field

from porchlight.schemas.base import Schema, allow_omission
from porchlight.schemas.fields import Name, Phone

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[EmailStr, AfterValidator(str.lower)]
SignInCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)]
NewPassword = Annotated[str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)]
EnteredPassword = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]


class UserRead(Schema):
    id: UUID
    email: str
    display_name: str
    phone: str | None
    has_password: bool
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def auth_id(self) -> UUID:
        """Equal to `id`, because this server is the only identity provider."""
        return self.id


class UserPatch(Schema):
    display_name: Name = allow_omission()
    phone: Phone | None = None


class IdentityProof(Schema):
    """Confirms a sensitive action with `code` (from POST /auth/request-code) or `currentPassword`."""

    current_password: EnteredPassword | None = None
    code: SignInCode | None = None


class PasswordUpdate(IdentityProof):
    password: NewPassword


class AuthSessionRead(Schema):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_used_at: datetime
    is_current: bool
