"""The time zone of a field, which decides its calendar dates."""

from datetime import timedelta
from functools import cache
from zoneinfo import available_timezones

from neerbhoomi.infrastructure.clock import get_local_time

INDIA_TIME_ZONE = "Asia/Kolkata"
# (south, north, west, east) of boxes that together cover India, and parts of its neighbours.
INDIA_BOXES = (
    (8.0, 10.0, 71.5, 79.6),
    (10.0, 20.0, 71.5, 86.6),
    (20.0, 28.2, 68.0, 88.95),
    (28.2, 32.5, 71.9, 81.2),
    (32.5, 37.2, 72.4, 80.5),
    (21.4, 29.5, 88.0, 97.5),
    (6.5, 14.0, 92.0, 94.5),
)
DEGREES_PER_HOUR = 15
# Civil time is at most this far from solar time, as in western China.
MAX_SOLAR_DIFFERENCE_HOURS = 3.5


@cache
def list_time_zones() -> set[str]:
    return available_timezones()


def is_plausible_time_zone(time_zone: str, lon: float) -> bool:
    if time_zone not in list_time_zones():
        return False
    offset_hours = (get_local_time(time_zone).utcoffset() or timedelta()) / timedelta(hours=1)
    difference_hours = (offset_hours - lon / DEGREES_PER_HOUR + 12) % 24 - 12
    return abs(difference_hours) <= MAX_SOLAR_DIFFERENCE_HOURS


def select_time_zone(lat: float, lon: float, phone_time_zone: str | None) -> str:
    """Return India's zone in India, else the phone's if it fits lon, else the solar zone.

    The phone can be far from the field, or on a network from across the border.
    """
    if any(
        south <= lat <= north and west <= lon <= east for south, north, west, east in INDIA_BOXES
    ):
        return INDIA_TIME_ZONE
    if phone_time_zone and is_plausible_time_zone(phone_time_zone, lon):
        return phone_time_zone
    # The sign of an Etc zone is the opposite of its UTC offset.
    return f"Etc/GMT{-round(lon / DEGREES_PER_HOUR):+d}"
