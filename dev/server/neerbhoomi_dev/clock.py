"""The controlled clock on which the app's tests run the API and its worker."""

import time
from pathlib import Path

import time_machine
from celery.signals import task_prerun
from flask import Flask


def follow_clock_file(app: Flask, path: Path) -> None:
    """Run this process ahead of the real time by the milliseconds that path holds."""
    traveller = time_machine.travel(time.time()).start()

    def apply_offset(**_signal_arguments: object) -> None:
        traveller.move_to(time_machine.escape_hatch.time.time() + float(path.read_text()) / 1000)
        # time_machine starts to tick at the first reading.
        time.time()

    apply_offset()
    # Ahead of the application's own handlers, which read the time.
    app.before_request_funcs.setdefault(None, []).insert(0, apply_offset)
    task_prerun.connect(apply_offset, weak=False)
