from collections.abc import Mapping
from dataclasses import dataclass

from limits.aio.storage import Storage
from passlib.context import CryptContext

from downroute.core.mail import Mailer
from downroute.core.tasks import TaskQueue
from downroute.platform_sign_in.models import Provider
from downroute.platform_sign_in.verifiers import IdentityVerifier
from downroute.subscriptions.models import Store
from downroute.subscriptions.verifier import ReceiptVerifier


@dataclass(frozen=True)
class Services:
    """Everything that differs between production, development and tests."""

    mailer: Mailer
    task_queue: TaskQueue
    rate_limit_storage: Storage
    password_context: CryptContext
    receipt_verifiers: Mapping[Store, ReceiptVerifier]
    identity_verifiers: Mapping[Provider, IdentityVerifier]
