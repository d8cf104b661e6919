"""The air temperatures that harm a crop at its stage."""

from datetime import date
from typing import NamedTuple

from neerbhoomi.agronomy.crops import TemperatureLimit
from neerbhoomi.agronomy.growth import TABLE_STAGES, CropCalendar
from neerbhoomi.agronomy.named_stages import get_shown_stage

# A hard frost, and the India Meteorological Department's heat wave, threaten any standing crop.
HARD_FROST_C = -2
HEAT_WAVE_C = 45


class TemperatureLimits(NamedTuple):
    """A minimum at or below frost_c, or a maximum at or above heat_c, harms the crop."""

    frost_c: float
    heat_c: float


def get_stage_limit(limit: TemperatureLimit | None, stage: str, default_c: float) -> float:
    return limit.limit_c if limit and (not limit.stages or stage in limit.stages) else default_c


def find_temperature_limits(calendar: CropCalendar, day: date) -> TemperatureLimits | None:
    """Return None before sowing and after maturity."""
    if calendar.get_crop_day(day).stage not in TABLE_STAGES:
        return None
    stage = get_shown_stage(calendar, day)
    return TemperatureLimits(
        get_stage_limit(calendar.crop.frost, stage, HARD_FROST_C),
        get_stage_limit(calendar.crop.heat, stage, HEAT_WAVE_C),
    )
