"""The Socket.IO server."""

from flask import Flask


def register_call_server(app: Flask) -> None:
    """Attach the Socket.IO server and its events to app."""
