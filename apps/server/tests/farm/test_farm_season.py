"""Five plots on one pump, through a season without rain."""

import math
from datetime import date, timedelta

import pytest

from neerbhoomi.providers.weather import DayWeather
from neerbhoomi_dev.simulated_farm import SimulatedFarm
from neerbhoomi_dev.simulated_field import SimulatedField, list_dates

FIRST_DATE = date(2026, 11, 1)
DAY_COUNT = 140
SOWING_OFFSETS = (("wheat", 0), ("wheat", 0), ("wheat", 3), ("potato", 0), ("mustard", 2))
POWER_HOURS = 7


def create_farm():
    weather = {
        day: DayWeather(day, et0_mm=3.5 + math.sin(index / 5), rain_mm=0)
        for index, day in enumerate(list_dates(FIRST_DATE, DAY_COUNT + 14))
    }
    fields = [
        SimulatedField(crop_code, FIRST_DATE + timedelta(days=offset), weather)
        for crop_code, offset in SOWING_OFFSETS
    ]
    return SimulatedFarm(
        fields, drum_litres=200, drum_fill_seconds=20, power_hours_per_day=POWER_HOURS
    )


@pytest.fixture(scope="module")
def outcome():
    farm = create_farm()
    return farm.run_season(farm.list_farm_plan_runs, DAY_COUNT)


def test_farm_plan_never_exceeds_the_power(outcome):
    assert outcome.max_daily_minutes == 60 * POWER_HOURS


def test_farm_plan_has_fewer_stress_days_than_watering_when_first_due(outcome):
    farm = create_farm()

    baseline = farm.run_season(farm.list_first_due_runs, DAY_COUNT)

    assert outcome.stress_day_count < baseline.stress_day_count
