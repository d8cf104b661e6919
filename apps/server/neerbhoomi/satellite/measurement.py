"""From a product's raw bands to each field's cloud cover and index means."""

from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from neerbhoomi.fields.models import Zone
from neerbhoomi.providers.copernicus.products import Band, BandReader, PixelWindow, Product
from neerbhoomi.satellite.coverage import Floats, build_coverage_matrix, compute_offsets
from neerbhoomi.satellite.indices import (
    IndexName,
    Raster,
    compute_indices,
    convert_to_reflectance,
    estimate_indices,
    upsample_to_10m,
)
from neerbhoomi.satellite.interior import FieldInteriors, sum_by_zone
from neerbhoomi.satellite.masks import CLOUD_MARGIN_PIXELS, build_masks
from neerbhoomi.satellite.outlines import batch_nearby_fields, project_zones

MAX_CLOUD_PCT = 40
# With less data over a field, as at the edge of a swath or tile, the product has missed it.
MIN_COVERAGE_PCT = 60
MIN_ZONE_CLEAR_FRACTION = 0.5
# Eight 20 m pixels. In a smaller field nearly every pixel includes a neighbour's land.
MIN_RESOLVED_AREA_HA = 0.32
MAX_ROUNDING_ERROR = 1e-6
INDICES_OF_20M = (IndexName.NDWI, IndexName.NDRE, IndexName.MSI)
REFLECTANCE_BANDS = [band for band in Band if band is not Band.CLASSIFICATION]


class IndexMeans(NamedTuple):
    """Area-weighted means over clear pixels, with the indices in the order of IndexName."""

    # Over the whole boundary.
    means: Floats
    # A row per zone, from interior pixels. The row of a covered zone is NaN.
    zone_means: Floats


class FieldMeasurement(NamedTuple):
    # The fraction of the field that has data, and the fraction of that part under cloud or shadow.
    coverage_pct: float
    cloud_pct: float
    # None when the field is cloudy or was missed.
    values: IndexMeans | None = None

    @property
    def is_missed(self) -> bool:
        return self.coverage_pct < MIN_COVERAGE_PCT


def are_zones_approximate(zones: Sequence[Zone]) -> bool:
    return sum(zone["area_ha"] for zone in zones) < MIN_RESOLVED_AREA_HA


def read_indices(reader: BandReader, product: Product, window: PixelWindow) -> list[Raster]:
    """Return the rasters in the order of IndexName."""
    indices = compute_indices(
        {
            band: convert_to_reflectance(reader.read_band(band, window), product.files[band])
            for band in REFLECTANCE_BANDS
        }
    )
    return [indices[name] for name in IndexName]


def measure_zones(interiors: FieldInteriors, rasters: Sequence[Raster]) -> Floats:
    """Return a row per zone. rasters and the columns are in the order of IndexName.

    A 20 m pixel covers more ground than the zone. Its indices are shifted by what the difference
    in NDVI explains, so that a thin stand nearby does not read as dry or pale leaves here.
    """
    ndvi, ndwi, ndre, savi, msi = rasters
    ndvi_20m = (ndvi[::2, ::2] + ndvi[1::2, ::2] + ndvi[::2, 1::2] + ndvi[1::2, 1::2]) / 4
    zone_ndvi, zone_savi = interiors.average_10m_rasters([ndvi, savi]).T
    pixel_ndvi, *pixel_values = interiors.average_20m_rasters(
        [upsample_to_10m(ndvi_20m), ndwi, ndre, msi]
    ).T
    zone_ndwi, zone_ndre, zone_msi = (
        values + estimate_indices(name, zone_ndvi) - estimate_indices(name, pixel_ndvi)
        for name, values in zip(INDICES_OF_20M, pixel_values, strict=True)
    )
    return np.stack([zone_ndvi, zone_ndwi, zone_ndre, zone_savi, zone_msi], axis=1)


def measure_batch(
    reader: BandReader, product: Product, fields: Sequence[Sequence[Zone]], margin_pixels: int
) -> list[FieldMeasurement]:
    outlines = project_zones(product.grid, fields)
    window = outlines.get_window(margin_pixels)
    coverage = build_coverage_matrix(outlines.x, outlines.y, outlines.vertex_counts, window)
    # Many entries are pixels of a zone's bounding box that the zone does not touch.
    coverage.data[coverage.data < MAX_ROUNDING_ERROR] = 0
    coverage.eliminate_zeros()
    zone_counts = np.fromiter(map(len, fields), np.int64)
    zone_offsets = compute_offsets(zone_counts)
    zone_areas = coverage.sum(axis=1)[:, np.newaxis]

    def sum_by_field(zone_values: NDArray[np.generic]) -> Floats:
        return np.add.reduceat(zone_values, zone_offsets, dtype=np.float64)

    masks = build_masks(reader.read_band(Band.CLASSIFICATION, window), margin_pixels)
    data_fraction, cloud_fraction, clear_fraction = (
        sum_by_field(sum_by_zone(coverage, masks)) / sum_by_field(zone_areas)
    ).T
    coverage_pct = np.round(100 * data_fraction, 1)
    cloud_pct = np.round(100 * cloud_fraction / np.where(coverage_pct > 0, data_fraction, 1), 1)
    measurements = list(map(FieldMeasurement, coverage_pct.tolist(), cloud_pct.tolist()))
    is_ready = (
        (coverage_pct >= MIN_COVERAGE_PCT) & (cloud_pct <= MAX_CLOUD_PCT) & (clear_fraction > 0)
    )
    if not is_ready.any():
        return measurements

    indices = read_indices(reader, product, window)
    is_usable = masks.is_clear & np.isfinite(sum(indices))
    rasters = [np.where(is_usable, raster, 0) for raster in indices]
    clear_areas = sum_by_zone(coverage, [is_usable])
    is_zone_clear = clear_areas >= MIN_ZONE_CLEAR_FRACTION * zone_areas
    interiors = FieldInteriors(coverage, window.width, outlines, zone_counts, is_usable)
    zone_means = np.where(is_zone_clear, measure_zones(interiors, rasters), np.nan)
    with np.errstate(invalid="ignore"):
        means = sum_by_field(sum_by_zone(coverage, rasters)) / sum_by_field(clear_areas)
    # The margin can cover every zone of a small field that has little cloud.
    for index in np.flatnonzero(is_ready & (sum_by_field(is_zone_clear)[:, 0] > 0)).tolist():
        offset = zone_offsets[index]
        values = IndexMeans(means[index], zone_means[offset : offset + len(fields[index])])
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
