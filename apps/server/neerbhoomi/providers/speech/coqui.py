"""Neural synthesis by Coqui's tts-server, with one server for each language."""

import logging
from collections.abc import Mapping
from datetime import datetime, timedelta

import requests

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.counters import CounterName, ProviderName, increment_counter
from neerbhoomi.localization import Language
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.http import DeadlineSession, describe_request_error
from neerbhoomi.providers.speech.engines import SpeechSynthesizer
from neerbhoomi.providers.speech.pcm import Samples, decode_wav

TIMEOUT_SECONDS = 3
# After a timeout the circuit is open for this long, so that sentences do not each wait for it.
OPEN_CIRCUIT_DURATION = timedelta(minutes=1)
SPEAKER_ID = "female"

logger = logging.getLogger(__name__)


class TtsUnreachableError(ProviderError):
    """The server is down or hung. Any other failure concerns only its sentence."""


class CoquiSynthesizer:
    """Uses fallback for a language that has no server, and whenever a server fails."""

    def __init__(
        self, base_urls: Mapping[Language, str | None], fallback: SpeechSynthesizer
    ) -> None:
        self._base_urls = base_urls
        self._fallback = fallback
        self._circuit_open_until: dict[Language, datetime] = {}

    def synthesize_speech(self, text: str, language: Language) -> Samples:
        base_url, now = self._base_urls.get(language), get_current_time()
        if base_url and self._circuit_open_until.get(language, now) <= now:
            try:
                return request_speech(base_url, text)
            except ProviderError as error:
                increment_counter(CounterName.ERRORS, ProviderName.TTS)
                logger.warning("synthesis in %s uses the fallback: %s", language, error)
                if isinstance(error, TtsUnreachableError):
                    self._circuit_open_until[language] = now + OPEN_CIRCUIT_DURATION
        return self._fallback.synthesize_speech(text, language)


def request_speech(base_url: str, text: str) -> Samples:
    # The Indic-TTS voices expect a full stop in place of the danda.
    form = {"text": text.replace("।", "."), "speaker_id": SPEAKER_ID}
    try:
        with DeadlineSession(TIMEOUT_SECONDS) as session:
            response = session.post(f"{base_url.rstrip('/')}/api/tts", data=form)
        response.raise_for_status()
        return decode_wav(response.content)
    except (requests.ConnectionError, requests.Timeout) as error:
        raise TtsUnreachableError(f"tts-server failed with {type(error).__name__}") from None
    except (requests.RequestException, ValueError) as error:
        raise ProviderError(f"tts-server failed with {describe_request_error(error)}") from None
