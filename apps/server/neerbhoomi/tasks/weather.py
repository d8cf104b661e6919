from datetime import timedelta

from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.rate_limits import reserve_quota
from neerbhoomi.infrastructure.task_queue import celery_app
from neerbhoomi.runtime import get_providers, get_settings
from neerbhoomi.tasks.alerts import check_cell_alerts
from neerbhoomi.weather.account_limits import VIEW_REFRESH_LIMIT, resume_deferred_back_fills
from neerbhoomi.weather.cells import VIEWED_MAX_AGE, record_view
from neerbhoomi.weather.field_weather import FieldWeather
from neerbhoomi.weather.refresh import refresh_cell, refresh_due_cells


@celery_app.task
def refresh_cell_weather(cell_id: int) -> None:
    """Refresh the cell if it is due, and alert its fields without waiting for the schedule."""
    daily_call_limit = get_settings().open_meteo_daily_call_limit
    refresh_cell(cell_id, get_providers().weather_provider, daily_call_limit)
    check_cell_alerts(cell_id)


@celery_app.task
def refresh_due_weather() -> None:
    refresh_due_cells(get_providers().weather_provider, get_settings().open_meteo_daily_call_limit)


@celery_app.task
def resume_weather_back_fills() -> None:
    resume_deferred_back_fills()


def request_viewed_weather(field: Field, weather: FieldWeather) -> bool:
    """Enqueue a refresh of weather if it is old or lacks hours. Return whether it did so."""
    today = weather.days.get(field.get_local_date())
    is_current = today is not None and today.hours and not weather.is_older_than(VIEWED_MAX_AGE)
    if weather.cell_id is None or is_current or not record_view(weather.cell_id):
        return False
    if not reserve_quota(VIEW_REFRESH_LIMIT, field.user_id):
        db.session.rollback()
        return False
    db.session.commit()
    refresh_cell_weather.delay(weather.cell_id)
    return True


SCHEDULE = {
    "refresh-due-weather": {
        "task": refresh_due_weather.name,
        "schedule": timedelta(minutes=1),
        "options": {"expires": 60},
    },
    "resume-weather-back-fills": {
        "task": resume_weather_back_fills.name,
        "schedule": timedelta(hours=1),
    },
}
