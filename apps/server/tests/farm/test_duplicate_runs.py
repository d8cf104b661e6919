"""One pump run that two phones, or a phone and a call, have logged."""

import pytest

from neerbhoomi.advice.season_summary import summarize_current_season
from neerbhoomi_dev.scenarios.farm import create_farm
from neerbhoomi_dev.water_builders import TUBE_WELL, seed_setup, seed_watering


@pytest.fixture
def fields(user):
    """Two fields that need 270 and 150 of the night's 420 minutes."""
    return create_farm(user, [18, 17], drum_fill_seconds=10)


@pytest.mark.parametrize("duplicate_minutes", [270, 262, None])
def test_duplicate_leaves_the_next_field_its_turn(fields, get_plan, duplicate_minutes):
    seed_watering(fields[0], 0, duration_minutes=270)

    seed_watering(fields[0], 0, duration_minutes=duplicate_minutes)

    watering = get_plan(fields[1])["advice"]["days"][0]["watering"]
    assert (watering["startTime"], watering["dailyMinutes"]) == ("02:30:00", 150)


def test_duplicate_of_a_partial_run_does_not_refill_the_soil(user, get_plan):
    field, _ = create_farm(user, [18, 17])
    seed_watering(field, 0, duration_minutes=420)
    expected_mm = get_plan(field)["netMm"]

    seed_watering(field, 0, duration_minutes=420)

    assert get_plan(field)["netMm"] == expected_mm > 0


@pytest.mark.parametrize(
    ("logged_minutes", "expected_minutes"),
    [([270, 270], 270), ([210, 210], 420), ([360, 120], 480), ([840], 840)],
    ids=["duplicate", "equal_parts_within_the_power", "unequal_parts", "two_nights_in_one_entry"],
)
def test_season_omits_only_duplicates_beyond_the_power(field, logged_minutes, expected_minutes):
    seed_setup(field, **TUBE_WELL, power_hours_per_day=7)

    for minutes in logged_minutes:
        seed_watering(field, 1, duration_minutes=minutes)

    assert summarize_current_season(field).water.pump_minutes == expected_minutes
