"""Summaries computed in advance. A request computes those that these tasks have not reached."""

import logging
from datetime import timedelta
from uuid import UUID

from neerbhoomi.advice.summaries.due_farms import list_cell_user_ids, list_due_user_ids
from neerbhoomi.advice.summaries.farm_summaries import load_farm_summaries
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.task_queue import celery_app

ROUND_INTERVAL = timedelta(minutes=1)
# Alerts share the queue, so a round leaves them half of a worker that has one process.
MAX_ROUND_DURATION = ROUND_INTERVAL / 2

logger = logging.getLogger(__name__)


@celery_app.task(expires=ROUND_INTERVAL.total_seconds())
def refresh_summaries(user_ids: list[UUID]) -> None:
    deadline = get_current_time() + MAX_ROUND_DURATION
    for user_id in user_ids:
        if get_current_time() >= deadline:
            return
        try:
            load_farm_summaries(user_id, stores_new=True)
            db.session.commit()
        except Exception:
            # The farm stays due, and would otherwise end every round at the same point.
            logger.exception("computing the summaries of a farm failed")
            db.session.rollback()


@celery_app.task(expires=ROUND_INTERVAL.total_seconds())
def refresh_due_summaries() -> None:
    refresh_summaries.run(list_due_user_ids())


def request_cell_summaries(cell_id: int) -> None:
    if user_ids := list_cell_user_ids(cell_id):
        refresh_summaries.delay(user_ids)


SCHEDULE = {
    "refresh-due-summaries": {"task": refresh_due_summaries.name, "schedule": ROUND_INTERVAL}
}
