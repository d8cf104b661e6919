"""The geometry that patch detection needs: which zones touch, and which lie along the edge."""

from collections.abc import Collection, Sequence
from itertools import compress

import numpy as np
import shapely

from neerbhoomi.fields.geometry import GeoJsonPolygon, LocalPlane
from neerbhoomi.fields.models import Zone

# A 20 m pixel that straddles the boundary reaches this far into the field on average.
MIXED_MARGIN_M = 10
# Above the rounding of zone corners.
ADJACENCY_TOLERANCE_M = 0.1


class ZoneGrid:
    def __init__(self, boundary: GeoJsonPolygon, zones: Sequence[Zone]) -> None:
        plane = LocalPlane.from_boundary(boundary)
        self._polygons = [plane.project_polygon(zone["polygon"]) for zone in zones]
        self.areas_ha = np.array([zone["area_ha"] for zone in zones])
        outline = plane.project_polygon(boundary)
        self._interior = outline.buffer(-MIXED_MARGIN_M, join_style="mitre")

    def measure_area(self, zone_ids: Collection[int]) -> float:
        return float(self.areas_ha[list(zone_ids)].sum())

    def measure_edge_share(self, zone_ids: Collection[int]) -> float:
        """Return the share of zone_ids whose pixels include the bund, road or crop next door."""
        # Rounding can make the outline of a sliver cross itself.
        polygons = shapely.make_valid([self._polygons[zone_id] for zone_id in zone_ids])
        interior_parts = shapely.intersection(polygons, self._interior)
        return float(1 - shapely.area(interior_parts).sum() / shapely.area(polygons).sum())

    def group_zones(self, zone_ids: Sequence[int]) -> list[list[int]]:
        """Split zone_ids into groups whose zones touch."""
        polygons = [self._polygons[zone_id] for zone_id in zone_ids]
        outlines = shapely.buffer(polygons, ADJACENCY_TOLERANCE_M, join_style="bevel")
        return [
            list(compress(zone_ids, shapely.intersects(part, polygons)))
            for part in shapely.get_parts(shapely.union_all(outlines))
        ]
