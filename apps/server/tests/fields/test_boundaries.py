import json
from pathlib import Path

import pytest
from shapely import Polygon

from neerbhoomi.fields.boundaries import parse_boundary
from neerbhoomi.fields.geometry import LocalPlane
from neerbhoomi.fields.zones import MAX_ZONE_COUNT, build_zones
from neerbhoomi.infrastructure.errors import InvalidInputError
from neerbhoomi_dev.builders import PUNJAB, build_boundary

CASES = json.loads(Path(__file__).with_name("boundary_cases.json").read_text())["cases"]
VALID_CASES = [pytest.param(case, id=case["name"]) for case in CASES if not case["error"]]
INVALID_CASES = [pytest.param(case, id=case["name"]) for case in CASES if case["error"]]


def build_polygon(case):
    vertices = list(zip(case["lons"], case["lats"], strict=True))
    return {"type": "Polygon", "coordinates": [vertices + vertices[:1]]}


@pytest.mark.parametrize("case", VALID_CASES)
def test_valid_boundary_has_its_geodesic_area(case):
    assert parse_boundary(build_polygon(case)).area_ha == pytest.approx(case["areaHa"], rel=1e-4)


@pytest.mark.parametrize("case", INVALID_CASES)
def test_invalid_boundary_is_rejected(case):
    with pytest.raises(InvalidInputError) as raised:
        parse_boundary(build_polygon(case))

    assert raised.value.code == case["error"]


def test_open_ring_is_closed():
    closed_polygon = build_boundary()
    open_polygon = {"type": "Polygon", "coordinates": [closed_polygon["coordinates"][0][:-1]]}

    assert parse_boundary(open_polygon).polygon == closed_polygon


@pytest.mark.parametrize("case", VALID_CASES)
def test_zones_add_up_to_the_field(case):
    zones = build_zones(parse_boundary(build_polygon(case)).polygon)

    assert sum(zone["area_ha"] for zone in zones) == pytest.approx(case["areaHa"], rel=2e-3)


def test_comb_shaped_field_stays_within_the_zone_limit():
    teeth = [
        vertex for x in range(0, 490, 10) for vertex in [(x, 5), (x, 400), (x + 5, 400), (x + 5, 5)]
    ]
    outline = Polygon([*teeth, (490, 0), (-5, 0)])

    zones = build_zones(LocalPlane.from_origin(*PUNJAB).unproject_polygon(outline))

    assert 0 < len(zones) <= MAX_ZONE_COUNT
