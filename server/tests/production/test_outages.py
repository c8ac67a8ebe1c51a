"""The production services, with nothing listening at their addresses."""

import socket
from collections.abc import Iterator
from contextlib import AbstractContextManager
from pathlib import Path
from uuid import uuid4

import pytest
from fastapi import FastAPI
from httpx2 import AsyncClient

from downroute.accounts.tasks import send_password_change_notice
from downroute.app import create_app
from downroute.core.celery_queue import CeleryTaskQueue, create_celery
from downroute.core.logs import format_exception_without_message
from downroute.core.mail import Mail, MailDeliveryError, SmtpMailer
from downroute.core.tasks import TaskContext, TaskQueueError
from downroute.production import create_production_services
from downroute.settings import ProductionSettings
from downroute.worker import MAX_RETRY_COUNT, register_task
from tests.community.support import create_member
from tests.production.processes import HOST
from tests.records import build_log_entry, get_changes, save_record
from tests.support import (
    PASSWORD,
    Pilot,
    create_client,
    create_email,
    expect_json,
    override_services,
)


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


@pytest.fixture
def redis_outage(
    app: FastAPI, unreachable_settings: ProductionSettings
) -> AbstractContextManager[None]:
    """While it is entered, `app` has its database but no Redis."""
    services = create_production_services(unreachable_settings)
    return override_services(
        app, rate_limit_storage=services.rate_limit_storage, task_queue=services.task_queue
    )


async def test_api_without_postgresql_is_alive_but_not_ready(client: AsyncClient) -> None:
    health, readiness = await client.get("/health"), await client.get("/ready")

    assert (health.status_code, readiness.status_code) == (200, 503)


async def test_sign_in_without_redis_gives_a_clear_error(client: AsyncClient) -> None:
    response = await client.post(
        "/auth/login", json={"email": create_email(), "password": PASSWORD}
    )

    assert expect_json(response, 503)["code"] == "service_unavailable"


async def test_log_entry_is_saved_without_redis(
    pilot: Pilot, redis_outage: AbstractContextManager[None]
) -> None:
    with redis_outage:
        entry = await save_record(pilot, "/log-entries", build_log_entry())

        assert (await get_changes(pilot))["logEntries"] == [entry]


async def test_post_refused_without_redis_succeeds_when_it_is_repeated(
    app: FastAPI, redis_outage: AbstractContextManager[None]
) -> None:
    author = await create_member(app)
    request = author.client.build_request(
        "POST",
        "/topics",
        json={"title": "A question", "body": ""},
        headers={"Idempotency-Key": "key"},
    )
    with redis_outage:
        refused = await author.client.send(request)

    repeated = await author.client.send(request)

    assert expect_json(refused, 503)["code"] == "service_unavailable"
    assert expect_json(repeated, 201)["title"] == "A question"


async def test_task_queue_reports_an_outage(unreachable_settings: ProductionSettings) -> None:
    task_queue = CeleryTaskQueue(unreachable_settings.redis_url)

    with pytest.raises(TaskQueueError):
        await task_queue.enqueue_task(send_password_change_notice, str(uuid4()))


async def test_mailer_reports_an_outage(unreachable_settings: ProductionSettings) -> None:
    with pytest.raises(MailDeliveryError):
        await SmtpMailer(unreachable_settings).send_mail(Mail(create_email(), "Subject", "Text"))


def test_worker_retries_a_task_while_smtp_is_down(unreachable_settings: ProductionSettings) -> None:
    attempt_count = 0

    async def send_notice(context: TaskContext) -> None:
        nonlocal attempt_count
        attempt_count += 1
        await context.mailer.send_mail(Mail(create_email(), "Subject", "Text"))

    worker = create_celery(unreachable_settings.redis_url)
    register_task(worker, unreachable_settings, send_notice)

    # `apply` runs the task and its retries in this process, without the delays.
    worker.tasks["send_notice"].apply()

    assert attempt_count == 1 + MAX_RETRY_COUNT


def test_logged_exception_has_its_stack_but_no_message() -> None:
    email = create_email()
    with pytest.raises(ValueError, match=email) as raised:
        raise ValueError(email)

    text = format_exception_without_message((raised.type, raised.value, raised.tb))

    assert __file__ in text
    assert email not in text
