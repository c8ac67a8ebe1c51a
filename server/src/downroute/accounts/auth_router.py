from http import HTTPStatus

from fastapi import APIRouter, Depends

from downroute.accounts import codes, schemas, service
from downroute.accounts.models import CodePurpose
from downroute.accounts.sessions import CurrentSession, CurrentUser, revoke_session
from downroute.core.dependencies import ClientAddress, Context, Database
from downroute.core.rate_limits import enforce_rate_limit

router = APIRouter(prefix="/auth", tags=["accounts"])


async def limit_sign_in_attempts(context: Context, address: ClientAddress) -> None:
    limit = context.settings.rate_limits.sign_in_per_address
    await enforce_rate_limit(context, limit, "sign_in", address)


@router.post("/register", status_code=HTTPStatus.CREATED)
async def register_user(
    body: schemas.Registration, database: Database, context: Context, address: ClientAddress
) -> schemas.AuthSession:
    limit = context.settings.rate_limits.registration_per_address
    await enforce_rate_limit(context, limit, "registration", address)
    user = await service.create_user(database, context, body)
    return await service.start_session(database, context, user)


@router.post("/login", dependencies=[Depends(limit_sign_in_attempts)])
async def sign_in_with_password(
    body: schemas.PasswordLogin, database: Database, context: Context
) -> schemas.AuthSession:
    user = await service.authenticate_password(database, context, body)
    return await service.start_session(database, context, user)


@router.post("/codes", status_code=HTTPStatus.NO_CONTENT)
async def request_code(
    body: schemas.CodeRequest, database: Database, context: Context, address: ClientAddress
) -> None:
    """Email a code. The answer is the same when no account has the address."""
    limits = context.settings.rate_limits
    await enforce_rate_limit(context, limits.code_per_address, "code_from_address", address)
    await enforce_rate_limit(context, limits.code_per_account, "code_to_account", body.email)
    if user := await service.find_user(database, body.email):
        await codes.send_code(database, context, user, body.purpose)


@router.post("/code-login", dependencies=[Depends(limit_sign_in_attempts)])
async def sign_in_with_code(
    body: schemas.CodeLogin, database: Database, context: Context
) -> schemas.AuthSession:
    user = await service.authenticate_code(database, context, body, CodePurpose.SIGN_IN)
    await service.claim_account(database, user)
    return await service.start_session(database, context, user)


@router.post("/reset", dependencies=[Depends(limit_sign_in_attempts)])
async def reset_password(
    body: schemas.PasswordReset, database: Database, context: Context
) -> schemas.AuthSession:
    """Set a new password, revoke every session and start a new one."""
    user = await service.authenticate_code(database, context, body, CodePurpose.PASSWORD_RESET)
    await service.replace_password(database, context, user, body.password)
    return await service.start_session(database, context, user)


@router.post("/confirm", status_code=HTTPStatus.NO_CONTENT)
async def confirm_identity(
    body: schemas.IdentityProof, user: CurrentUser, database: Database, context: Context
) -> None:
    """Check the signed-in pilot's password or sign-in code. A wrong one gives 422."""
    await service.verify_identity(database, context, user, body)
    if body.code is not None:
        user.is_email_verified = True


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session: CurrentSession, database: Database) -> None:
    await revoke_session(database, session.session_id)
