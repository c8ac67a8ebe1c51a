from dataclasses import dataclass

from limits.aio.storage import Storage
from passlib.context import CryptContext

from downroute.core.mail import Mailer
from downroute.core.tasks import TaskQueue


@dataclass(frozen=True)
class Services:
    """Everything that differs between production, development and tests."""

    mailer: Mailer
    task_queue: TaskQueue
    rate_limit_storage: Storage
    password_context: CryptContext
