"""Walks real Indian field boundaries with simulated GPS noise, through the app's own code."""

import csv
import json
import subprocess
from pathlib import Path
from typing import TypedDict

import numpy as np
import shapely
from pyproj import Geod

from evaluation.walk_simulation import Fix, WalkKind, build_fixes, simulate_walk
from neerbhoomi.fields.boundaries import parse_boundary
from neerbhoomi.fields.geometry import SQUARE_METRES_PER_HECTARE, GeoJsonPolygon, LocalPlane
from neerbhoomi.infrastructure.errors import InvalidInputError
from neerbhoomi_dev.builders import PUNJAB
from neerbhoomi_dev.measurements import Measurement

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
WALKS_PER_FIELD = 5
STRIP_WALK_COUNT = 100


class WalkResult(TypedDict):
    """The output of scripts/replayWalks.ts for one walk."""

    boundary: GeoJsonPolygon
    error: str | None
    areaHa: float
    unsimplifiedAreaHa: float


def read_recorded_walk(path: Path) -> list[Fix]:
    with path.open() as file:
        rows = list(csv.DictReader(file))
    values = np.array([[row["east_m"], row["north_m"], row["hdop"]] for row in rows], dtype=float)
    return build_fixes(LocalPlane.from_origin(*PUNJAB), values[:, :2], values[:, 2])


def replay_walks(walks: list[list[Fix]]) -> list[WalkResult]:
    output = subprocess.check_output(
        ["node_modules/.bin/tsx", "scripts/replayWalks.ts"],
        input=json.dumps(walks).encode(),
        cwd=REPOSITORY_DIRECTORY,
    )
    results: list[WalkResult] = json.loads(output)
    return results


def is_accepted(result: WalkResult) -> bool:
    try:
        parse_boundary(result["boundary"])
    except InvalidInputError:
        return False
    return result["error"] is None


def measure_geodesic_area_ha(boundary: GeoJsonPolygon) -> float:
    lons, lats = zip(*boundary["coordinates"][0], strict=True)
    area_m2, _ = Geod(ellps="WGS84").polygon_area_perimeter(lons, lats)
    return abs(area_m2) / SQUARE_METRES_PER_HECTARE


def compute_error_pct(result: WalkResult, reference_area_ha: float) -> float:
    return 100 * abs(result["areaHa"] / reference_area_ha - 1)


def measure_walks(
    label: str, boundaries: list[GeoJsonPolygon], kind: WalkKind, max_median_pct: float | None
) -> list[Measurement]:
    generator = np.random.default_rng(1)
    results = replay_walks([simulate_walk(boundary, kind, generator) for boundary in boundaries])
    errors = [
        compute_error_pct(result, measure_geodesic_area_ha(boundary))
        for result, boundary in zip(results, boundaries, strict=True)
    ]
    median, p95 = np.percentile(errors, [50, 95])
    return [
        Measurement(f"{label}: area error, median", float(median), "%", maximum=max_median_pct),
        Measurement(f"{label}: area error, p95", float(p95), "%"),
    ]


def measure_irregular_walks(boundaries: list[GeoJsonPolygon]) -> list[Measurement]:
    strip = LocalPlane.from_origin(*PUNJAB).unproject_polygon(shapely.box(0, 0, 200, 7))
    # Drift alone changes the width of a strip by a third, so its error has no target.
    measurements = measure_walks(
        "Strip, 7 by 200 m", [strip] * STRIP_WALK_COUNT, WalkKind.LAP, None
    )
    for kind in WalkKind:
        if kind is not WalkKind.LAP:
            measurements += measure_walks(kind, boundaries, kind, max_median_pct=6)
    return measurements


def evaluate(data_directory: Path) -> list[Measurement]:
    directory = data_directory / "boundaries"
    features = json.loads((directory / "india_fields.geojson").read_text())["features"]
    boundaries = [feature["geometry"] for feature in features] * WALKS_PER_FIELD
    generator = np.random.default_rng(0)
    walks = [simulate_walk(boundary, WalkKind.LAP, generator) for boundary in boundaries]
    recorded_walk = read_recorded_walk(directory / "walk_loop_relative.csv")
    recorded_result, *results = replay_walks([recorded_walk, *walks])

    accepted = [result for result in results if is_accepted(result)]
    true_errors = [
        compute_error_pct(result, measure_geodesic_area_ha(boundary))
        for result, boundary in zip(results, boundaries, strict=True)
    ]
    changes = [compute_error_pct(result, result["unsimplifiedAreaHa"]) for result in accepted]
    differences = [
        compute_error_pct(result, parse_boundary(result["boundary"]).area_ha) for result in accepted
    ]
    corner_counts = [len(result["boundary"]["coordinates"][0]) - 1 for result in results]
    return [
        Measurement(
            f"Accepted by app and server, {len(results)} walks of {len(features)} fields",
            100 * len(accepted) / len(results),
            "%",
            minimum=100,
        ),
        Measurement("Area changed by simplification, worst", max(changes), "%", maximum=2),
        Measurement("App area against server area, worst", max(differences), "%", maximum=0.1),
        Measurement("Error against the true area, median", float(np.median(true_errors)), "%"),
        Measurement("Error against the true area, p95", float(np.percentile(true_errors, 95)), "%"),
        Measurement("Error against the true area, worst", max(true_errors), "%"),
        Measurement("Corners, median", float(np.median(corner_counts))),
        Measurement("Corners, most", max(corner_counts), maximum=200),
        Measurement(
            "Recorded 4.4 km street loop accepted", is_accepted(recorded_result), minimum=1
        ),
        *measure_irregular_walks(boundaries[: len(features)]),
    ]
