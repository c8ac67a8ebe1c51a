from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from typing import Annotated

import structlog
from fastapi import APIRouter, Header

from downroute.accounts.sessions import CurrentUser
from downroute.core.dependencies import AppContext, Context, Database
from downroute.core.errors import RequestError
from downroute.core.rate_limits import enforce_rate_limit
from downroute.subscriptions import schemas, service
from downroute.subscriptions.models import Store
from downroute.subscriptions.verifier import (
    InvalidReceiptError,
    PendingPurchaseError,
    ReceiptVerifier,
    StoreUnavailableError,
)

logger = structlog.get_logger()
router = APIRouter(tags=["subscriptions"])


@contextmanager
def use_verifier(context: AppContext, store: Store) -> Iterator[ReceiptVerifier]:
    """Provide the verifier of `store`, and turn its exceptions into responses."""
    try:
        if store not in context.services.receipt_verifiers:
            raise InvalidReceiptError("the store has no settings")
        yield context.services.receipt_verifiers[store]
    except InvalidReceiptError as error:
        logger.warning("receipt_rejected", store=store.value, reason=str(error))
        message = "The store didn't confirm this purchase."
        raise RequestError(HTTPStatus.UNPROCESSABLE_ENTITY, "receipt_invalid", message) from None
    except PendingPurchaseError:
        message = "The store is still waiting for the payment."
        raise RequestError(HTTPStatus.CONFLICT, "purchase_pending", message) from None
    except StoreUnavailableError as error:
        logger.error("store_unavailable", store=store.value, reason=str(error))
        message = "The store can't be reached. Try again later."
        raise RequestError(HTTPStatus.SERVICE_UNAVAILABLE, "store_unavailable", message) from None


@router.get("/me/subscription")
async def get_subscription(user: CurrentUser, database: Database) -> schemas.Subscription:
    return await service.read_subscription(database, user.id)


@router.post("/me/purchases")
async def submit_receipt(
    body: schemas.Receipt, user: CurrentUser, database: Database, context: Context
) -> schemas.Subscription:
    """Verify a purchase with its store and update `proUntil`. Repeating it changes nothing."""
    limit = context.settings.rate_limits.receipt_per_account
    await enforce_rate_limit(context, limit, "receipt", str(user.id))
    with use_verifier(context, body.store) as verifier:
        verified = await verifier.verify_receipt(body.proof)
        await service.claim_purchase(database, verifier, verified, user.id)
    return await service.read_subscription(database, user.id)


@router.post("/store-notifications/app-store", status_code=HTTPStatus.NO_CONTENT)
async def receive_app_store_notification(
    body: schemas.AppStoreNotification, database: Database, context: Context
) -> None:
    """Apple calls this after a renewal, cancellation or refund. Its signature authenticates it."""
    with use_verifier(context, Store.APP_STORE) as verifier:
        await service.apply_notification(database, verifier, body.signed_payload, None)


@router.post("/store-notifications/play-store", status_code=HTTPStatus.NO_CONTENT)
async def receive_play_store_notification(
    body: schemas.PlayStoreNotification,
    database: Database,
    context: Context,
    authorization: Annotated[str, Header(include_in_schema=False)] = "",
) -> None:
    """Google's Pub/Sub calls this with an OpenID Connect token as the bearer token."""
    with use_verifier(context, Store.PLAY_STORE) as verifier:
        bearer_token = authorization.removeprefix("Bearer ")
        await service.apply_notification(database, verifier, body.message.data, bearer_token)
