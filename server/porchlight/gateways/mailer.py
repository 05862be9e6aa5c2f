import asyncio
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from pydantic import EmailStr, SecretStr
from pydantic_settings import BaseSettings

from porchlight.errors import ServiceUnavailableError

SMTP_TIMEOUT_SECONDS = 10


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
    smtp_port: int = 587
    smtp_username: str
    smtp_password: SecretStr
    smtp_sender: EmailStr


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        try:
            await asyncio.to_thread(self._submit_message, self._build_message(mail))
        except OSError as error:
            raise ServiceUnavailableError("mail_unavailable", "The SMTP server did not accept the mail.") from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        sender = self._settings.smtp_sender
        message = EmailMessage()
        message["From"] = f"Porchlight <{sender}>"
        message["To"] = mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        message.set_content(mail.body)
        return message

    def _submit_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with smtplib.SMTP(settings.smtp_host, settings.smtp_port, timeout=SMTP_TIMEOUT_SECONDS) as client:
            client.starttls(context=ssl.create_default_context())
            client.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            client.send_message(message)
