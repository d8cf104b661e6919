"""Request rates per user and per address, counted in memory so that a read writes nothing."""

import math
from functools import lru_cache
from uuid import UUID

from flask import Flask, current_app

from neerbhoomi.infrastructure.errors import RateLimitError
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.infrastructure.token_bucket import TokenBucket

# A phone that comes back online sends its whole queue at once.
BURST_MINUTES = 5
MAX_SUBJECT_COUNT = 50_000


class RequestLimiter:
    def __init__(self, subject_kind: str, requests_per_minute: int) -> None:
        self._message = f"requests are limited to {requests_per_minute} a minute per {subject_kind}"
        self._retry_after_seconds = math.ceil(60 / requests_per_minute)
        self._get_bucket = lru_cache(MAX_SUBJECT_COUNT)(
            lambda _subject: TokenBucket(
                BURST_MINUTES * requests_per_minute, requests_per_minute / 60
            )
        )

    def count_request(self, subject: str) -> None:
        """Count one request of subject, or raise RateLimitError."""
        if not self._get_bucket(subject).consume_tokens(1):
            raise RateLimitError("too_many_requests", self._message, self._retry_after_seconds)


def register_request_limits(app: Flask, settings: Settings) -> None:
    app.extensions["user_limiter"] = RequestLimiter("user", settings.user_requests_per_minute)
    app.extensions["address_limiter"] = RequestLimiter(
        "address", settings.address_requests_per_minute
    )


def count_user_request(user_id: UUID) -> None:
    current_app.extensions["user_limiter"].count_request(str(user_id))


def count_anonymous_request(address: str) -> None:
    """Count a request without a valid token. Others never count, since carriers share addresses."""
    current_app.extensions["address_limiter"].count_request(address)
