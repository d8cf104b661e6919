import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import Base
from neerbhoomi.providers.weather import WeatherLocation


class WeatherCell(Base):
    """A grid cell whose fields share one forecast, and the state of its refresh job."""

    __tablename__ = "weather_cells"

    id: Mapped[int] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(unique=True)
    lat: Mapped[float]
    lon: Mapped[float]
    time_zone: Mapped[str]
    first_needed_date: Mapped[dt.date]
    next_refresh_at: Mapped[dt.datetime] = mapped_column(index=True)
    # The end of a worker's lease or of a retry delay. Unlike next_refresh_at, no view moves it.
    locked_until: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    failure_count: Mapped[int] = mapped_column(default=0)
    fetched_at: Mapped[dt.datetime | None]
    viewed_at: Mapped[dt.datetime]

    @property
    def location(self) -> WeatherLocation:
        return WeatherLocation(self.lat, self.lon, self.time_zone)


class FieldWeatherCell(Base):
    __tablename__ = "field_weather_cells"

    field_id: Mapped[UUID] = mapped_column(
        ForeignKey("fields.id", ondelete="CASCADE"), primary_key=True
    )
    cell_id: Mapped[int] = mapped_column(ForeignKey("weather_cells.id"), index=True)
    # The start of a back-fill that waits because the field's account is over its daily limit.
    deferred_first_date: Mapped[dt.date | None]


class WeatherDay(Base):
    """A cached DayWeather."""

    __tablename__ = "weather_days"

    cell_id: Mapped[int] = mapped_column(
        ForeignKey("weather_cells.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    # True until the day's rain has been fetched after its end.
    is_forecast: Mapped[bool] = mapped_column(default=False)
    t_min_c: Mapped[float | None]
    t_max_c: Mapped[float | None]
    humidity_pct: Mapped[float | None]
    wind_km_h: Mapped[float | None]
    gust_km_h: Mapped[float | None]
    rain_mm: Mapped[float | None]
    rain_probability_pct: Mapped[float | None]
    solar_radiation_mj_m2: Mapped[float | None]
    et0_mm: Mapped[float | None]
    weather_code: Mapped[int | None]
    pass_cloud_pct: Mapped[float | None]
    # One array per HourWeather, in the order of its attributes.
    hours: Mapped[list[list[float | None]] | None] = mapped_column(JSONB(none_as_null=True))
