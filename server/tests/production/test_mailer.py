import pytest
from structlog.testing import capture_logs

from porchlight.errors import ServiceUnavailableError
from porchlight.gateways.mailer import Mail, SmtpMailer, SmtpSettings
from tests.support.production import find_free_port, run_smtp_server

MAIL = Mail(to="alex@example.com", subject="Zoë\r\nBcc: sam@example.com", body="Grüße\n.\nfrom Porchlight")


def create_mailer(port, **overrides):
    values = {
        "smtp_host": "127.0.0.1",
        "smtp_username": "porchlight",
        "smtp_password": "smtp-password",
        "smtp_sender": "hello@example.com",
    }
    return SmtpMailer(SmtpSettings(**values | overrides, smtp_port=port))


@pytest.fixture(autouse=True)
def trust_root(certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "root.pem"))


@pytest.fixture(scope="module")
async def smtp_server(certificate_directory):
    async with run_smtp_server(certificate_directory) as server:
        yield server


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_text_arrives_as_text(certificate_directory, security):
    async with run_smtp_server(certificate_directory, security) as server:
        await create_mailer(server.port, smtp_security=security).send(MAIL)
        message = await server.receive_message()

    assert (message["Subject"], message["Bcc"]) == ("Zoë Bcc: sam@example.com", None)
    assert message.get_content().splitlines() == MAIL.body.splitlines()


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_untrusted_certificate_is_refused(certificate_directory, monkeypatch, security):
    monkeypatch.delenv("SSL_CERT_FILE")

    async with run_smtp_server(certificate_directory, security) as server:
        with pytest.raises(ServiceUnavailableError) as error_info:
            await create_mailer(server.port, smtp_security=security).send(MAIL)

    assert error_info.value.__cause__.reason == "CERTIFICATE_VERIFY_FAILED"


async def test_unreachable_server_is_retryable():
    with pytest.raises(ServiceUnavailableError) as error_info:
        await create_mailer(find_free_port()).send(MAIL)

    assert error_info.value.code == "mail_unavailable"


async def test_refused_login_is_retryable(smtp_server):
    with pytest.raises(ServiceUnavailableError):
        await create_mailer(smtp_server.port, smtp_password="outdated").send(MAIL)


async def test_temporarily_refused_recipient_is_retryable(smtp_server):
    with pytest.raises(ServiceUnavailableError):
        await create_mailer(smtp_server.port).send(Mail("busy@example.com", "Subject", "Body"))


async def test_permanently_refused_recipient_counts_as_a_bounce(smtp_server):
    with capture_logs() as entries:
        await create_mailer(smtp_server.port).send(Mail("unknown@example.com", "Subject", "Body"))

    assert [entry["event"] for entry in entries] == ["mail_undeliverable"]
