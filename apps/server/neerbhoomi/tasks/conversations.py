from datetime import timedelta

from neerbhoomi.assistant.phrases import build_disclaimer_turn
from neerbhoomi.conversations.lifecycle import close_conversation, lock_abandoned_conversations
from neerbhoomi.conversations.models import CallEndReason
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.task_queue import celery_app


@celery_app.task
def close_abandoned_calls() -> None:
    for conversation in lock_abandoned_conversations():
        disclaimer = build_disclaimer_turn(conversation.language)
        close_conversation(conversation, CallEndReason.CONNECTION_LOST, disclaimer)
    db.session.commit()


SCHEDULE = {
    "close-abandoned-calls": {"task": close_abandoned_calls.name, "schedule": timedelta(minutes=1)}
}
