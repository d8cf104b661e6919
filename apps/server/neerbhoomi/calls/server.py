"""The Socket.IO server."""

from collections.abc import Callable
from functools import partial

import flask_socketio
import gevent
from flask import Flask, request
from flask_socketio import SocketIO

from neerbhoomi.accounts.sessions import decode_session_id, find_session
from neerbhoomi.calls.call import Call
from neerbhoomi.calls.channel import CallChannel
from neerbhoomi.calls.failures import parse_payload, report_failures
from neerbhoomi.calls.payloads import CallSentencePlayed, CallSilence, CallStart, ChatText
from neerbhoomi.calls.store import CallStore
from neerbhoomi.calls.websocket import WebSocketMiddleware
from neerbhoomi.conversations.models import CallEndReason
from neerbhoomi.infrastructure.errors import ConflictError, RateLimitError
from neerbhoomi.infrastructure.request_limits import count_user_request
from neerbhoomi.providers.speech.pcm import BYTES_PER_SECOND
from neerbhoomi.runtime import get_providers

PING_INTERVAL_SECONDS = 5
PING_TIMEOUT_SECONDS = 15
IDLE_TIMEOUT_SECONDS = 60
MAX_MESSAGE_BYTES = 256_000


class Connection:
    """An authenticated socket, which carries one call at a time."""

    def __init__(self, app: Flask, server: SocketIO, session_id: str, connection_id: str) -> None:
        self.channel = CallChannel(server, connection_id)
        self._create_store = partial(CallStore, app, session_id, connection_id)
        self._engines = get_providers().speech_engines
        self._call: Call | None = None
        self._is_closed = False
        self._idle_monitor = gevent.spawn(self._close_when_idle)

    def get_open_call(self) -> Call:
        if self._call is None or not self._call.is_open:
            raise ConflictError("call_not_started", "call:start must come first")
        return self._call

    def start_call(self, payload: object) -> None:
        if self._call and self._call.is_open:
            raise ConflictError("call_already_started", "this connection already has a call")
        store = self._create_store(parse_payload(CallStart, payload))
        call = Call(store, self.channel, self._engines)
        call.start_call()
        self._call = call
        # The socket can close while the start waits for the database.
        if self._is_closed:
            call.end_call(CallEndReason.CONNECTION_LOST)

    def receive_audio(self, payload: object) -> None:
        self.get_open_call().receive_audio(payload)

    def receive_silence(self, payload: object) -> None:
        duration_ms = parse_payload(CallSilence, payload).duration_ms
        self.get_open_call().receive_audio(bytes(duration_ms * BYTES_PER_SECOND // 1_000))

    def receive_text(self, payload: object) -> None:
        self.get_open_call().receive_text(parse_payload(ChatText, payload).text)

    def confirm_sentence(self, payload: object) -> None:
        self.get_open_call().speaker.confirm_sentence(parse_payload(CallSentencePlayed, payload))

    def dismiss_reply(self, _payload: object) -> None:
        self.get_open_call().dismiss_reply()

    def end_call(self, _payload: object) -> None:
        self.get_open_call().end_call(CallEndReason.HANG_UP)

    def handle_disconnection(self) -> None:
        self._is_closed = True
        self._idle_monitor.kill(block=False)
        if self._call:
            self._call.end_call(CallEndReason.CONNECTION_LOST)

    def _close_when_idle(self) -> None:
        while True:
            previous_call = self._call
            was_open = previous_call is not None and previous_call.is_open
            gevent.sleep(IDLE_TIMEOUT_SECONDS)
            if self._call is previous_call and not was_open:
                self.channel.close_connection()
                return


EVENT_HANDLERS: dict[str, Callable[[Connection, object], None]] = {
    "call:start": Connection.start_call,
    "audio:chunk": Connection.receive_audio,
    "audio:silence": Connection.receive_silence,
    "audio:played": Connection.confirm_sentence,
    "chat:text": Connection.receive_text,
    "call:interrupt": Connection.dismiss_reply,
    "call:end": Connection.end_call,
}


def get_connection_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def authenticate_handshake(auth: object) -> str:
    """Return the session id of the handshake's token, or refuse the connection."""
    token = auth.get("token") if isinstance(auth, dict) else None
    session_id = decode_session_id(token) if isinstance(token, str) and token.isascii() else None
    if session_id is None or (session := find_session(session_id)) is None:
        raise flask_socketio.ConnectionRefusedError("unauthorized")
    try:
        count_user_request(session.user_id)
    except RateLimitError as error:
        raise flask_socketio.ConnectionRefusedError(error.code) from None
    return session_id


def close_call_transports(app: Flask) -> None:
    """Close every socket below the Socket.IO layer, so that the app reconnects and resumes."""
    engine = app.extensions["socketio"].server.eio
    for engine_session_id in list(engine.sockets):
        # Concurrently, since each waits until its client has read the queued audio.
        gevent.spawn(engine.disconnect, engine_session_id)


def register_call_server(app: Flask) -> None:
    """Attach the Socket.IO server and its events to app."""
    server = SocketIO(
        app,
        async_mode="gevent",
        # Handlers run in order for each client, so chunks of audio are never reordered.
        async_handlers=False,
        # The token is the only credential, so another origin gains nothing by connecting.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
        ping_interval=PING_INTERVAL_SECONDS,
        ping_timeout=PING_TIMEOUT_SECONDS,
    )
    app.wsgi_app = WebSocketMiddleware(app.wsgi_app)  # type: ignore[method-assign]
    connections: dict[str, Connection] = {}

    @server.on("connect")
    def open_connection(auth: object = None) -> None:
        session_id = authenticate_handshake(auth)
        connections[get_connection_id()] = Connection(app, server, session_id, get_connection_id())

    @server.on("disconnect")
    def close_connection(_reason: object = None) -> None:
        if connection := connections.pop(get_connection_id(), None):
            connection.handle_disconnection()

    def dispatch_event(name: str, connection_id: str, payload: object = None, *_: object) -> None:
        if connection := connections.get(connection_id):
            with report_failures(connection.channel):
                EVENT_HANDLERS[name](connection, payload)

    # On the underlying server, since Flask's request context would be built for every chunk.
    for name in EVENT_HANDLERS:
        server.server.on(name, partial(dispatch_event, name))
