"""Production logs: one JSON object a line on standard error.

A line never holds an exception's message, since that can quote a phone number, a code or a
transcript. It holds the exception's type and stack, and those of its causes.
"""

import logging
import sys
from traceback import extract_tb
from types import TracebackType

import psycopg
import structlog
from gevent.hub import Hub
from structlog.typing import EventDict, ExcInfo

from neerbhoomi.infrastructure.token_bucket import TokenBucket

# Other `extra` keys are dropped: Celery puts the text of an exception in one.
EXTRA_KEYS = ("method", "route", "status", "duration_ms")
MAX_CAUSE_COUNT = 5
SOCKET_LOGGER_NAMES = ("engineio.server", "socketio.server")


def describe_exception(error: BaseException) -> dict[str, object]:
    frames = extract_tb(error.__traceback__)
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
    if isinstance(error, psycopg.Error):
        description |= {"sqlstate": error.sqlstate, "constraint": error.diag.constraint_name}
    return description


def describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, object]]:
    descriptions: list[dict[str, object]] = []
    error: BaseException | None = exc_info[1]
    while error is not None and len(descriptions) <= MAX_CAUSE_COUNT:
        descriptions.append(describe_exception(error))
        error = error.__cause__ or error.__context__
    return descriptions


def remove_exception_arguments(_logger: object, _level: str, event: EventDict) -> EventDict:
    """Keep only the format string of a record with an exception, whose text libraries insert."""
    if event.get("exc_info"):
        message = event["_record"].msg
        event["event"] = message if isinstance(message, str) else type(message).__name__
    return event


def create_log_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.processors.TimeStamper(fmt="iso", utc=True),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.ExtraAdder(allow=EXTRA_KEYS),
            remove_exception_arguments,
            structlog.processors.ExceptionRenderer(describe_exception_chain),
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def log_greenlet_exception(
    _hub: Hub,
    _context: object,
    error_type: type[BaseException],
    error: BaseException,
    traceback: TracebackType | None,
) -> None:
    """Replace Hub.print_exception, since gevent has no logging hook.

    It prints the error's message and the greenlet's arguments, which in a call hold a transcript.
    """
    logging.getLogger("gevent").error("greenlet failed", exc_info=(error_type, error, traceback))


def configure_logging() -> None:
    handler = logging.StreamHandler(sys.stderr)
    handler.setFormatter(create_log_formatter())
    # Below WARNING, libraries log URLs with keys, SQL parameters and socket payloads.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    Hub.print_exception = log_greenlet_exception
    logging.getLogger("neerbhoomi").setLevel(logging.INFO)
    logging.getLogger("gunicorn.error").handlers = [handler]
    # Each malformed frame is logged, so a client could otherwise fill the disk.
    record_limit = TokenBucket(capacity=100, refill_per_second=1)
    for socket_logger in map(logging.getLogger, SOCKET_LOGGER_NAMES):
        # Without a level, the library adds a plain-text handler of its own.
        socket_logger.setLevel(logging.ERROR)
        socket_logger.addFilter(lambda _record: record_limit.consume_tokens(1))
