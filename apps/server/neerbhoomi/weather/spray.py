"""When the weather allows spraying: one verdict a day, with its windows."""

from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import date, datetime
from enum import StrEnum
from itertools import groupby
from typing import NamedTuple

from neerbhoomi.providers.weather import DayWeather, HourWeather
from neerbhoomi.weather.warnings import WarningType, WeatherWarning

MAX_WIND_KM_H = 15
MAX_HUMIDITY_PCT = 85
# Above this, droplets evaporate before they land.
MAX_TEMPERATURE_C = 35
# A spray can scorch leaves that frost or heat has stressed, also in the mild hours of that day.
# Leaves freeze while the air at 2 m is still above 0.
MAX_FROST_C = 3
HEAT_STRESS_C = 42
DAYLIGHT_HOURS = range(6, 18)
MIN_WINDOW_HOUR_COUNT = 2
# With less of a window left, there is no time to mix and apply a tank.
MIN_REMAINING_HOUR_COUNT = 1


class SprayVerdict(StrEnum):
    """SUITABLE, or the first reason against spraying."""

    SUITABLE = "suitable"
    STORM = "storm"
    RAIN = "rain"
    FROST = "frost"
    HEAT = "heat"
    WIND = "wind"
    HUMIDITY = "humidity"
    UNKNOWN = "unknown"
    # The weather suits, but too little of its window is left.
    OVER = "over"


VERDICTS_BY_WARNING = {
    WarningType.STORM: SprayVerdict.STORM,
    WarningType.HEAVY_RAIN: SprayVerdict.RAIN,
    WarningType.FROST: SprayVerdict.FROST,
    WarningType.HEAT: SprayVerdict.HEAT,
}


class SprayWindow(NamedTuple):
    """From start_hour o'clock to end_hour o'clock, local time."""

    start_hour: int
    end_hour: int


class SprayAssessment(NamedTuple):
    verdict: SprayVerdict
    # Earliest first. It is empty unless verdict is SUITABLE, and then never empty.
    windows: Sequence[SprayWindow] = ()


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


def assess_hour(hour: HourWeather) -> SprayVerdict:
    verdict = assess_conditions(hour)
    if verdict is SprayVerdict.SUITABLE and (hour.temperature_c or 0) > MAX_TEMPERATURE_C:
        return SprayVerdict.HEAT
    return verdict


def assess_daily_values(day: DayWeather, warnings: Sequence[WeatherWarning]) -> SprayVerdict:
    if warnings:
        return VERDICTS_BY_WARNING[warnings[0].type]
    if day.t_min_c is not None and day.t_min_c <= MAX_FROST_C:
        return SprayVerdict.FROST
    if (day.t_max_c or 0) >= HEAT_STRESS_C:
        return SprayVerdict.HEAT
    return assess_conditions(day)


def list_windows(verdicts_by_hour: Mapping[int, SprayVerdict]) -> list[SprayWindow]:
    windows = []
    for verdict, run in groupby(DAYLIGHT_HOURS, verdicts_by_hour.get):
        hours = list(run)
        if verdict is SprayVerdict.SUITABLE and len(hours) >= MIN_WINDOW_HOUR_COUNT:
            windows.append(SprayWindow(hours[0], hours[-1] + 1))
    return windows


def assess_daylight_hours(day: DayWeather) -> SprayAssessment:
    """Return the windows of a day whose daily values suit, or its hours' most frequent reason."""
    verdicts = {hour.hour: assess_hour(hour) for hour in day.hours if hour.hour in DAYLIGHT_HOURS}
    if set(verdicts.values()) <= {SprayVerdict.UNKNOWN}:
        # Without hourly values, the cool hours of a hot day cannot be named.
        if (day.t_max_c or 0) > MAX_TEMPERATURE_C:
            return SprayAssessment(SprayVerdict.HEAT)
        verdicts = dict.fromkeys(DAYLIGHT_HOURS, SprayVerdict.SUITABLE)
    if windows := list_windows(verdicts):
        return SprayAssessment(SprayVerdict.SUITABLE, windows)
    reasons = Counter(item for item in verdicts.values() if item is not SprayVerdict.SUITABLE)
    return SprayAssessment(reasons.most_common(1)[0][0] if reasons else SprayVerdict.UNKNOWN)


def list_remaining_windows(
    windows: Sequence[SprayWindow], day: date, now: datetime
) -> Sequence[SprayWindow]:
    """The app repeats this on a cached forecast; both follow tests/weather/window_cases.json."""
    if day != now.date():
        return windows if day > now.date() else []
    return [
        SprayWindow(max(window.start_hour, now.hour), window.end_hour)
        for window in windows
        if window.end_hour - (now.hour + now.minute / 60) >= MIN_REMAINING_HOUR_COUNT
    ]


def assess_spraying(
    day: DayWeather, warnings: Sequence[WeatherWarning], now: datetime
) -> SprayAssessment:
    """Return the verdict on what is left of day at now, which is the field's local time."""
    verdict = assess_daily_values(day, warnings)
    if verdict is not SprayVerdict.SUITABLE:
        return SprayAssessment(verdict)
    assessment = assess_daylight_hours(day)
    if assessment.verdict is not SprayVerdict.SUITABLE:
        return assessment
    windows = list_remaining_windows(assessment.windows, day.date, now)
    return SprayAssessment(SprayVerdict.SUITABLE if windows else SprayVerdict.OVER, windows)


def get_hour_verdict(assessment: SprayAssessment, hour: HourWeather) -> SprayVerdict:
    """Return SUITABLE inside a window of assessment, or else the hour's or the day's reason."""
    if any(window.start_hour <= hour.hour < window.end_hour for window in assessment.windows):
        return SprayVerdict.SUITABLE
    reasons = (assess_hour(hour), assessment.verdict, SprayVerdict.OVER)
    return next(reason for reason in reasons if reason is not SprayVerdict.SUITABLE)
