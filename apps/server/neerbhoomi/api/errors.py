"""Conversion of every error to `{error: {code, message, details}}`."""

from http import HTTPStatus

from flask import Flask, Response
from pydantic import JsonValue
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException

from neerbhoomi.errors import (
    ConflictError,
    DomainError,
    InvalidInputError,
    NotFoundError,
    RateLimitError,
    UnavailableError,
)
from neerbhoomi.schema import CamelModel

STATUS_BY_ERROR_TYPE: dict[type[DomainError], HTTPStatus] = {
    NotFoundError: HTTPStatus.NOT_FOUND,
    ConflictError: HTTPStatus.CONFLICT,
    InvalidInputError: HTTPStatus.UNPROCESSABLE_ENTITY,
    RateLimitError: HTTPStatus.TOO_MANY_REQUESTS,
    UnavailableError: HTTPStatus.SERVICE_UNAVAILABLE,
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
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    return build_error_response(status, status.name.lower(), error.description or status.phrase)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(DomainError, handle_domain_error)
    app.register_error_handler(HTTPException, handle_http_error)

    @app.errorhandler(OperationalError)
    def handle_database_error(error: OperationalError) -> Response:
        app.logger.error("database request failed: %s", type(error.orig).__name__)
        return handle_domain_error(
            UnavailableError("service_unavailable", "the database does not answer")
        )
