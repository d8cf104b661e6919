"""Each test holds one source constant, and shows that the others decide the diagnosis."""

import pytest

from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.satellite.regions import FieldRegion
from neerbhoomi_dev.scenarios.insights import MOIST_READINGS, build_passes
from neerbhoomi_dev.scene_builders import Pass, Patch

HEAVY_RAIN = {"rain_mm_by_offset": {-6: 90, -5: 70}}
THIN_CORNER = Patch(canopy=-0.3)


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({"watered_days_ago": [30]}, "water_stress"),
        ({"watered_days_ago": [5]}, "uneven_watering"),
        ({"readings": MOIST_READINGS, "sensor_region": FieldRegion.NORTH_EAST}, "needs_scouting"),
        ({"readings": MOIST_READINGS, "sensor_region": FieldRegion.SOUTH_WEST}, "uneven_watering"),
    ],
)
def test_dry_patch_is_read_by_log_and_sensor(create_insight, options, expected):
    assert create_insight(build_passes(Patch(moisture=-0.2)), **options).diagnosis == expected


@pytest.mark.parametrize(
    ("options", "expected"), [({}, "nitrogen_shortage"), (HEAVY_RAIN, "waterlogging")]
)
def test_pale_patch_is_read_by_rain(create_insight, options, expected):
    assert create_insight(build_passes(Patch(nitrogen=-0.14)), **options).diagnosis == expected


@pytest.mark.parametrize(
    ("is_repeated", "expected"), [(True, "nitrogen_shortage"), (False, "needs_scouting")]
)
def test_pale_thin_patch_is_read_by_earlier_image(create_insight, is_repeated, expected):
    patch = Patch(FieldRegion.CENTRE, canopy=-0.2, nitrogen=-0.14)

    assert create_insight(build_passes(patch, is_repeated=is_repeated)).diagnosis == expected


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({}, "needs_scouting"),
        (HEAVY_RAIN, "waterlogging"),
        ({"watered_days_ago": [40]}, "water_stress"),
    ],
)
def test_newly_thin_patch_is_read_by_balance(create_insight, options, expected):
    assert create_insight(build_passes(THIN_CORNER), **options).diagnosis == expected


@pytest.mark.parametrize(
    ("past_region", "expected"),
    [(FieldRegion.SOUTH_WEST, "needs_scouting"), (FieldRegion.NORTH_EAST, "weak_every_season")],
)
def test_lasting_thin_patch_is_read_by_past_season(create_insight, past_region, expected):
    passes = build_passes(THIN_CORNER, is_repeated=True)

    insight = create_insight(passes, past_patches=[[Patch(past_region, canopy=-0.3)]])

    assert insight.diagnosis == expected


@pytest.mark.parametrize(
    ("earlier_ndvi", "past_patches", "expected"),
    [
        (0.2, [], "poor_emergence"),
        (0.38, [], "needs_scouting"),
        (0.2, [[THIN_CORNER]], "weak_every_season"),
    ],
)
def test_young_thin_patch_is_read_by_history(create_insight, earlier_ndvi, past_patches, expected):
    passes = [Pass(7, ndvi=earlier_ndvi), Pass(2, ndvi=0.45, patches=[Patch(ndvi=0.18)])]

    insight = create_insight(passes, days_since_sowing=32, past_patches=past_patches)

    assert insight.diagnosis == expected


@pytest.mark.parametrize(
    ("age_days", "expected"),
    [
        (20, "early_growth"),
        (48, "poor_emergence"),
        (80, "needs_scouting"),
        (135, "ripening"),
        (155, "harvest"),
    ],
)
def test_low_ndvi_is_read_by_crop_age(create_insight, age_days, expected):
    assert create_insight([Pass(2, ndvi=0.25)], days_since_sowing=age_days).diagnosis == expected


@pytest.mark.parametrize(("age_days", "expected"), [(80, "needs_scouting"), (128, "ripening")])
def test_falling_ndvi_is_read_by_crop_age(create_insight, age_days, expected):
    passes = [Pass(12, ndvi=0.7), Pass(7, ndvi=0.58), Pass(2, ndvi=0.46)]

    assert create_insight(passes, days_since_sowing=age_days).diagnosis == expected


@pytest.mark.parametrize(
    ("crop_code", "expected"), [("wheat", "needs_scouting"), ("mustard", "healthy")]
)
def test_dip_of_ndvi_is_read_by_crop(create_insight, crop_code, expected):
    passes = [Pass(7, ndvi=0.76), Pass(2, ndvi=0.63)]

    assert create_insight(passes, crop_code=crop_code).diagnosis == expected


@pytest.mark.parametrize(
    ("earlier_ndvi", "expected"), [(None, "not_enough_evidence"), (0.4, "needs_scouting")]
)
def test_abrupt_drop_counts_at_its_second_image(create_insight, earlier_ndvi, expected):
    passes = [Pass(12), Pass(7, ndvi=earlier_ndvi), Pass(2, ndvi=0.4)]

    assert create_insight(passes).diagnosis == expected


@pytest.mark.parametrize(("age_days", "expected"), [(5, "healthy"), (32, "water_stress")])
def test_green_field_is_read_by_balance(create_insight, age_days, expected):
    assert create_insight(watered_days_ago=[age_days]).diagnosis == expected


@pytest.mark.parametrize(
    ("rain_mm", "options", "expected"),
    [
        (110, {"soil_type": SoilType.CLAY}, "waterlogging"),
        (110, {"soil_type": SoilType.SANDY}, "healthy"),
        (130, {"crop_code": "wheat"}, "waterlogging"),
        (130, {"crop_code": "rice"}, "healthy"),
    ],
)
def test_downpour_is_read_by_soil_and_crop(create_insight, rain_mm, options, expected):
    assert create_insight(rain_mm_by_offset={-1: rain_mm}, **options).diagnosis == expected


@pytest.mark.parametrize(
    ("readings", "expected"),
    [({20: 27, 5: 21, 4: 42, 0: 41}, "waterlogging"), ({20: 43, 5: 37, 4: 42, 0: 41}, "healthy")],
)
def test_high_reading_is_read_by_calibration(create_insight, readings, expected):
    assert create_insight(readings=readings, watered_days_ago=[20, 4]).diagnosis == expected
