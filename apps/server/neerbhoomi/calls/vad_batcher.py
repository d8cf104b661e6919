"""Runs the VAD for concurrent calls together. A batch of eight costs as much as three alone."""

import time
from functools import cache

import gevent

from neerbhoomi.providers.speech.pcm import Samples
from neerbhoomi.providers.speech.silero import SileroModel, SileroStream

# Shorter than a chunk, so a call that is alone in its process never waits.
MIN_BATCH_INTERVAL_SECONDS = 0.025


class VadBatcher:
    def __init__(self, model: SileroModel) -> None:
        self._model = model
        self._frames_by_stream: dict[SileroStream, Samples] = {}
        self._batch: gevent.Greenlet | None = None
        self._next_batch_time = 0.0

    def compute_probabilities(self, stream: SileroStream, frames: Samples) -> list[float]:
        """Wait for the next batch, and return the probability of speech in each of frames."""
        self._frames_by_stream[stream] = frames
        if self._batch is None or self._batch.dead:
            self._batch = gevent.spawn(self._run_batch)
        return list(self._batch.get()[stream])

    def _run_batch(self) -> dict[SileroStream, list[float]]:
        gevent.sleep(max(self._next_batch_time - time.monotonic(), 0))
        self._next_batch_time = time.monotonic() + MIN_BATCH_INTERVAL_SECONDS
        frames_by_stream, self._frames_by_stream = self._frames_by_stream, {}
        return self._model.compute_probabilities(frames_by_stream)


@cache
def get_vad_batcher(model: SileroModel) -> VadBatcher:
    return VadBatcher(model)
