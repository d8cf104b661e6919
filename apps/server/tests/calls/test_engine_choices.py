"""Calls with other engines than the default ones."""

from dataclasses import replace

import pytest

from neerbhoomi.localization import Language
from neerbhoomi_dev.callers import build_silence, synthesize_farmer_speech
from neerbhoomi_dev.stand_ins.pocketsphinx import (
    QUESTIONS,
    PocketsphinxRecognizer,
    is_pocketsphinx_installed,
)


@pytest.mark.skipif(not is_pocketsphinx_installed(), reason="pocketsphinx is not installed")
class TestPocketsphinxStandIn:
    @pytest.fixture
    def speech_engines(self, speech_engines):
        voice_input = replace(speech_engines.voice_input, recognizer=PocketsphinxRecognizer())
        return replace(speech_engines, voice_input=voice_input)

    @pytest.mark.parametrize("language", Language)
    def test_listed_question_is_recognized_and_answered(self, caller, call, language):
        question = QUESTIONS[language][0]

        answer = caller.speak_question(question, language)

        assert caller.list_payloads("caption", role="user")[-1]["text"] == question
        assert (answer["language"], answer["intent"]) == (language, "irrigation")

    @pytest.mark.parametrize(
        ("text", "language"),
        [
            ("What is the price of mustard?", Language.ENGLISH),
            ("धान में कीड़ा लगा है", Language.HINDI),
            ("மஞ்சள் விலை என்ன", Language.TAMIL),
        ],
    )
    def test_other_speech_is_not_understood(self, caller, call, text, language):
        speech = synthesize_farmer_speech(text, language)

        caller.send_audio(build_silence(0.6), speech, build_silence(1))

        assert caller.wait_for_event("audio:out")["text"] == "I did not catch that."


class TestWithoutVoiceInput:
    @pytest.fixture
    def speech_engines(self, speech_engines):
        return replace(speech_engines, voice_input=None)

    def test_call_is_a_text_chat_with_spoken_replies(self, caller, call):
        answer = caller.type_question("When should I sow wheat?")

        assert not call["isVoiceInputEnabled"]
        assert caller.receive_reply_audio(answer).any()

    def test_audio_is_refused(self, caller, call):
        caller.send_event("audio:chunk", bytes(3_200))

        assert caller.wait_for_event("call:error")["code"] == "voice_input_disabled"


def test_answer_is_captioned_when_espeak_is_missing(caller, call, monkeypatch):
    monkeypatch.setenv("PATH", "")

    assert caller.type_question("When should I sow wheat?")["intent"] == "sowing_date"
    assert caller.wait_for_event("call:error")["code"] == "synthesis_failed"
    assert caller.wait_for_event("state")["state"] == "listening"
