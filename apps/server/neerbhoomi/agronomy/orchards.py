"""The size of a perennial at its age, and the ground from which it draws water."""

import math
from datetime import timedelta

from neerbhoomi.agronomy.crops import Crop
from neerbhoomi.agronomy.durations import DAYS_PER_YEAR

# FAO-56 lists citrus from 20 % ground cover up to the grown 70 %. Cover is crown width squared.
MIN_TABLE_CROWN_FRACTION = math.sqrt(20 / 70)
# Smaller trees do not bear yet.
MIN_BEARING_CROWN_FRACTION = 0.6
# Farmers count litres for each plant only at wider spacings.
MIN_COUNTED_PLANT_AREA_M2 = 3


def compute_crown_fraction(crop: Crop, age: timedelta) -> float:
    """Return the crown's width as a fraction of a grown plant's. It is 1 for an annual crop."""
    growth = crop.crown_growth
    if growth is None:
        return 1
    grown_fraction = max(0, age.days) / (growth.full_size_years * DAYS_PER_YEAR)
    return min(1, growth.planting_fraction + (1 - growth.planting_fraction) * grown_fraction)


def is_young_orchard(crop: Crop, age: timedelta) -> bool:
    return compute_crown_fraction(crop, age) < MIN_TABLE_CROWN_FRACTION


def get_usual_plant_area(crop: Crop) -> float | None:
    """Return the ground of one plant in m², or None for a closely spaced crop."""
    area_m2 = crop.spacing.row_cm * (crop.spacing.plant_cm or 0) / 100**2
    return area_m2 if area_m2 >= MIN_COUNTED_PLANT_AREA_M2 else None


def compute_basin_fraction(crop: Crop, age: timedelta, plant_area_m2: float | None = None) -> float:
    """Return the fraction of the field that needs water: the basins under the crowns.

    A plant that covers less ground than those of FAO-56's sparsest orchard has a smaller basin, of
    the size that gives it that orchard's cover.
    """
    fraction = min(1, (compute_crown_fraction(crop, age) / MIN_TABLE_CROWN_FRACTION) ** 2)
    if crop.basin_diameter_m and plant_area_m2:
        return min(fraction, math.pi * (crop.basin_diameter_m / 2) ** 2 / plant_area_m2)
    return fraction
