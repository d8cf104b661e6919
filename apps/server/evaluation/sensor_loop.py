"""Yield in AquaCrop of a farmer who entered the wrong soil type, with and without a sensor.

The sensor reads AquaCrop's layer at 20 to 30 cm every morning, with a fixed offset and daily noise.
Yields are percentages of a season in which AquaCrop keeps its own soil moist.
"""

import importlib.util
from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date, timedelta
from pathlib import Path
from statistics import fmean

import numpy as np

from evaluation.aquacrop_season import (
    DAILY_DEPTH_METHOD,
    MAX_DAILY_DEPTH_MM,
    Scenario,
    SeasonResult,
    build_model,
    read_result,
    read_scenarios,
    simulate_thresholds,
)
from evaluation.closed_loop import apply_plan, build_field
from neerbhoomi.sensors.history import LatestReading, SensorHistory
from neerbhoomi_dev.measurements import Measurement

# Each soil is taken for one that holds clearly more or clearly less water.
WRONG_SOIL_TYPES = {"alluvial": "sandy", "sandy": "alluvial", "black": "red", "red": "black"}
MOIST_THRESHOLDS_PCT = (70, 70, 70, 70)
SENSOR_LAYER_INDEX = 2
# Standard deviations in percentage points.
SENSOR_OFFSET_PCT = 3
SENSOR_NOISE_PCT = 0.5


def simulate_season(scenario: Scenario, random: np.random.Generator | None) -> SeasonResult:
    """Follow the plan with the wrong soil type. Without random, the field has no sensor."""
    model = build_model(scenario, DAILY_DEPTH_METHOD, MaxIrr=MAX_DAILY_DEPTH_MM)
    field = build_field(replace(scenario, soil_type=WRONG_SOIL_TYPES[scenario.soil_type]))
    offset_pct = random.normal(0, SENSOR_OFFSET_PCT) if random else 0
    moisture_pct_by_date: dict[date, float] = {}
    day = scenario.sowing_date
    while not model._clock_struct.model_is_finished:
        if random:
            true_pct = 100 * float(model._init_cond.th[SENSOR_LAYER_INDEX])
            moisture_pct_by_date[day] = true_pct + random.normal(offset_pct, SENSOR_NOISE_PCT)
            now = field.build_state(day).now
            reading = LatestReading(now, day, moisture_pct_by_date[day], None, None)
            field.sensor = SensorHistory(None, reading, moisture_pct_by_date)
        model._param_struct.IrrMngt.depth = apply_plan(field, day)
        model.run_model(initialize_model=False)
        day += timedelta(days=1)
    return read_result(model)


def list_yields_pct(results: Sequence[SeasonResult], best: Sequence[SeasonResult]) -> list[float]:
    return [100 * a.yield_t_ha / b.yield_t_ha for a, b in zip(results, best, strict=True)]


def compare_sensor(scenarios: Sequence[Scenario]) -> Iterator[Measurement]:
    best = [simulate_thresholds(scenario, MOIST_THRESHOLDS_PCT) for scenario in scenarios]
    worst_pct = None
    for label, random in (("no sensor", None), ("sensor", np.random.default_rng(1))):
        results = [simulate_season(scenario, random) for scenario in scenarios]
        yields_pct = list_yields_pct(results, best)
        label = f"wrong soil, {label} ({len(scenarios)} seasons)"
        yield Measurement(f"{label}: net water", fmean(item.net_mm for item in results), "mm")
        yield Measurement(f"{label}: mean yield", fmean(yields_pct), "%")
        yield Measurement(f"{label}: worst yield", min(yields_pct), "%", minimum=worst_pct)
        worst_pct = min(yields_pct)


def evaluate(data_directory: Path) -> list[Measurement]:
    if importlib.util.find_spec("aquacrop") is None:
        print("  skipped: aquacrop is not on PYTHONPATH")
        return []
    return list(compare_sensor(list(read_scenarios(data_directory))))
