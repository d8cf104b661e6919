"""Which forecast days are severe enough for a warning."""

from datetime import date, timedelta
from enum import StrEnum
from typing import NamedTuple

from neerbhoomi.providers.weather import DayWeather

HEAVY_RAIN_MM = 50
# Applied to gusts, since a day's mean wind almost never reaches it.
STORM_GUST_KM_H = 60
WARNING_LEAD_TIME = timedelta(days=2)


class WarningType(StrEnum):
    STORM = "storm"
    HEAVY_RAIN = "heavyRain"


class WeatherWarning(NamedTuple):
    type: WarningType
    date: date
    # The strongest gust in km/h, or the day's rain in mm.
    value: float


def list_day_warnings(day: DayWeather) -> list[WeatherWarning]:
    """Return day's warnings, with the storm first because it endangers people."""
    measures = (
        (WarningType.STORM, day.gust_km_h, STORM_GUST_KM_H),
        (WarningType.HEAVY_RAIN, day.rain_mm, HEAVY_RAIN_MM),
    )
    return [
        WeatherWarning(warning_type, day.date, value)
        for warning_type, value, threshold in measures
        if value is not None and value >= threshold
    ]


def list_warning_dates(today: date) -> list[date]:
    """Return today and the dates that start within WARNING_LEAD_TIME."""
    return [today + timedelta(days=offset) for offset in range(WARNING_LEAD_TIME.days + 1)]
