"""Converts every exception to the API's one error shape."""

import logging
from typing import Any

import redis
import sqlalchemy.exc
from apiflask import APIFlask, HTTPError

from fourscore.core.errors import ApiError, DependencyUnavailableError
from fourscore.core.schemas import MAX_REQUEST_BYTES

logger = logging.getLogger(__name__)

ErrorReply = tuple[dict[str, Any], int, Any]
"""The body, status code and headers."""

ERROR_CODE_BY_STATUS = {
    400: "bad_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "request_too_large",
    422: "validation_error",
    429: "rate_limited",
}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_http_error)
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(sqlalchemy.exc.OperationalError, _handle_database_error)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, _handle_database_error)
    app.register_error_handler(redis.RedisError, _handle_redis_error)


def _handle_api_error(error: ApiError) -> ErrorReply:
    if error.status_code >= 500:
        logger.error("%s (%s)", error.message, type(error.__cause__).__name__)
    return _build_body(error.code, error.message, error.details), error.status_code, {}


def _handle_database_error(error: Exception) -> ErrorReply:
    return _handle_dependency_error("PostgreSQL", "DATABASE_URL", error)


def _handle_redis_error(error: Exception) -> ErrorReply:
    return _handle_dependency_error("Redis", "REDIS_URL", error)


def _handle_dependency_error(name: str, variable: str, cause: Exception) -> ErrorReply:
    error = DependencyUnavailableError(name, variable)
    error.__cause__ = cause
    return _handle_api_error(error)


def _handle_http_error(error: HTTPError) -> ErrorReply:
    """Handle the errors that Flask, APIFlask and Flask-Limiter raise."""
    message = error.message or ""
    # APIFlask groups validation messages by location: {"json": {"qty": ["..."]}}.
    field_errors = {
        field: messages
        for errors_by_field in dict(error.detail).values()
        for field, messages in errors_by_field.items()
    }
    if field_errors:
        message = "; ".join(f"{field}: {messages[0]}" for field, messages in field_errors.items())
    if error.status_code == 413:
        message = f"request body must be at most {MAX_REQUEST_BYTES} bytes"
    code = ERROR_CODE_BY_STATUS.get(error.status_code, "internal_error")
    return _build_body(code, message, field_errors), error.status_code, error.headers


def _build_body(code: str, message: str, details: dict[str, Any]) -> dict[str, Any]:
    return {"code": code, "message": message, "details": details}
