"""The job that fetches a cell's forecast and missing history. It commits as it goes."""

import logging
from datetime import date, timedelta

from sqlalchemy import func, select, update

from neerbhoomi.clock import get_current_time, get_local_time
from neerbhoomi.database import db
from neerbhoomi.providers.errors import ProviderError, ProviderRateLimitError
from neerbhoomi.providers.open_meteo import compute_forecast_weight, compute_history_weight
from neerbhoomi.providers.weather import WeatherProvider
from neerbhoomi.weather.models import WeatherCell, WeatherDay
from neerbhoomi.weather.quota import compute_refresh_interval, reserve_calls
from neerbhoomi.weather.storage import store_series

# A cell whose worker died becomes due again after this time.
LEASE_DURATION = timedelta(minutes=5)
RECENT_VIEW_AGE = timedelta(days=1)
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DOUBLINGS = 6
QUOTA_RETRY_SECONDS = 900

logger = logging.getLogger(__name__)


def list_due_cell_ids(max_count: int) -> list[int]:
    return list(
        db.session.scalars(
            select(WeatherCell.id)
            .where(WeatherCell.next_refresh_at <= get_current_time())
            .order_by(WeatherCell.next_refresh_at)
            .limit(max_count)
        )
    )


def claim_due_cell(cell_id: int) -> WeatherCell | None:
    now = get_current_time()
    cell = db.session.scalar(
        update(WeatherCell)
        .where(WeatherCell.id == cell_id, WeatherCell.next_refresh_at <= now)
        .values(next_refresh_at=now + LEASE_DURATION)
        .returning(WeatherCell),
        execution_options={"populate_existing": True},
    )
    db.session.commit()
    return cell


def list_missing_dates(cell: WeatherCell) -> list[date]:
    """Return the past dates for which the water balance lacks ET0 or rain."""
    complete_dates = set(
        db.session.scalars(
            select(WeatherDay.date).where(
                WeatherDay.cell_id == cell.id,
                WeatherDay.et0_mm.isnot(None),
                WeatherDay.rain_mm.isnot(None),
            )
        )
    )
    day_count = (get_local_time(cell.time_zone).date() - cell.first_needed_date).days
    needed_dates = (cell.first_needed_date + timedelta(days=index) for index in range(day_count))
    return [day for day in needed_dates if day not in complete_dates]


def require_quota(share_name: str, call_weight: float, daily_call_limit: int) -> None:
    if not reserve_calls(share_name, call_weight, daily_call_limit):
        raise ProviderRateLimitError(
            f"the {share_name} share of OPEN_METEO_DAILY_CALL_LIMIT is used up", QUOTA_RETRY_SECONDS
        )


def fetch_forecast(cell: WeatherCell, provider: WeatherProvider, daily_call_limit: int) -> None:
    is_viewed = get_current_time() - cell.viewed_at < RECENT_VIEW_AGE
    has_hours = is_viewed and reserve_calls(
        "viewed", compute_forecast_weight(has_hours=True), daily_call_limit
    )
    if not has_hours:
        require_quota("scheduled", compute_forecast_weight(has_hours=False), daily_call_limit)
    store_series(cell, provider.fetch_forecast(cell.location, has_hours=has_hours))
    cell.fetched_at = get_current_time()
    db.session.commit()


def fetch_missing_history(
    cell: WeatherCell, provider: WeatherProvider, daily_call_limit: int
) -> None:
    if missing_dates := list_missing_dates(cell):
        first_date, last_date = missing_dates[0], missing_dates[-1]
        call_weight = compute_history_weight((last_date - first_date).days + 1)
        require_quota("history", call_weight, daily_call_limit)
        store_series(cell, provider.fetch_history(cell.location, first_date, last_date))


def refresh_cell(cell_id: int, provider: WeatherProvider, daily_call_limit: int) -> None:
    """Refresh the cell if it is due and no other worker has claimed it."""
    cell = claim_due_cell(cell_id)
    if cell is None:
        return
    lease_end = cell.next_refresh_at
    try:
        fetch_forecast(cell, provider, daily_call_limit)
        fetch_missing_history(cell, provider, daily_call_limit)
    except ProviderError as error:
        logger.warning("weather refresh of cell %s failed: %s", cell_id, error)
        delay = FIRST_RETRY_DELAY * 2 ** min(cell.failure_count, MAX_RETRY_DOUBLINGS)
        if isinstance(error, ProviderRateLimitError):
            delay = timedelta(seconds=error.retry_after_seconds)
        cell.failure_count += 1
    else:
        cell_count = db.session.scalars(select(func.count()).select_from(WeatherCell)).one()
        delay = compute_refresh_interval(cell_count, daily_call_limit)
        cell.failure_count = 0
    # A field that was added meanwhile has made the cell due again, which must stand.
    db.session.execute(
        update(WeatherCell)
        .where(WeatherCell.id == cell_id, WeatherCell.next_refresh_at == lease_end)
        .values(next_refresh_at=get_current_time() + delay)
    )
    db.session.commit()
