"""How each zone of one scene differs from the rest of the field.

A thinner stand of healthy leaves lowers every index. Leaves therefore count as dry or pale only
where NDWI or NDRE has fallen by more than the fall of NDVI explains.
"""

from collections.abc import Collection
from functools import cached_property
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from neerbhoomi.advice.imagery.zone_grid import ZoneGrid
from neerbhoomi.satellite.coverage import Floats
from neerbhoomi.satellite.encoding import decode_zone_matrix
from neerbhoomi.satellite.history import ClearScene
from neerbhoomi.satellite.indices import INDEX_SCALES, IndexName, estimate_indices

# Unlike the median, this still describes good crop when over half of the field is weak.
REFERENCE_PERCENTILE = 75
# Below this, soil shows between the plants and lowers NDWI and NDRE.
MIN_CLOSED_NDVI = 0.6
MIN_NDVI_DEFICIT = 0.10
# Bright soil lowers NDVI too, but hardly SAVI.
MIN_SAVI_DEFICIT = 0.04
MIN_LEAF_WATER_DEFICIT = 0.08
MIN_NDRE_DEFICIT = 0.06
# In standard deviations of the field's own noise.
MIN_SIGNAL_TO_NOISE = 3
# One standard deviation apart in normal noise, and above any patch that leaves 40 % of good crop.
NOISE_PERCENTILES = (60, 90)
# MSI rises with stress, and the other indices fall.
DIRECTIONS = np.array([np.sign(scale.dense - scale.bare) for scale in INDEX_SCALES.values()])
STRESS_THRESHOLDS = np.array([scale.stressed for scale in INDEX_SCALES.values()])
HEALTHY_THRESHOLDS = np.array([scale.healthy for scale in INDEX_SCALES.values()])


def compute_percentiles(values: Floats, percentiles: Collection[int]) -> Floats:
    """Return the nearest-rank percentiles of each column."""
    ranks = [round(percentile / 100 * (len(values) - 1)) for percentile in percentiles]
    return np.sort(values, axis=0)[ranks]


def compute_leaf_water[T: (float, Floats)](ndwi: T, msi: T) -> T:
    """Return NDWI and MSI as one value on the scale of NDWI, since they use the same two bands."""
    return (ndwi + (1 - msi) / (1 + msi)) / 2


class IndexValues(NamedTuple):
    """In the order of IndexName."""

    ndvi: float
    ndwi: float
    ndre: float
    savi: float
    msi: float

    @property
    def leaf_water(self) -> float:
        return compute_leaf_water(self.ndwi, self.msi)

    @property
    def leaf_water_residual(self) -> float:
        """The difference from a healthy canopy of this NDVI."""
        return self.leaf_water - float(estimate_indices(IndexName.NDWI, self.ndvi))

    @property
    def ndre_residual(self) -> float:
        return self.ndre - float(estimate_indices(IndexName.NDRE, self.ndvi))

    def measure_deficit(self, reference: "IndexValues") -> float:
        """Return the summed shortfall of greenness, leaf water and leaf colour."""
        pairs = (
            (reference.ndvi, self.ndvi),
            (reference.leaf_water, self.leaf_water),
            (reference.ndre, self.ndre),
        )
        return sum(max(0, expected - actual) for expected, actual in pairs)


class IndexAnomalies(NamedTuple):
    """Also the columns of every matrix of scores or flags."""

    is_thin: bool = False
    is_dry: bool = False
    is_pale: bool = False

    def list_index_names(self) -> list[IndexName]:
        """Return the indices that show these anomalies, the most specific first."""
        return [
            *([IndexName.NDWI, IndexName.MSI] if self.is_dry else []),
            *([IndexName.NDRE] if self.is_pale else []),
            *([IndexName.NDVI, IndexName.SAVI] if self.is_thin else []),
        ]


