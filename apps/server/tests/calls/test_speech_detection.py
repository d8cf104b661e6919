import numpy as np
import pytest
from scipy import signal

from neerbhoomi.calls.echo import is_echo_audio, is_echo_transcript
from neerbhoomi.calls.payloads import CallCaption
from neerbhoomi.calls.turn_detector import MAX_UTTERANCE_FRAME_COUNT, SpeechEvent, TurnDetector
from neerbhoomi.localization import Language
from neerbhoomi.providers.speech.espeak import EspeakSynthesizer
from neerbhoomi.providers.speech.pcm import SAMPLE_RATE_HZ
from neerbhoomi_dev.callers import synthesize_farmer_speech

WINDOW_LENGTH = 4_096
REPLY = CallCaption(
    role="assistant",
    language="en",
    text="Water today with 42 millimetres. Which field: Canal plot or Well side?",
    suggestions=["Canal plot", "Well side"],
)


def list_events(probabilities):
    detector = TurnDetector(is_echo=lambda window: False)
    events = [detector.process_frame(np.zeros(512), probability) for probability in probabilities]
    return [event for event in events if event]


def test_click_starts_no_turn():
    assert list_events([0.9] * 3 + [0] * 30) == []


def test_click_in_the_pause_does_not_keep_the_turn_open():
    events = list_events([0.9] * 10 + [0] * 10 + [0.9] * 2 + [0] * 10)

    assert events == [SpeechEvent.STARTED, SpeechEvent.PAUSED, SpeechEvent.ENDED]


def test_endless_speech_is_cut_into_turns():
    events = list_events([0.9] * (MAX_UTTERANCE_FRAME_COUNT + 10))

    assert events == [*SpeechEvent, SpeechEvent.STARTED]


def test_speech_that_shares_only_a_sibilant_with_the_reply_is_not_echo():
    played_audio = EspeakSynthesizer().synthesize_speech("A short shower.", Language.ENGLISH)
    speech = synthesize_farmer_speech("Should I water today?", Language.ENGLISH)

    assert not is_echo_audio(speech[:WINDOW_LENGTH], played_audio)


def test_reply_from_a_loudspeaker_without_bass_is_echo():
    played_audio = EspeakSynthesizer().synthesize_speech(REPLY.text, Language.ENGLISH)
    high_pass = signal.butter(2, 600, "highpass", fs=SAMPLE_RATE_HZ, output="sos")
    echo = signal.sosfilt(high_pass, played_audio)

    windows = echo[: len(echo) - len(echo) % WINDOW_LENGTH].reshape(-1, WINDOW_LENGTH)

    assert all(is_echo_audio(window, played_audio) for window in windows)


@pytest.mark.parametrize("transcript", ["water today with", "Forty-two millimeters."])
def test_part_of_the_reply_is_echo(transcript):
    assert is_echo_transcript(transcript, REPLY)


@pytest.mark.parametrize("transcript", ["Canal plot.", "Should I water today?", "why", ""])
def test_offered_choice_or_new_question_is_not_echo(transcript):
    assert not is_echo_transcript(transcript, REPLY)
