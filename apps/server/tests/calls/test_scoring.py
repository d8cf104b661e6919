import pytest

from neerbhoomi.providers.speech.pcm import encode_wav
from neerbhoomi_dev.callers import build_silence


@pytest.fixture
def run_score(app, tmp_path):
    return lambda: app.test_cli_runner().invoke(args=["speech", "score", str(tmp_path)])


def write_recording(wav_path, transcript):
    wav_path.parent.mkdir(exist_ok=True)
    wav_path.write_bytes(encode_wav(build_silence(2)))
    wav_path.with_suffix(".txt").write_text(transcript, "utf-8")


def test_word_error_rate_ignores_case_punctuation_and_number_format(
    run_score, tmp_path, whisper_server
):
    write_recording(tmp_path / "en/first.wav", "I watered for three hours")
    whisper_server.set_transcript("i waited for 3 hours.")

    assert "word error rate 20.0%, language identified 100.0%" in run_score().output


def test_uncertain_language_does_not_count_as_identified(run_score, tmp_path, whisper_server):
    write_recording(tmp_path / "hi/first.wav", "पानी")
    whisper_server.set_transcript("पानी", "hi", {"hi": 0.5, "en": 0.5})

    assert "language identified 0.0%" in run_score().output


def test_unusable_recording_is_named(run_score, tmp_path):
    write_recording(tmp_path / "ta/first.wav", "மழை")
    (tmp_path / "ta/first.wav").write_bytes(b"ID3")

    result = run_score()

    assert result.exit_code == 1
    assert "first.wav: the content is not a PCM WAV file" in result.output
