"""Six-digit codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.clock import get_current_time
from porchlight.database import Database
from porchlight.errors import BadRequestError
from porchlight.gateways.mailer import Mail, Mailer
from porchlight.models.sign_in import EmailCode
from porchlight.schemas.sign_in import CodeRequestRead
from porchlight.services.accounts.rate_limits import RateLimit, count_attempt, limit_failures
from porchlight.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
CODE_REQUEST_LIMIT = RateLimit("code_request", max_attempts=10)
CODE_FAILURE_LIMIT = RateLimit("code_failure", max_attempts=5)


def hash_code(settings: Settings, *, email: str, code: str) -> str:
    """The hash is keyed, because an unkeyed hash of six digits is reversed by trying them all."""
    return hmac.digest(settings.secret_key.get_secret_value().encode(), f"{email}:{code}".encode(), "sha256").hex()


def build_code_mail(*, email: str, code: str) -> Mail:
    return Mail(
        to=email,
        subject=f"{code} is your Porchlight code",
        body=(
            f"Your Porchlight code is {code}\n\n"
            f"It works once, for the next {CODE_LIFETIME // timedelta(minutes=1)} minutes. Please don't share it.\n\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


async def send_code(database: Database, settings: Settings, mailer: Mailer, *, email: str) -> CodeRequestRead:
    """Replace the address's code. No account is looked up, so the result is the same for every address."""
    await count_attempt(database, CODE_REQUEST_LIMIT, subject=email)
    code = f"{secrets.randbelow(10**6):06}"
    values = {
        "code_hash": hash_code(settings, email=email, code=code),
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    async with database.begin() as session:
        await session.execute(
            insert(EmailCode).values(email=email, **values).on_conflict_do_update(index_elements=["email"], set_=values)
        )
    await mailer.send(build_code_mail(email=email, code=code))
    return CodeRequestRead(expires_in_seconds=int(CODE_LIFETIME.total_seconds()))


async def consume_code(session: AsyncSession, database: Database, settings: Settings, *, email: str, code: str) -> None:
    """Raise `invalid_credentials` unless `code` is valid. The code stays valid if `session` rolls back."""
    statement = delete(EmailCode).where(
        EmailCode.email == email,
        EmailCode.code_hash == hash_code(settings, email=email, code=code),
        EmailCode.expires_at > get_current_time(),
    )
    async with limit_failures(database, CODE_FAILURE_LIMIT, subject=email):
        if await session.scalar(statement.returning(EmailCode.email)) is None:
            raise BadRequestError("invalid_credentials", "code is incorrect, expired or already used.")


async def purge_expired_codes(session: AsyncSession) -> None:
    await session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_current_time()))
