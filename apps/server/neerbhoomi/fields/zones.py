"""A field's zones: a grid that depends on the boundary alone, so every scene shares it."""

import math

import shapely
from shapely import Polygon, affinity

from neerbhoomi.fields.geometry import SQUARE_METRES_PER_HECTARE, GeoJsonPolygon, LocalPlane
from neerbhoomi.fields.models import Zone

MAX_ZONE_COUNT = 100
MIN_CELL_SIZE_M = 10
# Few enough for a farmer to tell apart on a phone and to walk to.
TARGET_ZONE_COUNT = 30
MIN_ZONE_AREA_M2 = 1
CELL_GROWTH_FACTOR = 1.2


def compute_grid_angle(outline: Polygon) -> float:
    """Return the rotation in degrees, from -45 to 45, that aligns the grid with the edges."""
    (x0, y0), (x1, y1) = outline.minimum_rotated_rectangle.exterior.coords[:2]
    return (math.degrees(math.atan2(y1 - y0, x1 - x0)) + 45) % 90 - 45


def split_into_cells(outline: Polygon, min_cell_size_m: float) -> list[Polygon]:
    """Return the parts of outline in equal grid cells, row by row from the top left."""
    west, south, east, north = outline.bounds
    column_count = max(1, int((east - west) / min_cell_size_m))
    row_count = max(1, int((north - south) / min_cell_size_m))
    width, height = (east - west) / column_count, (north - south) / row_count
    cells = [
        shapely.box(
            west + column_index * width,
            north - (row_index + 1) * height,
            west + (column_index + 1) * width,
            north - row_index * height,
        )
        for row_index in range(row_count)
        for column_index in range(column_count)
    ]
    parts = shapely.get_parts(shapely.intersection(cells, outline))
    return [part for part in parts if part.area >= MIN_ZONE_AREA_M2]


def build_zones(boundary: GeoJsonPolygon) -> list[Zone]:
    plane = LocalPlane.from_boundary(boundary)
    outline = plane.project_polygon(boundary)
    angle = compute_grid_angle(outline)
    aligned_outline = affinity.rotate(outline, -angle, origin=(0, 0))

    cell_size_m = max(MIN_CELL_SIZE_M, math.sqrt(outline.area / TARGET_ZONE_COUNT))
    while len(cells := split_into_cells(aligned_outline, cell_size_m)) > MAX_ZONE_COUNT:
        cell_size_m *= CELL_GROWTH_FACTOR

    zones: list[Zone] = []
    for zone_id, aligned_cell in enumerate(cells):
        cell = affinity.rotate(aligned_cell, angle, origin=(0, 0))
        lon, lat = plane.unproject_point(cell.centroid.x, cell.centroid.y)
        zones.append(
            Zone(
                zone_id=zone_id,
                polygon=plane.unproject_polygon(cell),
                area_ha=round(cell.area / SQUARE_METRES_PER_HECTARE, 6),
                lat=lat,
                lon=lon,
            )
        )
    return zones
