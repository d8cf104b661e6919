"""The application with stand-ins for every provider whose settings are absent."""

import os
from collections.abc import Iterator
from contextlib import contextmanager

import flask_migrate
from flask import Flask
from flask_cors import CORS
from pydantic import SecretStr

from neerbhoomi.app import create_app
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.code_sender import SmtpCodeSender
from neerbhoomi.providers.container import Providers
from neerbhoomi.providers.language_model import create_language_model
from neerbhoomi.providers.open_meteo import OpenMeteoClient
from neerbhoomi.providers.push import ExpoPushSender
from neerbhoomi_dev import push_routes, routes
from neerbhoomi_dev.databases import create_temporary_database
from neerbhoomi_dev.stand_ins.code_sender import StandInCodeSender
from neerbhoomi_dev.stand_ins.push import StandInPushSender
from neerbhoomi_dev.stand_ins.satellite import choose_satellite_provider
from neerbhoomi_dev.stand_ins.speech import choose_speech_engines
from neerbhoomi_dev.stand_ins.weather import StandInWeatherProvider

# Too repetitive to pass the production check.
DEVELOPMENT_SECRET_KEY = "dev-" * 8
LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?$"
IN_MEMORY_BROKER_URL = "memory://"


def load_development_settings(database_url: str) -> Settings:
    secret_key = os.environ.get("SECRET_KEY") or DEVELOPMENT_SECRET_KEY
    return Settings(
        database_url=database_url,
        secret_key=SecretStr(secret_key),
        support_contact="support@example.org",
        # Benchmarks send thousands of requests from one account, and test machines stall.
        user_requests_per_minute=1_000_000,
        address_requests_per_minute=1_000_000,
        database_timeout_seconds=120,
    )


def choose_providers(settings: Settings) -> Providers:
    is_weather_live = "open_meteo_forecast_url" in settings.model_fields_set
    is_push_live = "expo_push_url" in settings.model_fields_set
    return Providers(
        code_sender=SmtpCodeSender(settings) if settings.smtp_url else StandInCodeSender(),
        push_sender=ExpoPushSender(settings) if is_push_live else StandInPushSender(),
        weather_provider=OpenMeteoClient(settings) if is_weather_live else StandInWeatherProvider(),
        satellite_provider=choose_satellite_provider(settings),
        speech_engines=choose_speech_engines(settings),
        language_model=create_language_model(settings),
    )


def create_development_app(settings: Settings) -> Flask:
    app = create_app(settings, choose_providers(settings))
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(push_routes.blueprint)
    # The browser preview is served from another port.
    CORS(app, origins=[LOOPBACK_ORIGIN_PATTERN], expose_headers=["Date", "ETag"], max_age=600)
    return app


@contextmanager
def open_temporary_app() -> Iterator[Flask]:
    """Enter the context of an application on a migrated temporary database, with no worker."""
    with create_temporary_database() as database_url:
        settings = load_development_settings(database_url)
        settings.broker_url = IN_MEMORY_BROKER_URL
        app = create_development_app(settings)
        with app.app_context():
            flask_migrate.upgrade()
            yield app
            db.engine.dispose()
