"""The rain that has fallen, and when the next rain ends."""

from collections.abc import Mapping
from datetime import date, datetime, timedelta
from typing import NamedTuple

from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.weather.field_weather import FieldWeather, compute_elapsed_rain

# Less only wets the leaves, and forecasts have such traces on many days that stay dry.
MIN_RAINY_DAY_MM = 1
PAST_RAIN_PERIOD = timedelta(days=14)
MAX_DRY_SPELL = timedelta(days=60)
HOURS_PER_DAY = 24


class DrySpell(NamedTuple):
    # Tomorrow if it has rained today.
    first_date: date
    # False if the rain before first_date is unknown, so that the spell can be longer.
    is_start_known: bool


def list_fallen_rain(
    weather: FieldWeather, corrections_mm: Mapping[date, float], now: datetime
) -> dict[date, float | None]:
    """Return the rain in mm of each date up to now. The farmer's corrections take precedence."""
    today = now.date()
    rain_mm = {day.date: day.rain_mm for day in weather.days.values() if day.date < today}
    current_day = weather.days.get(today)
    rain_mm[today] = compute_elapsed_rain(current_day, now.hour) if current_day else 0
    return {**rain_mm, **corrections_mm}


def find_dry_spell(rain_mm_by_date: Mapping[date, float | None], today: date) -> DrySpell:
    day = today
    while (rain_mm := rain_mm_by_date.get(day)) is not None and rain_mm < MIN_RAINY_DAY_MM:
        day -= timedelta(days=1)
    return DrySpell(day + timedelta(days=1), is_start_known=rain_mm is not None)


def find_rain_end_hour(day: DayWeather) -> int | None:
    """Return the hour at which day's last rain ends, or None if day is not rainy."""
    if (day.rain_mm or 0) < MIN_RAINY_DAY_MM:
        return None
    return max((hour.hour + 1 for hour in day.hours if hour.rain_mm), default=HOURS_PER_DAY)
