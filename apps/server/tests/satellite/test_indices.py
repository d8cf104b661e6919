import numpy as np
import pytest

from neerbhoomi.providers.copernicus.products import Band, BandFile
from neerbhoomi.satellite.indices import classify_value, compute_indices, convert_to_reflectance

VALUES = {
    Band.RED: 1718,
    Band.NIR: 3338,
    Band.RED_EDGE: 2000,
    Band.NARROW_NIR: 4000,
    Band.SWIR: 3000,
}


def compute_pixel_indices(values, offset=-0.1):
    file = BandFile(url="", byte_count=0, scale=0.0001, offset=offset)
    reflectance = {
        band: convert_to_reflectance(np.array([[value]], np.uint16), file)
        for band, value in values.items()
    }
    return {name: raster[0, 0] for name, raster in compute_indices(reflectance).items()}


def test_indices_apply_the_reflectance_offset():
    expected = {"ndvi": 0.530, "ndwi": 0.2, "ndre": 0.5, "savi": 0.302, "msi": 0.667}
    assert compute_pixel_indices(VALUES) == pytest.approx(expected, abs=0.001)


def test_product_without_an_offset_is_not_shifted():
    assert compute_pixel_indices(VALUES, offset=0)["ndvi"] == pytest.approx(0.320, abs=0.001)


@pytest.mark.parametrize("value", [0, 65_535])
def test_nodata_and_saturated_values_give_no_index(value):
    assert np.isnan(compute_pixel_indices(VALUES | {Band.RED: value})["ndvi"])


def test_negative_reflectance_keeps_ndvi_in_range():
    assert compute_pixel_indices(VALUES | {Band.RED: 900})["ndvi"] == 1


def test_msi_is_bounded_where_near_infrared_is_zero():
    assert compute_pixel_indices(VALUES | {Band.NARROW_NIR: 900})["msi"] == 3


@pytest.mark.parametrize(
    ("index_name", "value", "expected"),
    [
        ("ndvi", 0.299, "stressed"),
        ("ndvi", 0.3, "watch"),
        ("ndvi", 0.5, "watch"),
        ("ndvi", 0.501, "healthy"),
        ("msi", 1.201, "stressed"),
        ("msi", 1.2, "watch"),
        ("msi", 0.6, "healthy"),
    ],
)
def test_class_thresholds(index_name, value, expected):
    assert classify_value(index_name, value) == expected
