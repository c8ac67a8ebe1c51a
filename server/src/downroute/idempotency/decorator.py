"""Makes a write route safe to repeat: put `@idempotent` directly above its function."""

import functools
import hashlib
import inspect
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Header, Request, Response
from pydantic import BaseModel
from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from downroute.accounts.sessions import CurrentUser
from downroute.core.dependencies import Database
from downroute.core.errors import RequestError
from downroute.idempotency.models import IdempotencyKey

KeyHeader = Annotated[str | None, Header(alias="Idempotency-Key", pattern=r"^[!-~]{1,128}$")]


@dataclass(frozen=True)
class KeyedRequest:
    database: AsyncSession
    user_id: UUID
    key: str
    request_hash: str
    success_status: int


async def hash_request(request: Request) -> str:
    # A multipart body is already consumed, and its boundary differs on each attempt.
    is_json = "json" in request.headers.get("content-type", "").lower()
    body = await request.body() if is_json else b""
    target = f"{request.method} {request.url.path}?{request.url.query}\n"
    return hashlib.sha256(target.encode() + body).hexdigest()


async def read_keyed_request(
    request: Request, user: CurrentUser, database: Database, key: KeyHeader = None
) -> KeyedRequest | None:
    if key is None:
        return None
    success_status = request.scope["route"].status_code or HTTPStatus.OK
    return KeyedRequest(database, user.id, key, await hash_request(request), success_status)


async def claim_key(request: KeyedRequest) -> bool:
    """Return False when the key is taken. A concurrent claim waits for the first to finish."""
    claimed_key = await request.database.scalar(
        insert(IdempotencyKey)
        .values(user_id=request.user_id, key=request.key, request_hash=request.request_hash)
        .on_conflict_do_nothing()
        .returning(IdempotencyKey.key)
    )
    return claimed_key is not None


async def load_response_body(request: KeyedRequest) -> str | None:
    stored = await request.database.get_one(IdempotencyKey, (request.user_id, request.key))
    if stored.request_hash != request.request_hash:
        raise RequestError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "idempotency_key_reused",
            "An earlier version of this change was already saved. Check it and save again.",
        )
    return stored.response_body


async def store_response_body(request: KeyedRequest, body: str | None) -> None:
    await request.database.execute(
        update(IdempotencyKey)
        .filter_by(user_id=request.user_id, key=request.key)
        .values(response_body=body)
    )


def idempotent(
    endpoint: Callable[..., Awaitable[BaseModel | None]],
) -> Callable[..., Awaitable[BaseModel | Response | None]]:
    """Run `endpoint` once for each Idempotency-Key of a pilot, and replay its response.

    The response is stored in the write's transaction, so a rejected write leaves the key unused.
    `endpoint` must return an instance of its response schema, or None.
    """

    @functools.wraps(endpoint)
    async def run_once(
        keyed_request: KeyedRequest | None, **arguments: Any
    ) -> BaseModel | Response | None:
        if keyed_request is None:
            return await endpoint(**arguments)
        if await claim_key(keyed_request):
            result = await endpoint(**arguments)
            body = None if result is None else result.model_dump_json(by_alias=True)
            await store_response_body(keyed_request, body)
        else:
            body = await load_response_body(keyed_request)
        media_type = None if body is None else "application/json"
        return Response(body, keyed_request.success_status, media_type=media_type)

    # FastAPI reads a route's dependencies from its signature.
    signature = inspect.signature(endpoint)
    dependency = inspect.Parameter(
        "keyed_request",
        inspect.Parameter.KEYWORD_ONLY,
        annotation=Annotated[KeyedRequest | None, Depends(read_keyed_request)],
    )
    run_once.__signature__ = signature.replace(  # type: ignore[attr-defined]
        parameters=[*signature.parameters.values(), dependency]
    )
    return run_once
