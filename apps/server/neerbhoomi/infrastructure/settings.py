"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, NonNegativeInt, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
PRODUCTION_SETTING_NAMES = (
    # No default is safe: with too few, all clients share the proxy's address and its limits.
    "trusted_proxy_count",
    "smtp_url",
    "sms_sender_address",
    "sms_recipient_template",
    "copernicus_username",
    "copernicus_password",
)
VOICE_INPUT_SETTING_NAMES = ("whisper_url", "vad_model_path")


class SettingsError(Exception):
    """A setting is missing or unusable."""


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    secret_key: SecretStr
    broker_url: str | None = None
    trusted_proxy_count: NonNegativeInt = 0
    metrics_token: SecretStr | None = None
    user_requests_per_minute: PositiveInt = 600
    address_requests_per_minute: PositiveInt = 1_200

    # A satellite job holds a connection each for its rows, the token and its download slot.
    database_pool_size: Annotated[int, Field(ge=4)] = 20
    database_timeout_seconds: PositiveInt = 5
    # 0 is no limit, as migrations and jobs need. gunicorn.conf.py sets the API's default.
    database_statement_timeout_seconds: NonNegativeInt = 0

    # Shown on the public pages. support_contact is an email address or a phone number.
    operator_name: str = "NeerBhoomi"
    support_contact: str | None = None

    smtp_url: SecretStr | None = None
    sms_sender_address: str | None = None
    sms_recipient_template: str | None = None
    sms_subject_template: str = ""
    sms_body_template: str = "{code} is your NeerBhoomi code. It is valid for 10 minutes."
    sms_daily_limit: int = 20_000

    copernicus_username: str | None = None
    copernicus_password: SecretStr | None = None
    copernicus_stac_url: str = "https://stac.dataspace.copernicus.eu/v1"
    copernicus_token_url: str = (
        "https://identity.dataspace.copernicus.eu/auth/realms/CDSE/protocol/openid-connect/token"
    )
    copernicus_download_origins: Annotated[tuple[str, ...], NoDecode] = (
        "https://download.dataspace.copernicus.eu",
        "https://zipper.dataspace.copernicus.eu",
        "https://catalogue.dataspace.copernicus.eu",
    )

    open_meteo_forecast_url: str = "https://api.open-meteo.com/v1/forecast"
    open_meteo_archive_url: str = "https://archive-api.open-meteo.com/v1/archive"
    open_meteo_api_key: SecretStr | None = None
    # The free tier's 300,000 calls a month, spread over 31 days.
    open_meteo_daily_call_limit: int = 9_600

    expo_push_url: str = "https://exp.host/--/api/v2/push"
    expo_access_token: SecretStr | None = None

    voice_input_enabled: bool = True
    whisper_url: str | None = None
    vad_model_path: Path | None = None
    tts_url_en: str | None = None
    tts_url_hi: str | None = None
    tts_url_ta: str | None = None
    llm_url: str | None = None

    @field_validator("copernicus_download_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.strip().rstrip("/") for origin in value.split(",")]
        return value


def require_setting[T](value: T | None, name: str) -> T:
    """Return value, or raise SettingsError when the setting called name is not set."""
    if value is None:
        raise SettingsError(f"{name} is not set")
    return value


def load_production_settings() -> Settings:
    """Read the settings, and raise SettingsError unless they are complete and safe."""
    settings = Settings()
    required_names = PRODUCTION_SETTING_NAMES + (
        VOICE_INPUT_SETTING_NAMES if settings.voice_input_enabled else ()
    )
    missing_names = [
        name.upper() for name in required_names if name not in settings.model_fields_set
    ]
    if missing_names:
        raise SettingsError(f"required settings are not set: {', '.join(missing_names)}")

    secret_key = settings.secret_key.get_secret_value()
    if (
        len(secret_key) < MIN_SECRET_KEY_LENGTH
        or len(set(secret_key)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
    ):
        raise SettingsError(
            f"SECRET_KEY must be {MIN_SECRET_KEY_LENGTH} or more random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return settings
