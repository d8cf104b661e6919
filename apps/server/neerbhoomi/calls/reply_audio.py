"""The encoding of a reply's sentences for the phone."""

import tempfile
from functools import cache

import numpy as np
import soundfile
from gevent.threadpool import ThreadPool

from neerbhoomi.calls.payloads import LEVEL_INTERVAL_MS, AudioFormat
from neerbhoomi.providers.speech.pcm import FULL_SCALE, SAMPLE_RATE_HZ, Samples, encode_pcm

# At 16 kHz, libsndfile maps this level to 24 kbit/s. PCM takes 256 kbit/s.
MP3_COMPRESSION_LEVEL = 0.88
LEVEL_SAMPLE_COUNT = SAMPLE_RATE_HZ * LEVEL_INTERVAL_MS // 1_000


@cache
def get_encoder_pool() -> ThreadPool:
    """One thread: soundfile holds a gevent-patched lock, on which a second thread can hang."""
    return ThreadPool(1)


def encode_mp3(samples: Samples) -> bytes:
    # With a buffer in memory, each frame would wait for the GIL in a Python callback.
    with tempfile.TemporaryFile() as output:
        soundfile.write(
            output.fileno(),
            samples,
            SAMPLE_RATE_HZ,
            format="MP3",
            bitrate_mode="CONSTANT",
            compression_level=MP3_COMPRESSION_LEVEL,
            closefd=False,
        )
        output.seek(0)
        return output.read()


def encode_sentence(samples: Samples, audio_format: AudioFormat) -> bytes:
    if audio_format is AudioFormat.PCM:
        return encode_pcm(samples)
    # About 5 ms for each second of audio, during which other calls must go on.
    return bytes(get_encoder_pool().apply(encode_mp3, (samples,)))


def measure_levels_db(samples: Samples) -> list[int]:
    """Return the RMS level of each LEVEL_INTERVAL_MS of samples, in dBFS."""
    padded = np.pad(samples, (0, -len(samples) % LEVEL_SAMPLE_COUNT))
    powers = np.square(padded).reshape(-1, LEVEL_SAMPLE_COUNT).mean(axis=1)
    return [round(level_db) for level_db in 10 * np.log10(powers + FULL_SCALE**-2)]
