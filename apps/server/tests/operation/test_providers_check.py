"""`providers check` with the production clients, against loopback servers."""

import re

import pytest

from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.container import create_providers
from neerbhoomi.providers.speech.pcm import encode_wav
from neerbhoomi_dev.callers import build_silence
from neerbhoomi_dev.copernicus_server import run_copernicus_server
from tests.fixtures.satellite import Pipeline
from tests.operation.loopback_services import LoopbackServices, build_completion
from tests.providers.test_code_sender import gateway as gateway


@pytest.fixture
def services():
    services = LoopbackServices()
    yield services
    services.http_server.shutdown()


@pytest.fixture
def copernicus(stopped_clock, tmp_path_factory):
    with run_copernicus_server() as server:
        Pipeline(server, None, None, stopped_clock, tmp_path_factory).publish_product()
        yield server


@pytest.fixture
def settings(settings, services, copernicus, gateway, whisper_server, tmp_path):
    whisper_server.set_transcript("Should I water the field today?")
    (tmp_path / "vad.onnx").touch()
    addresses = {
        "copernicus_username": "operator",
        "copernicus_password": copernicus.password,
        "copernicus_stac_url": f"{copernicus.origin}/v1",
        "copernicus_token_url": f"{copernicus.origin}/token",
        "copernicus_download_origins": copernicus.origin,
        "open_meteo_forecast_url": f"{services.url}/forecast",
        "open_meteo_archive_url": f"{services.url}/archive",
        "expo_push_url": f"{services.url}/push",
        "smtp_url": f"smtp://127.0.0.1:{gateway.port}",
        "sms_sender_address": "codes@example.org",
        "sms_recipient_template": "{phone_digits}@sms.example.org",
        "whisper_url": whisper_server.url,
        "vad_model_path": tmp_path / "vad.onnx",
        "tts_url_hi": services.url,
        "llm_url": services.url,
    }
    return Settings(**dict(settings) | addresses)


@pytest.fixture
def providers(settings):
    return create_providers(settings)


@pytest.fixture
def run_checks(app):
    runner = app.test_cli_runner()
    return lambda *options: runner.invoke(
        args=["providers", "check", *options], catch_exceptions=False
    )


def get_only_failure(result):
    [failure] = re.findall(r"^FAILED.*\n.*", result.output, re.MULTILINE)
    assert result.exit_code == 1
    return " ".join(failure.split())


def test_working_services_pass(run_checks):
    result = run_checks()

    assert result.exit_code == 0, result.output


def test_no_message_is_sent_without_a_recipient(run_checks, gateway, services):
    run_checks()

    assert (gateway.messages, services.bodies.get("push/send")) == ([], None)


def test_code_goes_to_the_given_number(run_checks, gateway):
    run_checks("--phone=98765 43210")

    assert [message["To"] for message in gateway.messages] == ["919876543210@sms.example.org"]


def test_invalid_number_is_a_usage_error(run_checks):
    assert run_checks("--phone=12").exit_code == 2


def test_notification_goes_to_the_given_token(run_checks, services):
    run_checks("--push-token=token")

    assert [message["to"] for message in services.bodies["push/send"]] == ["token"]


@pytest.mark.parametrize(
    ("path", "reply", "expected"),
    [
        ("forecast", ("", 400), "answered 400.*OPEN_METEO_API_KEY"),
        ("archive", {"daily": {"time": ["2026-09-01"]}}, "0 days.*OPEN_METEO_ARCHIVE_URL"),
        ("push/getReceipts", ("", 401), "answered 401.*EXPO_ACCESS_TOKEN"),
        ("api/tts", ("", 500), "status 500.*TTS_URL_HI"),
        pytest.param("api/tts", encode_wav(build_silence(2)), "silent.*TTS_URL_HI", id="silence"),
        ("v1/chat/completions", build_completion("Wheat."), "JSON schema.*LLM_URL"),
    ],
)
def test_failure_names_its_cause_and_setting(run_checks, services, path, reply, expected):
    services.replies[path] = reply

    assert re.search(expected, get_only_failure(run_checks()))


def test_refused_email_names_the_reply_code(run_checks, gateway):
    gateway.reply = "554 Refused"

    assert "SMTPDataError 554" in get_only_failure(run_checks("--phone=+919876543210"))


def test_wrong_transcript_fails(run_checks, whisper_server):
    whisper_server.set_transcript("Thank you.")

    assert "WHISPER_URL" in get_only_failure(run_checks())


def test_stored_token_does_not_hide_a_wrong_password(run_checks, copernicus):
    run_checks()
    copernicus.password = "changed"

    assert re.search("login failed.*401.*COPERNICUS_PASSWORD", get_only_failure(run_checks()))


def test_pause_does_not_hide_a_corrected_password(run_checks, copernicus, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(copernicus, "password", "changed")
        run_checks()

    assert run_checks().exit_code == 0
