"""An id and a log line for each HTTP request."""

import logging
import secrets
import time

from flask import Flask, Response, g, request
from structlog.contextvars import bind_contextvars

logger = logging.getLogger(__name__)


def assign_request_id() -> None:
    g.request_id = secrets.token_hex(16)
    g.started_at = time.perf_counter()
    bind_contextvars(request_id=g.request_id)


def log_response(response: Response) -> Response:
    """Log the route's template. The URL itself can hold a search text or a location."""
    response.headers["X-Request-Id"] = g.request_id
    values = {
        "method": request.method,
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "duration_ms": round(1_000 * (time.perf_counter() - g.started_at)),
    }
    logger.info("request finished", extra=values)
    return response


def register_request_log(app: Flask) -> None:
    app.before_request(assign_request_id)
    app.after_request(log_response)
