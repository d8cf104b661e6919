"""The job that fetches a cell's forecast and missing history. It commits as it goes."""

import logging
from datetime import date, timedelta

from sqlalchemy import ColumnElement, func, or_, select, update

from neerbhoomi.infrastructure.clock import get_current_time, get_local_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import RateLimitError
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi.providers.open_meteo import compute_forecast_weight, compute_history_weight
from neerbhoomi.providers.weather import WeatherProvider
from neerbhoomi.weather.cells import VIEWED_MAX_AGE
from neerbhoomi.weather.models import WeatherCell, WeatherDay
from neerbhoomi.weather.quota import compute_refresh_interval, reserve_calls
from neerbhoomi.weather.storage import store_series

# The cell of a worker that died can be claimed again after this time.
LEASE_DURATION = timedelta(minutes=5)
RECENT_VIEW_AGE = timedelta(days=1)
FIRST_RETRY_DELAY_SECONDS = 60
MAX_RETRY_DELAY_SECONDS = 3_600
# A round ends before the next one starts, also when the provider is slow.
MAX_ROUND_DURATION = timedelta(seconds=20)
MAX_CELLS_PER_ROUND = 300

logger = logging.getLogger(__name__)


def build_due_condition() -> ColumnElement[bool]:
    now = get_current_time()
    is_unlocked = or_(WeatherCell.locked_until.is_(None), WeatherCell.locked_until <= now)
    return (WeatherCell.next_refresh_at <= now) & is_unlocked


def claim_due_cell(cell_id: int) -> WeatherCell | None:
    cell = db.session.scalar(
        update(WeatherCell)
        .where(WeatherCell.id == cell_id, build_due_condition())
        .values(locked_until=get_current_time() + LEASE_DURATION)
        .returning(WeatherCell),
        execution_options={"populate_existing": True},
    )
    db.session.commit()
    return cell


def list_missing_dates(cell: WeatherCell) -> list[date]:
    """Return the past dates whose ET0 or rain is unknown, or known only as a forecast."""
    complete_dates = set(
        db.session.scalars(
            select(WeatherDay.date).where(
                WeatherDay.cell_id == cell.id,
                WeatherDay.et0_mm.isnot(None),
                WeatherDay.rain_mm.isnot(None),
                ~WeatherDay.is_forecast,
            )
        )
    )
    day_count = (get_local_time(cell.time_zone).date() - cell.first_needed_date).days
    needed_dates = (cell.first_needed_date + timedelta(days=index) for index in range(day_count))
    return [day for day in needed_dates if day not in complete_dates]


def has_forecast_within(cell: WeatherCell, age: timedelta) -> bool:
    return cell.fetched_at is not None and get_current_time() - cell.fetched_at < age


def needs_hours(cell: WeatherCell) -> bool:
    if get_current_time() - cell.viewed_at >= RECENT_VIEW_AGE:
        return False
    today = db.session.get(WeatherDay, (cell.id, get_local_time(cell.time_zone).date()))
    return not (today and today.hours and has_forecast_within(cell, VIEWED_MAX_AGE))


def reserve_hourly_forecast(daily_call_limit: int) -> bool:
    try:
        reserve_calls("viewed", compute_forecast_weight(has_hours=True), daily_call_limit)
    except RateLimitError:
        return False
    return True


def fetch_outdated_forecast(
    cell: WeatherCell, provider: WeatherProvider, daily_call_limit: int, interval: timedelta
) -> None:
    has_hours = needs_hours(cell) and reserve_hourly_forecast(daily_call_limit)
    if not has_hours:
        # Views and back-fill retries must not spend the share of the scheduled forecasts.
        if has_forecast_within(cell, interval):
            return
        reserve_calls("scheduled", compute_forecast_weight(has_hours=False), daily_call_limit)
    store_series(cell, provider.fetch_forecast(cell.location, has_hours=has_hours))
    cell.fetched_at = get_current_time()
    db.session.commit()


def fetch_missing_history(
    cell: WeatherCell, provider: WeatherProvider, daily_call_limit: int
) -> None:
    if missing_dates := list_missing_dates(cell):
        first_date, last_date = missing_dates[0], missing_dates[-1]
        call_weight = compute_history_weight((last_date - first_date).days + 1)
        reserve_calls("history", call_weight, daily_call_limit)
        store_series(cell, provider.fetch_history(cell.location, first_date, last_date))


def record_failure(cell: WeatherCell, error: ProviderError | RateLimitError) -> None:
    logger.warning("weather refresh of cell %s failed: %s", cell.id, error)
    if isinstance(error, ProviderRateLimitError | RateLimitError):
        delay_seconds = error.retry_after_seconds
    else:
        delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2**cell.failure_count
    delay = timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
    cell.locked_until = get_current_time() + delay
    cell.failure_count += 1
    db.session.commit()


def record_success(cell: WeatherCell, interval: timedelta) -> None:
    cell.locked_until = None
    cell.failure_count = 0
    # A field that was added meanwhile has made the cell due again, which must stand.
    db.session.execute(
        update(WeatherCell)
        .where(WeatherCell.id == cell.id, WeatherCell.next_refresh_at == cell.next_refresh_at)
        .values(next_refresh_at=WeatherCell.fetched_at + interval)
    )
    db.session.commit()


def refresh_cell(cell_id: int, provider: WeatherProvider, daily_call_limit: int) -> bool:
    """Refresh the cell if it is due and unclaimed. Return False if provider asks for a delay."""
    cell = claim_due_cell(cell_id)
    if cell is None:
        return True
    cell_count = db.session.scalars(select(func.count()).select_from(WeatherCell)).one()
    interval = compute_refresh_interval(cell_count, daily_call_limit)
    try:
        fetch_outdated_forecast(cell, provider, daily_call_limit, interval)
        fetch_missing_history(cell, provider, daily_call_limit)
    except (ProviderError, RateLimitError) as error:
        record_failure(cell, error)
        return not isinstance(error, ProviderRateLimitError)
    record_success(cell, interval)
    return True


def refresh_due_cells(provider: WeatherProvider, daily_call_limit: int) -> None:
    """Refresh due cells one after another, since Open-Meteo limits concurrent requests."""
    deadline = get_current_time() + MAX_ROUND_DURATION
    cell_ids = db.session.scalars(
        select(WeatherCell.id)
        .where(build_due_condition())
        .order_by(WeatherCell.failure_count, WeatherCell.next_refresh_at)
        .limit(MAX_CELLS_PER_ROUND)
    ).all()
    for cell_id in cell_ids:
        if get_current_time() >= deadline or not refresh_cell(cell_id, provider, daily_call_limit):
            return
