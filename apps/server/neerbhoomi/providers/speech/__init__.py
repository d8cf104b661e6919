from neerbhoomi.settings import Settings


class SpeechEngines:
    pass


def create_speech_engines(settings: Settings) -> SpeechEngines:
    return SpeechEngines()
