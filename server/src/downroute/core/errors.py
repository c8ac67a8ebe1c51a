from collections.abc import Mapping
from http import HTTPStatus

from downroute.core.schemas import ApiError


class RequestError(Exception):
    """Ends the request with an ApiError body and rolls its transaction back."""

    def __init__(
        self,
        status: HTTPStatus,
        code: str,
        message: str,
        *,
        field_errors: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(code)
        self.status = status
        self.headers = headers
        self.body = ApiError(code=code, message=message, field_errors=dict(field_errors or {}))


class FieldError(RequestError):
    """Rejects one field, given by its camelCase path, such as "sectors.0.dep"."""

    def __init__(
        self,
        field: str,
        message: str,
        *,
        code: str = "validation_failed",
        status: HTTPStatus = HTTPStatus.UNPROCESSABLE_ENTITY,
    ) -> None:
        super().__init__(status, code, message, field_errors={field: message})


class NotFoundError(RequestError):
    def __init__(self, message: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", message)
