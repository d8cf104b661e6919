"""A farmer's phone for tests and benchmarks: its voice, and its socket to a server process."""

import subprocess
import threading
import time
from abc import ABC, abstractmethod
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass, field
from functools import cache
from queue import Queue
from typing import Any

import numpy as np
import websocket
from socketio.packet import CONNECT, EVENT, Packet

from neerbhoomi.localization import Language
from neerbhoomi.localization.sentences import split_sentences
from neerbhoomi.providers.speech.pcm import (
    SAMPLE_RATE_HZ,
    Samples,
    decode_pcm,
    decode_wav,
    encode_pcm,
)

CHUNK_SAMPLE_COUNT = SAMPLE_RATE_HZ // 10
TIMEOUT_SECONDS = 180
MIN_SPEECH_AMPLITUDE = 0.01
# Packet types of Engine.IO.
ENGINE_PING, ENGINE_PONG, ENGINE_MESSAGE = "2", "3", "4"


@cache
def synthesize_farmer_speech(text: str, language: Language) -> Samples:
    """Return text in another voice than the assistant's, with no silence at either end."""
    command = ["espeak-ng", "--stdin", "--stdout", "-b1", f"-v{language}+m3"]
    samples = decode_wav(subprocess.check_output(command, input=text.encode()))
    audible_indices = np.flatnonzero(np.abs(samples) > MIN_SPEECH_AMPLITUDE)
    return samples[audible_indices[0] : audible_indices[-1]]


def build_silence(seconds: float) -> Samples:
    return np.zeros(round(seconds * SAMPLE_RATE_HZ), np.float32)


def split_chunks(samples: Samples) -> list[bytes]:
    starts = range(0, len(samples), CHUNK_SAMPLE_COUNT)
    return [encode_pcm(samples[start : start + CHUNK_SAMPLE_COUNT]) for start in starts]


@dataclass(frozen=True)
class ReceivedEvent:
    name: str
    payload: Any
    # On the clock of time.perf_counter.
    received_at: float = field(default_factory=time.perf_counter)

    def has_properties(self, name: str, properties: Mapping[str, object]) -> bool:
        return self.name == name and properties.items() <= self.payload.items()


class Caller(ABC):
    def __init__(self) -> None:
        # The events that have been waited for or passed over.
        self.events: list[ReceivedEvent] = []

    @abstractmethod
    def send_event(self, name: str, payload: object = None) -> None: ...

    @abstractmethod
    def receive_event(self) -> ReceivedEvent: ...

    def wait_for_event(self, name: str, **properties: object) -> dict[str, Any]:
        """Return the payload of the next event called name that has properties."""
        while True:
            self.events.append(self.receive_event())
            event = self.events[-1]
            if event.has_properties(name, properties):
                return dict(event.payload)
            if event.name == "call:error":
                raise AssertionError(f"expected {name} {properties}, received {event.payload}")

    def list_payloads(self, name: str, **properties: object) -> list[dict[str, Any]]:
        return [event.payload for event in self.events if event.has_properties(name, properties)]

    def start_call(self, language: str = "en", **options: object) -> dict[str, Any]:
        """Start a call, and play its greeting if it has one."""
        self.send_event("call:start", {"language": language, **options})
        started = self.wait_for_event("call:started")
        if not options.get("isResumed"):
            self.play_reply(self.wait_for_event("caption"))
        return started

    def end_call(self) -> dict[str, Any]:
        self.send_event("call:end")
        return self.wait_for_event("call:end")

    def send_audio(self, *parts: Samples) -> None:
        """Send parts without delay. The server measures speech and pauses in samples."""
        for chunk in split_chunks(np.concatenate(parts)):
            self.send_event("audio:chunk", chunk)

    def wait_for_answer(self) -> dict[str, Any]:
        return self.wait_for_event("caption", role="assistant", isFinal=True)

    def type_question(self, text: str) -> dict[str, Any]:
        self.send_event("chat:text", {"text": text})
        return self.wait_for_answer()

    def speak_question(self, text: str, language: Language = Language.ENGLISH) -> dict[str, Any]:
        speech = synthesize_farmer_speech(text, language)
        self.send_audio(build_silence(0.6), speech, build_silence(1))
        return self.wait_for_answer()

    def receive_sentence_audio(self, turn_id: str, sentence_index: int) -> bytes:
        properties = {"turnId": turn_id, "sentenceIndex": sentence_index}
        received = self.list_payloads("audio:out", **properties)
        sentence = received[0] if received else self.wait_for_event("audio:out", **properties)
        return bytes(sentence["audio"])

    def receive_reply_audio(self, caption: Mapping[str, Any]) -> Samples:
        indices = range(len(split_sentences(caption["text"])))
        return decode_pcm(
            b"".join(self.receive_sentence_audio(caption["id"], index) for index in indices)
        )

    def play_reply(self, caption: Mapping[str, Any]) -> None:
        for index in range(len(split_sentences(caption["text"]))):
            self.receive_sentence_audio(caption["id"], index)
            self.send_event("audio:played", {"turnId": caption["id"], "sentenceIndex": index})


class SocketCaller(Caller):
    """Speaks Socket.IO over a WebSocket. socketio.Client would reorder events across threads."""

    def __init__(self, url: str, token: str) -> None:
        super().__init__()
        self._queue: Queue[ReceivedEvent] = Queue()
        address = f"{url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
        self._socket = websocket.create_connection(address, timeout=TIMEOUT_SECONDS)
        self._socket.recv()
        self._socket.send(ENGINE_MESSAGE + Packet(CONNECT, {"token": token}).encode())
        if Packet(encoded_packet=self._receive_message()).packet_type != CONNECT:
            raise ConnectionRefusedError("the server refused the token")
        threading.Thread(target=self._read_events, daemon=True).start()

    def send_event(self, name: str, payload: object = None) -> None:
        encoded = Packet(EVENT, [name, payload]).encode()
        text, *attachments = encoded if isinstance(encoded, list) else [encoded]
        self._socket.send(ENGINE_MESSAGE + text)
        for attachment in attachments:
            self._socket.send_binary(attachment)

    def receive_event(self) -> ReceivedEvent:
        return self._queue.get(timeout=TIMEOUT_SECONDS)

    def _receive_message(self) -> str | bytes:
        while (message := self._socket.recv()) == ENGINE_PING:
            self._socket.send(ENGINE_PONG)
        return message.removeprefix(ENGINE_MESSAGE) if isinstance(message, str) else message

    def _read_events(self) -> None:
        with suppress(OSError, websocket.WebSocketException):
            while message := self._receive_message():
                packet = Packet(encoded_packet=message)
                for _ in range(packet.attachment_count):
                    packet.add_attachment(self._receive_message())
                if isinstance(packet.data, list):
                    self._queue.put(ReceivedEvent(*packet.data))
        self._socket.close(timeout=0)
        self._queue.put(ReceivedEvent("call:error", {"code": "disconnected"}))
