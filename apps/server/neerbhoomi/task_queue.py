"""The Celery application. Tasks take ids only, so that the broker holds no personal data."""

from collections.abc import Mapping

from celery import Celery, Task
from flask import Flask
from kombu import Queue

from neerbhoomi.database import build_engine_url
from neerbhoomi.settings import Settings

DEFAULT_QUEUE = "default"
# Downloads take minutes, and weather and alerts must not wait behind them.
SATELLITE_QUEUE = "satellite"


class AppContextTask(Task):
    def __call__(self, *args: object, **kwargs: object) -> object:
        with self.app.flask_app.app_context():
            return self.run(*args, **kwargs)


celery_app = Celery("neerbhoomi", task_cls=AppContextTask)


def configure_celery(app: Flask, settings: Settings, schedule: Mapping[str, object]) -> None:
    celery_app.flask_app = app
    celery_app.conf.update(
        broker_url=settings.broker_url or f"sqla+{build_engine_url(settings.database_url)}",
        broker_connection_retry_on_startup=True,
        beat_schedule=schedule,
        task_acks_late=True,
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        task_queues=[Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, SATELLITE_QUEUE)],
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
    )


def declare_queues() -> None:
    """Create the queues. Processes that do so concurrently collide on the PostgreSQL broker."""
    with celery_app.connection_for_write() as connection:
        for queue in celery_app.conf.task_queues:
            connection.default_channel.queue_declare(queue.name)
