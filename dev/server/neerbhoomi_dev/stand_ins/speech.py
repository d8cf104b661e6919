from neerbhoomi.providers.speech import SpeechEngines
from neerbhoomi.settings import Settings


def choose_speech_engines(settings: Settings) -> SpeechEngines:
    return None
