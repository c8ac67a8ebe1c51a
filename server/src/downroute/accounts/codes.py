"""Six-digit codes sent by email."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta
from http import HTTPStatus

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts.models import CodePurpose, EmailCode, User
from downroute.core.database import upsert_rows
from downroute.core.dependencies import AppContext
from downroute.core.errors import FieldError, RequestError
from downroute.core.mail import Mail, MailDeliveryError
from downroute.settings import Settings

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5
CODE_NAMES = {CodePurpose.SIGN_IN: "sign-in", CodePurpose.PASSWORD_RESET: "password reset"}

logger = structlog.get_logger()


class InvalidCodeError(FieldError):
    def __init__(self) -> None:
        message = "That code is wrong or has expired. Check it, or ask for a new one."
        super().__init__("code", message, code="invalid_code")


def hash_code(settings: Settings, user: User, code: str) -> str:
    """Use a keyed hash: a million codes could be tried against an unkeyed one in a second."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"code:{user.id}:{code}".encode(), "sha256").hex()


def compose_code_mail(user: User, purpose: CodePurpose, code: str) -> Mail:
    return Mail(
        recipient=user.email,
        subject=f"Your Downroute {CODE_NAMES[purpose]} code",
        text=(
            f"Your {CODE_NAMES[purpose]} code is {code}\n\n"
            f"It works once, within {CODE_LIFETIME_MINUTES} minutes. "
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


async def send_code(
    database: AsyncSession, context: AppContext, user: User, purpose: CodePurpose
) -> None:
    """Send within the request, so that a failure is reported and keeps the previous code."""
    code = f"{secrets.randbelow(1_000_000):06}"
    row = {
        "user_id": user.id,
        "purpose": purpose,
        "code_hash": hash_code(context.settings, user, code),
        "failure_count": 0,
        "expires_at": datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await upsert_rows(database, EmailCode, [row])
    try:
        await context.services.mailer.send_mail(compose_code_mail(user, purpose, code))
    except MailDeliveryError as error:
        logger.error("mail_not_sent", reason=str(error))
        raise RequestError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "mail_unavailable",
            "We couldn't send the email. Try again in a few minutes.",
        ) from error


async def redeem_code(
    database: AsyncSession, settings: Settings, user: User, purpose: CodePurpose, code: str
) -> None:
    """Consume the code or raise InvalidCodeError. Call it before the request's other writes."""
    stored_code = await database.get(EmailCode, (user.id, purpose), with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= datetime.now(UTC)
        or stored_code.failure_count >= MAX_ATTEMPT_COUNT
    ):
        raise InvalidCodeError
    if not hmac.compare_digest(stored_code.code_hash, hash_code(settings, user, code)):
        stored_code.failure_count += 1
        # The error rolls the transaction back, and the attempt must still count.
        await database.commit()
        raise InvalidCodeError
    await database.delete(stored_code)
