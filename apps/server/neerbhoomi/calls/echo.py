"""Recognition of the assistant's own voice, where the phone's echo canceller lets it through."""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from rapidfuzz import fuzz

from neerbhoomi.calls.payloads import CallCaption
from neerbhoomi.calls.spoken_text import convert_to_spoken_text
from neerbhoomi.conversations.words import split_normalized_words
from neerbhoomi.providers.speech.pcm import Samples

# -40 dBFS: above a canceller's residue, and below a voice at arm's length.
MIN_BARGE_IN_RMS = 0.01
MIN_ECHO_CORRELATION = 0.5
MIN_ECHO_TEXT_SIMILARITY = 85
# Keeps rounding errors in silent audio from looking like a match.
MIN_WINDOW_ENERGY = 1e-4
FFT_LENGTH = 16_384


def compute_max_correlation(window: Samples, reference: Samples) -> float:
    """Return the largest normalized cross-correlation of window with any part of reference."""
    # Short overlapping blocks are transformed several times faster than one long signal.
    step = FFT_LENGTH - len(window)
    blocks = sliding_window_view(np.pad(reference, (len(window), FFT_LENGTH)), FFT_LENGTH)[::step]
    spectra = np.fft.rfft(blocks) * np.fft.rfft(window, FFT_LENGTH).conj()
    products = np.fft.irfft(spectra)[:, 1 : step + 1]
    cumulative_energy = np.cumsum(np.square(blocks), axis=1, dtype=np.float64)
    energies = cumulative_energy[:, len(window) :] - cumulative_energy[:, :step]
    squared = np.square(products) / (energies + MIN_WINDOW_ENERGY)
    return float(np.sqrt(squared.max() / (np.square(window).sum() + MIN_WINDOW_ENERGY)))


def is_echo_audio(window: Samples, played_audio: Samples) -> bool:
    """Return whether the microphone's window is too faint for a voice, or repeats played_audio."""
    if np.sqrt(np.square(window).mean()) < MIN_BARGE_IN_RMS:
        return True
    # Differencing weakens the lowest harmonics, in which any two vowels of one pitch correlate.
    correlation = compute_max_correlation(np.diff(window, 2), np.diff(played_audio, 2))
    return correlation >= MIN_ECHO_CORRELATION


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
