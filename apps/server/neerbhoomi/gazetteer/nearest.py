"""The village or town nearest to a position."""

import math
import re

from sqlalchemy import func, select

from neerbhoomi.gazetteer.models import PlaceName
from neerbhoomi.infrastructure.database import db

# About 10 km. A farmer would not name the field after a place that is further away.
MAX_DISTANCE_DEGREES = 0.1
CANDIDATE_COUNT = 20
# Most places are post offices. One that serves an institution or a street has such a word in its
# name, or a number, or an abbreviation.
FACILITY_PATTERN = re.compile(
    r"\b(academy|aerodrome|agri\w*|air|airport|area|ashram|avenue|bank|bazaa?r|bha[vw]an|block"
    r"|board|bridge|buildings?|bus|camp|campus|cantonment|cantt|cement|cent(er|ral|re)|chowk"
    r"|circle|city|civil|collect\w+|college|colliery|colony|complex|compound|courts?"
    r"|[ck]utcherr?y|dairy|dam|depot|dist|district|distt|enclave|engg|engineering|estate|exchange"
    r"|extension|extn|factory|farm|fort|gardens?|gate|govt|hospital|house|housing|iit|indl?"
    r"|industrial|institute|iti|jail|junction|lane|layout|lines?|marg|market|medical|midc|mills?"
    r"|mines|offices?|ongc|park|plant|police|poly\w*|power|press|project|railway|refinery"
    r"|research|road|school|secretariate?|sec|sector|society|square|stand|station|street|sugar"
    r"|tech\w*|temple|thermal|town|township|university|vidyalaya|works|workshop|yard"
    r"|[^\Waeiou]+|\w)\b|\d",
    re.IGNORECASE | re.ASCII,
)


def find_nearest_place_name(lat: float, lon: float) -> str | None:
    places = db.session.execute(
        select(PlaceName.name, PlaceName.lat, PlaceName.lon, PlaceName.population)
        .where(PlaceName.is_precise, PlaceName.is_primary)
        .order_by(func.point(PlaceName.lon, PlaceName.lat).op("<->")(func.point(lon, lat)))
        .limit(CANDIDATE_COUNT)
    )
    names = (
        place.name
        for place in places
        if math.dist((place.lat, place.lon), (lat, lon)) <= MAX_DISTANCE_DEGREES
        # Only settlements have a population.
        and (place.population or not FACILITY_PATTERN.search(place.name))
    )
    return next(names, None)
