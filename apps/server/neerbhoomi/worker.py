"""The production entry point of jobs: `celery -A neerbhoomi.worker worker` and `beat`."""

from celery.signals import setup_logging

import neerbhoomi.wsgi  # noqa: F401  Creating the Flask application configures Celery.
from neerbhoomi.infrastructure.task_queue import celery_app

# Celery leaves logging alone, as neerbhoomi.wsgi has set it up, if this signal has a receiver.
setup_logging.connect(lambda **_options: None, weak=False)
app = celery_app
