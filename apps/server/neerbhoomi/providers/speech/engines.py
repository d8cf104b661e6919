"""What a call needs from the speech engines. Their failures are ProviderErrors."""

from collections.abc import Hashable
from dataclasses import dataclass
from typing import Protocol

from neerbhoomi.localization import Language
from neerbhoomi.providers.speech.pcm import Samples
from neerbhoomi.providers.speech.silero import SileroModel


@dataclass(frozen=True)
class Transcript:
    # Empty when no words were recognized.
    text: str
    language: Language


class SpeechRecognizer(Protocol):
    def recognize_speech(self, samples: Samples, previous_language: Language) -> Transcript:
        """Return the words in samples, in previous_language unless another one is evident."""


class SpeechSynthesizer(Hashable, Protocol):
    def synthesize_speech(self, text: str, language: Language) -> Samples: ...


@dataclass(frozen=True)
class VoiceInput:
    vad_model: SileroModel
    recognizer: SpeechRecognizer


@dataclass(frozen=True)
class SpeechEngines:
    synthesizer: SpeechSynthesizer
    # None makes every call a text chat with spoken replies.
    voice_input: VoiceInput | None
