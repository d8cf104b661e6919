"""The crop outside any patch, compared with its growth stage and with earlier scenes."""

from collections.abc import Sequence
from datetime import date
from statistics import median

import numpy as np

from neerbhoomi.advice.imagery.anomalies import (
    MIN_CLOSED_NDVI,
    IndexAnomalies,
    IndexValues,
    SceneZones,
)
from neerbhoomi.advice.imagery.patches import find_greener_date
from neerbhoomi.advice.imagery.stands import Stand
from neerbhoomi.agronomy.growth import CropCalendar, GrowthStage
from neerbhoomi.satellite.canopy import has_collapsed_early
from neerbhoomi.satellite.indices import IndexName, ZoneClass, classify_value

MIN_FIELD_DECLINE = 0.12
# Yellow flowers lower NDVI and NDRE of a healthy crop.
MIN_FLOWERING_FIELD_DECLINE = 0.25
MIN_FIELD_LEAF_WATER_LOSS = 0.1
MAX_PALE_NDRE_PER_NDVI = 0.5


def is_below_expectation(calendar: CropCalendar, day: date, ndvi: float) -> bool:
    """A late or slow stand can still close before mid-season, and an orchard need never close."""
    is_mid_season = calendar.get_crop_day(day).stage is GrowthStage.MID
    is_green = classify_value(IndexName.NDVI, ndvi) is ZoneClass.HEALTHY
    return is_mid_season and not calendar.crop.is_perennial and not is_green


def has_lost_leaf_water(values: IndexValues, earlier_values: Sequence[IndexValues]) -> bool:
    losses = [
        min(
            earlier.leaf_water - values.leaf_water,
            earlier.leaf_water_residual - values.leaf_water_residual,
        )
        for earlier in earlier_values
        if earlier.ndvi >= MIN_CLOSED_NDVI
    ]
    return bool(losses) and median(losses) >= MIN_FIELD_LEAF_WATER_LOSS


def find_widespread_stress(scene: SceneZones, zone_ids: list[int]) -> IndexAnomalies:
    areas_ha = scene.grid.areas_ha[zone_ids]
    return IndexAnomalies(*(areas_ha @ scene.stress_flags[zone_ids] > areas_ha.sum() / 2).tolist())


def assess_whole_field(
    calendar: CropCalendar, scenes: Sequence[SceneZones], zone_ids: list[int], *, is_grown: bool
) -> Stand:
    """Return the stand of zone_ids in the last of scenes."""
    *earlier_scenes, scene = scenes
    values = scene.compute_mean(zone_ids) or scene.reference
    can_flower = calendar.crop.has_yellow_flowers
    min_decline = MIN_FLOWERING_FIELD_DECLINE if can_flower else MIN_FIELD_DECLINE
    greener_date = find_greener_date(zone_ids, values.ndvi + min_decline, earlier_scenes)
    is_late = calendar.get_crop_day(scene.date).stage is GrowthStage.LATE
    is_ageing = is_late and not calendar.crop.is_perennial
    is_judged = is_grown and bool(zone_ids)
    is_closed = is_judged and not is_ageing and values.ndvi >= MIN_CLOSED_NDVI

    if is_ageing:
        anomalies = IndexAnomalies(is_thin=has_collapsed_early(calendar, scene.date, values.ndvi))
    else:
        earlier_values = [mean for item in earlier_scenes if (mean := item.compute_mean(zone_ids))]
        has_low_water = classify_value(IndexName.NDWI, values.leaf_water) is not ZoneClass.HEALTHY
        has_low_ndre = values.ndre < MAX_PALE_NDRE_PER_NDVI * values.ndvi
        anomalies = IndexAnomalies(
            is_thin=bool(greener_date) or is_below_expectation(calendar, scene.date, values.ndvi),
            is_dry=(is_closed and has_low_water) or has_lost_leaf_water(values, earlier_values),
            is_pale=is_closed and has_low_ndre and not can_flower,
        )
    flags = is_judged & np.logical_or(anomalies, find_widespread_stress(scene, zone_ids))
    return Stand(
        zone_ids=tuple(zone_ids),
        values=values,
        reference=None,
        anomalies=IndexAnomalies(*flags.tolist()),
        magnitude=1 - values.ndvi,
        is_stressed=is_judged and bool(scene.stress_flags[zone_ids].any()),
        greener_date=greener_date,
        has_readable_leaves=is_closed and not can_flower,
        first_seen_date=scene.date,
        first_zone_id=min(zone_ids, default=0),
        escalation_date=scene.date,
    )
