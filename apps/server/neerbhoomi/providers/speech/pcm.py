"""Call audio: mono, 16 kHz, signed 16-bit little-endian PCM."""

import io
import math
import wave

import numpy as np
from numpy.typing import NDArray
from scipy import fft

SAMPLE_RATE_HZ = 16_000
BYTES_PER_SAMPLE = 2
BYTES_PER_SECOND = SAMPLE_RATE_HZ * BYTES_PER_SAMPLE
FULL_SCALE = 32_768
# Padding to a multiple of this keeps the FFT's length free of large prime factors.
FFT_BLOCK_FACTOR = 32

# Values from -1 to 1.
type Samples = NDArray[np.float32]


def decode_pcm(pcm: bytes) -> Samples:
    return np.frombuffer(pcm, "<i2").astype(np.float32) / np.float32(FULL_SCALE)


def encode_pcm(samples: Samples) -> bytes:
    return np.clip(samples * FULL_SCALE, -FULL_SCALE, FULL_SCALE - 1).astype("<i2").tobytes()


def resample_audio(samples: Samples, source_rate_hz: int) -> Samples:
    """Return samples at SAMPLE_RATE_HZ."""
    block_rate_hz = math.gcd(source_rate_hz, SAMPLE_RATE_HZ) / FFT_BLOCK_FACTOR
    duration_seconds = len(samples) / source_rate_hz
    padded_seconds = (math.floor(duration_seconds * block_rate_hz) + 1) / block_rate_hz
    spectrum = fft.rfft(samples, round(padded_seconds * source_rate_hz), norm="forward")
    resampled: Samples = fft.irfft(spectrum, round(padded_seconds * SAMPLE_RATE_HZ), norm="forward")
    return resampled[: round(duration_seconds * SAMPLE_RATE_HZ)]


def encode_wav(samples: Samples) -> bytes:
    content = io.BytesIO()
    with wave.open(content, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(BYTES_PER_SAMPLE)
        writer.setframerate(SAMPLE_RATE_HZ)
        writer.writeframes(encode_pcm(samples))
    return content.getvalue()


def decode_wav(content: bytes) -> Samples:
    """Return a mono 16-bit WAV file's samples at SAMPLE_RATE_HZ, or raise ValueError."""
    try:
        with wave.open(io.BytesIO(content)) as reader:
            if (reader.getnchannels(), reader.getsampwidth()) != (1, BYTES_PER_SAMPLE):
                raise ValueError("the WAV file is not mono 16-bit PCM")
            samples = decode_pcm(reader.readframes(reader.getnframes()))
            return resample_audio(samples, reader.getframerate())
    except (wave.Error, EOFError) as error:
        raise ValueError("the content is not a PCM WAV file") from error
