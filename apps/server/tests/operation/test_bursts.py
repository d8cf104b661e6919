import socket

import pytest
from kombu import Connection
from sqlalchemy import select

from neerbhoomi.api.observations import IMMEDIATE_JOB_LIMIT
from neerbhoomi.infrastructure.broker import build_broker_url
from neerbhoomi.infrastructure.database import db
from neerbhoomi.tasks.weather import refresh_due_weather
from neerbhoomi.weather.models import WeatherCell
from neerbhoomi_dev.builders import create_user
from neerbhoomi_dev.databases import create_temporary_database
from tests.access.operations import post_field


@pytest.fixture
def burst(client, queued_tasks):
    """The client's account has used up its immediate jobs, and the queue is empty."""
    for _ in range(IMMEDIATE_JOB_LIMIT.max_count):
        post_field(client)
    queued_tasks.clear()


def test_rest_of_a_burst_stays_out_of_the_queue(burst, client, queued_tasks):
    post_field(client, lat=20)

    assert not queued_tasks


def test_schedule_serves_the_rest_of_a_burst(burst, client):
    post_field(client, lat=20)

    refresh_due_weather()

    assert db.session.scalar(select(WeatherCell.fetched_at).order_by(WeatherCell.id.desc()))


def test_other_account_is_served_at_once_after_a_burst(burst, create_client, run_queued_tasks):
    other_client = create_client(create_user())
    field_id = post_field(other_client, lat=20).json["id"]

    run_queued_tasks()

    assert other_client.get(f"/fields/{field_id}/irrigation").json["status"] == "ready"


def test_busy_worker_does_not_sleep_through_the_poll_timeout(monkeypatch):
    delays = []
    monkeypatch.setattr("kombu.transport.virtual.base.sleep", delays.append)
    with create_temporary_database() as url, Connection(build_broker_url(url)) as connection:
        queue = connection.SimpleQueue("tasks")
        queue.consumer.qos(prefetch_count=1)
        queue.put("running task")
        message = queue.get()

        with pytest.raises(socket.timeout):
            connection.drain_events(timeout=2)
        message.ack()

    assert max(delays) < 0.1
