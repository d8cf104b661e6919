import numpy as np
import pytest
import shapely
from hypothesis import assume, given
from hypothesis import strategies as st

from neerbhoomi.providers.copernicus.products import PixelWindow
from neerbhoomi.satellite.coverage import build_coverage_matrix

WINDOW = PixelWindow(-2, -2, 12, 12)
PIXELS = [shapely.box(x, y, x + 1, y + 1) for y in range(-2, 10) for x in range(-2, 10)]
# Quarters, so that many vertices and edges lie exactly on pixel borders.
COORDINATES = st.integers(0, 32).map(lambda quarters: quarters / 4)


def compute_coverage(*polygons):
    rings = [np.array(polygon.exterior.coords) for polygon in polygons]
    x, y = np.concatenate(rings).T
    return build_coverage_matrix(x, y, np.array([len(ring) for ring in rings]), WINDOW).toarray()


def intersect_pixels(polygon):
    return shapely.area(shapely.intersection(PIXELS, polygon))


@given(st.lists(st.tuples(COORDINATES, COORDINATES), min_size=3, max_size=6, unique=True))
def test_coverage_equals_intersection_area(vertices):
    polygon = shapely.Polygon(vertices)
    assume(polygon.is_valid)

    assert compute_coverage(polygon)[0] == pytest.approx(intersect_pixels(polygon), abs=1e-6)


def test_rings_do_not_affect_each_other():
    polygons = [shapely.Point(3.3, 4.1).buffer(2.7), shapely.box(2.2, 0.4, 7.9, 5.5, ccw=False)]

    expected = np.array([intersect_pixels(polygon) for polygon in polygons])
    assert compute_coverage(*polygons) == pytest.approx(expected, abs=1e-6)


def test_zone_without_a_pixel_centre_has_coverage():
    assert compute_coverage(shapely.box(1.1, 1.1, 1.3, 1.3)).sum() == pytest.approx(0.04)
