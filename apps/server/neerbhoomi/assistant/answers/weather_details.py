"""The parts of a forecast that are told only when asked for: wind, fog and the chance of rain."""

import math
from collections.abc import Sequence

from neerbhoomi.assistant.answers.wording import format_day
from neerbhoomi.assistant.context import Context
from neerbhoomi.localization.formatting import format_list, format_number
from neerbhoomi.providers.weather import DayWeather

# WMO weather codes.
FOG_CODES = (45, 48)


def format_rounded_down(value: float) -> str:
    """A wind of 14.6 km/h allows spraying, so it must not be told as the limit of 15."""
    return format_number(math.floor(value))


def render_wind(context: Context, day: DayWeather) -> str | None:
    if day.wind_km_h is None or day.humidity_pct is None:
        return None
    return context.translate(
        "weather.wind",
        day=format_day(context, day.date),
        wind=format_rounded_down(day.wind_km_h),
        humidity=format_rounded_down(day.humidity_pct),
    )


def render_winds(context: Context, days: Sequence[DayWeather]) -> str | None:
    speeds = [(day.wind_km_h, day.date) for day in days if day.wind_km_h is not None]
    if len({speed for speed, _ in speeds}) <= 1:
        return render_wind(context, days[0])
    (lowest, calm_date), (highest, windy_date) = min(speeds), max(speeds)
    return context.translate(
        "weather.winds",
        calm_day=format_day(context, calm_date),
        lowest=format_rounded_down(lowest),
        windy_day=format_day(context, windy_date),
        highest=format_rounded_down(highest),
    )


def render_fog(context: Context, days: Sequence[DayWeather]) -> str:
    names = [format_day(context, day.date) for day in days if day.weather_code in FOG_CODES]
    key = "weather.fog" if names else "weather.no_fog"
    return context.translate(key, days=format_list(context.language, names))


def render_rain_chance(context: Context, day: DayWeather) -> str | None:
    if day.rain_probability_pct is None:
        return None
    return context.translate("weather.rain_chance", chance=format_number(day.rain_probability_pct))
