"""Waterings that take more than one day's power."""

import pytest

from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi_dev.builders import create_field, seed_weather
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering

POWER_MINUTES = 180


def start_run(field, days_ago, duration_minutes=POWER_MINUTES):
    """Log the first day of a run on a field that had just fallen due."""
    seed_weather(field, et0_mm=2)
    seed_setup(field, **TUBE_WELL, power_hours_per_day=POWER_MINUTES / 60)
    seed_watering(field, days_ago + 33)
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
    paddy = create_field(user, crop_code="rice", days_since_sowing=55, soil_type=SoilType.CLAY)
    seed_weather(paddy, et0_mm=5)
    # 43 mm a day, of the 50 mm of a refill.
    seed_setup(paddy, **TUBE_WELL, power_hours_per_day=6)
    seed_watering(paddy, 6)

    watering = get_today(paddy)["watering"]

    assert (watering["durationMinutes"], watering["dayCount"]) == (360, 1)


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
