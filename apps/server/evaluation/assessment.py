"""False and true alarms of the production assessment, with a balance that is always moist.

Simulated scenes have a known truth. The real Belgian series have no record of what ailed the crops,
so they show only how often something is reported, and how steadily.
"""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import replace
from datetime import date, timedelta
from pathlib import Path
from statistics import fmean
from typing import NamedTuple
from uuid import uuid4

import numpy as np
from shapely import Polygon

from evaluation.edge_simulation import (
    CROP_SAMPLE,
    EdgeSimulator,
    PatchShape,
    SimulatedScene,
    Surround,
    read_outlines,
)
from evaluation.satellite_series import get_pass_date, measure_series, read_boundaries
from neerbhoomi.advice.assessment import assess_field
from neerbhoomi.advice.insights.findings import Finding
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.zone_depths import find_dry_region, list_zone_factors
from neerbhoomi.fields.models import Zone
from neerbhoomi.fields.zones import build_zones
from neerbhoomi.irrigation_events.water_log import LoggedWatering
from neerbhoomi.providers.weather import DayWeather
from neerbhoomi.satellite.encoding import encode_values
from neerbhoomi.satellite.indices import IndexName
from neerbhoomi.satellite.masks import CLOUD_MARGIN_PIXELS
from neerbhoomi.satellite.measurement import FieldMeasurement
from neerbhoomi_dev.measurements import Measurement
from neerbhoomi_dev.scene_builders import build_scene_history
from neerbhoomi_dev.simulated_field import SimulatedField, list_dates


class Planting(NamedTuple):
    crop_code: str
    sowing_date: date
    duration_days: int


# Fitted to each NDVI curve. Winter wheat starts at its spring regrowth.
PLANTINGS = {
    "belgium_1110": Planting("wheat", date(2019, 2, 10), 165),
    "belgium_1200": Planting("maize", date(2019, 5, 12), 135),
    "belgium_5100": Planting("potato", date(2019, 5, 10), 110),
}
MIN_GREEN_NDVI = 0.5
MIN_DRIER_FACTOR = 1.06
UNIFORM_AREAS_M2 = (2_000, 5_000)
MIN_PATCHED_AREA_M2 = 4_000
# Fits the simulated tile.
MAX_EXTENT_M = 120
PLACEMENT_COUNT = 3


class SceneResult(NamedTuple):
    ndvi: float
    problems: list[Finding]
    has_drier_zones: bool


def assess_passes(
    zones: list[Zone], planting: Planting, passes: Mapping[date, FieldMeasurement]
) -> Iterator[SceneResult]:
    """Yield the result on the day of each trusted scene of the season."""
    dates = list_dates(planting.sowing_date, planting.duration_days)
    weather = {day: DayWeather(day, et0_mm=3, rain_mm=0) for day in dates}
    field = SimulatedField(planting.crop_code, planting.sowing_date, weather, soil_type="loamy")
    season = field.season
    season.id, season.zones, season.duration_days = uuid4(), zones, planting.duration_days
    values_by_date = {}
    for day, measurement in passes.items():
        if not measurement.values or not dates[0] <= day <= dates[-1] - timedelta(days=10):
            continue
        values_by_date[day] = encode_values(measurement.values)
        scenes = build_scene_history(values_by_date)
        waterings = [LoggedWatering(item, 16) for item in dates[::4] if item <= day]
        field.log = replace(field.log, waterings=waterings)
        state = replace(field.build_state(day), scenes=scenes)
        if (scene := scenes.clear_scenes[-1]).is_trusted:
            problems = assess_field(state, compute_plan(state)).problems
            max_factor = max(filter(None, list_zone_factors(state)))
            has_drier_zones = max_factor >= MIN_DRIER_FACTOR or bool(find_dry_region(state))
            yield SceneResult(scene.means[IndexName.NDVI], problems, has_drier_zones)


