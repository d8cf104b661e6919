"""A simulated farmer follows the advice through a season without rain."""

import math
from datetime import date, timedelta
from itertools import product

import pytest

from neerbhoomi.advice.balance_inputs import build_scheduler
from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.agronomy.daily_inputs import Observations, WaterDay, list_day_inputs
from neerbhoomi.agronomy.kinds import PaddyMethod, SoilType
from neerbhoomi.agronomy.soils import SOILS
from neerbhoomi.agronomy.water_balance import compute_balance
from neerbhoomi_dev.simulated_field import SimulatedField, list_dates
from neerbhoomi_dev.water_builders import add_setup

SOWING_DATE = date(2026, 11, 1)
UPLAND_CROP_CODES = [code for code, crop in CROPS.items() if not crop.is_paddy]
# 20,000 L/h for 6 hours at 60 % efficiency is 18 mm on the simulated 0.4 ha.
WEAK_PUMP = {"drum_litres": 200, "drum_fill_seconds": 36, "power_hours_per_day": 6}


def create_field(crop_code, soil_type="alluvial", irrigation_type="flood", **setup):
    field = SimulatedField(
        crop_code, SOWING_DATE, {}, soil_type=soil_type, irrigation_type=irrigation_type
    )
    field.log = add_setup(field.log, **setup)
    return field


def follow_advice(field, et0_mm=None, rain_mm_by_age=None):
    """Return the balance of the days that need water. By default ET0 swings from 3 to 7 mm."""
    scheduler = build_scheduler(field.build_state(SOWING_DATE))
    weather = [
        WaterDay(day, et0_mm or 5 + 2 * math.sin(age / 5), (rain_mm_by_age or {}).get(age, 0))
        for age, day in enumerate(list_dates(SOWING_DATE, field.season.duration_days))
    ]
    days = list_day_inputs(scheduler.rules.calendar, weather, Observations())
    first_day = compute_balance(days[:1], scheduler.rules.root_zone)
    season = scheduler.project_watered(first_day, days, skips_first_day=False)
    return [day for day in season if scheduler.rules.calendar.needs_water_on(day.date)]


def get_depths_by_age(season):
    return {
        (day.date - SOWING_DATE).days: day.inputs.irrigation_mm
        for day in season
        if day.inputs.irrigation_mm
    }


def sum_irrigation(season):
    return sum(day.inputs.irrigation_mm for day in season)


@pytest.mark.parametrize("crop_code", UPLAND_CROP_CODES)
def test_drip_applies_at_most_5_percent_more_than_crop_use(crop_code):
    season = follow_advice(create_field(crop_code, irrigation_type="drip"))

    assert sum_irrigation(season) <= 1.05 * sum(day.etc_mm for day in season)


@pytest.mark.parametrize("crop_code", UPLAND_CROP_CODES)
def test_soil_keeps_a_fifth_of_its_water_after_the_first_watering_day(crop_code):
    for case in product(("sandy", "black"), ("flood", "sprinkler", "drip")):
        season = follow_advice(create_field(crop_code, *case))[
            CROPS[crop_code].first_watering_day :
        ]

        assert min(day.water_left_pct for day in season) >= 20, case


def test_chickpea_on_black_soil_gets_at_most_three_floods_without_rain():
    assert len(get_depths_by_age(follow_advice(create_field("chickpea", "black"), 3.8))) <= 3


@pytest.mark.parametrize(("crop_code", "et0_mm"), [("mustard", 3.5), ("cotton", 7)])
def test_deep_rooted_crop_on_sand_is_first_flooded_after_four_weeks(crop_code, et0_mm):
    assert min(get_depths_by_age(follow_advice(create_field(crop_code, "sandy"), et0_mm))) == 28


def test_onion_on_sand_gets_floods_that_can_be_spread():
    assert min(get_depths_by_age(follow_advice(create_field("onion", "sandy"))).values()) == 30


def test_shallow_soil_is_first_watered_sooner():
    shallow_field = create_field("maize")
    shallow_field.season.is_soil_shallow = True

    shallow_age, deep_age = (
        min(get_depths_by_age(follow_advice(field)))
        for field in (shallow_field, create_field("maize"))
    )

    assert shallow_age < deep_age


@pytest.mark.parametrize("soil_type", SoilType)
def test_paddy_stays_ponded_at_5_cm_or_less(soil_type):
    season = follow_advice(create_field("rice", soil_type))

    assert all(0 < day.water_level_mm <= 50.01 for day in season)


@pytest.mark.parametrize("soil_type", SoilType)
def test_paddy_gets_no_more_than_crop_use_and_percolation(soil_type):
    season = follow_advice(create_field("rice", soil_type))

    losses_mm = sum(day.etc_mm + SOILS[soil_type].percolation_mm for day in season)
    assert sum_irrigation(season) <= losses_mm


def follow_paddy_advice(method):
    field = create_field("rice")
    field.season.paddy_method = method
    return follow_advice(field)


@pytest.mark.parametrize("method", [PaddyMethod.ALTERNATE, PaddyMethod.DIRECT_SEEDED])
def test_paddy_method_uses_less_water_than_flooding(method):
    flooded_mm = sum_irrigation(follow_paddy_advice(PaddyMethod.FLOODED))

    assert sum_irrigation(follow_paddy_advice(method)) < 0.95 * flooded_mm


def test_alternate_drying_keeps_water_standing_at_flowering():
    flowering_days = follow_paddy_advice(PaddyMethod.ALTERNATE)[68:83]

    assert min(day.water_level_mm for day in flowering_days) > 0


def test_canal_field_is_watered_only_on_its_weekday():
    season = follow_advice(create_field("wheat", canal_weekdays=[3]))

    assert {day.date.isoweekday() for day in season if day.inputs.irrigation_mm} == {3}


def test_canal_field_is_watered_only_at_its_interval():
    field = create_field(
        "wheat", canal_interval_days=20, canal_turn_date=SOWING_DATE + timedelta(days=42)
    )

    assert {age % 20 for age in get_depths_by_age(follow_advice(field))} == {2}


@pytest.mark.parametrize("setup", [{"canal_weekdays": [3]}, WEAK_PUMP])
def test_sufficient_but_restricted_supply_causes_no_stress_in_mid_season(setup):
    season = follow_advice(create_field("wheat", **setup))

    assert min(day.ks for day in season if day.inputs.stage == "mid") == 1


def test_limited_power_spreads_a_run_over_consecutive_days():
    depths_mm = get_depths_by_age(follow_advice(create_field("wheat", **WEAK_PUMP), et0_mm=2.5))

    assert [(age, round(depth_mm)) for age, depth_mm in depths_mm.items()][:2] == [
        (18, 18),
        (19, 12),
    ]


@pytest.fixture
def punjab_wheat():
    field = create_field("wheat")
    field.season.duration_days = 150
    return field


def test_wheat_is_first_watered_at_crown_root_initiation(punjab_wheat):
    assert min(get_depths_by_age(follow_advice(punjab_wheat, 2.5))) == 21


def test_rain_replaces_the_crown_root_watering(punjab_wheat):
    assert min(get_depths_by_age(follow_advice(punjab_wheat, 2.5, {18: 15}))) > 40
