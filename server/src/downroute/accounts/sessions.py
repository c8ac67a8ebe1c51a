"""Session tokens, and the dependencies that authenticate a request."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts.models import User, UserSession
from downroute.core.dependencies import Context, Database
from downroute.core.errors import RequestError
from downroute.settings import Settings

SESSION_LIFETIME = timedelta(days=90)
# Extending the expiry on every request would make each read a write.
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"

SESSION_QUERY = (
    select(User, UserSession.expires_at)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > func.now())
)


class UnauthenticatedError(RequestError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED,
            "unauthenticated",
            "Sign in again to continue.",
            headers={"WWW-Authenticate": "Bearer"},
        )


@dataclass(frozen=True)
class Authentication:
    session_id: UUID
    user: User


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(settings: Settings, session_id: UUID, scope: str | None = None) -> str:
    """A token with a `scope` opens only the routes that accept that scope."""
    claims = {"sid": str(session_id)} | ({"scope": scope} if scope else {})
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


async def create_session(database: AsyncSession, settings: Settings, user_id: UUID) -> str:
    """Return the new session's token."""
    session = UserSession(user_id=user_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    database.add(session)
    await database.flush()
    return encode_token(settings, session.id)


async def revoke_session(database: AsyncSession, session_id: UUID) -> None:
    await database.execute(delete(UserSession).filter_by(id=session_id))


async def revoke_all_sessions(database: AsyncSession, user_id: UUID) -> None:
    await database.execute(delete(UserSession).filter_by(user_id=user_id))


def decode_session_id(settings: Settings, token: str, accepted_scope: str | None) -> UUID:
    key = load_signing_key(settings)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError:
        raise UnauthenticatedError from None
    if claims.get("scope") not in (None, accepted_scope):
        raise UnauthenticatedError
    return UUID(claims["sid"])


async def authenticate_token(
    database: AsyncSession, settings: Settings, token: str, accepted_scope: str | None = None
) -> Authentication:
    session_id = decode_session_id(settings, token, accepted_scope)
    row = (await database.execute(SESSION_QUERY, {"session_id": session_id})).one_or_none()
    if row is None:
        raise UnauthenticatedError
    user, expires_at = row
    renewed_expiry = datetime.now(UTC) + SESSION_LIFETIME
    if renewed_expiry - expires_at > RENEWAL_INTERVAL:
        await database.execute(
            update(UserSession).filter_by(id=session_id).values(expires_at=renewed_expiry)
        )
        # Releases the row lock, which the session's concurrent requests would wait for.
        await database.commit()
    return Authentication(session_id, user)


BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    credentials: BearerCredentials, database: Database, context: Context
) -> Authentication:
    if credentials is None:
        raise UnauthenticatedError
    return await authenticate_token(database, context.settings, credentials.credentials)


CurrentSession = Annotated[Authentication, Depends(authenticate_request)]


async def get_current_user(session: CurrentSession) -> User:
    return session.user


CurrentUser = Annotated[User, Depends(get_current_user)]
