"""gunicorn settings. Do not add preload_app: psycopg must be imported after gevent's patching."""

import os

bind = "127.0.0.1:5000"
worker_class = "gevent"
workers = 1
# Restarts a worker whose event loop is blocked for this long. It does not limit a call.
timeout = 120

# Set here, so that it applies neither to migrations nor to jobs.
os.environ.setdefault("DATABASE_STATEMENT_TIMEOUT_SECONDS", "30")
