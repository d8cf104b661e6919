"""HTTP requests within the account's limit of concurrent connections."""

import math
import random
import time
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from urllib.parse import urlsplit

import requests
from pydantic import BaseModel, ValidationError
from sqlalchemy import func, select

from neerbhoomi.infrastructure.counters import CounterName, ProviderName, increment_counter
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi.providers.http import DeadlineSession

MAX_CONNECTION_COUNT = 4
MAX_TRANSFER_SECONDS = 600
READ_BYTE_COUNT = 64 * 1024
MAX_JSON_BYTE_COUNT = 32 * 1024 * 1024
DEFAULT_RETRY_AFTER_SECONDS = 60
MIN_RETRY_AFTER_SECONDS = 5
MAX_RETRY_AFTER_SECONDS = 3_600
MIN_EPOCH_SECONDS = 1e9


@contextmanager
def hold_connection_slot() -> Iterator[None]:
    """Hold one of the advisory locks that all workers share. A worker's death releases it."""
    namespace = func.hashtext("copernicus_connections")
    with db.engine.begin() as connection:
        slots = range(MAX_CONNECTION_COUNT)
        if not any(
            connection.scalar(select(func.pg_try_advisory_xact_lock(namespace, slot)))
            for slot in slots
        ):
            connection.execute(select(func.pg_advisory_xact_lock(namespace, random.choice(slots))))
        yield


def get_origin(url: str) -> str:
    """Return the scheme, host and port of url, or an empty string if it is malformed."""
    try:
        parts = urlsplit(url)
    except ValueError:
        return ""
    return f"{parts.scheme}://{parts.netloc}"


def parse_retry_delay(response: requests.Response) -> float:
    """Return the delay in seconds. The catalogue can send a list of delays or epoch times."""
    header = response.headers.get("Retry-After") or response.headers.get("X-RateLimit-Reset", "")
    try:
        seconds: float = max(math.ceil(float(part)) for part in header.split(","))
    except (ValueError, OverflowError):
        return DEFAULT_RETRY_AFTER_SECONDS
    if seconds > MIN_EPOCH_SECONDS:
        seconds -= time.time()
    return min(MAX_RETRY_AFTER_SECONDS, max(MIN_RETRY_AFTER_SECONDS, seconds))


@contextmanager
def open_response(request: requests.Request) -> Iterator[requests.Response]:
    """Yield the reply with its body unread, and close the connection. No redirect is followed."""
    try:
        with hold_connection_slot(), DeadlineSession(MAX_TRANSFER_SECONDS) as session:
            prepared = session.prepare_request(request)
            with session.send(prepared, stream=True, allow_redirects=False) as response:
                if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
                    delay = parse_retry_delay(response)
                    raise ProviderRateLimitError("Copernicus answered 429", delay)
                yield response
    except requests.RequestException as error:
        raise ProviderError(f"Copernicus request failed: {type(error).__name__}") from None


def iterate_body(response: requests.Response, max_byte_count: int) -> Iterator[bytes]:
    byte_count = 0
    for content in response.iter_content(READ_BYTE_COUNT):
        byte_count += len(content)
        increment_counter(CounterName.RECEIVED_BYTES, ProviderName.COPERNICUS, len(content))
        if byte_count > max_byte_count:
            raise ProviderError(f"Copernicus sent more than {max_byte_count} bytes")
        yield content


def fetch_json[Reply: BaseModel](request: requests.Request, reply_type: type[Reply]) -> Reply:
    with open_response(request) as response:
        if response.status_code != HTTPStatus.OK:
            raise ProviderError(f"{reply_type.__name__} request answered {response.status_code}")
        content = b"".join(iterate_body(response, MAX_JSON_BYTE_COUNT))
    try:
        return reply_type.model_validate_json(content)
    except ValidationError as error:
        location = error.errors()[0]["loc"]
        raise ProviderError(f"{reply_type.__name__} is invalid at {location}") from None
