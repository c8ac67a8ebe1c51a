"""Accepts the receipts of the app's fake store: "sample:<plan>:<purchase id>"."""

import re
from datetime import UTC, datetime, timedelta

from downroute.subscriptions.models import Plan, Store
from downroute.subscriptions.verifier import InvalidReceiptError, VerifiedPurchase

RECEIPT_PATTERN = re.compile(r"sample:(monthly|yearly):([\w-]{1,64})", re.ASCII)
PLAN_DURATIONS = {Plan.MONTHLY: timedelta(days=30), Plan.YEARLY: timedelta(days=365)}


class FakeReceiptVerifier:
    def __init__(self, store: Store) -> None:
        self._store = store

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt is not a sample receipt")
        plan, now = Plan(match[1]), datetime.now(UTC)
        return VerifiedPurchase(
            store=self._store,
            id=match[2],
            plan=plan,
            expires_at=now + PLAN_DURATIONS[plan],
            purchased_at=now,
            stated_at=now,
            will_renew=True,
        )

    async def verify_notification(
        self, payload: str, bearer_token: str | None
    ) -> VerifiedPurchase | None:
        raise InvalidReceiptError("the fake store sends no notifications")

    async def acknowledge_purchase(self, purchase: VerifiedPurchase) -> None:
        """Do nothing: sample purchases need no acknowledgement."""
