"""Advice before sowing, at planting and through an orchard's year."""

from datetime import date, timedelta

import pytest

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi_dev.simulated_field import SimulatedField, list_dates

SOWING_DATE = date(2027, 6, 15)
ORCHARD_PLANTING_DATE = date(2010, 7, 1)
TRANSPLANTED_CODES = [
    code for code, crop in CROPS.items() if crop.is_transplanted and not crop.is_paddy
]


def build_weather(rain_mm_by_age=None):
    return {
        day: DayWeather(
            day, et0_mm=5, rain_mm=(rain_mm_by_age or {}).get((day - SOWING_DATE).days, 0)
        )
        for day in list_dates(date(2027, 1, 1), 400)
    }


def list_purposes_by_age(field, first_age, day_count):
    waterings = field.follow_plan(SOWING_DATE + timedelta(days=first_age), day_count)
    return [((day - SOWING_DATE).days, watering.purpose) for day, watering in waterings]


@pytest.mark.parametrize(("rain_mm_by_age", "is_dry"), [({}, True), ({-4: 60, -3: 60}, False)])
def test_rainfed_start_follows_the_weather_before_sowing(rain_mm_by_age, is_dry):
    field = SimulatedField(
        "cotton", SOWING_DATE, build_weather(rain_mm_by_age), irrigation_type="rainfed"
    )

    assert field.compute_plan(SOWING_DATE + timedelta(days=3)).today.is_due is is_dry


def test_roots_find_no_water_in_a_subsoil_that_rain_has_not_reached():
    shower_mm, soaking_mm = (
        SimulatedField(
            "cotton", SOWING_DATE, build_weather({-1: rain_mm}), irrigation_type="rainfed"
        )
        .compute_plan(SOWING_DATE + timedelta(days=12))
        .today.depletion_mm
        for rain_mm in (55, 200)
    )

    assert shower_mm > soaking_mm + 10


@pytest.mark.parametrize("crop_code", TRANSPLANTED_CODES)
def test_transplant_gets_two_establishment_waterings(crop_code):
    field = SimulatedField(crop_code, SOWING_DATE, build_weather())

    assert list_purposes_by_age(field, -10, 17) == [(0, "establishment"), (5, "establishment")]


@pytest.mark.parametrize(
    ("crop_code", "expected"), [("maize", (-6, "pre_sowing")), ("rice", (-2, "puddling"))]
)
def test_dry_field_is_watered_once_before_planting(crop_code, expected):
    field = SimulatedField(crop_code, SOWING_DATE, build_weather())

    assert list_purposes_by_age(field, -12, 14) == [expected]


def test_rain_replaces_the_pre_sowing_watering():
    field = SimulatedField("maize", SOWING_DATE, build_weather({-8: 70}))

    assert list_purposes_by_age(field, -12, 14) == []


@pytest.mark.parametrize(
    ("crop_code", "day"),
    [("mango", date(2027, 10, 1)), ("mango", date(2027, 12, 31)), ("citrus", date(2027, 12, 15))],
)
def test_bearing_tree_rests_before_flowering(crop_code, day):
    field = SimulatedField(crop_code, ORCHARD_PLANTING_DATE, build_weather())

    assert field.compute_plan(day).today.decision == "resting"


def test_young_tree_does_not_rest():
    field = SimulatedField("mango", SOWING_DATE, build_weather())

    assert field.compute_plan(date(2027, 11, 1)).today.decision == "water_today"


def test_grapes_use_more_after_the_april_pruning_than_in_the_monsoon():
    field = SimulatedField("grapes", ORCHARD_PLANTING_DATE, build_weather())

    kcs = [field.compute_plan(date(2027, month, 25)).today.kc for month in (4, 7)]

    assert kcs == pytest.approx([0.55, 0.2])


def test_late_wheat_is_not_watered_after_10_april():
    weather = {
        day: DayWeather(day, et0_mm=5, rain_mm=0) for day in list_dates(date(2026, 12, 20), 170)
    }
    field = SimulatedField("wheat", date(2026, 12, 20), weather, latitude_deg=29)

    assert max(day for day, _ in field.follow_plan(date(2026, 12, 20), 150)) <= date(2027, 4, 10)
