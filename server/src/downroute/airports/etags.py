import hashlib
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response

from downroute.core.schemas import ApiModel

NOT_MODIFIED_RESPONSES: dict[int | str, dict[str, Any]] = {
    304: {"description": "The If-None-Match header has the current ETag"}
}


def create_etag_response(request: Request, body: ApiModel | str) -> Response:
    """Return `body` with its ETag, or 304 when the request's If-None-Match has that ETag.

    A string is JSON that is already serialized.
    """
    content = (body if isinstance(body, str) else body.model_dump_json(by_alias=True)).encode()
    digest = f'"{hashlib.sha256(content).hexdigest()[:32]}"'
    # Weak, because compression changes the bytes.
    headers = {"ETag": f"W/{digest}", "Cache-Control": "private, no-cache"}
    if digest in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(content, media_type="application/json", headers=headers)
