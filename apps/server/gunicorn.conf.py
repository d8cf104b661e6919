"""gunicorn settings. Do not add preload_app: psycopg must be imported after gevent's patching."""

import gc
import os

import gevent
from gunicorn.workers.base import Worker

bind = "127.0.0.1:5000"
worker_class = "gevent"
workers = 1
# Restarts a worker whose event loop is blocked for this long. It does not limit a call.
timeout = 120
# The port is closed during this wait, and the app gives up a request after 10 s anyway.
graceful_timeout = 10

# Set here, so that it applies neither to migrations nor to jobs.
os.environ.setdefault("DATABASE_STATEMENT_TIMEOUT_SECONDS", "30")


def post_worker_init(worker: Worker) -> None:
    # Imported here, after gevent's patching.
    from neerbhoomi.assistant.dialogue import prepare_assistant

    # Before the first request, so that no emergency waits for it. A thread is no alternative: a
    # greenlet that waits for a thread's import lock is never woken.
    prepare_assistant()
    configure_garbage_collection()
    gevent.spawn(close_calls_at_shutdown, worker)


def close_calls_at_shutdown(worker: Worker) -> None:
    """A call never ends by itself within graceful_timeout, and gunicorn has no hook for SIGTERM."""
    # Imported here, after gevent's patching.
    from neerbhoomi.calls.server import close_call_transports

    while worker.alive:
        gevent.sleep(0.2)
    # Repeated, since the worker accepts connections for up to another second.
    while True:
        close_call_transports(worker.wsgi)
        gevent.sleep(1)


def configure_garbage_collection() -> None:
    """Make full garbage collections short and rare, since they stop every request and call."""
    gc.collect()
    gc.freeze()
    # Above what one field's request allocates, so that its objects are freed without a collection.
    gc.set_threshold(20_000)
