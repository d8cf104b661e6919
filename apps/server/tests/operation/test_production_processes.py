"""The production entry points as processes, with every provider at a closed loopback port."""

import json
import os
import re
import signal
import socket
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

import pytest
import requests
from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_fixed

from neerbhoomi.infrastructure.settings import Settings
from neerbhoomi_dev.callers import SocketCaller
from neerbhoomi_dev.databases import create_temporary_database
from tests.access.operations import post_field
from tests.test_settings import PRODUCTION_ENVIRONMENT

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 300
PROVIDER_URL_NAMES = [
    name.upper() for name, field in Settings.model_fields.items() if "https:" in str(field.default)
]


def wait_for_result(function):
    stop = stop_after_delay(TIMEOUT_SECONDS)
    return Retrying(retry=retry_if_not_result(bool), stop=stop, wait=wait_fixed(0.1))(function)


class ApiSession(requests.Session):
    def __init__(self, base_url, token, process):
        super().__init__()
        self.process = process
        self.base_url = base_url
        self.trust_env = False
        self.headers.update(Authorization=f"Bearer {token}", Connection="close")

    def request(self, method, path, **options):
        return super().request(method, self.base_url + path, timeout=TIMEOUT_SECONDS, **options)


@pytest.fixture(scope="module")
def database_url():
    """A database of this module, because the broker adds tables to it."""
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(settings):
    return Settings(**dict(settings) | {"secret_key": PRODUCTION_ENVIRONMENT["SECRET_KEY"]})


@pytest.fixture
def environment(app, database_proxy, closed_port):
    return {
        **PRODUCTION_ENVIRONMENT,
        **dict.fromkeys(PROVIDER_URL_NAMES, f"http://127.0.0.1:{closed_port}"),
        "SMTP_URL": f"smtp://127.0.0.1:{closed_port}",
        "DATABASE_URL": database_proxy.url,
        "DATABASE_TIMEOUT_SECONDS": str(TIMEOUT_SECONDS),
        "METRICS_TOKEN": "metrics-token",
        "PATH": os.environ["PATH"],
    }


@pytest.fixture
def log_path(tmp_path):
    yield tmp_path / "log"
    print((tmp_path / "log").read_text())


@pytest.fixture
def start_process(environment, log_path):
    processes = []

    def start_module(*arguments, pass_fds=()):
        with log_path.open("a") as log_file:
            process = subprocess.Popen(
                [sys.executable, "-m", *arguments],
                cwd=SERVER_DIRECTORY,
                env=environment,
                stderr=log_file,
                pass_fds=pass_fds,
                start_new_session=True,
            )
        processes.append(process)
        return process

    yield start_module
    for process in processes:
        if process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            process.wait()


@pytest.fixture
def start_api(start_process, client):
    def start_gunicorn(*extra_options):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            options = [f"--bind=fd://{listener.fileno()}", *extra_options, "neerbhoomi.wsgi:app"]
            process = start_process("gunicorn", *options, pass_fds=[listener.fileno()])
            return ApiSession(
                f"http://127.0.0.1:{listener.getsockname()[1]}", client.token, process
            )

    return start_gunicorn


@pytest.fixture
def wait_for_tasks(log_path):
    """Returns the function that waits for both tasks of a new field, by its request id."""

    def has_finished_tasks(response):
        lines = map(json.loads, re.findall(r"^{.*}$", log_path.read_text(), re.MULTILINE))
        expected = {"event": "task finished", "request_id": response.headers["X-Request-Id"]}
        return sum(expected.items() <= line.items() for line in lines) >= 2

    return lambda response: wait_for_result(lambda: has_finished_tasks(response))


def test_start_without_required_setting_is_refused(environment, start_process, log_path):
    del environment["SMTP_URL"]

    assert start_process("neerbhoomi.wsgi").wait(TIMEOUT_SECONDS) == 1
    assert "required settings are not set: SMTP_URL" in log_path.read_text()


def test_api_starts_without_development_routes(start_api):
    api = start_api()

    assert api.get("/ready").status_code == 200
    assert api.post("/dev/scenarios/no_fields").status_code == 404


@pytest.fixture
def api_stopped_during_call(start_api, client):
    api = start_api(f"--graceful-timeout={2 * TIMEOUT_SECONDS}")
    api.get("/ready")
    SocketCaller(api.base_url, client.token).start_call()
    api.process.terminate()
    return api.process


def test_open_call_does_not_delay_shutdown(api_stopped_during_call):
    assert api_stopped_during_call.wait(TIMEOUT_SECONDS) == 0


def test_shutdown_logs_no_error(api_stopped_during_call, log_path):
    api_stopped_during_call.wait(TIMEOUT_SECONDS)

    assert re.findall(r'Traceback|"level": "error"', log_path.read_text()) == []


def test_field_is_stored_while_redis_is_down(environment, closed_port, start_api):
    environment["BROKER_URL"] = f"redis://127.0.0.1:{closed_port}"

    assert post_field(start_api()).status_code == 201


def test_worker_serves_api_after_database_restart(
    start_process, start_api, database_proxy, wait_for_tasks
):
    api = start_api()
    start_process("flask", "--app=neerbhoomi.wsgi", "db", "upgrade").wait(TIMEOUT_SECONDS)
    start_process("celery", "--app=neerbhoomi.worker", "worker", "--concurrency=2")
    wait_for_tasks(post_field(api, lat=20))

    database_proxy.start_outage()
    assert database_proxy.has_refused_connection.wait(TIMEOUT_SECONDS)
    database_proxy.end_outage()
    wait_for_tasks(post_field(api, lat=25))

    # The API reports what the worker's processes counted.
    metrics = api.get("/metrics", headers={"Authorization": "Bearer metrics-token"}).text
    assert 'neerbhoomi_provider_errors_total{provider="open_meteo"} 2.0' in metrics
