"""The development entry point of the API."""

import os

from neerbhoomi_dev.application import create_development_app, load_development_settings

app = create_development_app(load_development_settings(os.environ["DATABASE_URL"]))
