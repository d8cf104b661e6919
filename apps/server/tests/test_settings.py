from pathlib import Path

import pytest

from neerbhoomi.infrastructure.settings import Settings, SettingsError, load_production_settings
from neerbhoomi_dev.application import DEVELOPMENT_SECRET_KEY

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://127.0.0.1/neerbhoomi",
    "SECRET_KEY": "0123456789abcdef" * 4,
    "TRUSTED_PROXY_COUNT": "0",
    "SMTP_URL": "smtp://127.0.0.1",
    "SMS_SENDER_ADDRESS": "codes@example.org",
    "SMS_RECIPIENT_TEMPLATE": "{phone_digits}@sms.example.org",
    "COPERNICUS_USERNAME": "operator",
    "COPERNICUS_PASSWORD": "password",
    "VOICE_INPUT_ENABLED": "false",
}


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_missing_settings_are_named(monkeypatch):
    monkeypatch.delenv("SMTP_URL")
    monkeypatch.setenv("COPERNICUS_PASSWORD", "")

    with pytest.raises(SettingsError, match="SMTP_URL, COPERNICUS_PASSWORD"):
        load_production_settings()


def test_proxy_count_is_required(monkeypatch):
    monkeypatch.delenv("TRUSTED_PROXY_COUNT")

    with pytest.raises(SettingsError, match="TRUSTED_PROXY_COUNT"):
        load_production_settings()


def test_voice_input_requires_its_engines(monkeypatch):
    monkeypatch.delenv("VOICE_INPUT_ENABLED")

    with pytest.raises(SettingsError, match="WHISPER_URL, VAD_MODEL_PATH"):
        load_production_settings()


@pytest.mark.parametrize("secret_key", ["change-me", "a" * 64, DEVELOPMENT_SECRET_KEY])
def test_weak_secret_key_is_refused(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SettingsError, match="SECRET_KEY"):
        load_production_settings()


def test_download_origins_are_split_at_commas(monkeypatch):
    monkeypatch.setenv("COPERNICUS_DOWNLOAD_ORIGINS", "https://a.example/, https://b.example")

    origins = load_production_settings().copernicus_download_origins

    assert origins == ("https://a.example", "https://b.example")


def test_deployment_page_names_every_setting():
    page = (Path(__file__).parents[3] / "docs/deployment.md").read_text(encoding="utf-8")

    assert [name for name in Settings.model_fields if f"`{name.upper()}`" not in page] == []
