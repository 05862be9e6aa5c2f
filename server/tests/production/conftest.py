import secrets
from ipaddress import ip_address

import pytest
from cryptography import x509

from tests.support.certificates import create_identity, encode_private_key


@pytest.fixture(scope="session")
def root():
    """Stands for both Apple's root and the authority of the SMTP server's certificate."""
    return create_identity("Root", is_ca=True)


@pytest.fixture(scope="session")
def certificate_directory(root, tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificates")
    names = x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))])
    smtp_identity = create_identity("SMTP", issuer=root, is_ca=False, extension=names)
    root.write_certificate(directory / "root.pem")
    smtp_identity.write_certificate(directory / "smtp.pem")
    (directory / "smtp.key").write_text(encode_private_key(smtp_identity.key))
    return directory


@pytest.fixture(scope="session")
def required_environment(tmp_path_factory):
    return {
        "DATABASE_URL": "postgresql://127.0.0.1/porchlight",
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        "SECRET_KEY": secrets.token_hex(32),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_USERNAME": "porchlight",
        "SMTP_PASSWORD": "smtp-password",
        "SMTP_SENDER": "hello@example.com",
    }
