"""Recognition of the assistant's own voice, where the phone's echo canceller lets it through."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from rapidfuzz import fuzz
from scipy import fft

from neerbhoomi.calls.payloads import CallCaption
from neerbhoomi.calls.spoken_text import convert_to_spoken_text
from neerbhoomi.conversations.words import split_normalized_words
from neerbhoomi.providers.speech.pcm import Samples
from neerbhoomi.providers.speech.silero import FRAME_SAMPLE_COUNT

# -40 dBFS: above a canceller's residue, and below a voice at arm's length.
MIN_BARGE_IN_RMS = 0.01
MIN_ECHO_CORRELATION = 0.45
MIN_ECHO_FRAME_CORRELATION = 0.3
MIN_ECHO_TEXT_SIMILARITY = 85
# Keeps rounding errors in silent audio from looking like a match.
MIN_WINDOW_ENERGY = 1e-4
FFT_LENGTH = 16_384


def apply_pre_emphasis(samples: Samples) -> Samples:
    """Weaken the lowest harmonics, in which any two vowels of one pitch correlate."""
    return np.pad(np.diff(samples, 2), 1)


def find_best_match(window: Samples, reference: Samples) -> Samples:
    """Return the part of reference that correlates most with window, in either polarity."""
    # Short overlapping blocks are transformed several times faster than one long signal.
    step = FFT_LENGTH - len(window)
    padded = np.pad(reference, (len(window), FFT_LENGTH))
    blocks = sliding_window_view(padded, FFT_LENGTH)[::step]
    products = fft.irfft(fft.rfft(blocks) * fft.rfft(window, FFT_LENGTH).conj())[:, 1 : step + 1]
    cumulative_energy = np.cumsum(np.square(blocks), axis=1, dtype=np.float64)
    energies = cumulative_energy[:, len(window) :] - cumulative_energy[:, :step]
    start = 1 + np.argmax(np.square(products) / (energies + MIN_WINDOW_ENERGY))
    return padded[start : start + len(window)]


def compute_correlations(first: Samples, second: Samples, segment_length: int) -> Samples:
    """Return the normalized correlation of first and second in each segment."""
    first, second = first.reshape(-1, segment_length), second.reshape(-1, segment_length)
    energies = [np.square(segments).sum(axis=1) + MIN_WINDOW_ENERGY for segments in (first, second)]
    correlations = (first * second).sum(axis=1) / np.sqrt(energies[0] * energies[1])
    return np.asarray(correlations, np.float32)


def is_echo_audio(window: Samples, played_audio: Samples) -> bool:
    """Return whether window, in whole frames, is too faint for a voice or repeats played_audio."""
    frame_powers = np.square(window).reshape(-1, FRAME_SAMPLE_COUNT).mean(axis=1)
    if np.sqrt(frame_powers.mean()) < MIN_BARGE_IN_RMS:
        return True
    window = apply_pre_emphasis(window)
    match = find_best_match(window, apply_pre_emphasis(played_audio))
    if abs(compute_correlations(window, match, len(window)).item()) < MIN_ECHO_CORRELATION:
        return False
    # After the emphasis, one matching "s" outweighs the rest. An echo's vowels match as well.
    frame_correlations = compute_correlations(window, match, FRAME_SAMPLE_COUNT)
    mean_correlation = float(np.average(frame_correlations, weights=frame_powers))
    return abs(mean_correlation) >= MIN_ECHO_FRAME_CORRELATION


def is_part_of_text(phrase: str, text: str) -> bool:
    phrase, text = (f" {' '.join(split_normalized_words(part))} " for part in (phrase, text))
    return len(phrase) <= len(text) and fuzz.partial_ratio(phrase, text) >= MIN_ECHO_TEXT_SIMILARITY


def is_echo_transcript(transcript: str, reply: CallCaption) -> bool:
    """Return whether transcript repeats a part of reply, other than a choice that it offered."""
    words = split_normalized_words(transcript)
    if not words or words in map(split_normalized_words, reply.suggestions):
        return False
    spoken_text = convert_to_spoken_text(reply.text, reply.language)
    return is_part_of_text(transcript, reply.text) or is_part_of_text(transcript, spoken_text)
