"""When the weather allows spraying."""

from enum import StrEnum
from itertools import groupby
from typing import NamedTuple

from neerbhoomi.providers.weather import DayWeather, HourWeather

MAX_WIND_KM_H = 15
MAX_HUMIDITY_PCT = 85
# Above this, droplets evaporate before they land and sprays can scorch leaves.
MAX_TEMPERATURE_C = 35
DAYLIGHT_HOURS = range(6, 18)
# A spray needs this long on the leaf before rain no longer washes it off.
RAINFAST_HOUR_COUNT = 6
MIN_WINDOW_HOUR_COUNT = 2


class SprayVerdict(StrEnum):
    """SUITABLE, or the first reason against spraying."""

    SUITABLE = "suitable"
    RAIN = "rain"
    WIND = "wind"
    HUMIDITY = "humidity"
    HEAT = "heat"
    UNKNOWN = "unknown"


class SprayWindow(NamedTuple):
    """From start_hour o'clock to end_hour o'clock, local time."""

    start_hour: int
    end_hour: int


def assess_conditions(weather: DayWeather | HourWeather) -> SprayVerdict:
    """Return SUITABLE for wind under 15 km/h, humidity under 85 % and no rain."""
    if (weather.rain_mm or 0) > 0:
        return SprayVerdict.RAIN
    if (weather.wind_km_h or 0) >= MAX_WIND_KM_H:
        return SprayVerdict.WIND
    if (weather.humidity_pct or 0) >= MAX_HUMIDITY_PCT:
        return SprayVerdict.HUMIDITY
    if None in (weather.rain_mm, weather.wind_km_h, weather.humidity_pct):
        return SprayVerdict.UNKNOWN
    return SprayVerdict.SUITABLE


def assess_hour(day: DayWeather, hour: HourWeather) -> SprayVerdict:
    if any(
        0 < later.hour - hour.hour <= RAINFAST_HOUR_COUNT and later.rain_mm for later in day.hours
    ):
        return SprayVerdict.RAIN
    verdict = assess_conditions(hour)
    if verdict is SprayVerdict.SUITABLE and (hour.temperature_c or 0) > MAX_TEMPERATURE_C:
        return SprayVerdict.HEAT
    return verdict


def assess_daylight_hours(day: DayWeather) -> dict[int, SprayVerdict]:
    """Return the verdict by hour. It is empty for a day without an hourly forecast."""
    return {hour.hour: assess_hour(day, hour) for hour in day.hours if hour.hour in DAYLIGHT_HOURS}


def list_spray_windows(day: DayWeather, first_hour: int = 0) -> list[SprayWindow]:
    """Return the runs of suitable daylight hours from first_hour on, earliest first."""
    verdicts = assess_daylight_hours(day)
    windows = []
    for verdict, run in groupby((hour for hour in verdicts if hour >= first_hour), verdicts.get):
        hours = list(run)
        if verdict is SprayVerdict.SUITABLE and len(hours) >= MIN_WINDOW_HOUR_COUNT:
            windows.append(SprayWindow(hours[0], hours[-1] + 1))
    return windows
