"""Verifies the App Store's signed transactions and server notifications (version 2)."""

import asyncio
from collections.abc import Callable
from dataclasses import replace
from datetime import datetime
from typing import TypeVar

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import ValidationError

from downroute.core.fields import UtcDateTime
from downroute.core.schemas import ApiModel
from downroute.subscriptions.models import Store
from downroute.subscriptions.settings import AppStoreSettings
from downroute.subscriptions.verifier import (
    InvalidReceiptError,
    StoreUnavailableError,
    VerifiedPurchase,
    get_plan,
)


class Transaction(ApiModel):
    product_id: str
    original_transaction_id: str
    # Apple's dates are Unix milliseconds, which pydantic recognizes by their magnitude.
    signed_date: UtcDateTime
    purchase_date: UtcDateTime
    expires_date: UtcDateTime
    revocation_date: UtcDateTime | None
    app_account_token: str | None


class RenewalInfo(ApiModel):
    auto_renew_status: bool
    grace_period_expires_date: UtcDateTime | None


class NotificationData(ApiModel):
    signed_transaction_info: str | None
    signed_renewal_info: str | None


class Notification(ApiModel):
    data: NotificationData | None


PayloadT = TypeVar("PayloadT", bound=ApiModel)


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings) -> None:
        roots = [settings.root_certificate_path.read_bytes()]
        environments = [Environment.PRODUCTION]
        if settings.accept_test_purchases:
            environments.append(Environment.SANDBOX)
        self._verifiers = [
            SignedDataVerifier(
                roots,
                enable_online_checks=True,
                environment=environment,
                bundle_id=settings.bundle_id,
                app_apple_id=settings.app_apple_id,
            )
            for environment in environments
        ]

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        return await self._verify_transaction(receipt, grace_period_end=None)

    async def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> VerifiedPurchase | None:
        decode_notification = SignedDataVerifier.verify_and_decode_notification
        data = (await self._decode_payload(payload, decode_notification, Notification)).data
        if data is None or data.signed_transaction_info is None:
            return None
        if data.signed_renewal_info is None:
            return await self.verify_receipt(data.signed_transaction_info)
        decode_renewal = SignedDataVerifier.verify_and_decode_renewal_info
        renewal = await self._decode_payload(data.signed_renewal_info, decode_renewal, RenewalInfo)
        purchase = await self._verify_transaction(
            data.signed_transaction_info, renewal.grace_period_expires_date
        )
        return replace(purchase, will_renew=renewal.auto_renew_status)

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Do nothing: the app finishes an App Store transaction."""

    async def _decode_payload(
        self,
        token: str,
        decode: Callable[[SignedDataVerifier, str], object],
        schema: type[PayloadT],
    ) -> PayloadT:
        """Each verifier accepts one environment. Its revocation check is a blocking request."""
        for verifier in self._verifiers:
            try:
                return schema.model_validate(await asyncio.to_thread(decode, verifier, token))
            except VerificationException as error:
                status = error.status
            except ValidationError as error:
                raise InvalidReceiptError(f"the payload is not a {schema.__name__}") from error
            if status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                raise StoreUnavailableError("the OCSP responder gave no answer")
        raise InvalidReceiptError(f"verification failed with status {status.name}")

    async def _verify_transaction(
        self, token: str, grace_period_end: datetime | None
    ) -> VerifiedPurchase:
        decode_transaction = SignedDataVerifier.verify_and_decode_signed_transaction
        transaction = await self._decode_payload(token, decode_transaction, Transaction)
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
