"""Verifies the App Store's signed transactions and server notifications (version 2)."""

import base64
from dataclasses import replace
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from downroute.core.fields import UtcDateTime
from downroute.core.schemas import ApiModel
from downroute.subscriptions.models import Store
from downroute.subscriptions.settings import AppStoreSettings
from downroute.subscriptions.verifier import InvalidReceiptError, VerifiedPurchase, get_plan

# Apple's root also certifies developers' keys; these extensions mark the App Store's own.
LEAF_EXTENSION = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    jwt.PyJWTError,
    TypeError,
    ValueError,
)


class SignedPayload(ApiModel):
    # Apple's dates are Unix milliseconds, which pydantic recognizes by their magnitude.
    signed_date: UtcDateTime


class Transaction(SignedPayload):
    bundle_id: str
    environment: str
    product_id: str
    original_transaction_id: str
    purchase_date: UtcDateTime
    expires_date: UtcDateTime
    revocation_date: UtcDateTime | None = None
    app_account_token: str | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: UtcDateTime | None = None


class NotificationData(ApiModel):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class Notification(SignedPayload):
    data: NotificationData = NotificationData()


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def is_valid_at(certificate: x509.Certificate, time: datetime) -> bool:
    return certificate.not_valid_before_utc <= time <= certificate.not_valid_after_utc


def decode_signed_payload(token: str, root: x509.Certificate, schema: type[PayloadT]) -> PayloadT:
    """The chain in the `x5c` header must end at `root`, whichever root the header contains."""
    try:
        leaf, intermediate, _ = (
            x509.load_der_x509_certificate(base64.b64decode(certificate))
            for certificate in jwt.get_unverified_header(token).get("x5c", [])
        )
        intermediate.verify_directly_issued_by(root)
        leaf.verify_directly_issued_by(intermediate)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_EXTENSION)
        leaf.extensions.get_extension_for_oid(LEAF_EXTENSION)
        key = leaf.public_key()
        if not isinstance(key, EllipticCurvePublicKey):
            raise InvalidReceiptError("the leaf certificate has no elliptic curve key")
        payload = schema.model_validate(jwt.decode(token, jwt.Key.load(key, "ES256"), ["ES256"]))
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"invalid JWS: {type(error).__name__}") from error
    if not all(is_valid_at(member, payload.signed_date) for member in (leaf, intermediate, root)):
        raise InvalidReceiptError("a certificate was not valid at signedDate")
    return payload


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        self._settings = settings
        self._root = x509.load_der_x509_certificate(settings.root_certificate_path.read_bytes())

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        return self._verify_transaction(receipt, grace_period_end=None)

    async def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> VerifiedPurchase | None:
        data = decode_signed_payload(payload, self._root, Notification).data
        if data.signed_transaction_info is None:
            return None
        if data.signed_renewal_info is None:
            return await self.verify_receipt(data.signed_transaction_info)
        renewal = decode_signed_payload(data.signed_renewal_info, self._root, RenewalInfo)
        purchase = self._verify_transaction(
            data.signed_transaction_info, renewal.grace_period_expires_date
        )
        return replace(purchase, will_renew=renewal.auto_renew_status)

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Do nothing: the app finishes an App Store transaction."""

    def _verify_transaction(
        self, token: str, grace_period_end: datetime | None
    ) -> VerifiedPurchase:
        transaction = decode_signed_payload(token, self._root, Transaction)
        if transaction.bundle_id != self._settings.bundle_id:
            raise InvalidReceiptError(f"unexpected bundleId {transaction.bundle_id!r}")
        if transaction.environment != "Production" and not self._settings.accept_test_purchases:
            raise InvalidReceiptError(f"unexpected environment {transaction.environment!r}")
        paid_until = max(transaction.expires_date, grace_period_end or transaction.expires_date)
        return VerifiedPurchase(
            store=Store.APP_STORE,
            id=transaction.original_transaction_id,
            plan=get_plan(transaction.product_id),
            expires_at=min(paid_until, transaction.revocation_date or paid_until),
            purchased_at=transaction.purchase_date,
            stated_at=transaction.signed_date,
            account_id=transaction.app_account_token,
        )
