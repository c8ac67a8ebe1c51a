import asyncio
from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path
from typing import Any
from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx2 import AsyncClient, Response
from sqlalchemy import delete

from downroute.accounts.models import User
from downroute.core.database import SessionFactory
from downroute.subscriptions.app_store import AppStoreVerifier
from downroute.subscriptions.models import Store
from downroute.subscriptions.settings import AppStoreSettings
from downroute.subscriptions.verifier import InvalidReceiptError
from tests.subscriptions.receipts import (
    SigningChain,
    add_days,
    create_signing_chain,
    get_pro_until,
    submit_receipt,
)
from tests.support import Json, Pilot, expect_json, override_services

CHAIN = create_signing_chain()
OTHER_CHAIN = create_signing_chain()
REFUND = {"revocationDate": add_days(-1), "signedDate": add_days(0.01)}
RENEWAL = {"purchaseDate": add_days(0), "expiresDate": add_days(60)}


def create_verifier(chain: SigningChain, directory: Path) -> AppStoreVerifier:
    path = directory / "root.cer"
    path.write_bytes(chain.certificates[2])
    return AppStoreVerifier(AppStoreSettings(bundle_id="app.downroute", root_certificate_path=path))


@pytest.fixture(autouse=True)
def use_app_store(app: FastAPI, tmp_path: Path) -> Iterator[None]:
    verifiers = {Store.APP_STORE: create_verifier(CHAIN, tmp_path)}
    with override_services(app, receipt_verifiers=verifiers):
        yield


@pytest.fixture
def transaction() -> Json:
    return {
        "bundleId": "app.downroute",
        "environment": "Production",
        "productId": "downroute.pro.monthly",
        "originalTransactionId": uuid4().hex,
        "purchaseDate": add_days(-2),
        "expiresDate": add_days(28),
    }


async def submit_transaction(pilot: Pilot, transaction: Json) -> Response:
    return await submit_receipt(pilot, "app_store", CHAIN.sign_payload(transaction))


async def send_notification(
    client: AsyncClient, transaction: Json, chain: SigningChain = CHAIN, **renewal: Any
) -> Response:
    data = {
        "signedTransactionInfo": chain.sign_payload(transaction),
        "signedRenewalInfo": chain.sign_payload({"autoRenewStatus": 1, **renewal}),
    }
    body = {"signedPayload": chain.sign_payload({"data": data})}
    return await client.post("/store-notifications/app-store", json=body)


async def test_transaction_grants_pro_until_its_expiry(pilot: Pilot, transaction: Json) -> None:
    subscription = expect_json(await submit_transaction(pilot, transaction))

    assert (subscription["plan"], subscription["store"]) == ("monthly", "app_store")
    assert await get_pro_until(pilot) == add_days(28)


async def test_repeated_transaction_adds_no_time(pilot: Pilot, transaction: Json) -> None:
    for _ in range(2):
        expect_json(await submit_transaction(pilot, transaction))

    assert await get_pro_until(pilot) == add_days(28)


@pytest.mark.parametrize(
    "chain",
    [
        OTHER_CHAIN,
        replace(CHAIN, leaf_key=OTHER_CHAIN.leaf_key),
        replace(OTHER_CHAIN, certificates=[OTHER_CHAIN.certificates[0], *CHAIN.certificates[1:]]),
        replace(OTHER_CHAIN, certificates=[*OTHER_CHAIN.certificates[:2], CHAIN.certificates[2]]),
        replace(CHAIN, certificates=[]),
    ],
    ids=["other root", "other key", "other leaf", "other intermediate", "no certificates"],
)
async def test_forged_transaction_is_rejected(
    pilot: Pilot, transaction: Json, chain: SigningChain
) -> None:
    response = await submit_receipt(pilot, "app_store", chain.sign_payload(transaction))

    assert expect_json(response, 422)["code"] == "receipt_invalid"
    assert await get_pro_until(pilot) is None


@pytest.mark.parametrize("missing", ["leaf_extension", "intermediate_extension"])
async def test_chain_needs_the_app_store_extensions(
    transaction: Json, tmp_path: Path, missing: str
) -> None:
    chain = create_signing_chain(**{missing: None})

    with pytest.raises(InvalidReceiptError, match="ExtensionNotFound"):
        await create_verifier(chain, tmp_path).verify_receipt(chain.sign_payload(transaction))


