from sqlalchemy.ext.asyncio import AsyncSession

from dev.receipts import FakeReceiptVerifier
from dev.seed.accounts import SeedUsers
from downroute.subscriptions.models import Store
from downroute.subscriptions.service import claim_purchase


async def seed_subscriptions(database: AsyncSession, users: SeedUsers) -> None:
    verifier = FakeReceiptVerifier(Store.APP_STORE)
    purchase = await verifier.verify_receipt(f"sample:yearly:{users.pro.id}")
    await claim_purchase(database, verifier, purchase, users.pro.id)
