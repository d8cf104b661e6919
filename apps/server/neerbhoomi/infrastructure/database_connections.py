"""The pool, timeouts and outages of connections to PostgreSQL."""

import logging

import psycopg
from sqlalchemy import exc

from neerbhoomi.infrastructure.errors import UnavailableError
from neerbhoomi.infrastructure.settings import Settings

# The database is unreachable or overloaded, so the same request can succeed later.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)

logger = logging.getLogger(__name__)


def build_connect_arguments(settings: Settings) -> dict[str, object]:
    timeout_seconds = settings.database_timeout_seconds
    statement_timeout = f"{settings.database_statement_timeout_seconds}s"
    return {
        "options": f"-c timezone=UTC -c statement_timeout={statement_timeout}",
        "connect_timeout": timeout_seconds,
        # Without these, a connection to a host that has vanished blocks for hours.
        "keepalives_idle": timeout_seconds,
        "keepalives_interval": timeout_seconds,
        "tcp_user_timeout": 1_000 * timeout_seconds,
    }


def build_engine_options(settings: Settings) -> dict[str, object]:
    return {
        "connect_args": build_connect_arguments(settings),
        # Parameters can be phone numbers or transcripts, which must not reach the logs.
        "hide_parameters": True,
        # gevent runs hundreds of requests at once, so the pool is what bounds the connections.
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": settings.database_timeout_seconds,
        "pool_pre_ping": True,
    }


def describe_error(error: Exception) -> str:
    """Return the type and any SQLSTATE of error. Its own text can quote a row."""
    cause = error.__cause__ or error
    if isinstance(cause, psycopg.Error) and cause.sqlstate:
        return f"{type(cause).__name__} (SQLSTATE {cause.sqlstate})"
    return type(cause).__name__


def report_database_outage(error: Exception) -> UnavailableError:
    """Log error, which is one of DATABASE_OUTAGE_ERRORS, and return what the client is told."""
    logger.error("database request failed: %s", describe_error(error))
    return UnavailableError("service_unavailable", "database connection failed or timed out")
