"""Neural synthesis by Coqui's tts-server, with one server for each language."""

import logging
from collections.abc import Mapping

import requests

from neerbhoomi.infrastructure.counters import CounterName, ProviderName, increment_counter
from neerbhoomi.localization import Language
from neerbhoomi.providers.speech.engines import SpeechSynthesizer
from neerbhoomi.providers.speech.pcm import Samples, decode_wav

TIMEOUT_SECONDS = 3
SPEAKER_ID = "female"

logger = logging.getLogger(__name__)


class CoquiSynthesizer:
    """Uses fallback for a language that has no server, and whenever a server fails."""

    def __init__(
        self, base_urls: Mapping[Language, str | None], fallback: SpeechSynthesizer
    ) -> None:
        self._base_urls = base_urls
        self._fallback = fallback

    def synthesize_speech(self, text: str, language: Language) -> Samples:
        if base_url := self._base_urls.get(language):
            try:
                return request_speech(base_url, text)
            except (requests.RequestException, ValueError) as error:
                increment_counter(CounterName.ERRORS, ProviderName.TTS)
                logger.warning("tts-server for %s failed: %s", language, type(error).__name__)
        return self._fallback.synthesize_speech(text, language)


def request_speech(base_url: str, text: str) -> Samples:
    response = requests.post(
        f"{base_url.rstrip('/')}/api/tts",
        # The Indic-TTS voices expect a full stop in place of the danda.
        data={"text": text.replace("।", "."), "speaker_id": SPEAKER_ID},
        timeout=TIMEOUT_SECONDS,
    )
    response.raise_for_status()
    return decode_wav(response.content)
