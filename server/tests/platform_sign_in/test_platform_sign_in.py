"""The production verifiers, with locally generated keys behind a local server."""

import json
from collections.abc import Iterator
from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from fastapi import FastAPI
from httpx2 import AsyncClient, Response
from jwt.algorithms import RSAAlgorithm

from dev.fakes import ConsoleMailer
from downroute.platform_sign_in.models import Provider
from downroute.platform_sign_in.settings import AppleSignInSettings, GoogleSignInSettings
from downroute.platform_sign_in.verifiers import AppleIdentityVerifier, GoogleIdentityVerifier
from tests.accounts.mail import request_emailed_code
from tests.mock_server import run_mock_server
from tests.support import PASSWORD, Json, Pilot, create_email, expect_json, override_services

AUDIENCE = "app.downroute"
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
SIGNING_KEY = rsa.generate_private_key(65537, 2048)
FOREIGN_KEY = rsa.generate_private_key(65537, 2048)
PUBLIC_KEY = SIGNING_KEY.public_key()
KEY_DOCUMENTS = {
    "/apple": {"keys": [json.loads(RSAAlgorithm.to_jwk(PUBLIC_KEY)) | {"kid": "key"}]},
    "/google": {
        "key": PUBLIC_KEY.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()
    },
}


@pytest.fixture(scope="module")
def keys_url() -> Iterator[str]:
    with run_mock_server() as mock:
        for path, document in KEY_DOCUMENTS.items():
            mock.responses[path] = (200, json.dumps(document).encode())
        yield mock.url


def create_verifiers(keys_url: str) -> Json:
    apple = AppleSignInSettings(bundle_id=AUDIENCE, keys_url=f"{keys_url}/apple")
    google = GoogleSignInSettings(client_ids=[AUDIENCE], certificates_url=f"{keys_url}/google")
    return {
        Provider.APPLE: AppleIdentityVerifier(apple),
        Provider.GOOGLE: GoogleIdentityVerifier(google),
    }


@pytest.fixture(params=["apple", "google"])
def provider(request: pytest.FixtureRequest, app: FastAPI, keys_url: str) -> Iterator[str]:
    with override_services(app, identity_verifiers=create_verifiers(keys_url)):
        yield request.param


async def build_login(
    client: AsyncClient, provider: str, key: rsa.RSAPrivateKey = SIGNING_KEY, **claims: Any
) -> Json:
    now = datetime.now(UTC)
    default_claims = {
        "iss": ISSUERS[provider],
        "aud": AUDIENCE,
        "sub": uuid4().hex,
        "email": create_email(),
        "email_verified": "true",
        "iat": now - timedelta(hours=1),
        "exp": now + timedelta(minutes=10),
        "nonce": expect_json(await client.post("/auth/platform/nonces"), 201)["nonce"],
    }
    signing_key = jwt.Key.load(key, "RS256")
    token = jwt.encode(default_claims | claims, signing_key, "RS256", headers={"kid": "key"})
    return {"provider": provider, "identityToken": token}


async def sign_in(client: AsyncClient, provider: str, **claims: Any) -> Response:
    return await client.post("/auth/platform", json=await build_login(client, provider, **claims))


async def test_new_identity_registers_an_account(client: AsyncClient, provider: str) -> None:
    email = create_email()

    session = expect_json(await sign_in(client, provider, email=email.upper()))

    assert session["user"]["email"] == email


async def test_known_identity_keeps_its_account_after_an_email_change(
    client: AsyncClient, provider: str
) -> None:
    subject = uuid4().hex

    first, second = [expect_json(await sign_in(client, provider, sub=subject)) for _ in range(2)]

    assert first["user"]["id"] == second["user"]["id"]


@pytest.mark.parametrize(
    "defect",
    [
        {"key": FOREIGN_KEY},
        {"aud": "another.app"},
        {"iss": "https://issuer.example.com"},
        {"exp": datetime.now(UTC) - timedelta(minutes=5)},
        {"nonce": str(uuid4())},
        {"nonce": None},
    ],
    ids=["signature", "audience", "issuer", "expiry", "unknown nonce", "missing nonce"],
)
async def test_defective_token_is_rejected(
    client: AsyncClient, provider: str, defect: Json
) -> None:
    response = await sign_in(client, provider, **defect)

    assert expect_json(response, 401)["code"] == "invalid_identity_token"


async def test_fake_token_is_rejected(client: AsyncClient, provider: str) -> None:
    login = {"provider": provider, "identityToken": f"sample:{create_email()}:{uuid4()}"}

    assert (await client.post("/auth/platform", json=login)).status_code == 401


async def test_token_works_once(client: AsyncClient, provider: str) -> None:
    login = await build_login(client, provider)

    responses = [await client.post("/auth/platform", json=login) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 401]


async def test_unverified_email_gets_no_account(client: AsyncClient, provider: str) -> None:
    response = await sign_in(client, provider, email_verified=False)

    assert expect_json(response, 422)["code"] == "email_unverified"


async def test_existing_account_links_only_with_its_password(
    client: AsyncClient, provider: str, pilot: Pilot
) -> None:
    login = await build_login(client, provider, email=pilot.email)

    missing, wrong, correct = [
        await client.post("/auth/platform", json=login | {"proof": proof})
        for proof in (None, {"password": "wrong password"}, {"password": PASSWORD})
    ]

    assert (missing.status_code, wrong.status_code) == (409, 422)
    assert expect_json(correct)["user"]["id"] == str(pilot.id)


async def test_link_by_code_ends_the_access_of_whoever_registered_the_address(
    client: AsyncClient, provider: str, pilot: Pilot, mailer: ConsoleMailer
) -> None:
    login = await build_login(client, provider, email=pilot.email)
    proof = {"code": await request_emailed_code(pilot, mailer, "sign_in")}

    expect_json(await client.post("/auth/platform", json=login | {"proof": proof}))

    password_login = {"email": pilot.email, "password": PASSWORD}
    assert (await pilot.client.get("/me")).status_code == 401
    assert (await client.post("/auth/login", json=password_login)).status_code == 401


async def test_link_by_password_keeps_the_other_sessions(
    client: AsyncClient, provider: str, pilot: Pilot
) -> None:
    login = await build_login(client, provider, email=pilot.email)

    expect_json(await client.post("/auth/platform", json=login | {"proof": {"password": PASSWORD}}))

    assert (await pilot.client.get("/me")).status_code == 200


async def test_unreachable_provider_gives_503(
    app: FastAPI, client: AsyncClient, provider: str, keys_url: str
) -> None:
    with override_services(app, identity_verifiers=create_verifiers(f"{keys_url}/missing")):
        response = await sign_in(client, provider)

    assert expect_json(response, 503)["code"] == "provider_unavailable"


async def test_only_configured_providers_are_listed(app: FastAPI, client: AsyncClient) -> None:
    with override_services(app, identity_verifiers={}):
        response = await client.get("/auth/platform/providers")

    assert expect_json(response) == {"providers": []}
