import numpy as np
import pytest

from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.sentences import split_sentences
from neerbhoomi.providers.speech.pcm import SAMPLE_RATE_HZ
from neerbhoomi_dev.callers import build_silence, synthesize_farmer_speech

pytestmark = pytest.mark.usefixtures("call")

QUESTION = "When should I sow wheat?"


def synthesize_english(text):
    return synthesize_farmer_speech(text, Language.ENGLISH)


def simulate_echo(audio, level_db):
    """Return audio delayed, distorted by a small loudspeaker and reverberated."""
    reflections = np.random.default_rng(1).normal(size=1_600) * np.exp(-np.arange(1_600) / 400)
    impulse_response = np.concatenate([build_silence(0.137), [1], 0.02 * reflections])
    echo = np.convolve(np.tanh(2 * audio) / 2, impulse_response) * 10 ** (level_db / 20)
    return echo.astype(np.float32)


def list_questions(conversation):
    return [turn["text"] for turn in conversation["turns"] if turn["role"] == "user"]


@pytest.fixture
def playing_answer(caller, call):
    answer = caller.type_question(QUESTION)
    caller.receive_reply_audio(answer)
    return answer


def test_answer_follows_a_change_of_language_in_mid_call(caller, whisper_server):
    languages = []
    for text, language in [("क्या कल बारिश होगी?", "hi"), ("நாளை மழை வருமா?", "ta"), (QUESTION, "en")]:
        whisper_server.set_transcript(text, language)
        answer = caller.speak_question(text, Language(language))
        caller.play_reply(answer)
        languages.append(answer["language"])

    assert languages == ["hi", "ta", "en"]


def test_complete_question_is_answered_before_the_pause_ends_the_turn(caller, whisper_server):
    whisper_server.set_transcript(QUESTION)

    caller.send_audio(build_silence(0.6), synthesize_english(QUESTION), build_silence(0.4))

    answer = caller.wait_for_event("caption", role="assistant")
    assert not answer["isFinal"]
    assert len(caller.receive_reply_audio(answer)) > SAMPLE_RATE_HZ


def test_early_answer_becomes_final_when_the_pause_lasts(caller, whisper_server):
    whisper_server.set_transcript(QUESTION)
    caller.send_audio(build_silence(0.6), synthesize_english(QUESTION), build_silence(0.4))
    early_answer = caller.wait_for_event("caption", role="assistant")

    caller.send_audio(build_silence(0.6))

    assert caller.wait_for_answer() == {**early_answer, "isFinal": True}


def test_pause_of_450_ms_in_mid_sentence_does_not_split_the_turn(
    caller, call, whisper_server, fetch_conversation
):
    parts = [
        synthesize_english("When should I"),
        build_silence(0.45),
        synthesize_english("sow wheat?"),
    ]
    whisper_server.set_transcript(QUESTION)

    caller.send_audio(build_silence(0.6), *parts, build_silence(1))
    caller.end_call()

    assert list_questions(fetch_conversation(call)) == [QUESTION]
    assert whisper_server.requests[-1]["duration_seconds"] > sum(map(len, parts)) / SAMPLE_RATE_HZ


def test_speech_after_an_early_answer_cancels_it_and_joins_the_parts(
    caller, call, whisper_server, fetch_conversation
):
    whisper_server.set_transcript(QUESTION)
    caller.send_audio(build_silence(0.6), synthesize_english(QUESTION), build_silence(0.45))
    early_answer = caller.wait_for_event("caption", role="assistant")
    caller.receive_reply_audio(early_answer)

    whisper_server.set_transcript("When should I sow wheat in Punjab?")
    caller.send_audio(synthesize_english("in Punjab?"), build_silence(1))
    caller.end_call()

    assert caller.list_payloads("state", interruptedTurnId=early_answer["id"])
    assert list_questions(fetch_conversation(call)) == ["When should I sow wheat in Punjab?"]


def test_barge_in_stops_the_reply_within_300_ms_of_speech(caller, playing_answer):
    speech = synthesize_english("Will it rain tomorrow?")

    caller.send_audio(build_silence(0.6), speech[: round(0.3 * SAMPLE_RATE_HZ)])

    assert caller.wait_for_event("state")["interruptedTurnId"] == playing_answer["id"]


