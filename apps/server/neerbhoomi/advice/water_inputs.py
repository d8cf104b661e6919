"""The rain and waterings that a field has received, also from before its balance starts."""

from dataclasses import dataclass
from datetime import date

from neerbhoomi.advice.field_state import FieldState

# Below the balance's threshold, because the weather model can miss most of a local shower.
MIN_RAIN_MM = 2


@dataclass(frozen=True)
class WaterInput:
    date: date
    rain_mm: float
    irrigation_mm: float


def list_water_inputs(state: FieldState) -> list[WaterInput]:
    """Return the dates up to now on which rain fell or a watering was logged, in order."""
    rain_mm_by_date = state.rain.list_fallen_totals()
    irrigation_mm_by_date = state.sum_depths_by_date()
    inputs = [
        WaterInput(day, rain_mm_by_date.get(day, 0), irrigation_mm_by_date.get(day, 0))
        for day in sorted(rain_mm_by_date.keys() | irrigation_mm_by_date.keys())
        if day <= state.today
    ]
    return [item for item in inputs if item.rain_mm >= MIN_RAIN_MM or item.irrigation_mm]
