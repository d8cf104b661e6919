"""The development entry point of jobs."""

import neerbhoomi_dev.wsgi  # noqa: F401  Creating the Flask application configures Celery.
from neerbhoomi.infrastructure.task_queue import celery_app

app = celery_app
