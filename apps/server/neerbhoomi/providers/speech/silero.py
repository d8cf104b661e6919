"""Voice activity detection (VAD) with Silero's ONNX model."""

from functools import cached_property
from pathlib import Path
from typing import TYPE_CHECKING

import numpy as np

from neerbhoomi.providers.speech.pcm import SAMPLE_RATE_HZ, Samples
from neerbhoomi.settings import SettingsError

if TYPE_CHECKING:
    from onnxruntime import InferenceSession

FRAME_SAMPLE_COUNT = 512
CONTEXT_SAMPLE_COUNT = 64
STATE_SHAPE = (2, 1, 128)
SAMPLE_RATE_INPUT = np.array(SAMPLE_RATE_HZ, np.int64)


class SileroModel:
    def __init__(self, model_path: Path) -> None:
        if not model_path.is_file():
            raise SettingsError(f"VAD_MODEL_PATH {model_path} is not a file")
        self._model_path = model_path

    @cached_property
    def session(self) -> "InferenceSession":
        # Imported here, since workers and commands create the application but take no calls.
        import onnxruntime

        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = options.inter_op_num_threads = 1
        return onnxruntime.InferenceSession(self._model_path, options)


class SileroStream:
    """The model's recurrent state for one stream of audio."""

    def __init__(self, model: SileroModel) -> None:
        self._model = model
        self._context: Samples = np.zeros(CONTEXT_SAMPLE_COUNT, np.float32)
        self._state = np.zeros(STATE_SHAPE, np.float32)

    def compute_speech_probability(self, frame: Samples) -> float:
        """Return the probability that the stream's next FRAME_SAMPLE_COUNT samples are speech."""
        model_input = np.concatenate([self._context, frame])[np.newaxis]
        probability, self._state = self._model.session.run(
            None, {"input": model_input, "state": self._state, "sr": SAMPLE_RATE_INPUT}
        )
        self._context = frame[-CONTEXT_SAMPLE_COUNT:]
        return float(probability.item())
