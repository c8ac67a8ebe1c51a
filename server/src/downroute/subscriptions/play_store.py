"""Verifies Google Play purchase tokens with the Play Developer API."""

import asyncio
import base64
import re
from datetime import UTC, datetime
from http import HTTPStatus

import requests
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import AuthorizedSession, Request
from google.oauth2 import id_token
from google.oauth2.service_account import Credentials
from pydantic import Field, ValidationError

from downroute.core.fields import UtcDateTime
from downroute.core.schemas import ApiModel
from downroute.platform_sign_in.verifiers import GOOGLE_ISSUERS
from downroute.subscriptions.models import Store
from downroute.subscriptions.settings import PlayStoreSettings
from downroute.subscriptions.verifier import (
    PRODUCT_IDS,
    InvalidReceiptError,
    PendingPurchaseError,
    StoreUnavailableError,
    VerifiedPurchase,
    get_plan,
)

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 6
# The token becomes a segment of the request's path.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
REJECTION_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
# A cancelled subscription stays entitled until its expiry.
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class LineItem(ApiModel):
    product_id: str
    expiry_time: UtcDateTime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem] = Field(min_length=1)
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    test_purchase: dict[str, object] | None = None


class PurchaseEvent(ApiModel):
    purchase_token: str


class DeveloperNotification(ApiModel):
    subscription_notification: PurchaseEvent | None = None
    voided_purchase_notification: PurchaseEvent | None = None


class PlayStoreVerifier:
    def __init__(self, settings: PlayStoreSettings) -> None:
        self._settings = settings
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            str(settings.service_account_path), scopes=[API_SCOPE]
        )

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a purchase token")
        now = datetime.now(UTC)
        subscription = await self._fetch_subscription(receipt)
        if subscription.test_purchase is not None and not self._settings.accept_test_purchases:
            raise InvalidReceiptError("test purchases are not accepted")
        if subscription.subscription_state == "SUBSCRIPTION_STATE_PENDING":
            raise PendingPurchaseError
        item = subscription.line_items[0]
        expiry = item.expiry_time or now
        is_entitled = subscription.subscription_state in ENTITLED_STATES
        return VerifiedPurchase(
            store=Store.PLAY_STORE,
            id=receipt,
            plan=get_plan(item.product_id),
            expires_at=expiry if is_entitled else min(expiry, now),
            # The API always answers about the latest payment.
            purchased_at=now,
            stated_at=now,
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            account_id=subscription.external_account_identifiers.obfuscated_external_account_id,
            replaced_id=subscription.linked_purchase_token if is_entitled else None,
            is_acknowledged=subscription.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING",
        )

    async def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> VerifiedPurchase | None:
        await asyncio.to_thread(self._verify_sender, bearer_token or "")
        try:
            notification = DeveloperNotification.model_validate_json(base64.b64decode(payload))
            event = (
                notification.subscription_notification or notification.voided_purchase_notification
            )
            return await self.verify_receipt(event.purchase_token) if event else None
        except (ValueError, InvalidReceiptError, PendingPurchaseError):
            # Pub/Sub redelivers a message until it succeeds, which this one never would.
            return None

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        path = f"subscriptions/{PRODUCT_IDS[purchase.plan]}/tokens/{purchase.id}:acknowledge"
        response = await asyncio.to_thread(self._send_request, "POST", path)
        if not response.ok:
            raise StoreUnavailableError(f"acknowledge returned status {response.status_code}")

    async def _fetch_subscription(self, token: str) -> SubscriptionPurchase:
        path = f"subscriptionsv2/tokens/{token}"
        response = await asyncio.to_thread(self._send_request, "GET", path)
        if response.status_code in REJECTION_STATUSES:
            raise InvalidReceiptError(f"subscriptionsv2 returned status {response.status_code}")
        try:
            return SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError:
            message = f"subscriptionsv2 returned status {response.status_code} and no subscription"
            raise StoreUnavailableError(message) from None

    def _send_request(self, method: str, path: str) -> requests.Response:
        application = f"androidpublisher/v3/applications/{self._settings.package_name}"
        url = f"{self._settings.api_url}/{application}/purchases/{path}"
        try:
            with AuthorizedSession(self._credentials) as session:  # type: ignore[no-untyped-call]
                response: requests.Response = session.request(  # type: ignore[no-untyped-call]
                    method, url, timeout=REQUEST_TIMEOUT_SECONDS
                )
        except (GoogleAuthError, requests.RequestException) as error:
            # The error's text contains the purchase token.
            raise StoreUnavailableError(type(error).__name__) from None
        return response

    def _verify_sender(self, bearer_token: str) -> None:
        if not bearer_token:
            raise InvalidReceiptError("the notification has no bearer token")
        try:
            claims = id_token.verify_token(
                bearer_token,
                Request(),
                audience=self._settings.notification_audience,
                certs_url=self._settings.certificates_url,
            )
        except TransportError as error:
            raise StoreUnavailableError("cannot fetch certificates_url") from error
        except (GoogleAuthError, ValueError) as error:
            raise InvalidReceiptError(f"invalid bearer token: {type(error).__name__}") from None
        is_sender = claims.get("email") == self._settings.notification_sender
        if not (is_sender and claims.get("email_verified") and claims.get("iss") in GOOGLE_ISSUERS):
            raise InvalidReceiptError("the bearer token is not from notification_sender")
