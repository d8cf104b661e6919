"""Water and yield of a farmer who follows the production plan in AquaCrop, an independent model.

Yields are relative to the best of their season. The optimum of a crop, site and soil is the
cheapest of five AquaCrop threshold policies whose mean yield over the years is 98 %. The plan gets
the recorded weather as its forecast, and no scenes or readings.
"""

import importlib.util
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from functools import partial
from itertools import groupby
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
MIN_OPTIMUM_YIELD_PCT = 98
# A flood of 75 mm, which is skipped after CALENDAR_RAIN_MM in CALENDAR_RAIN_DAYS.
CALENDAR_NET_MM = 45
CALENDAR_RAIN_MM = 30
CALENDAR_RAIN_DAYS = 5
WATERING_LIMITS = (1, 2, 3)


@dataclass(frozen=True)
class Comparison:
    scenario: Scenario
    plan: SeasonResult
    calendar: SeasonResult
    thresholds: Sequence[SeasonResult]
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
    field.add_watering(LoggedWatering(day, watering.daily_net_mm))
    return watering.daily_net_mm


def apply_plan_until_limit(field: SimulatedField, watering_limit: int, day: date) -> float:
    return apply_plan(field, day) if len(field.log.waterings) < watering_limit else 0


def apply_calendar(scenario: Scenario, day: date) -> float:
    recent_dates = list_dates(day - timedelta(days=CALENDAR_RAIN_DAYS), CALENDAR_RAIN_DAYS)
    rain_mm = sum(scenario.weather[item].rain_mm or 0 for item in recent_dates)
    is_turn = (day - scenario.sowing_date).days in scenario.calendar_days
    return CALENDAR_NET_MM if is_turn and rain_mm < CALENDAR_RAIN_MM else 0


def compare_policies(scenario: Scenario) -> Comparison:
    thresholds = [simulate_thresholds(scenario, item) for item in THRESHOLDS_PCT]
    plan = simulate_policy(scenario, partial(apply_plan, build_field(scenario)))
    calendar = simulate_policy(scenario, partial(apply_calendar, scenario))
    best_yield = max(result.yield_t_ha for result in (*thresholds, plan, calendar))
    return Comparison(scenario, plan, calendar, thresholds, best_yield)


def compute_optimum_water(seasons: Sequence[Comparison]) -> float:
    """Return the mean net depth in mm of the optimum for the seasons of one site."""
    return min(
        fmean(season.thresholds[index].net_mm for season in seasons)
        for index in range(len(THRESHOLDS_PCT))
        if fmean(season.compute_yield_pct(season.thresholds[index]) for season in seasons)
        >= MIN_OPTIMUM_YIELD_PCT
    )


def evaluate_full_supply(sites: Sequence[Sequence[Comparison]]) -> Iterator[Measurement]:
    seasons = [season for site in sites for season in site]
    optimum_mm = fmean(map(compute_optimum_water, sites), [len(site) for site in sites])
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


def compute_limited_yield(season: Comparison, watering_limit: int, *, is_planned: bool) -> float:
    """Unless is_planned, the plan is not told of the limit, and water is used when first due."""
    field = build_field(season.scenario)
    if is_planned:
        field.season.watering_limit = watering_limit
        field.season.watering_limit_date = field.season.sowing_date
    policy = partial(apply_plan_until_limit, field, watering_limit)
    return season.compute_yield_pct(simulate_policy(season.scenario, policy))


def evaluate_limited_supply(seasons: Sequence[Comparison]) -> Iterator[Measurement]:
    gains = []
    for limit in WATERING_LIMITS:
        first_due_pct, planned_pct = (
            fmean(compute_limited_yield(season, limit, is_planned=is_planned) for season in seasons)
            for is_planned in (False, True)
        )
        gains.append(planned_pct - first_due_pct)
        yield Measurement(f"limit of {limit}, used when first due: mean yield", first_due_pct, "%")
        yield Measurement(f"limit of {limit}, planned: mean yield", planned_pct, "%")
    yield Measurement(
        "limited water: mean gain", fmean(gains), "points", minimum=10, known_shortfall=0.1
    )


def evaluate(data_directory: Path) -> list[Measurement]:
    if importlib.util.find_spec("aquacrop") is None:
        print("  skipped: aquacrop is not on PYTHONPATH")
        return []
    groups = groupby(read_scenarios(data_directory), key=lambda scenario: scenario.site_index)
    sites = [list(map(compare_policies, scenarios)) for _, scenarios in groups]
    seasons = [season for site in sites for season in site]
    return [*evaluate_full_supply(sites), *evaluate_limited_supply(seasons)]
