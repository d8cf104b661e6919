"""The events that the server sends to one client."""

from flask_socketio import SocketIO

from neerbhoomi.calls.payloads import CallSentence
from neerbhoomi.infrastructure.errors import DomainError
from neerbhoomi.infrastructure.schema import CamelModel


class CallChannel:
    def __init__(self, server: SocketIO, connection_id: str) -> None:
        self._server = server
        self._connection_id = connection_id

    def send_event(self, name: str, payload: CamelModel) -> None:
        self._server.emit(name, payload.model_dump(mode="json"), to=self._connection_id)

    def send_audio(self, sentence: CallSentence, audio: bytes) -> None:
        payload = {**sentence.model_dump(mode="json"), "audio": audio}
        self._server.emit("audio:out", payload, to=self._connection_id)

    def send_error(self, error: DomainError) -> None:
        payload = {"code": error.code, "message": error.message, "details": error.details}
        self._server.emit("call:error", payload, to=self._connection_id)

    def close_connection(self) -> None:
        self._server.server.disconnect(self._connection_id)
