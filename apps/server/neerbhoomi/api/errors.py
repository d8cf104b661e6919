"""Conversion of every error to `{error: {code, message, details}}`."""

from http import HTTPStatus

from flask import Flask, Response
from psycopg.errors import ForeignKeyViolation
from pydantic import JsonValue
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.exc import ObjectDeletedError, StaleDataError
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from neerbhoomi.infrastructure.database_connections import (
    DATABASE_OUTAGE_ERRORS,
    report_database_outage,
)
from neerbhoomi.infrastructure.errors import (
    ConflictError,
    DomainError,
    InvalidInputError,
    NotFoundError,
    RateLimitError,
    UnauthorizedError,
    UnavailableError,
)
from neerbhoomi.infrastructure.schema import CamelModel

STATUS_BY_ERROR_TYPE: dict[type[DomainError], HTTPStatus] = {
    UnauthorizedError: HTTPStatus.UNAUTHORIZED,
    NotFoundError: HTTPStatus.NOT_FOUND,
    ConflictError: HTTPStatus.CONFLICT,
    InvalidInputError: HTTPStatus.UNPROCESSABLE_ENTITY,
    RateLimitError: HTTPStatus.TOO_MANY_REQUESTS,
    UnavailableError: HTTPStatus.SERVICE_UNAVAILABLE,
}
# Spelled out, because the names in HTTPStatus change between Python versions.
CODE_BY_STATUS = {
    400: "bad_request",
    404: "not_found",
    405: "method_not_allowed",
    406: "not_acceptable",
    413: "request_too_large",
    500: "internal_server_error",
}


class ErrorDescription(CamelModel):
    code: str
    message: str
    details: dict[str, JsonValue]


class ErrorResponse(CamelModel):
    error: ErrorDescription


def build_error_response(
    status: int, code: str, message: str, details: dict[str, JsonValue] | None = None
) -> Response:
    body = ErrorResponse(error=ErrorDescription(code=code, message=message, details=details or {}))
    return Response(body.model_dump_json(), status, mimetype="application/json")


def handle_domain_error(error: DomainError) -> Response:
    status = next(
        status
        for error_type, status in STATUS_BY_ERROR_TYPE.items()
        if isinstance(error, error_type)
    )
    response = build_error_response(status, error.code, error.message, error.details)
    if isinstance(error, RateLimitError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def handle_http_error(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = CODE_BY_STATUS.get(status, "invalid_request")
    response = build_error_response(status, code, error.description or error.name)
    if isinstance(error, MethodNotAllowed):
        response.allow.update(error.valid_methods or [])
    return response


def handle_database_outage(error: Exception) -> Response:
    return handle_domain_error(report_database_outage(error))


def handle_concurrent_deletion(error: Exception) -> Response:
    """Answer a write whose record another request deleted after it had been loaded."""
    if isinstance(error, IntegrityError) and not isinstance(error.orig, ForeignKeyViolation):
        raise error
    return handle_domain_error(NotFoundError("not_found", "the record was deleted meanwhile"))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(DomainError, handle_domain_error)
    app.register_error_handler(HTTPException, handle_http_error)
    for outage_error in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(outage_error, handle_database_outage)
    for deletion_error in (IntegrityError, ObjectDeletedError, StaleDataError):
        app.register_error_handler(deletion_error, handle_concurrent_deletion)
