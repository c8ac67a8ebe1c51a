from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts.models import User
from downroute.accounts.service import claim_account, find_user, verify_identity
from downroute.core.dependencies import AppContext
from downroute.core.errors import RequestError
from downroute.platform_sign_in.models import PlatformIdentity, SignInNonce
from downroute.platform_sign_in.schemas import PlatformLogin
from downroute.platform_sign_in.verifiers import (
    IdentityClaims,
    InvalidIdentityTokenError,
    ProviderUnavailableError,
)

NONCE_LIFETIME = timedelta(minutes=15)


class RejectedTokenError(RequestError):
    def __init__(self) -> None:
        message = "That sign-in could not be confirmed. Start it again."
        super().__init__(HTTPStatus.UNAUTHORIZED, "invalid_identity_token", message)


async def create_nonce(database: AsyncSession) -> UUID:
    await database.execute(delete(SignInNonce).where(SignInNonce.expires_at < func.now()))
    nonce = SignInNonce(expires_at=datetime.now(UTC) + NONCE_LIFETIME)
    database.add(nonce)
    await database.flush()
    return nonce.id


async def redeem_nonce(database: AsyncSession, nonce: UUID) -> None:
    statement = delete(SignInNonce).filter_by(id=nonce).where(SignInNonce.expires_at > func.now())
    if await database.scalar(statement.returning(SignInNonce.id)) is None:
        raise RejectedTokenError


async def verify_claims(context: AppContext, login: PlatformLogin) -> IdentityClaims:
    verifier = context.services.identity_verifiers.get(login.provider)
    if verifier is None:
        raise RejectedTokenError
    try:
        return await verifier.verify_token(login.identity_token)
    except InvalidIdentityTokenError:
        raise RejectedTokenError from None
    except ProviderUnavailableError:
        message = f"{login.provider.title()} could not be reached. Try again in a moment."
        raise RequestError(
            HTTPStatus.SERVICE_UNAVAILABLE, "provider_unavailable", message
        ) from None


async def find_or_create_user(
    database: AsyncSession, context: AppContext, login: PlatformLogin, claims: IdentityClaims
) -> User:
    """Return the account for a new identity. An existing account requires `login.proof`."""
    if claims.email is None or not claims.email_verified:
        message = "That account has no verified email address. Sign in with your email instead."
        raise RequestError(HTTPStatus.UNPROCESSABLE_ENTITY, "email_unverified", message)
    user = await find_user(database, claims.email)
    if user is None:
        user = User(email=claims.email)
        database.add(user)
        await database.flush()
    elif login.proof is None:
        message = "This email already has an account. Confirm that it is yours to link the two."
        raise RequestError(
            HTTPStatus.CONFLICT, "link_required", message, field_errors={"email": claims.email}
        )
    else:
        await verify_identity(database, context, user, login.proof)
        if login.proof.code is not None:
            await claim_account(database, user)
    user.is_email_verified = True
    return user


async def authenticate_platform(
    database: AsyncSession, context: AppContext, login: PlatformLogin
) -> User:
    claims = await verify_claims(context, login)
    identity = {"provider": login.provider, "subject": claims.sub}
    user = await database.scalar(select(User).join(PlatformIdentity).filter_by(**identity))
    if user is None:
        user = await find_or_create_user(database, context, login, claims)
        await database.execute(
            insert(PlatformIdentity).values(user_id=user.id, **identity).on_conflict_do_nothing()
        )
    # Last, because a wrong code commits its failure count and must leave the nonce usable.
    await redeem_nonce(database, claims.nonce)
    return user
