"""Where the farmer's speech starts, pauses and ends. Time is counted in frames of 32 ms."""

from collections.abc import Callable
from enum import Enum, auto

import numpy as np

from neerbhoomi.providers.speech.pcm import Samples

SPEECH_START_PROBABILITY = 0.5
SPEECH_CONTINUE_PROBABILITY = 0.35
# Frames are counted instead of wall time, so that network delay does not move the end of a turn.
ONSET_FRAME_COUNT = 4
# Recognition starts at a pause, so that it runs during the wait for END_FRAME_COUNT.
PAUSE_FRAME_COUNT = 6
END_FRAME_COUNT = 22
PRE_ROLL_FRAME_COUNT = 14
ECHO_WINDOW_FRAME_COUNT = 8
# Whisper's window is 30 seconds.
MAX_UTTERANCE_FRAME_COUNT = 900


class SpeechEvent(Enum):
    # Speech began, or resumed after a pause.
    STARTED = auto()
    PAUSED = auto()
    # The pause has lasted long enough to end the turn.
    ENDED = auto()


class TurnDetector:
    def __init__(self, is_echo: Callable[[Samples], bool]) -> None:
        """is_echo is given the latest audio before an onset counts as speech."""
        self._is_echo = is_echo
        self._last_event = SpeechEvent.ENDED
        self._frames: list[Samples] = []
        self._speech_frame_count = 0
        self._silent_frame_count = 0

    def get_utterance(self) -> Samples:
        """Return the turn's audio so far, including its pauses."""
        return np.concatenate(self._frames)

    def process_frame(self, frame: Samples, speech_probability: float) -> SpeechEvent | None:
        self._frames.append(frame)
        if self._last_event == SpeechEvent.ENDED:
            del self._frames[:-PRE_ROLL_FRAME_COUNT]
        event = self._detect_event(speech_probability)
        self._last_event = event or self._last_event
        return event

    def _detect_event(self, speech_probability: float) -> SpeechEvent | None:
        is_too_long = len(self._frames) >= MAX_UTTERANCE_FRAME_COUNT
        self._silent_frame_count += 1

        if self._last_event == SpeechEvent.STARTED:
            if speech_probability >= SPEECH_CONTINUE_PROBABILITY:
                self._silent_frame_count = 0
            is_paused = self._silent_frame_count >= PAUSE_FRAME_COUNT
            return SpeechEvent.PAUSED if is_paused or is_too_long else None

        if is_too_long:
            return SpeechEvent.ENDED
        if self._detect_onset(speech_probability):
            self._silent_frame_count = 0
            return SpeechEvent.STARTED
        is_ended = (
            self._last_event == SpeechEvent.PAUSED
            and self._silent_frame_count >= END_FRAME_COUNT
            and self._speech_frame_count == 0
        )
        return SpeechEvent.ENDED if is_ended else None

    def _detect_onset(self, speech_probability: float) -> bool:
        is_speech = speech_probability >= (
            SPEECH_CONTINUE_PROBABILITY if self._speech_frame_count else SPEECH_START_PROBABILITY
        )
        self._speech_frame_count = self._speech_frame_count + 1 if is_speech else 0
        if self._speech_frame_count < ONSET_FRAME_COUNT:
            return False
        self._speech_frame_count = 0
        return not self._is_echo(np.concatenate(self._frames[-ECHO_WINDOW_FRAME_COUNT:]))
