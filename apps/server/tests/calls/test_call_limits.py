from datetime import timedelta

import pytest
import time_machine

from neerbhoomi.calls.call import MAX_QUEUED_JOBS
from neerbhoomi.calls.listener import MAX_CHUNK_BYTES
from neerbhoomi.calls.payloads import MAX_QUESTION_LENGTH
from neerbhoomi.calls.transcript import MAX_CONCURRENT_CALLS
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.rate_limits import RateLimit
from neerbhoomi_dev.builders import create_field, create_user


def get_error_code(caller, name, payload):
    caller.send_event(name, payload)
    return caller.wait_for_event("call:error")["code"]


@pytest.mark.parametrize("token", [None, "", "forged", 7, "\ud800"])
def test_connection_needs_a_valid_token(connect_caller, token):
    assert not connect_caller(token).client.is_connected()


def test_revoked_token_cannot_connect(connect_caller, client):
    client.post("/auth/sign-out")

    assert not connect_caller(client.token).client.is_connected()


def test_connection_without_a_call_is_closed(connect_caller, client, monkeypatch):
    monkeypatch.setattr("neerbhoomi.calls.server.IDLE_TIMEOUT_SECONDS", 0)
    caller = connect_caller(client.token)
    assert caller.client.is_connected()

    caller.wait_until(lambda: not caller.client.is_connected())


def test_another_users_field_is_not_found(caller):
    start = {"language": "en", "fieldId": str(create_field(create_user()).id)}

    assert get_error_code(caller, "call:start", start) == "field_not_found"


def test_another_users_conversation_cannot_be_resumed(call, connect_caller, create_client):
    other_caller = connect_caller(create_client(create_user()).token)
    start = {"language": "en", "conversationId": call["conversationId"], "isResumed": True}

    assert get_error_code(other_caller, "call:start", start) == "conversation_not_found"


def test_question_needs_a_started_call(caller):
    assert get_error_code(caller, "chat:text", {"text": "Hello"}) == "call_not_started"


def test_connection_carries_one_call(caller, call):
    assert get_error_code(caller, "call:start", {"language": "en"}) == "call_already_started"


@pytest.mark.parametrize(
    "start", [None, "en", {}, {"language": "fr"}, {"language": "en", "fieldId": 3}]
)
def test_malformed_start_is_refused(caller, start):
    assert get_error_code(caller, "call:start", start) == "invalid_request"


@pytest.mark.parametrize(
    "text",
    [None, " ", "a\0b", "\ud800", "a" * (MAX_QUESTION_LENGTH + 1)],
    ids=["null", "blank", "null character", "surrogate", "too long"],
)
def test_invalid_text_is_refused(caller, call, text):
    assert get_error_code(caller, "chat:text", {"text": text}) == "invalid_request"


@pytest.mark.parametrize(
    "chunk", ["text", bytes(3), bytes(MAX_CHUNK_BYTES + 2)], ids=["text", "odd length", "too long"]
)
def test_invalid_chunk_is_refused(caller, call, chunk):
    assert get_error_code(caller, "audio:chunk", chunk) == "invalid_audio"


@pytest.mark.usefixtures("vad_model")
def test_audio_beyond_the_rate_limit_is_refused(caller, monkeypatch):
    monkeypatch.setattr("neerbhoomi.calls.listener.MAX_AUDIO_BURST_SECONDS", 1)
    monkeypatch.setattr("neerbhoomi.calls.listener.MAX_AUDIO_SPEED", 0)
    caller.start_call()
    caller.send_event("audio:chunk", bytes(MAX_CHUNK_BYTES))

    assert get_error_code(caller, "audio:chunk", bytes(2)) == "audio_too_fast"


def test_backlog_of_questions_is_limited(caller, call):
    for _ in range(MAX_QUEUED_JOBS):
        caller.send_event("chat:text", {"text": "Hello"})

    assert get_error_code(caller, "chat:text", {"text": "Hello"}) == "too_many_requests"


def test_concurrent_calls_of_a_user_are_limited(caller, connect_caller, client):
    with time_machine.travel(get_current_time(), tick=False):
        for _ in range(MAX_CONCURRENT_CALLS):
            connect_caller(client.token).start_call()

        assert get_error_code(caller, "call:start", {"language": "en"}) == "too_many_calls"


def test_calls_per_day_are_limited(caller, call, monkeypatch):
    limit = RateLimit("calls", 1, timedelta(days=1))
    monkeypatch.setattr("neerbhoomi.calls.transcript.CALL_RATE_LIMIT", limit)
    caller.end_call()

    assert get_error_code(caller, "call:start", {"language": "en"}) == "too_many_requests"


def test_full_conversation_takes_no_more_questions(caller, call, monkeypatch):
    monkeypatch.setattr("neerbhoomi.calls.store.MAX_TURNS_PER_CONVERSATION", 3)
    caller.type_question("Hello")

    assert get_error_code(caller, "chat:text", {"text": "Hello"}) == "conversation_full"


def test_unexpected_failure_is_logged_without_the_question(caller, call, monkeypatch, caplog):
    monkeypatch.setattr("neerbhoomi.calls.store.answer_question", lambda text, **_: int(text))

    assert get_error_code(caller, "chat:text", {"text": "my loan"}) == "internal_server_error"
    assert "ValueError" in caplog.text
    assert "my loan" not in caplog.text
