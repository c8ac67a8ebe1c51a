"""Accepts the identity tokens of the app's fake providers: "sample:<email>:<nonce>"."""

import re

from downroute.platform_sign_in.verifiers import IdentityClaims, InvalidIdentityTokenError

TOKEN_PATTERN = re.compile(r"sample:([\w-]+@example\.com):([0-9a-f-]{36})", re.ASCII)


class FakeIdentityVerifier:
    async def verify_token(self, token: str) -> IdentityClaims:
        match = TOKEN_PATTERN.fullmatch(token)
        if match is None:
            raise InvalidIdentityTokenError("token is not a sample token")
        claims = {"sub": match[1], "email": match[1], "email_verified": True, "nonce": match[2]}
        return IdentityClaims.model_validate(claims)
