"""The API as a separate process, for tests and benchmarks that need a real socket."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import requests

from neerbhoomi.app import MIGRATIONS_DIRECTORY

START_TIMEOUT_SECONDS = 180


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process: subprocess.Popen[bytes]

    def kill_server(self) -> None:
        if self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()


@contextmanager
def run_api_process(
    database_url: str, settings: Mapping[str, str], *, is_quiet: bool = False
) -> Iterator[ServerProcess]:
    """Run the development API under gunicorn on a free port, with settings as its environment."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = [f"--bind=fd://{listener.fileno()}", "--timeout=0", "--log-level=warning"]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, "neerbhoomi_dev.wsgi:app"],
            cwd=MIGRATIONS_DIRECTORY.parent,
            env={
                **os.environ,
                **settings,
                "DATABASE_URL": database_url,
                "PYTHONPATH": str(Path(__file__).resolve().parent.parent),
            },
            stdout=subprocess.DEVNULL if is_quiet else None,
            pass_fds=[listener.fileno()],
            start_new_session=True,
        )
        server = ServerProcess(f"http://127.0.0.1:{listener.getsockname()[1]}", process)
    try:
        requests.get(f"{server.url}/dev/ready", timeout=START_TIMEOUT_SECONDS).raise_for_status()
        yield server
    finally:
        server.kill_server()
