from http import HTTPStatus
from typing import Annotated
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from downroute.accounts.sessions import BearerCredentials, CurrentUser, authenticate_request
from downroute.core.dependencies import Context, Database
from downroute.core.errors import FieldError, NotFoundError
from downroute.core.rate_limits import enforce_rate_limit
from downroute.core.schemas import ApiModel
from downroute.idempotency.decorator import idempotent
from downroute.media.models import MediaFile, MediaPurpose, get_media_url
from downroute.media.service import get_media_path, store_image

MAX_FILE_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
MISSING_PHOTO_MESSAGE = "That photo is no longer available."

router = APIRouter(prefix="/media", tags=["media"])


class Media(ApiModel):
    """Attach it by `id`. `url` is relative to the API's address."""

    id: UUID
    url: str


@router.post(
    "", status_code=HTTPStatus.CREATED, max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
)
@idempotent
async def upload_media(
    file: UploadFile,
    purpose: Annotated[MediaPurpose, Form()],
    user: CurrentUser,
    database: Database,
    context: Context,
) -> Media:
    """Store a JPEG, PNG or WebP image of at most 10 MB, as a JPEG without metadata."""
    if file.size is not None and file.size > MAX_FILE_BYTES:
        raise FieldError(
            "file",
            "That photo is larger than 10 MB.",
            code="file_too_large",
            status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        )
    limit = context.settings.rate_limits.upload_per_account
    await enforce_rate_limit(context, limit, "upload", str(user.id))
    media_id = await store_image(database, context.settings, user.id, purpose, file.file)
    return Media(id=media_id, url=get_media_url(media_id))


@router.get(
    "/{media_id}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_media(
    media_id: UUID, credentials: BearerCredentials, database: Database, context: Context
) -> FileResponse:
    """A document photo requires its owner's token. An avatar or a cover requires only its URL."""
    media = await database.get(MediaFile, media_id)
    path = get_media_path(context.settings, media_id)
    if media is None or media.owner_id is None or not await aiofiles.os.path.exists(path):
        raise NotFoundError(MISSING_PHOTO_MESSAGE)
    cache_control = "private, max-age=31536000, immutable"
    if media.purpose == MediaPurpose.DOCUMENT:
        session = await authenticate_request(credentials, database, context)
        if session.user.id != media.owner_id:
            raise NotFoundError(MISSING_PHOTO_MESSAGE)
        # A browser's cache would keep the photo after sign-out.
        cache_control = "no-store"
    headers = {"Cache-Control": cache_control, "X-Content-Type-Options": "nosniff"}
    return FileResponse(path, media_type="image/jpeg", headers=headers)
