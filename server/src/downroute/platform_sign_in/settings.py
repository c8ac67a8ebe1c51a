from pydantic import BaseModel, Field


class AppleSignInSettings(BaseModel):
    bundle_id: str
    keys_url: str = "https://appleid.apple.com/auth/keys"


class GoogleSignInSettings(BaseModel):
    client_ids: list[str] = Field(min_length=1)
    certificates_url: str = "https://www.googleapis.com/oauth2/v1/certs"
