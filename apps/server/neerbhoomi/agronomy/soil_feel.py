"""Correction of depletion by the farmer's hand test: a fistful of soil from one hand deep."""

from enum import StrEnum
from typing import NamedTuple


class SoilFeel(StrEnum):
    DRY = "dry"
    DRYING = "drying"
    MOIST = "moist"
    WET = "wet"

    @property
    def has_enough_water(self) -> bool:
        return self in (SoilFeel.MOIST, SoilFeel.WET)


class DepletionRange(NamedTuple):
    """In multiples of the readily available water. Dry soil has used all of it."""

    low: float
    typical: float
    high: float


DEPLETION_RANGES = {
    SoilFeel.WET: DepletionRange(0, 0, 0.1),
    SoilFeel.MOIST: DepletionRange(0, 0.3, 0.5),
    SoilFeel.DRYING: DepletionRange(0.5, 0.75, 1),
    SoilFeel.DRY: DepletionRange(1, 1.25, float("inf")),
}
# Dry is the driest answer, so it lies past the trigger also where that exceeds RAW, as for a
# drought-tolerant or ripening crop. The margin makes up for a weight below 1.
DRY_TRIGGER_FACTOR = 1.1
# A hand test is right about 7 times in 10, so it never overrules a fresh log completely.
MIN_CHECK_WEIGHT = 0.6
MAX_CHECK_WEIGHT = 0.9
# Errors of rain and ETc add up, and an unlogged watering becomes likelier, with every day.
WEIGHT_PER_DAY = 0.02


class SoilCheckObservation(NamedTuple):
    feel: SoilFeel
    # From 0 to 1: how far depletion moves towards that of feel.
    weight: float
    # The depletion at which the root zone is refilled on the day of the check.
    trigger_mm: float = 0


def compute_check_weight(unobserved_day_count: int | None) -> float:
    """unobserved_day_count is the time since the last logged watering or check, if there is one."""
    if unobserved_day_count is None:
        return 1
    return min(MAX_CHECK_WEIGHT, MIN_CHECK_WEIGHT + WEIGHT_PER_DAY * unobserved_day_count)


def compute_felt_depletions(check: SoilCheckObservation, raw_mm: float) -> tuple[float, ...]:
    """Return the lowest, typical and highest depletion in mm of soil that has check's feel."""
    low_mm, typical_mm, high_mm = (multiple * raw_mm for multiple in DEPLETION_RANGES[check.feel])
    if check.feel is SoilFeel.DRY:
        low_mm = max(low_mm, check.trigger_mm)
        typical_mm = max(typical_mm, DRY_TRIGGER_FACTOR * check.trigger_mm)
    return low_mm, typical_mm, high_mm


def fuse_soil_check(
    depletion_mm: float, raw_mm: float, water_input_mm: float, check: SoilCheckObservation
) -> float:
    """Return depletion_mm moved towards check, unless they agree.

    water_input_mm is the rain and irrigation of the day. Soil that felt dry was tested before it.
    """
    later_water_mm = 0 if check.feel.has_enough_water else water_input_mm
    low_mm, typical_mm, high_mm = (
        max(0.0, felt_mm - later_water_mm) for felt_mm in compute_felt_depletions(check, raw_mm)
    )
    if low_mm <= depletion_mm <= high_mm and check.weight < 1:
        return depletion_mm
    return depletion_mm + check.weight * (typical_mm - depletion_mm)
