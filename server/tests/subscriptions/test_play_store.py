import base64
import json
from collections.abc import Iterator
from pathlib import Path
from typing import Any
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    NoEncryption,
    PrivateFormat,
    PublicFormat,
)
from fastapi import FastAPI
from httpx2 import AsyncClient, Response

from downroute.subscriptions.models import Store
from downroute.subscriptions.play_store import PlayStoreVerifier
from downroute.subscriptions.settings import PlayStoreSettings
from tests.mock_server import MockServer, run_mock_server
from tests.subscriptions.receipts import add_days, get_pro_until, submit_receipt
from tests.support import Json, Pilot, expect_json, override_services

KEY = rsa.generate_private_key(65537, 2048)
OTHER_KEY = rsa.generate_private_key(65537, 2048)
PURCHASES_PATH = "/androidpublisher/v3/applications/app.downroute/purchases"
SENDER = "notifications@example.com"
AUDIENCE = "downroute-notifications"


@pytest.fixture
def google(app: FastAPI, tmp_path: Path) -> Iterator[MockServer]:
    with run_mock_server() as mock:
        public_key = KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        mock.responses = {
            "/token": (200, b'{"access_token": "mock-access", "expires_in": 3600}'),
            "/certs": (200, json.dumps({"key-1": public_key.decode()}).encode()),
        }
        private_key = KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        account = {
            "client_email": "api@example.com",
            "token_uri": f"{mock.url}/token",
            "private_key": private_key.decode(),
        }
        (tmp_path / "account.json").write_text(json.dumps(account))
        settings = PlayStoreSettings(
            package_name="app.downroute",
            service_account_path=tmp_path / "account.json",
            notification_sender=SENDER,
            notification_audience=AUDIENCE,
            api_url=mock.url,
            certificates_url=f"{mock.url}/certs",
        )
        verifiers = {Store.PLAY_STORE: PlayStoreVerifier(settings)}
        with override_services(app, receipt_verifiers=verifiers):
            yield mock


@pytest.fixture
def token() -> str:
    return f"purchase.{uuid4().hex}"


def get_acknowledge_path(token: str) -> str:
    return f"{PURCHASES_PATH}/subscriptions/downroute.pro.yearly/tokens/{token}:acknowledge"


def set_subscription(
    google: MockServer, token: str, state: str = "ACTIVE", day_count: int = 365, **fields: Any
) -> None:
    item = {"productId": "downroute.pro.yearly", "expiryTime": add_days(day_count).isoformat()}
    subscription = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
        "lineItems": [item | {"autoRenewingPlan": {"autoRenewEnabled": True}}],
        **fields,
    }
    path = f"{PURCHASES_PATH}/subscriptionsv2/tokens/{token}"
    google.responses[path] = (200, json.dumps(subscription).encode())
    google.responses[get_acknowledge_path(token)] = (200, b"")


async def send_notification(
    client: AsyncClient,
    token: str,
    event: str = "subscriptionNotification",
    key: rsa.RSAPrivateKey = KEY,
    **claim_changes: Any,
) -> Response:
    claims = {
        "iss": "https://accounts.google.com",
        "aud": AUDIENCE,
        "email": SENDER,
        "email_verified": True,
        "iat": add_days(-2),
        "exp": add_days(0.1),
    }
    bearer_token = jwt.encode(
        claims | claim_changes, jwt.Key.load(key, "RS256"), "RS256", headers={"kid": "key-1"}
    )
    data = base64.b64encode(json.dumps({event: {"purchaseToken": token}}).encode()).decode()
    return await client.post(
        "/store-notifications/play-store",
        json={"message": {"data": data}},
        headers={"Authorization": f"Bearer {bearer_token}"},
    )


async def test_token_grants_pro_and_is_acknowledged(
    google: MockServer, pilot: Pilot, token: str
) -> None:
    set_subscription(google, token)

    subscription = expect_json(await submit_receipt(pilot, "play_store", token))

    assert (subscription["willRenew"], await get_pro_until(pilot)) == (True, add_days(365))
    assert google.requests[-1] == ("POST", get_acknowledge_path(token), "Bearer mock-access")


