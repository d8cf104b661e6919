"""The size of a perennial at its age, and the ground from which it draws water."""

import math
from datetime import timedelta

from neerbhoomi.agronomy.crops import Crop
from neerbhoomi.agronomy.durations import DAYS_PER_YEAR

# FAO-56 lists citrus from 20 % ground cover up to the grown 70 %. Cover is crown width squared.
MIN_TABLE_CROWN_SHARE = math.sqrt(20 / 70)


def compute_crown_share(crop: Crop, age: timedelta) -> float:
    """Return the crown's width as a share of a grown plant's. It is 1 for an annual crop."""
    growth = crop.crown_growth
    if growth is None:
        return 1
    grown_fraction = max(0, age.days) / (growth.full_size_years * DAYS_PER_YEAR)
    return min(1, growth.planting_share + (1 - growth.planting_share) * grown_fraction)


def compute_basin_share(crop: Crop, age: timedelta) -> float:
    """Return the share of the field that needs water.

    Plants that cover less of the field than FAO-56's sparsest orchard are watered in basins, each
    of a size that gives it that orchard's cover.
    """
    return min(1, (compute_crown_share(crop, age) / MIN_TABLE_CROWN_SHARE) ** 2)
