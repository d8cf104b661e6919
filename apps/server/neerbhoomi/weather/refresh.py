"""The steps of the job that fetches a cell's forecast and missing history."""

import logging
from collections.abc import Sequence
from datetime import date, timedelta
from enum import Enum, auto

from sqlalchemy import func, select, update

from neerbhoomi.infrastructure.clock import get_current_time, get_local_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.errors import RateLimitError
from neerbhoomi.infrastructure.leases import RETRY_DELAYS, compute_retry_delay, lease_due_rows
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi.providers.open_meteo import compute_forecast_weight, compute_history_weight
from neerbhoomi.weather.cells import VIEWED_MAX_AGE
from neerbhoomi.weather.models import WeatherCell, WeatherDay
from neerbhoomi.weather.quota import reserve_calls

LEASE_DURATION = timedelta(minutes=5)
RECENT_VIEW_AGE = timedelta(days=1)

logger = logging.getLogger(__name__)


class ForecastResolution(Enum):
    DAILY = auto()
    HOURLY = auto()


def count_cells() -> int:
    return db.session.scalars(select(func.count()).select_from(WeatherCell)).one()


def list_due_cell_ids(max_count: int) -> Sequence[int]:
    now = get_current_time()
    return db.session.scalars(
        select(WeatherCell.id)
        .where(WeatherCell.next_refresh_at <= now, WeatherCell.locked_until <= now)
        .order_by(WeatherCell.failure_count, WeatherCell.next_refresh_at)
        .limit(max_count)
    ).all()


def lease_due_cell(cell_id: int) -> WeatherCell | None:
    query = select(WeatherCell).where(
        WeatherCell.id == cell_id, WeatherCell.next_refresh_at <= get_current_time()
    )
    cells = lease_due_rows(query, WeatherCell.locked_until, LEASE_DURATION)
    return cells[0] if cells else None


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


def reserve_forecast_request(
    cell: WeatherCell, interval: timedelta, daily_call_limit: int
) -> ForecastResolution | None:
    """Return the forecast that cell needs, or None if it is current. Can raise RateLimitError."""
    if needs_hours(cell) and reserve_hourly_forecast(daily_call_limit):
        return ForecastResolution.HOURLY
    # Views and back-fill retries must not spend the quota of the scheduled forecasts.
    if has_forecast_within(cell, interval):
        return None
    reserve_calls("scheduled", compute_forecast_weight(has_hours=False), daily_call_limit)
    return ForecastResolution.DAILY


def reserve_history_request(cell: WeatherCell, daily_call_limit: int) -> tuple[date, date] | None:
    """Return the first and last date that cell lacks, if any. Can raise RateLimitError."""
    missing_dates = list_missing_dates(cell)
    if not missing_dates:
        return None
    first_date, last_date = missing_dates[0], missing_dates[-1]
    call_weight = compute_history_weight((last_date - first_date).days + 1)
    reserve_calls("history", call_weight, daily_call_limit)
    return first_date, last_date


def record_failure(cell: WeatherCell, error: ProviderError | RateLimitError) -> None:
    logger.warning("weather refresh of cell %s failed: %s", cell.id, error)
    cell.failure_count += 1
    if isinstance(error, ProviderRateLimitError | RateLimitError):
        delay = timedelta(seconds=min(error.retry_after_seconds, RETRY_DELAYS[-1].total_seconds()))
    else:
        delay = compute_retry_delay(cell.failure_count)
    cell.locked_until = get_current_time() + delay


def record_success(cell: WeatherCell, interval: timedelta) -> None:
    cell.locked_until = get_current_time()
    cell.failure_count = 0
    # A field that was added meanwhile has made the cell due again, which must stand.
    db.session.execute(
        update(WeatherCell)
        .where(WeatherCell.id == cell.id, WeatherCell.next_refresh_at == cell.next_refresh_at)
        .values(next_refresh_at=WeatherCell.fetched_at + interval)
    )
