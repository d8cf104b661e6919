import socketserver
import threading
import time
from contextlib import contextmanager, suppress

import pytest
import requests

from neerbhoomi.providers.http import DeadlineSession


@contextmanager
def serve_slowly(prompt_bytes, trickled_bytes):
    """Yield the URL of a server that sends prompt_bytes, and then one byte every 10 ms."""

    class Handler(socketserver.BaseRequestHandler):
        def handle(self):
            self.request.recv(65_536)
            with suppress(OSError):
                self.request.sendall(prompt_bytes)
                for byte in trickled_bytes:
                    time.sleep(0.01)
                    self.request.sendall(bytes([byte]))

    with socketserver.TCPServer(("127.0.0.1", 0), Handler) as server:
        threading.Thread(target=server.handle_request, daemon=True).start()
        yield f"http://127.0.0.1:{server.server_address[1]}"


@pytest.mark.parametrize(
    ("prompt_bytes", "trickled_bytes"),
    [
        (b"HTTP/1.1 200 OK\r\nServer: ", b"x" * 300 + b"\r\n\r\n"),
        (b"HTTP/1.1 200 OK\r\nContent-Length: 300\r\n\r\n", b"x" * 300),
        (b"HTTP/1.1 200 OK\r\nConnection: close\r\n\r\n", b"x" * 300),
        (
            b"HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n",
            b"1\r\nx\r\n" * 50 + b"0\r\n\r\n",
        ),
    ],
    ids=["headers", "body", "body without length", "chunked body"],
)
def test_deadline_ends_a_trickling_reply(prompt_bytes, trickled_bytes):
    with (
        serve_slowly(prompt_bytes, trickled_bytes) as url,
        DeadlineSession(0.2) as session,
        pytest.raises(requests.RequestException),
    ):
        session.get(url)


def test_slow_reply_within_the_deadline_is_complete():
    with serve_slowly(b"HTTP/1.0 200 OK\r\n\r\n", b"wheat") as url, DeadlineSession(60) as session:
        assert session.get(url).content == b"wheat"
