"""The rules of a field's boundary.

The app applies the same rules offline. Both test against tests/fields/boundary_cases.json.
"""

from dataclasses import dataclass

from shapely import Polygon

from neerbhoomi.fields.geometry import (
    COORDINATE_DIGITS,
    SQUARE_METRES_PER_HECTARE,
    GeoJsonPolygon,
    LocalPlane,
)
from neerbhoomi.infrastructure.errors import InvalidInputError

MIN_VERTEX_COUNT = 3
MAX_VERTEX_COUNT = 200
MIN_AREA_HA = 0.05
MAX_AREA_HA = 500
# A sliver can have a valid area and still span several satellite products.
MAX_SPAN_M = 10_000


@dataclass(frozen=True)
class Boundary:
    polygon: GeoJsonPolygon
    area_ha: float
    centroid_lat: float
    centroid_lon: float


def list_vertices(polygon: GeoJsonPolygon) -> list[tuple[float, float]]:
    """Return the rounded ring without its closing position and consecutive duplicates."""
    ring = [
        (round(lon, COORDINATE_DIGITS), round(lat, COORDINATE_DIGITS))
        for lon, lat in polygon["coordinates"][0]
    ]
    next_vertices = ring[1:] + ring[:1]
    return [vertex for vertex, other in zip(ring, next_vertices, strict=True) if vertex != other]


def validate_vertex_count(vertex_count: int) -> None:
    message = f"boundary has {vertex_count} vertices, not {MIN_VERTEX_COUNT} to {MAX_VERTEX_COUNT}"
    if vertex_count < MIN_VERTEX_COUNT:
        raise InvalidInputError("boundary_too_few_corners", message)
    if vertex_count > MAX_VERTEX_COUNT:
        raise InvalidInputError("boundary_too_many_corners", message)


def validate_shape(outline: Polygon) -> None:
    if not outline.is_valid:
        raise InvalidInputError("boundary_crosses_itself", "boundary intersects itself")
    west, south, east, north = outline.bounds
    if (span_m := max(east - west, north - south)) > MAX_SPAN_M:
        raise InvalidInputError(
            "boundary_too_large", f"boundary spans {span_m:.0f} m, more than {MAX_SPAN_M} m"
        )


def validate_area(area_ha: float) -> None:
    message = f"boundary encloses {area_ha:.4f} ha, not {MIN_AREA_HA} to {MAX_AREA_HA} ha"
    if area_ha < MIN_AREA_HA:
        raise InvalidInputError("boundary_too_small", message)
    if area_ha > MAX_AREA_HA:
        raise InvalidInputError("boundary_too_large", message)


def parse_boundary(polygon: GeoJsonPolygon) -> Boundary:
    """Return polygon closed and measured, or raise InvalidInputError."""
    vertices = list_vertices(polygon)
    validate_vertex_count(len(vertices))
    closed_polygon = GeoJsonPolygon(type="Polygon", coordinates=[[*vertices, vertices[0]]])
    plane = LocalPlane.from_boundary(closed_polygon)
    outline = plane.project_polygon(closed_polygon)
    validate_shape(outline)
    area_ha = outline.area / SQUARE_METRES_PER_HECTARE
    validate_area(area_ha)
    lon, lat = plane.unproject_point(outline.centroid.x, outline.centroid.y)
    return Boundary(closed_polygon, area_ha, lat, lon)
