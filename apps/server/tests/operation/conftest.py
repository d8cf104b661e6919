import socket

import pytest

from tests.operation.database_proxy import DatabaseProxy


@pytest.fixture
def closed_port():
    """A loopback port that refuses connections. It is bound, so that nobody else can take it."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def database_proxy(database_url):
    proxy = DatabaseProxy(database_url)
    yield proxy
    proxy.close_proxy()
