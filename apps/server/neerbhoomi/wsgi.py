"""The production entry point of the API: `gunicorn neerbhoomi.wsgi:app`."""

from neerbhoomi.app import create_app
from neerbhoomi.logs import configure_logging
from neerbhoomi.providers.container import create_providers
from neerbhoomi.settings import load_production_settings

configure_logging()
settings = load_production_settings()
app = create_app(settings, create_providers(settings))
