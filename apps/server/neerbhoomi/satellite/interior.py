"""Zone values from the pixels that lie inside a field.

A pixel on the boundary also sees the bund, the road and the neighbour's land, which imitate every
kind of stress. Zones are therefore measured on interior pixels, and a zone without any takes the
values of the nearest zone that has some.
"""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy import ndimage, sparse

from neerbhoomi.satellite.coverage import Floats, Integers, compute_offsets, expand_ranges
from neerbhoomi.satellite.indices import upsample_to_10m
from neerbhoomi.satellite.outlines import ZoneOutlines

# A pixel is interior where the field covers this fraction of it and of the 10 m around it. Along a
# straight boundary, 0.85 puts the centre of a 10 m pixel 10 m inside, which allows for the sensor's
# blur and a 3 m position error. A large field can spare a wider margin, so each pair is
# interpolated between these two field sizes, in 10 m pixels.
FIELD_SIZES_PIXELS = (80, 200)
MIN_10M_FRACTIONS = (0.85, 0.95)
# A small field has few whole 20 m pixels. Their NDVI corrects most of what the neighbour adds.
MIN_20M_FRACTIONS = (0.7, 0.9)
# In pixels. Smaller overlaps are rounding errors of the coverage matrix.
MIN_OVERLAP = 1e-3
# One 20 m pixel, so that no filter window reaches another field of the mosaic.
MOSAIC_PADDING_PIXELS = 2


def sum_by_zone(coverage: sparse.csr_array, rasters: Sequence[NDArray[np.generic]]) -> Floats:
    """Return a row per zone with the area-weighted sum of each raster."""
    return np.stack([coverage @ raster.ravel() for raster in rasters], axis=1, dtype=np.float64)


def find_padded_ranges(pixels: Integers, offsets: Integers) -> tuple[Integers, Integers]:
    """Return each field's first pixel and pixel count along one axis, on the 20 m grid."""
    first = np.minimum.reduceat(pixels, offsets) // 2 * 2
    return first, np.maximum.reduceat(pixels, offsets) // 2 * 2 + 2 + MOSAIC_PADDING_PIXELS - first


class FieldInteriors:
    """The interior pixels of a batch of fields. An entry is a stored element of coverage."""

    def __init__(
        self,
        coverage: sparse.csr_array,
        window_width: int,
        outlines: ZoneOutlines,
        zone_counts: Integers,
        is_usable: NDArray[np.bool_],
    ) -> None:
        self._coverage = coverage
        self._zone_fields = np.repeat(np.arange(len(zone_counts)), zone_counts)
        self._zone_centres = outlines.compute_centres()
        self._entry_offsets = coverage.indptr[compute_offsets(zone_counts)]
        self._entry_counts = np.diff(self._entry_offsets, append=coverage.nnz)
        self._field_sizes = np.add.reduceat(coverage.data, self._entry_offsets)
        self._is_usable = is_usable.ravel()[coverage.indices] & (coverage.data > MIN_OVERLAP)

        # Neighbouring fields share pixels, so each is drawn in its own rows of one mosaic.
        rows = coverage.indices // window_width
        columns = coverage.indices - rows * window_width
        top, heights = find_padded_ranges(rows, self._entry_offsets)
        left, widths = find_padded_ranges(columns, self._entry_offsets)
        width = widths.max()
        origins = (compute_offsets(heights) - top) * width - left
        self._positions = rows * width + columns + np.repeat(origins, self._entry_counts)
        mosaic = np.bincount(self._positions, coverage.data, heights.sum() * width)
        self._mosaic = mosaic.astype(np.float32).reshape(-1, width)

    def average_10m_rasters(self, rasters: Sequence[NDArray[np.generic]]) -> Floats:
        """Return a row per zone with the interior mean of each raster."""
        fractions = ndimage.uniform_filter(self._mosaic, 3, mode="constant")
        return self._average_rasters(rasters, fractions, MIN_10M_FRACTIONS)

    def average_20m_rasters(self, rasters: Sequence[NDArray[np.generic]]) -> Floats:
        """Like average_10m_rasters, for rasters that were upsampled from 20 m."""
        fractions = ndimage.uniform_filter(self._mosaic, 4, mode="constant")[1::2, 1::2]
        return self._average_rasters(rasters, upsample_to_10m(fractions), MIN_20M_FRACTIONS)

    def _average_rasters(
        self,
        rasters: Sequence[NDArray[np.generic]],
        mosaic_fractions: Floats,
        min_fractions: Sequence[float],
    ) -> Floats:
        fractions = mosaic_fractions.ravel()[self._positions] * self._is_usable
        # A field that is too narrow for any interior pixel is measured on its innermost one.
        best_fractions = np.maximum.reduceat(fractions, self._entry_offsets)
        thresholds = np.clip(
            best_fractions - MIN_OVERLAP,
            MIN_OVERLAP**2,
            np.interp(self._field_sizes, FIELD_SIZES_PIXELS, min_fractions),
        )
        weights = self._coverage.data * (fractions >= np.repeat(thresholds, self._entry_counts))
        interior = sparse.csr_array(
            (weights, self._coverage.indices, self._coverage.indptr), shape=self._coverage.shape
        )
        areas = interior.sum(axis=1)
        sources = self._find_nearest_zones(areas > 0)
        with np.errstate(invalid="ignore"):
            means: Floats = (sum_by_zone(interior, rasters) / areas[:, np.newaxis])[sources]
        return means

    def _find_nearest_zones(self, is_measured: NDArray[np.bool_]) -> Integers:
        """Return, for each zone, the index of the nearest measured zone of its field."""
        zone_count, fields = len(is_measured), self._zone_fields
        measured = np.flatnonzero(is_measured)
        counts = np.bincount(fields[measured], minlength=len(self._entry_counts))
        missing = np.flatnonzero(~is_measured & (counts[fields] > 0))
        pair_counts = counts[fields[missing]]
        pair, candidate = expand_ranges(compute_offsets(counts)[fields[missing]], pair_counts)
        distances = np.abs(
            self._zone_centres[missing[pair]] - self._zone_centres[measured[candidate]]
        )
        # NumPy has no grouped argmin, so the index is carried in the low digits of the sort key.
        keys = (100 * distances).astype(np.int64) * zone_count + measured[candidate]
        sources = np.arange(zone_count)
        sources[missing] = np.minimum.reduceat(keys, compute_offsets(pair_counts)) % zone_count
        return sources
