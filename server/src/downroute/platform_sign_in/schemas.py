from uuid import UUID

from pydantic import Field

from downroute.accounts.schemas import IdentityProof
from downroute.core.schemas import ApiModel
from downroute.platform_sign_in.models import Provider


class PlatformProviders(ApiModel):
    providers: list[Provider]


class PlatformNonce(ApiModel):
    nonce: UUID


class PlatformLogin(ApiModel):
    provider: Provider
    identity_token: str = Field(min_length=1, max_length=8192, pattern=r"^[!-~]+$")
    proof: IdentityProof | None = Field(
        default=None, description="Required to link the identity to an existing account."
    )