@pytest.mark.parametrize(
    ("change", "code"),
    [
        ({"bundleId": "app.other"}, "receipt_invalid"),
        ({"productId": "other.product"}, "receipt_invalid"),
        ({"environment": "Sandbox"}, "receipt_invalid"),
        ({"signedDate": add_days(-500)}, "receipt_invalid"),
        ({"expiresDate": add_days(-1)}, "receipt_expired"),
        (REFUND, "receipt_expired"),
    ],
)
async def test_unusable_transaction_is_rejected(
    pilot: Pilot, transaction: Json, change: Json, code: str
) -> None:
    response = await submit_transaction(pilot, transaction | change)

    assert (expect_json(response, 422)["code"], await get_pro_until(pilot)) == (code, None)


@pytest.mark.parametrize("store", Store, ids=["store with settings", "store without settings"])
async def test_receipt_of_the_fake_store_is_rejected(pilot: Pilot, store: Store) -> None:
    response = await submit_receipt(pilot, store, "sample:yearly:1")

    assert expect_json(response, 422)["code"] == "receipt_invalid"


async def test_purchase_belongs_to_one_account(
    pilot: Pilot, other_pilot: Pilot, transaction: Json
) -> None:
    responses = await asyncio.gather(
        submit_transaction(pilot, transaction), submit_transaction(other_pilot, transaction)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert {await get_pro_until(pilot), await get_pro_until(other_pilot)} == {add_days(28), None}


async def test_purchase_is_reserved_for_its_buyer(
    pilot: Pilot, other_pilot: Pilot, transaction: Json
) -> None:
    transaction["appAccountToken"] = str(pilot.id)

    response = await submit_transaction(other_pilot, transaction)

    assert expect_json(response, 409)["code"] == "purchase_already_claimed"


async def test_purchase_of_a_deleted_account_can_be_restored(
    pilot: Pilot, other_pilot: Pilot, transaction: Json, session_factory: SessionFactory
) -> None:
    transaction["appAccountToken"] = str(pilot.id)
    await submit_transaction(pilot, transaction)
    async with session_factory.begin() as database:
        await database.execute(delete(User).filter_by(id=pilot.id))

    await submit_transaction(other_pilot, transaction)

    assert await get_pro_until(other_pilot) == add_days(28)


async def test_renewal_extends_pro(client: AsyncClient, pilot: Pilot, transaction: Json) -> None:
    await submit_transaction(pilot, transaction)

    await send_notification(client, transaction | RENEWAL)

    assert await get_pro_until(pilot) == add_days(60)


async def test_grace_period_extends_pro(
    client: AsyncClient, pilot: Pilot, transaction: Json
) -> None:
    await submit_transaction(pilot, transaction)

    await send_notification(client, transaction, gracePeriodExpiresDate=add_days(34))

    assert await get_pro_until(pilot) == add_days(34)


async def test_cancellation_keeps_the_paid_period(
    client: AsyncClient, pilot: Pilot, transaction: Json
) -> None:
    await submit_transaction(pilot, transaction)

    await send_notification(client, transaction, autoRenewStatus=0)

    assert expect_json(await pilot.client.get("/me/subscription"))["willRenew"] is False
    assert await get_pro_until(pilot) == add_days(28)


@pytest.mark.parametrize("was_submitted", [True, False])
async def test_refund_ends_pro_and_its_receipt_cannot_be_replayed(
    client: AsyncClient, pilot: Pilot, transaction: Json, was_submitted: bool
) -> None:
    if was_submitted:
        await submit_transaction(pilot, transaction)
    await send_notification(client, transaction | REFUND)

    response = await submit_transaction(pilot, transaction)

    assert expect_json(response, 422)["code"] == "receipt_expired"
    assert await get_pro_until(pilot) is None


async def test_refund_of_an_earlier_period_keeps_pro(
    client: AsyncClient, pilot: Pilot, transaction: Json
) -> None:
    await submit_transaction(pilot, transaction | RENEWAL)

    await send_notification(client, transaction | REFUND)

    assert await get_pro_until(pilot) == add_days(60)


async def test_notification_grants_pro_while_the_app_is_closed(
    client: AsyncClient, pilot: Pilot, transaction: Json
) -> None:
    await send_notification(client, transaction | {"appAccountToken": str(pilot.id)})

    assert await get_pro_until(pilot) == add_days(28)


async def test_forged_notification_is_rejected(
    client: AsyncClient, pilot: Pilot, transaction: Json
) -> None:
    transaction["appAccountToken"] = str(pilot.id)

    response = await send_notification(client, transaction, OTHER_CHAIN)

    assert (response.status_code, await get_pro_until(pilot)) == (422, None)
