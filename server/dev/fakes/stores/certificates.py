"""A certificate chain in the App Store's form, and the JWS signer that presents it."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
VALID_FROM = datetime(2000, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2100, 1, 1, tzinfo=UTC)


class JwsSigner:
    def __init__(
        self,
        root_key: ec.EllipticCurvePrivateKey,
        leaf_oid: str = LEAF_OID,
        intermediate_oid: str = INTERMEDIATE_OID,
    ) -> None:
        intermediate_key = ec.generate_private_key(ec.SECP384R1())
        self._leaf_key = ec.generate_private_key(ec.SECP256R1())
        self.chain = [
            _issue_certificate("Leaf", self._leaf_key, "Intermediate", intermediate_key, leaf_oid),
            _issue_certificate(
                "Intermediate", intermediate_key, "Root", root_key, intermediate_oid
            ),
            issue_root_certificate(root_key),
        ]

    def sign_payload(self, payload: dict[str, Any]) -> str:
        headers = {"x5c": [base64.b64encode(certificate).decode() for certificate in self.chain]}
        claims = {name: value for name, value in payload.items() if value is not None}
        return jwt.encode(claims, jwt.Key.load(self._leaf_key, "ES256"), "ES256", headers)


def issue_root_certificate(root_key: ec.EllipticCurvePrivateKey) -> bytes:
    return _issue_certificate("Root", root_key, "Root", root_key)


def _issue_certificate(
    subject: str,
    key: ec.EllipticCurvePrivateKey,
    issuer: str,
    issuer_key: ec.EllipticCurvePrivateKey,
    marker_oid: str | None = None,
) -> bytes:
    builder = x509.CertificateBuilder(
        issuer_name=x509.Name.from_rfc4514_string(f"CN=Fake App Store {issuer}"),
        subject_name=x509.Name.from_rfc4514_string(f"CN=Fake App Store {subject}"),
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=VALID_FROM,
        not_valid_after=VALID_UNTIL,
    ).add_extension(x509.BasicConstraints(ca=subject != "Leaf", path_length=None), critical=True)
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384()).public_bytes(Encoding.DER)
