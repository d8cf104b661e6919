"""gunicorn settings. Do not add preload_app: psycopg must be imported after gevent's patching."""

import gc
import os

bind = "127.0.0.1:5000"
worker_class = "gevent"
workers = 1
# Restarts a worker whose event loop is blocked for this long. It does not limit a call.
timeout = 120

# Set here, so that it applies neither to migrations nor to jobs.
os.environ.setdefault("DATABASE_STATEMENT_TIMEOUT_SECONDS", "30")


def post_worker_init(_worker: object) -> None:
    """Make full garbage collections short and rare, since they stop every request and call."""
    gc.collect()
    gc.freeze()
    # Above what one field's request allocates, so that its objects are freed without a collection.
    gc.set_threshold(20_000)
