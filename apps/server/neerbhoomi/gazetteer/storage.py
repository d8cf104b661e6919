"""Loading of places into the database."""

from collections.abc import Iterable, Iterator
from typing import cast

import psycopg
from sqlalchemy import delete, text

from neerbhoomi.gazetteer.models import PlaceName
from neerbhoomi.gazetteer.places import Place, build_name_keys
from neerbhoomi.infrastructure.database import db

COPY_STATEMENT = """
    COPY place_names (spelling_key, phonetic_key, is_primary, source,
        name, district, state, lat, lon, is_precise, pin_code, population) FROM STDIN
"""


def build_rows(source: str, place: Place) -> Iterator[tuple[object, ...]]:
    distinct_keys = dict.fromkeys(map(build_name_keys, (place.name, *place.other_names)))
    for index, keys in enumerate(distinct_keys):
        yield (*keys, index == 0, source, *place[:-1])


def replace_places(source: str, places: Iterable[Place]) -> int:
    """Replace the places that came from source, and return their new count."""
    db.session.execute(delete(PlaceName).where(PlaceName.source == source))
    connection = cast(psycopg.Connection, db.session.connection().connection.driver_connection)
    place_count = 0
    with connection.cursor().copy(COPY_STATEMENT) as copy:
        for place in places:
            place_count += 1
            for row in build_rows(source, place):
                copy.write_row(row)
    db.session.execute(text("ANALYZE place_names"))
    return place_count
