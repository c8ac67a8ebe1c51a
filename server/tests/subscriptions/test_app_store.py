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
from tests.mock_server import MockServer, run_mock_server
from tests.subscriptions.receipts import add_days, get_pro_until, submit_receipt
from tests.subscriptions.signing_chain import SigningChain, create_signing_chain
from tests.support import Json, Pilot, expect_json, override_services

APP_APPLE_ID = 1234
REFUND = {"revocationDate": add_days(-1), "signedDate": add_days(0.01)}
RENEWAL = {"purchaseDate": add_days(0), "expiresDate": add_days(60)}


def create_verifier(
    chain: SigningChain, directory: Path, accept_test_purchases: bool = False
) -> AppStoreVerifier:
    path = directory / "root.cer"
    path.write_bytes(chain.certificates[2])
    settings = AppStoreSettings(
        bundle_id="app.downroute",
        app_apple_id=APP_APPLE_ID,
        root_certificate_path=path,
        accept_test_purchases=accept_test_purchases,
    )
    return AppStoreVerifier(settings)


@pytest.fixture
def responder() -> Iterator[MockServer]:
    with run_mock_server() as mock:
        yield mock


@pytest.fixture(autouse=True)
def chain(app: FastAPI, responder: MockServer, tmp_path: Path) -> Iterator[SigningChain]:
    """The chain that the server trusts."""
    chain = create_signing_chain(responder)
    verifiers = {Store.APP_STORE: create_verifier(chain, tmp_path)}
    with override_services(app, receipt_verifiers=verifiers):
        yield chain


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


async def submit_transaction(pilot: Pilot, chain: SigningChain, transaction: Json) -> Response:
    return await submit_receipt(pilot, "app_store", chain.sign_payload(transaction))


def sign_notification(chain: SigningChain, transaction: Json, **renewal: Any) -> str:
    environment = {"environment": transaction["environment"]}
    data = environment | {
        "bundleId": "app.downroute",
        # Apple omits it in the sandbox.
        "appAppleId": APP_APPLE_ID if transaction["environment"] == "Production" else None,
        "signedTransactionInfo": chain.sign_payload(transaction),
        "signedRenewalInfo": chain.sign_payload(environment | {"autoRenewStatus": 1, **renewal}),
    }
    return chain.sign_payload({"data": data})


async def send_notification(
    client: AsyncClient, chain: SigningChain, transaction: Json, **renewal: Any
) -> Response:
    body = {"signedPayload": sign_notification(chain, transaction, **renewal)}
    return await client.post("/store-notifications/app-store", json=body)


async def test_transaction_grants_pro_until_its_expiry(
    pilot: Pilot, chain: SigningChain, transaction: Json
) -> None:
    subscription = expect_json(await submit_transaction(pilot, chain, transaction))

    assert (subscription["plan"], subscription["store"]) == ("monthly", "app_store")
    assert await get_pro_until(pilot) == add_days(28)


async def test_repeated_transaction_adds_no_time(
    pilot: Pilot, chain: SigningChain, transaction: Json
) -> None:
    for _ in range(2):
        expect_json(await submit_transaction(pilot, chain, transaction))

    assert await get_pro_until(pilot) == add_days(28)


@pytest.mark.parametrize("forgery", ["root", "key", "leaf", "intermediate", "no certificates"])
async def test_forged_transaction_is_rejected(
    pilot: Pilot, responder: MockServer, chain: SigningChain, transaction: Json, forgery: str
) -> None:
    other = create_signing_chain(responder)
    forged_chain = {
        "root": other,
        "key": replace(chain, leaf_key=other.leaf_key),
        "leaf": replace(other, certificates=[other.certificates[0], *chain.certificates[1:]]),
        "intermediate": replace(
            other, certificates=[*other.certificates[:2], chain.certificates[2]]
        ),
        "no certificates": replace(chain, certificates=[]),
    }[forgery]

    response = await submit_transaction(pilot, forged_chain, transaction)

    assert expect_json(response, 422)["code"] == "receipt_invalid"
    assert await get_pro_until(pilot) is None


@pytest.mark.parametrize(
    "defect",
    [
        {"leaf_oid": None},
        {"intermediate_oid": None},
        {"revoked_name": "Leaf"},
        {"revoked_name": "Intermediate"},
    ],
)
async def test_defective_chain_is_rejected(
    responder: MockServer, transaction: Json, tmp_path: Path, defect: Json
) -> None:
    defective = create_signing_chain(responder, **defect)
    verifier = create_verifier(defective, tmp_path)

    with pytest.raises(InvalidReceiptError, match="VERIFICATION_FAILURE"):
        await verifier.verify_receipt(defective.sign_payload(transaction))


async def test_failed_revocation_check_can_be_retried(
    pilot: Pilot, responder: MockServer, chain: SigningChain, transaction: Json
) -> None:
    responder.responses.clear()

    response = await submit_transaction(pilot, chain, transaction)

    assert expect_json(response, 503)["code"] == "store_unavailable"


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
async def test_accepting_test_purchases_accepts_both_environments(
    chain: SigningChain, transaction: Json, tmp_path: Path, environment: str
) -> None:
    verifier = create_verifier(chain, tmp_path, accept_test_purchases=True)
    payload = sign_notification(chain, transaction | {"environment": environment})

    purchase = await verifier.verify_notification(payload, None)

    assert purchase is not None
    assert purchase.expires_at == add_days(28)


