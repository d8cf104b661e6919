from datetime import timedelta

from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import RateLimitError
from neerbhoomi.infrastructure.rate_limits import reserve_quota
from neerbhoomi.infrastructure.task_queue import WEATHER_QUEUE, celery_app
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi.providers.weather import WeatherProvider
from neerbhoomi.runtime import get_providers, get_settings
from neerbhoomi.tasks.alerts import check_cell_alerts
from neerbhoomi.tasks.summaries import request_cell_summaries
from neerbhoomi.weather import refresh
from neerbhoomi.weather.account_limits import (
    VIEW_REFRESH_LIMIT,
    list_deferred_back_fills,
    request_back_fill,
)
from neerbhoomi.weather.cells import VIEWED_MAX_AGE, record_view
from neerbhoomi.weather.field_weather import FieldWeather
from neerbhoomi.weather.models import WeatherCell
from neerbhoomi.weather.quota import compute_refresh_interval
from neerbhoomi.weather.storage import store_series

# A round ends before the next one starts, also when the provider is slow.
MAX_ROUND_DURATION = timedelta(seconds=20)
MAX_CELLS_PER_ROUND = 300


def fetch_missing_weather(
    cell: WeatherCell, provider: WeatherProvider, interval: timedelta, daily_call_limit: int
) -> None:
    """Commit before each request, since all workers wait for the lock on the quota's counters."""
    if resolution := refresh.reserve_forecast_request(cell, interval, daily_call_limit):
        db.session.commit()
        has_hours = resolution is refresh.ForecastResolution.HOURLY
        store_series(cell, provider.fetch_forecast(cell.location, has_hours=has_hours))
        cell.fetched_at = get_current_time()
    if dates := refresh.reserve_history_request(cell, daily_call_limit):
        db.session.commit()
        store_series(cell, provider.fetch_history(cell.location, *dates))


def refresh_cell(cell_id: int, provider: WeatherProvider, daily_call_limit: int) -> bool:
    """Refresh the cell if it is due and not leased. Return False if provider asks for a delay."""
    cell = refresh.lease_due_cell(cell_id)
    db.session.commit()
    if cell is None:
        return True
    interval = compute_refresh_interval(refresh.count_cells(), daily_call_limit)
    try:
        fetch_missing_weather(cell, provider, interval, daily_call_limit)
    except (ProviderError, RateLimitError) as error:
        refresh.record_failure(cell, error)
        db.session.commit()
        return not isinstance(error, ProviderRateLimitError)
    refresh.record_success(cell, interval)
    db.session.commit()
    return True


def refresh_due_cells(provider: WeatherProvider, daily_call_limit: int) -> None:
    """Refresh due cells one after another, since Open-Meteo limits concurrent requests."""
    deadline = get_current_time() + MAX_ROUND_DURATION
    for cell_id in refresh.list_due_cell_ids(MAX_CELLS_PER_ROUND):
        if get_current_time() >= deadline or not refresh_cell(cell_id, provider, daily_call_limit):
            return


@celery_app.task(queue=WEATHER_QUEUE)
def refresh_cell_weather(cell_id: int) -> None:
    """Refresh the cell if it is due, and its alerts and summaries without waiting for beat."""
    daily_call_limit = get_settings().open_meteo_daily_call_limit
    refresh_cell(cell_id, get_providers().weather_provider, daily_call_limit)
    check_cell_alerts(cell_id)
    request_cell_summaries(cell_id)


@celery_app.task(queue=WEATHER_QUEUE)
def refresh_due_weather() -> None:
    refresh_due_cells(get_providers().weather_provider, get_settings().open_meteo_daily_call_limit)


@celery_app.task
def resume_weather_back_fills() -> None:
    for field, cell, first_date in list_deferred_back_fills():
        request_back_fill(field, cell, first_date)
        db.session.commit()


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
