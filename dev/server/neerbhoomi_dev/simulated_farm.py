"""Simulated fields on one pump, watered day by day under either of two policies."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date
from uuid import uuid4

from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.pump_demand import compute_pump_demand
from neerbhoomi.agronomy.pump_schedule import schedule_pump
from neerbhoomi.irrigation_events.water_log import LoggedWatering
from neerbhoomi_dev.simulated_field import SimulatedField, list_dates
from neerbhoomi_dev.water_builders import add_setup

type Runs = Iterator[tuple[SimulatedField, int]]


@dataclass(frozen=True)
class SeasonOutcome:
    # Summed over the fields: the days on which dry soil reduced the crop's water use.
    stress_day_count: int
    max_daily_minutes: int
    total_minutes: int


class SimulatedFarm:
    def __init__(self, fields: Sequence[SimulatedField], **pump: object) -> None:
        self._fields = fields
        for field in fields:
            field.field.id, field.log = uuid4(), add_setup(field.log, **pump)
        self._first_date = min(field.season.sowing_date for field in fields)
        self._daily_minutes = fields[0].build_state(self._first_date).system.max_daily_minutes
        self._queue: list[SimulatedField] = []

    def list_farm_plan_runs(self, day: date) -> Runs:
        """Yield the minutes that each field's advice shows, without a check of their sum."""
        states = [field.build_state(day) for field in self._fields]
        turns = schedule_pump(list(map(compute_pump_demand, states)), day, self._daily_minutes)
        for field, state in zip(self._fields, states, strict=True):
            plan = compute_plan(replace(state, pump_turns=turns[field.field.id]))
            if plan and plan.today.watering and plan.today.watering.daily_minutes:
                yield field, plan.today.watering.daily_minutes

    def list_first_due_runs(self, day: date) -> Runs:
        """Yield each field's own advice in the order of falling due, until the power ends."""
        waterings = {field: field.compute_plan(day).today.watering for field in self._fields}
        self._queue = [
            field for field in dict.fromkeys([*self._queue, *self._fields]) if waterings[field]
        ]
        free_minutes = self._daily_minutes
        for field in self._queue:
            watering = waterings[field]
            if watering and (minutes := min(free_minutes, watering.daily_minutes or 0)):
                free_minutes -= minutes
                yield field, minutes

    def run_season(self, list_runs: Callable[[date], Runs], day_count: int) -> SeasonOutcome:
        dates, daily_minutes = list_dates(self._first_date, day_count), []
        for day in dates:
            runs = list(list_runs(day))
            daily_minutes.append(sum(minutes for _, minutes in runs))
            for field, minutes in runs:
                net_mm_per_minute = field.build_state(day).system.net_mm_per_minute or 0
                field.add_watering(LoggedWatering(day, minutes * net_mm_per_minute))
        stress_day_count = sum(count_stress_days(field, dates[-1]) for field in self._fields)
        return SeasonOutcome(stress_day_count, max(daily_minutes), sum(daily_minutes))


def count_stress_days(field: SimulatedField, last_date: date) -> int:
    calendar, history = field.build_state(last_date).calendar, field.compute_plan(last_date).history
    return sum(day.ks < 1 and calendar.needs_water_on(day.date) for day in history)
