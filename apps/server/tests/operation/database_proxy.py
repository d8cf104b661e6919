"""A loopback proxy that makes PostgreSQL appear to restart, without disturbing its other users."""

import socket
import socketserver
import threading
from contextlib import suppress

import psycopg
from sqlalchemy import make_url


def close_stream(stream):
    with suppress(OSError):
        stream.shutdown(socket.SHUT_RDWR)


def copy_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65_536):
            destination.sendall(data)
    close_stream(destination)


class DatabaseProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, database_url):
        super().__init__(("127.0.0.1", 0), None)
        with psycopg.connect(database_url) as connection:
            self.database_host, self.database_port = connection.info.host, connection.info.port
        url = make_url(database_url).set(host="127.0.0.1", port=self.server_address[1], query={})
        self.url = url.render_as_string(hide_password=False)
        self.is_available = True
        self.has_refused_connection = threading.Event()
        self.streams = []
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def connect_to_database(self):
        if not self.database_host.startswith("/"):
            return socket.create_connection((self.database_host, self.database_port))
        stream = socket.socket(socket.AF_UNIX)
        stream.connect(f"{self.database_host}/.s.PGSQL.{self.database_port}")
        return stream

    def finish_request(self, request, _client_address):
        self.streams.append(request)
        if not self.is_available:
            self.has_refused_connection.set()
            return
        request.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        with self.connect_to_database() as database:
            replies = threading.Thread(target=copy_bytes, args=[database, request], daemon=True)
            replies.start()
            copy_bytes(request, database)
            replies.join()

    def start_outage(self):
        self.is_available = False
        for stream in self.streams:
            close_stream(stream)

    def end_outage(self):
        self.is_available = True

    def close_proxy(self):
        self.start_outage()
        self.shutdown()
        self.server_close()
