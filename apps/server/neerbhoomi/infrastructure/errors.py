"""Errors that reach the app. It translates `code`; `message` is for programmers."""

from typing import Self

from pydantic import JsonValue, ValidationError

MAX_REPORTED_PROPERTIES = 10


class DomainError(Exception):
    def __init__(
        self, code: str, message: str, details: dict[str, JsonValue] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details or {}


class InvalidInputError(DomainError):
    """The request is wrong, and repeating it cannot succeed."""

    @classmethod
    def from_validation_error(cls, error: ValidationError) -> Self:
        """Name each invalid property. The values are left out, since they can be personal."""
        reasons: dict[str, JsonValue] = {
            ".".join(map(str, item["loc"])) or "body": item["msg"]
            for item in error.errors()[:MAX_REPORTED_PROPERTIES]
        }
        message = "; ".join(f"{name}: {reason}" for name, reason in reasons.items())
        return cls("invalid_request", message, {"properties": reasons})


class UnauthorizedError(DomainError):
    """The request has no valid token."""


class NotFoundError(DomainError):
    """The record does not exist or belongs to another user."""


class ConflictError(DomainError):
    """The request contradicts a stored record."""


class RateLimitError(DomainError):
    """The request can succeed after retry_after_seconds."""

    def __init__(self, code: str, message: str, retry_after_seconds: int) -> None:
        super().__init__(code, message, {"retryAfterSeconds": retry_after_seconds})
        self.retry_after_seconds = retry_after_seconds


class UnavailableError(DomainError):
    """A service that the request needs failed or timed out."""
