"""Invented weather with India's seasons, repeatable for a location and date."""

import math
import random
from collections.abc import Mapping
from datetime import date, timedelta
from typing import Any

from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.providers.weather import (
    FORECAST_DAY_COUNT,
    PAST_DAY_COUNT,
    DayWeather,
    HourWeather,
    WeatherLocation,
    WeatherSeries,
)

ELEVATION_M = 200
RAIN_CHANCE_BY_MONTH = (0.06, 0.08, 0.06, 0.06, 0.1, 0.35, 0.55, 0.5, 0.35, 0.18, 0.1, 0.06)
MEAN_RAIN_MM = 11
RAIN_HOURS = range(14, 18)
# WMO codes: clear, mainly clear, partly cloudy and overcast; then slight, moderate and heavy rain.
DRY_WEATHER_CODES = (0, 0, 0, 1, 1, 2, 2, 3)
RAIN_WEATHER_CODES = ((30, 65), (8, 63), (0, 61))


def generate_day(location: WeatherLocation, day: date, rain_mm: float | None) -> DayWeather:
    """Return a typical day, with the given rain_mm or a random one."""
    generator = random.Random(f"{location.lat:.0f}:{location.lon:.0f}:{day}")
    random_rain_mm = generator.expovariate(1 / MEAN_RAIN_MM)
    is_rainy = generator.random() < RAIN_CHANCE_BY_MONTH[day.month - 1]
    if rain_mm is None:
        rain_mm = round(random_rain_mm, 1) if is_rainy else 0

    weather_code = generator.choice(DRY_WEATHER_CODES)
    cloud_fraction = 0.05 + 0.25 * weather_code
    if rain_mm > 0:
        weather_code = next(code for depth_mm, code in RAIN_WEATHER_CODES if rain_mm > depth_mm)
        cloud_fraction = 0.95

    # -1 in midwinter and 1 in midsummer; seasons differ more away from the equator.
    season = -math.cos(2 * math.pi * day.timetuple().tm_yday / 365) * math.copysign(1, location.lat)
    seasonality = min(1.3, max(0.1, (abs(location.lat) - 6) / 25))
    mean_temperature_c = 28 - 5 * seasonality + 10 * seasonality * season + generator.gauss(0, 0.8)
    half_range_c = (4.5 + 3 * seasonality) * (1 - 0.45 * cloud_fraction)
    wind_km_h = generator.uniform(5, 12) + min(rain_mm, 60) / 4
    clear_radiation_mj_m2 = 22 + (7 * season - 1) * seasonality
    return DayWeather(
        date=day,
        t_min_c=round(mean_temperature_c - half_range_c, 1),
        t_max_c=round(mean_temperature_c + half_range_c, 1),
        humidity_pct=round(generator.uniform(50, 58) + 34 * cloud_fraction),
        wind_km_h=round(wind_km_h, 1),
        gust_km_h=round(2 * wind_km_h, 1),
        rain_mm=rain_mm,
        rain_probability_pct=min(98, round(55 + 2 * rain_mm)) if rain_mm else 5 * weather_code,
        solar_radiation_mj_m2=round(clear_radiation_mj_m2 * (1 - 0.55 * cloud_fraction), 1),
        weather_code=weather_code,
        pass_cloud_pct=round(100 * cloud_fraction),
    )


def generate_hours(day: DayWeather) -> tuple[HourWeather, ...]:
    """Spread day over 24 hours, with a warm, dry and windy afternoon."""
    if (
        day.t_min_c is None
        or day.t_max_c is None
        or day.humidity_pct is None
        or day.wind_km_h is None
        or day.rain_mm is None
    ):
        return ()
    hours = []
    for hour in range(24):
        # 1 at 14:00 and -1 at 02:00.
        phase = math.cos(2 * math.pi * (hour - 14) / 24)
        temperature_c = day.t_min_c + (day.t_max_c - day.t_min_c) * (phase + 1) / 2
        hours.append(
            HourWeather(
                hour=hour,
                temperature_c=round(temperature_c, 1),
                humidity_pct=min(100, round(day.humidity_pct - 18 * phase)),
                wind_km_h=round(day.wind_km_h * (1 + 0.7 * phase), 1),
                rain_mm=day.rain_mm / len(RAIN_HOURS) if hour in RAIN_HOURS else 0,
            )
        )
    return tuple(hours)


class StandInWeatherProvider:
    """Supplies no ET0 unless told to, so that the server's Penman-Monteith code computes it."""

    def __init__(
        self,
        daily_values: Mapping[str, Any] | None = None,
        changes_by_offset: Mapping[int, Mapping[str, Any]] | None = None,
    ) -> None:
        self.daily_values = dict(daily_values or {})
        self.changes_by_offset = dict(changes_by_offset or {})

    def fetch_forecast(self, location: WeatherLocation, *, has_hours: bool) -> WeatherSeries:
        days = self._build_days(location, range(-PAST_DAY_COUNT, FORECAST_DAY_COUNT))
        if has_hours:
            return WeatherSeries(
                ELEVATION_M, [day._replace(hours=generate_hours(day)) for day in days]
            )
        return WeatherSeries(ELEVATION_M, [day._replace(pass_cloud_pct=None) for day in days])

    def fetch_history(
        self, location: WeatherLocation, first_date: date, last_date: date
    ) -> WeatherSeries:
        today = get_local_time(location.time_zone).date()
        offsets = range((first_date - today).days, (last_date - today).days + 1)
        return WeatherSeries(ELEVATION_M, self._build_days(location, offsets))

    def _build_days(self, location: WeatherLocation, offsets: range) -> list[DayWeather]:
        today = get_local_time(location.time_zone).date()
        days = []
        for offset in offsets:
            changes = {**self.daily_values, **self.changes_by_offset.get(offset, {})}
            day = generate_day(location, today + timedelta(days=offset), changes.get("rain_mm"))
            days.append(day._replace(**changes))
        return days
