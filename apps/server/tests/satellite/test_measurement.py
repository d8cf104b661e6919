from datetime import date

import numpy as np
import pytest

from neerbhoomi.fields.zones import build_zones
from neerbhoomi.providers.copernicus.products import Band, Bounds
from neerbhoomi.satellite import outlines
from neerbhoomi.satellite.masks import PixelClass
from neerbhoomi.satellite.measurement import measure_fields
from neerbhoomi_dev.jp2_products import unproject_pixel
from neerbhoomi_dev.synthetic_bands import (
    Ground,
    build_synthetic_product,
    list_pixel_centres,
    render_band,
)

PRODUCT = build_synthetic_product(Bounds(75, 30, 76, 31), date(2027, 1, 8))


class StripedReader:
    """NDVI and SCL are functions of the 10 m column."""

    def __init__(self, get_class=lambda x: PixelClass.VEGETATION, get_ndvi=lambda x: 0.7):
        self.get_class, self.get_ndvi = np.vectorize(get_class), np.vectorize(get_ndvi)

    def read_band(self, band, window):
        x, _ = list_pixel_centres(window, band.pixel_size_m)
        if band is Band.CLASSIFICATION:
            return self.get_class(x)
        return render_band(band, Ground(self.get_ndvi(x), is_cloud=False))


def build_field(left=0, right=20, bottom=10):
    corners = [(left, 0), (right, 0), (right, bottom), (left, bottom), (left, 0)]
    ring = [unproject_pixel(PRODUCT.grid, x, y)[::-1] for x, y in corners]
    return build_zones({"type": "Polygon", "coordinates": [ring]})


def cover_columns(column_count, pixel_class=PixelClass.CLOUD):
    return lambda x: pixel_class if x < column_count else PixelClass.VEGETATION


def measure_field(reader, **extent):
    return measure_fields(reader, PRODUCT, [build_field(**extent)])[0]


def test_field_with_40_percent_cloud_is_ready():
    measurement = measure_field(StripedReader(cover_columns(8)))

    assert measurement.cloud_pct == 40
    assert measurement.values is not None


def test_field_with_more_than_40_percent_cloud_is_cloudy():
    measurement = measure_field(StripedReader(cover_columns(8)), right=19.5)

    assert (measurement.cloud_pct, measurement.values) == (41, None)


@pytest.mark.parametrize("pixel_class", [3, 8, 9, 10])
def test_shadow_and_cirrus_count_as_cloud(pixel_class):
    assert measure_field(StripedReader(cover_columns(4, pixel_class))).cloud_pct == 20


@pytest.mark.parametrize("pixel_class", [PixelClass.WATER, PixelClass.DARK])
def test_flooded_or_dark_ground_is_measured(pixel_class):
    values = measure_field(StripedReader(lambda x: pixel_class)).values

    assert not np.isnan(values.zone_means).any()


def test_haze_beside_a_cloud_is_left_out_of_the_mean():
    reader = StripedReader(cover_columns(4), lambda x: 0.2 if x < 6 else 0.7)

    assert measure_field(reader).values.means[0] == pytest.approx(0.7, abs=0.002)


def test_only_zones_under_cloud_or_its_margin_are_covered():
    zones = build_field()
    _, margin_lon = unproject_pixel(PRODUCT.grid, 6, 5)

    zone_means = measure_field(StripedReader(cover_columns(4))).values.zone_means

    assert list(np.isnan(zone_means[:, 0])) == [zone["lon"] < margin_lon for zone in zones]


def test_small_field_inside_the_margin_is_cloudy():
    assert measure_field(StripedReader(cover_columns(4)), left=4, right=6, bottom=3).values is None


def test_smallest_allowed_field_is_measured():
    values = measure_field(StripedReader(), left=0.6, right=2.9, bottom=2.2).values

    assert values.zone_means[:, 0] == pytest.approx(0.7, abs=0.002)


def test_missing_data_does_not_count_as_clear():
    def get_class(x):
        return PixelClass.NODATA if x > 16 else cover_columns(8)(x)

    measurement = measure_field(StripedReader(get_class))

    assert (measurement.coverage_pct, measurement.cloud_pct) == (80, 50)


def test_results_keep_the_order_of_fields_across_batches(monkeypatch):
    monkeypatch.setattr(outlines, "MAX_BATCH_AREA_HA", 3)
    reader = StripedReader(get_ndvi=lambda x: 0.2 + x / 1_000)
    fields = [build_field(left, left + 20) for left in (590, 90, 190, 140)]

    ndvi_means = [item.values.means[0] for item in measure_fields(reader, PRODUCT, fields)]

    assert ndvi_means == pytest.approx([0.8, 0.3, 0.4, 0.35], abs=0.002)


@pytest.mark.parametrize("right", [3.4, 6.5, 20.5], ids=["narrow", "small", "large"])
def test_bare_pixels_on_the_boundary_do_not_lower_any_zone(right):
    reader = StripedReader(get_ndvi=lambda x: 0.7 if 1 < x < int(right) else 0.15)

    zone_means = measure_field(reader, left=0.5, right=right).values.zone_means

    assert zone_means[:, 0] == pytest.approx(0.7, abs=0.002)


def test_touching_fields_of_one_batch_keep_their_own_interiors():
    reader = StripedReader(get_ndvi=lambda x: 0.7 if x < 6 else 0.15)
    fields = [build_field(0, 6.5), build_field(6.5, 13)]

    green, _ = measure_fields(reader, PRODUCT, fields)

    assert green.values.zone_means[:, 0] == pytest.approx(0.7, abs=0.002)
