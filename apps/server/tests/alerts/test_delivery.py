from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier

import pytest
from sqlalchemy import func, select

from neerbhoomi.alerts import delivery, receipts
from neerbhoomi.alerts.models import Alert, AlertTopic
from neerbhoomi.alerts.weather_scheduling import schedule_weather_alerts
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.task_queue import DEFAULT_QUEUE
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.push import PushOutcome
from neerbhoomi.tasks.alerts import check_alerts, deliver_alerts, purge_alerts, read_push_receipts
from neerbhoomi.tasks.weather import refresh_cell_weather, refresh_due_weather
from neerbhoomi_dev.builders import create_field, seed_weather

RAIN_TOMORROW = {1: {"rain_mm": 70, "gust_km_h": 30}}


@pytest.fixture(autouse=True)
def seed_heavy_rain(stop_clock, field):
    seed_weather(field, RAIN_TOMORROW)


@pytest.fixture
def field_ids(user, field, monkeypatch):
    """Seven fields with different forecasts, which take more batches than one task sends."""
    monkeypatch.setattr(delivery, "MAX_BATCH_SIZE", 1)
    other_fields = [create_field(user, days_since_sowing=1) for _ in range(6)]
    for index, other_field in enumerate(other_fields):
        seed_weather(other_field, {1: {"rain_mm": 80 + index, "gust_km_h": 30}})
    return sorted(str(item.id) for item in (field, *other_fields))


@pytest.fixture
def fail_first_attempt(push_sender, run_alert_job):
    push_sender.error = ProviderError("Expo answered 503")
    run_alert_job()
    push_sender.error = None


@pytest.fixture
def read_receipts(run_queued_tasks, time_machine):
    def shift_and_read():
        db.session.commit()
        time_machine.shift(timedelta(minutes=15))
        read_push_receipts()
        run_queued_tasks()

    return shift_and_read


def list_alerted_ids(messages):
    return sorted(message.data["fieldId"] for message in messages)


def test_backlog_is_sent_by_one_check(field_ids, run_alert_job):
    assert list_alerted_ids(run_alert_job()) == field_ids


def test_two_workers_send_each_alert_once(field_ids, push_sender):
    barrier = Barrier(2)

    def run_worker(_index):
        barrier.wait()
        check_alerts()
        deliver_alerts("weather")

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(run_worker, range(2)))

    assert list_alerted_ids(push_sender.messages) == field_ids


def test_fields_with_one_forecast_share_a_message_across_batches(
    user, field, run_alert_job, monkeypatch
):
    monkeypatch.setattr(delivery, "MAX_BATCH_SIZE", 2)
    for name in "ABCDE":
        seed_weather(create_field(user, name=name, days_since_sowing=1), RAIN_TOMORROW)

    (message,) = run_alert_job()

    assert message.body.startswith("Canal plot, A, B, C, D, E · Saturday")


def test_workers_together_send_at_most_600_messages_a_second(app):
    def wait_for_slot(_index):
        with app.app_context():
            delivery.wait_for_send_slot(100)
            slot_time = db.session.scalar(select(func.clock_timestamp()))
            db.session.commit()
            return slot_time

    with ThreadPoolExecutor(4) as executor:
        slot_times = list(executor.map(wait_for_slot, range(7)))

    assert max(slot_times) - min(slot_times) > timedelta(seconds=1)


@pytest.mark.parametrize("weather_task", [refresh_cell_weather, refresh_due_weather])
@pytest.mark.parametrize("alert_task", [check_alerts, deliver_alerts])
def test_alerts_do_not_share_a_queue_with_weather_requests(alert_task, weather_task):
    assert getattr(alert_task, "queue", DEFAULT_QUEUE) != weather_task.queue


def test_alert_of_dead_worker_is_sent_after_its_lease(run_alert_job):
    schedule_weather_alerts()
    delivery.lease_due_alerts(AlertTopic.WEATHER)

    assert [len(run_alert_job(minutes=minutes)) for minutes in (4, 1)] == [0, 1]


def test_failed_request_is_retried(fail_first_attempt, run_alert_job):
    assert len(run_alert_job(minutes=5)) == 1


def test_retry_after_midnight_names_day_anew(fail_first_attempt, run_alert_job):
    assert run_alert_job(days=1)[0].title == "Heavy rain today · 70 mm"


def test_retry_ends_with_forecast_date(fail_first_attempt, run_alert_job):
    assert run_alert_job(days=2) == []


def test_retry_is_dropped_when_forecast_improves(field, fail_first_attempt, run_alert_job):
    seed_weather(field)

    assert run_alert_job(minutes=5) == []


def test_retry_is_dropped_when_alerts_are_disabled(user, fail_first_attempt, run_alert_job):
    user.weather_alerts_enabled = False

    assert run_alert_job(minutes=5) == []


@pytest.mark.parametrize(
    ("outcome", "expected_count"),
    [(PushOutcome.TEMPORARY_FAILURE, 2), (PushOutcome.PERMANENT_FAILURE, 1)],
)
def test_only_temporary_ticket_failure_is_retried(
    push_sender, run_alert_job, outcome, expected_count
):
    push_sender.ticket_outcome = outcome
    run_alert_job()

    assert len(run_alert_job(hours=1)) == expected_count


def test_unregistered_token_in_ticket_is_removed(client, push_sender, run_alert_job):
    push_sender.ticket_outcome = PushOutcome.UNREGISTERED_TOKEN

    run_alert_job()

    assert client.get("/users/me").json["pushToken"] is None


def test_unregistered_token_in_receipt_is_removed(
    client, push_sender, run_alert_job, read_receipts
):
    push_sender.receipt_outcome = PushOutcome.UNREGISTERED_TOKEN
    run_alert_job()

    read_receipts()

    assert client.get("/users/me").json["pushToken"] is None


def test_alert_to_unregistered_token_reaches_new_phone(
    client, push_sender, run_alert_job, read_receipts
):
    push_sender.receipt_outcome = PushOutcome.UNREGISTERED_TOKEN
    run_alert_job()
    client.patch("/users/me", json={"pushToken": "ExponentPushToken[second]"})

    read_receipts()

    assert run_alert_job()[-1].token == "ExponentPushToken[second]"


def test_temporary_failure_in_receipt_is_retried(push_sender, run_alert_job, read_receipts):
    push_sender.receipt_outcome = PushOutcome.TEMPORARY_FAILURE
    run_alert_job()

    read_receipts()

    assert len(run_alert_job(hours=1)) == 2


def test_each_receipt_is_read_once(
    field_ids, push_sender, run_alert_job, read_receipts, monkeypatch
):
    monkeypatch.setattr(receipts, "RECEIPT_BATCH_SIZE", 2)
    run_alert_job()

    read_receipts()
    read_receipts()

    assert len(push_sender.queried_ticket_ids) == len(field_ids)


def test_missing_receipt_is_requested_again(push_sender, run_alert_job, read_receipts):
    push_sender.receipt_outcome = None
    run_alert_job()

    read_receipts()
    read_receipts()

    assert len(push_sender.queried_ticket_ids) == 2


def test_old_alerts_are_deleted(run_alert_job, time_machine):
    run_alert_job()
    time_machine.shift(timedelta(days=9))

    purge_alerts()

    assert db.session.scalar(select(func.count()).select_from(Alert)) == 0