class SceneZones:
    """The zones of one scene that hold crop and that cloud does not cover."""

    def __init__(
        self, scene: ClearScene, grid: ZoneGrid, not_crop_ids: Collection[int] = ()
    ) -> None:
        self.date = scene.date
        self.grid = grid
        self._values = decode_zone_matrix(scene.encoded_values)
        self._mean_values = IndexValues(*scene.means.values())
        self.covered_ids = frozenset(np.flatnonzero(np.isnan(self._values[:, 0])).tolist())
        self._values[list(not_crop_ids)] = np.nan
        self.visible_ids = frozenset(np.flatnonzero(~np.isnan(self._values[:, 0])).tolist())
        # Each of the following scenes compares itself with the same zones of this one.
        self._means_by_zone_ids: dict[frozenset[int], IndexValues] = {}

    @property
    def covered_fraction(self) -> float:
        return self.grid.measure_area(self.covered_ids) / float(self.grid.areas_ha.sum())

    @property
    def has_watch_class(self) -> bool:
        """Whether any zone is below the healthy class on any index."""
        return bool((DIRECTIONS * self._values <= DIRECTIONS * HEALTHY_THRESHOLDS).any())

    @cached_property
    def reference(self) -> IndexValues:
        """The values of the field's good crop."""
        if not self.visible_ids:
            return self._mean_values
        signed_values = DIRECTIONS * self._values[sorted(self.visible_ids)]
        (percentiles,) = compute_percentiles(signed_values, [REFERENCE_PERCENTILE])
        return IndexValues(*(DIRECTIONS * percentiles).tolist())

    def compute_mean(self, zone_ids: Collection[int]) -> IndexValues | None:
        """Return the mean by area of zone_ids, or None if none of them is visible."""
        visible_ids = self.visible_ids.intersection(zone_ids)
        if visible_ids and visible_ids not in self._means_by_zone_ids:
            indices = sorted(visible_ids)
            areas_ha = self.grid.areas_ha[indices]
            means = areas_ha @ self._values[indices] / areas_ha.sum()
            self._means_by_zone_ids[visible_ids] = IndexValues(*means.tolist())
        return self._means_by_zone_ids.get(visible_ids)

    @cached_property
    def _residuals(self) -> tuple[Floats, Floats]:
        """Leaf water and NDRE, minus those of a healthy canopy of each zone's NDVI."""
        ndvi, ndwi, ndre, _, msi = self._values.T
        return (
            compute_leaf_water(ndwi, msi) - estimate_indices(IndexName.NDWI, ndvi),
            ndre - estimate_indices(IndexName.NDRE, ndvi),
        )

    def _compute_threshold(self, values: Floats, min_deficit: float) -> float:
        """Return min_deficit, raised above the noise of values."""
        if not self.visible_ids:
            return min_deficit
        low, high = compute_percentiles(values[list(self.visible_ids)], NOISE_PERCENTILES)
        noise = float(high - low)
        return max(min_deficit, MIN_SIGNAL_TO_NOISE * noise)

    @cached_property
    def scores(self) -> Floats:
        """Each zone's deficits against reference, as multiples of the reportable deficit."""
        ndvi, ndwi, ndre, savi, msi = self._values.T
        water_residuals, ndre_residuals = self._residuals
        reference = self.reference
        thin_scores = np.minimum(
            (reference.ndvi - ndvi) / self._compute_threshold(ndvi, MIN_NDVI_DEFICIT),
            (reference.savi - savi) / MIN_SAVI_DEFICIT,
        )
        dry_scores = np.minimum(
            reference.leaf_water - compute_leaf_water(ndwi, msi),
            reference.leaf_water_residual - water_residuals,
        ) / self._compute_threshold(water_residuals, MIN_LEAF_WATER_DEFICIT)
        pale_scores = np.minimum(
            reference.ndre - ndre, reference.ndre_residual - ndre_residuals
        ) / self._compute_threshold(ndre_residuals, MIN_NDRE_DEFICIT)
        # NDVI saturates in a dense canopy, where NDWI and NDRE go on rising with leaf area.
        can_be_dry = ndwi < INDEX_SCALES[IndexName.NDWI].very_good
        can_be_pale = ndre < INDEX_SCALES[IndexName.NDRE].very_good
        can_be_pale &= reference.ndvi >= MIN_CLOSED_NDVI
        return np.stack([thin_scores, can_be_dry * dry_scores, can_be_pale * pale_scores], axis=1)

    @cached_property
    def stress_flags(self) -> NDArray[np.bool_]:
        """At least one anomaly for each zone whose class is stressed on any index."""
        is_stressed = DIRECTIONS * self._values < DIRECTIONS * STRESS_THRESHOLDS
        by_ndvi, by_ndwi, by_ndre, _, by_msi = is_stressed.T
        water_residuals, ndre_residuals = self._residuals
        is_dry = (by_ndwi | by_msi) & (water_residuals <= -MIN_LEAF_WATER_DEFICIT)
        is_pale = by_ndre & (ndre_residuals <= -MIN_NDRE_DEFICIT)
        is_thin = by_ndvi | (is_stressed.any(axis=1) & ~is_dry & ~is_pale)
        return np.stack([is_thin, is_dry, is_pale], axis=1)
