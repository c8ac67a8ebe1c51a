import asyncio
import re
from collections.abc import Awaitable, Callable
from functools import partial

import pytest
from fastapi import FastAPI
from httpx2 import AsyncClient, Response
from sqlalchemy import func, update

from dev.fakes import ConsoleMailer
from downroute.accounts.models import CodePurpose, EmailCode
from downroute.core.database import SessionFactory
from downroute.core.mail import Mail, MailDeliveryError
from downroute.core.tasks import Task, TaskQueueError
from tests.accounts.mail import request_emailed_code
from tests.support import (
    PASSWORD,
    Pilot,
    create_client,
    create_email,
    expect_json,
    override_rate_limits,
    override_services,
)

NEW_PASSWORD = "a new passphrase"

RequestCode = Callable[[str], Awaitable[str]]


class UnreachableMailer:
    async def send_mail(self, mail: Mail) -> None:
        raise MailDeliveryError


class UnreachableTaskQueue:
    async def enqueue_task(self, task: Task, *arguments: str) -> None:
        raise TaskQueueError


@pytest.fixture
def request_code(pilot: Pilot, mailer: ConsoleMailer) -> RequestCode:
    return partial(request_emailed_code, pilot, mailer)


def get_wrong_code(code: str) -> str:
    return f"{(int(code) + 1) % 1_000_000:06}"


async def sign_in(pilot: Pilot, code: str) -> Response:
    return await pilot.client.post("/auth/code-login", json={"email": pilot.email, "code": code})


async def reset_password(pilot: Pilot, code: str, password: str = NEW_PASSWORD) -> Response:
    body = {"email": pilot.email, "code": code, "password": password}
    return await pilot.client.post("/auth/reset", json=body)


async def sign_in_with_password(pilot: Pilot, password: str) -> Response:
    return await pilot.client.post("/auth/login", json={"email": pilot.email, "password": password})


async def test_first_code_sign_in_ends_the_access_of_whoever_registered_the_address(
    app: FastAPI, pilot: Pilot, request_code: RequestCode
) -> None:
    session = expect_json(await sign_in(pilot, await request_code("sign_in")))

    assert (await pilot.client.get("/me")).status_code == 401
    assert (await sign_in_with_password(pilot, PASSWORD)).status_code == 401
    assert (await create_client(app, session["token"]).get("/me")).status_code == 200


async def test_removal_of_the_password_notifies_the_pilot(
    pilot: Pilot, request_code: RequestCode, mailer: ConsoleMailer
) -> None:
    await sign_in(pilot, await request_code("sign_in"))

    assert mailer.list_mail(pilot.email)[0].subject == "Set a new Downroute password"


async def test_code_sign_in_keeps_a_password_from_a_reset(
    pilot: Pilot, request_code: RequestCode
) -> None:
    await reset_password(pilot, await request_code("password_reset"))

    expect_json(await sign_in(pilot, await request_code("sign_in")))

    assert (await sign_in_with_password(pilot, NEW_PASSWORD)).status_code == 200


@pytest.mark.parametrize(("proof_field", "expected_status"), [("code", 200), ("password", 401)])
async def test_only_a_confirmation_by_code_verifies_the_address(
    pilot: Pilot, request_code: RequestCode, proof_field: str, expected_status: int
) -> None:
    proof = await request_code("sign_in") if proof_field == "code" else PASSWORD
    await pilot.client.post("/auth/confirm", json={proof_field: proof})

    expect_json(await sign_in(pilot, await request_code("sign_in")))

    assert (await pilot.client.get("/me")).status_code == expected_status


