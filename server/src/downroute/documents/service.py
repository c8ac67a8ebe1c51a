from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from downroute.documents import models
from downroute.documents.schemas import Document, DocumentWrite
from downroute.media.models import MediaPurpose
from downroute.media.service import attach_media
from downroute.sync.records import RecordStore

document_store = RecordStore(models.Document, Document)


async def save_document(
    database: AsyncSession, user_id: UUID, document_id: UUID, document: DocumentWrite
) -> Document:
    await document_store.lock_for_write(database, user_id, document_id, document.base_version)
    await attach_media(database, user_id, document.photo_id, MediaPurpose.DOCUMENT, "photoId")
    values = document.model_dump(exclude={"base_version"})
    return await document_store.write_record(database, user_id, document_id, values)
