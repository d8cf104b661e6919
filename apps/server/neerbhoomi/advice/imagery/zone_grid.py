"""The geometry that patch detection needs: areas, and which zones touch."""

from collections.abc import Collection, Iterable, Sequence
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

from neerbhoomi.fields.geometry import LocalPlane
from neerbhoomi.fields.models import Zone

# Above the rounding of zone corners.
ADJACENCY_TOLERANCE_M = 0.1


class ZoneGrid:
    def __init__(self, zones: Sequence[Zone]) -> None:
        self.areas_ha = np.array([zone["area_ha"] for zone in zones])
        largest = zones[int(self.areas_ha.argmax())]
        self._plane = LocalPlane.from_origin(largest["lat"], largest["lon"])
        self._centres = self._project_positions((zone["lon"], zone["lat"]) for zone in zones)
        corners = self._project_positions(largest["polygon"]["coordinates"][0])
        self._cell_radius_m = np.abs(corners).max() + ADJACENCY_TOLERANCE_M

    def _project_positions(self, positions: Iterable[Sequence[float]]) -> NDArray[np.complex128]:
        return np.array([complex(*self._plane.project_point(*position)) for position in positions])

    @cached_property
    def _is_adjacent(self) -> NDArray[np.bool_]:
        """A matrix of the zones that share an edge or a corner."""
        distances_m = np.abs(self._centres - self._centres[:, np.newaxis])
        return np.asarray((distances_m > 0) & (distances_m <= 2 * self._cell_radius_m))

    def measure_area(self, zone_ids: Collection[int]) -> float:
        return float(self.areas_ha[list(zone_ids)].sum())

    def find_zone_ids(self, positions: Iterable[Sequence[float]]) -> frozenset[int]:
        """Return the zone at each [longitude, latitude] of positions that lies in the field."""
        distances_m = np.abs(self._centres - self._project_positions(positions)[:, np.newaxis])
        is_inside = distances_m.min(axis=1) <= self._cell_radius_m
        return frozenset(distances_m.argmin(axis=1)[is_inside].tolist())

    def group_zones(self, flags: NDArray[np.bool_]) -> list[list[int]]:
        """Group the zones that touch and share a column of flags. The largest group is first."""
        is_linked = self._is_adjacent & (flags @ flags.T)
        remaining = set(np.flatnonzero(flags.any(axis=1)).tolist())
        groups = []
        while remaining:
            group, frontier = set(), {min(remaining)}
            while frontier:
                group |= frontier
                neighbours = np.flatnonzero(is_linked[list(frontier)].any(axis=0))
                frontier = set(neighbours.tolist()) - group
            remaining -= group
            groups.append(sorted(group))
        return sorted(groups, key=self.measure_area, reverse=True)