def test_interrupted_reply_is_marked_in_the_transcript(
    caller, call, playing_answer, whisper_server, fetch_conversation
):
    whisper_server.set_transcript("Will it rain tomorrow?")

    caller.speak_question("Will it rain tomorrow?")

    turns = fetch_conversation(call)["turns"]
    assert [turn["id"] for turn in turns if turn["isInterrupted"]] == [playing_answer["id"]]


def test_sentence_is_not_synthesized_before_it_is_due(caller, monkeypatch):
    monkeypatch.setattr("neerbhoomi.calls.speaker.SYNTHESIS_LEAD_SECONDS", -3_600)
    answer = caller.type_question(QUESTION)

    caller.receive_sentence_audio(answer["id"], 0)
    caller.end_call()

    sent_count = len(caller.list_payloads("audio:out", turnId=answer["id"]))
    assert sent_count == 1 < len(split_sentences(answer["text"]))


def test_sentence_is_due_when_the_phone_has_played_the_previous_one(caller, monkeypatch):
    monkeypatch.setattr("neerbhoomi.calls.speaker.SYNTHESIS_LEAD_SECONDS", -3_600)
    answer = caller.type_question(QUESTION)
    caller.receive_sentence_audio(answer["id"], 0)

    caller.send_event("audio:played", {"turnId": answer["id"], "sentenceIndex": 0})

    assert caller.wait_for_event("audio:out")["sentenceIndex"] == 1


def test_tap_interrupts_the_reply(caller, playing_answer):
    caller.send_event("call:interrupt")

    assert caller.wait_for_event("state")["interruptedTurnId"] == playing_answer["id"]


@pytest.mark.parametrize("level_db", [0, -10, -30])
def test_echo_neither_interrupts_nor_is_recognized(
    caller, playing_answer, whisper_server, level_db
):
    echo = simulate_echo(caller.receive_reply_audio(playing_answer), level_db)

    caller.send_audio(echo, build_silence(1))
    caller.end_call()

    assert caller.list_payloads("state", interruptedTurnId=playing_answer["id"]) == []
    assert whisper_server.requests == []


def send_garbled_echo(caller, whisper_server, answer):
    """Send words of answer that do not correlate with its audio, and return the next state."""
    words = " ".join(answer["text"].split()[:4])
    whisper_server.set_transcript(words)
    caller.send_audio(build_silence(0.6), synthesize_english(words), build_silence(1))
    return caller.wait_for_event("state", state="speaking")


def test_transcript_that_repeats_the_reply_is_discarded_and_the_reply_resumes(
    caller, call, playing_answer, whisper_server, fetch_conversation
):
    send_garbled_echo(caller, whisper_server, playing_answer)

    assert caller.wait_for_event("audio:out")["turnId"] == playing_answer["id"]
    last_turn = fetch_conversation(call)["turns"][-1]
    assert (last_turn["id"], last_turn["isInterrupted"]) == (playing_answer["id"], False)


def test_second_echo_switches_to_tap_to_interrupt(caller, playing_answer, whisper_server):
    states = [send_garbled_echo(caller, whisper_server, playing_answer) for _ in range(2)]
    caller.send_audio(synthesize_english("Will it rain tomorrow?"), build_silence(1))
    caller.end_call()

    assert [state["isHalfDuplex"] for state in states] == [False, True]
    assert len(caller.list_payloads("state", interruptedTurnId=playing_answer["id"])) == 2


def test_unrecognized_speech_is_asked_for_again(caller, whisper_server):
    whisper_server.set_transcript("[BLANK_AUDIO]")

    caller.send_audio(build_silence(0.6), synthesize_english(QUESTION), build_silence(1))

    sentence = caller.wait_for_event("audio:out")["text"]
    assert translate(Language.ENGLISH, "calls.not_understood").startswith(sentence)


def test_noise_is_not_taken_for_speech(caller, whisper_server):
    noise = np.random.default_rng(1).normal(0, 0.1, 3 * SAMPLE_RATE_HZ).astype(np.float32)

    caller.send_audio(noise, build_silence(1))
    caller.end_call()

    assert whisper_server.requests == []


def test_call_goes_on_as_text_when_the_recognizer_fails(caller, whisper_server):
    caller.send_audio(build_silence(0.6), synthesize_english(QUESTION), build_silence(1))

    assert caller.wait_for_event("call:error")["code"] == "recognition_failed"
    assert caller.type_question(QUESTION)["intent"] == "sowing_date"
