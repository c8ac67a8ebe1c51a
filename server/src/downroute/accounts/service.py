import asyncio
from http import HTTPStatus

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts import schemas
from downroute.accounts.codes import InvalidCodeError, redeem_code
from downroute.accounts.models import CodePurpose, EmailCode, User
from downroute.accounts.sessions import create_session, revoke_all_sessions
from downroute.accounts.tasks import send_password_change_notice, send_password_removal_notice
from downroute.core.dependencies import AppContext
from downroute.core.errors import FieldError, RequestError
from downroute.core.rate_limits import enforce_rate_limit
from downroute.core.tasks import enqueue_after_commit
from downroute.media.tasks import delete_unused_media


async def hash_password(context: AppContext, password: str) -> str:
    return await asyncio.to_thread(context.services.password_context.hash, password)


async def verify_password(context: AppContext, user: User | None, password: str) -> bool:
    """Without a hash, passlib takes as long as for a wrong password and returns False."""
    password_hash = user.password_hash if user else None
    return await asyncio.to_thread(
        context.services.password_context.verify, password, password_hash
    )


async def find_user(database: AsyncSession, email: str) -> User | None:
    return await database.scalar(select(User).filter_by(email=email))


async def start_session(
    database: AsyncSession, context: AppContext, user: User
) -> schemas.AuthSession:
    token = await create_session(database, context.settings, user.id)
    return schemas.AuthSession(token=token, user=schemas.User.model_validate(user))


async def create_user(
    database: AsyncSession, context: AppContext, registration: schemas.Registration
) -> User:
    password_hash = await hash_password(context, registration.password)
    user = await database.scalar(
        insert(User)
        .values(email=registration.email, password_hash=password_hash)
        .on_conflict_do_nothing(index_elements=["email"])
        .returning(User)
    )
    if user is None:
        message = "This email already has an account. Sign in instead."
        raise FieldError("email", message, code="email_taken", status=HTTPStatus.CONFLICT)
    return user


async def limit_password_attempts(context: AppContext, email: str) -> None:
    limit = context.settings.rate_limits.sign_in_per_account
    await enforce_rate_limit(context, limit, "password_attempt", email)


async def authenticate_password(
    database: AsyncSession, context: AppContext, login: schemas.PasswordLogin
) -> User:
    await limit_password_attempts(context, login.email)
    # The shared lock makes a concurrent password reset wait, and then revoke this session too.
    user = await database.scalar(
        select(User).filter_by(email=login.email).with_for_update(read=True)
    )
    is_correct = await verify_password(context, user, login.password)
    if user is None or not is_correct:
        raise RequestError(
            HTTPStatus.UNAUTHORIZED, "invalid_credentials", "The email or password is wrong."
        )
    return user


async def authenticate_code(
    database: AsyncSession, context: AppContext, login: schemas.CodeLogin, purpose: CodePurpose
) -> User:
    user = await find_user(database, login.email)
    if user is None:
        raise InvalidCodeError
    await redeem_code(database, context.settings, user, purpose, login.code)
    return user


async def replace_password(
    database: AsyncSession, context: AppContext, user: User, password: str
) -> None:
    """Set the password, and invalidate every session and code."""
    user.password_hash = await hash_password(context, password)
    user.is_email_verified = True
    await revoke_all_sessions(database, user.id)
    await database.execute(delete(EmailCode).filter_by(user_id=user.id))
    enqueue_after_commit(database, send_password_change_notice, str(user.id))


async def claim_account(database: AsyncSession, user: User) -> None:
    """Give the account to the owner of its email address, who signed in without the password.

    Someone else may have registered an unverified address, so their password and sessions end.
    """
    if not user.is_email_verified and user.password_hash is not None:
        user.password_hash = None
        await revoke_all_sessions(database, user.id)
        enqueue_after_commit(database, send_password_removal_notice, str(user.id))
    user.is_email_verified = True


async def verify_identity(
    database: AsyncSession, context: AppContext, user: User, proof: schemas.IdentityProof
) -> None:
    """Check a signed-in pilot's proof. A failure is a 422, since a 401 would sign them out."""
    if proof.code is not None:
        await redeem_code(database, context.settings, user, CodePurpose.SIGN_IN, proof.code)
        return
    await limit_password_attempts(context, user.email)
    if not await verify_password(context, user, proof.password or ""):
        raise FieldError("password", "That password is wrong.", code="invalid_password")


async def delete_user(database: AsyncSession, user: User) -> None:
    """Foreign keys delete or detach the dependent rows, and a task deletes the media files."""
    await database.execute(delete(User).filter_by(id=user.id))
    enqueue_after_commit(database, delete_unused_media)
