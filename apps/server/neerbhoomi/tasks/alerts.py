import math
from datetime import timedelta
from uuid import UUID

from neerbhoomi.alerts.delivery import count_due_alerts, deliver_batch
from neerbhoomi.alerts.models import AlertTopic
from neerbhoomi.alerts.receipts import MIN_RECEIPT_AGE, read_receipt_batch
from neerbhoomi.alerts.scheduling import (
    delete_old_alerts,
    schedule_watering_reminders,
    schedule_weather_alerts,
)
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.task_queue import celery_app
from neerbhoomi.providers.push import MAX_BATCH_SIZE
from neerbhoomi.runtime import get_providers

BATCHES_PER_TASK = 5
MAX_NEW_DELIVERY_TASKS = 4
LOWEST_ID = UUID(int=0)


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
        task_count = math.ceil(count_due_alerts(topic) / (BATCHES_PER_TASK * MAX_BATCH_SIZE))
        for _ in range(min(task_count, MAX_NEW_DELIVERY_TASKS)):
            deliver_alerts.delay(topic.value)


@celery_app.task
def read_push_receipts(previous_id: UUID = LOWEST_ID) -> None:
    if last_id := read_receipt_batch(get_providers().push_sender, previous_id):
        read_push_receipts.delay(last_id)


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
