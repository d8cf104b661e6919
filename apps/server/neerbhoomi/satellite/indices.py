"""The five vegetation indices and their classes."""

from collections.abc import Mapping
from enum import StrEnum
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from neerbhoomi.providers.copernicus.products import (
    NODATA_VALUE,
    SATURATED_VALUE,
    Band,
    BandFile,
)

SAVI_SOIL_FACTOR = 0.5
# MSI is unbounded where near-infrared is close to 0, and one such pixel would dominate a mean.
MAX_MSI = 3.0

type Raster = NDArray[np.float32]


class IndexName(StrEnum):
    NDVI = "ndvi"
    NDWI = "ndwi"
    NDRE = "ndre"
    SAVI = "savi"
    MSI = "msi"


class ZoneClass(StrEnum):
    STRESSED = "stressed"
    WATCH = "watch"
    HEALTHY = "healthy"


class IndexScale(NamedTuple):
    """An index's values from bare soil to a dense canopy."""

    bare: float
    # WATCH runs from stressed to healthy, both included.
    stressed: float
    watch: float
    healthy: float
    good: float
    very_good: float
    dense: float


# NDWI = (1 - MSI) / (1 + MSI), so those two rows agree. NDRE and SAVI are about what a canopy has
# at the NDVI in the same position.
INDEX_SCALES = {
    IndexName.NDVI: IndexScale(0.15, 0.3, 0.4, 0.5, 0.62, 0.74, 0.9),
    IndexName.NDWI: IndexScale(-0.2, -0.09, -0.02, 0.05, 0.19, 0.3, 0.45),
    IndexName.NDRE: IndexScale(0.1, 0.2, 0.25, 0.3, 0.41, 0.49, 0.65),
    IndexName.SAVI: IndexScale(0.1, 0.2, 0.25, 0.3, 0.42, 0.53, 0.68),
    IndexName.MSI: IndexScale(1.5, 1.2, 1.04, 0.9, 0.68, 0.54, 0.38),
}
CLASS_BY_LEVEL = (ZoneClass.STRESSED, *[ZoneClass.WATCH] * 2, *[ZoneClass.HEALTHY] * 3)


def compute_level(index_name: IndexName, value: float) -> int:
    """Return the step of the heatmap that value has, from 0 (worst) to 5."""
    scale = INDEX_SCALES[index_name]
    direction = 1 if scale.dense > scale.bare else -1
    if direction * value < direction * scale.stressed:
        return 0
    thresholds = (scale.watch, scale.healthy, scale.good, scale.very_good)
    return 1 + sum(direction * value > direction * threshold for threshold in thresholds)


def classify_value(index_name: IndexName, value: float) -> ZoneClass:
    return CLASS_BY_LEVEL[compute_level(index_name, value)]


def estimate_indices(
    index_name: IndexName, ndvi: float | NDArray[np.float64]
) -> NDArray[np.float64]:
    """Return about what index_name is on a healthy canopy of each value of ndvi."""
    return np.asarray(np.interp(ndvi, INDEX_SCALES[IndexName.NDVI], INDEX_SCALES[index_name]))


def estimate_index(index_name: IndexName, ndvi: float) -> float:
    return float(estimate_indices(index_name, ndvi))


def convert_to_reflectance(values: NDArray[np.uint16], file: BandFile) -> Raster:
    """Return reflectance of 0 or more, with NaN for nodata and saturated values."""
    reflectance: Raster = np.maximum(values * np.float32(file.scale) + np.float32(file.offset), 0)
    reflectance[(values == NODATA_VALUE) | (values == SATURATED_VALUE)] = np.nan
    return reflectance


def upsample_to_10m[T: np.generic](raster: NDArray[T]) -> NDArray[T]:
    """Return a 20 m raster at 10 m, by nearest neighbour."""
    return raster.repeat(2, axis=1).repeat(2, axis=0)


def compute_indices(reflectance: Mapping[Band, Raster]) -> dict[IndexName, Raster]:
    """Return each index at 10 m. A pixel with a missing band or a sum of 0 is NaN."""
    red, nir = reflectance[Band.RED], reflectance[Band.NIR]
    red_edge, swir = reflectance[Band.RED_EDGE], reflectance[Band.SWIR]
    narrow_nir = reflectance[Band.NARROW_NIR]
    with np.errstate(divide="ignore", invalid="ignore"):
        return {
            IndexName.NDVI: (nir - red) / (nir + red),
            IndexName.NDWI: upsample_to_10m((narrow_nir - swir) / (narrow_nir + swir)),
            IndexName.NDRE: upsample_to_10m((narrow_nir - red_edge) / (narrow_nir + red_edge)),
            IndexName.SAVI: (1 + SAVI_SOIL_FACTOR) * (nir - red) / (nir + red + SAVI_SOIL_FACTOR),
            IndexName.MSI: upsample_to_10m(np.minimum(swir / narrow_nir, MAX_MSI)),
        }
