"""The production entry point of the API: `gunicorn neerbhoomi.wsgi:app`."""

from neerbhoomi.app import create_app
from neerbhoomi.infrastructure.logs import configure_logging
from neerbhoomi.infrastructure.settings import load_production_settings
from neerbhoomi.providers.container import create_providers

configure_logging()
settings = load_production_settings()
app = create_app(settings, create_providers(settings))
