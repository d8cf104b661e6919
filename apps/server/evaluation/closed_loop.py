"""Water and yield of a farmer who follows the production plan in AquaCrop, an independent model.

The optimum of a season is the cheapest of five AquaCrop threshold policies that reaches 98 % of the
season's best yield. The plan gets the recorded weather as its forecast, and no scenes or readings.
"""

import importlib.util
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial
from pathlib import Path
from statistics import fmean

from evaluation.aquacrop_season import (
    Scenario,
    SeasonResult,
    read_scenarios,
    simulate_policy,
    simulate_thresholds,
)
from neerbhoomi.irrigation_events.water_log import LoggedWatering
from neerbhoomi_dev.measurements import Measurement
from neerbhoomi_dev.simulated_field import SimulatedField, list_dates

THRESHOLDS_PCT = (
    (30, 30, 30, 0),
    (40, 40, 40, 20),
    (50, 50, 40, 20),
    (60, 60, 50, 30),
    (70, 70, 70, 70),
)
MIN_OPTIMUM_YIELD_FRACTION = 0.98
# A flood of 75 mm, which is skipped after CALENDAR_RAIN_MM in CALENDAR_RAIN_DAYS.
CALENDAR_NET_MM = 45
CALENDAR_RAIN_MM = 30
CALENDAR_RAIN_DAYS = 5


@dataclass(frozen=True)
class Comparison:
    scenario: Scenario
    plan: SeasonResult
    calendar: SeasonResult
    optimum_mm: float
    best_yield_t_ha: float

    def compute_yield_pct(self, result: SeasonResult) -> float:
        return 100 * result.yield_t_ha / self.best_yield_t_ha


def build_field(scenario: Scenario) -> SimulatedField:
    field = SimulatedField(
        scenario.crop_code, scenario.sowing_date, scenario.weather, soil_type=scenario.soil_type
    )
    field.season.duration_days = scenario.duration_days
    return field


def apply_plan(field: SimulatedField, day: date) -> float:
    watering = field.compute_plan(day).today.watering
    if watering is None:
        return 0
    field.add_watering(LoggedWatering(day, watering.net_mm))
    return watering.net_mm


def apply_calendar(scenario: Scenario, day: date) -> float:
    recent_dates = list_dates(day - timedelta(days=CALENDAR_RAIN_DAYS), CALENDAR_RAIN_DAYS)
    rain_mm = sum(scenario.weather[item].rain_mm or 0 for item in recent_dates)
    is_turn = (day - scenario.sowing_date).days in scenario.calendar_days
    return CALENDAR_NET_MM if is_turn and rain_mm < CALENDAR_RAIN_MM else 0


def compare_policies(scenario: Scenario) -> Comparison:
    thresholds = [simulate_thresholds(scenario, item) for item in THRESHOLDS_PCT]
    plan = simulate_policy(scenario, partial(apply_plan, build_field(scenario)))
    calendar = simulate_policy(scenario, partial(apply_calendar, scenario))
    threshold_yield = max(result.yield_t_ha for result in thresholds)
    optimum_mm = min(
        result.net_mm
        for result in thresholds
        if result.yield_t_ha >= MIN_OPTIMUM_YIELD_FRACTION * threshold_yield
    )
    best_yield = max(threshold_yield, plan.yield_t_ha, calendar.yield_t_ha)
    return Comparison(scenario, plan, calendar, optimum_mm, best_yield)


def evaluate_full_supply(seasons: Sequence[Comparison]) -> Iterator[Measurement]:
    optimum_mm = fmean(season.optimum_mm for season in seasons)
    plan_mm = fmean(season.plan.net_mm for season in seasons)
    plan_yields = [season.compute_yield_pct(season.plan) for season in seasons]
    calendar_yields = [season.compute_yield_pct(season.calendar) for season in seasons]
    yield Measurement(f"optimum: net water ({len(seasons)} seasons)", optimum_mm, "mm")
    yield Measurement("calendar: net water", fmean(item.calendar.net_mm for item in seasons), "mm")
    yield Measurement("calendar: mean yield", fmean(calendar_yields), "%")
    yield Measurement("calendar: worst yield", min(calendar_yields), "%")
    yield Measurement("plan: net water", plan_mm, "mm")
    yield Measurement(
        "plan: water relative to the optimum", plan_mm / optimum_mm, "x", maximum=1.12
    )
    yield Measurement("plan: mean yield", fmean(plan_yields), "%", minimum=98)
    yield Measurement("plan: worst yield", min(plan_yields), "%", minimum=95)


def evaluate(data_directory: Path) -> list[Measurement]:
    if importlib.util.find_spec("aquacrop") is None:
        print("  skipped: aquacrop is not on PYTHONPATH")
        return []
    seasons = [compare_policies(scenario) for scenario in read_scenarios(data_directory)]
    return [*evaluate_full_supply(seasons)]
