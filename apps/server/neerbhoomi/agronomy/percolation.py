"""A paddy's own percolation, learned from the days on which the farmer saw no standing water."""

from collections.abc import Sequence
from itertools import takewhile
from statistics import fmean

from neerbhoomi.agronomy.water_balance import BalanceDay

# PAU's trials on sandy loam lose 20 mm a day.
MAX_PERCOLATION_MM = 25
AVERAGED_ESTIMATE_COUNT = 3


def estimate_percolation(history: Sequence[BalanceDay], percolation_mm: float) -> float | None:
    """Return the daily loss in mm that would have drained the field by history's last day.

    percolation_mm is the loss with which history was computed. Returns None if the field has
    drained in history too, or has no logged watering to count from.
    """
    level_mm = history[-1].water_level_mm or 0
    day_count = len(list(takewhile(lambda day: not day.inputs.irrigation_mm, reversed(history))))
    if level_mm <= 0 or day_count in (0, len(history)):
        return None
    if any(day.effective_rain_mm for day in history[-day_count:]):
        # The missing water may be modelled rain that never fell.
        return None
    return min(MAX_PERCOLATION_MM, percolation_mm + level_mm / day_count)


def average_percolation(table_mm: float, estimates_mm: Sequence[float]) -> float:
    """Return the mean of the latest estimates_mm, among which table_mm counts as the oldest."""
    return fmean([table_mm, *estimates_mm][-AVERAGED_ESTIMATE_COUNT:])
