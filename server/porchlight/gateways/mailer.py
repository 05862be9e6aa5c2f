import asyncio
import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

import structlog
from pydantic import EmailStr, Field, SecretStr
from pydantic_settings import BaseSettings

from porchlight.errors import ServiceUnavailableError

SMTP_TIMEOUT_SECONDS = 10
# Dedicated threads keep an unresponsive SMTP server from delaying file access, which uses the default executor.
SMTP_EXECUTOR = ThreadPoolExecutor(max_workers=8, thread_name_prefix="smtp")

logger = structlog.get_logger()


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Raises ServiceUnavailableError with code `mail_unavailable` if the mail was not accepted."""


class SmtpSettings(BaseSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    # "tls" encrypts from the first byte, usually on port 465. There is no unencrypted mode.
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str
    smtp_password: SecretStr
    smtp_sender: EmailStr


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    async def send(self, mail: Mail) -> None:
        try:
            await asyncio.get_running_loop().run_in_executor(SMTP_EXECUTOR, self._submit_mail, mail)
        except OSError as error:
            raise ServiceUnavailableError("mail_unavailable", "The SMTP server did not accept the mail.") from error

    def _submit_mail(self, mail: Mail) -> None:
        settings = self._settings
        with self._connect() as client:
            if settings.smtp_security == "starttls":
                client.starttls(context=self._tls_context)
            client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            try:
                client.send_message(self._build_message(mail))
            except (smtplib.SMTPRecipientsRefused, smtplib.SMTPNotSupportedError) as error:
                if is_temporary_refusal(error):
                    raise
                # No retry can deliver to this address, so it counts as a bounce.
                logger.warning("mail_undeliverable", cause=type(error).__name__)

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.smtp_sender
        message = EmailMessage()
        message["From"] = f"Porchlight <{sender}>"
        message["To"] = mail.to
        # A subject can hold a name that a user typed, with line breaks.
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        message.set_content(mail.body, cte="quoted-printable")
        return message


def is_temporary_refusal(error: smtplib.SMTPException) -> bool:
    return isinstance(error, smtplib.SMTPRecipientsRefused) and any(code < 500 for code, _ in error.recipients.values())
