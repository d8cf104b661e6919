"""What a day's weather means for a field. Screens, alerts and the assistant all read it here."""

from typing import NamedTuple

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi.agronomy.temperature_limits import find_temperature_limits
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.formatting import format_weekday
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.satellite.canopy import build_field_calendar
from neerbhoomi.weather.spray import SprayAssessment, assess_spraying
from neerbhoomi.weather.warnings import (
    TEMPERATURE_TYPES,
    WeatherWarning,
    get_action_date,
    list_day_warnings,
)


class DayOutlook(NamedTuple):
    day: DayWeather
    warnings: list[WeatherWarning]
    spray: SprayAssessment


def list_field_warnings(field: Field, day: DayWeather) -> list[WeatherWarning]:
    calendar = build_field_calendar(field.current_season)
    return list_day_warnings(day, find_temperature_limits(calendar, day.date))


def assess_day(field: Field, day: DayWeather) -> DayOutlook:
    warnings = list_field_warnings(field, day)
    now = get_local_time(field.time_zone)
    return DayOutlook(day, warnings, assess_spraying(day, warnings, now))


def render_warning_action(field: Field, warning: WeatherWarning, language: Language) -> str:
    """The text names a weekday instead of "today", so that it stays true in a cache."""
    key = f"warnings.{warning.type}.action"
    if warning.type not in TEMPERATURE_TYPES:
        return translate(language, key)
    crop = CROPS[field.current_season.crop_code]
    if crop.is_paddy:
        variant = "paddy"
    else:
        variant = "rainfed" if field.irrigation_type is IrrigationType.RAINFED else "irrigated"
    return translate(
        language,
        f"{key}.{variant}",
        crop=getattr(crop.name, language),
        weekday=format_weekday(language, get_action_date(warning)),
    )
