"""The production entry point: real services, and settings from the environment."""

from fastapi import FastAPI
from limits.aio.storage import RedisStorage
from passlib.context import CryptContext

from downroute.app import create_app
from downroute.core.celery_queue import BROKER_TIMEOUT_SECONDS, CeleryTaskQueue
from downroute.core.logs import configure_json_logs
from downroute.core.mail import SmtpMailer
from downroute.platform_sign_in.models import Provider
from downroute.platform_sign_in.verifiers import (
    AppleIdentityVerifier,
    GoogleIdentityVerifier,
    IdentityVerifier,
)
from downroute.services import Services
from downroute.settings import ProductionSettings, load_settings
from downroute.subscriptions.app_store import AppStoreVerifier
from downroute.subscriptions.models import Store
from downroute.subscriptions.play_store import PlayStoreVerifier
from downroute.subscriptions.verifier import ReceiptVerifier


def create_receipt_verifiers(settings: ProductionSettings) -> dict[Store, ReceiptVerifier]:
    verifiers: dict[Store, ReceiptVerifier] = {}
    if settings.app_store:
        verifiers[Store.APP_STORE] = AppStoreVerifier(settings.app_store)
    if settings.play_store:
        verifiers[Store.PLAY_STORE] = PlayStoreVerifier(settings.play_store)
    return verifiers


def create_identity_verifiers(settings: ProductionSettings) -> dict[Provider, IdentityVerifier]:
    verifiers: dict[Provider, IdentityVerifier] = {}
    if settings.apple_sign_in:
        verifiers[Provider.APPLE] = AppleIdentityVerifier(settings.apple_sign_in)
    if settings.google_sign_in:
        verifiers[Provider.GOOGLE] = GoogleIdentityVerifier(settings.google_sign_in)
    return verifiers


def create_production_services(settings: ProductionSettings) -> Services:
    return Services(
        mailer=SmtpMailer(settings),
        task_queue=CeleryTaskQueue(settings.redis_url),
        rate_limit_storage=RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            wrap_exceptions=True,
            socket_connect_timeout=BROKER_TIMEOUT_SECONDS,
            socket_timeout=BROKER_TIMEOUT_SECONDS,
        ),
        password_context=CryptContext(schemes=["argon2"]),
        receipt_verifiers=create_receipt_verifiers(settings),
        identity_verifiers=create_identity_verifiers(settings),
    )


def create_production_app() -> FastAPI:
    configure_json_logs()
    settings = load_settings(ProductionSettings)
    return create_app(settings, create_production_services(settings))
