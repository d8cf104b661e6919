"""Reads of the weather cache. They never wait for the provider."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, select

from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.providers.weather import DayWeather, HourWeather
from neerbhoomi.weather.models import FieldWeatherCell, WeatherCell, WeatherDay

# Every cell is refreshed at least daily, so an older forecast means that refreshes fail.
STALE_AGE = timedelta(hours=30)
# A refresh that has been due for longer is no longer expected soon.
MAX_REFRESH_DELAY = timedelta(minutes=5)
DAY_COLUMNS = [WeatherDay.__table__.c[name] for name in DayWeather._fields if name != "hours"]
HOURS_COLUMN = case((WeatherDay.date <= bindparam("last_hourly_date"), WeatherDay.hours))
# Built once, since building a statement takes longer than running it.
LINKS_QUERY = (
    select(
        FieldWeatherCell.field_id,
        WeatherCell.id,
        WeatherCell.fetched_at,
        WeatherCell.next_refresh_at,
        WeatherCell.failure_count,
    )
    .join(WeatherCell)
    .where(FieldWeatherCell.field_id.in_(bindparam("field_ids")))
)
DAYS_QUERY = (
    select(WeatherDay.cell_id, *DAY_COLUMNS, HOURS_COLUMN)
    .where(
        WeatherDay.cell_id.in_(bindparam("cell_ids")), WeatherDay.date >= bindparam("first_date")
    )
    .order_by(WeatherDay.date)
)


@dataclass(frozen=True)
class FieldWeather:
    cell_id: int | None
    # None until the first forecast has arrived.
    fetched_at: datetime | None
    # In date order. A date can be missing.
    days: dict[date, DayWeather]
    # Days that are missing can be expected within seconds.
    is_refreshing: bool = False

    def is_older_than(self, age: timedelta) -> bool:
        return self.fetched_at is None or get_current_time() - self.fetched_at > age

    @property
    def is_stale(self) -> bool:
        return self.is_older_than(STALE_AGE)

    @property
    def is_service_down(self) -> bool:
        """Whether the first forecast was requested, and the request failed or is overdue."""
        return self.cell_id is not None and self.fetched_at is None and not self.is_refreshing


def load_weather_by_field(
    fields: Sequence[Field], first_date: date, *, has_all_hours: bool = False
) -> dict[UUID, FieldWeather]:
    """Return each field's cached days from first_date on, in two queries.

    Hours are most of a forecast's bytes, so by default they are read only for the first days.
    """
    now = get_current_time()
    last_hourly_date = date.max if has_all_hours else now.date() + timedelta(days=2)
    links = db.session.execute(LINKS_QUERY, {"field_ids": [field.id for field in fields]}).all()
    rows: Sequence[Any] = db.session.execute(
        DAYS_QUERY,
        {
            "cell_ids": list({link.id for link in links}),
            "first_date": first_date,
            "last_hourly_date": last_hourly_date,
        },
    ).all()

    days_by_cell: dict[int, dict[date, DayWeather]] = defaultdict(dict)
    for cell_id, *values, hours in rows:
        day = DayWeather._make((*values, tuple(map(HourWeather._make, hours or ()))))
        days_by_cell[cell_id][day.date] = day

    weather_by_field = {field.id: FieldWeather(None, None, {}) for field in fields}
    for field_id, cell_id, fetched_at, next_refresh_at, failure_count in links:
        is_refreshing = failure_count == 0 and now - MAX_REFRESH_DELAY < next_refresh_at <= now
        weather_by_field[field_id] = FieldWeather(
            cell_id, fetched_at, days_by_cell[cell_id], is_refreshing
        )
    return weather_by_field


def load_field_weather(field: Field, first_date: date) -> FieldWeather:
    return load_weather_by_field([field], first_date, has_all_hours=True)[field.id]


def compute_elapsed_rain(day: DayWeather, local_hour: int) -> float:
    """Return the rain in mm of day's hours that ended by local_hour; 0 without hourly data."""
    return sum(hour.rain_mm or 0 for hour in day.hours if hour.hour < local_hour)
