"""The Celery application. Tasks take ids only, so that the broker holds no personal data."""

import logging
import time
from collections.abc import Mapping
from datetime import timedelta

from celery import Celery, Task
from flask import Flask
from kombu import Queue
from kombu.exceptions import KombuError
from sqlalchemy import NullPool
from sqlalchemy.exc import SQLAlchemyError
from structlog.contextvars import bind_contextvars, clear_contextvars, get_contextvars

from neerbhoomi.infrastructure.broker import build_broker_url
from neerbhoomi.infrastructure.database_connections import build_connect_arguments, describe_error
from neerbhoomi.infrastructure.settings import Settings

DEFAULT_QUEUE = "default"
# Alerts must not wait for a slow provider, so each has a queue of its own.
WEATHER_QUEUE = "weather"
SATELLITE_QUEUE = "satellite"
REWORDING_QUEUE = "rewording"
QUEUE_NAMES = (DEFAULT_QUEUE, WEATHER_QUEUE, SATELLITE_QUEUE, REWORDING_QUEUE)
TASK_TIME_LIMIT = timedelta(hours=1)
REDIS_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


class AppContextTask(Task):
    def __call__(self, *args: object, **kwargs: object) -> object:
        request_id = self.request.get("request_id") or self.request.id
        started_at = time.perf_counter()
        # The context outlives the call, because Celery logs an exception afterwards.
        bind_contextvars(request_id=request_id, task=self.name)
        with self.app.flask_app.app_context():
            result = self.run(*args, **kwargs)
        duration_ms = round(1_000 * (time.perf_counter() - started_at))
        logger.info("task finished", extra={"duration_ms": duration_ms})
        clear_contextvars()
        return result

    def apply_async(self, args: object = None, kwargs: object = None, **options: object) -> None:
        """Enqueue the task with the current request id.

        A broker failure is only logged: the job's row is committed, and beat enqueues it again.
        """
        options["headers"] = {"request_id": get_contextvars().get("request_id")}
        try:
            # A producer that is reused, as beat's is, stays broken after an outage of PostgreSQL.
            with self.app.connection_for_write() as connection:
                super().apply_async(args, kwargs, connection=connection, **options)
        except (KombuError, SQLAlchemyError) as error:
            logger.error("%s was not enqueued: %s", self.name, describe_error(error))


celery_app = Celery("neerbhoomi", task_cls=AppContextTask)


def build_transport_options(settings: Settings) -> dict[str, object]:
    if settings.broker_url is None:
        # The PostgreSQL broker passes these to create_engine.
        return {
            "connect_args": build_connect_arguments(settings),
            # A pooled connection would be shared with forked processes, and dead after a restart.
            "poolclass": NullPool,
        }
    return {
        # Redis delivers a message again after this time, also if its task is still running.
        "visibility_timeout": 2 * TASK_TIME_LIMIT.total_seconds(),
        # A request must not wait for an unreachable Redis.
        "max_retries": 0,
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }


def configure_celery(app: Flask, settings: Settings, schedule: Mapping[str, object]) -> None:
    celery_app.flask_app = app
    celery_app.conf.update(
        broker_url=settings.broker_url or build_broker_url(settings.database_url),
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options=build_transport_options(settings),
        beat_schedule=schedule,
        task_acks_late=True,
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        task_publish_retry=False,
        task_queues=[Queue(name, routing_key=name) for name in QUEUE_NAMES],
        task_reject_on_worker_lost=True,
        task_time_limit=TASK_TIME_LIMIT.total_seconds(),
        worker_prefetch_multiplier=1,
    )


def declare_queues() -> None:
    """Create the queues. Processes that do so concurrently collide on the PostgreSQL broker."""
    with celery_app.connection_for_write() as connection:
        for queue in celery_app.conf.task_queues:
            connection.default_channel.queue_declare(queue.name)
