"""Writes to the weather cache."""

from sqlalchemy import func, update
from sqlalchemy.dialects.postgresql import insert

from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.weather import DayWeather, WeatherSeries
from neerbhoomi.weather.et0 import fill_missing_et0
from neerbhoomi.weather.models import WeatherCell, WeatherDay

# The hourly values of an older forecast could contradict the new daily ones.
ALWAYS_REPLACED_COLUMNS = ("is_forecast", "hours", "pass_cloud_pct")


def store_series(cell: WeatherCell, series: WeatherSeries) -> None:
    """Store series. An unknown value leaves the stored one in place."""
    if not series.days:
        return
    today = get_local_time(cell.time_zone).date()
    rows = [
        {
            **fill_missing_et0(day, cell.lat, series.elevation_m)._asdict(),
            "cell_id": cell.id,
            "is_forecast": day.date >= today or day.rain_mm is None,
            "hours": day.hours if day.hours and day.date >= today else None,
        }
        for day in series.days
    ]
    statement = insert(WeatherDay)
    merged_values: dict[str, object] = {
        name: func.coalesce(statement.excluded[name], WeatherDay.__table__.c[name])
        for name in DayWeather._fields
    }
    merged_values |= {name: statement.excluded[name] for name in ALWAYS_REPLACED_COLUMNS}
    db.session.connection().execute(
        statement.on_conflict_do_update(index_elements=["cell_id", "date"], set_=merged_values),
        rows,
    )
    db.session.execute(
        update(WeatherDay)
        .where(WeatherDay.cell_id == cell.id, WeatherDay.date < today, WeatherDay.hours.isnot(None))
        .values(hours=None)
    )
