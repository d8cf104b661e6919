"""Prepares a database and runs the API and a worker on it until interrupted."""

import argparse
import os
import signal
import subprocess
import sys
import tempfile
from contextlib import ExitStack, suppress
from pathlib import Path

import flask_migrate

from neerbhoomi.app import MIGRATIONS_DIRECTORY
from neerbhoomi.infrastructure.database import db
from neerbhoomi_dev.application import create_development_app, load_development_settings
from neerbhoomi_dev.builders import load_gazetteer
from neerbhoomi_dev.databases import (
    DEVELOPMENT_DATABASE_NAME,
    create_database,
    create_temporary_database,
)
from neerbhoomi_dev.price_builders import seed_sample_prices
from neerbhoomi_dev.sample_farms import TEST_LOGIN_PHONE, seed_test_login
from neerbhoomi_dev.stand_ins.speech import describe_recognizer

SERVER_DIRECTORY = MIGRATIONS_DIRECTORY.parent
# Where the scenarios are. Loading only these shortens the start of a test run.
SAMPLE_STATES = ("Haryana", "Punjab", "Tamil Nadu")


def prepare_database(database_url: str, *, is_temporary: bool) -> None:
    with create_development_app(load_development_settings(database_url)).app_context():
        flask_migrate.upgrade()
        if is_temporary:
            load_gazetteer(SAMPLE_STATES)
        else:
            load_gazetteer()
            seed_sample_prices()
            seed_test_login()
        db.engine.dispose()


def start_process(module_arguments: list[str], database_url: str) -> subprocess.Popen[bytes]:
    return subprocess.Popen(
        [sys.executable, "-m", *module_arguments],
        cwd=SERVER_DIRECTORY,
        env={
            **os.environ,
            "DATABASE_URL": database_url,
            "PYTHONPATH": str(Path(__file__).parent.parent),
        },
    )


def start_api(database_url: str, port: int) -> subprocess.Popen[bytes]:
    options = [f"--bind=127.0.0.1:{port}", "--graceful-timeout=1", "--log-level=warning"]
    # Node reuses an idle connection for 5 s, and would race with a close after the default 2 s.
    options.append("--keep-alive=75")
    return start_process(["gunicorn", *options, "neerbhoomi_dev.wsgi:app"], database_url)


def start_celery(database_url: str, *command: str) -> subprocess.Popen[bytes]:
    return start_process(
        ["celery", "--quiet", "--app=neerbhoomi_dev.worker", *command], database_url
    )


def stop_process(process: subprocess.Popen[bytes]) -> None:
    process.terminate()
    try:
        process.wait(timeout=3)
    except subprocess.TimeoutExpired:
        process.kill()


def serve_until_interrupted(port: int, *, is_temporary: bool) -> None:
    with ExitStack() as stack:
        if is_temporary:
            database_url = stack.enter_context(create_temporary_database())
        else:
            database_url = create_database(DEVELOPMENT_DATABASE_NAME)
        prepare_database(database_url, is_temporary=is_temporary)

        stack.callback(stop_process, start_api(database_url, port))
        stack.callback(stop_process, start_celery(database_url, "worker", "--pool=solo"))
        print(f"API: http://127.0.0.1:{port}", flush=True)
        if not is_temporary:
            directory = stack.enter_context(tempfile.TemporaryDirectory())
            beat = start_celery(database_url, "beat", f"--schedule={directory}/schedule")
            stack.callback(stop_process, beat)
            print(f"Test login: {TEST_LOGIN_PHONE}. Its code is printed here.", flush=True)
            print(describe_recognizer(load_development_settings(database_url)), flush=True)

        # A repeated signal must not interrupt the clean-up.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            stack.callback(signal.signal, signal_number, signal.SIG_IGN)
        os.wait()
        raise SystemExit("A server process ended unexpectedly.")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=5000)
    parser.add_argument(
        "--temporary", action="store_true", help="use an empty database and no job schedule"
    )
    arguments = parser.parse_args()
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        serve_until_interrupted(arguments.port, is_temporary=arguments.temporary)
