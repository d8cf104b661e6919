import datetime as dt
from uuid import UUID

from neerbhoomi.infrastructure.schema import CamelModel, Page
from neerbhoomi.weather.spray import SprayVerdict
from neerbhoomi.weather.warnings import WarningType


class WeatherHourResponse(CamelModel):
    """The daylight hour that starts at `hour` o'clock, local time."""

    hour: int
    temperature_c: float | None
    humidity_pct: float | None
    wind_km_h: float | None
    rain_mm: float | None
    spray_verdict: SprayVerdict


class SprayWindowResponse(CamelModel):
    start_hour: int
    end_hour: int


class WeatherDayResponse(CamelModel):
    """Temperatures are in °C, humidity in % and wind in km/h. Null means unknown."""

    field_id: UUID
    date: dt.date
    t_min: float | None
    t_max: float | None
    humidity_avg: float | None
    wind_avg: float | None
    gust_km_h: float | None
    rain_mm: float | None
    rain_probability_pct: float | None
    et0_mm: float | None
    weather_code: int | None
    fetched_at: dt.datetime | None
    spray_suitable: bool
    spray_verdict: SprayVerdict
    spray_windows: list[SprayWindowResponse]
    hours: list[WeatherHourResponse]
    warning_types: list[WarningType]


class WeatherWarningResponse(CamelModel):
    """value is the strongest gust in km/h, or the day's rain in mm."""

    type: WarningType
    date: dt.date
    value: float


class WeatherForecast(Page[WeatherDayResponse]):
    """items is empty and fetchedAt is null until the first forecast has arrived."""

    warnings: list[WeatherWarningResponse]
    fetched_at: dt.datetime | None
    is_stale: bool
    is_refreshing: bool
    place_name: str | None
    utc_offset_minutes: int
