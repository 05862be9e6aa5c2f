"""Verifies a JWS that the App Store signed. It needs no network."""

from base64 import b64decode
from datetime import datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import BaseModel

from porchlight.gateways.receipts import InvalidReceiptError
from porchlight.schemas.base import Schema
from porchlight.schemas.fields import Instant

# Apple's root also certifies developers' keys. Only these two extensions mark the App Store's own chain.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
WWDR_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    ValueError,
    jwt.PyJWTError,
    UnsupportedAlgorithm,
    VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
)


class SignedHeader(BaseModel):
    x5c: tuple[str, str, str]


class SignedPayload(Schema):
    signed_date: Instant


def decode_signed_payload(jws: str, *, root: x509.Certificate) -> dict[str, Any]:
    """The header's third certificate is the sender's claim of a root, and is ignored."""
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        encoded_certificates = SignedHeader.model_validate(unverified["header"]).x5c[:2]
        leaf, intermediate = (x509.load_der_x509_certificate(b64decode(item)) for item in encoded_certificates)
        # A phone keeps a signed transaction for longer than the signing certificate is valid.
        signed_at = SignedPayload.model_validate(unverified["payload"]).signed_date
        return jwt.decode(jws, verify_chain(leaf, intermediate, root=root, valid_at=signed_at), ["ES256"])
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError("The JWS is malformed or the App Store did not sign it.") from error


def verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, *, root: x509.Certificate, valid_at: datetime
) -> EllipticCurvePublicKey:
    """Return the key of `leaf`, or raise one of VERIFICATION_ERRORS."""
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(valid_at)
        # The default policy for a leaf requires a subjectAltName, which a signing certificate lacks.
        .extension_policies(ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all())
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root]:
        raise VerificationError("The chain does not pass through intermediate.")
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    intermediate.extensions.get_extension_for_oid(WWDR_INTERMEDIATE_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise VerificationError("The key of leaf is not an elliptic curve key.")
    return public_key
