"""HTTP requests with a total deadline.

The timeout of requests applies to each read of the socket, so it never ends a reply whose
headers or body arrive a few bytes at a time.
"""

import http.client
import io
import socket
import time
from collections.abc import Buffer
from typing import Any

import requests
from requests.adapters import HTTPAdapter

# A silent connection is given up before a long deadline, such as a download's.
MAX_IDLE_SECONDS = 60


def compute_socket_timeout(deadline: float) -> float:
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise requests.Timeout("the deadline has passed")
    return min(remaining_seconds, MAX_IDLE_SECONDS)


class DeadlineStream(io.RawIOBase):
    """The stream of a socket, whose timeout is shortened to the deadline before each read."""

    def __init__(self, stream: io.RawIOBase, sock: socket.socket, deadline: float) -> None:
        self._stream = stream
        self._socket = sock
        self._deadline = deadline

    def readable(self) -> bool:
        return True

    def readinto(self, buffer: Buffer) -> int | None:
        self._socket.settimeout(compute_socket_timeout(self._deadline))
        return self._stream.readinto(buffer)

    def close(self) -> None:
        self._stream.close()
        super().close()


class DeadlineAdapter(HTTPAdapter):
    def __init__(self, deadline: float) -> None:
        super().__init__()
        self._deadline = deadline

    def send(self, *args: Any, **kwargs: Any) -> requests.Response:  # noqa: ANN401
        kwargs["timeout"] = compute_socket_timeout(self._deadline)
        return super().send(*args, **kwargs)

    def get_connection_with_tls_context(self, *args: Any, **kwargs: Any) -> Any:  # noqa: ANN401
        """Return a pool whose connections read their replies through a DeadlineStream."""
        pool: Any = super().get_connection_with_tls_context(*args, **kwargs)
        deadline = self._deadline

        class DeadlineResponse(http.client.HTTPResponse):
            def __init__(self, sock: socket.socket, method: str) -> None:
                super().__init__(sock, method=method)
                self.fp = io.BufferedReader(DeadlineStream(self.fp.detach(), sock, deadline))

        class DeadlineConnection(pool.ConnectionCls):  # type: ignore[misc]
            response_class = DeadlineResponse

        pool.ConnectionCls = DeadlineConnection
        return pool


class DeadlineSession(requests.Session):
    """Its requests raise RequestException unless they end within timeout_seconds from now."""

    def __init__(self, timeout_seconds: float) -> None:
        super().__init__()
        adapter = DeadlineAdapter(time.monotonic() + timeout_seconds)
        self.mount("http://", adapter)
        self.mount("https://", adapter)


def describe_request_error(error: Exception) -> str:
    """Return the status or the type of error. Its own text can quote a key or a transcript."""
    if isinstance(error, requests.HTTPError):
        return f"status {error.response.status_code}"
    return type(error).__name__
