"""What a weather provider supplies. None means unknown, and is never the same as 0."""

from dataclasses import dataclass
from datetime import date
from typing import NamedTuple, Protocol


@dataclass(frozen=True)
class WeatherLocation:
    lat: float
    lon: float
    time_zone: str


class HourWeather(NamedTuple):
    """The local hour that starts at `hour` o'clock."""

    hour: int
    temperature_c: float | None
    humidity_pct: float | None
    wind_km_h: float | None
    rain_mm: float | None


class DayWeather(NamedTuple):
    """One local calendar day. Wind is measured at 10 m."""

    date: date
    t_min_c: float | None = None
    t_max_c: float | None = None
    humidity_pct: float | None = None
    wind_km_h: float | None = None
    gust_km_h: float | None = None
    rain_mm: float | None = None
    rain_probability_pct: float | None = None
    solar_radiation_mj_m2: float | None = None
    et0_mm: float | None = None
    weather_code: int | None = None
    # Cloud cover in the late morning, when Sentinel-2 passes.
    pass_cloud_pct: float | None = None
    hours: tuple[HourWeather, ...] = ()


@dataclass(frozen=True)
class WeatherSeries:
    elevation_m: float
    days: list[DayWeather]


FORECAST_DAY_COUNT = 14
PAST_DAY_COUNT = 2
WIND_HEIGHT_M = 10


class WeatherProvider(Protocol):
    def fetch_forecast(self, location: WeatherLocation, *, has_hours: bool) -> WeatherSeries:
        """Return PAST_DAY_COUNT days before today and FORECAST_DAY_COUNT days from today."""

    def fetch_history(
        self, location: WeatherLocation, first_date: date, last_date: date
    ) -> WeatherSeries:
        """Return the temperatures, rain and ET0 of first_date to last_date, both included."""
