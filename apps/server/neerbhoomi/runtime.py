"""Access to what the entry point handed to create_app, for views, events and tasks."""

from flask import Flask, current_app

from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi.providers.container import Providers


def register_runtime(app: Flask, settings: Settings, providers: Providers) -> None:
    app.extensions["settings"] = settings
    app.extensions["providers"] = providers


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings


def get_providers() -> Providers:
    providers: Providers = current_app.extensions["providers"]
    return providers
