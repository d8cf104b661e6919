"""Which forecast days are severe enough for a warning."""

import math
from datetime import date, timedelta
from enum import StrEnum
from typing import NamedTuple

from neerbhoomi.agronomy.lodging import STORM_GUST_KM_H
from neerbhoomi.agronomy.temperature_limits import TemperatureLimits
from neerbhoomi.providers.weather import DayWeather

HEAVY_RAIN_MM = 50
WARNING_LEAD_TIME = timedelta(days=2)


class WarningType(StrEnum):
    STORM = "storm"
    HEAVY_RAIN = "heavyRain"
    FROST = "frost"
    HEAT = "heat"


TEMPERATURE_TYPES = (WarningType.FROST, WarningType.HEAT)


class WeatherWarning(NamedTuple):
    type: WarningType
    date: date
    # The strongest gust in km/h, the day's rain in mm, or its lowest or highest temperature in °C.
    value: float


def get_action_date(warning: WeatherWarning) -> date:
    """Return the last date on which the farmer can act. A date's frost comes before its dawn."""
    return warning.date - timedelta(days=1 if warning.type is WarningType.FROST else 0)


def is_warning_active(warning: WeatherWarning, today: date) -> bool:
    return today <= get_action_date(warning) <= today + WARNING_LEAD_TIME


def list_day_warnings(
    day: DayWeather, limits: TemperatureLimits | None = None
) -> list[WeatherWarning]:
    """Return day's warnings, the storm first because it endangers people.

    Frost and heat are warned of only where a crop with limits is growing.
    """
    warnings = []
    if day.gust_km_h is not None and day.gust_km_h >= STORM_GUST_KM_H:
        # Wind is rounded down wherever it is shown, so that no figure overstates a limit.
        warnings.append(WeatherWarning(WarningType.STORM, day.date, math.floor(day.gust_km_h)))
    if day.rain_mm is not None and day.rain_mm >= HEAVY_RAIN_MM:
        warnings.append(WeatherWarning(WarningType.HEAVY_RAIN, day.date, day.rain_mm))
    if limits and day.t_min_c is not None and day.t_min_c <= limits.frost_c:
        warnings.append(WeatherWarning(WarningType.FROST, day.date, day.t_min_c))
    if limits and day.t_max_c is not None and day.t_max_c >= limits.heat_c:
        warnings.append(WeatherWarning(WarningType.HEAT, day.date, day.t_max_c))
    return warnings


def list_warning_dates(today: date) -> list[date]:
    """Return today and the dates that start within WARNING_LEAD_TIME."""
    return [today + timedelta(days=offset) for offset in range(WARNING_LEAD_TIME.days + 1)]
