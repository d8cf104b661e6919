"""Which pixels can be used, from the scene classification layer (SCL)."""

from enum import IntEnum
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage

from neerbhoomi.satellite.indices import upsample_to_10m

# In 20 m pixels. SCL misses the thin rim of a cloud; a wider margin would cover a small field.
CLOUD_MARGIN_PIXELS = 1


class PixelClass(IntEnum):
    NODATA = 0
    DEFECTIVE = 1
    DARK = 2
    CLOUD_SHADOW = 3
    VEGETATION = 4
    BARE = 5
    WATER = 6
    UNCLASSIFIED = 7
    PROBABLE_CLOUD = 8
    CLOUD = 9
    CIRRUS = 10
    SNOW = 11


MISSING_CLASSES = (PixelClass.NODATA, PixelClass.DEFECTIVE)
CLOUD_CLASSES = (
    PixelClass.CLOUD_SHADOW,
    PixelClass.PROBABLE_CLOUD,
    PixelClass.CLOUD,
    PixelClass.CIRRUS,
)
# Flooded paddy can be classed as water, and wet black soil as dark.
GROUND_CLASSES = (
    PixelClass.DARK,
    PixelClass.VEGETATION,
    PixelClass.BARE,
    PixelClass.WATER,
    PixelClass.UNCLASSIFIED,
)


class PixelMasks(NamedTuple):
    """At 10 m."""

    has_data: NDArray[np.bool_]
    is_cloud: NDArray[np.bool_]
    is_clear: NDArray[np.bool_]


def build_masks(classification: NDArray[np.uint16], margin_pixels: int) -> PixelMasks:
    is_cloud = np.isin(classification, CLOUD_CLASSES)
    is_near_cloud = ndimage.maximum_filter(is_cloud, size=2 * margin_pixels + 1)
    return PixelMasks(
        has_data=upsample_to_10m(~np.isin(classification, MISSING_CLASSES)),
        is_cloud=upsample_to_10m(is_cloud),
        is_clear=upsample_to_10m(np.isin(classification, GROUND_CLASSES) & ~is_near_cloud),
    )
