"""What saves bytes, and what lets the phone recover from a stalled or dropped connection."""

import io

import numpy as np
import pytest
import soundfile
from scipy import signal

from neerbhoomi.localization import Language
from neerbhoomi.providers.speech.pcm import BYTES_PER_SECOND, decode_pcm
from neerbhoomi_dev.callers import synthesize_farmer_speech

QUESTION = "When should I sow wheat?"


@pytest.fixture
def receive_greeting(connect_caller, client):
    def receive_first_sentence(**options):
        caller = connect_caller(client.token)
        caller.start_call(**options)
        return caller.list_payloads("audio:out")[0]

    return receive_first_sentence


@pytest.fixture
def list_waterings(client, field):
    return lambda: client.get(f"/fields/{field.id}/irrigation-events").json["items"]


def test_mp3_reply_is_an_eighth_of_the_default_pcm(receive_greeting):
    assert len(receive_greeting(replyFormat="mp3")["audio"]) < len(receive_greeting()["audio"]) / 8


def test_mp3_reply_decodes_to_the_same_speech(receive_greeting):
    expected = decode_pcm(receive_greeting()["audio"])

    decoded, _ = soundfile.read(io.BytesIO(receive_greeting(replyFormat="mp3")["audio"]))

    norms = np.linalg.norm(decoded) * np.linalg.norm(expected)
    assert signal.correlate(decoded, expected).max() / norms > 0.95


def test_sentence_has_a_level_for_each_100_ms(receive_greeting):
    sentence = receive_greeting()

    assert len(sentence["levelsDb"]) == np.ceil(len(sentence["audio"]) / BYTES_PER_SECOND * 10)


def test_reported_silence_ends_a_turn(caller, call, whisper_server):
    whisper_server.set_transcript(QUESTION)
    caller.send_event("audio:silence", {"durationMs": 1_000})
    caller.send_audio(synthesize_farmer_speech(QUESTION, Language.ENGLISH))

    caller.send_event("audio:silence", {"durationMs": 1_000})

    assert caller.wait_for_event("caption", role="user", isFinal=True)["text"] == QUESTION


@pytest.mark.parametrize("payload", [{"durationMs": 1_001}, {"durationMs": -1}, 100, None])
def test_invalid_silence_is_refused(caller, call, payload):
    caller.send_event("audio:silence", payload)

    assert caller.wait_for_event("call:error")["code"] == "invalid_request"


def test_resumption_after_lost_audio_asks_to_repeat(connect_caller, client, call):
    caller = connect_caller(client.token)

    caller.start_call(conversationId=call["conversationId"], isResumed=True, hasLostAudio=True)

    assert "say it again" in caller.wait_for_event("audio:out", sentenceIndex=1)["text"]


def test_stored_exchange_precedes_its_final_caption(caller, call, fetch_conversation):
    caller.type_question(QUESTION)

    [saved] = caller.list_payloads("call:saved")
    conversation = fetch_conversation(call)
    assert saved["turns"] == conversation["turns"][1:]
    assert saved["conversation"]["title"] == conversation["title"]


def test_logged_watering_is_reported_as_a_write(caller, call, list_waterings):
    caller.type_question("I gave 30 mm of water today")

    caller.type_question("Yes")

    [watering] = list_waterings()
    [write] = caller.list_payloads("call:saved")[-1]["writes"]
    assert write["body"] == {name: watering[name] for name in ("id", "date", "mm", "isRoutine")}


def test_corrected_watering_is_reported_as_an_update(caller, call, list_waterings):
    for text in ("I gave 30 mm of water today", "Yes", "No, it was 50 mm", "Yes"):
        caller.type_question(text)

    [watering] = list_waterings()
    [write] = caller.list_payloads("call:saved")[-1]["writes"]
    assert (write["path"]["eventId"], write["body"]["mm"]) == (watering["id"], watering["mm"])


def test_late_yes_on_a_superseded_connection_logs_nothing(
    caller, call, connect_caller, client, list_waterings
):
    caller.type_question("I gave 30 mm of water today")
    connect_caller(client.token).start_call(conversationId=call["conversationId"], isResumed=True)

    caller.send_event("chat:text", {"text": "Yes"})
    caller.wait_for_event("call:end")

    assert list_waterings() == []
