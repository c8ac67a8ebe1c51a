from datetime import datetime

from pydantic import Field

from downroute.core.schemas import ApiModel
from downroute.subscriptions.models import Plan, Store


class Subscription(ApiModel):
    """The purchase that lasts longest. Every field is null for a pilot who never subscribed."""

    pro_until: datetime | None
    plan: Plan | None
    store: Store | None
    will_renew: bool | None


class Receipt(ApiModel):
    store: Store
    proof: str = Field(
        min_length=1,
        max_length=20_000,
        description="Apple's signed transaction, or Google's purchase token",
    )


class AppStoreNotification(ApiModel):
    signed_payload: str


class PubSubMessage(ApiModel):
    data: str


class PlayStoreNotification(ApiModel):
    message: PubSubMessage
