"""Runs the VAD for concurrent calls together. A batch of eight costs as much as three alone."""

from functools import cache

import gevent

from neerbhoomi.providers.speech.pcm import Samples
from neerbhoomi.providers.speech.silero import SileroModel, SileroStream

BATCH_DELAY_SECONDS = 0.008


class VadBatcher:
    def __init__(self, model: SileroModel) -> None:
        self._model = model
        self._frames_by_stream: dict[SileroStream, Samples] = {}
        self._batch: gevent.Greenlet | None = None

    def compute_probabilities(self, stream: SileroStream, frames: Samples) -> list[float]:
        """Wait for the next batch, and return the probability of speech in each of frames."""
        self._frames_by_stream[stream] = frames
        if self._batch is None or self._batch.dead:
            self._batch = gevent.spawn(self._run_batch)
        return list(self._batch.get()[stream])

    def _run_batch(self) -> dict[SileroStream, list[float]]:
        gevent.sleep(BATCH_DELAY_SECONDS)
        frames_by_stream, self._frames_by_stream = self._frames_by_stream, {}
        return self._model.compute_probabilities(frames_by_stream)


@cache
def get_vad_batcher(model: SileroModel) -> VadBatcher:
    return VadBatcher(model)
