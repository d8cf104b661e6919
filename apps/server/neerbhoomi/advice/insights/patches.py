"""The parts of a scene that differ from the rest of the field.

A thinner stand of healthy leaves lowers every index. Leaves therefore count as dry or pale only
where NDWI or NDRE has fallen by more than the fall of NDVI explains.
"""

from collections.abc import Collection, Sequence
from itertools import compress
from typing import NamedTuple

import numpy as np
import shapely

from neerbhoomi.fields.models import Zone
from neerbhoomi.satellite.history import ClearScene
from neerbhoomi.satellite.indices import IndexName, estimate_index

# Unlike the median, this still describes good crop when over half of the field is weak.
REFERENCE_PERCENTILE = 75

MIN_NDVI_DEFICIT = 0.10
# Bright soil lowers NDVI too, but hardly SAVI.
MIN_SAVI_DEFICIT = 0.04
MIN_LEAF_WATER_DEFICIT = 0.08
MIN_NDRE_DEFICIT = 0.06

MIN_PATCH_SHARE = 0.04
# Three 10 m pixels.
MIN_PATCH_AREA_HA = 0.03
# A severe loss is reported from one pixel on.
SEVERE_NDVI_DEFICIT = 0.3
MIN_SEVERE_AREA_HA = 0.01
# About 10 cm, above the rounding of zone corners.
ADJACENCY_TOLERANCE_DEGREES = 1e-6


class IndexValues(NamedTuple):
    """In the order of IndexName."""

    ndvi: float
    ndwi: float
    ndre: float
    savi: float
    msi: float

    @property
    def leaf_water(self) -> float:
        """NDWI and MSI as one value on the scale of NDWI, since they use the same two bands."""
        return (self.ndwi + (1 - self.msi) / (1 + self.msi)) / 2

    @property
    def leaf_water_anomaly(self) -> float:
        """The difference from a healthy canopy of this NDVI."""
        return self.leaf_water - estimate_index(IndexName.NDWI, self.ndvi)

    @property
    def ndre_anomaly(self) -> float:
        return self.ndre - estimate_index(IndexName.NDRE, self.ndvi)


class Signs(NamedTuple):
    is_thin: bool = False
    is_dry: bool = False
    is_pale: bool = False
    # Wetter than so thin a canopy can be: the satellite sees wet ground through it.
    is_wet: bool = False


def compare_values(values: IndexValues, reference: IndexValues, *, is_grown: bool) -> Signs:
    ndvi_deficit = reference.ndvi - values.ndvi
    is_thin = ndvi_deficit >= MIN_NDVI_DEFICIT and reference.savi - values.savi >= MIN_SAVI_DEFICIT
    if not is_grown:
        # Between small plants, NDWI and NDRE describe the soil.
        return Signs(is_thin)
    water_deficit = reference.leaf_water_anomaly - values.leaf_water_anomaly
    ndre_deficit = reference.ndre_anomaly - values.ndre_anomaly
    return Signs(
        is_thin=is_thin,
        is_dry=min(water_deficit, reference.leaf_water - values.leaf_water)
        >= MIN_LEAF_WATER_DEFICIT,
        is_pale=min(ndre_deficit, reference.ndre - values.ndre) >= MIN_NDRE_DEFICIT,
        is_wet=is_thin and water_deficit <= -MIN_LEAF_WATER_DEFICIT,
    )


class SceneZones:
    """The zones of one scene that cloud does not cover."""

    def __init__(self, scene: ClearScene, zones: Sequence[Zone]) -> None:
        self.date = scene.date
        self._zones = zones
        self._areas_ha = np.array([zone["area_ha"] for zone in zones])
        self._values = np.array([scene.zone_values[name] for name in IndexName], dtype=float).T
        self.visible_ids: set[int] = set(np.flatnonzero(~np.isnan(self._values).any(1)).tolist())
        visible_values = self._values[sorted(self.visible_ids)]
        high, low = np.percentile(
            visible_values, [REFERENCE_PERCENTILE, 100 - REFERENCE_PERCENTILE], axis=0
        ).tolist()
        self.reference = IndexValues(*high)._replace(msi=IndexValues(*low).msi)

    def measure_area(self, zone_ids: Collection[int]) -> float:
        return float(self._areas_ha[list(zone_ids)].sum())

    def compute_mean(self, zone_ids: Collection[int]) -> IndexValues | None:
        """Return the mean by area of zone_ids, or None if cloud covers all of them."""
        visible_ids = sorted(self.visible_ids.intersection(zone_ids))
        if not visible_ids:
            return None
        mean = np.average(self._values[visible_ids], axis=0, weights=self._areas_ha[visible_ids])
        return IndexValues(*mean.tolist())

    def find_signs(self, zone_ids: Collection[int], *, is_grown: bool) -> Signs | None:
        mean = self.compute_mean(zone_ids)
        return None if mean is None else compare_values(mean, self.reference, is_grown=is_grown)

    def find_patches(self, *, is_grown: bool) -> list[list[int]]:
        """Return the ids of each group of touching zones that shows a sign and is worth a walk."""
        rows = self._values.tolist()
        zone_ids = [
            zone_id
            for zone_id in sorted(self.visible_ids)
            if any(compare_values(IndexValues(*rows[zone_id]), self.reference, is_grown=is_grown))
        ]
        return [group for group in group_zones(self._zones, zone_ids) if self._is_notable(group)]

    def _is_notable(self, zone_ids: Collection[int]) -> bool:
        mean = self.compute_mean(zone_ids)
        if mean and self.reference.ndvi - mean.ndvi >= SEVERE_NDVI_DEFICIT:
            return self.measure_area(zone_ids) >= MIN_SEVERE_AREA_HA
        min_area_ha = max(MIN_PATCH_AREA_HA, MIN_PATCH_SHARE * self.measure_area(self.visible_ids))
        return self.measure_area(zone_ids) >= min_area_ha


def group_zones(zones: Sequence[Zone], zone_ids: Sequence[int]) -> list[list[int]]:
    """Split zone_ids into groups whose zones touch."""
    polygons = [
        shapely.Polygon(zones[zone_id]["polygon"]["coordinates"][0]) for zone_id in zone_ids
    ]
    outlines = shapely.buffer(polygons, ADJACENCY_TOLERANCE_DEGREES, join_style="mitre")
    return [
        list(compress(zone_ids, shapely.intersects(part, polygons)))
        for part in shapely.get_parts(shapely.union_all(outlines))
    ]
