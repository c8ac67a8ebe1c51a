from http import HTTPStatus

from fastapi import APIRouter

from downroute.accounts import schemas, service
from downroute.accounts.models import StoredSettings
from downroute.accounts.sessions import CurrentUser
from downroute.airports.lookup import require_airports
from downroute.core.database import upsert_rows
from downroute.core.dependencies import Context, Database
from downroute.idempotency.decorator import idempotent
from downroute.media.models import MediaPurpose
from downroute.media.service import attach_media

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_profile(user: CurrentUser) -> schemas.User:
    return schemas.User.model_validate(user)


@router.patch("")
@idempotent
async def update_profile(
    body: schemas.ProfileUpdate, user: CurrentUser, database: Database
) -> schemas.User:
    if body.home_base:
        await require_airports(database, {"homeBase": body.home_base})
    await attach_media(database, user.id, body.avatar_id, MediaPurpose.AVATAR, "avatarId")
    await attach_media(database, user.id, body.cover_id, MediaPurpose.COVER, "coverId")
    for field, value in body.model_dump(exclude_unset=True).items():
        setattr(user, field, value)
    return schemas.User.model_validate(user)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    body: schemas.IdentityProof, user: CurrentUser, database: Database, context: Context
) -> None:
    """Remove the pilot's sessions, records and media. Their posts remain without an author."""
    await service.verify_identity(database, context, user, body)
    await service.delete_user(database, user)


@router.get("/settings")
async def get_settings(user: CurrentUser, database: Database) -> schemas.UserSettings:
    stored = await database.get(StoredSettings, user.id)
    # Defaults also fill the settings that were introduced after the row was saved.
    values = schemas.DEFAULT_SETTINGS.model_dump() | (stored.content if stored else {})
    return schemas.UserSettings.model_validate(values)


@router.put("/settings")
@idempotent
async def save_settings(
    body: schemas.UserSettings, user: CurrentUser, database: Database
) -> schemas.UserSettings:
    row = {"user_id": user.id, "content": body.model_dump()}
    await upsert_rows(database, StoredSettings, [row])
    return body
