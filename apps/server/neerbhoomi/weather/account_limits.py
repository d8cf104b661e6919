"""One account's part of the Open-Meteo quota."""

from datetime import date, timedelta

from sqlalchemy import select, update

from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.infrastructure.rate_limits import RateLimit, consume_rate_limit, reserve_quota
from neerbhoomi.providers.open_meteo import compute_history_weight
from neerbhoomi.weather.cells import build_cell_key, build_field_location, register_field
from neerbhoomi.weather.models import FieldWeatherCell, WeatherCell
from neerbhoomi.weather.rain import PAST_RAIN_PERIOD

# Above the number of fields per account, so only repeated moves or deletions reach it.
NEW_CELL_LIMIT = RateLimit("new_weather_cells", 150, timedelta(days=1))
# A tenth of the free tier's history quota: 120 days for each of 42 cells.
BACK_FILL_LIMIT = RateLimit("weather_back_fill_calls", 144, timedelta(days=1))
VIEW_REFRESH_LIMIT = RateLimit("weather_view_refreshes", 100, timedelta(days=1))


def request_back_fill(field: Field, cell: WeatherCell, first_date: date) -> None:
    """Extend cell's history to first_date, or defer that while the account is over its limit."""
    day_count = (cell.first_needed_date - first_date).days
    is_granted = day_count <= 0 or reserve_quota(
        BACK_FILL_LIMIT, field.user_id, compute_history_weight(day_count)
    )
    if is_granted:
        register_field(field, first_date)
    db.session.execute(
        update(FieldWeatherCell)
        .where(FieldWeatherCell.field_id == field.id)
        .values(deferred_first_date=None if is_granted else first_date)
    )


def request_field_weather(field: Field, first_date: date) -> WeatherCell:
    """Return field's cell, which is to be filled from first_date on, or raise RateLimitError."""
    cell_key = build_cell_key(build_field_location(field))
    if db.session.scalar(select(WeatherCell.id).filter_by(key=cell_key)) is None:
        consume_rate_limit(NEW_CELL_LIMIT, str(field.user_id))
    today = field.get_local_date()
    cell = register_field(field, today)
    request_back_fill(field, cell, min(first_date, today - PAST_RAIN_PERIOD))
    return cell


def list_deferred_back_fills() -> list[tuple[Field, WeatherCell, date]]:
    """Return the arguments of each request_back_fill that was deferred."""
    rows = db.session.execute(
        select(Field, WeatherCell, FieldWeatherCell.deferred_first_date)
        .join_from(FieldWeatherCell, Field)
        .join(WeatherCell)
        .where(FieldWeatherCell.deferred_first_date.is_not(None))
        .order_by(Field.created_at)
    )
    return [(row.Field, row.WeatherCell, row.deferred_first_date) for row in rows]
