"""The outside services that an entry point hands to create_app."""

from dataclasses import dataclass

from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.code_sender import CodeSender, SmtpCodeSender
from neerbhoomi.providers.copernicus import SatelliteProvider, create_satellite_provider
from neerbhoomi.providers.language_model import LanguageModel, create_language_model
from neerbhoomi.providers.open_meteo import OpenMeteoClient
from neerbhoomi.providers.push import ExpoPushSender, PushSender
from neerbhoomi.providers.speech import SpeechEngines, create_speech_engines
from neerbhoomi.providers.weather import WeatherProvider


@dataclass(frozen=True)
class Providers:
    code_sender: CodeSender
    push_sender: PushSender
    weather_provider: WeatherProvider
    satellite_provider: SatelliteProvider
    speech_engines: SpeechEngines
    language_model: LanguageModel | None


def create_providers(settings: Settings) -> Providers:
    """Build the real client of every service."""
    return Providers(
        code_sender=SmtpCodeSender(settings),
        push_sender=ExpoPushSender(settings),
        weather_provider=OpenMeteoClient(settings),
        satellite_provider=create_satellite_provider(settings),
        speech_engines=create_speech_engines(settings),
        language_model=create_language_model(settings),
    )
