"""Converts every expected failure into an ApiError response."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from limits.errors import StorageError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from downroute.core.errors import RequestError

logger = structlog.get_logger()

# Keys are pydantic error types; placeholders are keys of the error's context.
VALIDATION_MESSAGES = {
    "missing": "Fill this in.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "string_pattern_mismatch": "Remove the characters that can't be saved.",
    "too_short": "Add at least {min_length}.",
    "too_long": "The limit is {max_length}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "value_error": "{error}",
}


def create_error_response(error: RequestError) -> JSONResponse:
    body = error.body.model_dump(mode="json", by_alias=True)
    return JSONResponse(body, error.status, error.headers)


def describe_field_error(error: ErrorDetails) -> str:
    if error["type"] == "string_too_short" and error["ctx"]["min_length"] == 1:
        return VALIDATION_MESSAGES["missing"]
    template = VALIDATION_MESSAGES.get(error["type"], "This isn't a valid value.")
    return template.format_map(error.get("ctx", {}))


def summarize_field_error(error: ErrorDetails) -> str:
    """Name the field, since a rejected offline write is shown without its form."""
    message = describe_field_error(error)
    field_names = [part for part in error["loc"][1:] if isinstance(part, str)]
    if error["type"] == "value_error" or not field_names:
        return message
    return f"{to_snake(field_names[-1]).replace('_', ' ').capitalize()}: {message}"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RequestError)
    async def handle_request_error(_request: Request, error: RequestError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The first part of a location is "body", "query", "path" or "header".
        field_errors = {
            ".".join(map(str, detail["loc"][1:])): describe_field_error(detail)
            for detail in error.errors()
            if len(detail["loc"]) > 1 and detail["type"] != "json_invalid"
        }
        return create_error_response(
            RequestError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                "validation_failed",
                summarize_field_error(error.errors()[0]),
                field_errors=field_errors,
            )
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        return create_error_response(
            RequestError(status, status.name.lower(), f"{status.phrase}.", headers=error.headers)
        )

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    @app.exception_handler(StorageError)
    async def handle_unavailable_store(_request: Request, error: Exception) -> JSONResponse:
        logger.error("store_unavailable", exc_info=error)
        return create_error_response(
            RequestError(
                HTTPStatus.SERVICE_UNAVAILABLE,
                "service_unavailable",
                "Downroute is unavailable right now. Try again in a moment.",
            )
        )
