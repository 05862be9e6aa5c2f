"""Generates certificates, and signs payloads in the App Store's format."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

CA_KEY_USAGE = x509.KeyUsage(
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    key_cert_sign=True,
    crl_sign=True,
    encipher_only=False,
    decipher_only=False,
)


@dataclass(frozen=True)
class Identity:
    certificate: x509.Certificate
    key: ec.EllipticCurvePrivateKey

    def write_certificate(self, path):
        path.write_bytes(self.certificate.public_bytes(serialization.Encoding.PEM))
        return path


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def create_identity(name, *, issuer=None, is_ca, extension=None, expires_in=timedelta(days=365)):
    """Without `issuer` the certificate is self-signed."""
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    issuer_key = issuer.key if issuer else key
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=365))
        .not_valid_after(datetime.now(UTC) + expires_in)
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), critical=False)
    )
    if is_ca:
        builder = builder.add_extension(CA_KEY_USAGE, critical=True)
    if extension:
        builder = builder.add_extension(extension, critical=False)
    return Identity(builder.sign(issuer_key, hashes.SHA256()), key)


def build_marker_extension(oid):
    return x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")


def format_milliseconds(**offset):
    """Return the current time plus `timedelta(**offset)` in milliseconds since the epoch."""
    return int((datetime.now(UTC) + timedelta(**offset)).timestamp() * 1000)


class AppStoreSigner:
    def __init__(
        self,
        root,
        *,
        intermediate_oid="1.2.840.113635.100.6.2.1",
        leaf_oid="1.2.840.113635.100.6.11.1",
        is_intermediate_ca=True,
        leaf_expires_in=timedelta(days=365),
    ):
        intermediate = create_identity(
            "Intermediate", issuer=root, is_ca=is_intermediate_ca, extension=build_marker_extension(intermediate_oid)
        )
        leaf = create_identity(
            "Leaf",
            issuer=intermediate,
            is_ca=False,
            extension=build_marker_extension(leaf_oid),
            expires_in=leaf_expires_in,
        )
        self.key = leaf.key
        self.x5c = [
            b64encode(identity.certificate.public_bytes(serialization.Encoding.DER)).decode()
            for identity in (leaf, intermediate, root)
        ]

    def sign_payload(self, payload):
        return jwt.encode({"signedDate": format_milliseconds()} | payload, self.key, "ES256", {"x5c": self.x5c})

    def sign_transaction(self, transaction_id, **overrides):
        transaction = {
            "transactionId": transaction_id,
            "originalTransactionId": transaction_id,
            "bundleId": "app.porchlight.family",
            "productId": "family_setup_unlock",
            "type": "Non-Consumable",
            "environment": "Production",
            "purchaseDate": 1_767_225_600_000,
            "price": 9990,
            "currency": "GBP",
        }
        return self.sign_payload(transaction | overrides)

    def sign_notification(self, notification_type, transaction_id, **transaction_overrides):
        data = {"signedTransactionInfo": self.sign_transaction(transaction_id, **transaction_overrides)}
        return self.sign_payload({"notificationType": notification_type, "version": "2.0", "data": data})