async def test_code_signs_in_once(pilot: Pilot, request_code: RequestCode) -> None:
    code = await request_code("sign_in")

    responses = await asyncio.gather(*(sign_in(pilot, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(
    pilot: Pilot, request_code: RequestCode, failure_count: int, expected_status: int
) -> None:
    code = await request_code("sign_in")
    await asyncio.gather(*(sign_in(pilot, get_wrong_code(code)) for _ in range(failure_count)))

    assert (await sign_in(pilot, code)).status_code == expected_status


async def test_expired_code_is_rejected(
    pilot: Pilot, request_code: RequestCode, session_factory: SessionFactory
) -> None:
    code = await request_code("sign_in")
    async with session_factory.begin() as database:
        await database.execute(
            update(EmailCode).filter_by(user_id=pilot.id).values(expires_at=func.now())
        )

    assert expect_json(await sign_in(pilot, code), 422)["code"] == "invalid_code"


async def test_new_code_has_its_own_attempts(pilot: Pilot, request_code: RequestCode) -> None:
    exhausted_code = await request_code("sign_in")
    for _ in range(5):
        await sign_in(pilot, get_wrong_code(exhausted_code))

    assert (await sign_in(pilot, await request_code("sign_in"))).status_code == 200


async def test_code_is_stored_as_a_hash(
    pilot: Pilot, request_code: RequestCode, session_factory: SessionFactory
) -> None:
    await request_code("sign_in")
    async with session_factory() as database:
        stored = await database.get_one(EmailCode, (pilot.id, CodePurpose.SIGN_IN))

    assert re.fullmatch(r"[0-9a-f]{64}", stored.code_hash)


async def test_sign_in_code_does_not_reset_the_password(
    pilot: Pilot, request_code: RequestCode
) -> None:
    assert (await reset_password(pilot, await request_code("sign_in"))).status_code == 422


async def test_code_confirms_a_signed_in_pilot(pilot: Pilot, request_code: RequestCode) -> None:
    proof = {"code": await request_code("sign_in")}

    assert (await pilot.client.post("/auth/confirm", json=proof)).status_code == 204


async def test_unknown_email_gets_the_usual_answer_and_no_mail(
    client: AsyncClient, mailer: ConsoleMailer
) -> None:
    email = create_email()

    response = await client.post("/auth/codes", json={"email": email, "purpose": "sign_in"})

    assert (response.status_code, mailer.list_mail(email)) == (204, [])


async def test_code_requests_are_rate_limited(app: FastAPI, pilot: Pilot) -> None:
    body = {"email": pilot.email, "purpose": "sign_in"}
    with override_rate_limits(app, code_per_account="2/hour"):
        responses = [await pilot.client.post("/auth/codes", json=body) for _ in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


async def test_mail_failure_is_reported_and_keeps_the_previous_code(
    app: FastAPI, pilot: Pilot, request_code: RequestCode
) -> None:
    code = await request_code("sign_in")
    body = {"email": pilot.email, "purpose": "sign_in"}
    with override_services(app, mailer=UnreachableMailer()):
        response = await pilot.client.post("/auth/codes", json=body)

    assert expect_json(response, 503)["code"] == "mail_unavailable"
    assert (await sign_in(pilot, code)).status_code == 200


async def test_reset_replaces_the_password(pilot: Pilot, request_code: RequestCode) -> None:
    await reset_password(pilot, await request_code("password_reset"))

    responses = [
        await sign_in_with_password(pilot, password) for password in (PASSWORD, NEW_PASSWORD)
    ]

    assert [response.status_code for response in responses] == [401, 200]


async def test_reset_revokes_earlier_sessions_and_codes(
    app: FastAPI, pilot: Pilot, request_code: RequestCode
) -> None:
    sign_in_code = await request_code("sign_in")

    session = expect_json(await reset_password(pilot, await request_code("password_reset")))

    assert (await pilot.client.get("/me")).status_code == 401
    assert (await sign_in(pilot, sign_in_code)).status_code == 422
    assert (await create_client(app, session["token"]).get("/me")).status_code == 200


async def test_reset_notifies_the_pilot(
    pilot: Pilot, request_code: RequestCode, mailer: ConsoleMailer
) -> None:
    await reset_password(pilot, await request_code("password_reset"))

    assert mailer.list_mail(pilot.email)[0].subject == "Your Downroute password was changed"


async def test_reset_succeeds_while_the_task_queue_is_down(
    app: FastAPI, pilot: Pilot, request_code: RequestCode
) -> None:
    code = await request_code("password_reset")
    with override_services(app, task_queue=UnreachableTaskQueue()):
        assert (await reset_password(pilot, code)).status_code == 200


async def test_rejected_password_keeps_the_code(pilot: Pilot, request_code: RequestCode) -> None:
    code = await request_code("password_reset")

    assert (await reset_password(pilot, code, "short")).status_code == 422
    assert (await reset_password(pilot, code)).status_code == 200
