from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from downroute.accounts.sessions import CurrentUser
from downroute.core.dependencies import Database
from downroute.documents import models
from downroute.documents.schemas import Document, DocumentWrite
from downroute.idempotency.decorator import idempotent
from downroute.media.models import MediaPurpose
from downroute.media.service import attach_media
from downroute.sync.records import RecordStore
from downroute.sync.schemas import BaseVersionQuery, Conflict

router = APIRouter(
    prefix="/documents", tags=["documents"], responses={409: {"model": Conflict[Document]}}
)

document_store = RecordStore(models.Document, Document)


@router.put("/{document_id}")
@idempotent
async def save_document(
    document_id: UUID, body: DocumentWrite, user: CurrentUser, database: Database
) -> Document:
    await document_store.lock_for_write(database, user.id, document_id, body.base_version)
    await attach_media(database, user.id, body.photo_id, MediaPurpose.DOCUMENT, "photoId")
    values = body.model_dump(exclude={"base_version"})
    return await document_store.write_record(database, user.id, document_id, values)


@router.delete("/{document_id}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def delete_document(
    document_id: UUID, base_version: BaseVersionQuery, user: CurrentUser, database: Database
) -> None:
    await document_store.delete_record(database, user.id, document_id, base_version)
