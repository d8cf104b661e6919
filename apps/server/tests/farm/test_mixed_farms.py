"""Random farms of mixed crops, soils and irrigation types on one pump."""

from datetime import date, timedelta
from random import Random

import pytest

from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi_dev.simulated_farm import SimulatedFarm
from neerbhoomi_dev.simulated_field import SimulatedField, list_dates

FIRST_DATE = date(2026, 11, 1)
DAY_COUNT = 60


def create_random_farm(random, power_hours):
    weather = {
        day: DayWeather(day, et0_mm=random.uniform(3, 6), rain_mm=random.choice([0] * 25 + [30]))
        for day in list_dates(FIRST_DATE, DAY_COUNT + 14)
    }
    fields = [
        SimulatedField(
            random.choice(["wheat", "rice", "potato", "tomato", "maize"]),
            FIRST_DATE + timedelta(days=index),
            weather,
            soil_type=random.choice(list(SoilType)),
            irrigation_type=random.choice(["flood", "flood", "drip", "sprinkler"]),
        )
        for index in range(5)
    ]
    return SimulatedFarm(
        fields, drum_litres=200, drum_fill_seconds=20, power_hours_per_day=power_hours
    )


@pytest.mark.parametrize("power_hours", [3, 5, 8, 12])
def test_advice_never_exceeds_the_power(power_hours):
    farm = create_random_farm(Random(power_hours), power_hours)

    outcome = farm.run_season(farm.list_farm_plan_runs, DAY_COUNT)

    assert 0 < outcome.max_daily_minutes <= 60 * power_hours
