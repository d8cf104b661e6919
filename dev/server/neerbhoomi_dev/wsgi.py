"""The development entry point of the API."""

import os
from pathlib import Path

from neerbhoomi_dev.application import create_development_app, load_development_settings
from neerbhoomi_dev.clock import follow_clock_file

app = create_development_app(load_development_settings(os.environ["DATABASE_URL"]))
if clock_path := os.environ.get("CLOCK_OFFSET_FILE"):
    follow_clock_file(app, Path(clock_path))
