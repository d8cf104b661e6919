"""What satellite indices add to the tables: a corrected Kc, and a depth for each zone."""

from collections.abc import Iterable
from datetime import date, timedelta
from typing import NamedTuple

from neerbhoomi.agronomy.growth import KC_AT_ZERO_NDVI, KC_PER_NDVI, CropCalendar, GrowthStage

MIN_CANOPY_KC = 0.3
MAX_CANOPY_KC = 1.2
FULL_WEIGHT_DAYS = 10
ZERO_WEIGHT_DAYS = 20
RIPENING_STAGES = frozenset({GrowthStage.LATE, GrowthStage.MATURE})
MIN_ZONE_FACTOR = 0.5
MAX_ZONE_FACTOR = 1.5
WEIGHT_BY_AGE = [
    (timedelta(days=age), min(1, (ZERO_WEIGHT_DAYS - age) / (ZERO_WEIGHT_DAYS - FULL_WEIGHT_DAYS)))
    for age in range(ZERO_WEIGHT_DAYS)
]


class CanopyObservation(NamedTuple):
    date: date
    ndvi: float


def convert_ndvi_to_kc(ndvi: float) -> float:
    return min(MAX_CANOPY_KC, max(MIN_CANOPY_KC, KC_PER_NDVI * ndvi + KC_AT_ZERO_NDVI))


def compute_kc_offsets(
    calendar: CropCalendar, observations: Iterable[CanopyObservation]
) -> dict[date, float]:
    """Return what to add to the table's Kc on each date. observations are in date order."""
    if calendar.crop.is_perennial:
        # The relation holds for annual crops. Citrus at NDVI 0.7 has a Kc of 0.65, not 1.08.
        return {}
    offsets = {}
    for observation in observations:
        crop_day = calendar.get_crop_day(observation.date)
        offset = convert_ndvi_to_kc(observation.ndvi) - crop_day.kc
        if crop_day.stage not in RIPENING_STAGES:
            # A canopy that is thin for lack of water must not be given less of it.
            offset = max(0.0, offset)
        for age, weight in WEIGHT_BY_AGE:
            offsets[observation.date + age] = weight * offset
    return offsets


def apply_kc_offset(table_kc: float, offset: float) -> float:
    """Return table_kc plus offset, kept within the canopy's limits as the table moves on."""
    if offset >= 0:
        return max(table_kc, min(MAX_CANOPY_KC, table_kc + offset))
    return min(table_kc, max(MIN_CANOPY_KC, table_kc + offset))


def compute_zone_factor(field_ndwi: float, zone_ndwi: float) -> float:
    """Return a zone's depth as a multiple of the field's. Moisture is NDWI scaled to 0..1."""
    field_moisture, zone_moisture = (field_ndwi + 1) / 2, (zone_ndwi + 1) / 2
    if field_moisture <= 0:
        return 1.0
    factor = 1 + (field_moisture - zone_moisture) / field_moisture
    return min(MAX_ZONE_FACTOR, max(MIN_ZONE_FACTOR, factor))
