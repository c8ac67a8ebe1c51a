"""Configuration, read from environment variables named like the fields in upper case."""

import sys
from pathlib import Path
from typing import Literal, TypeVar

from pydantic import BaseModel, Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from downroute.airports.feeds.settings import RemoteFeed
from downroute.platform_sign_in.settings import AppleSignInSettings, GoogleSignInSettings
from downroute.subscriptions.settings import AppStoreSettings, PlayStoreSettings


class RateLimits(BaseModel):
    """Limits in the notation of the `limits` package, such as "10/15 minutes"."""

    sign_in_per_account: str = "10/15 minutes"
    # A crew hotel or an airline's network puts many pilots behind one address.
    sign_in_per_address: str = "100/15 minutes"
    code_per_account: str = "5/hour"
    code_per_address: str = "50/hour"
    registration_per_address: str = "30/hour"
    upload_per_account: str = "60/hour"
    post_per_account: str = "60/hour"
    receipt_per_account: str = "60/hour"


class DatabaseSettings(BaseSettings):
    """What commands that only touch the database require."""

    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """What the application requires, whichever services it is given."""

    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path
    cors_origins: list[str] = []
    rate_limits: RateLimits = RateLimits()
    feeds: list[RemoteFeed] = Field(default=[], repr=False)


class ProductionSettings(Settings):
    """Adds what the production services require."""

    redis_url: str = Field(pattern=r"^rediss?://.*:\d+(/\d+)?(\?.*)?$", repr=False)
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str
    apple_sign_in: AppleSignInSettings | None = None
    google_sign_in: GoogleSignInSettings | None = None
    app_store: AppStoreSettings | None = None
    play_store: PlayStoreSettings | None = None


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Exit with one line for each environment variable that is missing or invalid."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{'__'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        sys.exit("\n".join(["Invalid environment variables:", *problems]))
