from urllib.parse import parse_qs

import numpy as np
import pytest
import requests
import responses

from neerbhoomi.infrastructure.settings import SettingsError
from neerbhoomi.localization import Language
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.speech import create_speech_engines
from neerbhoomi.providers.speech.coqui import CoquiSynthesizer
from neerbhoomi.providers.speech.engines import Transcript
from neerbhoomi.providers.speech.espeak import EspeakSynthesizer
from neerbhoomi.providers.speech.pcm import SAMPLE_RATE_HZ, encode_wav, resample_audio
from neerbhoomi.providers.speech.silero import FRAME_SAMPLE_COUNT, SileroStream
from neerbhoomi.providers.speech.whisper import VOCABULARY_PROMPTS, WhisperClient
from neerbhoomi_dev.callers import build_silence, synthesize_farmer_speech

COQUI_URL = "http://tts.test"


def build_tone(frequency_hz, sample_rate_hz):
    times = np.arange(sample_rate_hz) / sample_rate_hz
    return (0.5 * np.sin(2 * np.pi * frequency_hz * times)).astype(np.float32)


def recognize_speech(whisper_server, seconds=2):
    client = WhisperClient(whisper_server.url)
    return client.recognize_speech(build_silence(seconds), previous_language=Language.TAMIL)


@pytest.fixture
def coqui():
    return CoquiSynthesizer({Language.HINDI: COQUI_URL}, fallback=EspeakSynthesizer())


def test_resampling_keeps_pitch_and_level():
    resampled = resample_audio(build_tone(440, 22_050), 22_050)

    expected = build_tone(440, SAMPLE_RATE_HZ)
    np.testing.assert_allclose(resampled[50:-50], expected[50:-50], atol=0.001)


def test_resampling_removes_frequencies_above_8_khz():
    assert resample_audio(build_tone(10_000, 48_000), 48_000).std() < 0.01


def test_stream_has_the_same_probabilities_alone_and_in_a_batch(vad_model):
    speech = synthesize_farmer_speech("Should I water today?", Language.ENGLISH)
    frames = speech[: 20 * FRAME_SAMPLE_COUNT].reshape(20, -1)
    alone, batched = SileroStream(), SileroStream()

    expected = vad_model.compute_probabilities({alone: frames})[alone]
    actual = vad_model.compute_probabilities({SileroStream(): frames[9:14], batched: frames})[
        batched
    ]

    assert actual == pytest.approx(expected, abs=0.001)


def count_encoder_passes(form):
    """As the timings of whisper-server 1.8.3 count them."""
    is_decoded = not 0 < int(form.get("duration", 0)) < 100
    has_probabilities = form.get("no_language_probabilities") != "true"
    return (form["language"] == "auto") + is_decoded + has_probabilities


def test_change_of_language_takes_two_encoder_passes(whisper_server):
    whisper_server.set_transcript("पानी कब दूँ?", "hi")

    recognize_speech(whisper_server)

    assert sum(map(count_encoder_passes, whisper_server.requests)) == 2


def test_speech_identified_as_urdu_is_decoded_with_hindi_vocabulary(whisper_server):
    whisper_server.set_transcript("पानी", "ur", {"ur": 0.5, "hi": 0.3, "en": 0.1})

    recognize_speech(whisper_server)

    form = whisper_server.requests[-1]
    assert (form["language"], form["prompt"]) == ("hi", VOCABULARY_PROMPTS[Language.HINDI])


def test_repeated_prompt_is_no_speech(whisper_server):
    whisper_server.set_transcript(VOCABULARY_PROMPTS[Language.ENGLISH])

    assert recognize_speech(whisper_server).text == ""


def test_invalid_probability_keeps_the_transcript(whisper_server):
    whisper_server.set_transcript("पानी कब दूँ?", "hi", {"hi": 0.9, "en": None})

    assert recognize_speech(whisper_server) == Transcript("पानी कब दूँ?", Language.HINDI)


def test_truncated_character_keeps_the_transcript(whisper_server):
    whisper_server.reply = b'{"text": "urea\xe0\xae"}'

    assert recognize_speech(whisper_server).text == "urea"


def test_uncertain_language_keeps_the_previous_one(whisper_server):
    whisper_server.set_transcript("urea", "en", {"en": 0.6, "ta": 0.4})

    assert recognize_speech(whisper_server).language == Language.TAMIL


@pytest.mark.parametrize(("seconds", "expected"), [(1, Language.TAMIL), (2, Language.ENGLISH)])
def test_short_utterance_needs_more_certainty_to_change_language(whisper_server, seconds, expected):
    whisper_server.set_transcript("OK", "en", {"en": 0.85, "ta": 0.15})

    assert recognize_speech(whisper_server, seconds).language == expected


@pytest.mark.parametrize("reply", [("busy", 503), "<html>", {"error": "failed to process audio"}])
def test_unusable_whisper_reply_is_a_provider_error(whisper_server, reply):
    whisper_server.reply = reply

    with pytest.raises(ProviderError):
        recognize_speech(whisper_server)


@responses.activate
@pytest.mark.parametrize(
    "reply", [{"body": requests.Timeout()}, {"body": requests.ConnectionError()}, {"status": 429}]
)
def test_unavailable_whisper_server_is_a_provider_error(whisper_server, reply):
    responses.post(f"{whisper_server.url}/inference", **reply)

    with pytest.raises(ProviderError):
        recognize_speech(whisper_server)


@responses.activate
def test_coqui_server_speaks_its_language(coqui):
    tone = build_tone(440, SAMPLE_RATE_HZ)
    responses.post(f"{COQUI_URL}/api/tts", body=encode_wav(tone))

    samples = coqui.synthesize_speech("पानी दें।", Language.HINDI)

    np.testing.assert_allclose(samples, tone, atol=0.001)
    assert parse_qs(responses.calls[0].request.body) == {
        "text": ["पानी दें."],
        "speaker_id": ["female"],
    }


@responses.activate
@pytest.mark.parametrize(
    "reply", [{"body": requests.Timeout()}, {"status": 500}, {"body": "noise"}]
)
def test_espeak_replaces_a_failed_coqui_server(coqui, reply):
    responses.post(f"{COQUI_URL}/api/tts", **reply)

    assert coqui.synthesize_speech("पानी दें।", Language.HINDI).any()


@responses.activate
@pytest.mark.parametrize(
    ("reply", "elapsed_seconds", "expected_request_count"),
    [
        pytest.param({"body": requests.Timeout()}, 59, 1, id="open after a timeout"),
        pytest.param({"body": requests.Timeout()}, 60, 2, id="closed after a minute"),
        pytest.param({"status": 500}, 0, 2, id="closed after a refused sentence"),
    ],
)
def test_coqui_circuit_breaker(
    coqui, stopped_clock, reply, elapsed_seconds, expected_request_count
):
    responses.post(f"{COQUI_URL}/api/tts", **reply)
    coqui.synthesize_speech("पानी दें।", Language.HINDI)
    stopped_clock.shift(elapsed_seconds)

    coqui.synthesize_speech("पानी दें।", Language.HINDI)

    assert len(responses.calls) == expected_request_count


def test_espeak_speaks_text_that_looks_like_an_option():
    assert EspeakSynthesizer().synthesize_speech("--version", Language.ENGLISH).any()


def test_missing_vad_model_is_refused_at_start(settings, tmp_path):
    settings.vad_model_path = tmp_path / "absent.onnx"

    with pytest.raises(SettingsError, match="VAD_MODEL_PATH"):
        create_speech_engines(settings)
