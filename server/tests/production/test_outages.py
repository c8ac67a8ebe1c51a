"""The production services, with nothing listening at their addresses."""

import socket
from collections.abc import Iterator
from pathlib import Path
from uuid import uuid4

import pytest
from httpx2 import AsyncClient

from downroute.accounts.tasks import send_password_change_notice
from downroute.app import create_app
from downroute.core.celery_queue import CeleryTaskQueue
from downroute.core.logs import format_exception_without_message
from downroute.core.mail import Mail, MailDeliveryError, SmtpMailer
from downroute.core.tasks import TaskQueueError
from downroute.production import create_production_services
from downroute.settings import ProductionSettings
from tests.production.processes import HOST
from tests.support import PASSWORD, create_client, create_email, expect_json


@pytest.fixture
def unreachable_settings(tmp_path: Path) -> Iterator[ProductionSettings]:
    # A bound socket that does not listen refuses connections, and reserves its port.
    with socket.socket() as closed_socket:
        closed_socket.bind((HOST, 0))
        port = closed_socket.getsockname()[1]
        yield ProductionSettings(
            database_url=f"postgresql://{HOST}:{port}/downroute",
            secret_key=uuid4().hex,
            media_directory=tmp_path,
            redis_url=f"redis://{HOST}:{port}/0",
            smtp_host=HOST,
            smtp_port=port,
            mail_sender="no-reply@example.com",
        )


@pytest.fixture
def client(unreachable_settings: ProductionSettings) -> AsyncClient:
    services = create_production_services(unreachable_settings)
    return create_client(create_app(unreachable_settings, services))


async def test_api_without_postgresql_is_alive_but_not_ready(client: AsyncClient) -> None:
    health, readiness = await client.get("/health"), await client.get("/ready")

    assert (health.status_code, readiness.status_code) == (200, 503)


async def test_sign_in_without_redis_gives_a_clear_error(client: AsyncClient) -> None:
    response = await client.post(
        "/auth/login", json={"email": create_email(), "password": PASSWORD}
    )

    assert expect_json(response, 503)["code"] == "service_unavailable"


async def test_task_queue_reports_an_outage(unreachable_settings: ProductionSettings) -> None:
    task_queue = CeleryTaskQueue(unreachable_settings.redis_url)

    with pytest.raises(TaskQueueError):
        await task_queue.enqueue_task(send_password_change_notice, str(uuid4()))


async def test_mailer_reports_an_outage(unreachable_settings: ProductionSettings) -> None:
    with pytest.raises(MailDeliveryError):
        await SmtpMailer(unreachable_settings).send_mail(Mail(create_email(), "Subject", "Text"))


def test_logged_exception_has_its_stack_but_no_message() -> None:
    email = create_email()
    with pytest.raises(ValueError, match=email) as raised:
        raise ValueError(email)

    text = format_exception_without_message((raised.type, raised.value, raised.tb))

    assert __file__ in text
    assert email not in text
