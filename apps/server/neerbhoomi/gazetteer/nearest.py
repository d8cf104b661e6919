"""The village or town nearest to a position."""

import math

from sqlalchemy import func, select

from neerbhoomi.gazetteer.models import PlaceName
from neerbhoomi.infrastructure.database import db

# About 10 km. A farmer would not name the field after a place that is further away.
MAX_DISTANCE_DEGREES = 0.1


def find_nearest_place_name(lat: float, lon: float) -> str | None:
    place = db.session.scalar(
        select(PlaceName)
        .where(PlaceName.is_precise, PlaceName.is_primary)
        .order_by(func.point(PlaceName.lon, PlaceName.lat).op("<->")(func.point(lon, lat)))
        .limit(1)
    )
    if place is None or math.dist((place.lat, place.lon), (lat, lon)) > MAX_DISTANCE_DEGREES:
        return None
    return place.name
