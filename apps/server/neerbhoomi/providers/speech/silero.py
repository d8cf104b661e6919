"""Voice activity detection (VAD) with Silero's ONNX model."""

from collections.abc import Mapping
from functools import cached_property
from pathlib import Path
from typing import TYPE_CHECKING

import numpy as np

from neerbhoomi.providers.speech.pcm import SAMPLE_RATE_HZ, Samples

if TYPE_CHECKING:
    from onnxruntime import InferenceSession

FRAME_SAMPLE_COUNT = 512
CONTEXT_SAMPLE_COUNT = 64
STATE_SHAPE = (2, 128)
SAMPLE_RATE_INPUT = np.array(SAMPLE_RATE_HZ, np.int64)


class SileroStream:
    """The model's recurrent state for one stream of audio."""

    def __init__(self) -> None:
        self.context: Samples = np.zeros(CONTEXT_SAMPLE_COUNT, np.float32)
        self.state = np.zeros(STATE_SHAPE, np.float32)


class SileroModel:
    def __init__(self, model_path: Path) -> None:
        self._model_path = model_path

    @cached_property
    def _session(self) -> "InferenceSession":
        # Imported here, since workers and commands create the application but take no calls.
        import onnxruntime

        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = options.inter_op_num_threads = 1
        return onnxruntime.InferenceSession(self._model_path, options)

    def compute_probabilities(
        self, frames_by_stream: Mapping[SileroStream, Samples]
    ) -> dict[SileroStream, list[float]]:
        """Return the probability of speech in each stream's rows of FRAME_SAMPLE_COUNT samples."""
        probabilities: dict[SileroStream, list[float]] = {stream: [] for stream in frames_by_stream}
        for index in range(max(map(len, frames_by_stream.values()))):
            streams = [stream for stream, frames in frames_by_stream.items() if index < len(frames)]
            inputs = np.stack(
                [np.append(stream.context, frames_by_stream[stream][index]) for stream in streams]
            )
            states = np.stack([stream.state for stream in streams], axis=1)
            outputs, states = self._session.run(
                None, {"input": inputs, "state": states, "sr": SAMPLE_RATE_INPUT}
            )
            for row, stream in enumerate(streams):
                stream.context, stream.state = inputs[row, -CONTEXT_SAMPLE_COUNT:], states[:, row]
                probabilities[stream].append(outputs[row].item())
        return probabilities
