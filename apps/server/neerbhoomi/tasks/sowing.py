"""Postponement of planned sowing dates."""

from contextlib import suppress
from datetime import timedelta

from neerbhoomi.advice.planned_sowing import list_fields_sown_tomorrow, postpone_sowing
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import NotFoundError
from neerbhoomi.infrastructure.task_queue import celery_app


@celery_app.task
def postpone_dry_sowings() -> None:
    for field_id in list_fields_sown_tomorrow():
        if field := db.session.get(Field, field_id):
            # The field can be deleted before it is locked.
            with suppress(NotFoundError):
                postpone_sowing(field)
        db.session.commit()


SCHEDULE = {
    "postpone-dry-sowings": {"task": postpone_dry_sowings.name, "schedule": timedelta(hours=1)}
}
