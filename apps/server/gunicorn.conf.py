"""gunicorn settings. Do not add preload_app: psycopg must be imported after gevent's patching."""

bind = "127.0.0.1:5000"
worker_class = "gevent"
workers = 1
