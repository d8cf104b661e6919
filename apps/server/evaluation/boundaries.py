"""Walks real Indian field boundaries with simulated GPS noise, through the app's own code.

A walker follows each boundary at 1.1 m/s from a random point, stands still twice, and stops
between 8 m short of the start and 25 m past it. There is one fix a second. Its error on each axis
is a drift (first-order Gauss-Markov, 2.5 m, 60 s) plus 0.7 m of white noise. Bursts of weak fixes,
25 m off and reported as such, cover about 4 % of the time. No real farm walk calibrates this model.
"""

import csv
import json
import subprocess
from pathlib import Path
from typing import TypedDict

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import Geod
from scipy.signal import lfilter

from neerbhoomi.fields.boundaries import parse_boundary
from neerbhoomi.fields.geometry import SQUARE_METRES_PER_HECTARE, GeoJsonPolygon, LocalPlane
from neerbhoomi.infrastructure.errors import InvalidInputError
from neerbhoomi_dev.builders import PUNJAB
from neerbhoomi_dev.measurements import Measurement

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
WALKS_PER_FIELD = 5
SPEED_M_S = 1.1
STOP_SECONDS = 20
DRIFT_M = 2.5
DRIFT_SECONDS = 60
WHITE_NOISE_M = 0.7
GOOD_ACCURACY_M = 5
WEAK_ACCURACY_M = 25
WEAK_BURST_SECONDS = 8
WEAK_BURSTS_PER_SECOND = 0.005

type Floats = NDArray[np.float64]
type Fix = dict[str, float]


class WalkResult(TypedDict):
    """The output of scripts/replayWalks.ts for one walk."""

    boundary: GeoJsonPolygon
    error: str | None
    areaHa: float
    unsimplifiedAreaHa: float


def build_fixes(plane: LocalPlane, points: Floats, accuracies_m: Floats) -> list[Fix]:
    positions = (plane.unproject_point(x, y) for x, y in points)
    return [
        {"lat": lat, "lon": lon, "accuracyM": float(accuracy_m)}
        for (lon, lat), accuracy_m in zip(positions, accuracies_m, strict=True)
    ]


def simulate_path(ring: shapely.LinearRing, generator: np.random.Generator) -> Floats:
    distances = np.arange(0, ring.length + generator.uniform(-8, 25), SPEED_M_S)
    stops = np.repeat(generator.choice(distances, 2), STOP_SECONDS)
    distances = np.sort(np.concatenate([distances, stops])) * generator.choice([-1, 1])
    offsets = (generator.uniform(0, ring.length) + distances) % ring.length
    points: Floats = shapely.get_coordinates(shapely.line_interpolate_point(ring, offsets))
    return points


def simulate_walk(boundary: GeoJsonPolygon, generator: np.random.Generator) -> list[Fix]:
    plane = LocalPlane.from_boundary(boundary)
    points = simulate_path(plane.project_polygon(boundary).exterior, generator)

    correlation = np.exp(-1 / DRIFT_SECONDS)
    innovations = generator.normal(0, DRIFT_M, points.shape)
    innovations[1:] *= np.sqrt(1 - correlation**2)
    points += lfilter([1], [1, -correlation], innovations, axis=0)

    burst_starts = generator.random(len(points)) < WEAK_BURSTS_PER_SECOND
    is_weak = np.convolve(burst_starts, np.ones(WEAK_BURST_SECONDS), "same") > 0
    noise_m = np.where(is_weak, WEAK_ACCURACY_M, WHITE_NOISE_M)
    points += generator.normal(0, noise_m[:, np.newaxis], points.shape)
    return build_fixes(plane, points, np.where(is_weak, WEAK_ACCURACY_M, GOOD_ACCURACY_M))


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


def evaluate(data_directory: Path) -> list[Measurement]:
    directory = data_directory / "boundaries"
    features = json.loads((directory / "india_fields.geojson").read_text())["features"]
    boundaries = [feature["geometry"] for feature in features] * WALKS_PER_FIELD
    generator = np.random.default_rng(0)
    walks = [simulate_walk(boundary, generator) for boundary in boundaries]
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
    ]
