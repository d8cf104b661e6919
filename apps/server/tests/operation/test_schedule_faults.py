import pytest
from celery import Celery
from celery.beat import Scheduler

from neerbhoomi.infrastructure.database import build_engine_url
from neerbhoomi.infrastructure.task_queue import AppContextTask, build_transport_options
from neerbhoomi_dev.databases import create_temporary_database


@pytest.fixture
def database_url():
    """A database of this test, because the broker adds tables to it."""
    with create_temporary_database() as url:
        yield url


def run_scheduled_job():
    """No worker runs it."""


def test_beat_enqueues_again_after_database_outage(settings, database_proxy):
    settings.broker_url = None
    celery_app = Celery(
        broker=f"sqla+{build_engine_url(database_proxy.url)}",
        broker_transport_options=build_transport_options(settings),
        task_cls=AppContextTask,
        set_as_current=False,
    )
    task = celery_app.task(run_scheduled_job, shared=False)
    scheduler = Scheduler(celery_app)
    entry = scheduler.add(name=task.name, task=task.name, schedule=60)
    database_proxy.start_outage()
    scheduler.apply_entry(entry, scheduler.producer)
    database_proxy.end_outage()

    scheduler.apply_entry(entry, scheduler.producer)

    with celery_app.connection_for_read() as connection:
        message = connection.default_channel.basic_get("celery", no_ack=True)
    assert message.headers["task"] == task.name
