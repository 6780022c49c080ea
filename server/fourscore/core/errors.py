"""Named errors. Each becomes a `{code, message, details}` response."""

from typing import Any


class ApiError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.details = details or {}


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidInputError(ApiError):
    status_code = 422
    code = "validation_error"


class DependencyUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"

    def __init__(self, dependency_name: str, variable_name: str) -> None:
        super().__init__(f"{dependency_name} is unavailable; check {variable_name}")
