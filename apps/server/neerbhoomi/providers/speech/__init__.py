"""Self-hosted speech engines."""

from neerbhoomi.infrastructure.settings import Settings, SettingsError, require_setting
from neerbhoomi.localization import Language
from neerbhoomi.providers.speech.coqui import CoquiSynthesizer
from neerbhoomi.providers.speech.engines import SpeechEngines, SpeechSynthesizer, VoiceInput
from neerbhoomi.providers.speech.espeak import EspeakSynthesizer
from neerbhoomi.providers.speech.silero import SileroModel
from neerbhoomi.providers.speech.whisper import WhisperClient

__all__ = ["SpeechEngines", "create_speech_engines", "create_synthesizer"]


def create_synthesizer(settings: Settings) -> SpeechSynthesizer:
    base_urls = {
        Language.ENGLISH: settings.tts_url_en,
        Language.HINDI: settings.tts_url_hi,
        Language.TAMIL: settings.tts_url_ta,
    }
    return CoquiSynthesizer(base_urls, fallback=EspeakSynthesizer())


def create_speech_engines(settings: Settings) -> SpeechEngines:
    voice_input = None
    if settings.voice_input_enabled:
        model_path = require_setting(settings.vad_model_path, "VAD_MODEL_PATH")
        if not model_path.is_file():
            raise SettingsError(f"VAD_MODEL_PATH {model_path} is not a file")
        voice_input = VoiceInput(
            SileroModel(model_path),
            WhisperClient(require_setting(settings.whisper_url, "WHISPER_URL")),
        )
    return SpeechEngines(create_synthesizer(settings), voice_input)