def assess_simulated_scene(scene: SimulatedScene) -> SceneResult:
    field_id, day = CROP_SAMPLE
    return next(assess_passes(scene.zones, PLANTINGS[field_id], {day: scene.measurement}))


def compute_rate_pct(flags: Iterable[object]) -> float:
    return 100 * fmean(map(bool, flags))


def measure_alarms(
    label: str, results: Sequence[SceneResult], *, has_targets: bool
) -> Iterator[Measurement]:
    label = f"{label} ({len(results)} scenes)"
    problem_pct = compute_rate_pct(result.problems for result in results)
    dry_pct = compute_rate_pct(result.has_drier_zones for result in results)
    yield Measurement(f"{label}: diagnosis", problem_pct, "%", maximum=5 if has_targets else None)
    yield Measurement(f"{label}: drier zones", dry_pct, "%", maximum=10 if has_targets else None)


def evaluate_uniform_crops(
    simulator: EdgeSimulator, outlines: Sequence[Polygon]
) -> Iterator[Measurement]:
    min_area_m2, max_area_m2 = UNIFORM_AREAS_M2
    outlines = [outline for outline in outlines if min_area_m2 <= outline.area <= max_area_m2]
    for surround in Surround:
        random = np.random.default_rng(12)
        results = [
            assess_simulated_scene(simulator.simulate_scene(outline, surround, random))
            for outline in PLACEMENT_COUNT * outlines
        ]
        yield from measure_alarms(f"Uniform crop, {surround}", results, has_targets=True)


def is_patch_found(scene: SimulatedScene) -> bool:
    """Return whether a finding lies at least half within the true patch."""
    return any(
        len(scene.patch_zone_ids.intersection(finding.zone_ids)) >= len(finding.zone_ids) / 2
        for finding in assess_simulated_scene(scene).problems
        if finding.zone_ids
    )


def evaluate_patches(
    simulator: EdgeSimulator, outlines: Sequence[Polygon]
) -> Iterator[Measurement]:
    outlines = [
        outline
        for outline in outlines
        if outline.area >= MIN_PATCHED_AREA_M2 and max(outline.bounds) <= MAX_EXTENT_M
    ]
    for patch_shape in PatchShape:
        random = np.random.default_rng(13)
        detections = [
            is_patch_found(simulator.simulate_scene(outline, surround, random, patch_shape))
            for outline in PLACEMENT_COUNT * outlines
            for surround in Surround
        ]
        name = f"Patch found, {patch_shape} ({len(detections)} scenes)"
        yield Measurement(name, compute_rate_pct(detections), "%", minimum=85)


def evaluate_real_series(directory: Path) -> Iterator[Measurement]:
    series, boundaries = measure_series(directory, CLOUD_MARGIN_PIXELS), read_boundaries(directory)
    green_results = []
    for field_id, planting in PLANTINGS.items():
        passes = {get_pass_date(key): item for key, item in series[field_id].items()}
        results = list(assess_passes(build_zones(boundaries[field_id]), planting, passes))
        green_results += [result for result in results if result.ndvi > MIN_GREEN_NDVI]
        findings = [finding for result in results for finding in result.problems]
        id_count = len({finding.id for finding in findings})
        change_count = len({(finding.id, finding.diagnosis) for finding in findings}) - id_count
        yield Measurement(f"{field_id} ({len(results)} scenes): findings", id_count)
        yield Measurement(f"{field_id}: further diagnoses of those findings", change_count)
    yield from measure_alarms("Green Belgian crops", green_results, has_targets=False)


def evaluate(data_directory: Path) -> list[Measurement]:
    directory = data_directory / "sentinel2" / "time_series"
    simulator, outlines = EdgeSimulator(directory), read_outlines(data_directory)
    return [
        *evaluate_uniform_crops(simulator, outlines),
        *evaluate_patches(simulator, outlines),
        *evaluate_real_series(directory),
    ]
