"""Stand-ins for the production services, shared by the dev server and the tests."""

from limits.aio.storage import MemoryStorage
from passlib.context import CryptContext

from dev.identities import FakeIdentityVerifier
from dev.receipts import FakeReceiptVerifier
from downroute.core.mail import Mail, Mailer
from downroute.core.tasks import Task, run_task
from downroute.platform_sign_in.models import Provider
from downroute.services import Services
from downroute.settings import Settings
from downroute.subscriptions.models import Store


class ConsoleMailer:
    """Prints each mail and keeps it."""

    def __init__(self) -> None:
        self._sent_mail: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self._sent_mail.append(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}\n{mail.text}", flush=True)

    def list_mail(self, recipient: str) -> list[Mail]:
        """Return the newest mail first."""
        return [mail for mail in reversed(self._sent_mail) if mail.recipient == recipient.lower()]


class InProcessTaskQueue:
    """Awaits each task instead of sending it to a worker."""

    def __init__(self, settings: Settings, mailer: Mailer) -> None:
        self._settings = settings
        self._mailer = mailer

    async def enqueue_task(self, task: Task, *arguments: str) -> None:
        await run_task(self._settings, self._mailer, task, *arguments)


def create_fake_services(settings: Settings, mailer: Mailer) -> Services:
    return Services(
        mailer=mailer,
        task_queue=InProcessTaskQueue(settings, mailer),
        rate_limit_storage=MemoryStorage(),
        receipt_verifiers={store: FakeReceiptVerifier(store) for store in Store},
        identity_verifiers={provider: FakeIdentityVerifier() for provider in Provider},
        # The cheapest parameters, since test runs register hundreds of accounts.
        password_context=CryptContext(
            schemes=["argon2"], argon2__rounds=1, argon2__memory_cost=8, argon2__parallelism=1
        ),
    )
