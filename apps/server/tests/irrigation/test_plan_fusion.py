from datetime import timedelta

import pytest
from pytest import approx

from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.scenarios.irrigation import seed_daily_readings
from neerbhoomi_dev.scene_builders import Pass, Patch, seed_scenes
from neerbhoomi_dev.water_builders import seed_watering

DRY_CORNER = [Patch(moisture=-0.3)]


def create_watered_field(user, watered_days_ago=10, **values):
    field = create_field(user, **values)
    seed_weather(field, et0_mm=5)
    seed_watering(field, watered_days_ago)
    return field


def get_effect(advice, source):
    return next(effect for effect in advice["effects"] if effect["source"] == source)


def test_satellite_effect_is_the_difference_to_the_table_kc(user, get_advice):
    field = create_watered_field(user)
    seed_scenes(field, [Pass(3, ndvi=0.88)])

    # Four days at Kc 1.2 in place of 1.15.
    assert get_effect(get_advice(field), "satellite") == {
        "source": "satellite",
        "date": "2027-01-06",
        "changeMm": 1,
    }


def test_rain_effect_is_the_difference_to_a_dry_week(field, get_advice):
    seed_weather(field, {-2: {"rain_mm": 20}}, et0_mm=5)
    seed_watering(field, 10)

    assert get_effect(get_advice(field), "rain")["changeMm"] == -16


def test_sensor_effect_is_the_difference_to_the_balance_alone(user, get_plan):
    field = create_watered_field(user)
    seed_daily_readings(field, [34, 30, 25, 20, 14])

    plan = get_plan(field)

    assert 0 < get_effect(plan["advice"], "sensor")["changeMm"] == approx(plan["netMm"] - 57.5)


@pytest.mark.parametrize(("low_pass_ages", "is_lowered"), [([1], False), ([6, 1], True)])
def test_ndvi_drop_lowers_kc_only_once_confirmed(user, get_plan, low_pass_ages, is_lowered):
    field = create_watered_field(user, days_since_sowing=122)
    seed_scenes(field, [Pass(11, ndvi=0.76), *(Pass(age, ndvi=0.35) for age in low_pass_ages)])

    assert (get_plan(field)["kc"] < 0.8) is is_lowered


def test_dry_corner_gets_more_than_the_field(user, get_plan):
    field = create_watered_field(user)
    seed_scenes(field, [Pass(2, patches=DRY_CORNER)])

    plan = get_plan(field)

    assert max(zone["mm"] for zone in plan["zones"]) > 1.1 * plan["netMm"]
    assert plan["advice"]["dryRegion"] == "north_east"


def test_covered_zones_get_the_fields_depth(user, get_plan):
    field = create_watered_field(user)
    seed_scenes(field, [Pass(2, cloud_fraction=0.05, patches=DRY_CORNER)])

    plan = get_plan(field)

    assert {zone["mm"] for zone in plan["zones"] if zone["isCovered"]} == {plan["netMm"]}


@pytest.mark.parametrize(
    ("crop_code", "passes", "reason"),
    [
        ("wheat", [], "no_image"),
        ("wheat", [Pass(20, patches=DRY_CORNER)], "old_image"),
        ("wheat", [Pass(2, ndvi=0.25, patches=DRY_CORNER)], "sparse_canopy"),
        ("rice", [Pass(2, patches=DRY_CORNER)], "paddy"),
    ],
)
def test_zones_share_one_depth_without_usable_evidence(user, get_plan, crop_code, passes, reason):
    field = create_watered_field(user, crop_code=crop_code)
    seed_scenes(field, passes)

    plan = get_plan(field)

    assert {zone["mm"] for zone in plan["zones"]} == {plan["netMm"]}
    assert plan["advice"]["uniformReason"] == reason


def test_wet_reading_zeroes_the_need_but_not_the_depletion(user, get_plan):
    field = create_watered_field(user)
    seed_daily_readings(field, [40])

    plan = get_plan(field)

    assert (plan["netMm"], plan["netLitres"], plan["depletionMm"]) == (0, 0, 57.5)


def test_reading_of_exactly_35_percent_keeps_the_need(user, get_plan):
    field = create_watered_field(user)
    seed_daily_readings(field, [35])

    assert get_plan(field)["netMm"] == 57.5


def test_yesterdays_wet_reading_keeps_todays_need(user, get_plan, time_machine):
    field = create_watered_field(user)
    seed_daily_readings(field, [40])
    time_machine.shift(timedelta(days=1))

    assert get_plan(field)["netMm"] == 63.25


@pytest.mark.parametrize(
    ("soil_type", "watered_days_ago", "needs_hand_check"),
    [(SoilType.BLACK, 18, True), (SoilType.BLACK, 3, False), (SoilType.LOAMY, 18, False)],
)
def test_wet_heavy_soil_that_is_due_needs_a_hand_check(
    user, get_advice, soil_type, watered_days_ago, needs_hand_check
):
    field = create_watered_field(user, watered_days_ago, soil_type=soil_type)
    seed_daily_readings(field, [40])

    assert get_advice(field)["needsHandCheck"] is needs_hand_check


def test_wet_reading_on_a_drained_paddy_asks_about_standing_water(user, get_today):
    field = create_watered_field(user, 5, crop_code="rice", days_since_sowing=60)
    seed_daily_readings(field, [45])

    today = get_today(field)

    assert (today["netMm"], today["text"]["headline"]) == (0, "Is water standing?")
