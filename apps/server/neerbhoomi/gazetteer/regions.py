"""The district and state of a position, by a vote of the nearest villages."""

from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from shapely import MultiPoint, Point
from sqlalchemy import func, select

from neerbhoomi.gazetteer.models import PlaceName
from neerbhoomi.infrastructure.database import db

VOTER_COUNT = 7
NEIGHBOUR_COUNT = 60
# About 9 km: farmland between the last village and a coast or border.
MAX_HULL_DISTANCE_DEGREES = 0.08
# About 45 km, which only deserts and high mountains exceed.
MAX_VILLAGE_DISTANCE_DEGREES = 0.4


class Region(NamedTuple):
    district: str
    state: str


def select_majority_region(regions: Iterable[Region]) -> Region:
    return Counter(regions).most_common(1)[0][0]


def find_region(lat: float, lon: float) -> Region | None:
    """Return None outside India, that is, where Indian villages do not surround the position."""
    distance = func.point(PlaceName.lon, PlaceName.lat).op("<->")(func.point(lon, lat))
    neighbours = db.session.execute(
        select(PlaceName.lon, PlaceName.lat, PlaceName.district, PlaceName.state)
        .where(PlaceName.is_precise, PlaceName.is_primary)
        .order_by(distance)
        .limit(NEIGHBOUR_COUNT)
    ).all()
    if not neighbours:
        return None
    position = Point(lon, lat)
    villages = MultiPoint([(row.lon, row.lat) for row in neighbours])
    if (
        position.distance(villages) > MAX_VILLAGE_DISTANCE_DEGREES
        or position.distance(villages.convex_hull) > MAX_HULL_DISTANCE_DEGREES
    ):
        return None
    return select_majority_region(
        Region(row.district, row.state) for row in neighbours[:VOTER_COUNT]
    )
