"""From a product's raw bands to each field's cloud cover and index means."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy import sparse

from neerbhoomi.fields.models import Zone
from neerbhoomi.providers.copernicus.products import Band, BandReader, PixelWindow, Product
from neerbhoomi.satellite.coverage import Floats, build_coverage_matrix, compute_offsets
from neerbhoomi.satellite.indices import IndexName, compute_indices, convert_to_reflectance
from neerbhoomi.satellite.masks import CLOUD_MARGIN_PIXELS, build_masks
from neerbhoomi.satellite.outlines import batch_nearby_fields, project_zones

MAX_CLOUD_PCT = 40
# With less data over a field, as at the edge of a swath or tile, the product has missed it.
MIN_COVERAGE_PCT = 60
MIN_ZONE_CLEAR_SHARE = 0.5
# Eight 20 m pixels. In a smaller field nearly every pixel includes a neighbour's land.
MIN_RESOLVED_AREA_HA = 0.32
REFLECTANCE_BANDS = [band for band in Band if band is not Band.CLASSIFICATION]


class IndexValues(NamedTuple):
    """Area-weighted means over clear pixels, with the indices in the order of IndexName."""

    means: Floats
    # A row per zone. The row of a covered zone is NaN.
    zone_means: Floats


class FieldMeasurement(NamedTuple):
    # The share of the field that has data, and the share of that part under cloud or shadow.
    coverage_pct: float
    cloud_pct: float
    # None when the field is cloudy or was missed.
    values: IndexValues | None = None

    @property
    def is_missed(self) -> bool:
        return self.coverage_pct < MIN_COVERAGE_PCT


def are_zones_approximate(zones: Sequence[Zone]) -> bool:
    return sum(zone["area_ha"] for zone in zones) < MIN_RESOLVED_AREA_HA


def sum_by_zone(coverage: sparse.csr_array, rasters: Sequence[NDArray[np.generic]]) -> Floats:
    """Return a row per zone with the area-weighted sum of each raster."""
    return np.stack([coverage @ raster.ravel() for raster in rasters], axis=1, dtype=np.float64)


def sum_clear_indices(
    reader: BandReader,
    product: Product,
    window: PixelWindow,
    coverage: sparse.csr_array,
    is_clear: NDArray[np.bool_],
) -> tuple[Floats, Floats]:
    """Return each zone's usable area in pixels, as a column, and its index sums over that area."""
    indices = compute_indices(
        {
            band: convert_to_reflectance(reader.read_band(band, window), product.files[band])
            for band in REFLECTANCE_BANDS
        }
    )
    is_usable = is_clear & np.isfinite(sum(indices.values()))
    rasters = [np.where(is_usable, indices[name], 0) for name in IndexName]
    return sum_by_zone(coverage, [is_usable]), sum_by_zone(coverage, rasters)


def measure_batch(
    reader: BandReader, product: Product, fields: Sequence[Sequence[Zone]], margin_pixels: int
) -> list[FieldMeasurement]:
    outlines = project_zones(product.grid, fields)
    window = outlines.get_window(margin_pixels)
    coverage = build_coverage_matrix(outlines.x, outlines.y, outlines.vertex_counts, window)
    zone_offsets = compute_offsets(np.fromiter(map(len, fields), np.int64))
    zone_areas = coverage.sum(axis=1)[:, np.newaxis]

    def sum_by_field(zone_values: NDArray[np.generic]) -> Floats:
        return np.add.reduceat(zone_values, zone_offsets, dtype=np.float64)

    masks = build_masks(reader.read_band(Band.CLASSIFICATION, window), margin_pixels)
    data_share, cloud_share, clear_share = (
        sum_by_field(sum_by_zone(coverage, masks)) / sum_by_field(zone_areas)
    ).T
    coverage_pct = np.round(100 * data_share, 1)
    cloud_pct = np.round(100 * cloud_share / np.where(coverage_pct > 0, data_share, 1), 1)
    measurements = list(map(FieldMeasurement, coverage_pct.tolist(), cloud_pct.tolist()))
    is_ready = (coverage_pct >= MIN_COVERAGE_PCT) & (cloud_pct <= MAX_CLOUD_PCT) & (clear_share > 0)
    if not is_ready.any():
        return measurements

    clear_areas, sums = sum_clear_indices(reader, product, window, coverage, masks.is_clear)
    is_zone_clear = clear_areas >= MIN_ZONE_CLEAR_SHARE * zone_areas
    with np.errstate(invalid="ignore"):
        zone_means = np.where(is_zone_clear, sums / clear_areas, np.nan)
        means = sum_by_field(sums) / sum_by_field(clear_areas)
    # The margin can cover every zone of a small field that has little cloud.
    for index in np.flatnonzero(is_ready & (sum_by_field(is_zone_clear)[:, 0] > 0)).tolist():
        offset = zone_offsets[index]
        values = IndexValues(means[index], zone_means[offset : offset + len(fields[index])])
        measurements[index] = measurements[index]._replace(values=values)
    return measurements


def measure_fields(
    reader: BandReader,
    product: Product,
    fields: Sequence[Sequence[Zone]],
    margin_pixels: int = CLOUD_MARGIN_PIXELS,
) -> list[FieldMeasurement]:
    """Return a measurement for each list of zones in fields.

    SCL is read first, and the other bands only around fields that it shows to be clear.
    """
    measurements: dict[int, FieldMeasurement] = {}
    for indices in batch_nearby_fields(product.grid, fields):
        batch = [fields[index] for index in indices]
        results = measure_batch(reader, product, batch, margin_pixels)
        measurements.update(zip(indices, results, strict=True))
    return [measurements[index] for index in range(len(fields))]
