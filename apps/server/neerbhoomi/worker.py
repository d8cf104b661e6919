"""The production entry point of jobs: `celery -A neerbhoomi.worker worker` and `beat`."""

import neerbhoomi.wsgi  # noqa: F401  Creating the Flask application configures Celery.
from neerbhoomi.task_queue import celery_app

app = celery_app
