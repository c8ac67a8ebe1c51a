"""The interface to an app store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from downroute.subscriptions.models import Plan, Store

PRODUCT_IDS = {Plan.MONTHLY: "downroute.pro.monthly", Plan.YEARLY: "downroute.pro.yearly"}


class InvalidReceiptError(Exception):
    """The store did not issue the receipt or notification for this app."""


class PendingPurchaseError(Exception):
    """The purchase is not paid for yet."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer; the request can be repeated."""


@dataclass(frozen=True)
class VerifiedPurchase:
    """What the store stated at `stated_at` about the payment made at `purchased_at`."""

    store: Store
    id: str
    plan: Plan
    # The end of the entitlement: in the past after a refund, extended by a grace period.
    expires_at: datetime
    purchased_at: datetime
    stated_at: datetime
    will_renew: bool | None = None
    # The user id that the app passed to the store.
    account_id: str | None = None
    replaced_id: str | None = None
    is_acknowledged: bool = True


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase: ...

    async def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> VerifiedPurchase | None:
        """Return None for a genuine notification that concerns no subscription."""

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None: ...


def get_plan(product_id: str) -> Plan:
    for plan, known_id in PRODUCT_IDS.items():
        if product_id == known_id:
            return plan
    raise InvalidReceiptError(f"unknown product_id {product_id!r}")
