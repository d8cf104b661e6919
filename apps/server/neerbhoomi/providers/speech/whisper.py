"""Recognition and language identification by whisper.cpp's whisper-server."""

import re

import requests
from pydantic import BaseModel, ValidationError

from neerbhoomi.infrastructure.counters import ProviderName
from neerbhoomi.localization import Language
from neerbhoomi.providers.errors import ProviderError, count_provider_errors
from neerbhoomi.providers.speech.engines import Transcript
from neerbhoomi.providers.speech.pcm import SAMPLE_RATE_HZ, Samples, encode_wav

TIMEOUT_SECONDS = 15
MIN_LANGUAGE_PROBABILITY = 0.7
# A word or two, such as "OK" or a crop's name, says little about the language.
SHORT_UTTERANCE_SECONDS = 1.5
MIN_SHORT_UTTERANCE_LANGUAGE_PROBABILITY = 0.95
# Spoken Hindi is often identified as Urdu.
WHISPER_CODES = {Language.ENGLISH: ["en"], Language.HINDI: ["hi", "ur"], Language.TAMIL: ["ta"]}
WHISPER_NAMES = {Language.ENGLISH: "english", Language.HINDI: "hindi", Language.TAMIL: "tamil"}
# Annotations such as [BLANK_AUDIO] and (wind blowing), and control characters.
NON_SPEECH_PATTERN = re.compile(r"\[[^\]]*\]|\([^)]*\)|[\x00-\x1f]")


class InferenceReply(BaseModel):
    text: str
    # The name of the language in which text was decoded.
    language: str = ""
    language_probabilities: dict[str, float] = {}


def choose_language(
    probabilities_by_code: dict[str, float], duration_seconds: float, previous_language: Language
) -> Language:
    """Return the supported language that clearly outweighs the others, or previous_language."""
    probabilities = {
        language: sum(probabilities_by_code.get(code, 0) for code in codes)
        for language, codes in WHISPER_CODES.items()
    }
    is_short = duration_seconds < SHORT_UTTERANCE_SECONDS
    min_share = MIN_SHORT_UTTERANCE_LANGUAGE_PROBABILITY if is_short else MIN_LANGUAGE_PROBABILITY
    for language, probability in probabilities.items():
        if probability > min_share * sum(probabilities.values()):
            return language
    return previous_language


class WhisperClient:
    def __init__(self, base_url: str) -> None:
        self._url = f"{base_url.rstrip('/')}/inference"

    def recognize_speech(self, samples: Samples, previous_language: Language) -> Transcript:
        wav = encode_wav(samples)
        reply = self._request_inference(wav, "auto")
        language = choose_language(
            reply.language_probabilities, len(samples) / SAMPLE_RATE_HZ, previous_language
        )
        # Text that was decoded in another language is in the wrong script, or translated.
        if reply.language != WHISPER_NAMES[language]:
            reply = self._request_inference(wav, language.value)
        return Transcript(" ".join(NON_SPEECH_PATTERN.sub(" ", reply.text).split()), language)

    @count_provider_errors(ProviderName.WHISPER)
    def _request_inference(self, wav: bytes, language_code: str) -> InferenceReply:
        try:
            response = requests.post(
                self._url,
                files={"file": ("speech.wav", wav, "audio/wav")},
                data={
                    "language": language_code,
                    "response_format": "verbose_json",
                    "no_timestamps": "true",
                },
                timeout=TIMEOUT_SECONDS,
            )
            response.raise_for_status()
            return InferenceReply.model_validate_json(response.content)
        except (requests.RequestException, ValidationError) as error:
            # A validation error quotes the reply, which can hold a transcript.
            raise ProviderError(f"whisper-server failed: {type(error).__name__}") from None
