from collections.abc import Callable, Iterator
from functools import partial
from typing import NamedTuple

import click
from flask.cli import AppGroup

from neerbhoomi.accounts.phone_numbers import normalize_phone
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import InvalidInputError
from neerbhoomi.localization import Language
from neerbhoomi.providers import checks
from neerbhoomi.providers.copernicus.tokens import reset_login
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.runtime import get_providers, get_settings

commands = AppGroup("providers", help="Check the configured outside services.")


class Check(NamedTuple):
    name: str
    run: Callable[[], str]
    remedy: str


def list_hosted_checks(phone: str | None, push_token: str | None) -> Iterator[Check]:
    providers = get_providers()
    yield Check(
        "Copernicus catalogue",
        partial(checks.check_catalogue, providers.satellite_provider),
        "Check COPERNICUS_STAC_URL, which ends in /v1.",
    )
    yield Check(
        "Copernicus download",
        partial(checks.check_download, providers.satellite_provider),
        "After a failed login, check COPERNICUS_USERNAME and COPERNICUS_PASSWORD, and turn off "
        "the account's two-factor authentication. After a 401 from a band file, add its origin to "
        "COPERNICUS_DOWNLOAD_ORIGINS.",
    )
    yield Check(
        "Open-Meteo forecast",
        partial(checks.check_forecast, providers.weather_provider),
        "Check OPEN_METEO_FORECAST_URL and OPEN_METEO_API_KEY.",
    )
    yield Check(
        "Open-Meteo archive",
        partial(checks.check_archive, providers.weather_provider),
        "Check OPEN_METEO_ARCHIVE_URL and OPEN_METEO_API_KEY.",
    )
    yield Check(
        "SMS gateway",
        partial(checks.check_gateway, providers.code_sender, phone),
        "Check the scheme, port and percent-encoded password of SMTP_URL. After a reply code from "
        "550 to 554, check SMS_SENDER_ADDRESS and SMS_RECIPIENT_TEMPLATE.",
    )
    yield Check(
        "Expo push",
        partial(checks.check_push, providers.push_sender, push_token),
        "Check EXPO_PUSH_URL, EXPO_ACCESS_TOKEN, and the project's FCM and APNs credentials.",
    )


def list_engine_checks() -> Iterator[Check]:
    providers = get_providers()
    for language in Language:
        yield Check(
            f"espeak-ng {language}", partial(checks.check_voice, language), "Install espeak-ng."
        )
        if url := getattr(get_settings(), f"tts_url_{language}"):
            yield Check(
                f"Coqui {language}",
                partial(checks.check_voice, language, url),
                f"Check that the tts-server at TTS_URL_{language.upper()} runs on a GPU, with "
                "this language's voice.",
            )
    if voice_input := providers.speech_engines.voice_input:
        yield Check(
            "Whisper",
            partial(checks.check_recognizer, voice_input.recognizer),
            "Check that the whisper-server at WHISPER_URL has loaded a multilingual model.",
        )
    if providers.language_model:
        yield Check(
            "Language model",
            partial(checks.check_language_model, providers.language_model),
            "Check LLM_URL. If replies are cut off, start llama-server with --reasoning-budget 0.",
        )


def run_check(check: Check) -> bool:
    try:
        click.echo(f"ok      {check.name}: {check.run()}")
    except ProviderError as error:
        click.echo(f"FAILED  {check.name}: {error}\n        {check.remedy}")
        return False
    return True


@commands.command("check")
@click.option("--phone", help="Send a test code to this number, such as +919876543210.")
@click.option("--push-token", help="Send a test notification to this Expo push token.")
def check_providers(phone: str | None, push_token: str | None) -> None:
    """Make a small real request to each configured service, and say what to fix."""
    try:
        phone = normalize_phone(phone) if phone else None
    except InvalidInputError as error:
        raise click.BadParameter(error.message, param_hint="--phone") from None
    # A stored token would hide a wrong password, and a pause a corrected one.
    reset_login()
    db.session.commit()
    results = list(map(run_check, [*list_hosted_checks(phone, push_token), *list_engine_checks()]))
    if not all(results):
        raise click.ClickException(f"{results.count(False)} of {len(results)} checks failed")
