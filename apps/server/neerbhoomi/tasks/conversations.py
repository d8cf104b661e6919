from datetime import timedelta

from neerbhoomi.calls.transcript import close_abandoned_conversations
from neerbhoomi.database import db
from neerbhoomi.task_queue import celery_app


@celery_app.task
def close_abandoned_calls() -> None:
    close_abandoned_conversations()
    db.session.commit()


SCHEDULE = {
    "close-abandoned-calls": {"task": close_abandoned_calls.name, "schedule": timedelta(minutes=1)}
}
