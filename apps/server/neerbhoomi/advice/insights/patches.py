"""The parts of a scene that differ from the rest of the field.

A thinner stand of healthy leaves lowers every index. Leaves therefore count as dry or pale only
where NDWI or NDRE has fallen by more than the fall of NDVI explains.
"""

from collections.abc import Collection
from typing import NamedTuple

import numpy as np

from neerbhoomi.advice.insights.zone_grid import ZoneGrid
from neerbhoomi.satellite.history import ClearScene
from neerbhoomi.satellite.indices import IndexName, estimate_index

# Unlike the median, this still describes good crop when over half of the field is weak.
REFERENCE_PERCENTILE = 75

# Below this, soil shows between the plants and lowers NDWI and NDRE.
MIN_CLOSED_NDVI = 0.6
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


def compare_values(values: IndexValues, reference: IndexValues, factor: float = 1) -> Signs:
    """Return the signs of values against reference, with each threshold multiplied by factor."""
    water_deficit = reference.leaf_water - values.leaf_water
    unexplained_water_deficit = reference.leaf_water_anomaly - values.leaf_water_anomaly
    ndre_deficit = min(reference.ndre - values.ndre, reference.ndre_anomaly - values.ndre_anomaly)
    is_thin = (
        reference.ndvi - values.ndvi >= factor * MIN_NDVI_DEFICIT
        and reference.savi - values.savi >= factor * MIN_SAVI_DEFICIT
    )
    return Signs(
        is_thin=is_thin,
        is_dry=min(water_deficit, unexplained_water_deficit) >= factor * MIN_LEAF_WATER_DEFICIT,
        is_pale=reference.ndvi >= MIN_CLOSED_NDVI and ndre_deficit >= factor * MIN_NDRE_DEFICIT,
        is_wet=is_thin and unexplained_water_deficit <= -factor * MIN_LEAF_WATER_DEFICIT,
    )


class SceneZones:
    """The zones of one scene that cloud does not cover."""

    def __init__(self, scene: ClearScene, grid: ZoneGrid, *, is_grown: bool = True) -> None:
        self.date = scene.date
        self._grid = grid
        self._is_grown = is_grown
        self._values = np.array([scene.zone_values[name] for name in IndexName], dtype=float).T
        self.visible_ids: set[int] = set(np.flatnonzero(~np.isnan(self._values).any(1)).tolist())
        visible_values = self._values[sorted(self.visible_ids)]
        high, low = np.percentile(
            visible_values, [REFERENCE_PERCENTILE, 100 - REFERENCE_PERCENTILE], axis=0
        ).tolist()
        self.reference = IndexValues(*high)._replace(msi=IndexValues(*low).msi)

    def compute_mean(self, zone_ids: Collection[int]) -> IndexValues | None:
        """Return the mean by area of zone_ids, or None if cloud covers all of them."""
        visible_ids = sorted(self.visible_ids.intersection(zone_ids))
        if not visible_ids:
            return None
        weights = self._grid.areas_ha[visible_ids]
        return IndexValues(*np.average(self._values[visible_ids], 0, weights).tolist())

    def find_signs(self, zone_ids: Collection[int]) -> Signs | None:
        """Return None if cloud covers all of zone_ids."""
        mean = self.compute_mean(zone_ids)
        if mean is None:
            return None
        # A bund or road imitates every sign, so a strip along the edge needs twice the deficit.
        factor = 1 + self._grid.measure_edge_share(zone_ids)
        signs = compare_values(mean, self.reference, factor)
        if signs.is_thin:
            # The patch is real, so do not rule out the cause that is cheapest to check.
            signs = signs._replace(is_dry=compare_values(mean, self.reference).is_dry)
        return self._limit_to_phase(signs)

    def find_patches(self) -> dict[tuple[int, ...], Signs]:
        """Return the signs of each group of touching zones that has any and is worth a walk."""
        rows = self._values.tolist()
        zone_ids = [
            zone_id
            for zone_id in sorted(self.visible_ids)
            if any(
                self._limit_to_phase(compare_values(IndexValues(*rows[zone_id]), self.reference))
            )
        ]
        return {
            tuple(group): signs
            for group in self._grid.group_zones(zone_ids)
            if self._is_large_enough(group) and (signs := self.find_signs(group)) and any(signs)
        }

    def _limit_to_phase(self, signs: Signs) -> Signs:
        """Between small plants, NDWI and NDRE describe the soil."""
        return signs if self._is_grown else Signs(signs.is_thin)

    def _is_large_enough(self, zone_ids: Collection[int]) -> bool:
        area_ha = self._grid.measure_area(zone_ids)
        mean = self.compute_mean(zone_ids)
        if mean and self.reference.ndvi - mean.ndvi >= SEVERE_NDVI_DEFICIT:
            return area_ha >= MIN_SEVERE_AREA_HA
        visible_area_ha = self._grid.measure_area(self.visible_ids)
        return area_ha >= max(MIN_PATCH_AREA_HA, MIN_PATCH_SHARE * visible_area_ha)
