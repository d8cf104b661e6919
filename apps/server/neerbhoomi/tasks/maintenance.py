"""Removal of expired rows."""

from datetime import timedelta

from sqlalchemy import inspect, text

from neerbhoomi.accounts.codes import delete_expired_codes
from neerbhoomi.accounts.sessions import delete_expired_sessions
from neerbhoomi.accounts.users import delete_detached_users
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.rate_limits import delete_expired_counters
from neerbhoomi.infrastructure.task_queue import celery_app
from neerbhoomi.prices.storage import delete_superseded_prices
from neerbhoomi.weather.cells import delete_unused_cells
from neerbhoomi.weather.retention import delete_old_weather_days


@celery_app.task
def delete_expired_rows() -> None:
    delete_expired_codes()
    delete_expired_sessions()
    delete_detached_users()
    delete_expired_counters()
    delete_unused_cells()
    # The PostgreSQL broker keeps consumed messages.
    if inspect(db.session.connection()).has_table("kombu_message"):
        db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
    db.session.commit()


@celery_app.task
def delete_old_history() -> None:
    delete_superseded_prices()
    delete_old_weather_days()
    db.session.commit()


SCHEDULE = {
    "delete-old-history": {"task": delete_old_history.name, "schedule": timedelta(days=1)},
    "delete-expired-rows": {"task": delete_expired_rows.name, "schedule": timedelta(minutes=15)},
}
