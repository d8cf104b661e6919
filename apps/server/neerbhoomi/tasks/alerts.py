import logging
import math
from collections.abc import Sequence
from datetime import timedelta
from itertools import batched
from uuid import UUID

from neerbhoomi.alerts import delivery
from neerbhoomi.alerts.models import AlertTopic
from neerbhoomi.alerts.outcomes import schedule_retries
from neerbhoomi.alerts.receipts import (
    MIN_RECEIPT_AGE,
    list_alerts_awaiting_receipt,
    record_receipts,
)
from neerbhoomi.alerts.scheduling import delete_old_alerts, schedule_watering_reminders
from neerbhoomi.alerts.weather_scheduling import schedule_weather_alerts
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.task_queue import celery_app
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.push import MAX_BATCH_SIZE, PushSender
from neerbhoomi.runtime import get_providers

BATCHES_PER_TASK = 5
MAX_NEW_DELIVERY_TASKS = 4
LOWEST_ID = UUID(int=0)

logger = logging.getLogger(__name__)


def send_messages(messages: Sequence[delivery.AlertMessage], sender: PushSender) -> bool:
    """Send messages in one request, and return whether sender answered it."""
    delivery.wait_for_send_slot(len(messages))
    db.session.commit()
    try:
        tickets = sender.send_batch([item.message for item in messages])
    except ProviderError as error:
        logger.warning("a batch of %s push messages failed: %s", len(messages), error)
        schedule_retries([alert_id for item in messages for alert_id in item.alert_ids])
        db.session.commit()
        return False
    delivery.record_tickets(messages, tickets)
    db.session.commit()
    return True


def deliver_batch(topic: AlertTopic, sender: PushSender) -> bool:
    """Send one batch of due alerts. Return whether another batch should follow at once."""
    alert_ids = delivery.lease_due_alerts(topic)
    db.session.commit()
    if not alert_ids:
        return False
    messages = delivery.build_messages(topic, alert_ids)
    delivery.cancel_obsolete_alerts(topic, alert_ids, messages)
    db.session.commit()
    batches = batched(messages, MAX_BATCH_SIZE)
    return all(send_messages(batch, sender) for batch in batches)


@celery_app.task
def deliver_alerts(topic: str) -> None:
    """Send a few batches, then go to the back of the queue so that other jobs can run."""
    sender = get_providers().push_sender
    for _ in range(BATCHES_PER_TASK):
        if not deliver_batch(AlertTopic(topic), sender):
            return
    deliver_alerts.delay(topic)


@celery_app.task
def check_alerts() -> None:
    """Schedule new alerts, and start the delivery of all that are due, retries included."""
    schedule_weather_alerts()
    db.session.commit()
    schedule_watering_reminders()
    db.session.commit()
    for topic in AlertTopic:
        task_count = math.ceil(
            delivery.count_due_alerts(topic) / (BATCHES_PER_TASK * MAX_BATCH_SIZE)
        )
        for _ in range(min(task_count, MAX_NEW_DELIVERY_TASKS)):
            deliver_alerts.delay(topic.value)


@celery_app.task
def read_push_receipts(previous_id: UUID = LOWEST_ID) -> None:
    alerts = list_alerts_awaiting_receipt(previous_id)
    db.session.commit()
    if not alerts:
        return
    try:
        ticket_ids = list({alert.ticket_id for alert in alerts})
        receipts = get_providers().push_sender.fetch_receipts(ticket_ids)
    except ProviderError as error:
        logger.warning("reading push receipts failed: %s", error)
        return
    record_receipts(alerts, receipts)
    db.session.commit()
    read_push_receipts.delay(alerts[-1].id)


@celery_app.task
def purge_alerts() -> None:
    delete_old_alerts()
    db.session.commit()


def check_cell_alerts(cell_id: int) -> None:
    alert_count = schedule_weather_alerts(cell_id)
    db.session.commit()
    if alert_count:
        deliver_alerts.delay(AlertTopic.WEATHER.value)


SCHEDULE = {
    "check-alerts": {
        "task": check_alerts.name,
        "schedule": timedelta(minutes=1),
        "options": {"expires": 60},
    },
    "read-push-receipts": {"task": read_push_receipts.name, "schedule": MIN_RECEIPT_AGE},
    "purge-alerts": {"task": purge_alerts.name, "schedule": timedelta(hours=6)},
}
