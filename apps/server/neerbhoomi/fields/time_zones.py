"""The time zone of a field, which decides its calendar dates."""

from shapely import MultiPolygon, Point, Polygon, box
from timezonefinder import timezone_at

INDIA_TIME_ZONE = "Asia/Kolkata"
DEGREES_PER_HOUR = 15
# Rough outlines, in (lon, lat), of what India's map includes and timezonefinder's data assigns to
# a neighbour: all of Jammu, Kashmir and Ladakh, and the valley of Kalapani.
KASHMIR = Polygon(
    [
        (74.6, 32.5),
        (73.5, 33.0),
        (73.3, 34.6),
        (72.4, 36.0),
        (73.6, 37.2),
        (80.5, 36.2),
        (79.6, 32.3),
    ]
)
KALAPANI = box(80.5, 30.1, 81.05, 30.5)
CLAIMED_TERRITORY = MultiPolygon([KASHMIR, KALAPANI])
# About 2 km. A border that follows a river is not mapped more exactly than this.
BORDER_TOLERANCE_DEGREES = 0.02


def select_time_zone(lat: float, lon: float, phone_time_zone: str | None) -> str:
    """Return the zone at the position. Just across a border, phone_time_zone decides.

    It never does in India, where a phone can be on a network from across the border.
    """
    position = Point(lon, lat)
    time_zone = timezone_at(lat=lat, lng=lon) or "UTC"
    if time_zone == INDIA_TIME_ZONE or CLAIMED_TERRITORY.contains(position):
        return INDIA_TIME_ZONE
    surroundings = position.buffer(BORDER_TOLERANCE_DEGREES, quad_segs=2) & box(-180, -90, 180, 90)
    nearby_zones = {timezone_at(lat=y, lng=x) for x, y in surroundings.exterior.coords}
    return phone_time_zone if phone_time_zone and phone_time_zone in nearby_zones else time_zone
