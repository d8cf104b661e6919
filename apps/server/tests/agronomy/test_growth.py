from dataclasses import replace
from datetime import date, timedelta

import pytest
from pytest import approx

from neerbhoomi.agronomy.canopy import CanopyObservation, compute_zone_factor
from neerbhoomi.agronomy.crops import CROPS, MIN_DURATION_DAYS
from neerbhoomi.agronomy.daily_inputs import Observations, WaterDay, list_day_inputs
from neerbhoomi.agronomy.durations import get_regional_duration
from neerbhoomi.agronomy.growth import CropCalendar, GrowthStage, compute_crop_day, list_crop_days

SOWING_DATE = date(2026, 11, 1)
WHEAT = CropCalendar(CROPS["wheat"], SOWING_DATE, 120)


def add_days(day_count):
    return SOWING_DATE + timedelta(days=day_count)


def compute_kc(ndvi, image_day, day, calendar=WHEAT):
    observations = Observations([CanopyObservation(add_days(image_day), ndvi)])
    return list_day_inputs(calendar, [WaterDay(add_days(day), 5)], observations)[0].kc


def test_fao56_example_28_kc_curve():
    bean = replace(CROPS["green_gram"], stage_days=(25, 25, 30, 20), kc=(0.15, 1.19, 0.35))

    curve = [compute_crop_day(bean, 100, day_number).kc for day_number in (20, 40, 70, 95)]

    assert curve == approx([0.15, 0.77, 1.19, 0.56], abs=0.01)


def test_stages_scale_with_the_duration():
    long_wheat = replace(WHEAT, duration_days=150)

    stages = [calendar.get_crop_day(add_days(100)).stage for calendar in (WHEAT, long_wheat)]

    assert stages == [GrowthStage.LATE, GrowthStage.MID]


def test_roots_grow_until_mid_season():
    depths_m = [WHEAT.get_crop_day(add_days(day)).root_depth_m for day in (0, 20, 40, 80)]

    assert depths_m == approx([0.3, 0.775, 1.25, 1.25])


def test_every_crop_has_a_curve_at_the_shortest_duration():
    for crop in CROPS.values():
        assert all(0.2 < day.kc <= 1.25 for day in list_crop_days(crop, MIN_DURATION_DAYS))


@pytest.mark.parametrize(("latitude_deg", "expected_days"), [(30.8, 150), (26, 130), (21, 120)])
def test_wheat_takes_longer_in_the_north(latitude_deg, expected_days):
    assert get_regional_duration(CROPS["wheat"], latitude_deg) == expected_days


@pytest.mark.parametrize(("code", "drying_days"), [("wheat", 10), ("rice", 14), ("tomato", 0)])
def test_irrigation_ends_before_the_harvest(code, drying_days):
    calendar = CropCalendar(CROPS[code], SOWING_DATE, 120)

    assert calendar.irrigation_end_date == add_days(120 - drying_days)


def test_perennial_repeats_its_curve_with_full_roots():
    grapes = CropCalendar(CROPS["grapes"], date(2015, 2, 3), 365)

    days = {grapes.get_crop_day(date(year, 1, 1)) for year in (2018, 2027)}

    assert [(day.stage, day.root_depth_m) for day in days] == [(GrowthStage.MID, 1.5)]


@pytest.mark.parametrize(
    ("age_days", "expected_kc"), [(0, 1.2), (10, 1.2), (15, 1.175), (20, 1.15)]
)
def test_canopy_offset_holds_for_10_days_and_fades_by_20(age_days, expected_kc):
    assert compute_kc(ndvi=0.9, image_day=50, day=50 + age_days) == approx(expected_kc)


def test_thin_canopy_does_not_lower_kc_before_the_late_stage():
    assert compute_kc(ndvi=0.3, image_day=60, day=60) == 1.15


def test_thin_canopy_lowers_kc_in_the_late_stage():
    assert compute_kc(ndvi=0.3, image_day=95, day=95) == approx(0.575)


def test_held_offset_does_not_push_a_growing_kc_above_the_limit():
    assert compute_kc(ndvi=0.8, image_day=28, day=38) == 1.2


def test_canopy_does_not_change_the_kc_of_an_orchard():
    citrus = CropCalendar(CROPS["citrus"], SOWING_DATE, 365)

    assert compute_kc(0.8, 70, 70, citrus) == citrus.get_crop_day(add_days(70)).kc


@pytest.mark.parametrize(("irrigation_mm", "is_used"), [(6, True), (50, False)])
def test_sensor_reading_is_skipped_on_a_wet_day(irrigation_mm, is_used):
    day = WaterDay(SOWING_DATE, 5, irrigation_mm=irrigation_mm)

    [inputs] = list_day_inputs(WHEAT, [day], Observations(moisture_pct_by_date={SOWING_DATE: 20}))

    assert (inputs.sensor is not None) is is_used


@pytest.mark.parametrize(
    ("field_ndwi", "zone_ndwi", "expected_factor"),
    [(-0.1, -0.2, 1.11), (0, 0, 1), (0.5, -0.9, 1.5), (-0.5, 0.9, 0.5), (-1, -1, 1)],
)
def test_zone_factor(field_ndwi, zone_ndwi, expected_factor):
    assert compute_zone_factor(field_ndwi, zone_ndwi) == approx(expected_factor, abs=0.005)
