"""Failures of outside services. Their messages hold no personal data, so they can be logged."""

from collections.abc import Iterator
from contextlib import contextmanager

from neerbhoomi.infrastructure.counters import CounterName, ProviderName, increment_counter


class ProviderError(Exception):
    """The service was unreachable, refused the request or sent an unusable reply."""


class ProviderRateLimitError(ProviderError):
    """The service asked for a delay, which says nothing about the request itself."""

    def __init__(self, message: str, retry_after_seconds: float) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


@contextmanager
def count_provider_errors(provider: ProviderName) -> Iterator[None]:
    """Count a ProviderError of the block, or of the decorated function, in the metrics."""
    try:
        yield
    except ProviderError:
        increment_counter(CounterName.ERRORS, provider)
        raise
