"""Runs a program without holding up the other calls of the process.

Under gevent, subprocess forks, which blocks the event loop while the process's page tables are
copied: 9 ms a sentence in a process of 230 MB. posix_spawn copies nothing and takes 0.6 ms, and
reading from a socket lets other greenlets run.
"""

import os
import signal
import socket
import tempfile
from contextlib import suppress

from neerbhoomi.providers.errors import ProviderError

TIMEOUT_SECONDS = 30
# Large enough for a sentence's audio, so that it takes few turns of the event loop to read.
OUTPUT_BUFFER_BYTES = 1_000_000


def spawn_program(command: list[str], content: bytes, output: socket.socket) -> int:
    with tempfile.TemporaryFile() as input_file, output:
        input_file.write(content)
        input_file.seek(0)
        output.setsockopt(socket.SOL_SOCKET, socket.SO_SNDBUF, OUTPUT_BUFFER_BYTES)
        os.set_blocking(output.fileno(), True)
        return os.posix_spawnp(
            command[0],
            command,
            os.environ,
            file_actions=[
                (os.POSIX_SPAWN_DUP2, input_file.fileno(), 0),
                (os.POSIX_SPAWN_DUP2, output.fileno(), 1),
                (os.POSIX_SPAWN_OPEN, 2, os.devnull, os.O_WRONLY, 0),
            ],
        )


def run_program(command: list[str], content: bytes) -> bytes:
    """Return the standard output of command for the standard input content."""
    reader, writer = socket.socketpair()
    reader.settimeout(TIMEOUT_SECONDS)
    try:
        with reader, reader.makefile("rb") as stream:
            process_id = spawn_program(command, content, writer)
            try:
                output = stream.read()
            except BaseException:
                # A timeout, or a cancelled greenlet. gevent may have reaped the process already.
                with suppress(ProcessLookupError):
                    os.kill(process_id, signal.SIGKILL)
                raise
            finally:
                _, status = os.waitpid(process_id, 0)
    except OSError as error:
        raise ProviderError(f"{command[0]} failed: {type(error).__name__}") from error
    if status != 0:
        raise ProviderError(f"{command[0]} exited with code {os.waitstatus_to_exitcode(status)}")
    return output
