from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from downroute.accounts.sessions import CurrentUser
from downroute.core.dependencies import Database
from downroute.documents import service
from downroute.documents.schemas import Document, DocumentWrite
from downroute.idempotency.decorator import idempotent
from downroute.sync.schemas import BaseVersionQuery, Conflict

router = APIRouter(
    prefix="/documents", tags=["documents"], responses={409: {"model": Conflict[Document]}}
)


@router.put("/{document_id}")
@idempotent
async def save_document(
    document_id: UUID, body: DocumentWrite, user: CurrentUser, database: Database
) -> Document:
    return await service.save_document(database, user.id, document_id, body)


@router.delete("/{document_id}", status_code=HTTPStatus.NO_CONTENT)
@idempotent
async def delete_document(
    document_id: UUID, base_version: BaseVersionQuery, user: CurrentUser, database: Database
) -> None:
    await service.document_store.delete_record(database, user.id, document_id, base_version)
