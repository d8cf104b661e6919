"""Simulates the GPS fixes of a walk around a field.

A walker follows the boundary at 1.1 m/s from a random point, stands still twice, and stops
between 10 m short of the start and 25 m past it. There is one fix a second. Its error on each axis
is a drift (first-order Gauss-Markov, 2.5 m, 60 s) plus 0.7 m of white noise. Bursts of weak fixes,
25 m off and reported as such, cover about 4 % of the time. No real farm walk calibrates this model.
"""

from enum import StrEnum

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.signal import lfilter

from neerbhoomi.fields.geometry import GeoJsonPolygon, LocalPlane

SPEED_M_S = 1.1
STOP_SECONDS = 20
DRIFT_M = 2.5
DRIFT_SECONDS = 60
WHITE_NOISE_M = 0.7
GOOD_ACCURACY_M = 5
WEAK_ACCURACY_M = 25
WEAK_BURST_SECONDS = 8
WEAK_BURSTS_PER_SECOND = 0.005
PATH_LEG_M = 105
GAP_SECONDS = 60

type Floats = NDArray[np.float64]
type Fix = dict[str, float]


class WalkKind(StrEnum):
    LAP = "Lap"
    APPROACH = "Start 150 m away"
    DEPARTURE = "Walk home before Finish"
    ROUND_TRIP = "From home and back"
    GAP = "60 s without fixes"


def build_fixes(plane: LocalPlane, points: Floats, accuracies_m: Floats) -> list[Fix]:
    positions = (plane.unproject_point(x, y) for x, y in points)
    return [
        {"lat": lat, "lon": lon, "accuracyM": float(accuracy_m)}
        for (lon, lat), accuracy_m in zip(positions, accuracies_m, strict=True)
    ]


def simulate_lap(ring: shapely.LinearRing, generator: np.random.Generator) -> Floats:
    distances = np.arange(0, ring.length + generator.uniform(-10, 25), SPEED_M_S)
    stops = np.repeat(generator.choice(distances, 2), STOP_SECONDS)
    distances = np.sort(np.concatenate([distances, stops])) * generator.choice([-1, 1])
    offsets = (generator.uniform(0, ring.length) + distances) % ring.length
    points: Floats = shapely.get_coordinates(shapely.line_interpolate_point(ring, offsets))
    return points


def sample_line(waypoints: list[Floats]) -> Floats:
    line = shapely.LineString(waypoints)
    distances = np.arange(0, line.length, SPEED_M_S)
    points: Floats = shapely.get_coordinates(shapely.line_interpolate_point(line, distances))
    return points


def simulate_path_home(lap: Floats, generator: np.random.Generator) -> Floats:
    """Return a path with one right-angled bend that leads away from the start of lap."""
    outward = lap[0] - lap.mean(axis=0)
    outward *= PATH_LEG_M / np.linalg.norm(outward)
    sideways = np.array([-outward[1], outward[0]]) * generator.choice([-1, 1])
    return sample_line([lap[0], lap[0] + outward, lap[0] + outward + sideways])


def simulate_route(
    lap: Floats, kind: WalkKind, generator: np.random.Generator
) -> tuple[Floats, range]:
    """Return the walker's position in each second, and the seconds without a fix."""
    if kind is WalkKind.GAP:
        start = int(generator.integers(10, len(lap) - GAP_SECONDS))
        end = start + GAP_SECONDS
        # The walker follows the app's instruction to return to the end of the line.
        way_back = sample_line([lap[end], lap[start]])
        return np.concatenate([lap[:end], way_back, lap[start:]]), range(start, end)

    path_home = simulate_path_home(lap, generator)
    parts = [lap]
    if kind in (WalkKind.APPROACH, WalkKind.ROUND_TRIP):
        parts.insert(0, path_home[::-1])
    if kind in (WalkKind.DEPARTURE, WalkKind.ROUND_TRIP):
        parts += [sample_line([lap[-1], lap[0]]), path_home]
    return np.concatenate(parts), range(0)


def simulate_walk(
    boundary: GeoJsonPolygon, kind: WalkKind, generator: np.random.Generator
) -> list[Fix]:
    plane = LocalPlane.from_boundary(boundary)
    lap = simulate_lap(plane.project_polygon(boundary).exterior, generator)
    points, gap_seconds = simulate_route(lap, kind, generator)

    correlation = np.exp(-1 / DRIFT_SECONDS)
    innovations = generator.normal(0, DRIFT_M, points.shape)
    innovations[1:] *= np.sqrt(1 - correlation**2)
    points += lfilter([1], [1, -correlation], innovations, axis=0)

    burst_starts = generator.random(len(points)) < WEAK_BURSTS_PER_SECOND
    is_weak = np.convolve(burst_starts, np.ones(WEAK_BURST_SECONDS), "same") > 0
    noise_m = np.where(is_weak, WEAK_ACCURACY_M, WHITE_NOISE_M)
    points += generator.normal(0, noise_m[:, np.newaxis], points.shape)
    fixes = build_fixes(plane, points, np.where(is_weak, WEAK_ACCURACY_M, GOOD_ACCURACY_M))
    return [fix for second, fix in enumerate(fixes) if second not in gap_seconds]
