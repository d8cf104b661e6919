from uuid import UUID

from neerbhoomi.advice.insights.insight import Insight
from neerbhoomi.advice.insights.rewording import (
    complete_rewording,
    find_reworded_summary,
    register_rewording,
)
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.task_queue import REWORDING_QUEUE, celery_app
from neerbhoomi.runtime import get_providers

# When the model cannot keep up, its jobs are dropped, and the catalog's summary stays.
EXPIRY_SECONDS = 60


@celery_app.task(queue=REWORDING_QUEUE, expires=EXPIRY_SECONDS)
def reword_insight(field_id: UUID) -> None:
    if model := get_providers().language_model:
        complete_rewording(field_id, model)
        db.session.commit()


def request_reworded_summary(field_id: UUID, insight: Insight) -> str | None:
    """Return the model's summary of insight if it is ready; otherwise commit and enqueue it."""
    if get_providers().language_model is None:
        return None
    summary = find_reworded_summary(field_id, insight)
    if summary is None and register_rewording(field_id, insight):
        db.session.commit()
        reword_insight.delay(field_id)
    return summary
