import os
import signal
from itertools import count

import time_machine

from neerbhoomi.satellite import product_job
from neerbhoomi.tasks.satellite_jobs import process_next_product
from neerbhoomi_dev.application import create_development_app
from tests.fixtures.satellite import START_TIME


def run_killed_worker(settings, provider):
    """Store one field per page, and die between writing the second page and committing it."""
    page_numbers = count(1)
    store_page = product_job.store_page

    def store_page_or_die(*arguments):
        store_page(*arguments)
        if next(page_numbers) == 2:
            os.kill(os.getpid(), signal.SIGKILL)

    product_job.PAGE_SIZE = 1
    product_job.store_page = store_page_or_die
    with (
        time_machine.travel(START_TIME, tick=False),
        create_development_app(settings).app_context(),
    ):
        process_next_product(provider)
