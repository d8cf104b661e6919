"""Waterings that take more than one day's power."""

import pytest

from neerbhoomi.agronomy.kinds import IrrigationType
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering

POWER_MINUTES = 180


def start_run(field, days_ago, duration_minutes=POWER_MINUTES):
    """Log the first day of a run on a field that had just fallen due."""
    seed_weather(field, et0_mm=2)
    seed_setup(field, **TUBE_WELL, power_hours_per_day=POWER_MINUTES / 60)
    seed_watering(field, days_ago + 36)
    seed_watering(field, days_ago, duration_minutes=duration_minutes)


@pytest.fixture
def field(user):
    return create_field(user, days_since_sowing=100)


@pytest.mark.parametrize(("days_ago", "expected"), [(4, "water_today"), (5, "not_yet")])
def test_run_continues_after_up_to_three_days_without_power(field, get_today, days_ago, expected):
    start_run(field, days_ago)

    assert get_today(field)["decision"] == expected


def test_run_continues_after_a_day_of_half_the_power(field, get_today):
    start_run(field, days_ago=1, duration_minutes=POWER_MINUTES / 2)

    assert get_today(field)["watering"]["isContinued"] is True


def test_rest_of_a_run_is_not_a_light_watering(field, get_today):
    start_run(field, days_ago=2)
    seed_watering(field, 1, mm=30)

    watering = get_today(field)["watering"]

    assert (watering["netMm"] < 40, watering["isLight"]) == (True, False)


def test_second_day_is_not_promised_for_a_remainder_that_will_not_be_advised(user, get_today):
    paddy = create_field(user, crop_code="rice", days_since_sowing=60)
    seed_weather(paddy, et0_mm=5)
    # 46 mm a day, of the 50 mm of a refill.
    seed_setup(paddy, **TUBE_WELL, power_hours_per_day=4.5)
    seed_watering(paddy, 5)

    watering = get_today(paddy)["watering"]

    assert (watering["durationMinutes"], watering["dayCount"]) == (270, 1)


def test_crown_root_watering_in_small_daily_parts_is_not_repeated(user, get_today):
    wheat = create_field(user, days_since_sowing=33)
    seed_weather(wheat, et0_mm=3)
    for days_ago in (12, 11):
        seed_watering(wheat, days_ago, mm=8)

    assert get_today(wheat)["decision"] == "not_yet"


@pytest.mark.parametrize(
    ("crop_code", "power_hours", "expected_minutes"),
    [("wheat", 8, 480), ("wheat", 12, None), ("wheat", None, None), ("rice", 8, None)],
)
def test_days_power_is_a_partial_run_only_below_a_full_watering(
    user, get_plan, crop_code, power_hours, expected_minutes
):
    field = create_field(user, crop_code=crop_code)
    seed_setup(field, **TUBE_WELL, power_hours_per_day=power_hours)

    assert get_plan(field)["delivery"]["partialRunMinutes"] == expected_minutes


@pytest.mark.parametrize("days_ago", [0, 1, 6])
def test_rest_of_an_interrupted_crown_root_watering_stays_due(user, get_today, days_ago):
    wheat = create_field(user, days_since_sowing=22 + days_ago, duration_days=150)
    seed_weather(wheat, et0_mm=3)
    seed_setup(wheat, **TUBE_WELL)
    seed_watering(wheat, days_ago, duration_minutes=10)

    assert get_today(wheat)["watering"]["durationMinutes"] == 240


def test_run_ends_with_the_canal_turn(due_field, get_today):
    seed_setup(due_field, **TUBE_WELL, power_hours_per_day=3, canal_weekdays=[6])

    watering = get_today(due_field)["watering"]

    assert (watering["durationMinutes"], watering["dayCount"]) == (180, 1)


def test_followed_days_hold_the_later_days_of_a_run(due_field, get_advice):
    seed_setup(due_field, **TUBE_WELL, power_hours_per_day=4)

    waterings = [day["watering"] for day in get_advice(due_field)["followedDays"][:3]]

    assert [item and item["dailyMinutes"] for item in waterings] == [240, 150, None]


def test_canal_turn_tops_up_standing_water_to_its_level(user, get_today):
    paddy = create_field(user, crop_code="rice", days_since_sowing=60)
    seed_weather(paddy, et0_mm=5)
    seed_setup(paddy, canal_weekdays=[6])
    seed_watering(paddy, 2)

    today = get_today(paddy)

    assert today["waterLevelMm"] + today["watering"]["netMm"] == pytest.approx(50, abs=0.1)


@pytest.mark.parametrize(
    ("irrigation_type", "rain_mm", "expected"),
    [
        (IrrigationType.FLOOD, 70, "wait_for_rain"),
        (IrrigationType.FLOOD, 30, "water_today"),
        (IrrigationType.DRIP, 70, "water_today"),
    ],
)
def test_overdue_flood_waits_only_for_a_soaking_rain_tomorrow(
    user, get_today, irrigation_type, rain_mm, expected
):
    banana = create_field(user, crop_code="banana", irrigation_type=irrigation_type)
    seed_weather(banana, {1: {"rain_mm": rain_mm}}, et0_mm=5)

    assert get_today(banana)["decision"] == expected


def test_paddy_that_has_drained_since_a_partial_refill_starts_anew(user, get_today):
    paddy = create_field(user, crop_code="rice", days_since_sowing=60)
    seed_weather(paddy, et0_mm=5)
    seed_setup(paddy, canal_weekdays=[6])
    seed_watering(paddy, 14)
    seed_watering(paddy, 7, mm=40)

    assert get_today(paddy)["watering"]["isContinued"] is False
