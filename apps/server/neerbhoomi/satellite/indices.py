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


class ClassThresholds(NamedTuple):
    """A value beyond either threshold has that class. The thresholds themselves are WATCH."""

    stressed: float
    healthy: float


# NDWI = (1 - MSI) / (1 + MSI), so its thresholds follow from those of MSI. Those of NDRE and SAVI
# are about what a canopy has at the NDVI thresholds.
CLASS_THRESHOLDS = {
    IndexName.NDVI: ClassThresholds(0.3, 0.5),
    IndexName.NDWI: ClassThresholds(-0.09, 0.05),
    IndexName.NDRE: ClassThresholds(0.2, 0.3),
    IndexName.SAVI: ClassThresholds(0.2, 0.3),
    IndexName.MSI: ClassThresholds(1.2, 0.9),
}


def classify_value(index_name: IndexName, value: float) -> ZoneClass:
    stressed, healthy = CLASS_THRESHOLDS[index_name]
    direction = 1 if healthy > stressed else -1
    if direction * value < direction * stressed:
        return ZoneClass.STRESSED
    if direction * value > direction * healthy:
        return ZoneClass.HEALTHY
    return ZoneClass.WATCH


def convert_to_reflectance(values: NDArray[np.uint16], file: BandFile) -> Raster:
    """Return reflectance of 0 or more, with NaN for nodata and saturated values."""
    reflectance = np.maximum(values * np.float32(file.scale) + np.float32(file.offset), 0)
    reflectance[(values == NODATA_VALUE) | (values == SATURATED_VALUE)] = np.nan
    return reflectance.astype(np.float32, copy=False)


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