@pytest.mark.parametrize(
    ("change", "code"),
    [
        ({"bundleId": "app.other"}, "receipt_invalid"),
        ({"productId": "other.product"}, "receipt_invalid"),
        ({"environment": "Sandbox"}, "receipt_invalid"),
        ({"expiresDate": None}, "receipt_invalid"),
        ({"expiresDate": add_days(-1)}, "receipt_expired"),
        (REFUND, "receipt_expired"),
    ],
)
async def test_unusable_transaction_is_rejected(
    pilot: Pilot, chain: SigningChain, transaction: Json, change: Json, code: str
) -> None:
    response = await submit_transaction(pilot, chain, transaction | change)

    assert (expect_json(response, 422)["code"], await get_pro_until(pilot)) == (code, None)


@pytest.mark.parametrize("store", Store, ids=["store with settings", "store without settings"])
async def test_receipt_of_the_fake_store_is_rejected(pilot: Pilot, store: Store) -> None:
    response = await submit_receipt(pilot, store, "sample:yearly:1")

    assert expect_json(response, 422)["code"] == "receipt_invalid"


async def test_purchase_belongs_to_one_account(
    pilot: Pilot, other_pilot: Pilot, chain: SigningChain, transaction: Json
) -> None:
    responses = await asyncio.gather(
        submit_transaction(pilot, chain, transaction),
        submit_transaction(other_pilot, chain, transaction),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert {await get_pro_until(pilot), await get_pro_until(other_pilot)} == {add_days(28), None}


async def test_purchase_is_reserved_for_its_buyer(
    pilot: Pilot, other_pilot: Pilot, chain: SigningChain, transaction: Json
) -> None:
    transaction["appAccountToken"] = str(pilot.id)

    response = await submit_transaction(other_pilot, chain, transaction)

    assert expect_json(response, 409)["code"] == "purchase_already_claimed"


async def test_purchase_of_a_deleted_account_can_be_restored(
    pilot: Pilot,
    other_pilot: Pilot,
    chain: SigningChain,
    transaction: Json,
    session_factory: SessionFactory,
) -> None:
    transaction["appAccountToken"] = str(pilot.id)
    await submit_transaction(pilot, chain, transaction)
    async with session_factory.begin() as database:
        await database.execute(delete(User).filter_by(id=pilot.id))

    await submit_transaction(other_pilot, chain, transaction)

    assert await get_pro_until(other_pilot) == add_days(28)


async def test_renewal_extends_pro(
    client: AsyncClient, pilot: Pilot, chain: SigningChain, transaction: Json
) -> None:
    await submit_transaction(pilot, chain, transaction)

    await send_notification(client, chain, transaction | RENEWAL)

    assert await get_pro_until(pilot) == add_days(60)


async def test_grace_period_extends_pro(
    client: AsyncClient, pilot: Pilot, chain: SigningChain, transaction: Json
) -> None:
    await submit_transaction(pilot, chain, transaction)

    await send_notification(client, chain, transaction, gracePeriodExpiresDate=add_days(34))

    assert await get_pro_until(pilot) == add_days(34)


async def test_cancellation_keeps_the_paid_period(
    client: AsyncClient, pilot: Pilot, chain: SigningChain, transaction: Json
) -> None:
    await submit_transaction(pilot, chain, transaction)

    await send_notification(client, chain, transaction, autoRenewStatus=0)

    assert expect_json(await pilot.client.get("/me/subscription"))["willRenew"] is False
    assert await get_pro_until(pilot) == add_days(28)


@pytest.mark.parametrize("was_submitted", [True, False])
async def test_refund_ends_pro_and_its_receipt_cannot_be_replayed(
    client: AsyncClient, pilot: Pilot, chain: SigningChain, transaction: Json, was_submitted: bool
) -> None:
    if was_submitted:
        await submit_transaction(pilot, chain, transaction)
    await send_notification(client, chain, transaction | REFUND)

    response = await submit_transaction(pilot, chain, transaction)

    assert expect_json(response, 422)["code"] == "receipt_expired"
    assert await get_pro_until(pilot) is None


async def test_refund_of_an_earlier_period_keeps_pro(
    client: AsyncClient, pilot: Pilot, chain: SigningChain, transaction: Json
) -> None:
    await submit_transaction(pilot, chain, transaction | RENEWAL)

    await send_notification(client, chain, transaction | REFUND)

    assert await get_pro_until(pilot) == add_days(60)


async def test_notification_grants_pro_while_the_app_is_closed(
    client: AsyncClient, pilot: Pilot, chain: SigningChain, transaction: Json
) -> None:
    await send_notification(client, chain, transaction | {"appAccountToken": str(pilot.id)})

    assert await get_pro_until(pilot) == add_days(28)


async def test_forged_notification_is_rejected(
    client: AsyncClient, pilot: Pilot, responder: MockServer, transaction: Json
) -> None:
    transaction["appAccountToken"] = str(pilot.id)

    response = await send_notification(client, create_signing_chain(responder), transaction)

    assert (response.status_code, await get_pro_until(pilot)) == (422, None)
