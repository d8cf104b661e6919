"""Recognition and language identification by whisper.cpp's whisper-server."""

import re
from typing import Annotated

import requests
from pydantic import BaseModel, Field, OnErrorOmit, ValidationError

from neerbhoomi.infrastructure.counters import ProviderName
from neerbhoomi.localization import Language
from neerbhoomi.providers.errors import ProviderError, count_provider_errors
from neerbhoomi.providers.http import DeadlineSession, describe_request_error
from neerbhoomi.providers.speech.engines import Transcript
from neerbhoomi.providers.speech.pcm import SAMPLE_RATE_HZ, Samples, encode_wav

TIMEOUT_SECONDS = 15
MIN_LANGUAGE_PROBABILITY = 0.7
# A word or two, such as "OK" or a crop's name, says little about the language.
SHORT_UTTERANCE_SECONDS = 1.5
MIN_SHORT_UTTERANCE_LANGUAGE_PROBABILITY = 0.95
# Spoken Hindi is often identified as Urdu.
WHISPER_CODES = {Language.ENGLISH: ["en"], Language.HINDI: ["hi", "ur"], Language.TAMIL: ["ta"]}
# Whisper prefers the words and spellings of its prompt. No pesticide is named, since a bias
# towards one product could replace the one that the farmer said.
VOCABULARY_PROMPTS = {
    Language.ENGLISH: "Paddy, wheat, irrigation, drip, borewell, urea, DAP, acre, mandi, quintal.",
    Language.HINDI: "धान, गेहूँ, सरसों, सिंचाई, बुवाई, यूरिया, डीएपी, छिड़काव, बीघा, मंडी भाव।",
    Language.TAMIL: "நெல், வாழை, பாசனம், சொட்டு நீர், யூரியா, உரம், ஏக்கர், சந்தை விலை.",
}
# The server runs the encoder once each for language=auto, for decoding and for the probabilities.
# It decodes nothing shorter than 100 ms, so these options get the probabilities in one pass.
IDENTIFICATION_OPTIONS = {"language": "en", "duration": "10", "no_language_probabilities": "false"}
DECODING_OPTIONS = {"duration": "0", "no_language_probabilities": "true"}
# Annotations such as [BLANK_AUDIO] and (wind blowing), and control characters.
NON_SPEECH_PATTERN = re.compile(r"\[[^\]]*\]|\([^)]*\)|[\x00-\x1f]")


class InferenceReply(BaseModel):
    text: str
    language_probabilities: dict[str, OnErrorOmit[Annotated[float, Field(ge=0, le=1)]]] = {}


def choose_language(
    probabilities_by_code: dict[str, float], duration_seconds: float, previous_language: Language
) -> Language:
    """Return the supported language that clearly outweighs the others, or previous_language."""
    probabilities = {
        language: sum(probabilities_by_code.get(code, 0) for code in codes)
        for language, codes in WHISPER_CODES.items()
    }
    is_short = duration_seconds < SHORT_UTTERANCE_SECONDS
    min_fraction = (
        MIN_SHORT_UTTERANCE_LANGUAGE_PROBABILITY if is_short else MIN_LANGUAGE_PROBABILITY
    )
    for language, probability in probabilities.items():
        if probability > min_fraction * sum(probabilities.values()):
            return language
    return previous_language


class WhisperClient:
    def __init__(self, base_url: str) -> None:
        self._url = f"{base_url.rstrip('/')}/inference"

    @count_provider_errors(ProviderName.WHISPER)
    def recognize_speech(self, samples: Samples, previous_language: Language) -> Transcript:
        wav = encode_wav(samples)
        with DeadlineSession(TIMEOUT_SECONDS) as session:
            reply = self._request_inference(session, wav, IDENTIFICATION_OPTIONS)
            language = choose_language(
                reply.language_probabilities, len(samples) / SAMPLE_RATE_HZ, previous_language
            )
            prompt = VOCABULARY_PROMPTS[language]
            options = DECODING_OPTIONS | {"language": language.value, "prompt": prompt}
            reply = self._request_inference(session, wav, options)
        text = " ".join(NON_SPEECH_PATTERN.sub(" ", reply.text).split())
        # On noise, Whisper can repeat its prompt.
        is_prompt_echo = text in prompt and text.count(",") > 1
        return Transcript("" if is_prompt_echo else text, language)

    def _request_inference(
        self, session: requests.Session, wav: bytes, options: dict[str, str]
    ) -> InferenceReply:
        try:
            response = session.post(
                self._url,
                files={"file": ("speech.wav", wav, "audio/wav")},
                data={"response_format": "verbose_json", "no_timestamps": "true", **options},
            )
            response.raise_for_status()
            # A token can end inside a character, which must not invalidate the whole reply.
            return InferenceReply.model_validate_json(response.content.decode(errors="ignore"))
        except (requests.RequestException, ValidationError) as error:
            reason = describe_request_error(error)
            raise ProviderError(f"whisper-server failed with {reason}") from None
