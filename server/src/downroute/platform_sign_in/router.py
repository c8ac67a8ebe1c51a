from http import HTTPStatus

from fastapi import APIRouter, Depends

from downroute.accounts.auth_router import limit_sign_in_attempts
from downroute.accounts.schemas import AuthSession
from downroute.accounts.service import start_session
from downroute.core.dependencies import Context, Database
from downroute.platform_sign_in import schemas, service

router = APIRouter(prefix="/auth/platform", tags=["accounts"])


@router.get("/providers")
async def list_platform_providers(context: Context) -> schemas.PlatformProviders:
    return schemas.PlatformProviders(providers=list(context.services.identity_verifiers))


@router.post(
    "/nonces", status_code=HTTPStatus.CREATED, dependencies=[Depends(limit_sign_in_attempts)]
)
async def create_platform_nonce(database: Database) -> schemas.PlatformNonce:
    """Return the nonce that the provider must put in the identity token."""
    return schemas.PlatformNonce(nonce=await service.create_nonce(database))


@router.post("", dependencies=[Depends(limit_sign_in_attempts)])
async def sign_in_with_platform(
    body: schemas.PlatformLogin, database: Database, context: Context
) -> AuthSession:
    """Sign in or register. 409 `link_required` names the account in `fieldErrors.email`."""
    user = await service.authenticate_platform(database, context, body)
    return await start_session(database, context, user)
