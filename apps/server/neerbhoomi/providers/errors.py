"""Failures of outside services. Their messages hold no personal data, so they can be logged."""


class ProviderError(Exception):
    """The service was unreachable, refused the request or sent an unusable reply."""


class ProviderRateLimitError(ProviderError):
    """The service asked for a delay, which says nothing about the request itself."""

    def __init__(self, message: str, retry_after_seconds: float) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds
