from porchlight.schemas.accounts import Email, EnteredPassword, NewPassword, SignInCode, UserRead
from porchlight.schemas.base import Schema
from porchlight.schemas.fields import Name


class CodeRequest(Schema):
    email: Email


class CodeRequestRead(Schema):
    expires_in_seconds: int


class SignInBase(Schema):
    email: Email
    device_name: Name | None = None


class CodeSignIn(SignInBase):
    code: SignInCode


class PasswordSignIn(SignInBase):
    password: EnteredPassword


class SignUp(CodeSignIn):
    display_name: Name
    password: NewPassword | None = None


class PasswordReset(CodeSignIn):
    password: NewPassword


class SignInRead(Schema):
    token: str
    user: UserRead
