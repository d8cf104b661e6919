"""Request rates per user and per address, counted in memory so that a read writes nothing."""

import math
import time
from uuid import UUID

from flask import Flask, current_app
from limits import RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter

from neerbhoomi.infrastructure.errors import RateLimitError

# Longer than a minute, since a phone that comes back online sends its whole queue at once.
WINDOW_MINUTES = 5


def register_request_limits(app: Flask) -> None:
    app.extensions["request_limiter"] = FixedWindowRateLimiter(MemoryStorage())


def count_request(subject: str, requests_per_minute: int) -> None:
    """Count one request of subject, or raise RateLimitError."""
    limiter: FixedWindowRateLimiter = current_app.extensions["request_limiter"]
    limit = RateLimitItemPerMinute(WINDOW_MINUTES * requests_per_minute, WINDOW_MINUTES)
    if not limiter.hit(limit, subject):
        delay_seconds = math.ceil(limiter.get_window_stats(limit, subject).reset_time - time.time())
        raise RateLimitError("too_many_requests", f"requests are limited to {limit}", delay_seconds)


def count_user_request(user_id: UUID) -> None:
    count_request(str(user_id), current_app.extensions["settings"].user_requests_per_minute)


def count_anonymous_request(address: str) -> None:
    """Count a request without a valid token. Others never count, since carriers share addresses."""
    count_request(address, current_app.extensions["settings"].address_requests_per_minute)
