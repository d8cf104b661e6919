from datetime import date
from random import Random
from uuid import uuid4

import pytest

from neerbhoomi.agronomy.pump_schedule import DemandDay, PumpDemand, schedule_pump

TODAY = date(2027, 1, 9)
POWER_MINUTES = 420


def create_demand(minutes, due_index=0, delay_cost=1, early_day_count=5, **options):
    days = (
        DemandDay(minutes, index >= due_index, delay_cost)
        if index >= due_index - early_day_count
        else DemandDay()
        for index in range(14)
    )
    return PumpDemand(uuid4(), tuple(days), **options)


def list_minutes_by_index(*demands):
    turns = schedule_pump(demands, TODAY, POWER_MINUTES).values()
    return [{(run.date - TODAY).days: run.minutes for run in item.runs} for item in turns]


def test_highest_delay_cost_is_served_first():
    demands = create_demand(420, delay_cost=1), create_demand(420, delay_cost=2)

    assert list_minutes_by_index(*demands) == [{1: 420}, {0: 420}]


def test_next_field_takes_the_remaining_power():
    demands = create_demand(540, delay_cost=2), create_demand(600)

    assert list_minutes_by_index(*demands) == [{0: 420, 1: 120}, {1: 300, 2: 300}]


def test_begun_watering_precedes_a_higher_cost():
    demands = create_demand(420, delay_cost=2), create_demand(420, is_begun=True)

    assert list_minutes_by_index(*demands) == [{1: 420}, {0: 420}]


def test_colliding_fields_start_as_late_as_possible_without_a_delay():
    demands = [create_demand(420, due_index=5) for _ in range(3)]

    assert list_minutes_by_index(*demands) == [{3: 420}, {4: 420}, {5: 420}]


def test_fields_without_a_collision_start_when_due():
    demands = create_demand(840, due_index=2), create_demand(420, due_index=4)

    assert list_minutes_by_index(*demands) == [{2: 420, 3: 420}, {4: 420}]


def test_logged_minutes_reduce_the_power_of_today():
    demands = create_demand(420), create_demand(0, logged_minutes_today=300)

    assert list_minutes_by_index(*demands)[0] == {0: 120, 1: 300}


def test_daily_run_is_reserved_on_every_day():
    demands = create_demand(720), create_demand(60, is_daily=True)

    assert list_minutes_by_index(*demands) == [{0: 360, 1: 360}, dict.fromkeys(range(14), 60)]


def test_watering_repeats_after_its_interval():
    assert list_minutes_by_index(create_demand(300, interval_days=6)) == [{0: 300, 6: 300, 12: 300}]


@pytest.mark.parametrize("seed", range(20))
def test_runs_are_consecutive_and_within_the_power(seed):
    random = Random(seed)
    demands = [
        create_demand(
            random.randint(10, 1500),
            due_index=random.randrange(10),
            delay_cost=random.random(),
            is_daily=random.random() < 0.2,
            interval_days=random.choice([None, 3, 7]),
        )
        for _ in range(8)
    ]
    turns = schedule_pump(demands, TODAY, POWER_MINUTES).values()

    end_minutes_by_date = {}
    for run in sorted(run for item in turns for run in item.runs):
        assert run.offset_minutes == end_minutes_by_date.get(run.date, 0)
        end_minutes_by_date[run.date] = run.offset_minutes + run.minutes
    assert max(end_minutes_by_date.values()) <= POWER_MINUTES
