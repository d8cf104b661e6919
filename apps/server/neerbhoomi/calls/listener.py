"""The farmer's voice: from chunks of PCM to utterances."""

from collections.abc import Iterator

import gevent
from gevent.event import AsyncResult

from neerbhoomi.calls.payloads import CallCaption
from neerbhoomi.calls.speaker import Speaker
from neerbhoomi.calls.turn_detector import SpeechEvent, TurnDetector
from neerbhoomi.calls.vad_batcher import get_vad_batcher
from neerbhoomi.infrastructure.errors import InvalidInputError, RateLimitError
from neerbhoomi.infrastructure.token_bucket import TokenBucket
from neerbhoomi.localization import Language
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.speech.engines import SpeechRecognizer, Transcript, VoiceInput
from neerbhoomi.providers.speech.pcm import BYTES_PER_SAMPLE, BYTES_PER_SECOND, Samples, decode_pcm
from neerbhoomi.providers.speech.silero import FRAME_SAMPLE_COUNT, SileroStream

FRAME_BYTES = FRAME_SAMPLE_COUNT * BYTES_PER_SAMPLE
MAX_CHUNK_BYTES = BYTES_PER_SECOND
# A phone sends its backlog at once after the network has stalled.
MAX_AUDIO_BURST_SECONDS = 60
MAX_AUDIO_SPEED = 1.25


class Utterance:
    """Speech up to a pause. Its recognition starts before it is known whether the turn is over."""

    def __init__(
        self,
        recognizer: SpeechRecognizer,
        samples: Samples,
        language: Language,
        overlapped_reply: CallCaption | None,
    ) -> None:
        self.overlapped_reply = overlapped_reply
        self._is_turn_ended = AsyncResult()
        self._recognition = gevent.spawn(self._recognize_speech, recognizer, samples, language)

    @property
    def is_paused(self) -> bool:
        return not self._is_turn_ended.ready()

    def end_turn(self) -> None:
        if self.is_paused:
            self._is_turn_ended.set(True)

    def cancel_turn(self) -> None:
        if self.is_paused:
            self._is_turn_ended.set(False)
            self._recognition.kill(block=False)

    def wait_for_turn_end(self) -> bool:
        """Return True when the turn has ended, and False when speech has resumed."""
        return bool(self._is_turn_ended.get())

    def wait_for_transcript(self) -> Transcript | None:
        """Return None when speech has resumed: a longer utterance replaces this one."""
        result: Transcript | ProviderError = self._recognition.get()
        if not self.is_paused and not self.wait_for_turn_end():
            return None
        if isinstance(result, ProviderError):
            raise result
        return result

    @staticmethod
    def _recognize_speech(
        recognizer: SpeechRecognizer, samples: Samples, language: Language
    ) -> Transcript | ProviderError:
        try:
            return recognizer.recognize_speech(samples, language)
        except ProviderError as error:
            # An error that ends a greenlet is logged as unexpected.
            return error


class Listener:
    def __init__(self, voice_input: VoiceInput, speaker: Speaker) -> None:
        self._recognizer = voice_input.recognizer
        self._speaker = speaker
        self._vad = get_vad_batcher(voice_input.vad_model)
        self._vad_stream = SileroStream()
        self._detector = TurnDetector(speaker.is_echo)
        self._audio_limit = TokenBucket(MAX_AUDIO_BURST_SECONDS, MAX_AUDIO_SPEED)
        self._partial_frame = b""
        self._utterance: Utterance | None = None
        self._overlapped_reply: CallCaption | None = None

    def process_chunk(self, chunk: object, language: Language) -> Iterator[SpeechEvent | Utterance]:
        """Yield SpeechEvent.STARTED at each onset in chunk, and an Utterance at each pause."""
        frames = self._split_frames(chunk)
        probabilities = self._vad.compute_probabilities(self._vad_stream, frames)
        for frame, probability in zip(frames, probabilities, strict=True):
            self._speaker.advance_time(len(frame))
            match self._detector.process_frame(frame, probability):
                case SpeechEvent.STARTED:
                    if self._utterance and self._utterance.is_paused:
                        self._utterance.cancel_turn()
                    else:
                        self._overlapped_reply = self._speaker.audible_reply
                    yield SpeechEvent.STARTED
                case SpeechEvent.PAUSED:
                    samples = self._detector.get_utterance()
                    self._utterance = Utterance(
                        self._recognizer, samples, language, self._overlapped_reply
                    )
                    yield self._utterance
                case SpeechEvent.ENDED if self._utterance:
                    self._utterance.end_turn()

    def end_turn(self) -> None:
        """End a paused turn now, and forget speech that has not paused."""
        if self._utterance:
            self._utterance.end_turn()
        self._detector = TurnDetector(self._speaker.is_echo)

    def _split_frames(self, chunk: object) -> Samples:
        if (
            not isinstance(chunk, bytes)
            or len(chunk) > MAX_CHUNK_BYTES
            or len(chunk) % BYTES_PER_SAMPLE
        ):
            raise InvalidInputError(
                "invalid_audio",
                f"audio:chunk must be 16-bit PCM of at most {MAX_CHUNK_BYTES} bytes",
            )
        if not self._audio_limit.consume_tokens(len(chunk) / BYTES_PER_SECOND):
            raise RateLimitError(
                "audio_too_fast", f"audio is limited to {MAX_AUDIO_SPEED} times real time", 1
            )
        pcm = self._partial_frame + chunk
        whole_length = len(pcm) - len(pcm) % FRAME_BYTES
        self._partial_frame = pcm[whole_length:]
        return decode_pcm(pcm[:whole_length]).reshape(-1, FRAME_SAMPLE_COUNT)
