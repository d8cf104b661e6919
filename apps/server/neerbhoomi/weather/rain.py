"""The rain that has fallen, and when the next rain ends."""

from collections.abc import Mapping
from dataclasses import dataclass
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


@dataclass(frozen=True)
class FieldRain:
    """A field's rain in mm. The farmer's corrections take precedence over the weather."""

    weather: FieldWeather
    corrections_mm: Mapping[date, float]
    # In the field's time zone.
    now: datetime

    def get_daily_total(self, day: date) -> float | None:
        """Return the rain of the whole day, fallen or forecast, or None if it is unknown."""
        weather = self.weather.days.get(day)
        return self.corrections_mm.get(day, weather.rain_mm if weather else None)

    def compute_fallen_total(self, day: date) -> float | None:
        """Like get_daily_total, but without the forecast for the remaining hours of today."""
        weather = self.weather.days.get(day)
        if weather and day == self.now.date() and day not in self.corrections_mm:
            return compute_elapsed_rain(weather, self.now.hour)
        return self.get_daily_total(day)

    def list_fallen_totals(self) -> dict[date, float]:
        """Return the rain of each date up to now on which it is known, in date order."""
        today = self.now.date()
        return {
            day: rain_mm
            for day in sorted(self.weather.days.keys() | self.corrections_mm.keys())
            if day <= today and (rain_mm := self.compute_fallen_total(day)) is not None
        }


def find_dry_spell(rain_mm_by_date: Mapping[date, float], today: date) -> DrySpell:
    """Today counts as dry if its rain is unknown."""
    day = today if today in rain_mm_by_date else today - timedelta(days=1)
    while (rain_mm := rain_mm_by_date.get(day)) is not None and rain_mm < MIN_RAINY_DAY_MM:
        day -= timedelta(days=1)
    return DrySpell(day + timedelta(days=1), is_start_known=rain_mm is not None)


def find_rain_end_hour(day: DayWeather) -> int | None:
    """Return the hour at which day's last rain ends, or None if day is not rainy."""
    if (day.rain_mm or 0) < MIN_RAINY_DAY_MM:
        return None
    return max((hour.hour + 1 for hour in day.hours if hour.rain_mm), default=HOURS_PER_DAY)
