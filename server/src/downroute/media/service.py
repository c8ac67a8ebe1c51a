import asyncio
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

import aiofiles
import aiofiles.os
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.core.errors import FieldError
from downroute.media.images import convert_to_jpeg
from downroute.media.models import MediaFile, MediaPurpose
from downroute.settings import Settings

MAX_SIDE_PIXELS = {MediaPurpose.AVATAR: 512, MediaPurpose.COVER: 1600, MediaPurpose.DOCUMENT: 2400}


def get_media_path(settings: Settings, media_id: UUID) -> Path:
    return settings.media_directory / media_id.hex[:2] / f"{media_id}.jpg"


async def store_image(
    database: AsyncSession,
    settings: Settings,
    owner_id: UUID,
    purpose: MediaPurpose,
    source: BinaryIO,
) -> UUID:
    content = await asyncio.to_thread(convert_to_jpeg, source, MAX_SIDE_PIXELS[purpose])
    media = MediaFile(owner_id=owner_id, purpose=purpose)
    database.add(media)
    await database.flush()
    path = get_media_path(settings, media.id)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
    return media.id


async def attach_media(
    database: AsyncSession, owner_id: UUID, media_id: UUID | None, purpose: MediaPurpose, field: str
) -> None:
    """Mark the file as used; reject `field` unless the owner uploaded the file for `purpose`."""
    if media_id is None:
        return
    attached_id = await database.scalar(
        update(MediaFile)
        .filter_by(id=media_id, owner_id=owner_id, purpose=purpose)
        .values(unused_since=None)
        .returning(MediaFile.id)
    )
    if attached_id is None:
        raise FieldError(field, "That photo is no longer available. Choose it again.")
