"""Structured logs. They contain no body, query string, header, address or exception message."""

import logging
import sys
import time
import traceback
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo, Processor

from downroute.core.error_handlers import create_error_response
from downroute.core.errors import RequestError

REQUEST_ID_HEADER = "X-Request-ID"

logger = structlog.get_logger()


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Omit the message: database and SMTP errors quote values such as email addresses."""
    exception_type, _, stack = exc_info
    return "".join(traceback.format_tb(stack)) + exception_type.__qualname__


def configure_json_logs() -> None:
    """Write structlog events, and warnings of libraries, to stdout as JSON lines."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(processors=[*processors, renderer])
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(foreign_pre_chain=processors, processor=renderer)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)


class RequestLogMiddleware:
    """Gives each request an id, logs its outcome, and answers an unhandled exception with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        start_time = time.perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self.app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("request_failed")
                if status is None:
                    error = RequestError(
                        HTTPStatus.INTERNAL_SERVER_ERROR,
                        "internal_error",
                        "Something went wrong on our side. Try again in a moment.",
                    )
                    await create_error_response(error)(scope, receive, send_with_request_id)
            logger.info(
                "request",
                method=scope["method"],
                # The template, such as /duties/{id}: the path itself identifies a record.
                route=getattr(scope.get("route"), "path", None),
                status=status,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
