"""Default crop durations. Winter crops ripen later in the cooler north."""

from typing import NamedTuple

from neerbhoomi.agronomy.crops import Crop

DAYS_PER_YEAR = 365


class RegionalDuration(NamedTuple):
    """duration_days applies at min_latitude_deg or further from the equator."""

    min_latitude_deg: float
    duration_days: int


# Furthest from the equator first. Punjab wheat takes 145 to 158 days; the other rows are
# model-written from the durations of common Indian varieties. Rice counts from transplanting.
REGIONAL_DURATIONS = {
    "wheat": [(28, 150), (25, 130)],
    "barley": [(28, 140), (25, 125)],
    "mustard": [(28, 145), (25, 130)],
    "chickpea": [(28, 150), (24, 125)],
    "lentil": [(28, 145), (0, 120)],
    "rice": [(0, 115)],
}


def list_regional_durations(crop: Crop) -> list[RegionalDuration]:
    """Return crop's durations, of which the first that matches applies. The last always does."""
    durations = [RegionalDuration(*row) for row in REGIONAL_DURATIONS.get(crop.code, [])]
    if not durations or durations[-1].min_latitude_deg > 0:
        table_days = DAYS_PER_YEAR if crop.is_perennial else sum(crop.stage_days)
        durations.append(RegionalDuration(0, table_days))
    return durations


def get_default_duration(crop: Crop, latitude_deg: float) -> int:
    """Return the days from sowing or transplanting to harvest that are usual at latitude_deg."""
    return next(
        duration.duration_days
        for duration in list_regional_durations(crop)
        if abs(latitude_deg) >= duration.min_latitude_deg
    )
