"""Scores of a speech recognizer on recordings with known transcripts."""

import re
import time
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from rapidfuzz.distance import Levenshtein

from neerbhoomi.calls.spoken_text import convert_to_spoken_text
from neerbhoomi.conversations.words import WORD_CHARACTER, normalize_text
from neerbhoomi.localization import Language
from neerbhoomi.providers.speech.engines import SpeechRecognizer
from neerbhoomi.providers.speech.pcm import Samples, decode_wav


@dataclass(frozen=True)
class Recording:
    samples: Samples
    expected_words: list[str]


@dataclass(frozen=True)
class RecognitionScore:
    word_error_rate: float
    language_accuracy: float
    latency_p50_ms: float
    latency_p95_ms: float


def split_spoken_words(text: str, language: Language) -> list[str]:
    """Return the words of text so that "42 mm" equals "forty-two millimetres"."""
    return re.findall(f"{WORD_CHARACTER}+", normalize_text(convert_to_spoken_text(text, language)))


def load_recording(wav_path: Path, language: Language) -> Recording:
    """Read wav_path and the .txt file beside it, or raise OSError or ValueError."""
    words = split_spoken_words(wav_path.with_suffix(".txt").read_text("utf-8-sig"), language)
    if not words:
        raise ValueError("its transcript is empty")
    return Recording(decode_wav(wav_path.read_bytes()), words)


def score_recordings(
    recognizer: SpeechRecognizer, recordings: list[Recording], language: Language
) -> RecognitionScore:
    # Starting from another language counts only a language that was identified as correct.
    previous_language = Language.HINDI if language == Language.ENGLISH else Language.ENGLISH
    error_count = identified_count = 0
    latencies_ms = []
    for recording in recordings:
        started_at = time.perf_counter()
        transcript = recognizer.recognize_speech(recording.samples, previous_language)
        latencies_ms.append((time.perf_counter() - started_at) * 1_000)
        words = split_spoken_words(transcript.text, language)
        error_count += Levenshtein.distance(recording.expected_words, words)
        identified_count += transcript.language == language
    return RecognitionScore(
        word_error_rate=error_count / sum(len(item.expected_words) for item in recordings),
        language_accuracy=identified_count / len(recordings),
        latency_p50_ms=float(np.percentile(latencies_ms, 50)),
        latency_p95_ms=float(np.percentile(latencies_ms, 95)),
    )
