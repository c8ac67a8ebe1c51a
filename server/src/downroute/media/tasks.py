from contextlib import suppress
from datetime import timedelta

import aiofiles.os
from sqlalchemy import ColumnElement, and_, delete, exists, func, or_, update

from downroute.core.database import Base
from downroute.core.tasks import Job, TaskContext
from downroute.media.models import MediaFile
from downroute.media.service import get_media_path

# An undo, or a write that is still queued on a device, can attach an unused file.
UNUSED_MEDIA_RETENTION = timedelta(days=90)


def build_unused_condition() -> ColumnElement[bool]:
    """Match the files that no foreign key of any table refers to."""
    return and_(
        *(
            ~exists().where(foreign_key.parent == MediaFile.id)
            for table in Base.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is MediaFile.__table__
        )
    )


async def delete_unused_media(context: TaskContext) -> None:
    """Delete the files of deleted accounts, and those unused for UNUSED_MEDIA_RETENTION."""
    is_unused = build_unused_condition()
    is_expired = MediaFile.unused_since < func.now() - UNUSED_MEDIA_RETENTION
    async with context.session_factory.begin() as database:
        await database.execute(
            update(MediaFile)
            .where(is_unused, MediaFile.unused_since.is_(None))
            .values(unused_since=func.now())
        )
        deleted_ids = await database.scalars(
            delete(MediaFile)
            .where(is_unused, or_(is_expired, MediaFile.owner_id.is_(None)))
            .returning(MediaFile.id)
        )
        # Before the commit, so that a failure leaves the rows for the next run.
        for media_id in deleted_ids:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(get_media_path(context.settings, media_id))


JOBS = [Job(delete_unused_media, timedelta(hours=1), is_queued=True)]
