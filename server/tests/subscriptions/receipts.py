"""Locally generated keys, and requests that the tests of both stores share."""

import base64
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding
from httpx2 import Response

from downroute.subscriptions.app_store import INTERMEDIATE_EXTENSION, LEAF_EXTENSION
from tests.support import Json, Pilot, expect_json

NOW = datetime.now(UTC).replace(microsecond=0)

PrivateKey = ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey


def add_days(day_count: float) -> datetime:
    return NOW + timedelta(days=day_count)


def create_certificate(
    name: str,
    key: PrivateKey,
    issuer_name: str,
    issuer_key: PrivateKey,
    extension: x509.ObjectIdentifier | None = None,
) -> x509.Certificate:
    builder = x509.CertificateBuilder(
        issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer_name}"),
        subject_name=x509.Name.from_rfc4514_string(f"CN={name}"),
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=add_days(-400),
        not_valid_after=add_days(400),
    )
    if extension:
        builder = builder.add_extension(x509.UnrecognizedExtension(extension, b"\x05\x00"), False)
    return builder.sign(issuer_key, hashes.SHA256())


@dataclass(frozen=True)
class SigningChain:
    leaf_key: ec.EllipticCurvePrivateKey
    # Leaf, intermediate and root, in DER encoding.
    certificates: list[bytes]

    def sign_payload(self, payload: Json) -> str:
        claims = {
            name: round(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in {"signedDate": NOW, **payload}.items()
        }
        x5c = [base64.b64encode(certificate).decode() for certificate in self.certificates]
        return jwt.encode(
            claims, jwt.Key.load(self.leaf_key, "ES256"), "ES256", headers={"x5c": x5c}
        )


def create_signing_chain(
    leaf_extension: x509.ObjectIdentifier | None = LEAF_EXTENSION,
    intermediate_extension: x509.ObjectIdentifier | None = INTERMEDIATE_EXTENSION,
) -> SigningChain:
    leaf, intermediate, root = (ec.generate_private_key(ec.SECP256R1()) for _ in range(3))
    certificates = [
        create_certificate("Leaf", leaf, "Intermediate", intermediate, leaf_extension),
        create_certificate("Intermediate", intermediate, "Root", root, intermediate_extension),
        create_certificate("Root", root, "Root", root),
    ]
    return SigningChain(leaf, [member.public_bytes(Encoding.DER) for member in certificates])


async def submit_receipt(pilot: Pilot, store: str, proof: str) -> Response:
    return await pilot.client.post("/me/purchases", json={"store": store, "proof": proof})


async def get_pro_until(pilot: Pilot) -> datetime | None:
    """Return None for a pilot on Free."""
    value = expect_json(await pilot.client.get("/me"))["proUntil"]
    pro_until = datetime.fromisoformat(value) if value else None
    return pro_until if pro_until and pro_until > datetime.now(UTC) else None
