"""A locally generated certificate chain like the App Store's, with a local OCSP responder."""

import base64
from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from cryptography.x509 import ocsp

from tests.mock_server import MockServer
from tests.subscriptions.receipts import NOW, add_days
from tests.support import Json

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def create_signer(
    name: str, issuer: Signer | None, oid: str | None = None, ocsp_url: str | None = None
) -> Signer:
    """The certificate has the extensions that OpenSSL's strict verification requires."""
    key = ec.generate_private_key(ec.SECP256R1())
    issuer_key = issuer.key if issuer else key
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    is_authority = name != "Leaf"
    extensions: list[tuple[x509.ExtensionType, bool]] = [
        (x509.BasicConstraints(is_authority, None), True),
        (x509.KeyUsage(True, False, False, False, False, is_authority, False, False, False), True),
        (x509.SubjectKeyIdentifier.from_public_key(key.public_key()), False),
        (x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), False),
    ]
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        extensions.append((marker, False))
    if ocsp_url:
        access = x509.AccessDescription(x509.OID_OCSP, x509.UniformResourceIdentifier(ocsp_url))
        extensions.append((x509.AuthorityInformationAccess([access]), False))
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=add_days(-400),
        not_valid_after=add_days(400),
    )
    for extension, is_critical in extensions:
        builder = builder.add_extension(extension, is_critical)
    return Signer(key, builder.sign(issuer_key, hashes.SHA256()))


def create_ocsp_response(subject: Signer, issuer: Signer, is_revoked: bool) -> bytes:
    builder = ocsp.OCSPResponseBuilder().add_response(
        cert=subject.certificate,
        issuer=issuer.certificate,
        algorithm=hashes.SHA256(),
        cert_status=ocsp.OCSPCertStatus.REVOKED if is_revoked else ocsp.OCSPCertStatus.GOOD,
        this_update=add_days(-1),
        next_update=add_days(1),
        revocation_time=add_days(-1) if is_revoked else None,
        revocation_reason=None,
    )
    builder = builder.responder_id(ocsp.OCSPResponderEncoding.HASH, issuer.certificate)
    return builder.sign(issuer.key, hashes.SHA256()).public_bytes(Encoding.DER)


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
    responder: MockServer,
    leaf_oid: str | None = LEAF_OID,
    intermediate_oid: str | None = INTERMEDIATE_OID,
    revoked_name: str | None = None,
) -> SigningChain:
    """Create a chain, and have `responder` answer for its certificates."""
    signers = [create_signer("Root", None)]
    for name, oid in (("Intermediate", intermediate_oid), ("Leaf", leaf_oid)):
        issuer, path = signers[0], f"/{uuid4()}"
        signer = create_signer(name, issuer, oid, responder.url + path)
        responder.responses[path] = 200, create_ocsp_response(signer, issuer, name == revoked_name)
        signers.insert(0, signer)
    certificates = [signer.certificate.public_bytes(Encoding.DER) for signer in signers]
    return SigningChain(signers[0].key, certificates)
