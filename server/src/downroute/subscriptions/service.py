from datetime import UTC, datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts.models import User
from downroute.core.errors import RequestError
from downroute.subscriptions.models import Purchase
from downroute.subscriptions.schemas import Subscription
from downroute.subscriptions.verifier import ReceiptVerifier, VerifiedPurchase


async def read_subscription(database: AsyncSession, user_id: UUID) -> Subscription:
    query = (
        select(User.pro_until, Purchase.plan, Purchase.store, Purchase.will_renew)
        .outerjoin(Purchase)
        .where(User.id == user_id)
        .order_by(Purchase.expires_at.desc())
        .limit(1)
    )
    return Subscription.model_validate((await database.execute(query)).one())


async def find_buyer_id(database: AsyncSession, verified: VerifiedPurchase) -> UUID | None:
    """Return the account that made the purchase, unless it is unknown or was deleted."""
    try:
        account_id = UUID(verified.account_id or "")
    except ValueError:
        return None
    return await database.scalar(select(User.id).filter_by(id=account_id))


async def store_purchase(database: AsyncSession, verified: VerifiedPurchase) -> Purchase:
    """Lock the purchase's row, and apply `verified` unless the row holds a later statement."""
    key = {"store": verified.store, "id": verified.id}
    state = {
        "plan": verified.plan,
        "expires_at": verified.expires_at,
        "purchased_at": verified.purchased_at,
        "stated_at": verified.stated_at,
    }
    await database.execute(insert(Purchase).values(key | state).on_conflict_do_nothing())
    purchase = await database.get_one(Purchase, key, with_for_update=True)
    if (verified.purchased_at, verified.stated_at) >= (purchase.purchased_at, purchase.stated_at):
        for name, value in state.items():
            setattr(purchase, name, value)
        if verified.will_renew is not None:
            purchase.will_renew = verified.will_renew
    purchase.user_id = purchase.user_id or await find_buyer_id(database, verified)
    return purchase


async def update_pro_until(database: AsyncSession, user_id: UUID) -> None:
    # The lock comes first, so that the maximum includes the user's concurrent purchases.
    await database.execute(select(User.id).filter_by(id=user_id).with_for_update(key_share=True))
    latest_expiry = select(func.max(Purchase.expires_at)).filter_by(user_id=user_id)
    await database.execute(
        update(User).filter_by(id=user_id).values(pro_until=latest_expiry.scalar_subquery())
    )


async def expire_replaced_purchase(database: AsyncSession, verified: VerifiedPurchase) -> None:
    """Google issues a new token for a plan change, and the old one must stop granting Pro."""
    if verified.replaced_id is None:
        return
    owner_id = await database.scalar(
        update(Purchase)
        .filter_by(store=verified.store, id=verified.replaced_id)
        .values(expires_at=func.least(Purchase.expires_at, func.now()), will_renew=False)
        .returning(Purchase.user_id)
    )
    if owner_id:
        await update_pro_until(database, owner_id)


async def grant_purchase(
    database: AsyncSession, verifier: ReceiptVerifier, verified: VerifiedPurchase, user_id: UUID
) -> None:
    await expire_replaced_purchase(database, verified)
    await update_pro_until(database, user_id)
    if not verified.is_acknowledged and verified.expires_at > datetime.now(UTC):
        await verifier.acknowledge_purchase(verified)


async def claim_purchase(
    database: AsyncSession, verifier: ReceiptVerifier, verified: VerifiedPurchase, user_id: UUID
) -> None:
    purchase = await store_purchase(database, verified)
    if purchase.user_id not in (None, user_id):
        raise RequestError(
            HTTPStatus.CONFLICT,
            "purchase_already_claimed",
            "This subscription belongs to another Downroute account. Sign in to that account.",
        )
    if purchase.expires_at <= datetime.now(UTC):
        raise RequestError(
            HTTPStatus.UNPROCESSABLE_ENTITY, "receipt_expired", "This subscription has ended."
        )
    purchase.user_id = user_id
    await grant_purchase(database, verifier, verified, user_id)


async def apply_notification(
    database: AsyncSession, verifier: ReceiptVerifier, payload: str, bearer_token: str | None
) -> None:
    verified = await verifier.verify_notification(payload, bearer_token)
    if verified is None:
        return
    purchase = await store_purchase(database, verified)
    if purchase.user_id:
        await grant_purchase(database, verifier, verified, purchase.user_id)
