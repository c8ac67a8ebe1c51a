from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func

from downroute.accounts.models import EmailCode, User, UserSession
from downroute.core.mail import Mail
from downroute.core.tasks import Job, TaskContext


async def send_notice(context: TaskContext, user_id: str, subject: str, text: str) -> None:
    async with context.session_factory() as database:
        user = await database.get(User, UUID(user_id))
    if user is not None:
        await context.mailer.send_mail(Mail(user.email, subject, text))


async def send_password_change_notice(context: TaskContext, user_id: str) -> None:
    text = (
        "Your Downroute password was changed, and your other devices were signed out.\n\n"
        "If this wasn't you, secure your email account, then reset your password in the app.\n"
    )
    await send_notice(context, user_id, "Your Downroute password was changed", text)


async def send_password_removal_notice(context: TaskContext, user_id: str) -> None:
    text = (
        "You confirmed this address for the first time, with a code. In case someone else "
        "registered it, we removed the old password and signed out the other devices. "
        "This happens only once, and your data is unchanged.\n\n"
        'To use a password again, choose "Forgot password" when you sign in.\n'
    )
    await send_notice(context, user_id, "Set a new Downroute password", text)


async def delete_expired_credentials(context: TaskContext) -> None:
    async with context.session_factory.begin() as database:
        await database.execute(delete(UserSession).where(UserSession.expires_at < func.now()))
        await database.execute(delete(EmailCode).where(EmailCode.expires_at < func.now()))


JOBS = [Job(delete_expired_credentials, timedelta(hours=6))]
