from fastapi import APIRouter

from porchlight.routes.access import CurrentCaller
from porchlight.routes.dependencies import AnonymousWriteSession, AppDatabase, AppGateways, AppSettings, WriteSession
from porchlight.schemas.sign_in import (
    CodeRequest,
    CodeRequestRead,
    CodeSignIn,
    PasswordReset,
    PasswordSignIn,
    SignInRead,
    SignUp,
)
from porchlight.services.accounts import devices, email_codes, sign_in

router = APIRouter(prefix="/auth", tags=["accounts"])


@router.post("/request-code", status_code=202)
async def request_code(
    body: CodeRequest, database: AppDatabase, settings: AppSettings, gateways: AppGateways
) -> CodeRequestRead:
    return await email_codes.send_code(database, settings, gateways.mailer, email=body.email)


@router.post("/verify-code")
async def sign_in_with_code(
    body: CodeSignIn, session: AnonymousWriteSession, database: AppDatabase, settings: AppSettings
) -> SignInRead:
    return await sign_in.sign_in_with_code(session, database, settings, body=body)


@router.post("/sign-up", status_code=201)
async def sign_up(
    body: SignUp, session: AnonymousWriteSession, database: AppDatabase, settings: AppSettings
) -> SignInRead:
    return await sign_in.sign_up(session, database, settings, body=body)


@router.post("/sign-in")
async def sign_in_with_password(
    body: PasswordSignIn, session: AnonymousWriteSession, database: AppDatabase, settings: AppSettings
) -> SignInRead:
    return await sign_in.sign_in_with_password(session, database, settings, body=body)


@router.post("/reset-password")
async def reset_password(
    body: PasswordReset, session: AnonymousWriteSession, database: AppDatabase, settings: AppSettings
) -> SignInRead:
    return await sign_in.reset_password(session, database, settings, body=body)


@router.post("/sign-out", status_code=204)
async def sign_out(caller: CurrentCaller, session: WriteSession) -> None:
    await devices.revoke_token(session, user_id=caller.user_id, auth_session_id=caller.auth_session_id)
