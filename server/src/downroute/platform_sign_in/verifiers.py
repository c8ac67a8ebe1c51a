"""Checks the signature, issuer, audience and expiry of OpenID Connect identity tokens."""

import asyncio
from functools import partial
from typing import Protocol
from uuid import UUID

import jwt
from google.auth.exceptions import TransportError
from google.auth.transport.requests import Request
from google.oauth2 import id_token
from pydantic import BaseModel

from downroute.core.fields import Email
from downroute.platform_sign_in.settings import AppleSignInSettings, GoogleSignInSettings

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
REQUEST_TIMEOUT_SECONDS = 6
CLOCK_SKEW_SECONDS = 30


class InvalidIdentityTokenError(Exception):
    """The provider did not issue the token for this app, or it has expired."""


class ProviderUnavailableError(Exception):
    """The provider's public keys could not be fetched."""


class IdentityClaims(BaseModel):
    sub: str
    nonce: UUID
    email: Email | None = None
    # Apple sends a boolean or the string "true".
    email_verified: bool = False


class IdentityVerifier(Protocol):
    async def verify_token(self, token: str) -> IdentityClaims: ...


class AppleIdentityVerifier:
    def __init__(self, settings: AppleSignInSettings) -> None:
        self._bundle_id = settings.bundle_id
        self._key_client = jwt.PyJWKClient(settings.keys_url, timeout=REQUEST_TIMEOUT_SECONDS)

    async def verify_token(self, token: str) -> IdentityClaims:
        try:
            key = await asyncio.to_thread(self._key_client.get_signing_key_from_jwt, token)
            claims = jwt.decode(
                token,
                key,
                ["RS256"],
                audience=self._bundle_id,
                issuer=APPLE_ISSUER,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp"]},
            )
            return IdentityClaims.model_validate(claims)
        except jwt.PyJWKClientConnectionError as error:
            raise ProviderUnavailableError from error
        except (jwt.PyJWTError, ValueError) as error:
            raise InvalidIdentityTokenError from error


class GoogleIdentityVerifier:
    def __init__(self, settings: GoogleSignInSettings) -> None:
        self._settings = settings

    async def verify_token(self, token: str) -> IdentityClaims:
        try:
            claims = await asyncio.to_thread(
                id_token.verify_token,
                token,
                partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS),  # type: ignore[arg-type]
                self._settings.client_ids,
                self._settings.certificates_url,
                CLOCK_SKEW_SECONDS,
            )
            if claims.get("iss") not in GOOGLE_ISSUERS:
                raise ValueError("the iss claim does not name Google")
            return IdentityClaims.model_validate(claims)
        except TransportError as error:
            raise ProviderUnavailableError from error
        except ValueError as error:
            raise InvalidIdentityTokenError from error
