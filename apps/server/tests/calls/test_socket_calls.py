"""Calls over a real socket to gunicorn. They prove the call path, not recognition."""

import socket
import threading
from datetime import timedelta

import numpy as np
import pytest
import time_machine

from neerbhoomi.assistant.phrases import get_disclaimer
from neerbhoomi.calls.spoken_text import convert_to_spoken_text
from neerbhoomi.calls.websocket import CallSocket
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.localization import Language
from neerbhoomi.localization.sentences import split_sentences
from neerbhoomi.providers.speech.espeak import EspeakSynthesizer
from neerbhoomi.tasks.conversations import close_abandoned_calls
from neerbhoomi_dev.builders import seed_weather
from neerbhoomi_dev.callers import TIMEOUT_SECONDS, SocketCaller
from neerbhoomi_dev.server_process import run_api_process

QUESTIONS = {
    Language.HINDI: "क्या आज गेहूँ में पानी दूँ?",
    Language.TAMIL: "இன்று தண்ணீர் பாய்ச்சலாமா?",
    Language.ENGLISH: "Should I water the wheat today?",
}


@pytest.fixture
def run_server(app, settings, whisper_server):
    environment = {
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "WHISPER_URL": whisper_server.url,
    }
    return lambda: run_api_process(settings.database_url, environment)


def synthesize_reply(text, language):
    sentences = [convert_to_spoken_text(sentence, language) for sentence in split_sentences(text)]
    synthesizer = EspeakSynthesizer()
    return np.concatenate([synthesizer.synthesize_speech(text, language) for text in sentences])


@pytest.mark.usefixtures("vad_model")
@pytest.mark.parametrize("language", QUESTIONS)
def test_acceptance_check_9_speech_is_answered_in_its_language_and_kept_in_history(
    run_server, whisper_server, client, field, fetch_conversation, language
):
    seed_weather(field)
    whisper_server.set_transcript(QUESTIONS[language], language)

    with run_server() as server:
        caller = SocketCaller(server.url, client.token)
        call = caller.start_call("hi" if language == "en" else "en", fieldId=str(field.id))
        answer = caller.speak_question(QUESTIONS[language], language)
        audio = caller.receive_reply_audio(answer)
        caller.end_call()

    assert (answer["language"], answer["intent"]) == (language, "irrigation")
    np.testing.assert_allclose(audio, synthesize_reply(answer["text"], language), atol=0.1)
    [listed] = client.get("/conversations").json["items"]
    assert (listed["id"], listed["language"]) == (call["conversationId"], language)
    texts = [turn["text"] for turn in fetch_conversation(call)["turns"]]
    assert texts[1:] == [QUESTIONS[language], answer["text"], get_disclaimer(language)]


def test_killed_server_loses_no_turn_and_its_conversation_is_closed(
    run_server, client, fetch_conversation
):
    with run_server() as server:
        caller = SocketCaller(server.url, client.token)
        call = caller.start_call()
        answer = caller.type_question("When should I sow wheat?")
        server.kill_server()

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        close_abandoned_calls()

    conversation = fetch_conversation(call)
    assert conversation["endReason"] == "connection_lost"
    assert [turn["text"] for turn in conversation["turns"]][1:] == [
        "When should I sow wheat?",
        answer["text"],
        get_disclaimer(Language.ENGLISH),
    ]


def test_another_process_resumes_the_call_of_a_killed_server(run_server, client, caller):
    with run_server() as server:
        first_caller = SocketCaller(server.url, client.token)
        call = first_caller.start_call()
        answer = first_caller.type_question("When should I sow wheat?")
        server.kill_server()

    resumed = caller.start_call(conversationId=call["conversationId"], isResumed=True)

    assert resumed["turns"][-1]["id"] == answer["id"]


def test_slow_reader_receives_a_whole_message():
    sender, receiver = socket.socketpair()
    # With a timeout, as under gevent, send writes only what fits in the buffer.
    sender.settimeout(TIMEOUT_SECONDS)
    message = bytes(8_000_000)

    def send_message():
        with sender:
            CallSocket(sender).send(message)

    threading.Thread(target=send_message).start()
    with receiver, receiver.makefile("rb") as stream:
        assert len(stream.read()) == len(message)


def test_socket_that_exceeds_the_byte_rate_reads_as_closed(monkeypatch):
    monkeypatch.setattr("neerbhoomi.calls.websocket.MAX_BURST_BYTES", 100)
    sender, receiver = socket.socketpair()

    with sender, receiver:
        sender.sendall(bytes(101))

        assert CallSocket(receiver).recv(4_096) == b""