async def test_unknown_token_is_rejected(google: MockServer, pilot: Pilot, token: str) -> None:
    response = await submit_receipt(pilot, "play_store", token)

    assert expect_json(response, 422)["code"] == "receipt_invalid"


@pytest.mark.parametrize("proof", ["sample:yearly:1", "..", "a/b", "a?b"])
async def test_malformed_token_is_not_sent(google: MockServer, pilot: Pilot, proof: str) -> None:
    response = await submit_receipt(pilot, "play_store", proof)

    assert (response.status_code, google.requests) == (422, [])


@pytest.mark.parametrize(
    ("fields", "code"),
    [
        ({"state": "EXPIRED", "day_count": -1}, "receipt_expired"),
        ({"state": "ON_HOLD"}, "receipt_expired"),
        ({"state": "PENDING"}, "purchase_pending"),
        ({"testPurchase": {}}, "receipt_invalid"),
    ],
)
async def test_unpaid_subscription_grants_nothing(
    google: MockServer, pilot: Pilot, token: str, fields: Json, code: str
) -> None:
    set_subscription(google, token, **fields)

    response = await submit_receipt(pilot, "play_store", token)

    assert (response.json()["code"], await get_pro_until(pilot)) == (code, None)


async def test_token_cannot_be_replayed_on_another_account(
    google: MockServer, pilot: Pilot, other_pilot: Pilot, token: str
) -> None:
    set_subscription(google, token)
    await submit_receipt(pilot, "play_store", token)

    response = await submit_receipt(other_pilot, "play_store", token)

    assert expect_json(response, 409)["code"] == "purchase_already_claimed"


@pytest.mark.parametrize("path_part", ["/token", "subscriptionsv2", ":acknowledge"])
async def test_store_failure_can_be_retried(
    google: MockServer, pilot: Pilot, token: str, path_part: str
) -> None:
    set_subscription(google, token)
    failing_path = next(path for path in google.responses if path_part in path)
    google.responses[failing_path] = (403, b"{}")

    response = await submit_receipt(pilot, "play_store", token)

    assert expect_json(response, 503)["code"] == "store_unavailable"
    assert await get_pro_until(pilot) is None


async def test_renewal_extends_pro(
    google: MockServer, client: AsyncClient, pilot: Pilot, token: str
) -> None:
    set_subscription(google, token)
    await submit_receipt(pilot, "play_store", token)
    set_subscription(google, token, day_count=730)

    await send_notification(client, token)

    assert await get_pro_until(pilot) == add_days(730)


async def test_refund_ends_pro(
    google: MockServer, client: AsyncClient, pilot: Pilot, token: str
) -> None:
    set_subscription(google, token)
    expect_json(await submit_receipt(pilot, "play_store", token))
    set_subscription(google, token, "EXPIRED")

    await send_notification(client, token, "voidedPurchaseNotification")

    assert await get_pro_until(pilot) is None


async def test_plan_change_ends_the_replaced_purchase(
    google: MockServer, pilot: Pilot, token: str
) -> None:
    set_subscription(google, token)
    await submit_receipt(pilot, "play_store", token)
    set_subscription(google, f"{token}2", day_count=30, linkedPurchaseToken=token)

    await submit_receipt(pilot, "play_store", f"{token}2")

    assert await get_pro_until(pilot) == add_days(30)


@pytest.mark.parametrize(
    ("change", "status"),
    [
        ({}, 204),
        ({"aud": "another-service"}, 422),
        ({"email": "stranger@example.com"}, 422),
        ({"iss": "https://example.com"}, 422),
        ({"exp": add_days(-1)}, 422),
        ({"key": OTHER_KEY}, 422),
    ],
)
async def test_only_the_configured_sender_can_notify(
    google: MockServer, client: AsyncClient, pilot: Pilot, token: str, change: Json, status: int
) -> None:
    buyer = {"obfuscatedExternalAccountId": str(pilot.id)}
    set_subscription(google, token, externalAccountIdentifiers=buyer)

    response = await send_notification(client, token, **change)

    assert response.status_code == status
    assert await get_pro_until(pilot) == (add_days(365) if status == 204 else None)
